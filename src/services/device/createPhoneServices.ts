import type {AppServices} from '../appServices';
import {createFirebaseServices} from '../firebase/createFirebaseServices';
import type {FirebaseClients} from '../firebase/firebaseClients';
import {createDeviceServices} from './createDeviceServices';

/** Creates every service of a phone build. The entry point chooses the server. */
export const createPhoneServices = (
  clients: FirebaseClients,
  googleWebClientId?: string,
): AppServices => {
  const deviceServices = createDeviceServices(googleWebClientId);
  return {
    ...deviceServices,
    ...createFirebaseServices(clients, deviceServices.photoFiles),
  };
};
