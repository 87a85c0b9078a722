import type {PhotosApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {createChangeSubscription} from './snapshotSubscriptions';

export const createPhotosApi = ({
  functions,
  realtimeFirestore,
}: FirebaseClients): PhotosApi => ({
  subscribeToPhotos: createChangeSubscription(realtimeFirestore, 'photos'),
  savePhoto: createCallable(functions, 'savePhoto'),
  deletePhoto: createCallable(functions, 'deletePhoto'),
});
