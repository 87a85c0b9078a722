import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';

import type {
  RejectionDetails,
  RejectionReason,
} from '../../../src/domain/rejectionReason';

// The code decides whether the app retries a queued record or fails it.
const REJECTION_CODES: Record<RejectionReason, FunctionsErrorCode> = {
  wrongSignInCode: 'permission-denied',
  expiredSignInCode: 'failed-precondition',
  signInAttemptLimit: 'resource-exhausted',
  signInResendInterval: 'resource-exhausted',
  signInDailyLimit: 'resource-exhausted',
  mailDeliveryFailed: 'unavailable',
  accountDisabled: 'permission-denied',
  unknownInviteCode: 'not-found',
  inviteAttemptLimit: 'resource-exhausted',
  alreadyMember: 'failed-precondition',
  memberLimit: 'failed-precondition',
  notMember: 'permission-denied',
  notAdmin: 'permission-denied',
  notAuthor: 'permission-denied',
  unknownMember: 'not-found',
  lastAdmin: 'failed-precondition',
  onlyMember: 'failed-precondition',
  fieldTypeChanged: 'failed-precondition',
  fieldLimit: 'failed-precondition',
  recordDeleted: 'not-found',
  photoLimit: 'failed-precondition',
  photoIncomplete: 'failed-precondition',
};

export const createRejection = (reason: RejectionReason) =>
  new HttpsError(REJECTION_CODES[reason], `Call rejected: ${reason}`, {
    reason,
  } satisfies RejectionDetails);

export const createParameterError = (parameter: string, message: string) =>
  new HttpsError('invalid-argument', `${parameter}: ${message}`, {
    parameter,
  } satisfies RejectionDetails);

export const createUnauthenticatedError = () =>
  new HttpsError('unauthenticated', 'The caller is not signed in');

/** Checks a parameter whose value the other parameters determine. */
export const assertParameterEquals = <Input, Key extends keyof Input & string>(
  input: Input,
  parameter: Key,
  expectedValue: Input[Key],
) => {
  if (input[parameter] !== expectedValue) {
    throw createParameterError(
      parameter,
      `must equal ${JSON.stringify(expectedValue)}`,
    );
  }
};
