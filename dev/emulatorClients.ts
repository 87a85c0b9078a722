import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectLiteFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';

import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/services/firebase/firebaseClients';
import {PROJECT_ID} from './ports';

interface EmulatorClientOptions {
  host: string;
  ports: {auth: number; firestore: number; functions: number};
  authPersistence?: Persistence;
  /** Must be unique when one process creates several clients. */
  appName?: string;
}

export const createEmulatorClients = ({
  host,
  ports,
  authPersistence = inMemoryPersistence,
  appName,
}: EmulatorClientOptions): FirebaseClients => {
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'emulator-api-key'},
    appName,
  );
  const clients = createFirebaseClients(app, authPersistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  connectFirestoreEmulator(clients.realtimeFirestore, host, ports.firestore);
  return clients;
};
