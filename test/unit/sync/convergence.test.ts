import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {selectSavedCard} from '../../../src/store/scoutCards/scoutCards.selectors';
import {selectCanModify} from '../../../src/store/workspace/workspace.selectors';
import {
  delayRequest,
  delayResponse,
  dropResponse,
} from '../../fakes/fakeNetwork';
import {ADMIN, createCard, SCOUT, SECOND_SCOUT} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {createServerWithTemplate, startClient} from '../support/fakeClient';

installFakeClock();

const SEED = 20270312;
const SEQUENCE_COUNT = 200;
const ACCOUNTS = [ADMIN, SCOUT, SECOND_SCOUT];
// Longer than the request timeout, so that the write lands after its retry began.
const LATE_REQUEST_DELAY_MS = 25_000;
const MAX_BACKOFF_MS = 300_000;
// Allows for a slow machine, and for shrinking a failure.
const TEST_TIMEOUT_MS = 600_000;

const interceptCardWrites = ({network}, interceptor) => {
  network.intercept('writeCards', interceptor);
  network.intercept('updateScoutCardAsAdmin', interceptor);
};

const startSimulation = async () => {
  const server = createServerWithTemplate();
  // With two admins, all three clients can change the initial card.
  server.updateMembership(SECOND_SCOUT.id, {role: 'admin'});
  const confirmedVersions = [server.cards.put(createCard())];
  const clients = [];
  for (const account of ACCOUNTS) {
    clients.push(await startClient({server, account}));
  }

  // Every Save has distinct values, so that no version can pass for another.
  const createValues = () => ({points: confirmedVersions.length});

  const changeCard = async ({client, cardIndex}, applyChange) => {
    // Card ids are random, so a reproducible choice needs the creation order.
    const cards = sortBy(
      client.getCards().filter(card => client.select(selectCanModify, card)),
      card => confirmedVersions.findIndex(({id}) => id === card.id),
    );
    if (cards.length > 0) {
      const {id} = cards[cardIndex % cards.length];
      const confirmation = applyChange(id);
      const version = client.select(selectSavedCard, id);
      await confirmation;
      confirmedVersions.push(version);
    }
  };

  const operations = {
    save: async ({client}) => {
      const cardId = await client.addCard(createValues());
      confirmedVersions.push(client.select(selectSavedCard, cardId));
    },
    edit: step =>
      changeCard(step, id => step.client.editCard(id, createValues())),
    delete: step => changeCard(step, step.client.deleteCard),
    disconnect: ({client}) => client.network.setOnline(false),
    reconnect: ({client}) => {
      client.network.clearInterceptors();
      client.network.setOnline(true);
    },
    dropResponses: ({client}) => interceptCardWrites(client, dropResponse),
    delayResponses: ({client}) =>
      interceptCardWrites(client, delayResponse(3_000)),
    delayRequests: ({client}) =>
      interceptCardWrites(client, delayRequest(LATE_REQUEST_DELAY_MS)),
    restart: async ({client}) => {
      clients[clients.indexOf(client)] = await client.restart();
    },
  };
  return {server, clients, confirmedVersions, operations};
};

const OPERATION_WEIGHTS = {
  save: 3,
  edit: 6,
  delete: 1,
  disconnect: 2,
  reconnect: 2,
  dropResponses: 2,
  delayResponses: 2,
  delayRequests: 1,
  restart: 1,
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  clientIndex: fc.nat(ACCOUNTS.length - 1),
  cardIndex: fc.nat(2),
  /** Null starts the next step before any timer or deferred storage write. */
  delayMs: fc.constantFrom(null, 0, 1_000, 6_000),
});

const verifySequence = async steps => {
  const {server, clients, confirmedVersions, operations} =
    await startSimulation();
  for (const {operation, clientIndex, cardIndex, delayMs} of steps) {
    await operations[operation]({client: clients[clientIndex], cardIndex});
    if (delayMs !== null) {
      await advanceTime(delayMs);
    }
  }

  clients.forEach(client => operations.reconnect({client}));
  await advanceTime(LATE_REQUEST_DELAY_MS + MAX_BACKOFF_MS);

  const versionsById = groupBy(confirmedVersions, 'id');
  expect(server.cards.list()).toHaveLength(Object.keys(versionsById).length);
  for (const [cardId, versions] of Object.entries(versionsById)) {
    const latestTime = Math.max(...versions.map(({updatedAt}) => updatedAt));
    const latestVersions = versions.filter(
      ({updatedAt}) => updatedAt === latestTime,
    );
    expect(latestVersions).toContainEqual(server.cards.get(cardId));
  }
  const serverCards = sortBy(
    server.cards.list().filter(card => !card.deleted),
    'id',
  );
  for (const client of clients) {
    expect(client.getQueue()).toEqual([]);
    expect(client.getCards()).toEqual(serverCards);
  }
};

it(
  'converges on the latest confirmed version of every card on three clients',
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(stepArbitrary, {maxLength: 24, size: 'max'}),
          verifySequence,
        )
        .afterEach(() => {
          jest.clearAllTimers();
          jest.clearAllMocks();
        }),
      {seed: SEED, numRuns: SEQUENCE_COUNT},
    ),
  TEST_TIMEOUT_MS,
);
