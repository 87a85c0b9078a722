import noop from 'lodash/noop';

import type {Photo} from '../../domain/photo';
import {getPhotoKey} from '../../domain/photoChunk';
import {applyTimeout} from '../../services/requestTimeout';
import type {PhotosApi} from '../../services/serverServices';
import {
  hasFailureReason,
  isPermanentError,
  ServiceError,
} from '../../services/serviceError';
import {loadPhotoUri} from '../../store/photos/photoFiles.thunks';
import type {SyncContext} from '../syncContext';

const sendTombstone = async (photos: PhotosApi, tombstone: Photo) => {
  try {
    return await applyTimeout(photos.deletePhoto(tombstone));
  } catch (error) {
    if (hasFailureReason(error, 'recordDeleted')) {
      return tombstone;
    }
    throw error;
  }
};

/** Uploads the image and then its metadata. Resolves with the server's copy. */
export const sendPhoto = async (
  {services, dispatchThunk, isStopped}: SyncContext,
  photo: Photo,
) => {
  const {photos, photoStore} = services;
  if (photo.deleted) {
    return sendTombstone(photos, photo);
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
    // Only the function gives a reason. Any other rejection leaves open whether
    // an earlier attempt stored the photo, which would then need its image.
    if (isPermanentError(error) && error.reason) {
      // The server purges the image later if this removal fails.
      await photoStore.remove(remoteKey).catch(noop);
    }
    throw error;
  }
};
