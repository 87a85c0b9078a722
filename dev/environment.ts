import {LOOPBACK_HOST, PORTS, PROJECT_ID} from './ports';

/** Keeps Expo, the Firebase CLI and Google's client libraries off the internet. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points the Admin SDK and the rules test library at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
};
