import {randomUUID} from 'node:crypto';

import times from 'lodash/times';

import {HOUR_MS} from '../../functions/src/common/durations';
import {buildMembership} from '../support/emulatorRecords';
import {collectOutcomes, createCaller, expectRejection} from './support/client';
import {readDocument, writeDocument, writeRecords} from './support/database';
import {createWorkspace, joinWithCode, readRoles} from './support/workspace';

// No generated code contains 0.
const UNKNOWN_CODE = '000000';

let scoutTeamId: string;
let inviteCode: string;
let admin;
let caller;

beforeEach(async () => {
  ({scoutTeamId, inviteCode, admin} = await createWorkspace());
  caller = await createCaller();
});

it('enrolls the caller as a scout', async () => {
  const enrollment = await joinWithCode(caller, inviteCode);

  expect(enrollment).toMatchObject({
    user: {
      id: caller.id,
      email: caller.email,
      displayName: 'Grace',
      scoutTeamId,
    },
    scoutTeam: {id: scoutTeamId},
    membership: {userId: caller.id, displayName: 'Grace', role: 'scout'},
  });
  expect(await readDocument(`users/${caller.id}`)).toEqual(enrollment.user);
  expect(await readRoles(scoutTeamId)).toEqual(['admin', 'scout']);
});

it('accepts a code with surrounding spaces in lower case', async () => {
  const {scoutTeam} = await joinWithCode(
    caller,
    ` ${inviteCode.toLowerCase()} `,
  );

  expect(scoutTeam.id).toBe(scoutTeamId);
});

it('returns the same enrollment on a replay', async () => {
  const enrollment = await joinWithCode(caller, inviteCode);

  expect(await joinWithCode(caller, inviteCode)).toEqual(enrollment);
});

it('keeps the role of an admin who enters their own code', async () => {
  await joinWithCode(admin, inviteCode);

  expect(await readRoles(scoutTeamId)).toEqual(['admin']);
});

it('keeps the createdAt of a user who rejoins', async () => {
  const {user} = await joinWithCode(caller, inviteCode);
  await caller.call('leaveScoutTeam', {scoutTeamId});

  expect(await joinWithCode(caller, inviteCode)).toMatchObject({user});
});

it('rejects a member of another workspace', async () => {
  const otherWorkspace = await createWorkspace();

  await expectRejection(
    joinWithCode(otherWorkspace.admin, inviteCode),
    'FAILED_PRECONDITION',
    'alreadyMember',
  );
});

it('rejects the correct code after 10 unknown codes', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await expectRejection(
      joinWithCode(caller, UNKNOWN_CODE),
      'NOT_FOUND',
      'unknownInviteCode',
    );
  }

  await expectRejection(
    joinWithCode(caller, inviteCode),
    'RESOURCE_EXHAUSTED',
    'inviteAttemptLimit',
  );
});

it('does not count unknown codes older than an hour', async () => {
  await writeDocument(`rateLimits/wrongInviteCodes_${caller.id}`, {
    attemptTimes: times(10, () => Date.now() - HOUR_MS),
  });

  expect(await joinWithCode(caller, inviteCode)).toMatchObject({
    user: {scoutTeamId},
  });
});

it('accepts one of two concurrent users as the 200th member', async () => {
  const otherCaller = await createCaller();
  await writeRecords(
    'memberships',
    times(198, () => buildMembership(scoutTeamId, randomUUID(), 'scout')),
  );

  const outcomes = await collectOutcomes([
    joinWithCode(caller, inviteCode),
    joinWithCode(otherCaller, inviteCode),
  ]);

  expect(outcomes).toEqual(['accepted', 'memberLimit']);
  expect(await readRoles(scoutTeamId)).toHaveLength(200);
});
