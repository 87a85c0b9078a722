import type {UsersApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createDocumentSubscription} from './snapshotSubscriptions';

export const createUsersApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): UsersApi => ({
  subscribeToUser: createDocumentSubscription(realtimeFirestore, 'users'),
  updateDisplayName: createCallable(functions, 'updateDisplayName'),
  deleteAccount: createCallable(functions, 'deleteAccount'),
});
