import {SEASON, TEAM_NUMBER} from '../fakes/records';
import {buildRobotEdit, UPDATED_AT} from '../support/emulatorRecords';
import {expectParameterError} from './support/client';
import {matchStoredRecord, readWorkspaceRecords} from './support/database';
import {createWorkspace} from './support/workspace';

const EARLIER_EDIT = {notes: 'Slow climb', updatedAt: UPDATED_AT + 1};
const LATER_EDIT = {notes: 'Strong defence', updatedAt: UPDATED_AT + 2};

let scoutTeamId: string;
let scout;

beforeEach(async () => {
  const workspace = await createWorkspace();
  scoutTeamId = workspace.scoutTeamId;
  scout = await workspace.addScout();
});

const saveProfile = (overrides = {}) =>
  scout.call('saveRobotProfile', buildRobotEdit(scoutTeamId, overrides));

const readProfiles = () => readWorkspaceRecords('robotProfiles', scoutTeamId);

it("stores only the profile's keys of a first edit", async () => {
  const profile = await saveProfile(EARLIER_EDIT);

  expect(profile).toEqual({
    ...EARLIER_EDIT,
    id: `${scoutTeamId}_${SEASON}_${TEAM_NUMBER}`,
    scoutTeamId,
    season: SEASON,
    teamNumber: TEAM_NUMBER,
    drivetrain: 'Swerve',
    conflictingNotes: [],
  });
  expect(await readProfiles()).toEqual([matchStoredRecord(profile)]);
});

it('records no conflict for an edit of the stored copy', async () => {
  const {updatedAt} = await saveProfile(EARLIER_EDIT);

  expect(
    await saveProfile({...LATER_EDIT, baseUpdatedAt: updatedAt}),
  ).toMatchObject({...LATER_EDIT, conflictingNotes: []});
});

it.each([
  ['first', [LATER_EDIT, EARLIER_EDIT]],
  ['second', [EARLIER_EDIT, LATER_EDIT]],
])(
  'keeps the losing notes when the later edit arrives %s',
  async (_, edits) => {
    for (const edit of edits) {
      await saveProfile(edit);
    }

    expect(await readProfiles()).toMatchObject([
      {...LATER_EDIT, conflictingNotes: [EARLIER_EDIT.notes]},
    ]);
  },
);

it('removes the conflicting notes that the editor displayed', async () => {
  await saveProfile(EARLIER_EDIT);
  const {updatedAt, conflictingNotes} = await saveProfile(LATER_EDIT);

  const profile = await saveProfile({
    updatedAt: updatedAt + 1,
    baseUpdatedAt: updatedAt,
    resolvedNotes: conflictingNotes,
  });

  expect(profile.conflictingNotes).toEqual([]);
});

it('clears a drivetrain that the editor displayed', async () => {
  const {updatedAt} = await saveProfile(EARLIER_EDIT);

  const profile = await saveProfile({
    ...LATER_EDIT,
    baseUpdatedAt: updatedAt,
    drivetrain: '',
    wasDrivetrainDisplayed: true,
  });

  expect(profile.drivetrain).toBe('');
});

it('writes nothing on a replay', async () => {
  await saveProfile();
  const storedProfiles = await readProfiles();

  await saveProfile();

  expect(await readProfiles()).toEqual(storedProfiles);
});

it.each([
  {id: `other-workspace_${SEASON}_${TEAM_NUMBER}`},
  {season: 2025},
  {teamNumber: 1678},
])('rejects an id that does not match the other keys: %j', async overrides => {
  await expectParameterError(saveProfile(overrides), 'id');
});
