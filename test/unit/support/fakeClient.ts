import {
  ServiceError,
  type ServiceErrorCode,
} from '../../../src/services/serviceError';
import {openStore} from '../../../src/store/openStore';
import {startSync} from '../../../src/sync/startSync';
import {rejectRequest} from '../../fakes/fakeNetwork';
import {createFakeServer, type FakeServer} from '../../fakes/fakeServer';
import {createFakeServices, type FakeServices} from '../../fakes/fakeServices';
import {createFakeStorage} from '../../fakes/fakeStorage';
import {createField, type FakeAccount, SCOUT} from '../../fakes/records';
import {advanceTime} from '../../support/clock';
import {createStoreDriver} from '../../support/storeDriver';

interface ClientOptions {
  server?: FakeServer;
  account?: FakeAccount | null;
  isOnline?: boolean;
  rows?: Map<string, string>;
  photoFiles?: Map<string, string>;
  /** Runs before the store opens. */
  configure?: (services: FakeServices) => void;
}

/** Returns a fake server with one template, whose only field is `points`. */
export const createServerWithTemplate = (getServerTime?: () => number) => {
  const server = createFakeServer(getServerTime);
  server.publishTemplate([createField({id: 'points'})]);
  return server;
};

export const rejectWithCode = (code: ServiceErrorCode) =>
  rejectRequest(new ServiceError(code, `The server responded with ${code}`));

/** Starts the real store and sync engine on a fake device. Requires the fake clock. */
export const startClient = async ({
  server = createServerWithTemplate(),
  account = SCOUT,
  isOnline = true,
  rows,
  photoFiles,
  configure,
}: ClientOptions = {}) => {
  const storage = createFakeStorage(new Map(rows));
  const services = {...createFakeServices(server, account), storage};
  const {auth, network} = services;
  photoFiles?.forEach((base64, id) =>
    services.photoFiles.files.set(id, base64),
  );
  network.setOnline(isOnline);
  configure?.(services);

  const runtime = await openStore(services);
  const stopSync = startSync(runtime);
  await advanceTime();

  return {
    ...createStoreDriver(runtime),
    server,
    services,
    storage,
    network,
    stopSync,
    setOnline: async (value: boolean) => {
      network.setOnline(value);
      await advanceTime();
    },
    /** Signs in as `nextAccount`; null revokes the sign-in. */
    setAccount: async (nextAccount: FakeAccount | null) => {
      auth.setAccount(nextAccount);
      await advanceTime();
    },
    /**
     * Ends the process at once, and resolves with a new client that has no
     * interceptors. Storage is copied, so that an unfinished write is lost.
     */
    restart: (overrides: ClientOptions = {}) => {
      stopSync();
      return startClient({
        server,
        account: auth.getAccount(),
        isOnline: network.isOnline(),
        rows: storage.rows,
        photoFiles: services.photoFiles.files,
        ...overrides,
      });
    },
  };
};

export type FakeClient = Awaited<ReturnType<typeof startClient>>;

/** Starts a client that downloads its workspace and then loses its connection. */
export const startOfflineClient = async (options?: ClientOptions) => {
  const client = await startClient(options);
  await client.setOnline(false);
  return client;
};

/** Saves `count` cards in sequence, and resolves with their ids. */
export const addCards = async (client: FakeClient, count: number) => {
  const cardIds: string[] = [];
  for (let index = 0; index < count; index++) {
    cardIds.push(await client.addCard({points: index}));
  }
  return cardIds;
};

export const addSyncedCard = async (client: FakeClient) => {
  const cardId = await client.addCard();
  await advanceTime();
  return cardId;
};

/** Returns the seconds between consecutive calls of the service method `name`. */
export const getRequestIntervals = ({network}: FakeClient, name: string) => {
  const times = network.getRequests(name).map(request => request.sentAt);
  return times.slice(1).map((time, index) => (time - times[index]) / 1000);
};
