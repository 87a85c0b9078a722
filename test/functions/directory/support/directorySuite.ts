import * as logger from 'firebase-functions/logger';

import {importDirectory} from '../../../../functions/src/directory/importDirectory';
import {refreshDirectory} from '../../../../functions/src/directory/refreshDirectory';
import {createTbaEvent, createTbaTeam} from '../../../support/tbaFixtures';
import {firestore} from './isolatedFirestore';
import {API_KEY, createTbaServer} from './tbaServer';

jest.mock('firebase-functions/logger');
jest.mock('../../../../functions/src/firebaseAdmin', () =>
  require('./isolatedFirestore'),
);

// A test that imported these directly would load them before the mocks above.
export {logger, refreshDirectory};

export const server = createTbaServer();

/** Serves season 2026, in which teams 12 and 34 attend the event 2026lake. */
export const setUpDirectorySuite = () => {
  beforeAll(server.start);

  beforeEach(async () => {
    await Promise.all(
      ['events', 'teams', 'directory'].map(collectionId =>
        firestore.recursiveDelete(firestore.collection(collectionId)),
      ),
    );
    jest.clearAllMocks();
    server.clearRequests();
    server.clearRoutes();
    server.setRoute('/status', {current_season: 2026, max_team_page: 1});
    server.setRoute('/events/2026', [createTbaEvent()]);
    server.setRoute('/event/2026lake/teams/keys', ['frc34', 'frc12']);
    server.setRoute('/teams/2026/0', [createTbaTeam(12), createTbaTeam(34)]);
  });

  afterEach(() => jest.restoreAllMocks());

  afterAll(() => Promise.all([server.stop(), firestore.terminate()]));
};

/** Afterwards, `server.requests` holds the requests of this run only. */
export const runImport = (overrides = {}) => {
  server.clearRequests();
  return importDirectory({
    baseUrl: server.getBaseUrl(),
    apiKey: API_KEY,
    deadline: Infinity,
    ...overrides,
  });
};

export const readDocument = async path =>
  (await firestore.doc(path).get()).data();

export const readStatus = () => readDocument('directory/status');

export const readDocumentIds = async collectionId =>
  (await firestore.collection(collectionId).listDocuments()).map(({id}) => id);
