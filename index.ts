// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {createElement} from 'react';

import {App} from './App';
import {readConfiguration} from './src/services/configuration';
import {createPhoneServices} from './src/services/device/createPhoneServices';
import {createAuthStorage} from './src/services/device/storage';
import {createFirebaseClients} from './src/services/firebase/firebaseClients';

const {firebaseOptions, googleWebClientId} = readConfiguration();
const clients = createFirebaseClients(
  initializeApp(firebaseOptions),
  getReactNativePersistence(createAuthStorage()),
);
const services = createPhoneServices(clients, googleWebClientId);

registerRootComponent(() => createElement(App, {services}));
