import {fireEvent, screen} from '@testing-library/react-native';

import {getMembershipId} from '../../src/domain/scoutTeam';
import {FAILURE_MESSAGES} from '../../src/services/errorMessages';
import {REGENERATED_INVITE_CODE} from '../fakes/fakeAccountHandlers';
import {type FakeServer, INVITE_CODE} from '../fakes/fakeServer';
import type {FakeServices} from '../fakes/fakeServices';
import {ADMIN, SCOUT, SCOUT_TEAM_ID} from '../fakes/records';
import {pickSwatch, rejectWithReason} from './support/account';
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  startApp,
} from './support/renderApp';

const MAROON = '#8C1D2C';

let server: FakeServer;
let services: FakeServices;

const setOnline = (isOnline: boolean) =>
  applyChange(() => services.network.setOnline(isOnline));

const reopenTeamSettings = async () => {
  await pressControl('Back');
  await pressControl(/^Team settings/);
};

const getRole = ({id}) =>
  server.memberships.get(getMembershipId(SCOUT_TEAM_ID, id)).role;

const changeRole = async ({displayName}, actionName: string) => {
  await pressControl(`Manage ${displayName}`);
  await pressControl(actionName);
  await pressControl('Change role');
};

beforeEach(async () => {
  ({server, services} = await startApp({account: ADMIN}));
  await pressControl('Profile');
  await pressControl(/^Team settings/);
});

describe('the invite code', () => {
  it('is shared with the name of the team', async () => {
    await pressControl('Share invite code');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `Join Iron Owls on Pitcard with the invite code ${INVITE_CODE}`,
    );
  });

  it('is regenerated after a confirmation', async () => {
    await pressControl('Regenerate invite code');
    await pressControl('Get a new code');

    expect(screen.getByText(REGENERATED_INVITE_CODE)).toBeVisible();
  });

  it('waits for a connection', async () => {
    await setOnline(false);
    await reopenTeamSettings();
    expect(screen.getByText(/^Connect to see/)).toBeVisible();

    await setOnline(true);

    expect(screen.getByText(INVITE_CODE)).toBeVisible();
  });

  it('loads on a retry after a subscription error', async () => {
    jest
      .spyOn(services.scoutTeams, 'subscribeToInviteCodes')
      .mockImplementationOnce((_scoutTeamId, observer) => {
        observer.onError(new Error('Quota exceeded'));
        return () => {};
      });
    await reopenTeamSettings();
    await pressControl('Try again');

    expect(screen.getByText(INVITE_CODE)).toBeVisible();
  });
});

describe('the colours', () => {
  it('shows the Save bar only while a colour differs', async () => {
    await pickSwatch('Primary', 'Maroon');
    expect(screen.getByLabelText('Save colours')).toBeVisible();

    await pickSwatch('Primary', 'Blue');

    expect(screen.queryByLabelText('Save colours')).toBeNull();
  });

  it('previews a pasted hex code', async () => {
    await pressControl(/^Primary colour/);
    await enterText('Hex code', ' #0a7d55');
    await pressControl('Done');

    expect(
      screen.getByLabelText('Preview of #FFC53D on #0A7D55'),
    ).toBeVisible();
  });

  it('updates the hex code as the hue slider moves', async () => {
    await pressControl(/^Primary colour/);
    await enterText('Hex code', 'FF0000');
    await pressControl('More colours');
    fireEvent(screen.getByLabelText(/^Hue/), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    await advanceTime(100);

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('FF0400');
  });

  it('rejects an incomplete hex code', async () => {
    await pressControl(/^Primary colour/);
    await enterText('Hex code', '0A7');
    await pressControl('Done');

    expect(screen.getByText(/^Enter a colour like/)).toBeOnTheScreen();
  });

  it('warns about a contrast below 3:1', async () => {
    await pickSwatch('Primary', 'White');

    expect(screen.getByText(/contrast is below 3:1/)).toBeVisible();
  });

  it('keeps an offline change pending until it uploads', async () => {
    await setOnline(false);
    await pickSwatch('Primary', 'Maroon');
    await pressControl('Save colours');
    expect(screen.getByText('Pending')).toBeVisible();

    await setOnline(true);

    expect(server.scoutTeams.get(SCOUT_TEAM_ID).primaryColor).toBe(MAROON);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('shows why the server rejected a change', async () => {
    services.network.intercept(
      'updateTeamColors',
      rejectWithReason('notAdmin'),
    );
    await pickSwatch('Primary', 'Maroon');
    await pressControl('Save colours');

    expect(screen.getByText(FAILURE_MESSAGES.notAdmin)).toBeVisible();
  });

  it('keeps a change that could not be stored', async () => {
    await pickSwatch('Primary', 'Maroon');
    services.storage.failWrites();
    await pressControl('Save colours');

    expect(screen.getByText(FAILURE_MESSAGES.storageWriteFailed)).toBeVisible();
    expect(screen.getByLabelText(`Primary colour, ${MAROON}`)).toBeVisible();
  });

  it('asks before Back discards a change', async () => {
    await pickSwatch('Primary', 'Maroon');
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the members', () => {
  it('promotes a scout', async () => {
    await changeRole(SCOUT, 'Make admin');

    expect(getRole(SCOUT)).toBe('admin');
  });

  it('reports a role change that found no connection', async () => {
    await setOnline(false);
    await changeRole(SCOUT, 'Make admin');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it('removes a member, which replaces the invite code', async () => {
    await pressControl(`Manage ${SCOUT.displayName}`);
    await pressControl('Remove from team');
    await pressControl('Remove');

    expect(screen.queryByText(SCOUT.displayName)).toBeNull();
    expect(screen.getByText(REGENERATED_INVITE_CODE)).toBeVisible();
  });

  it('does not offer to demote the last admin', async () => {
    await pressControl(`Manage ${ADMIN.displayName}`);

    expect(screen.getByText("You're the only admin")).toBeOnTheScreen();
    expect(screen.queryByText('Make scout')).toBeNull();
  });

  it('lets an admin become a scout once there is another admin', async () => {
    await changeRole(SCOUT, 'Make admin');
    await changeRole(ADMIN, 'Make scout');

    expect(getRole(ADMIN)).toBe('scout');
  });

  it('closes the admin screens on a demotion, despite unsaved colours', async () => {
    await pickSwatch('Primary', 'Maroon');
    await applyChange(() => server.updateMembership(ADMIN.id, {role: 'scout'}));

    expect(screen.getByRole('heading', {name: 'Profile'})).toBeVisible();
    expect(screen.queryByText(/Team settings|Field builder/)).toBeNull();
  });
});
