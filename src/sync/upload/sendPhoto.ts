import noop from 'lodash/noop';

import type {Photo} from '../../domain/photo';
import {getPhotoKey} from '../../domain/photoChunk';
import {applyTimeout} from '../../services/requestTimeout';
import {isPermanentError, ServiceError} from '../../services/serviceError';
import {loadPhotoUri} from '../../store/photos/photoFiles.thunks';
import type {SyncContext} from '../syncContext';

/** Uploads the image and then its metadata. Resolves with the server's copy. */
export const sendPhoto = async (
  {services, dispatchThunk, isStopped}: SyncContext,
  photo: Photo,
) => {
  const {photos, photoStore} = services;
  if (photo.deleted) {
    return applyTimeout(photos.deletePhoto(photo));
  }

  const localUri = await dispatchThunk(loadPhotoUri(photo));
  const remoteKey = await photoStore.upload(localUri, getPhotoKey(photo));
  if (isStopped()) {
    throw new ServiceError(
      'cancelled',
      `Sync stopped during the upload of photo ${photo.id}`,
    );
  }
  try {
    return await applyTimeout(photos.savePhoto({...photo, remoteKey}));
  } catch (error) {
    if (isPermanentError(error)) {
      // The server purges the image later if this removal fails.
      await photoStore.remove(remoteKey).catch(noop);
    }
    throw error;
  }
};
