import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {browserLocalPersistence} from 'firebase/auth';

import {App} from '../../App';
import type {AppServices} from '../../src/services/appServices';
import {createFirebaseServices} from '../../src/services/firebase/createFirebaseServices';
import {createEmulatorClients} from '../emulatorClients';
import {DEFAULT_PORTS, getPorts, LOOPBACK_HOST} from '../ports';
import {type Account, createSocialCredential} from '../testAccounts';
import {FONTS} from './fonts';
import {isDesktopWindow, renderPhoneFrame} from './phoneFrame';
import {SETTING_KEYS} from './settingKeys';
import {deviceStandIns} from './standIns/deviceStandIns';

const createServices = (): AppServices => {
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    // The page's own port identifies its stack, so one build serves any PORT_OFFSET.
    ports: getPorts(Number(window.location.port) - DEFAULT_PORTS.preview),
    authPersistence: browserLocalPersistence,
  });
  return {
    ...deviceStandIns,
    ...createFirebaseServices(clients, deviceStandIns.photoFiles),
  };
};

const signInInitialAccount = async (services: AppServices) => {
  const accountJson = localStorage.getItem(SETTING_KEYS.initialAccount);
  if (accountJson) {
    const account = JSON.parse(accountJson) as Account;
    await services.auth.signInWithSocialCredential(
      createSocialCredential(account),
    );
    // A restart after sign-out must stay signed out.
    localStorage.removeItem(SETTING_KEYS.initialAccount);
  }
};

const startApp = async () => {
  const services = createServices();
  await Promise.all([loadAsync(FONTS), signInInitialAccount(services)]);
  registerRootComponent(() => <App services={services} />);
};

if (isDesktopWindow()) {
  renderPhoneFrame();
} else {
  void startApp();
}
