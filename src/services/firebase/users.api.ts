import {DELETE_ACCOUNT_TIMEOUT_SECONDS} from '../../domain/account';
import type {UsersApi} from '../serverServices';
import {CALLABLE_TIMEOUT_MS, createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createDocumentSubscription} from './snapshotSubscriptions';

// Exceeds the function's own timeout: only its response makes the phone wipe its data.
const DELETE_ACCOUNT_TIMEOUT_MS =
  DELETE_ACCOUNT_TIMEOUT_SECONDS * 1000 + CALLABLE_TIMEOUT_MS;

export const createUsersApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): UsersApi => ({
  subscribeToUser: createDocumentSubscription(realtimeFirestore, 'users'),
  updateDisplayName: createCallable(functions, 'updateDisplayName'),
  deleteAccount: createCallable(
    functions,
    'deleteAccount',
    DELETE_ACCOUNT_TIMEOUT_MS,
  ),
});
