import {collections, readDocument} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {getMembershipReference} from '../memberships/membershipChecks';

export const updateDisplayName = defineCallable(
  'updateDisplayName',
  ({displayName}, callerId) =>
    firestore.runTransaction(async transaction => {
      const userReference = collections.users.doc(callerId);
      const user = await readDocument(transaction, userReference);
      if (!user) {
        throw createRejection('notMember');
      }
      transaction.update(userReference, {displayName});
      if (user.scoutTeamId) {
        transaction.update(getMembershipReference(user.scoutTeamId, callerId), {
          displayName,
        });
      }
      return null;
    }),
);
