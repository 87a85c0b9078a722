import {FieldValue, type Transaction} from 'firebase-admin/firestore';

import {collections, readDocument} from './collections';

/** Logs the attempts of the last `windowMs` under `key`. */
export const createAttemptLog = (key: string, windowMs: number) => {
  const reference = collections.rateLimits.doc(key);
  const now = Date.now();

  return {
    readAttemptTimes: async (transaction: Transaction) => {
      const log = await readDocument(transaction, reference);
      return log?.attemptTimes.filter(time => time > now - windowMs) ?? [];
    },
    addAttempt: (transaction: Transaction, previousTimes: number[]) => {
      transaction.set(reference, {
        attemptTimes: [...previousTimes, now],
        expiresAt: now + windowMs,
      });
    },
    /** Reverts a committed `addAttempt`. */
    removeAttempt: () =>
      reference.update({attemptTimes: FieldValue.arrayRemove(now)}),
  };
};

export type AttemptLog = ReturnType<typeof createAttemptLog>;
