import {screen} from '@testing-library/react-native';

import {getRobotProfileId} from '../../src/domain/robotProfile';
import {ServiceError} from '../../src/services/serviceError';
import {rejectRequest} from '../fakes/fakeNetwork';
import {SCOUT_TEAM_ID, SEASON, TEAM_NUMBER} from '../fakes/records';
import {
  applyChange,
  enterText,
  openTeamProfile,
  pressControl,
  restartApp,
  startApp,
} from './support/renderApp';

const PROFILE_ID = getRobotProfileId(SCOUT_TEAM_ID, SEASON, TEAM_NUMBER);

let server;
let services;

const putServerProfile = overrides =>
  applyChange(() =>
    server.robotProfiles.put({
      id: PROFILE_ID,
      scoutTeamId: SCOUT_TEAM_ID,
      season: SEASON,
      teamNumber: TEAM_NUMBER,
      drivetrain: 'Tank',
      notes: 'Plays defence.',
      conflictingNotes: [],
      updatedAt: 1,
      ...overrides,
    }),
  );

const enterDetails = async () => {
  await pressControl('Edit robot');
  await enterText('Drivetrain', 'Swerve');
  await enterText('Notes', ' Fast cycles. ');
};

const saveDetails = async () => {
  await enterDetails();
  await pressControl('Save');
};

beforeEach(async () => {
  ({server, services} = await startApp());
  await openTeamProfile();
});

describe('the robot panel', () => {
  it('says how to add details while there is no profile', () => {
    expect(screen.getByText(/^Tap Edit to add/)).toBeVisible();
  });

  it("shows a teammate's edit as it arrives", async () => {
    await putServerProfile();

    expect(screen.getByText('Tank · Plays defence.')).toBeVisible();
  });

  it.each([
    ['long', `${'Fast cycles. '.repeat(150)}The end.`],
    ['multi-line', 'Fast\nLight\nTall\nThe end.'],
  ])('shows the end of %s notes only on request', async (_kind, notes) => {
    await putServerProfile({notes});
    expect(screen.queryByText(/The end/)).toBeNull();

    await pressControl('Show more');

    expect(screen.getByText(/The end/)).toBeVisible();
  });

  it('shows why the server rejected an edit', async () => {
    services.network.intercept(
      'saveRobotProfile',
      rejectRequest(
        new ServiceError('invalid-argument', 'Invalid notes', {
          parameter: 'notes',
        }),
      ),
    );

    await saveDetails();

    expect(await screen.findByText(/didn't accept the notes/)).toBeVisible();
  });
});

describe('the robot editor', () => {
  it('uploads the trimmed details', async () => {
    await saveDetails();

    expect(server.robotProfiles.get(PROFILE_ID)).toMatchObject({
      drivetrain: 'Swerve',
      notes: 'Fast cycles.',
    });
  });

  it('keeps an offline edit pending across a restart', async () => {
    await applyChange(() => services.network.setOnline(false));
    await saveDetails();

    await restartApp(services);
    await openTeamProfile();

    expect(screen.getByText('Swerve · Fast cycles.')).toBeVisible();
    expect(screen.getByText('Pending')).toBeVisible();
  });

  it('closes without an upload when nothing changed', async () => {
    await putServerProfile();
    await pressControl('Edit robot');

    await pressControl('Save');

    expect(screen.queryByLabelText('Notes')).toBeNull();
    expect(services.network.getRequests('saveRobotProfile')).toEqual([]);
  });

  it.each([
    ['Drivetrain', 120],
    ['Notes', 2000],
  ])('blocks Save while %s exceeds %i characters', async (label, maxLength) => {
    await pressControl('Edit robot');
    await enterText(label, 'x'.repeat(maxLength + 1));

    await pressControl('Save');

    expect(
      screen.getByText(`Use at most ${maxLength} characters.`),
    ).toBeVisible();
    expect(server.robotProfiles.list()).toEqual([]);
  });

  it('keeps the input when the disk is full', async () => {
    services.storage.failWrites();

    await saveDetails();

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Drivetrain')).toHaveDisplayValue('Swerve');
  });

  it('keeps the input when the question on Back is cancelled', async () => {
    await enterDetails();

    await pressControl('Back');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Drivetrain')).toHaveDisplayValue('Swerve');
  });

  it('saves nothing when the changes are discarded', async () => {
    await enterDetails();

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText(/^Tap Edit to add/)).toBeVisible();
  });

  it('keeps readable the notes that a teammate saved while it was open', async () => {
    await enterDetails();
    await putServerProfile();

    await pressControl('Save');

    expect(screen.getByText('Swerve · Fast cycles.')).toBeVisible();
    expect(screen.getByText('Plays defence.')).toBeVisible();
  });

  describe('with conflicting notes', () => {
    beforeEach(async () => {
      await putServerProfile({conflictingNotes: ['Climber is broken.']});
      await pressControl('Edit robot');
    });

    it('appends them to the notes on request', async () => {
      await pressControl('Add to notes');
      await pressControl('Save');

      expect(server.robotProfiles.get(PROFILE_ID).notes).toBe(
        'Plays defence.\n\nClimber is broken.',
      );
    });

    it('removes them on Save, even without a change', async () => {
      await pressControl('Save');

      expect(server.robotProfiles.get(PROFILE_ID).conflictingNotes).toEqual([]);
    });
  });
});
