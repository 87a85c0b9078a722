// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {getReactNativePersistence} from 'firebase/auth';
import {string} from 'yup';

import {App} from '../../App';
import {createPhoneServices} from '../../src/services/device/createPhoneServices';
import {createAuthStorage} from '../../src/services/device/storage';
import {createEmulatorClients} from '../emulatorClients';
import {getPorts, LOOPBACK_HOST} from '../ports';

const clients = createEmulatorClients({
  // The default works in the iOS simulator, and on Android after `adb reverse`.
  host: String(process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST),
  ports: getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)),
  authPersistence: getReactNativePersistence(createAuthStorage()),
});
const googleWebClientId = string().cast(
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
);
const services = createPhoneServices(clients, googleWebClientId);

registerRootComponent(() => <App services={services} />);
