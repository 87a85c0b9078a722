import {collections, readDocument} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {assertParameterEquals, createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {requireAdmin} from '../memberships/membershipChecks';

export const updateTeamColors = defineCallable(
  'updateTeamColors',
  (change, callerId) => {
    const {scoutTeamId, primaryColor, accentColor, updatedAt} = change;
    assertParameterEquals(change, 'id', scoutTeamId);

    return firestore.runTransaction(async transaction => {
      await requireAdmin(transaction, scoutTeamId, callerId);
      const reference = collections.scoutTeams.doc(scoutTeamId);
      const stored = await readDocument(transaction, reference);
      if (!stored) {
        throw createRejection('recordDeleted');
      }
      if (stored.updatedAt >= updatedAt) {
        return stored;
      }
      const scoutTeam = {...stored, primaryColor, accentColor, updatedAt};
      transaction.set(reference, scoutTeam);
      return scoutTeam;
    });
  },
);
