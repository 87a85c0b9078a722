import {defineCallable} from '../common/defineCallable';
import {firestore} from '../firebaseAdmin';
import {replaceInviteCode} from '../scoutTeams/inviteCodes';
import {deleteMembership} from './enrollment';
import {
  assertNotLastAdmin,
  readMembership,
  requireAdmin,
} from './membershipChecks';

export const removeMember = defineCallable(
  'removeMember',
  ({scoutTeamId, userId}, callerId) =>
    firestore.runTransaction(async transaction => {
      await requireAdmin(transaction, scoutTeamId, callerId);
      const membership = await readMembership(transaction, scoutTeamId, userId);
      if (membership) {
        await assertNotLastAdmin(transaction, membership);
        // The removed member knows the current code, and could rejoin with it.
        await replaceInviteCode(transaction, scoutTeamId);
        deleteMembership(transaction, membership);
      }
      return null;
    }),
);
