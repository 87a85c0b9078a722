import {screen} from '@testing-library/react-native';

import {FAILURE_MESSAGES} from '../../src/services/errorMessages';
import {resetRequest} from '../fakes/fakeNetwork';
import {type FakeServer, INVITE_CODE} from '../fakes/fakeServer';
import type {FakeServices} from '../fakes/fakeServices';
import {ADMIN, NEW_USER, SCOUT, SECOND_SCOUT} from '../fakes/records';
import {pickSwatch, startWithPendingCard} from './support/account';
import {
  applyChange,
  enterText,
  pressControl,
  startApp,
} from './support/renderApp';

let server: FakeServer;
let services: FakeServices;

const joinTeam = async (inviteCode: string) => {
  await enterText('Invite code', inviteCode);
  await pressControl('Join team');
};

const startAtProfile = async account => {
  ({server, services} = await startApp({account}));
  await pressControl('Profile');
};

describe('joining a team', () => {
  beforeEach(async () => {
    ({services} = await startApp({account: NEW_USER}));
    await enterText('Your name', 'Noa');
  });

  it('accepts a code in lower case with surrounding spaces', async () => {
    await joinTeam(` ${INVITE_CODE.toLowerCase()} `);

    expect(screen.getByText('Iron Owls · 1234')).toBeVisible();
  });

  it('explains an unknown code', async () => {
    await joinTeam('ZZZZZZ');

    expect(screen.getByText(FAILURE_MESSAGES.unknownInviteCode)).toBeVisible();
  });

  it('says that it needs a connection', async () => {
    await applyChange(() => services.network.setOnline(false));

    expect(screen.getByText(/needs a connection/)).toBeVisible();
  });
});

describe('creating a team', () => {
  beforeEach(async () => {
    ({server, services} = await startApp({account: NEW_USER}));
    await enterText('Your name', 'Noa');
    await pressControl('Create team', 'tab');
    await enterText('Team name', ' Gear Hawks ');
    await enterText('Team number', '618');
  });

  it('stores the name, the number and the chosen colour', async () => {
    await pickSwatch('Primary', 'Maroon');
    await pressControl('Create team');

    expect(server.scoutTeams.list().at(-1)).toMatchObject({
      name: 'Gear Hawks',
      teamNumber: 618,
      primaryColor: '#8C1D2C',
    });
  });

  it.each([
    ['Your name', ' ', /^Enter the name/],
    ['Team name', 'GH', 'Use 3 to 40 characters.'],
    ['Team number', '0', 'Enter a team number from 1 to 99999.'],
    ['Team number', '6.5', 'Enter a team number from 1 to 99999.'],
  ])('rejects %s "%s"', async (label, text, message) => {
    await enterText(label, text);
    await pressControl('Create team');

    expect(screen.getByText(message)).toBeVisible();
    expect(services.network.getRequests('createScoutTeam')).toEqual([]);
  });

  it('names the limit as soon as the number passes it', async () => {
    await enterText('Team number', '100000');

    expect(screen.getByText(/from 1 to 99999/)).toBeVisible();
  });

  it('repeats the same scoutTeamId in a retry', async () => {
    services.network.intercept('createScoutTeam', resetRequest);
    await pressControl('Create team');
    await pressControl('Create team');

    const [request, retry] = services.network.getRequests('createScoutTeam');
    expect(retry.input).toEqual(request.input);
  });
});

describe('a member removed with a pending card', () => {
  beforeEach(async () => {
    ({server, services} = await startWithPendingCard());
    await applyChange(() => server.removeMember(SCOUT.id));
    services.network.clearInterceptors();
  });

  it('is told that the card is kept', () => {
    expect(
      screen.getByText(/kept on this phone \(1 failed record\)/),
    ).toBeVisible();
  });

  it('finds the reason in Sync status', async () => {
    await pressControl('Open Sync status');

    expect(screen.getByText('No longer a member')).toBeVisible();
  });

  it('uploads the card with Retry all after rejoining', async () => {
    await joinTeam(INVITE_CODE);
    await pressControl(/^Sync status/);
    await pressControl('Retry all');

    expect(server.cards.list()).toHaveLength(1);
  });
});

