import {faker} from '@faker-js/faker/locale/en';

import {getRobotProfileId} from '../../src/domain/robotProfile';
import {callAs} from '../backend/accounts';
import {firestore} from '../backend/admin';
import {writeCards} from '../backend/cards';
import {ensureFictionalSeason} from '../backend/directory';
import {publishTemplate} from '../backend/templates';
import {
  addScout,
  createWorkspace,
  followEvent,
  type Workspace,
} from '../backend/workspaces';
import {CURRENT_EVENT, SEASON, UPCOMING_EVENT} from '../season/events';
import {TEST_ACCOUNTS} from '../testAccounts';
import {generateCards} from './cards';
import {SEED_FIELDS} from './fields';
import {seedPhotos} from './photos';
import {generateRobots, type Robot} from './robots';

// Fixed ids let an interrupted seed run again without duplicating its records.
export const SEED_SCOUT_TEAM_ID = '5eed0000-0000-4000-8000-000000001234';
const RANDOM_SEED = 1234;

const completionMarker = firestore.doc('seed/completion');

const seedRobotProfiles = async (
  {scoutTeamId, admin}: Workspace,
  robots: Robot[],
) => {
  for (const {teamNumber, drivetrain, profileNotes} of robots) {
    if (profileNotes) {
      await callAs(admin, 'saveRobotProfile', {
        id: getRobotProfileId(scoutTeamId, SEASON, teamNumber),
        scoutTeamId,
        teamNumber,
        season: SEASON,
        drivetrain,
        notes: profileNotes,
        updatedAt: Date.now(),
        baseUpdatedAt: null,
        resolvedNotes: [],
      });
    }
  }
};

export const isSeeded = async () => (await completionMarker.get()).exists;

export const seedWorkspace = async () => {
  faker.seed(RANDOM_SEED);
  await ensureFictionalSeason();

  const workspace = await createWorkspace(
    TEST_ACCOUNTS.admin,
    SEED_SCOUT_TEAM_ID,
  );
  const scout = await addScout(workspace, TEST_ACCOUNTS.scout);
  const viewer = await addScout(workspace, TEST_ACCOUNTS.viewer);
  await followEvent(workspace, CURRENT_EVENT.key);
  await followEvent(workspace, UPCOMING_EVENT.key);

  const template = await publishTemplate(workspace, SEED_FIELDS);
  const robots = generateRobots();
  await writeCards(
    template,
    generateCards(robots, [workspace.admin, scout, viewer]),
  );
  await seedRobotProfiles(workspace, robots);
  await seedPhotos(workspace, scout);

  await completionMarker.set({completedAt: Date.now()});
};
