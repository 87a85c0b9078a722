import {timingSafeEqual} from 'node:crypto';

import type {RejectionReason} from '../../../src/domain/rejectionReason';
import {claimAuthUser} from '../accounts/authUsers';
import {collections, readDocument} from '../common/collections';
import {definePublicCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {auth, firestore} from '../firebaseAdmin';
import {hashEmail, hashSignInCode, signInCodeSecret} from './signInHashes';

const ATTEMPT_LIMIT = 5;

/** Returns a rejection instead of throwing it, which would roll back `attemptCount`. */
const redeemSignInCode = (email: string, code: string) =>
  firestore.runTransaction<RejectionReason | null>(async transaction => {
    const reference = collections.signInCodes.doc(hashEmail(email));
    const stored = await readDocument(transaction, reference);
    if (!stored || stored.expiresAt <= Date.now()) {
      return 'expiredSignInCode';
    }
    if (stored.attemptCount >= ATTEMPT_LIMIT) {
      return 'signInAttemptLimit';
    }
    const isCorrect = timingSafeEqual(
      Buffer.from(stored.codeHash),
      Buffer.from(hashSignInCode(email, code)),
    );
    if (!isCorrect) {
      transaction.update(reference, {attemptCount: stored.attemptCount + 1});
      return 'wrongSignInCode';
    }
    transaction.delete(reference);
    return null;
  });

export const verifySignInCode = definePublicCallable(
  'verifySignInCode',
  async ({email, code}) => {
    const rejectionReason = await redeemSignInCode(email, code);
    if (rejectionReason) {
      throw createRejection(rejectionReason);
    }
    const userId = await claimAuthUser(email);
    return {customToken: await auth.createCustomToken(userId)};
  },
  {secrets: [signInCodeSecret]},
);
