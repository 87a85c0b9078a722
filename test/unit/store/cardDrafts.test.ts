import {
  discardDraft,
  saveDraft,
} from '../../../src/store/scoutCards/cardDrafts.thunks';
import {selectDrafts} from '../../../src/store/scoutCards/scoutCards.selectors';
import {saveCard} from '../../../src/store/scoutCards/scoutCards.thunks';
import {ADMIN} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {
  addSyncedCard,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

const autosaveValues = async (client, values, cardId?) => {
  const draft = client.openDraft(values, cardId);
  await client.dispatch(saveDraft(draft));
  return draft;
};

it('restores a draft after a restart', async () => {
  const client = await startClient();
  const {id} = await autosaveValues(client, {points: 3});

  expect((await client.restart()).select(selectDrafts)).toMatchObject([
    {id, values: {points: 3}},
  ]);
});

it('never uploads a draft', async () => {
  const client = await startClient();
  await autosaveValues(client, {points: 3});
  await advanceTime(120_000);

  expect(client.server.cards.list()).toEqual([]);
});

it('stores no draft for an untouched editor', async () => {
  const client = await startClient();
  await autosaveValues(client, {});

  expect(client.select(selectDrafts)).toEqual([]);
});

it('removes the draft when its answers are cleared', async () => {
  const client = await startClient();
  const {id} = await autosaveValues(client, {points: 3});
  await autosaveValues(client, {}, id);

  expect((await client.restart()).select(selectDrafts)).toEqual([]);
});

it('keeps an answer that is autosaved while the cleared draft is being removed', async () => {
  const client = await startClient();
  const {id} = await autosaveValues(client, {points: 3});

  await Promise.all([
    autosaveValues(client, {}, id),
    autosaveValues(client, {points: 4}, id),
  ]);

  expect(client.select(selectDrafts)).toMatchObject([{values: {points: 4}}]);
});

it('does not restore a discarded draft', async () => {
  const client = await startClient();
  const {id} = await autosaveValues(client, {points: 3});
  await client.dispatch(discardDraft(id));

  expect((await client.restart()).select(selectDrafts)).toEqual([]);
});

it('stores no draft for an autosave that follows Save', async () => {
  const client = await startClient();
  const draft = await autosaveValues(client, {points: 3});
  await client.dispatch(saveCard(draft));
  await client.dispatch(saveDraft(draft));

  expect(client.select(selectDrafts)).toEqual([]);
});

describe('the draft of an edit', () => {
  it('leaves the saved card unchanged', async () => {
    const client = await startOfflineClient();
    const cardId = await client.addCard({points: 1});
    await autosaveValues(client, {points: 2}, cardId);

    expect(client.getCards()).toMatchObject([{values: {points: 1}}]);
  });

  it('survives a restart although the clock was set back after Save', async () => {
    const client = await startOfflineClient();
    const cardId = await client.addCard({points: 1});
    skipDays(-1);
    await autosaveValues(client, {points: 2}, cardId);

    expect((await client.restart()).select(selectDrafts)).toMatchObject([
      {values: {points: 2}},
    ]);
  });

  it("survives a restart that follows an admin's later edit", async () => {
    const client = await startClient();
    const cardId = await addSyncedCard(client);
    await autosaveValues(client, {points: 2}, cardId);
    skipDays(1);
    const admin = await startClient({server: client.server, account: ADMIN});
    await admin.editCard(cardId, {points: 3});
    await advanceTime();

    expect((await client.restart()).select(selectDrafts)).toMatchObject([
      {values: {points: 2}},
    ]);
  });
});
