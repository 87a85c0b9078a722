import {ServiceError} from '../../../src/services/serviceError';
import {selectLatestTemplate} from '../../../src/store/fieldTemplates/fieldTemplates.selectors';
import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {
  selectIsLive,
  selectLastSyncedAt,
  selectSyncPhase,
} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  selectAuthorName,
  selectIsAdmin,
} from '../../../src/store/workspace/workspace.selectors';
import {ADMIN, createCard, SECOND_SCOUT} from '../../fakes/records';
import {
  advanceTime,
  DAY_MS,
  installFakeClock,
  skipDays,
} from '../../support/clock';
import {
  addSyncedCard,
  createServerWithTemplate,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

const spyOnCardSubscription = services =>
  jest.spyOn(services.scoutCards, 'subscribeToCards');

/** The test drives the observers of the stub itself. */
const stubCardSubscription = services =>
  spyOnCardSubscription(services).mockImplementation(() => jest.fn());

const getSubscriptions = ({services}) => {
  const {calls, results} = services.scoutCards.subscribeToCards.mock;
  return calls.map(([query, observer], index) => ({
    query,
    observer,
    unsubscribe: results[index].value,
  }));
};

const deliverCards = async (client, records) => {
  getSubscriptions(client)
    .at(-1)
    .observer.onData({records, maxServerUpdatedAt: Date.now()});
  await advanceTime();
};

const failSubscription = client =>
  getSubscriptions(client)
    .at(-1)
    .observer.onError(new ServiceError('resource-exhausted', 'Quota exceeded'));

describe('the cursor', () => {
  const getQueryAfterRestart = async client =>
    getSubscriptions(
      await client.restart({configure: spyOnCardSubscription}),
    )[0].query;

  it("resumes 60 s before the newest server timestamp, whatever the device's clock says", async () => {
    const serverTime = Date.now() - DAY_MS;
    const client = await startClient({
      server: createServerWithTemplate(() => serverTime),
    });
    await addSyncedCard(client);

    expect((await getQueryAfterRestart(client)).updatedAfter).toBe(
      serverTime - 60_000,
    );
  });

  it('stays in place after an empty snapshot', async () => {
    const client = await startClient({configure: stubCardSubscription});
    await deliverCards(client, [createCard()]);
    getSubscriptions(client)[0].observer.onData({
      records: [],
      maxServerUpdatedAt: 0,
    });
    await advanceTime();

    expect((await getQueryAfterRestart(client)).updatedAfter).toBe(
      Date.now() - 60_000,
    );
  });

  it.each([
    [25, false],
    [26, true],
    [-26, true],
  ])(
    'after %d days selects a full download: %s',
    async (dayCount, isFullDownload) => {
      const client = await startClient();
      await addSyncedCard(client);
      skipDays(dayCount);

      expect((await getQueryAfterRestart(client)).updatedAfter === 0).toBe(
        isFullDownload,
      );
    },
  );

  it('does not pass a card that could not be stored', async () => {
    const client = await startClient();
    client.storage.failWrites('scoutCards');
    client.server.cards.put(createCard());
    await advanceTime(120_000);
    client.server.cards.put(createCard());
    await advanceTime();

    expect((await client.restart()).getCards()).toHaveLength(2);
  });

  it('does not hide a card that was saved two days before its upload', async () => {
    const author = await startOfflineClient();
    const oldCardId = await author.addCard();
    skipDays(2);
    const viewer = await startClient({
      server: author.server,
      account: SECOND_SCOUT,
    });
    await addSyncedCard(viewer);
    await viewer.setOnline(false);

    await author.setOnline(true);
    await viewer.setOnline(true);

    expect(viewer.getCards().map(card => card.id)).toContain(oldCardId);
  });
});

describe('resubscription', () => {
  let client;

  beforeEach(async () => {
    client = await startClient({configure: stubCardSubscription});
  });

  it('follows consecutive errors after 5 s, 15 s, 60 s and 5 min', async () => {
    for (const [index, delayMs] of [5_000, 15_000, 60_000, 300_000].entries()) {
      failSubscription(client);
      await advanceTime(delayMs - 1);
      expect(getSubscriptions(client)).toHaveLength(index + 1);
      await advanceTime(1);
      expect(getSubscriptions(client)).toHaveLength(index + 2);
    }
  });

  it('returns to the first delay after a snapshot', async () => {
    failSubscription(client);
    await advanceTime(5_000);
    await deliverCards(client, []);

    failSubscription(client);
    await advanceTime(5_000);

    expect(getSubscriptions(client)).toHaveLength(3);
  });

  it('replaces the subscription once when reconnect and foreground coincide', async () => {
    client.dispatch(resumeSync());
    client.dispatch(resumeSync());
    await advanceTime();

    const unsubscribeCounts = getSubscriptions(client).map(
      ({unsubscribe}) => unsubscribe.mock.calls.length,
    );
    expect(unsubscribeCounts).toEqual([1, 0]);
  });

  it('reopens the shared connection on reconnect', async () => {
    const resetConnection = jest.spyOn(
      client.services,
      'resetSubscriptionConnection',
    );

    await client.setOnline(false);
    await client.setOnline(true);

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer or listener once sync stops', async () => {
    failSubscription(client);

    client.stopSync();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
    expect(client.server.emitter.listenerCount('change')).toBe(0);
  });
});

describe('with a working user subscription', () => {
  let client;

  beforeEach(async () => {
    client = await startClient({configure: stubCardSubscription});
  });

  it('is connecting until the card subscription delivers', async () => {
    expect(client.select(selectSyncPhase)).toBe('connecting');

    await deliverCards(client, []);

    expect(client.select(selectSyncPhase)).toBe('upToDate');
  });

  it('is unreachable after an error of the card subscription', async () => {
    await deliverCards(client, []);

    failSubscription(client);

    expect(client.select(selectSyncPhase)).toBe('unreachable');
    expect(client.select(selectIsLive)).toBe(false);
  });

  it('sets no lastSyncedAt without a card snapshot', async () => {
    failSubscription(client);

    await advanceTime(600_000);

    expect(client.select(selectLastSyncedAt)).toBeNull();
  });
});

describe('lastSyncedAt', () => {
  it('advances while the connection is live but no data changes', async () => {
    const client = await startClient();

    await advanceTime(600_000);

    expect(client.select(selectLastSyncedAt)).toBe(Date.now());
  });

  it.each([
    ['while offline', client => client.setOnline(false)],
    ['on the first tick after a suspension', () => skipDays(1)],
  ])('does not advance %s', async (_title, interruptSync) => {
    const client = await startClient();
    const startedAt = Date.now();

    await interruptSync(client);
    await advanceTime(60_000);

    expect(client.select(selectLastSyncedAt)).toBe(startedAt);
  });
});

describe('the cache', () => {
  it.each([
    ['ignores a copy with a lower updatedAt', 99, 1],
    ["takes the server's copy on a tie", 100, 2],
    ['takes a copy with a higher updatedAt', 101, 2],
  ])('%s', async (_title, updatedAt, expectedPoints) => {
    const client = await startClient({configure: stubCardSubscription});
    const card = createCard({updatedAt: 100, values: {points: 1}});

    await deliverCards(client, [card]);
    await deliverCards(client, [{...card, updatedAt, values: {points: 2}}]);

    expect(client.getCards()).toMatchObject([
      {values: {points: expectedPoints}},
    ]);
  });

  it("holds the workspace's data after an offline restart", async () => {
    const teammate = await startClient({account: SECOND_SCOUT});
    await teammate.addCard();
    await teammate.saveRobotNotes('Swerve');

    const client = await (
      await startClient({server: teammate.server})
    ).restart({isOnline: false});

    expect(client.getCards()).toMatchObject([{authorId: SECOND_SCOUT.id}]);
    expect(client.getRobotProfile().notes).toBe('Swerve');
    expect(client.select(selectLatestTemplate).version).toBe(1);
    expect(client.select(selectAuthorName, SECOND_SCOUT.id)).toBe(
      'Riley Scout',
    );
  });

  it("applies an admin's demotion without a restart", async () => {
    const client = await startClient({account: ADMIN});
    expect(client.select(selectIsAdmin)).toBe(true);

    client.server.updateMembership(ADMIN.id, {role: 'scout'});
    await advanceTime();

    expect(client.select(selectIsAdmin)).toBe(false);
  });
});
