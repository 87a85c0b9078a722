import type {FollowedEventsApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createWorkspaceSubscription} from './snapshotSubscriptions';

export const createFollowedEventsApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): FollowedEventsApi => ({
  subscribeToFollowedEvents: createWorkspaceSubscription(
    realtimeFirestore,
    'followedEvents',
  ),
  setEventFollowed: createCallable(functions, 'setEventFollowed'),
});
