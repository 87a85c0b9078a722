import type {ScoutTeamsApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {
  createDocumentSubscription,
  createWorkspaceSubscription,
} from './snapshotSubscriptions';

export const createScoutTeamsApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): ScoutTeamsApi => ({
  subscribeToScoutTeam: createDocumentSubscription(
    realtimeFirestore,
    'scoutTeams',
  ),
  subscribeToInviteCodes: createWorkspaceSubscription(
    realtimeFirestore,
    'inviteCodes',
  ),
  createScoutTeam: createCallable(functions, 'createScoutTeam'),
  regenerateInviteCode: createCallable(functions, 'regenerateInviteCode'),
  updateTeamColors: createCallable(functions, 'updateTeamColors'),
});
