import {randomUUID} from 'node:crypto';

import times from 'lodash/times';

import {openStore} from '../../../src/store/openStore';
import {BACKUP_KEY_PREFIX} from '../../../src/store/persistence/storedRows';
import {selectSessionStage} from '../../../src/store/session/session.selectors';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {createFakeStorage} from '../../fakes/fakeStorage';
import {createCard} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {createStoreDriver} from '../../support/storeDriver';
import {
  addSyncedCard,
  createServerWithTemplate,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

/** Returns the services of a device whose process ended with one pending card. */
const createDeviceWithPendingCard = async () => {
  const client = await startOfflineClient();
  const cardId = await client.addCard();
  client.stopSync();
  const originalRows = client.storage.rows;
  const storage = createFakeStorage(new Map(originalRows));
  return {
    cardId,
    originalRows,
    storage,
    services: {...client.services, storage},
  };
};

const findRowKey = (rows, text) =>
  [...rows.keys()].find(key => rows.get(key).includes(text));

describe('a failed or slow read', () => {
  it.each(['getAllKeys', 'getItem'])(
    'rejects and changes no row when %s fails',
    async method => {
      const {services, storage, originalRows} =
        await createDeviceWithPendingCard();
      storage[method].mockRejectedValueOnce(new Error('disk I/O error'));

      await expect(openStore(services)).rejects.toThrow('disk I/O error');
      await advanceTime(60_000);
      expect(storage.rows).toEqual(originalRows);
    },
  );

  it('opens with the pending card and changes no row when reads take 30 s', async () => {
    const {services, storage, originalRows, cardId} =
      await createDeviceWithPendingCard();
    storage.getItem.mockImplementation(
      key =>
        new Promise(resolve =>
          setTimeout(resolve, 30_000, storage.rows.get(key)),
        ),
    );

    const [runtime] = await Promise.all([
      openStore(services),
      advanceTime(60_000),
    ]);

    expect(createStoreDriver(runtime).getCards()).toMatchObject([{id: cardId}]);
    expect(storage.rows).toEqual(originalRows);
  });
});

describe('a corrupt row', () => {
  it.each(['{"records":{"card:', '', 'null', '[]'])(
    'is copied to a backup key when its text is %j',
    async text => {
      const {services, storage, cardId} = await createDeviceWithPendingCard();
      const key = findRowKey(storage.rows, cardId);
      storage.rows.set(key, text);

      await openStore(services);

      expect(storage.rows.get(`${BACKUP_KEY_PREFIX}${Date.now()}/${key}`)).toBe(
        text,
      );
    },
  );

  it('stays in place when its backup cannot be written', async () => {
    const {services, storage} = await createDeviceWithPendingCard();
    storage.rows.set('cardDrafts/0', '{');
    storage.failWrites();

    await expect(openStore(services)).rejects.toThrow('disk is full');
    expect(storage.rows.get('cardDrafts/0')).toBe('{');
  });

  it('is reported to the user', async () => {
    const {services, storage} = await createDeviceWithPendingCard();
    storage.rows.set('cardDrafts/0', '{');

    const driver = createStoreDriver(await openStore(services));

    expect(driver.select(selectNotices)).toEqual([
      expect.stringContaining('damaged'),
    ]);
  });

  it('leaves the other rows readable', async () => {
    const {services, storage, cardId} = await createDeviceWithPendingCard();
    storage.rows.set('cardDrafts/0', '{');

    const driver = createStoreDriver(await openStore(services));

    expect(driver.getCards()).toMatchObject([{id: cardId}]);
  });

  it('resets the cursor, so that its cached cards download again', async () => {
    const client = await startClient();
    const oldCardId = await addSyncedCard(client);
    skipDays(1);
    await addSyncedCard(client);
    client.storage.rows.set(findRowKey(client.storage.rows, oldCardId), '{');

    expect((await client.restart()).getCards()).toHaveLength(2);
  });
});

describe('a cold start with no network', () => {
  it('opens the stored session before Auth has restored the user', async () => {
    const {services} = await createDeviceWithPendingCard();

    const {store} = await openStore(services);

    expect(selectSessionStage(store.getState())).toBe('member');
  });

  it('can save a card', async () => {
    const client = await (await startClient()).restart({isOnline: false});

    const cardId = await client.addCard();

    expect(client.getQueue()).toMatchObject([
      {syncState: 'pending', record: {id: cardId}},
    ]);
  });
});

it('reopens 500 queued and 10,000 cached cards of 25 fields from rows under 1.5 MB', async () => {
  const values = Object.fromEntries(
    times(25, index => [
      randomUUID(),
      index % 5 ? index : 'Fast, but tips when it turns',
    ]),
  );
  const server = createServerWithTemplate();
  server.cards.put(
    ...times(10_000, () => createCard({id: randomUUID(), values})),
  );
  const client = await startOfflineClient({server});
  await Promise.all(times(500, () => client.addCard(values)));

  const restarted = await client.restart();

  expect(restarted.getQueue()).toHaveLength(500);
  expect(restarted.getCards()).toHaveLength(10_500);
  const rowSizes = [...restarted.storage.rows.values()].map(row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(1_500_000);
});
