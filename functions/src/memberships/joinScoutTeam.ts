import type {Transaction} from 'firebase-admin/firestore';

import {MEMBER_LIMIT} from '../../../src/domain/scoutTeam';
import {requireAuthUser} from '../accounts/authUsers';
import {createAttemptLog} from '../common/attemptLog';
import {
  collections,
  createWorkspaceQuery,
  readDocument,
} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {HOUR_MS} from '../common/durations';
import {createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {
  enrollUser,
  readUserOrDefault,
  requireExistingEnrollment,
} from './enrollment';

const HOURLY_WRONG_CODE_LIMIT = 10;

/** Counts an unknown `code` against the user's limit, and returns undefined. */
const findInvitingTeam = async (
  transaction: Transaction,
  code: string,
  userId: string,
) => {
  const wrongCodeLog = createAttemptLog(`wrongInviteCodes_${userId}`, HOUR_MS);
  const attemptTimes = await wrongCodeLog.readAttemptTimes(transaction);
  if (attemptTimes.length >= HOURLY_WRONG_CODE_LIMIT) {
    throw createRejection('inviteAttemptLimit');
  }
  const inviteCode = await readDocument(
    transaction,
    collections.inviteCodes.doc(code),
  );
  if (!inviteCode) {
    wrongCodeLog.addAttempt(transaction, attemptTimes);
    return undefined;
  }
  return readDocument(
    transaction,
    collections.scoutTeams.doc(inviteCode.scoutTeamId),
  );
};

const assertBelowMemberLimit = async (
  transaction: Transaction,
  scoutTeamId: string,
) => {
  const snapshot = await transaction.get(
    createWorkspaceQuery(collections.memberships, scoutTeamId).count(),
  );
  if (snapshot.data().count >= MEMBER_LIMIT) {
    throw createRejection('memberLimit');
  }
};

export const joinScoutTeam = defineCallable(
  'joinScoutTeam',
  async ({displayName, inviteCode}, callerId) => {
    const authUser = await requireAuthUser(callerId);
    const enrollment = await firestore.runTransaction(async transaction => {
      const scoutTeam = await findInvitingTeam(
        transaction,
        inviteCode,
        callerId,
      );
      if (!scoutTeam) {
        // Throwing here would roll back the logged attempt.
        return null;
      }
      const user = await readUserOrDefault(transaction, authUser);
      if (user.scoutTeamId) {
        return requireExistingEnrollment(transaction, user, scoutTeam.id);
      }
      await assertBelowMemberLimit(transaction, scoutTeam.id);
      return enrollUser(transaction, {
        user,
        scoutTeam,
        displayName,
        role: 'scout',
      });
    });
    if (!enrollment) {
      throw createRejection('unknownInviteCode');
    }
    return enrollment;
  },
);
