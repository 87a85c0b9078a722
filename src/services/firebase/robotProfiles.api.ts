import type {RobotProfilesApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createChangeSubscription} from './snapshotSubscriptions';

export const createRobotProfilesApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): RobotProfilesApi => ({
  subscribeToRobotProfiles: createChangeSubscription(
    realtimeFirestore,
    'robotProfiles',
  ),
  saveRobotProfile: createCallable(functions, 'saveRobotProfile'),
});
