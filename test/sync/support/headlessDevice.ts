import noop from 'lodash/noop';

import type {
  Connectivity,
  DeviceServices,
} from '../../../src/services/deviceServices';
import {createFakePhotoFiles} from '../../fakes/fakePhotoFiles';
import {createMemoryStorage} from '../../fakes/memoryStorage';

const rejectCall = () =>
  Promise.reject(new Error('A headless device has no user interface'));

/** Implements the device services that the store and the sync engine use. */
export const createHeadlessDevice = (
  connectivity: Connectivity,
): DeviceServices => ({
  connectivity,
  storage: createMemoryStorage(),
  photoFiles: createFakePhotoFiles(),
  crashReporter: {reportUncaughtError: noop, reportSyncFailure: noop},
  haptics: {playSelection: noop, playSuccess: noop, playError: noop},
  socialSignIn: {providers: [], requestCredential: rejectCall},
  photoPicker: {
    requestCameraPermission: rejectCall,
    checkCameraPermission: rejectCall,
    openSettings: rejectCall,
    pickPhoto: rejectCall,
  },
  sharing: {
    shareText: rejectCall,
    shareCsvFile: rejectCall,
    deleteSharedFiles: async () => {},
  },
});
