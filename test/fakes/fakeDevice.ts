import type {
  DeviceServices,
  SocialCredential,
  SocialProvider,
} from '../../src/services/deviceServices';
import type {FakeNetwork} from './fakeNetwork';
import {createFakePhotoFiles} from './fakePhotoFiles';
import {createFakeStorage} from './fakeStorage';

const PICKED_IMAGE_BASE64 = 'cGlja2VkIGltYWdl';

export const createFakeDevice = (network: FakeNetwork) => {
  const photoFiles = createFakePhotoFiles();
  return {
    storage: createFakeStorage(),
    connectivity: network.connectivity,
    photoFiles,
    photoPicker: {
      requestCameraPermission: jest.fn(async () => true),
      checkCameraPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
      pickPhoto: jest.fn(async (_source, photoId) => {
        await photoFiles.writeBase64(photoId, PICKED_IMAGE_BASE64);
        return {width: 1600, height: 1200};
      }),
    },
    socialSignIn: {
      providers: ['google', 'apple'] as SocialProvider[],
      requestCredential: jest.fn(
        async (): Promise<SocialCredential | null> => null,
      ),
    },
    sharing: {
      shareText: jest.fn(async _text => {}),
      shareCsvFile: jest.fn(async (_fileName, _content) => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    haptics: {
      playSelection: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    crashReporter: {
      reportUncaughtError: jest.fn(),
      reportSyncFailure: jest.fn(),
    },
  } satisfies DeviceServices;
};
