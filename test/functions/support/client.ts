import {randomUUID} from 'node:crypto';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../../../dev/ports';
import {auth} from '../../../functions/src/firebaseAdmin';
import type {CallableName} from '../../../src/domain/callables';
import type {RejectionReason} from '../../../src/domain/rejectionReason';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
const ACCOUNTS_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`;

/** Rejects with the response's `error`: its `status`, `message` and `details`. */
const postJson = async (url: string, body: object, idToken?: string) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && {Authorization: `Bearer ${idToken}`}),
    },
    body: JSON.stringify(body),
  });
  const {error, ...result} = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), error);
  }
  return result;
};

export const callFunction = async (
  name: CallableName,
  data: unknown,
  idToken?: string,
) => (await postJson(`${FUNCTIONS_URL}/${name}`, {data}, idToken)).result;

/** Calls a sign-in method of the Auth REST API, and returns a signed-in caller. */
export const signIn = async (method: string, body: object) => {
  const {idToken} = await postJson(`${ACCOUNTS_URL}:${method}?key=test`, {
    ...body,
    returnSecureToken: true,
  });
  const {uid, email} = await auth.verifyIdToken(idToken);
  return {
    id: uid,
    email,
    call: (name: CallableName, data: unknown) =>
      callFunction(name, data, idToken),
  };
};

export const createEmail = (domain = 'school.example') =>
  `${randomUUID()}@${domain}`;

export const createCaller = async () => {
  const {uid} = await auth.createUser({
    email: createEmail(),
    emailVerified: true,
  });
  return signIn('signInWithCustomToken', {
    token: await auth.createCustomToken(uid),
  });
};

export const expectRejection = (
  call: Promise<unknown>,
  status: string,
  reason: RejectionReason,
) => expect(call).rejects.toMatchObject({status, details: {reason}});

export const expectParameterError = (
  call: Promise<unknown>,
  parameter: string,
) =>
  expect(call).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    message: expect.stringContaining(parameter),
    details: {parameter},
  });

/** Returns 'accepted' or the rejection's reason for each call, sorted. */
export const collectOutcomes = async (calls: Promise<unknown>[]) => {
  const outcomes = calls.map(call =>
    call.then(
      () => 'accepted',
      error => error.details?.reason ?? error.message,
    ),
  );
  return (await Promise.all(outcomes)).sort();
};
