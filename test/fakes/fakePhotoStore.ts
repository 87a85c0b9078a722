import {parsePhotoKey} from '../../src/domain/photoChunk';
import type {PhotoFiles} from '../../src/services/deviceServices';
import type {PhotoStore} from '../../src/services/serverServices';
import {ServiceError} from '../../src/services/serviceError';
import {
  delayResponse,
  type FakeNetwork,
  rejectRequest,
  resetRequest,
} from './fakeNetwork';

/** Keeps images in `images`. `network.clearInterceptors` ends a fault. */
export const createFakePhotoStore = (
  images: Map<string, string>,
  network: FakeNetwork,
  photoFiles: PhotoFiles,
) => {
  const photoStore: PhotoStore = {
    upload: network.createRequest('upload', async (localUri, key) => {
      images.set(key, await photoFiles.readBase64(localUri));
      return key;
    }),
    getUrl: network.createRequest('getUrl', remoteKey => {
      if (!images.has(remoteKey)) {
        throw new ServiceError(
          'not-found',
          `No image has the key ${remoteKey}`,
        );
      }
      return photoFiles.writeBase64(
        parsePhotoKey(remoteKey).id,
        images.get(remoteKey),
      );
    }),
    remove: network.createRequest(
      'remove',
      remoteKey => void images.delete(remoteKey),
    ),
  };

  return {
    ...photoStore,
    delayUploads: (delayMs: number) =>
      network.intercept('upload', delayResponse(delayMs)),
    failUploads: () => network.intercept('upload', resetRequest),
    /** Responds with a 403. */
    denyUploads: () =>
      network.intercept(
        'upload',
        rejectRequest(new ServiceError('permission-denied', 'HTTP 403')),
      ),
  };
};
