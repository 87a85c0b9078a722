import pTimeout from 'p-timeout';

import {ServiceError} from './serviceError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Rejects with `deadline-exceeded` after `timeoutMs`. Firestore lite has no
 * timeout and cannot abort, so a timed-out write may still be stored.
 */
export const applyTimeout = <Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> =>
  pTimeout(request, {
    milliseconds: timeoutMs,
    message: new ServiceError(
      'deadline-exceeded',
      `Request timed out after ${timeoutMs} ms`,
    ),
  });
