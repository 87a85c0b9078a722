import {requireAuthUser} from '../accounts/authUsers';
import {collections, readDocument} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createParameterError} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {
  enrollUser,
  readUserOrDefault,
  requireExistingEnrollment,
} from '../memberships/enrollment';
import {createInviteCode} from './inviteCodes';

export const createScoutTeam = defineCallable(
  'createScoutTeam',
  async ({scoutTeamId, displayName, ...teamDetails}, callerId) => {
    const authUser = await requireAuthUser(callerId);
    return firestore.runTransaction(async transaction => {
      const user = await readUserOrDefault(transaction, authUser);
      if (user.scoutTeamId) {
        return requireExistingEnrollment(transaction, user, scoutTeamId);
      }
      const reference = collections.scoutTeams.doc(scoutTeamId);
      if (await readDocument(transaction, reference)) {
        throw createParameterError('scoutTeamId', 'is already in use');
      }
      await createInviteCode(transaction, scoutTeamId);
      const scoutTeam = {
        ...teamDetails,
        id: scoutTeamId,
        createdAt: Date.now(),
        // The first colour change wins, whatever its client's clock skew.
        updatedAt: 0,
      };
      transaction.set(reference, scoutTeam);
      return enrollUser(transaction, {
        user,
        scoutTeam,
        displayName,
        role: 'admin',
      });
    });
  },
);
