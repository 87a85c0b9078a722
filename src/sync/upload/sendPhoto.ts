import noop from 'lodash/noop';

import type {Photo} from '../../domain/photo';
import {getPhotoKey} from '../../domain/photoChunk';
import {applyTimeout} from '../../services/requestTimeout';
import type {PhotosApi} from '../../services/serverServices';
import {
  hasErrorCode,
  hasFailureReason,
  isPermanentError,
  ServiceError,
} from '../../services/serviceError';
import {loadPhotoUri} from '../../store/photos/photoFiles.thunks';
import type {WorkspaceSyncContext} from '../syncContext';
import {assertMembership} from './denialDiagnosis';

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

const uploadImage = async (context: WorkspaceSyncContext, photo: Photo) => {
  const {services, dispatchThunk} = context;
  const localUri = await dispatchThunk(loadPhotoUri(photo));
  try {
    return await services.photoStore.upload(localUri, getPhotoKey(photo));
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied')) {
      await assertMembership(context);
    }
    throw error;
  }
};

/** Uploads the image and then its metadata. Resolves with the server's copy. */
export const sendPhoto = async (
  context: WorkspaceSyncContext,
  photo: Photo,
) => {
  const {photos, photoStore} = context.services;
  if (photo.deleted) {
    return sendTombstone(photos, photo);
  }

  const remoteKey = await uploadImage(context, photo);
  if (context.isStopped()) {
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
