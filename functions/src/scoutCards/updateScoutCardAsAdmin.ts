import {collections} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {readStoredCopy} from '../common/readStoredCopy';
import {firestore} from '../firebaseAdmin';
import {requireAdmin} from '../memberships/membershipChecks';

export const updateScoutCardAsAdmin = defineCallable(
  'updateScoutCardAsAdmin',
  (card, callerId) =>
    firestore.runTransaction(async transaction => {
      const {id, scoutTeamId} = card;
      await requireAdmin(transaction, scoutTeamId, callerId);
      const reference = collections.scoutCards.doc(id);
      const stored = await readStoredCopy(transaction, reference, scoutTeamId);
      if (!stored) {
        throw createRejection('recordDeleted');
      }
      if (stored.updatedAt >= card.updatedAt) {
        return stored;
      }
      const {authorId, createdAt} = stored;
      const updatedCard = {...card, authorId, createdAt};
      transaction.set(reference, updatedCard);
      return updatedCard;
    }),
);
