import type {DeviceServices} from '../deviceServices';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {haptics} from './haptics';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {sharing} from './sharing';
import {createSocialSignIn} from './socialSignIn';
import {createStorage} from './storage';

export const createDeviceServices = (
  googleWebClientId?: string,
): DeviceServices => ({
  crashReporter: createCrashReporter(),
  storage: createStorage(),
  connectivity: createConnectivity(),
  socialSignIn: createSocialSignIn(googleWebClientId),
  photoPicker,
  photoFiles,
  sharing,
  haptics,
});
