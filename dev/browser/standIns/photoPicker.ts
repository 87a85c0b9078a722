import type {
  PhotoPicker,
  PhotoSource,
} from '../../../src/services/deviceServices';
import {ServiceError} from '../../../src/services/serviceError';
import {SETTING_KEYS} from '../settingKeys';
import {convertToJpeg} from './convertToJpeg';
import {photoFiles} from './photoFiles';

const isCameraGranted = () =>
  localStorage.getItem(SETTING_KEYS.isCameraDenied) !== 'true';

const requestFile = (source: PhotoSource) =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') {
      input.capture = 'environment';
    }
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

/** Has no crop step. */
export const photoPicker: PhotoPicker = {
  requestCameraPermission: () => Promise.resolve(isCameraGranted()),
  checkCameraPermission: () => Promise.resolve(isCameraGranted()),
  openSettings: () => {
    console.info('A phone would open its settings.');
    return Promise.resolve();
  },
  pickPhoto: async (source, photoId) => {
    if (source === 'camera' && !isCameraGranted()) {
      throw new ServiceError(
        'permission-denied',
        'The camera permission is denied',
        {reason: 'cameraDenied'},
      );
    }
    const file = await requestFile(source);
    if (!file) {
      return null;
    }
    const {base64, width, height} = await convertToJpeg(file);
    await photoFiles.writeBase64(photoId, base64);
    return {width, height};
  },
};
