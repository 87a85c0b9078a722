import {
  DEFAULT_TEAM_COLORS,
  getMembershipId,
} from '../../../src/domain/scoutTeam';
import {selectTemplate} from '../../../src/store/fieldTemplates/fieldTemplates.selectors';
import {saveDraft} from '../../../src/store/scoutCards/cardDrafts.thunks';
import {
  selectDrafts,
  selectSavedCard,
} from '../../../src/store/scoutCards/scoutCards.selectors';
import {selectSessionStage} from '../../../src/store/session/session.selectors';
import {selectUnsyncedCounts} from '../../../src/store/session/unsyncedRecords.selectors';
import {
  createScoutTeam,
  joinScoutTeam,
  leaveScoutTeam,
} from '../../../src/store/workspace/workspace.thunks';
import {resetRequest} from '../../fakes/fakeNetwork';
import {INVITE_CODE} from '../../fakes/fakeServer';
import {
  createField,
  SCOUT,
  SCOUT_TEAM_ID,
  SECOND_SCOUT,
} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {addSyncedCard, startClient} from '../support/fakeClient';

installFakeClock();

const NOT_MEMBER = {syncState: 'failed', syncError: 'No longer a member'};

let client;
let server;
let cardId;
let photoId;
let teammateCardIds;

// The member caches a teammate's records, and has a pending card, a pending photo and a draft.
beforeEach(async () => {
  const teammate = await startClient({account: SECOND_SCOUT});
  server = teammate.server;
  await teammate.saveRobotNotes('Hidden climber');
  const oldCardId = await addSyncedCard(teammate);
  skipDays(1);
  teammateCardIds = [oldCardId, await addSyncedCard(teammate)];

  client = await startClient({server});
  client.network.intercept('writeCards', resetRequest);
  cardId = await client.addCard({points: 7});
  photoId = await client.addPhoto();
  await client.dispatch(saveDraft(client.openDraft({points: 8})));
  server.publishTemplate([createField({label: 'Unused field'})]);
  await advanceTime();
  client.network.clearInterceptors();
});

const removeMember = async () => {
  server.removeMember(SCOUT.id);
  await advanceTime();
};

it('fails the pending records of a member who is online at the removal', async () => {
  await removeMember();

  expect(client.getQueue()).toMatchObject([NOT_MEMBER, NOT_MEMBER]);
  expect(client.select(selectSessionStage)).toBe('noTeam');
});

it('fails the pending records of a member who reconnects after the removal', async () => {
  await client.setOnline(false);
  await removeMember();

  await client.setOnline(true);

  expect(client.getQueue()).toMatchObject([NOT_MEMBER, NOT_MEMBER]);
  expect(server.cards.get(cardId)).toBeNull();
});

it('diagnoses the removal from a denied write before the user document changes', async () => {
  server.memberships.remove(getMembershipId(SCOUT_TEAM_ID, SCOUT.id));

  await advanceTime(5_000);

  expect(client.getQueue()[0]).toMatchObject({kind: 'card', ...NOT_MEMBER});
});

it('diagnoses the removal from a denied photo chunk', async () => {
  server.memberships.remove(getMembershipId(SCOUT_TEAM_ID, SCOUT.id));
  client.services.photoStore.denyUploads();

  await advanceTime(5_000);

  expect(client.getQueue()[1]).toMatchObject({kind: 'photo', ...NOT_MEMBER});
});

it('keeps the unsynced card, its template and the photo file after a restart', async () => {
  await removeMember();

  const restarted = await client.restart();

  expect(restarted.select(selectSavedCard, cardId).values).toEqual({points: 7});
  expect(restarted.select(selectTemplate, 'template-1')).toMatchObject({
    version: 1,
  });
  expect([...restarted.services.photoFiles.files.keys()]).toEqual([photoId]);
});

