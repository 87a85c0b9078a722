import {
  selectIsEventReadyOffline,
  selectSeasonEvents,
  selectTeam,
} from '../../../src/store/directory/directory.selectors';
import {
  cacheEvent,
  reloadDirectory,
} from '../../../src/store/directory/directory.thunks';
import {setEventFollowed} from '../../../src/store/followedEvents/followedEvents.thunks';
import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {selectIsDownloadingDirectory} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  delayResponse,
  resetRequest,
  stallRequest,
} from '../../fakes/fakeNetwork';
import {
  createEvent,
  createTeam,
  EVENT_KEY,
  SEASON,
  SECOND_SCOUT,
  TEAM_NUMBER,
} from '../../fakes/records';
import {advanceTime, installFakeClock, skipDays} from '../../support/clock';
import {getRequestIntervals, startClient} from '../support/fakeClient';

installFakeClock();

const followEvent = async client => {
  await client.dispatch(setEventFollowed(EVENT_KEY, true));
  await advanceTime();
};

const startFollowingClient = async () => {
  const client = await startClient();
  await followEvent(client);
  return client;
};

const renameTeam = ({directory}, name) => {
  directory.teams[0] = createTeam({name});
  directory.status = {...directory.status, updatedAt: 2};
};

const enterForeground = async client => {
  client.dispatch(resumeSync());
  await advanceTime();
};

it("downloads the season's events, but no teams, without being asked", async () => {
  const client = await (await startClient()).restart({isOnline: false});

  expect(client.select(selectSeasonEvents, SEASON)).toEqual([createEvent()]);
  expect(client.select(selectIsEventReadyOffline, EVENT_KEY)).toBe(false);
});

it('stores the teams of an event that a teammate follows', async () => {
  const client = await startClient();
  await followEvent(
    await startClient({server: client.server, account: SECOND_SCOUT}),
  );

  const restarted = await client.restart({isOnline: false});

  expect(restarted.select(selectIsEventReadyOffline, EVENT_KEY)).toBe(true);
  expect(restarted.select(selectTeam, TEAM_NUMBER)).toEqual(createTeam());
});

it('stores the teams of an event that is opened online', async () => {
  const client = await startClient();

  await client.dispatch(cacheEvent(EVENT_KEY));

  const restarted = await client.restart({isOnline: false});
  expect(restarted.select(selectIsEventReadyOffline, EVENT_KEY)).toBe(true);
});

it('is ready offline although the directory lacks an attending team', async () => {
  const client = await startClient();
  client.server.directory.teams = [createTeam()];

  await followEvent(client);

  expect(client.select(selectIsEventReadyOffline, EVENT_KEY)).toBe(true);
});

it.each(['getStatus', 'getEvents', 'getEvent', 'getTeams'])(
  'keeps the cache when %s fails during a refresh',
  async requestName => {
    const client = await startFollowingClient();
    renameTeam(client.server, 'Red Comets');
    client.network.intercept(requestName, resetRequest);

    await expect(client.dispatch(reloadDirectory())).rejects.toMatchObject({
      code: 'unavailable',
    });

    expect(client.select(selectSeasonEvents, SEASON)).toEqual([createEvent()]);
    expect(client.select(selectTeam, TEAM_NUMBER)).toEqual(createTeam());
  },
);

it('rejects a stalled refresh after 30 s', async () => {
  const client = await startClient();
  const onRejected = jest.fn();
  client.network.intercept('getEvents', stallRequest);

  client.dispatch(reloadDirectory()).catch(onRejected);
  await advanceTime(30_000);

  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining({code: 'deadline-exceeded'}),
  );
});

it.each([
  ['it finishes', () => advanceTime(1_000)],
  ['sync stops', client => client.stopSync()],
])('reports a running download until %s', async (_title, endDownload) => {
  const client = await startClient({
    configure: ({network}) =>
      network.intercept('getEvents', delayResponse(1_000)),
  });
  expect(client.select(selectIsDownloadingDirectory)).toBe(true);

  await endDownload(client);

  expect(client.select(selectIsDownloadingDirectory)).toBe(false);
});

it('retries a failed team download with backoff', async () => {
  const client = await startClient();
  client.network.intercept('getTeams', resetRequest);

  await followEvent(client);
  await advanceTime(80_000);

  expect(getRequestIntervals(client, 'getTeams')).toEqual([5, 15, 60]);
});

it('downloads no event or team again while the directory is unchanged', async () => {
  const {network} = await (await startFollowingClient()).restart();

  expect(network.getRequests('getEvents')).toEqual([]);
  expect(network.getRequests('getTeams')).toEqual([]);
});

it("updates a followed event's teams once the directory changes", async () => {
  const client = await startFollowingClient();
  renameTeam(client.server, 'Red Comets');

  await enterForeground(client);

  expect(client.select(selectTeam, TEAM_NUMBER).name).toBe('Red Comets');
});

it('does not download the teams of a past event again', async () => {
  const client = await startFollowingClient();
  renameTeam(client.server, 'Red Comets');
  skipDays(7);

  await enterForeground(client);

  expect(client.network.getRequests('getTeams')).toHaveLength(1);
});
