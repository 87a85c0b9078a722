import {randomInt} from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import pick from 'lodash/pick';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from '../../../src/domain/account';
import {type AttemptLog, createAttemptLog} from '../common/attemptLog';
import {collections} from '../common/collections';
import {definePublicCallable} from '../common/defineCallable';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../common/durations';
import {createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {hashEmail, hashSignInCode, signInCodeSecret} from './signInHashes';
import {sendSignInMail, smtpSecrets} from './signInMail';

const DAILY_SEND_LIMIT = 10;

const generateSignInCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

/** Counts the send in advance, so that concurrent calls cannot exceed a limit. */
const reserveSend = (sendLog: AttemptLog) =>
  firestore.runTransaction(async transaction => {
    const sendTimes = await sendLog.readAttemptTimes(transaction);
    if (sendTimes.length >= DAILY_SEND_LIMIT) {
      throw createRejection('signInDailyLimit');
    }
    const intervalStart = Date.now() - SIGN_IN_CODE_RESEND_SECONDS * SECOND_MS;
    if (sendTimes.some(sendTime => sendTime > intervalStart)) {
      throw createRejection('signInResendInterval');
    }
    sendLog.addAttempt(transaction, sendTimes);
  });

/** Looks up no account, so the reply is the same for every address. */
export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  async ({email}) => {
    const emailHash = hashEmail(email);
    const sendLog = createAttemptLog(`signInSends_${emailHash}`, DAY_MS);
    await reserveSend(sendLog);

    const code = generateSignInCode();
    try {
      await sendSignInMail(email, code);
    } catch (error) {
      // The error's message can quote the recipient's address.
      logger.error(
        'SMTP delivery of a sign-in code failed',
        pick(error, 'code', 'command', 'responseCode'),
      );
      await sendLog.removeAttempt();
      throw createRejection('mailDeliveryFailed');
    }

    // Stored after delivery: a failed send is not rate-limited, so it must
    // neither replace the previous code nor reset `attemptCount`.
    await collections.signInCodes.doc(emailHash).set({
      codeHash: hashSignInCode(email, code),
      attemptCount: 0,
      expiresAt: Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    });
    return null;
  },
  {secrets: [signInCodeSecret, ...smtpSecrets]},
);