describe('Profile', () => {
  it('shows a scout their address and role, and no admin screens', async () => {
    await startAtProfile(SCOUT);

    expect(screen.getByText(SCOUT.email)).toBeVisible();
    expect(screen.getByText('Scout')).toBeVisible();
    expect(screen.queryByText(/Team settings|Field builder/)).toBeNull();
  });

  it('changes the display name', async () => {
    await startAtProfile(SCOUT);
    await pressControl(/^Display name/);
    await enterText('Your name', ' Samira ');
    await pressControl('Save');

    expect(server.users.get(SCOUT.id).displayName).toBe('Samira');
  });

  it('keeps a typed name that could not be saved', async () => {
    await startAtProfile(SCOUT);
    services.network.intercept('updateDisplayName', resetRequest);
    await pressControl(/^Display name/);
    await enterText('Your name', 'Samira');
    await pressControl('Save');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Samira');
  });

  it('leaves the team after a confirmation', async () => {
    await startAtProfile(SCOUT);
    await pressControl('Leave team');
    await pressControl('Leave');

    expect(screen.getByRole('button', {name: 'Join team'})).toBeVisible();
  });

  it('keeps unsynced records when leaving fails', async () => {
    ({services} = await startWithPendingCard());
    services.network.intercept('leaveScoutTeam', resetRequest);
    await pressControl('Profile');
    await pressControl('Leave team');
    await pressControl('Leave');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Sync status, 1 unsynced')).toBeVisible();
  });

  it('deletes the account and signs out', async () => {
    await startAtProfile(SCOUT);
    await pressControl('Delete account');
    await pressControl('Delete');

    expect(server.users.get(SCOUT.id)).toBeNull();
    expect(screen.getByText('Sign in or sign up')).toBeVisible();
  });

  it('offers a user without a team only to delete the account', async () => {
    await startAtProfile(NEW_USER);

    expect(screen.getByText('Delete account')).toBeVisible();
    expect(screen.queryByText(/Leave team|Display name/)).toBeNull();
  });

  it('warns the only member that the team is deleted too', async () => {
    await startAtProfile(ADMIN);
    await applyChange(() => server.removeMember(SCOUT.id));
    await applyChange(() => server.removeMember(SECOND_SCOUT.id));
    await pressControl('Delete account');

    expect(screen.getByText(/the team is deleted too/)).toBeOnTheScreen();
  });

  it.each([
    [false, SCOUT, 'Delete', []],
    [true, ADMIN, 'Delete both', [SCOUT, SECOND_SCOUT]],
  ])(
    'sends deleteWorkspace: %s, as its warning said',
    async (deleteWorkspace, account, confirmLabel, removedAccounts) => {
      await startAtProfile(account);
      await applyChange(() =>
        removedAccounts.forEach(({id}) => server.removeMember(id)),
      );
      await pressControl('Delete account');
      await pressControl(confirmLabel);

      expect(services.network.getRequests('deleteAccount')).toMatchObject([
        {input: {deleteWorkspace}},
      ]);
    },
  );

  it("omits a former team's records from the warning about leaving", async () => {
    ({server} = await startWithPendingCard());
    await applyChange(() => server.removeMember(SCOUT.id));
    await applyChange(() => server.addMember(SCOUT, 'scout', 'workspace-2'));
    await pressControl('Profile');
    await pressControl('Leave team');

    expect(screen.getByRole('button', {name: 'Leave'})).toBeOnTheScreen();
    expect(screen.queryByText(/will be lost/)).toBeNull();
  });

  describe.each(['Leave team', 'Delete account'])('%s', actionName => {
    it('warns about unsynced records', async () => {
      await startWithPendingCard();
      await pressControl('Profile');
      await pressControl(actionName);

      expect(screen.getByText(/1 pending record/)).toBeOnTheScreen();
    });

    it('sends the last admin to promote someone first', async () => {
      await startAtProfile(ADMIN);
      await pressControl(actionName);
      await pressControl('Choose an admin');

      expect(screen.getByText('Members (3)')).toBeVisible();
    });
  });
});
