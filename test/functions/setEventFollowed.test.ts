import {buildFollowedEvent, UPDATED_AT} from '../support/emulatorRecords';
import {expectParameterError} from './support/client';
import {readWorkspaceRecords} from './support/database';
import {createWorkspace} from './support/workspace';

let scout;
let followedEvent;

beforeEach(async () => {
  const {scoutTeamId, addScout} = await createWorkspace();
  scout = await addScout();
  followedEvent = buildFollowedEvent(scoutTeamId);
  await scout.call('setEventFollowed', followedEvent);
});

const readFollowedEvents = () =>
  readWorkspaceRecords('followedEvents', followedEvent.scoutTeamId);

it("stores a scout's follow", async () => {
  expect(await readFollowedEvents()).toEqual([followedEvent]);
});

it('stores a later unfollow as followed: false', async () => {
  const unfollow = {
    ...followedEvent,
    followed: false,
    updatedAt: UPDATED_AT + 1,
  };

  expect(await scout.call('setEventFollowed', unfollow)).toEqual(unfollow);
  expect(await readFollowedEvents()).toEqual([unfollow]);
});

it.each([
  ['an earlier', UPDATED_AT - 1],
  ['the same', UPDATED_AT],
])('returns the stored copy for %s updatedAt', async (_, updatedAt) => {
  const unfollow = {...followedEvent, followed: false, updatedAt};

  expect(await scout.call('setEventFollowed', unfollow)).toEqual(followedEvent);
  expect(await readFollowedEvents()).toEqual([followedEvent]);
});

it("rejects the id of another workspace's follow", async () => {
  const {id} = buildFollowedEvent('other-workspace');

  await expectParameterError(
    scout.call('setEventFollowed', {...followedEvent, id}),
    'id',
  );
});
