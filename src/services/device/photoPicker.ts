import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import {Linking, Platform} from 'react-native';
import ImagePicker, {type Image} from 'react-native-image-crop-picker';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import {
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PIXELS,
  PHOTO_MAX_BYTES,
} from '../../domain/photo';
import type {ImageSize, PhotoPicker, PhotoSource} from '../deviceServices';
import {ServiceError} from '../serviceError';
import {deleteIfExists} from './fileSystem';
import {importPhotoFile} from './photoFiles';
import {convertPickerError, isPickerCancellation} from './pickerErrors';

const getCameraPermission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const getCropOptions = () =>
  ({
    mediaType: 'photo',
    cropping: true,
    freeStyleCropEnabled: true,
    cropperToolbarTitle: 'Crop photo',
    compressImageMaxWidth: PHOTO_LONG_EDGE_PIXELS,
    compressImageMaxHeight: PHOTO_LONG_EDGE_PIXELS,
    compressImageQuality: PHOTO_JPEG_QUALITY,
    forceJpg: true,
    // iOS fits the crop within `width` and `height`, which default to 200.
    // Android stretches the crop to them.
    ...(Platform.OS === 'ios' && {
      width: PHOTO_LONG_EDGE_PIXELS,
      height: PHOTO_LONG_EDGE_PIXELS,
    }),
  }) as const;

const captureImage = async () => {
  if (Platform.OS === 'android') {
    return ImagePicker.openCamera(getCropOptions());
  }
  // On iOS, `openCamera` never settles when its own crop step is cancelled.
  const {path} = await ImagePicker.openCamera({
    mediaType: 'photo',
    compressImageQuality: 1,
  });
  return ImagePicker.openCropper({...getCropOptions(), path});
};

const requestImage = async (source: PhotoSource) => {
  try {
    return source === 'camera'
      ? await captureImage()
      : await ImagePicker.openPicker(getCropOptions());
  } catch (error) {
    if (isPickerCancellation(error)) {
      return null;
    }
    throw convertPickerError(error);
  }
};

const validateImage = (image: Image): ImageSize => {
  // iOS reports floating-point dimensions.
  const width = Math.round(image.width);
  const height = Math.round(image.height);
  if (
    image.size > PHOTO_MAX_BYTES ||
    Math.max(width, height) > PHOTO_LONG_EDGE_PIXELS
  ) {
    throw new ServiceError(
      'out-of-range',
      `Image of ${width}x${height} px and ${image.size} bytes exceeds ${PHOTO_LONG_EDGE_PIXELS} px or ${PHOTO_MAX_BYTES} bytes`,
      {reason: 'imageTooLarge'},
    );
  }
  return {width, height};
};

/** Empties only app-private directories, so library originals are safe. */
const deletePickerFiles = async () => {
  if (Platform.OS === 'ios') {
    await ImagePicker.clean();
    return;
  }
  // On Android, `clean` skips Pictures, and up to Android 10 it prompts again
  // for a storage permission that the user has just denied.
  await deleteIfExists(`${ExternalDirectoryPath}/Pictures`);
  await deleteIfExists(`${CachesDirectoryPath}/react-native-image-crop-picker`);
};

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () =>
    (await request(getCameraPermission())) === RESULTS.GRANTED,

  checkCameraPermission: async () =>
    (await check(getCameraPermission())) === RESULTS.GRANTED,

  openSettings: () => Linking.openSettings(),

  pickPhoto: async (source, photoId) => {
    try {
      const image = await requestImage(source);
      if (!image) {
        return null;
      }
      const imageSize = validateImage(image);
      await importPhotoFile(photoId, image.path);
      return imageSize;
    } finally {
      // A failed cleanup must not discard the result; the next pick repeats it.
      await deletePickerFiles().catch(noop);
    }
  },
};
