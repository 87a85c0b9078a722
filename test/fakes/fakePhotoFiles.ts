import type {PhotoFiles} from '../../src/services/deviceServices';
import {ServiceError} from '../../src/services/serviceError';

const URI_PREFIX = 'file:///photos/';

export const createFakePhotoFiles = () => {
  /** Base64 data by photo id. */
  const files = new Map<string, string>();
  const photoFiles: PhotoFiles = {
    findUri: async photoId =>
      files.has(photoId) ? URI_PREFIX + photoId : null,
    readBase64: async localUri => {
      const base64 = files.get(localUri.replace(URI_PREFIX, ''));
      if (base64 === undefined) {
        throw new ServiceError('not-found', `${localUri} does not exist`, {
          reason: 'photoFileMissing',
        });
      }
      return base64;
    },
    writeBase64: async (photoId, base64) => {
      files.set(photoId, base64);
      return URI_PREFIX + photoId;
    },
    deleteFiles: async photoIds =>
      photoIds.forEach(photoId => files.delete(photoId)),
    deleteAllFiles: async () => files.clear(),
  };
  return {...photoFiles, files};
};
