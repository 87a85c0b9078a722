import {collections} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {
  assertNotLastAdmin,
  readMembership,
  requireAdmin,
} from './membershipChecks';

export const setMemberRole = defineCallable(
  'setMemberRole',
  ({scoutTeamId, userId, role}, callerId) =>
    firestore.runTransaction(async transaction => {
      await requireAdmin(transaction, scoutTeamId, callerId);
      const membership = await readMembership(transaction, scoutTeamId, userId);
      if (!membership) {
        throw createRejection('unknownMember');
      }
      if (role !== 'admin') {
        await assertNotLastAdmin(transaction, membership);
      }
      transaction.update(collections.memberships.doc(membership.id), {role});
      return null;
    }),
);
