import {discardEntries} from '../../../src/store/syncQueue/syncQueue.thunks';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  delayRequest,
  delayResponse,
  dropResponse,
  resetRequest,
  stallRequest,
} from '../../fakes/fakeNetwork';
import {advanceTime, installFakeClock} from '../../support/clock';
import {
  addCards,
  getRequestIntervals,
  rejectWithCode,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

/** Saves a card with `points: 1`, whose uploads meet `interceptor`. */
const startUpload = async interceptor => {
  const client = await startClient();
  client.network.intercept('writeCards', interceptor);
  const cardId = await client.addCard({points: 1});
  await advanceTime();
  return {client, cardId};
};

describe('a transient failure', () => {
  it.each([
    ['a connection reset', resetRequest],
    ['HTTP 500', rejectWithCode('unknown')],
    ['HTTP 503', rejectWithCode('unavailable')],
    ['HTTP 401', rejectWithCode('unauthenticated')],
    ['HTTP 409', rejectWithCode('aborted')],
    ['HTTP 429', rejectWithCode('resource-exhausted')],
  ])(
    'retries %s after 5 s, 15 s, 60 s, then every 5 min',
    async (_title, interceptor) => {
      const {client} = await startUpload(interceptor);

      await advanceTime(700_000);

      expect(getRequestIntervals(client, 'writeCards')).toEqual([
        5, 15, 60, 300, 300,
      ]);
      expect(client.getQueue()).toMatchObject([{syncState: 'pending'}]);
    },
  );

  it('retries a stalled request on that schedule, after a timeout of 15 s', async () => {
    const {client} = await startUpload(stallRequest);

    await advanceTime(800_000);

    expect(getRequestIntervals(client, 'writeCards')).toEqual(
      [5, 15, 60, 300, 300].map(delay => 15 + delay),
    );
    expect(client.getQueue()).toMatchObject([{syncState: 'pending'}]);
  });

  it('refreshes the ID token after HTTP 401', async () => {
    const {client} = await startUpload(rejectWithCode('unauthenticated'));

    expect(client.network.getRequests('refreshIdToken')).toHaveLength(1);
  });

  it.each(['getMembership', 'getCard'])(
    'keeps a denied card pending when the diagnostic %s fails',
    async requestName => {
      const client = await startClient();
      client.network.intercept(
        'writeCards',
        rejectWithCode('permission-denied'),
      );
      client.network.intercept(
        requestName,
        rejectWithCode('permission-denied'),
      );

      await client.addCard();
      await advanceTime();

      expect(client.getQueue()).toMatchObject([{syncState: 'pending'}]);
    },
  );
});

describe.each([
  [400, 'failed-precondition', "The server didn't accept this."],
  [403, 'permission-denied', "You don't have permission to do this."],
])('HTTP %d for one card in a batch', (_status, code, syncError) => {
  let client;
  let cardIds;

  beforeEach(async () => {
    client = await startOfflineClient();
    cardIds = await addCards(client, 3);
    client.network.intercept('writeCards', (send, writes) =>
      writes.some(({card}) => card.id === cardIds[1])
        ? rejectWithCode(code)()
        : send(),
    );
    await client.setOnline(true);
    client.network.clearInterceptors();
  });

  it('fails that card with its reason', () => {
    expect(client.getQueue()).toMatchObject([
      {record: {id: cardIds[1]}, syncState: 'failed', syncError},
    ]);
  });

  it('uploads the other cards', () => {
    expect(client.server.cards.list()).toMatchObject([
      {id: cardIds[0]},
      {id: cardIds[2]},
    ]);
  });

  it('keeps that card failed across a restart, without an automatic retry', async () => {
    const restarted = await client.restart();
    await advanceTime(600_000);

    expect(restarted.getQueue()).toMatchObject([{syncState: 'failed'}]);
  });

  it('returns that card to pending on Retry, and uploads it', async () => {
    client.retryAll();
    expect(client.getQueue()).toMatchObject([
      {syncState: 'pending', syncError: null},
    ]);

    await advanceTime();
    expect(client.server.cards.list()).toHaveLength(3);
  });
});

it('removes a failed card that is discarded', async () => {
  const {client} = await startUpload(rejectWithCode('invalid-argument'));

  client.dispatch(discardEntries(client.getQueue()));
  await advanceTime();

  expect((await client.restart()).getCards()).toEqual([]);
});

it('ends with one synced card when the write is stored but its response is lost', async () => {
  const {client, cardId} = await startUpload(dropResponse);
  expect(client.getCards()).toHaveLength(1);
  client.network.clearInterceptors();

  await advanceTime(5_000);

  expect(client.server.cards.list()).toMatchObject([{id: cardId}]);
  expect(client.getQueue()).toEqual([]);
  expect(client.select(selectNotices)).toEqual([]);
});

describe('a change during the upload', () => {
  it.each([
    [
      'an edit',
      (client, id) => client.editCard(id, {points: 2}),
      {values: {points: 2}},
    ],
    ['a deletion', (client, id) => client.deleteCard(id), {deleted: true}],
  ])(
    'keeps %s pending, and then uploads it',
    async (_title, changeCard, record) => {
      const {client, cardId} = await startUpload(delayResponse(1_000));

      await changeCard(client, cardId);
      await advanceTime(1_000);
      expect(client.getQueue()).toMatchObject([{syncState: 'pending', record}]);

      await advanceTime(1_000);
      expect(client.server.cards.list()).toMatchObject([record]);
      expect(client.getQueue()).toEqual([]);
    },
  );

  it('uploads an edit although the previous version is rejected', async () => {
    const {client, cardId} = await startUpload(() =>
      delayRequest(1_000)(rejectWithCode('invalid-argument')),
    );
    client.network.clearInterceptors();

    await client.editCard(cardId, {points: 2});
    await advanceTime(1_000);

    expect(client.server.cards.list()).toMatchObject([{values: {points: 2}}]);
  });

  it('keeps a deletion that overtakes the abandoned upload of its card', async () => {
    const {client, cardId} = await startUpload(delayRequest(10_000));
    client.network.clearInterceptors();

    await client.deleteCard(cardId);
    client.retryAll();
    await advanceTime(10_000);

    expect(client.server.cards.list()).toMatchObject([{deleted: true}]);
    expect(client.getCards()).toEqual([]);
    expect(client.select(selectNotices)).toEqual([]);
  });
});

describe('crash reports', () => {
  it('name only the operation and the code of a rejection', async () => {
    const {client} = await startUpload(rejectWithCode('invalid-argument'));

    expect(client.services.crashReporter.reportSyncFailure.mock.calls).toEqual([
      [{operation: 'upload:card', code: 'invalid-argument'}],
    ]);
  });

  it('omit connection errors', async () => {
    const {client} = await startUpload(resetRequest);

    expect(
      client.services.crashReporter.reportSyncFailure,
    ).not.toHaveBeenCalled();
  });
});
