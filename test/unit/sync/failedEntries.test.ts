import {selectSavedCard} from '../../../src/store/scoutCards/scoutCards.selectors';
import {ADMIN} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {
  addSyncedCard,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

describe("a demoted admin's failed edit of a card", () => {
  let author;
  let admin;
  let cardId;

  beforeEach(async () => {
    author = await startClient();
    cardId = await addSyncedCard(author);
    admin = await startOfflineClient({server: author.server, account: ADMIN});
    await admin.editCard(cardId, {points: 3});
    admin.server.updateMembership(ADMIN.id, {role: 'scout'});
    await admin.setOnline(true);
    await advanceTime(1_000);
  });

  it('counts while it is the newest copy', () => {
    expect(admin.getCards()).toMatchObject([{values: {points: 3}}]);
  });

  it('does not hide a newer server copy', async () => {
    await author.editCard(cardId, {points: 9});
    await advanceTime();

    expect(admin.getCards()).toMatchObject([{values: {points: 9}}]);
  });

  it('does not hide a newer tombstone', async () => {
    await author.deleteCard(cardId);
    await advanceTime();

    expect(admin.getCards()).toEqual([]);
  });

  it('stays readable after a newer tombstone', async () => {
    await author.deleteCard(cardId);
    await advanceTime();

    expect(admin.select(selectSavedCard, cardId).values).toEqual({points: 3});
  });
});
