import {defineCallable} from '../common/defineCallable';
import {firestore} from '../firebaseAdmin';
import {leaveWorkspace} from './enrollment';

export const leaveScoutTeam = defineCallable(
  'leaveScoutTeam',
  async ({scoutTeamId}, callerId) => {
    await firestore.runTransaction(transaction =>
      leaveWorkspace(transaction, scoutTeamId, callerId),
    );
    return null;
  },
);
