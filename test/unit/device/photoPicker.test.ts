import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {check, request} from 'react-native-permissions';

import {PHOTO_MAX_BYTES} from '../../../src/domain/photo';
import {photoPicker} from '../../../src/services/device/photoPicker';
import {createNativeError} from './support/nativeError';
import {
  files,
  resetFileSystem,
  simulateFullDisk,
} from './support/nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/nativeFileSystem'),
);
jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openCropper: jest.fn(),
  openPicker: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const OUTPUT_PATH = '/external/Pictures/output.jpg';
const PHOTO_PATH = '/documents/photos/photo-1.jpg';
const IMAGE = {path: OUTPUT_PATH, width: 1600, height: 1200, size: 400_000};

const pickFromLibrary = () => photoPicker.pickPhoto('library', 'photo-1');
const pickFromCamera = () => photoPicker.pickPhoto('camera', 'photo-1');

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  files.set(OUTPUT_PATH, 'output');
  Platform.OS = 'android';
  ImagePicker.openCamera.mockResolvedValue(IMAGE);
  ImagePicker.openCropper.mockResolvedValue(IMAGE);
  ImagePicker.openPicker.mockResolvedValue(IMAGE);
});

describe('picker options', () => {
  it.each(['android', 'ios'])(
    'requests a free crop as a 1600 px JPEG on %s',
    async platform => {
      Platform.OS = platform;
      await pickFromLibrary();

      expect(ImagePicker.openPicker.mock.lastCall[0]).toMatchObject({
        cropping: true,
        freeStyleCropEnabled: true,
        compressImageMaxWidth: 1600,
        compressImageMaxHeight: 1600,
        compressImageQuality: 0.8,
        forceJpg: true,
      });
    },
  );

  it.each([
    ['android', undefined],
    ['ios', 1600],
  ])('on %s, sets width and height to %s', async (platform, expected) => {
    Platform.OS = platform;
    await pickFromLibrary();

    const {width, height} = ImagePicker.openPicker.mock.lastCall[0];
    expect([width, height]).toEqual([expected, expected]);
  });

  it('crops a camera image in the same call on Android', async () => {
    await pickFromCamera();

    expect(ImagePicker.openCamera.mock.lastCall[0].cropping).toBe(true);
  });

  it('crops a camera image in a separate call on iOS', async () => {
    Platform.OS = 'ios';
    ImagePicker.openCamera.mockResolvedValue({path: '/tmp/original.jpg'});
    await pickFromCamera();

    expect(ImagePicker.openCamera.mock.lastCall[0].cropping).toBeUndefined();
    expect(ImagePicker.openCropper.mock.lastCall[0]).toMatchObject({
      path: '/tmp/original.jpg',
      width: 1600,
    });
  });
});

describe('pickPhoto', () => {
  it('stores the image as the file of the photo id', async () => {
    await pickFromLibrary();

    expect(files.get(PHOTO_PATH)).toBe('output');
  });

  it('resolves with integer dimensions', async () => {
    ImagePicker.openPicker.mockResolvedValue({
      ...IMAGE,
      width: 1600.0001,
      height: 1066.67,
    });

    expect(await pickFromLibrary()).toEqual({width: 1600, height: 1067});
  });

  it('resolves with null when the user cancels', async () => {
    ImagePicker.openPicker.mockRejectedValue(
      createNativeError('E_PICKER_CANCELLED'),
    );

    expect(await pickFromLibrary()).toBeNull();
  });

  it('accepts a file of exactly 2 MB', async () => {
    ImagePicker.openPicker.mockResolvedValue({...IMAGE, size: PHOTO_MAX_BYTES});

    expect(await pickFromLibrary()).not.toBeNull();
  });

  it.each([{size: PHOTO_MAX_BYTES + 1}, {width: 1601}, {height: 1601}])(
    'discards an image with %j as imageTooLarge',
    async overrides => {
      ImagePicker.openPicker.mockResolvedValue({...IMAGE, ...overrides});

      await expect(pickFromLibrary()).rejects.toMatchObject({
        reason: 'imageTooLarge',
      });
      expect(files.size).toBe(0);
    },
  );

  it.each([
    ['E_NO_CAMERA_PERMISSION', 'cameraDenied'],
    ['E_NO_LIBRARY_PERMISSION', 'libraryDenied'],
    ['E_CAMERA_IS_NOT_AVAILABLE', 'cameraUnavailable'],
    ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'cameraUnavailable'],
    ['E_CANNOT_SAVE_IMAGE', 'storageWriteFailed'],
    ['E_NO_IMAGE_DATA_FOUND', 'imageUnreadable'],
  ])('maps %s to %s', async (nativeCode, reason) => {
    ImagePicker.openCamera.mockRejectedValue(createNativeError(nativeCode));

    await expect(pickFromCamera()).rejects.toMatchObject({
      name: 'ServiceError',
      reason,
    });
  });

  it('recognizes a full disk in the message of an Android error', async () => {
    ImagePicker.openCamera.mockRejectedValue(
      createNativeError('E_FAILED_TO_OPEN_CAMERA', 'No space left on device'),
    );

    await expect(pickFromCamera()).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
  });

  it('rejects with storageWriteFailed when the copy fails', async () => {
    simulateFullDisk();

    await expect(pickFromLibrary()).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
  });
});

describe('picker cleanup', () => {
  it('deletes the intermediate files on Android', async () => {
    files.set('/external/Pictures/original.jpg', 'original');
    files.set('/caches/react-native-image-crop-picker/crop.jpg', 'crop');
    await pickFromCamera();

    expect([...files.keys()]).toEqual([PHOTO_PATH]);
  });

  it('runs after a cancellation', async () => {
    ImagePicker.openCamera.mockRejectedValue(
      createNativeError('E_PICKER_CANCELLED'),
    );
    await pickFromCamera();

    expect(files.size).toBe(0);
  });

  it('keeps a library original that the picker returns', async () => {
    const path = '/storage/Pictures/robot.jpg';
    files.set(path, 'original');
    ImagePicker.openPicker.mockResolvedValue({...IMAGE, path});
    await pickFromLibrary();

    expect(files.get(path)).toBe('original');
  });

  it('keeps the result when clean rejects on iOS', async () => {
    Platform.OS = 'ios';
    ImagePicker.clean.mockRejectedValue(
      createNativeError('E_ERROR_WHILE_CLEANING_FILES'),
    );

    expect(await pickFromLibrary()).toEqual({width: 1600, height: 1200});
    expect(ImagePicker.clean).toHaveBeenCalled();
  });
});

describe('camera permission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('maps the request result %s to %s', async (status, expected) => {
    request.mockResolvedValue(status);

    expect(await photoPicker.requestCameraPermission()).toBe(expected);
  });

  it.each([
    ['android', 'android.permission.CAMERA'],
    ['ios', 'ios.permission.CAMERA'],
  ])('on %s, checks %s without a prompt', async (platform, permission) => {
    Platform.OS = platform;
    await photoPicker.checkCameraPermission();

    expect(check).toHaveBeenCalledWith(permission);
    expect(request).not.toHaveBeenCalled();
  });
});
