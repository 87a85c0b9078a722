import {collectOutcomes, expectRejection} from './support/client';
import {readDocument} from './support/database';
import {
  createWorkspace,
  joinWithCode,
  readInviteCodes,
  readRoles,
} from './support/workspace';

let workspace;
let scoutTeamId: string;
let admin;

beforeEach(async () => {
  workspace = await createWorkspace();
  ({scoutTeamId, admin} = workspace);
});

const leaveTeam = caller => caller.call('leaveScoutTeam', {scoutTeamId});

const removeMember = (caller, member) =>
  caller.call('removeMember', {scoutTeamId, userId: member.id});

const setRole = (caller, member, role: string) =>
  caller.call('setMemberRole', {scoutTeamId, userId: member.id, role});

describe.each([
  ['leaveScoutTeam', member => leaveTeam(member)],
  ['removeMember', member => removeMember(admin, member)],
])('%s', (_, endMembership) => {
  it("deletes the membership and clears the user's scoutTeamId", async () => {
    const scout = await workspace.addScout();

    await endMembership(scout);

    expect(await readRoles(scoutTeamId)).toEqual(['admin']);
    expect(await readDocument(`users/${scout.id}`)).toMatchObject({
      scoutTeamId: null,
    });
  });

  it('does not end a newer membership on a replay', async () => {
    const scout = await workspace.addScout();
    await endMembership(scout);
    const {user} = await joinWithCode(
      scout,
      (await createWorkspace()).inviteCode,
    );

    await endMembership(scout);

    expect(await readDocument(`users/${scout.id}`)).toEqual(user);
  });
});

describe('the invite code after removeMember', () => {
  let scout;

  beforeEach(async () => {
    scout = await workspace.addScout();
    await removeMember(admin, scout);
  });

  it('is not the code that the member joined with', async () => {
    await expectRejection(
      joinWithCode(scout, workspace.inviteCode),
      'NOT_FOUND',
      'unknownInviteCode',
    );
  });

  it('does not change again on a replay', async () => {
    const [inviteCode] = await readInviteCodes(scoutTeamId);

    await removeMember(admin, scout);

    expect(await readInviteCodes(scoutTeamId)).toEqual([inviteCode]);
  });
});

describe('setMemberRole', () => {
  it('promotes a scout', async () => {
    await setRole(admin, await workspace.addScout(), 'admin');

    expect(await readRoles(scoutTeamId)).toEqual(['admin', 'admin']);
  });

  it('accepts the replay of a promotion', async () => {
    await setRole(admin, await workspace.addAdmin(), 'admin');

    expect(await readRoles(scoutTeamId)).toEqual(['admin', 'admin']);
  });

  it('lets one of two admins demote themselves', async () => {
    await workspace.addAdmin();

    await setRole(admin, admin, 'scout');

    expect(await readRoles(scoutTeamId)).toEqual(['admin', 'scout']);
  });

  it("rejects another workspace's member as userId", async () => {
    const otherWorkspace = await createWorkspace();

    await expectRejection(
      setRole(admin, otherWorkspace.admin, 'scout'),
      'NOT_FOUND',
      'unknownMember',
    );
  });
});

describe('the last admin', () => {
  it.each([
    ['leave', () => leaveTeam(admin)],
    ['be removed', () => removeMember(admin, admin)],
    ['be demoted', () => setRole(admin, admin, 'scout')],
  ])('cannot %s', async (_, endAdminRole) => {
    await workspace.addScout();

    await expectRejection(endAdminRole(), 'FAILED_PRECONDITION', 'lastAdmin');
    expect(await readRoles(scoutTeamId)).toEqual(['admin', 'scout']);
  });

  it.each([
    [
      'demote each other',
      'notAdmin',
      (caller, other) => setRole(caller, other, 'scout'),
    ],
    ['remove each other', 'notMember', removeMember],
    ['leave', 'lastAdmin', leaveTeam],
  ])(
    'remains when two admins %s at once',
    async (_, expectedReason, endAdminRole) => {
      const otherAdmin = await workspace.addAdmin();

      const outcomes = await collectOutcomes([
        endAdminRole(admin, otherAdmin),
        endAdminRole(otherAdmin, admin),
      ]);

      const roles = await readRoles(scoutTeamId);
      expect(outcomes).toEqual(['accepted', expectedReason]);
      expect(roles.filter(role => role === 'admin')).toHaveLength(1);
    },
  );
});
