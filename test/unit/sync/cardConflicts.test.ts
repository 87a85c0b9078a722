import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {ADMIN, SECOND_SCOUT} from '../../fakes/records';
import {
  advanceTime,
  DAY_MS,
  installFakeClock,
  runWithClockSkew,
} from '../../support/clock';
import {
  addSyncedCard,
  createServerWithTemplate,
  startClient,
} from '../support/fakeClient';

installFakeClock();

let clients;

beforeEach(async () => {
  const server = createServerWithTemplate();
  clients = {
    author: await startClient({server}),
    admin: await startClient({server, account: ADMIN}),
    viewer: await startClient({server, account: SECOND_SCOUT}),
  };
});

/** Syncs one card, and then disconnects its author and the admin. */
const prepareConflict = async () => {
  const cardId = await addSyncedCard(clients.author);
  await clients.author.setOnline(false);
  await clients.admin.setOnline(false);
  return cardId;
};

const reconnectInOrder = async names => {
  for (const name of names) {
    await clients[name].setOnline(true);
  }
};

const expectCardsOnEveryClient = cards => {
  for (const client of Object.values(clients)) {
    expect(client.getCards()).toMatchObject(cards);
    expect(client.getQueue()).toEqual([]);
  }
};

describe.each([
  ['author', 'admin'],
  ['admin', 'author'],
])('the %s edits offline before the %s', (earlierName, laterName) => {
  let cardId;

  beforeEach(async () => {
    cardId = await prepareConflict();
    await clients[earlierName].editCard(cardId, {points: 2});
    await advanceTime(1_000);
  });

  it.each([
    ['first', [laterName, earlierName]],
    ['last', [earlierName, laterName]],
  ])(
    'keeps the later edit on every client when it uploads %s',
    async (_title, order) => {
      await clients[laterName].editCard(cardId, {points: 3});

      await reconnectInOrder(order);

      expectCardsOnEveryClient([{values: {points: 3}}]);
    },
  );

  it('tells the user whose edit the server refused', async () => {
    await clients[laterName].editCard(cardId, {points: 3});

    await reconnectInOrder([laterName, earlierName]);

    expect(clients[earlierName].select(selectNotices)).toEqual([
      'A newer edit replaced your change to a card for team 254.',
    ]);
    expect(clients[laterName].select(selectNotices)).toEqual([]);
  });

  it('does not restore a card that was deleted after the edit', async () => {
    await clients[laterName].deleteCard(cardId);

    await reconnectInOrder([laterName, earlierName]);

    expectCardsOnEveryClient([]);
  });
});

it('keeps the first upload on every client when two edits have the same updatedAt', async () => {
  const cardId = await prepareConflict();
  await clients.author.editCard(cardId, {points: 2});
  await clients.admin.editCard(cardId, {points: 3});

  await reconnectInOrder(['admin', 'author']);

  expectCardsOnEveryClient([{values: {points: 3}}]);
});

it("fails a demoted admin's edit of another member's card", async () => {
  const {admin} = clients;
  await admin.editCard(await prepareConflict(), {points: 3});
  admin.server.updateMembership(ADMIN.id, {role: 'scout'});

  await admin.setOnline(true);

  expect(admin.getQueue()).toMatchObject([
    {syncState: 'failed', syncError: 'Only an admin can do this.'},
  ]);
});

describe.each([
  ['-24 h', -DAY_MS],
  ['+24 h', DAY_MS],
])("an author's clock skew of %s", (_title, skewMs) => {
  let cardId;

  beforeEach(async () => {
    cardId = await runWithClockSkew(skewMs, clients.author.addCard);
    await advanceTime();
  });

  it('delivers the card to every client', () => {
    expectCardsOnEveryClient([{id: cardId}]);
  });

  it("lets an admin's subsequent edit win", async () => {
    await clients.admin.editCard(cardId, {points: 2});
    await advanceTime();

    expectCardsOnEveryClient([{values: {points: 2}}]);
  });

  it("lets the author's edit of the admin's version win", async () => {
    await clients.admin.editCard(cardId, {points: 2});
    await advanceTime();
    await runWithClockSkew(skewMs, () =>
      clients.author.editCard(cardId, {points: 3}),
    );
    await advanceTime();

    expectCardsOnEveryClient([{values: {points: 3}}]);
  });
});
