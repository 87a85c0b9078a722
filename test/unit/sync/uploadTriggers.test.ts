import {setEventFollowed} from '../../../src/store/followedEvents/followedEvents.thunks';
import {markPending} from '../../../src/store/syncQueue/queueEntry';
import {
  resumeSync,
  syncQueue,
} from '../../../src/store/syncQueue/syncQueue.slice';
import {
  selectLastSyncedAt,
  selectNextAttemptAt,
  selectSyncPhase,
  selectUploadedCount,
} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  delayResponse,
  resetRequest,
  stallRequest,
} from '../../fakes/fakeNetwork';
import {EVENT_KEY} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {
  addCards,
  rejectWithCode,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

const getBatches = ({network}) =>
  network
    .getRequests('writeCards')
    .map(({input}) => input.map(write => write.card.id));

/** Resolves with a client whose first upload of one card met `interceptor`. */
const startAfterFault = async interceptor => {
  const client = await startClient();
  client.network.intercept('writeCards', interceptor);
  await client.addCard();
  await advanceTime();
  client.network.clearInterceptors();
  return client;
};

describe('triggers', () => {
  const reconnectClient = async client => {
    await client.setOnline(false);
    await client.setOnline(true);
  };

  it('uploads on Save', async () => {
    const client = await startClient();

    const cardId = await client.addCard();
    await advanceTime();

    expect(client.server.cards.list()).toMatchObject([{id: cardId}]);
    expect(client.getQueue()).toEqual([]);
  });

  it('uploads at startup', async () => {
    const client = await startOfflineClient();
    await client.addCard();

    await client.restart({isOnline: true});

    expect(client.server.cards.list()).toHaveLength(1);
  });

  it('uploads every 60 s without another trigger', async () => {
    const client = await startAfterFault(rejectWithCode('invalid-argument'));
    client.dispatch(syncQueue.putRecords(client.getQueue().map(markPending)));

    await advanceTime(59_999);
    expect(client.getQueue()).toHaveLength(1);
    await advanceTime(1);
    expect(client.getQueue()).toEqual([]);
  });

  it('sends no request while the device is offline', async () => {
    const client = await startOfflineClient();

    await client.addCard();
    await advanceTime(600_000);

    expect(getBatches(client)).toEqual([]);
  });

  it('keeps at most two requests in flight when Retry all is repeated', async () => {
    const client = await startClient();
    client.network.intercept('writeCards', stallRequest);
    await client.addCard();

    setInterval(client.retryAll, 1_000);
    await advanceTime(14_000);

    expect(getBatches(client)).toHaveLength(2);
  });

  describe.each([
    ['reconnect', reconnectClient],
    ['foreground', client => client.dispatch(resumeSync())],
    ['Retry all', client => client.retryAll()],
  ])('%s', (_trigger, triggerUpload) => {
    it.each([
      ['resets the backoff', resetRequest],
      ['abandons a stalled write', stallRequest],
    ])('%s', async (_title, interceptor) => {
      const client = await startAfterFault(interceptor);

      await triggerUpload(client);
      await advanceTime();

      expect(client.server.cards.list()).toHaveLength(1);
      expect(client.getQueue()).toEqual([]);
    });
  });
});

describe('batches', () => {
  it('hold up to 20 cards, in the order of their Saves', async () => {
    const client = await startOfflineClient();
    const cardIds = await addCards(client, 45);

    await client.setOnline(true);

    expect(getBatches(client)).toEqual([
      cardIds.slice(0, 20),
      cardIds.slice(20, 40),
      cardIds.slice(40),
    ]);
  });

  it('keep that order when the clock is set back between Saves', async () => {
    const client = await startOfflineClient();
    const firstId = await client.addCard();
    skipDays(-1);
    const secondId = await client.addCard();

    await client.setOnline(true);

    expect(getBatches(client)).toEqual([[firstId, secondId]]);
  });

  it('hold an edited pending card once, at its original position', async () => {
    const client = await startOfflineClient();
    const cardIds = await addCards(client, 2);
    await client.editCard(cardIds[0], {points: 9});

    await client.setOnline(true);

    expect(getBatches(client)).toEqual([cardIds]);
  });

  it('end at an entry of another kind', async () => {
    const client = await startOfflineClient();
    const firstId = await client.addCard();
    await client.dispatch(setEventFollowed(EVENT_KEY, true));
    const secondId = await client.addCard();

    await client.setOnline(true);

    expect(getBatches(client)).toEqual([[firstId], [secondId]]);
  });

  it('skip a failing callable that precedes a card', async () => {
    const client = await startOfflineClient();
    client.network.intercept('setEventFollowed', resetRequest);
    await client.dispatch(setEventFollowed(EVENT_KEY, true));
    await client.addCard();

    await client.setOnline(true);

    expect(client.getQueue()).toMatchObject([
      {kind: 'follow', syncState: 'pending'},
    ]);
  });

  it('all upload although Retry all repeats faster than the server responds', async () => {
    const client = await startOfflineClient();
    await addCards(client, 45);
    client.network.intercept('writeCards', delayResponse(1_500));
    await client.setOnline(true);

    setInterval(client.retryAll, 1_000);
    await advanceTime(10_000);

    expect(client.getQueue()).toEqual([]);
    expect(client.server.cards.list()).toHaveLength(45);
  });
});

describe('the sync phase', () => {
  it('is offline without a connection', async () => {
    expect((await startOfflineClient()).select(selectSyncPhase)).toBe(
      'offline',
    );
  });

  it('is unreachable, with the time of the next attempt, after a failure', async () => {
    const client = await startAfterFault(resetRequest);

    expect(client.select(selectSyncPhase)).toBe('unreachable');
    expect(client.select(selectNextAttemptAt)).toBe(Date.now() + 5_000);
  });

  it('is uploading, with a count, between batches', async () => {
    const client = await startOfflineClient();
    await addCards(client, 25);
    client.network.intercept('writeCards', delayResponse(1_000));

    await client.setOnline(true);
    await advanceTime(1_500);

    expect(client.select(selectSyncPhase)).toBe('uploading');
    expect(client.select(selectUploadedCount)).toBe(20);
  });

  it('is up to date, with the time of the last sync, once the queue is empty', async () => {
    const client = await startAfterFault(resetRequest);

    await advanceTime(5_000);

    expect(client.select(selectSyncPhase)).toBe('upToDate');
    expect(client.select(selectLastSyncedAt)).toBe(Date.now());
  });
});
