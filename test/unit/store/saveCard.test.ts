import {saveDraft} from '../../../src/store/scoutCards/cardDrafts.thunks';
import {selectDrafts} from '../../../src/store/scoutCards/scoutCards.selectors';
import {saveCard} from '../../../src/store/scoutCards/scoutCards.thunks';
import {advanceTime, installFakeClock} from '../../support/clock';
import {addCards, startClient, startOfflineClient} from '../support/fakeClient';

installFakeClock();

/** The editor has autosaved `points: 1`, and now holds `points: 2`. */
const openAutosavedEditor = async options => {
  const client = await startOfflineClient(options);
  const autosavedDraft = client.openDraft({points: 1});
  await client.dispatch(saveDraft(autosavedDraft));
  return {client, draft: {...autosavedDraft, values: {points: 2}}};
};

/** Resolves with the content of storage after each write that `action` causes. */
const recordSnapshots = async ({storage}, action) => {
  const startIndex = storage.snapshots.length;
  await action();
  await advanceTime();
  return storage.snapshots.slice(startIndex);
};

const disableCardSubscription = services => {
  services.scoutCards.subscribeToCards = () => () => {};
};

describe('the process ends', () => {
  const expectOneCardAfterEach = async (client, snapshots, {id, values}) => {
    expect(snapshots.length).toBeGreaterThanOrEqual(2);
    for (const rows of snapshots) {
      const restarted = await client.restart({rows, isOnline: false});
      expect(restarted.getCards()).toMatchObject([{id, values}]);
      expect(restarted.select(selectDrafts)).toEqual([]);

      await restarted.setOnline(true);
      expect(restarted.getQueue()).toEqual([]);
      expect(client.server.cards.list()).toMatchObject([{id, values}]);
      restarted.stopSync();
    }
  };

  it('leaves exactly one card after each write of Save', async () => {
    const {client, draft} = await openAutosavedEditor();

    const snapshots = await recordSnapshots(client, () =>
      client.dispatch(saveCard(draft)),
    );

    await expectOneCardAfterEach(client, snapshots, draft);
  });

  it('leaves exactly one card after each write of the acknowledgement', async () => {
    // The subscription would cache the card too, and hide a wrong write order.
    const {client, draft} = await openAutosavedEditor({
      configure: disableCardSubscription,
    });
    await client.dispatch(saveCard(draft));
    await advanceTime();

    const snapshots = await recordSnapshots(client, () =>
      client.setOnline(true),
    );

    await expectOneCardAfterEach(client, snapshots, draft);
  });

  it('leaves the card from the moment Save resolves', async () => {
    const client = await startOfflineClient();

    const cardId = await client.addCard();

    expect((await client.restart()).getCards()).toMatchObject([{id: cardId}]);
  });
});

describe('a storage write fails', () => {
  it('rejects Save, and keeps the draft instead of a queue entry', async () => {
    const {client, draft} = await openAutosavedEditor();
    client.storage.failWrites();

    await expect(client.dispatch(saveCard(draft))).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });

    expect(client.getQueue()).toEqual([]);
    expect(client.select(selectDrafts)).toMatchObject([{id: draft.id}]);
  });

  it('restores the pending version that an edit was replacing', async () => {
    const client = await startOfflineClient();
    const cardId = await client.addCard({points: 1});
    const queue = client.getQueue();
    client.storage.failWrites();

    await expect(client.editCard(cardId, {points: 2})).rejects.toThrow();

    expect(client.getQueue()).toEqual(queue);
  });

  it('stores one card when Save is repeated after space was freed', async () => {
    const {client, draft} = await openAutosavedEditor();
    client.storage.failWrites();
    await expect(client.dispatch(saveCard(draft))).rejects.toThrow();
    client.storage.allowWrites();

    await client.dispatch(saveCard(draft));

    expect((await client.restart()).getCards()).toMatchObject([
      {values: {points: 2}},
    ]);
  });

  it('keeps the draft when an autosave overlaps the failing Save', async () => {
    const {client, draft} = await openAutosavedEditor();
    client.storage.failWrites('syncQueue');

    await Promise.allSettled([
      client.dispatch(saveCard(draft)),
      client.dispatch(saveDraft(draft)),
    ]);
    await advanceTime();

    expect((await client.restart()).select(selectDrafts)).toMatchObject([
      {id: draft.id},
    ]);
  });

  it('keeps an uploaded card in the queue until the cache is stored', async () => {
    const client = await startClient();
    client.storage.failWrites('scoutCards');

    await client.addCard();
    await advanceTime();
    expect(client.getQueue()).toMatchObject([{syncState: 'pending'}]);

    client.storage.allowWrites();
    await advanceTime(5_000);
    expect(client.getQueue()).toEqual([]);
  });
});

it('makes one card from concurrent Saves of one draft', async () => {
  const {client, draft} = await openAutosavedEditor();

  await Promise.all([
    client.dispatch(saveCard(draft)),
    client.dispatch(saveCard(draft)),
  ]);

  expect(client.getQueue()).toHaveLength(1);
});

it('writes one row to save a card, however many cards are stored', async () => {
  const client = await startOfflineClient();
  await addCards(client, 40);
  await advanceTime();

  expect(await recordSnapshots(client, client.addCard)).toHaveLength(1);
});
