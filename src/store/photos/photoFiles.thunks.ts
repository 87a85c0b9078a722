import noop from 'lodash/noop';

import type {Photo} from '../../domain/photo';
import {ServiceError} from '../../services/serviceError';
import type {AppThunk} from '../appThunk';
import {selectPhoto} from './photos.selectors';

/** Deletes the local file of each of `photoIds` that no stored photo uses. */
export const deleteUnusedPhotoFiles =
  (photoIds: string[]): AppThunk<void> =>
  (_dispatch, getState, {services}) => {
    const unusedIds = photoIds.filter(
      photoId => !selectPhoto(getState(), photoId),
    );
    if (unusedIds.length > 0) {
      // A file that cannot be deleted only occupies space until sign-out.
      services.photoFiles.deleteFiles(unusedIds).catch(noop);
    }
  };

/** Resolves with the URI of the photo's local file, after downloading it if needed. */
export const loadPhotoUri =
  ({
    id,
    remoteKey,
  }: Pick<Photo, 'id' | 'remoteKey'>): AppThunk<Promise<string>> =>
  async (dispatch, _getState, {services}) => {
    const localUri = await services.photoFiles.findUri(id);
    if (localUri) {
      return localUri;
    }
    if (!remoteKey) {
      throw new ServiceError(
        'not-found',
        `Photo ${id} has no local file and no remoteKey`,
        {
          reason: 'photoFileMissing',
        },
      );
    }
    const downloadedUri = await services.photoStore.getUrl(remoteKey);
    // A deletion or a sign-out may have happened during the download.
    dispatch(deleteUnusedPhotoFiles([id]));
    return downloadedUri;
  };
