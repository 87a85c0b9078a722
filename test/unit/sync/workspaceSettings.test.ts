import {DEFAULT_TEAM_COLORS} from '../../../src/domain/scoutTeam';
import {selectFollowedEventKeys} from '../../../src/store/followedEvents/followedEvents.selectors';
import {setEventFollowed} from '../../../src/store/followedEvents/followedEvents.thunks';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {selectTeamColors} from '../../../src/store/workspace/workspace.selectors';
import {saveTeamColors} from '../../../src/store/workspace/workspace.thunks';
import {delayResponse} from '../../fakes/fakeNetwork';
import {ADMIN, EVENT_KEY, SCOUT} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {startClient, startOfflineClient} from '../support/fakeClient';

installFakeClock();

let offlineAdmin;
let teammate;

beforeEach(async () => {
  offlineAdmin = await startOfflineClient({account: ADMIN});
  teammate = await startClient({server: offlineAdmin.server});
});

describe('a follow', () => {
  const setFollowed = (client, followed) =>
    client.dispatch(setEventFollowed(EVENT_KEY, followed));
  const isFollowed = client =>
    client.select(selectFollowedEventKeys).has(EVENT_KEY);

  it('shows at once while offline', async () => {
    await setFollowed(offlineAdmin, true);

    expect(isFollowed(offlineAdmin)).toBe(true);
  });

  it('reaches a teammate on reconnect', async () => {
    await setFollowed(offlineAdmin, true);

    await offlineAdmin.setOnline(true);

    expect(isFollowed(teammate)).toBe(true);
  });

  it("loses to a teammate's later unfollow", async () => {
    await setFollowed(offlineAdmin, true);
    await advanceTime(1_000);
    await setFollowed(teammate, false);
    await advanceTime();

    await offlineAdmin.setOnline(true);

    expect([offlineAdmin, teammate].map(isFollowed)).toEqual([false, false]);
  });

  it('is undone by an unfollow during its upload', async () => {
    teammate.network.intercept('setEventFollowed', delayResponse(1_000));
    await setFollowed(teammate, true);

    await setFollowed(teammate, false);
    await advanceTime(2_000);

    expect(teammate.server.follows.list()).toMatchObject([{followed: false}]);
    expect(isFollowed(teammate)).toBe(false);
  });
});

describe('a colour change', () => {
  const RED = {primaryColor: '#B3261E', accentColor: '#FFFFFF'};
  const GREEN = {primaryColor: '#0B6B43', accentColor: '#FFFFFF'};

  beforeEach(() => offlineAdmin.dispatch(saveTeamColors(RED)));

  it('does not apply before it syncs', () => {
    expect(offlineAdmin.select(selectTeamColors)).toEqual(DEFAULT_TEAM_COLORS);
  });

  it("is stored on every member's phone after it syncs", async () => {
    await offlineAdmin.setOnline(true);

    const restarted = await teammate.restart({isOnline: false});

    expect(offlineAdmin.select(selectTeamColors)).toEqual(RED);
    expect(restarted.select(selectTeamColors)).toEqual(RED);
  });

  it("loses, with a notice, to another admin's later change", async () => {
    teammate.server.updateMembership(SCOUT.id, {role: 'admin'});
    await advanceTime(1_000);
    await teammate.dispatch(saveTeamColors(GREEN));
    await advanceTime();

    await offlineAdmin.setOnline(true);

    expect(offlineAdmin.select(selectTeamColors)).toEqual(GREEN);
    expect(offlineAdmin.select(selectNotices)).toEqual([
      expect.stringContaining('team colours'),
    ]);
  });

  it('fails when its author is no longer an admin', async () => {
    teammate.server.updateMembership(ADMIN.id, {role: 'scout'});

    await offlineAdmin.setOnline(true);

    expect(offlineAdmin.getQueue()).toMatchObject([
      {syncError: 'Only an admin can do this.'},
    ]);
  });
});
