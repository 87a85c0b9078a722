import noop from 'lodash/noop';

import {createStorage} from '../../../src/services/device/storage';
import type {DeviceServices} from '../../../src/services/deviceServices';
import {connectivity} from './connectivity';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {sharing} from './sharing';
import {socialSignIn} from './socialSignIn';

export const deviceStandIns: DeviceServices = {
  // In a browser, AsyncStorage uses IndexedDB.
  storage: createStorage(),
  connectivity,
  socialSignIn,
  photoPicker,
  photoFiles,
  sharing,
  haptics: {playSelection: noop, playSuccess: noop, playError: noop},
  crashReporter: {
    reportUncaughtError: error => console.error('Uncaught error:', error),
    reportSyncFailure: failure => console.info('Sync failure:', failure),
  },
};
