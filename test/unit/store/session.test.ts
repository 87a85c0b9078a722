import {loadPhotoUri} from '../../../src/store/photos/photoFiles.thunks';
import {saveDraft} from '../../../src/store/scoutCards/cardDrafts.thunks';
import {selectSessionStage} from '../../../src/store/session/session.selectors';
import {
  replaceDataOwner,
  signOut,
} from '../../../src/store/session/session.thunks';
import {selectUnsyncedCounts} from '../../../src/store/session/unsyncedRecords.selectors';
import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {delayRequest, delayResponse} from '../../fakes/fakeNetwork';
import {createCard, NEW_USER, SCOUT, SECOND_SCOUT} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {
  addSyncedCard,
  rejectWithCode,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

const addDraft = client =>
  client.dispatch(saveDraft(client.openDraft({points: 1})));

/** SCOUT's sign-in is revoked with a draft and three pending records. */
const startRevokedClient = async () => {
  const client = await startOfflineClient();
  await addDraft(client);
  await client.addCard();
  await client.addPhoto();
  await client.saveRobotNotes('Swerve');
  await client.setAccount(null);
  await client.setOnline(true);
  return client;
};

const listUploads = ({server}) => [
  ...server.cards.list(),
  ...server.photos.list(),
  ...server.robotProfiles.list(),
];

it('uploads nothing until Auth has restored the user', async () => {
  const client = await startOfflineClient();
  await client.addCard();

  await client.restart({
    isOnline: true,
    configure: ({auth}) => {
      auth.subscribeToAuthUser = () => () => {};
    },
  });
  await advanceTime(120_000);

  expect(listUploads(client)).toEqual([]);
});

describe('a revoked sign-in', () => {
  it('wipes nothing', async () => {
    const client = await (await startRevokedClient()).restart();

    expect(client.select(selectSessionStage)).toBe('signedOut');
    expect(client.select(selectUnsyncedCounts)).toMatchObject({
      draftCount: 1,
      pendingCount: 3,
    });
    expect(client.services.photoFiles.files.size).toBe(1);
  });

  it('uploads the queue when the same user signs in', async () => {
    const client = await startRevokedClient();

    await client.setAccount(SCOUT);

    expect(listUploads(client)).toHaveLength(3);
    expect(client.getQueue()).toEqual([]);
  });
});

describe('a different user signs in', () => {
  it('stays at the owner conflict, also after a restart', async () => {
    const client = await startRevokedClient();

    await client.setAccount(SECOND_SCOUT);

    expect(client.select(selectSessionStage)).toBe('ownerConflict');
    expect((await client.restart()).select(selectSessionStage)).toBe(
      'ownerConflict',
    );
  });

  it("uploads none of the first user's records", async () => {
    const client = await startRevokedClient();

    await client.setAccount(SECOND_SCOUT);
    client.retryAll();
    await advanceTime(120_000);
    await client.dispatch(replaceDataOwner());
    await advanceTime(120_000);

    expect(listUploads(client)).toEqual([]);
  });

  it("removes the first user's records and files on confirmation", async () => {
    const client = await startRevokedClient();
    await client.setAccount(SECOND_SCOUT);

    await client.dispatch(replaceDataOwner());
    await advanceTime();
    const restarted = await client.restart({isOnline: false});

    expect(restarted.select(selectSessionStage)).toBe('member');
    expect(restarted.select(selectUnsyncedCounts).totalCount).toBe(0);
    expect(restarted.services.photoFiles.files.size).toBe(0);
  });

  it('leaves the queue to the first user when the second does not confirm', async () => {
    const client = await startRevokedClient();
    await client.setAccount(SECOND_SCOUT);
    await client.setAccount(null);

    await client.setAccount(SCOUT);

    expect(listUploads(client)).toHaveLength(3);
  });

  it('wipes the cache without asking when nothing is unsynced', async () => {
    const client = await startClient();
    const cardId = await addSyncedCard(client);
    await client.setAccount(null);

    await client.setAccount(NEW_USER);

    expect(client.select(selectSessionStage)).toBe('noTeam');
    expect([...client.storage.rows.values()].join()).not.toContain(cardId);
  });

  it('stays signed in when a file of the first user cannot be deleted', async () => {
    const client = await startRevokedClient();
    await client.setAccount(SECOND_SCOUT);
    client.services.sharing.deleteSharedFiles.mockRejectedValue(
      new Error('EBUSY'),
    );

    await expect(client.dispatch(replaceDataOwner())).rejects.toThrow('EBUSY');
    await advanceTime();

    expect(client.select(selectSessionStage)).toBe('member');
  });

  it('stays at the owner conflict when storage cannot be cleared', async () => {
    const client = await startRevokedClient();
    await client.setAccount(SECOND_SCOUT);
    jest
      .spyOn(client.storage, 'clear')
      .mockRejectedValue(new Error('disk I/O error'));

    await expect(client.dispatch(replaceDataOwner())).rejects.toThrow();

    expect(client.select(selectSessionStage)).toBe('ownerConflict');
  });

  it.each([
    ['a pending card', client => client.addCard()],
    ['a draft', addDraft],
  ])(
    'identifies the owner from %s when the session row is corrupt',
    async (_title, addRecord) => {
      const client = await startOfflineClient();
      await addRecord(client);
      client.storage.rows.set('session', '{');

      const restarted = await client.restart({
        account: SECOND_SCOUT,
        isOnline: true,
      });

      expect(restarted.select(selectSessionStage)).toBe('ownerConflict');
    },
  );
});

describe('sign-out', () => {
  const expectEmptyDevice = async client => {
    await advanceTime(600_000);
    expect([...client.storage.rows.keys()]).toEqual([]);
    expect(client.services.photoFiles.files.size).toBe(0);
    expect(client.getCards()).toEqual([]);
  };

  it('counts drafts, pending records and failed records for its warning', async () => {
    const client = await startClient();
    client.network.intercept('writeCards', rejectWithCode('invalid-argument'));
    await client.addCard();
    await client.setOnline(false);
    await client.addPhoto();
    await addDraft(client);

    expect(client.select(selectUnsyncedCounts)).toEqual({
      draftCount: 1,
      pendingCount: 1,
      failedCount: 1,
      totalCount: 3,
    });
  });

  it.each([
    ['a card upload', 'writeCards', client => client.addCard()],
    ['a photo upload', 'upload', client => client.addPhoto()],
    [
      'a directory download',
      'getStatus',
      client => client.dispatch(resumeSync()),
    ],
  ])(
    'leaves storage empty when it interrupts %s',
    async (_title, requestName, startRequest) => {
      const client = await startClient();
      const interceptor = jest.fn(delayResponse(2_000));
      client.network.intercept(requestName, interceptor);
      await startRequest(client);
      await advanceTime(1_000);
      expect(interceptor).toHaveBeenCalled();

      await client.dispatch(signOut());
      client.server.cards.put(createCard());

      await expectEmptyDevice(client);
    },
  );

  it('deletes a photo whose download finishes afterwards', async () => {
    const author = await startClient({account: SECOND_SCOUT});
    await author.addPhoto();
    const client = await startClient({server: author.server});
    client.network.intercept('getUrl', delayRequest(2_000));
    client.dispatch(loadPhotoUri(client.getPhotos()[0]));

    await client.dispatch(signOut());

    await expectEmptyDevice(client);
  });

  it('ignores an autosave that follows it', async () => {
    const client = await startClient();
    const draft = client.openDraft({points: 1});

    await client.dispatch(signOut());
    await client.dispatch(saveDraft(draft));

    await expectEmptyDevice(client);
  });

  it('leaves storage empty when two sign-outs overlap', async () => {
    const client = await startClient();
    const {clear} = client.storage;
    jest
      .spyOn(client.storage, 'clear')
      .mockImplementation(() => delayResponse(100)(clear));

    client.dispatch(signOut());
    await advanceTime(50);
    client.dispatch(signOut());

    await expectEmptyDevice(client);
  });
});
