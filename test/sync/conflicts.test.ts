import {collections} from '../../dev/backend/admin';
import {setChangeCursor} from '../../src/store/syncStatus/syncCursors.slice';
import {selectNotices} from '../../src/store/syncStatus/syncStatus.selectors';
import {DAY_MS, runWithClockSkew} from '../support/clock';
import {reconnectInOrder, startTwoClients} from './support/workspaceFixture';

let workspace;
let author;
let admin;

beforeEach(async () => {
  ({workspace, admin, scout: author} = await startTwoClients());
});

const getClients = (...names) => names.map(name => ({author, admin})[name]);

const disconnectBoth = () =>
  Promise.all([author.disconnect(), admin.disconnect()]);

const waitForPoints = async points => {
  for (const client of [author, admin]) {
    await client.waitForUploads();
    await client.waitForDownload(() =>
      client.getCards().some(card => card.values.points === points),
    );
  }
};

const addSharedCard = async (skewMs = 0) => {
  const cardId = await runWithClockSkew(skewMs, () =>
    author.addCard({points: 1}),
  );
  await waitForPoints(1);
  return cardId;
};

const expectOneCardEverywhere = async points => {
  await waitForPoints(points);
  const serverCards = await workspace.readDocuments('scoutCards');
  expect(serverCards.map(card => card.values)).toEqual([{points}]);
  expect(author.getCards()).toEqual(serverCards);
  expect(admin.getCards()).toEqual(serverCards);
};

it.each([
  ['author', 'admin', 'first'],
  ['author', 'admin', 'last'],
  ['admin', 'author', 'first'],
  ['admin', 'author', 'last'],
])(
  "replaces the %s's offline edit with the %s's later one, which uploads %s",
  async (earlierName, laterName, position) => {
    const [earlierClient, laterClient] = getClients(earlierName, laterName);
    const cardId = await addSharedCard();
    await disconnectBoth();
    await earlierClient.editCard(cardId, {points: 2});
    await runWithClockSkew(1_000, () =>
      laterClient.editCard(cardId, {points: 3}),
    );

    await reconnectInOrder(
      position === 'first'
        ? [laterClient, earlierClient]
        : [earlierClient, laterClient],
    );

    await expectOneCardEverywhere(3);
  },
);

it('removes a cleared answer from the server copy', async () => {
  const cardId = await author.addCard({points: 1, notes: 'Tipped over'});
  await author.waitForUploads();

  await author.editCard(cardId, {points: 2});

  await expectOneCardEverywhere(2);
});

it.each([
  ['-24 h', -DAY_MS],
  ['+24 h', DAY_MS],
])(
  "lets an admin's edit win over a card saved with a clock skew of %s",
  async (_title, skewMs) => {
    const cardId = await addSharedCard(skewMs);

    await admin.editCard(cardId, {points: 2});

    await expectOneCardEverywhere(2);
  },
);

it('delivers a card saved two days ago to a client with a newer cursor', async () => {
  await addSharedCard();
  await admin.disconnect();
  await runWithClockSkew(-2 * DAY_MS, () => author.addCard({points: 2}));
  await author.waitForUploads();

  admin.reconnect();
  await waitForPoints(2);

  expect(admin.getCards()).toHaveLength(2);
});

describe('a purged card', () => {
  let cardId;

  beforeEach(async () => {
    cardId = await addSharedCard();
    await disconnectBoth();
    await collections.scoutCards.doc(cardId).delete();
  });

  it.each(['author', 'admin'])(
    "is not recreated by the %s's offline edit",
    async name => {
      const [client] = getClients(name);
      await client.editCard(cardId, {points: 2});
      const newId = await client.addCard();

      await reconnectInOrder([client]);

      expect(await workspace.readDocuments('scoutCards')).toMatchObject([
        {id: newId},
      ]);
      expect(client.getCards()).toMatchObject([{id: newId}]);
      expect(client.select(selectNotices)).toEqual([
        expect.stringContaining('was deleted'),
      ]);
    },
  );

  it('disappears from a client whose last snapshot is 31 days old', async () => {
    const getCursor = () =>
      admin.store.getState().syncCursors.changeCursors.scoutCards;
    const cursor = {...getCursor(), receivedAt: Date.now() - 31 * DAY_MS};
    admin.dispatch(setChangeCursor({cacheName: 'scoutCards', cursor}));

    admin.reconnect();
    await admin.waitForDownload(
      () => getCursor().receivedAt > cursor.receivedAt,
    );

    expect(admin.getCards()).toEqual([]);
  });
});

it.each([
  ['first', ['admin', 'author']],
  ['last', ['author', 'admin']],
])(
  'keeps the later robot edit, and the other notes, when it uploads %s',
  async (_title, order) => {
    await disconnectBoth();
    await author.saveRobotNotes('Slow intake');
    await runWithClockSkew(1_000, () => admin.saveRobotNotes('Fast climb'));

    await reconnectInOrder(getClients(...order));

    for (const client of [author, admin]) {
      await client.waitForDownload(
        () => client.getRobotProfile().conflictingNotes.length > 0,
      );
      expect(client.getRobotProfile()).toMatchObject({
        notes: 'Fast climb',
        conflictingNotes: ['Slow intake'],
      });
    }
  },
);
