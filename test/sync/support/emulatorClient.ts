import {randomUUID} from 'node:crypto';

import {deleteApp, setLogLevel} from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  terminate,
} from 'firebase/firestore';
import pRetry from 'p-retry';

import {signInAs} from '../../../dev/backend/accounts';
import {createEmulatorClients} from '../../../dev/emulatorClients';
import {LOOPBACK_HOST, PORTS} from '../../../dev/ports';
import {CURRENT_EVENT} from '../../../dev/season/events';
import type {Account} from '../../../dev/testAccounts';
import {createFirebaseServices} from '../../../src/services/firebase/createFirebaseServices';
import {selectLatestTemplate} from '../../../src/store/fieldTemplates/fieldTemplates.selectors';
import {openStore} from '../../../src/store/openStore';
import type {RootState} from '../../../src/store/rootReducer';
import {cardCache} from '../../../src/store/scoutCards/scoutCards.slice';
import {selectPendingEntries} from '../../../src/store/syncQueue/syncQueue.selectors';
import {startSync} from '../../../src/sync/startSync';
import {createFakeConnectivity} from '../../fakes/fakeConnectivity';
import {SEASON, TEAM_NUMBER} from '../../fakes/records';
import {createStoreDriver} from '../../support/storeDriver';
import {type FaultProxy, startFaultProxy} from './faultProxy';
import {createHeadlessDevice} from './headlessDevice';
import {waitUntil} from './waitUntil';

// The SDK logs every injected fault as a warning.
setLogLevel('silent');

const DOWNLOAD_TIMEOUT_STEP_MS = 4_000;

const createProxiedClients = ({port}: FaultProxy) => {
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    ports: {auth: PORTS.auth, firestore: port, functions: port},
    appName: randomUUID(),
  });
  // In Node, subscriptions use gRPC, which an HTTP/1.1 proxy cannot carry.
  connectFirestoreEmulator(
    clients.realtimeFirestore,
    LOOPBACK_HOST,
    PORTS.firestore,
  );
  return clients;
};

const selectIsReady = (state: RootState) =>
  Boolean(
    selectLatestTemplate(state) &&
    state.syncCursors.changeCursors[cardCache.name],
  );

/**
 * Runs the real store, sync engine and Firebase services as `account`, behind
 * the client's own proxy. Resolves once the workspace's cards and a template
 * are cached. Uses no Jest global, so that benchmarks can call it.
 */
export const startEmulatorClient = async (account: Account) => {
  const proxy = await startFaultProxy();
  const firebaseClients = createProxiedClients(proxy);
  const {connectivity, setOnline} = createFakeConnectivity();
  const device = createHeadlessDevice(connectivity);
  const services = {
    ...device,
    ...createFirebaseServices(firebaseClients, device.photoFiles),
  };
  const runtime = await openStore(services);
  const stopSync = startSync(runtime);
  const driver = createStoreDriver(runtime, {
    eventKey: CURRENT_EVENT.key,
    season: SEASON,
    teamNumber: TEAM_NUMBER,
  });

  const client = {
    ...runtime,
    ...driver,
    proxy,
    signIn: () => signInAs(services.auth, account),
    disconnect: async () => {
      setOnline(false);
      await disableNetwork(firebaseClients.realtimeFirestore);
    },
    /** The sync engine reopens the subscriptions' connection itself. */
    reconnect: () => setOnline(true),
    /** Uploads continue. Each open subscription slows the emulator's writes. */
    pauseDownloads: () => disableNetwork(firebaseClients.realtimeFirestore),
    resumeDownloads: services.resetSubscriptionConnection,
    /** Resolves once every queue entry has synced or failed. */
    waitForUploads: (timeoutMs?: number) =>
      waitUntil(
        () => driver.select(selectPendingEntries).length === 0,
        timeoutMs,
      ),
    /**
     * Resolves once a subscription has made `condition` true. The emulator can
     * corrupt a gRPC stream, after which the SDK waits about 60 s, so this reopens
     * a stalled connection: https://github.com/firebase/firebase-tools/issues/8654
     */
    waitForDownload: (condition: () => boolean) =>
      pRetry(
        attemptNumber =>
          waitUntil(condition, attemptNumber * DOWNLOAD_TIMEOUT_STEP_MS),
        {
          retries: 3,
          minTimeout: 0,
          onFailedAttempt: services.resetSubscriptionConnection,
        },
      ),
    stop: async () => {
      stopSync();
      proxy.stop();
      await terminate(firebaseClients.realtimeFirestore);
      await deleteApp(firebaseClients.auth.app);
    },
  };

  try {
    await client.signIn();
    await client.waitForDownload(() => driver.select(selectIsReady));
  } catch (error) {
    await client.stop();
    throw error;
  }
  return client;
};

export type EmulatorClient = Awaited<ReturnType<typeof startEmulatorClient>>;
