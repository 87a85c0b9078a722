import {getMembershipId} from '../../domain/scoutTeam';
import type {MembershipsApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import {readDocument} from './documentReads';
import type {FirebaseClients} from './firebaseClients';
import {createWorkspaceSubscription} from './snapshotSubscriptions';

export const createMembershipsApi = ({
  functions,
  liteFirestore,
  realtimeFirestore,
}: FirebaseClients): MembershipsApi => ({
  subscribeToMemberships: createWorkspaceSubscription(
    realtimeFirestore,
    'memberships',
  ),
  getMembership: (scoutTeamId, userId) =>
    readDocument(
      liteFirestore,
      'memberships',
      getMembershipId(scoutTeamId, userId),
    ),
  joinScoutTeam: createCallable(functions, 'joinScoutTeam'),
  leaveScoutTeam: createCallable(functions, 'leaveScoutTeam'),
  removeMember: createCallable(functions, 'removeMember'),
  setMemberRole: createCallable(functions, 'setMemberRole'),
});
