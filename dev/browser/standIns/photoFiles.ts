import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {runStorageWrite} from '../../../src/services/device/nativeErrors';
import type {PhotoFiles} from '../../../src/services/deviceServices';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

const dataUrisByPhotoId = createAsyncStorage('photos');

export const extractBase64 = (dataUri: string) =>
  dataUri.slice(DATA_URI_PREFIX.length);

export const photoFiles: PhotoFiles = {
  findUri: photoId => dataUrisByPhotoId.getItem(photoId),
  readBase64: localUri => Promise.resolve(extractBase64(localUri)),
  writeBase64: async (photoId, base64) => {
    const dataUri = DATA_URI_PREFIX + base64;
    await runStorageWrite(`write photo ${photoId}`, () =>
      dataUrisByPhotoId.setItem(photoId, dataUri),
    );
    return dataUri;
  },
  deleteFiles: photoIds => dataUrisByPhotoId.removeMany(photoIds),
  deleteAllFiles: () => dataUrisByPhotoId.clear(),
};
