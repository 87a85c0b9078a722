import {FirebaseError} from 'firebase/app';
import {FunctionsError} from 'firebase/functions';

import type {RejectionDetails} from '../../domain/rejectionReason';
import {
  type FailureReason,
  SERVICE_ERROR_CODES,
  ServiceError,
  type ServiceErrorCode,
} from '../serviceError';

interface ErrorClassification {
  code: ServiceErrorCode;
  reason?: FailureReason;
  parameter?: string;
}

const AUTH_ERRORS: Record<string, ErrorClassification> = {
  'auth/account-exists-with-different-credential': {
    code: 'already-exists',
    reason: 'socialAccountConflict',
  },
  'auth/invalid-user-token': {code: 'unauthenticated'},
  'auth/network-request-failed': {code: 'unavailable'},
  'auth/too-many-requests': {code: 'resource-exhausted'},
  'auth/user-disabled': {code: 'unauthenticated', reason: 'accountDisabled'},
  'auth/user-token-expired': {code: 'unauthenticated'},
};

const classifyError = (error: FirebaseError): ErrorClassification => {
  if (error.code.startsWith('auth/')) {
    return (
      AUTH_ERRORS[error.code] ?? {
        code: 'unauthenticated',
        reason: 'signInFailed',
      }
    );
  }
  const statusName = error.code.replace('functions/', '');
  const details = error instanceof FunctionsError ? error.details : undefined;
  return {
    ...(details as RejectionDetails | undefined),
    code: SERVICE_ERROR_CODES.find(code => code === statusName) ?? 'unknown',
  };
};

export const convertFirebaseError = (error: unknown) => {
  if (!(error instanceof FirebaseError)) {
    return new ServiceError('unknown', String(error), {cause: error});
  }
  const {code, reason, parameter} = classifyError(error);
  return new ServiceError(code, error.message, {
    reason,
    parameter,
    cause: error,
  });
};

/** Runs a Firebase request, and rejects with a `ServiceError`. */
export const runRequest = async <Result>(request: () => Promise<Result>) => {
  try {
    return await request();
  } catch (error) {
    throw convertFirebaseError(error);
  }
};
