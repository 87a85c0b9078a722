import {
  collections,
  createWorkspaceQuery,
  firestore,
} from '../../../dev/backend/admin';
import {publishTemplate} from '../../../dev/backend/templates';
import {addScout, createWorkspace} from '../../../dev/backend/workspaces';
import {selectNextAttemptAt} from '../../../src/store/syncStatus/syncStatus.selectors';
import {type EmulatorClient, startEmulatorClient} from './emulatorClient';
import {waitUntil} from './waitUntil';

const runningClients: EmulatorClient[] = [];

afterEach(() =>
  Promise.all(runningClients.splice(0).map(client => client.stop())),
);
afterAll(() => firestore.terminate());

/** Starts a client that stops after the current test. */
export const startClient = async account => {
  const client = await startEmulatorClient(account);
  runningClients.push(client);
  return client;
};

/** Creates a workspace with an admin, a scout and a template. */
export const createTestWorkspace = async () => {
  const workspace = await createWorkspace();
  const [scout] = await Promise.all([
    addScout(workspace),
    publishTemplate(workspace, [
      {id: 'points', label: 'Auto points', type: 'counter'},
    ]),
  ]);
  return {
    ...workspace,
    scout,
    readDocuments: async (collectionName: keyof typeof collections) => {
      const {docs} = await createWorkspaceQuery(
        collections[collectionName],
        workspace.scoutTeamId,
      ).get();
      return docs.map(document => document.data());
    },
  };
};

/** Creates a workspace, and starts a client for each of its two members. */
export const startTwoClients = async () => {
  const workspace = await createTestWorkspace();
  const [admin, scout] = await Promise.all(
    [workspace.admin, workspace.scout].map(startClient),
  );
  return {workspace, admin, scout};
};

export const waitForBackoff = (client: EmulatorClient) =>
  waitUntil(() => client.select(selectNextAttemptAt) !== null);

export const retryWithoutFaults = (client: EmulatorClient) => {
  client.proxy.clearFaults();
  client.retryAll();
  return client.waitForUploads();
};

export const reconnectInOrder = async (clients: EmulatorClient[]) => {
  for (const client of clients) {
    client.reconnect();
    await client.waitForUploads();
  }
};
