import {
  buildColorsChange,
  buildTeamInput,
  UPDATED_AT,
} from '../support/emulatorRecords';
import {
  collectOutcomes,
  createCaller,
  expectParameterError,
  expectRejection,
} from './support/client';
import {readDocument} from './support/database';
import {createWorkspace, readInviteCodes} from './support/workspace';

const INVITE_CODE_PATTERN = /^[2-9A-HJ-NP-Z]{6}$/;

describe('createScoutTeam', () => {
  it('stores and returns the user, the workspace and an admin membership', async () => {
    const caller = await createCaller();
    const input = buildTeamInput({
      name: ' Sprockets ',
      primaryColor: '#aa00ff',
    });
    const {scoutTeamId, displayName, teamNumber, accentColor} = input;
    const membershipId = `${scoutTeamId}_${caller.id}`;
    const createdAt = expect.any(Number);

    const enrollment = await caller.call('createScoutTeam', input);

    expect(enrollment).toEqual({
      user: {
        id: caller.id,
        email: caller.email,
        displayName,
        scoutTeamId,
        createdAt,
      },
      scoutTeam: {
        id: scoutTeamId,
        name: 'Sprockets',
        teamNumber,
        primaryColor: '#AA00FF',
        accentColor,
        createdAt,
        updatedAt: 0,
      },
      membership: {
        id: membershipId,
        scoutTeamId,
        userId: caller.id,
        displayName,
        role: 'admin',
        joinedAt: createdAt,
      },
    });
    expect({
      user: await readDocument(`users/${caller.id}`),
      scoutTeam: await readDocument(`scoutTeams/${scoutTeamId}`),
      membership: await readDocument(`memberships/${membershipId}`),
    }).toEqual(enrollment);
  });

  it('returns the same enrollment and keeps one invite code on a replay', async () => {
    const caller = await createCaller();
    const input = buildTeamInput();
    const enrollment = await caller.call('createScoutTeam', input);

    expect(await caller.call('createScoutTeam', input)).toEqual(enrollment);
    expect(await readInviteCodes(input.scoutTeamId)).toEqual([
      expect.stringMatching(INVITE_CODE_PATTERN),
    ]);
  });

  it('rejects a member of another workspace', async () => {
    const {admin} = await createWorkspace();

    await expectRejection(
      admin.call('createScoutTeam', buildTeamInput()),
      'FAILED_PRECONDITION',
      'alreadyMember',
    );
  });

  it('accepts one of two concurrent calls by one user', async () => {
    const caller = await createCaller();

    const outcomes = await collectOutcomes([
      caller.call('createScoutTeam', buildTeamInput()),
      caller.call('createScoutTeam', buildTeamInput()),
    ]);

    expect(outcomes).toEqual(['accepted', 'alreadyMember']);
  });

  it('rejects the id of an existing workspace', async () => {
    const {scoutTeamId} = await createWorkspace();
    const caller = await createCaller();

    await expectParameterError(
      caller.call('createScoutTeam', buildTeamInput({scoutTeamId})),
      'scoutTeamId',
    );
  });
});

describe('regenerateInviteCode', () => {
  it('replaces the previous code', async () => {
    const {scoutTeamId, inviteCode, admin} = await createWorkspace();

    const result = await admin.call('regenerateInviteCode', {scoutTeamId});

    expect(result).toEqual({
      scoutTeamId,
      code: expect.stringMatching(INVITE_CODE_PATTERN),
    });
    expect(result.code).not.toBe(inviteCode);
    expect(await readInviteCodes(scoutTeamId)).toEqual([result.code]);
  });
});

describe('updateTeamColors', () => {
  let scoutTeamId: string;
  let admin;

  beforeEach(async () => {
    ({scoutTeamId, admin} = await createWorkspace());
  });

  const updateColors = (overrides = {}) =>
    admin.call('updateTeamColors', buildColorsChange(scoutTeamId, overrides));
  const readScoutTeam = () => readDocument(`scoutTeams/${scoutTeamId}`);

  it('changes only the colours and updatedAt', async () => {
    const change = {
      primaryColor: '#112233',
      accentColor: '#DDEEFF',
      updatedAt: 1,
    };
    const expectedTeam = {...(await readScoutTeam()), ...change};

    expect(await updateColors(change)).toEqual(expectedTeam);
    expect(await readScoutTeam()).toEqual(expectedTeam);
  });

  it.each([
    ['an earlier', UPDATED_AT - 1],
    ['the same', UPDATED_AT],
  ])('returns the stored copy for %s updatedAt', async (_, updatedAt) => {
    const stored = await updateColors();

    expect(await updateColors({primaryColor: '#FF0000', updatedAt})).toEqual(
      stored,
    );
    expect(await readScoutTeam()).toEqual(stored);
  });

  it('rejects an id other than scoutTeamId', async () => {
    await expectParameterError(updateColors({id: 'other-workspace'}), 'id');
  });
});
