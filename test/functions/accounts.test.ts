import times from 'lodash/times';

import {auth, firestore} from '../../functions/src/firebaseAdmin';
import {closeWorkspace} from '../../functions/src/scoutTeams/workspaceDeletion';
import {
  buildCard,
  buildFollowedEvent,
  buildPhoto,
  buildRobotEdit,
  buildSubmission,
  buildTeamInput,
} from '../support/emulatorRecords';
import {createCaller, expectRejection} from './support/client';
import {
  readDocument,
  readWorkspaceRecords,
  writeRecords,
} from './support/database';
import {
  createWorkspace,
  joinWithCode,
  readAllWorkspaceDocuments,
  readRoles,
  writeChunk,
} from './support/workspace';

describe('updateDisplayName', () => {
  it('stores the trimmed name in the user and the membership', async () => {
    const {scoutTeamId, admin} = await createWorkspace();

    await admin.call('updateDisplayName', {displayName: ' Zoë '});

    expect(await readDocument(`users/${admin.id}`)).toMatchObject({
      displayName: 'Zoë',
    });
    expect(
      await readWorkspaceRecords('memberships', scoutTeamId),
    ).toMatchObject([{displayName: 'Zoë'}]);
  });

  it('renames a user who has left their workspace', async () => {
    const {scoutTeamId, addScout} = await createWorkspace();
    const scout = await addScout();
    await scout.call('leaveScoutTeam', {scoutTeamId});

    await scout.call('updateDisplayName', {displayName: 'Zoë'});

    expect(await readDocument(`users/${scout.id}`)).toMatchObject({
      displayName: 'Zoë',
      scoutTeamId: null,
    });
  });

  it('rejects a user who has never had a workspace', async () => {
    const caller = await createCaller();

    await expectRejection(
      caller.call('updateDisplayName', {displayName: 'Zoë'}),
      'PERMISSION_DENIED',
      'notMember',
    );
  });
});

describe('deleteAccount', () => {
  const expectAccountDeleted = async (userId: string) => {
    expect(await readDocument(`users/${userId}`)).toBeUndefined();
    await expect(auth.getUser(userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  };

  it('deletes an account with no workspace', async () => {
    const caller = await createCaller();

    await caller.call('deleteAccount', {deleteWorkspace: false});

    await expectAccountDeleted(caller.id);
  });

  it('accepts a replay', async () => {
    const caller = await createCaller();
    await caller.call('deleteAccount', {deleteWorkspace: false});

    expect(
      await caller.call('deleteAccount', {deleteWorkspace: false}),
    ).toBeNull();
  });

  it("deletes a scout's membership and keeps their cards", async () => {
    const {scoutTeamId, addScout} = await createWorkspace();
    const scout = await addScout();
    const card = buildCard(scoutTeamId, scout.id);
    await writeRecords('scoutCards', [card]);

    await scout.call('deleteAccount', {deleteWorkspace: false});

    await expectAccountDeleted(scout.id);
    expect(await readRoles(scoutTeamId)).toEqual(['admin']);
    expect(await readWorkspaceRecords('scoutCards', scoutTeamId)).toEqual([
      card,
    ]);
  });

  it('rejects the last admin of a workspace with other members', async () => {
    const {admin, addScout} = await createWorkspace();
    await addScout();

    await expectRejection(
      admin.call('deleteAccount', {deleteWorkspace: false}),
      'FAILED_PRECONDITION',
      'lastAdmin',
    );
    expect(await auth.getUser(admin.id)).toMatchObject({email: admin.email});
  });

  it('rejects the only member, and writes nothing, when deleteWorkspace is false', async () => {
    const {scoutTeamId, admin} = await createWorkspace();
    const readState = () =>
      Promise.all([
        readAllWorkspaceDocuments(scoutTeamId),
        readDocument(`users/${admin.id}`),
      ]);
    const initialState = await readState();

    await expectRejection(
      admin.call('deleteAccount', {deleteWorkspace: false}),
      'FAILED_PRECONDITION',
      'onlyMember',
    );

    expect(await readState()).toEqual(initialState);
    expect(await auth.getUser(admin.id)).toMatchObject({email: admin.email});
  });

  it('deletes the whole workspace of its only member', async () => {
    const {scoutTeamId, admin} = await createWorkspace();
    const photo = buildPhoto(scoutTeamId, admin.id);
    await Promise.all([
      writeRecords(
        'scoutCards',
        times(30, () => buildCard(scoutTeamId, admin.id)),
      ),
      writeRecords('fieldTemplates', [buildSubmission(scoutTeamId)]),
      writeRecords('followedEvents', [buildFollowedEvent(scoutTeamId)]),
      writeRecords('robotProfiles', [buildRobotEdit(scoutTeamId)]),
      writeRecords('photos', [photo]),
      writeChunk(photo),
    ]);

    await admin.call('deleteAccount', {deleteWorkspace: true});

    await expectAccountDeleted(admin.id);
    expect(await readAllWorkspaceDocuments(scoutTeamId)).toEqual([]);
  });

  it('resumes an interrupted deletion of a workspace', async () => {
    const {scoutTeamId, admin} = await createWorkspace();
    await writeRecords('scoutCards', [buildCard(scoutTeamId, admin.id)]);
    await firestore.runTransaction(transaction =>
      closeWorkspace(transaction, scoutTeamId, admin.id),
    );

    await admin.call('deleteAccount', {deleteWorkspace: false});

    expect(await readAllWorkspaceDocuments(scoutTeamId)).toEqual([]);
  });

  it("stops the account's unexpired ID token from enrolling", async () => {
    const {inviteCode} = await createWorkspace();
    const caller = await createCaller();
    const expectedError = {status: 'UNAUTHENTICATED'};

    await caller.call('deleteAccount', {deleteWorkspace: false});

    await expect(joinWithCode(caller, inviteCode)).rejects.toMatchObject(
      expectedError,
    );
    await expect(
      caller.call('createScoutTeam', buildTeamInput()),
    ).rejects.toMatchObject(expectedError);
  });
});
