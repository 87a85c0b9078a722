import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

import {STACK_DIRECTORY} from '../../../dev/paths';
import {hashEmail} from '../../../functions/src/signIn/signInHashes';
import {readSignInCode} from '../../support/mailbox';
import {callFunction} from './client';
import {readDocument, updateDocument} from './database';

// `hashEmail` needs the secret that the emulated functions use.
process.env.SIGN_IN_CODE_SECRET = parseEnv(
  readFileSync(path.join(STACK_DIRECTORY, 'functions/.secret.local'), 'utf8'),
).SIGN_IN_CODE_SECRET;

export const getCodePath = (email: string) => `signInCodes/${hashEmail(email)}`;

export const getSendLogPath = (email: string) =>
  `rateLimits/signInSends_${hashEmail(email)}`;

export const requestCode = (email: string) =>
  callFunction('requestSignInCode', {email});

export const verifyCode = (email: string, code: string) =>
  callFunction('verifySignInCode', {email, code});

export const receiveCode = async (email: string) => {
  await requestCode(email);
  return readSignInCode(email);
};

export const backdateSends = async (email: string, durationMs: number) => {
  const {attemptTimes} = await readDocument(getSendLogPath(email));
  await updateDocument(getSendLogPath(email), {
    attemptTimes: attemptTimes.map(time => time - durationMs),
  });
};
