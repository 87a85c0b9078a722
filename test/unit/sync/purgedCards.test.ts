import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {dropResponse} from '../../fakes/fakeNetwork';
import {ADMIN, createCard, SCOUT} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {
  addSyncedCard,
  createServerWithTemplate,
  rejectWithCode,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

const purgeCard = ({server}, cardId) => {
  skipDays(31);
  server.cards.remove(cardId);
};

/** Resolves with an offline client that caches one card, which the server has purged. */
const startWithPurgedCard = async (account = SCOUT) => {
  const server = createServerWithTemplate();
  const {id: cardId} = server.cards.put(createCard());
  const client = await startOfflineClient({server, account});
  purgeCard(client, cardId);
  return {client, cardId};
};

describe('a client that returns after 31 days', () => {
  it('removes a purged card, and keeps the others', async () => {
    const client = await startClient();
    const keptId = await addSyncedCard(client);
    const purgedId = await addSyncedCard(client);
    await client.setOnline(false);
    purgeCard(client, purgedId);

    const restarted = await client.restart({isOnline: true});

    expect(restarted.getCards()).toMatchObject([{id: keptId}]);
  });

  it('uploads and keeps its new card', async () => {
    const {client} = await startWithPurgedCard();
    const newId = await client.addCard();

    await client.setOnline(true);

    expect(client.server.cards.list()).toMatchObject([{id: newId}]);
    expect(client.getCards()).toMatchObject([{id: newId}]);
  });

  it.each([
    ['its author', SCOUT],
    ['an admin', ADMIN],
  ])(
    'does not recreate a purged card that %s edited',
    async (_title, account) => {
      const {client, cardId} = await startWithPurgedCard(account);
      await client.editCard(cardId, {points: 2});

      await client.setOnline(true);

      expect(client.server.cards.list()).toEqual([]);
      expect(client.getCards()).toEqual([]);
      expect(client.select(selectNotices)).toEqual([
        expect.stringContaining('was deleted'),
      ]);
    },
  );

  it('removes an edited card when the server reports the purge as not-found', async () => {
    const {client, cardId} = await startWithPurgedCard();
    await client.editCard(cardId, {points: 2});
    client.network.intercept('writeCards', rejectWithCode('not-found'));

    await client.setOnline(true);

    expect(client.getCards()).toEqual([]);
  });

  it('does not recreate a purged card whose upload response it never received', async () => {
    const client = await startClient();
    client.network.intercept('writeCards', dropResponse);
    const cardId = await client.addCard();
    await advanceTime();
    await client.setOnline(false);
    purgeCard(client, cardId);

    const restarted = await client.restart({isOnline: true});

    expect(client.server.cards.list()).toEqual([]);
    expect(restarted.getCards()).toEqual([]);
  });

  it('removes a purged card although its old subscription delivers first', async () => {
    const client = await startClient();
    purgeCard(client, await addSyncedCard(client));
    const newCard = client.server.cards.put(createCard());
    await advanceTime();

    client.dispatch(resumeSync());
    await advanceTime();

    expect(client.getCards()).toEqual([newCard]);
  });
});

it('keeps a new card that the server rejects as not-found', async () => {
  const client = await startClient();
  client.network.intercept('writeCards', rejectWithCode('not-found'));

  await client.addCard();
  await advanceTime();

  expect(client.getQueue()).toMatchObject([{syncState: 'failed'}]);
});
