import type {FieldTemplatesApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createWorkspaceSubscription} from './snapshotSubscriptions';

export const createFieldTemplatesApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): FieldTemplatesApi => ({
  subscribeToTemplates: createWorkspaceSubscription(
    realtimeFirestore,
    'fieldTemplates',
  ),
  publishTemplate: createCallable(functions, 'publishTemplate'),
});
