import {defineCallable} from '../common/defineCallable';
import {firestore} from '../firebaseAdmin';
import {requireAdmin} from '../memberships/membershipChecks';
import {replaceInviteCode} from './inviteCodes';

export const regenerateInviteCode = defineCallable(
  'regenerateInviteCode',
  ({scoutTeamId}, callerId) =>
    firestore.runTransaction(async transaction => {
      await requireAdmin(transaction, scoutTeamId, callerId);
      return replaceInviteCode(transaction, scoutTeamId);
    }),
);