it("removes the workspace's other data from storage", async () => {
  const workspaceTexts = [
    ...teammateCardIds,
    'Hidden climber',
    'Unused field',
    'Riley Scout',
    'Iron Owls',
  ];
  const findStoredTexts = () =>
    workspaceTexts.filter(text =>
      [...client.storage.rows.values()].join().includes(text),
    );
  expect(findStoredTexts()).toEqual(workspaceTexts);

  await removeMember();

  expect(findStoredTexts()).toEqual([]);
});

it('deletes the file of a synced photo', async () => {
  await advanceTime(5_000);

  await removeMember();

  expect(client.services.photoFiles.files.size).toBe(0);
});

it('completes the removal at startup when only the session row was written', async () => {
  const rows = new Map(client.storage.rows);
  await removeMember();
  rows.set('session', client.storage.rows.get('session'));

  const restarted = await client.restart({rows, isOnline: false});

  expect(restarted.getCards()).toEqual([]);
  expect(restarted.getQueue()).toMatchObject([NOT_MEMBER, NOT_MEMBER]);
});

describe('after rejoining the workspace', () => {
  beforeEach(async () => {
    await removeMember();
    await client.dispatch(
      joinScoutTeam({inviteCode: INVITE_CODE, displayName: 'Sam'}),
    );
    await advanceTime();
  });

  it('uploads the records on Retry all', async () => {
    client.retryAll();
    await advanceTime();

    expect(server.cards.get(cardId).values).toEqual({points: 7});
    expect(server.photos.list()).toMatchObject([{id: photoId}]);
    expect(client.getQueue()).toEqual([]);
  });

  it('downloads the cards from before its old cursor again', () => {
    expect(client.getCards().map(card => card.id)).toEqual(
      expect.arrayContaining(teammateCardIds),
    );
  });

  it('offers the draft again', () => {
    expect(client.select(selectDrafts)).toMatchObject([{values: {points: 8}}]);
  });
});

describe('in another workspace', () => {
  beforeEach(async () => {
    await removeMember();
    await client.dispatch(
      createScoutTeam({
        scoutTeamId: 'workspace-2',
        displayName: 'Sam',
        name: 'Gear Hawks',
        teamNumber: 618,
        ...DEFAULT_TEAM_COLORS,
      }),
    );
    await advanceTime();
  });

  it('sends none of the records, even on Retry all', async () => {
    const restarted = await client.restart();

    restarted.retryAll();
    await advanceTime(120_000);

    expect(restarted.network.getRequests('writeCards')).toEqual([]);
    expect(restarted.network.getRequests('upload')).toEqual([]);
    expect(restarted.getQueue()).toMatchObject([NOT_MEMBER, NOT_MEMBER]);
  });

  it('keeps the records on leaving that workspace, and discards only its own', async () => {
    client.network.intercept('saveRobotProfile', resetRequest);
    await client.saveRobotNotes('Slow intake');

    await client.dispatch(leaveScoutTeam());

    expect(client.getQueue().map(({record}) => record.id)).toEqual([
      cardId,
      photoId,
    ]);
    expect(client.select(selectUnsyncedCounts).draftCount).toBe(1);
    expect([...client.services.photoFiles.files.keys()]).toEqual([photoId]);
  });

  it("lists none of the records among that workspace's", () => {
    expect(client.getCards()).toEqual([]);
    expect(client.getPhotos()).toEqual([]);
    expect(client.select(selectDrafts)).toEqual([]);
  });
});

describe('leaving the workspace', () => {
  it('discards the unsynced records and their files', async () => {
    await client.dispatch(leaveScoutTeam());

    expect(client.select(selectUnsyncedCounts).totalCount).toBe(0);
    expect(client.services.photoFiles.files.size).toBe(0);
  });

  it('discards nothing when the request fails', async () => {
    client.network.intercept('leaveScoutTeam', resetRequest);

    await expect(client.dispatch(leaveScoutTeam())).rejects.toThrow();

    expect(client.select(selectUnsyncedCounts).totalCount).toBe(3);
  });
});
