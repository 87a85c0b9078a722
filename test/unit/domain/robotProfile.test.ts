import fc from 'fast-check';

import {
  applyRobotProfileEdit,
  getRobotProfileId,
  type RobotProfile,
  type RobotProfileEdit,
  robotProfileEditSchema,
} from '../../../src/domain/robotProfile';
import {SCOUT_TEAM_ID, SEASON, TEAM_NUMBER} from '../../fakes/records';

const PROFILE_KEYS = {
  id: getRobotProfileId(SCOUT_TEAM_ID, SEASON, TEAM_NUMBER),
  scoutTeamId: SCOUT_TEAM_ID,
  season: SEASON,
  teamNumber: TEAM_NUMBER,
};

const STORED_PROFILE: RobotProfile = {
  ...PROFILE_KEYS,
  drivetrain: 'Tank',
  notes: 'stored notes',
  updatedAt: 100,
  conflictingNotes: [],
};

/** By default, a later edit of STORED_PROFILE. */
const createEdit = (overrides: Partial<RobotProfileEdit> = {}) => ({
  ...PROFILE_KEYS,
  drivetrain: 'Swerve',
  notes: 'edited notes',
  updatedAt: 200,
  baseUpdatedAt: STORED_PROFILE.updatedAt,
  resolvedNotes: [],
  ...overrides,
});

const applyConcurrentEdit = (overrides: Partial<RobotProfileEdit>) =>
  applyRobotProfileEdit(
    STORED_PROFILE,
    createEdit({baseUpdatedAt: 50, ...overrides}),
  );

describe('applyRobotProfileEdit', () => {
  it('creates the profile from the first edit', () => {
    expect(
      applyRobotProfileEdit(undefined, createEdit({baseUpdatedAt: null})),
    ).toEqual({
      ...PROFILE_KEYS,
      drivetrain: 'Swerve',
      notes: 'edited notes',
      updatedAt: 200,
      conflictingNotes: [],
    });
  });

  it('replaces the notes without a conflict when the edit is based on them', () => {
    expect(applyRobotProfileEdit(STORED_PROFILE, createEdit())).toMatchObject({
      notes: 'edited notes',
      conflictingNotes: [],
    });
  });

  it('keeps the stored notes as conflicting when a concurrent edit is later', () => {
    expect(applyConcurrentEdit({updatedAt: 101})).toMatchObject({
      drivetrain: 'Swerve',
      notes: 'edited notes',
      conflictingNotes: ['stored notes'],
    });
  });

  it.each([
    ['is earlier', 99],
    ['has the same updatedAt', 100],
  ])(
    'keeps the edited notes as conflicting when a concurrent edit %s',
    (_description, updatedAt) => {
      expect(applyConcurrentEdit({updatedAt})).toEqual({
        ...STORED_PROFILE,
        conflictingNotes: ['edited notes'],
      });
    },
  );

  it.each([
    ['are empty', ''],
    ['equal the winning notes', 'stored notes'],
  ])('records no conflict when the losing notes %s', (_description, notes) => {
    expect(applyConcurrentEdit({notes, updatedAt: 99})).toEqual(STORED_PROFILE);
  });

  it.each([
    ['stored', 'Tank', {drivetrain: '', updatedAt: 101}],
    ['edited', '', {drivetrain: 'Tank', updatedAt: 99}],
  ])(
    'keeps the %s drivetrain when a concurrent winner has none',
    (_description, drivetrain, overrides) => {
      const profile = applyRobotProfileEdit(
        {...STORED_PROFILE, drivetrain},
        createEdit({baseUpdatedAt: null, ...overrides}),
      );

      expect(profile.drivetrain).toBe('Tank');
    },
  );

  it.each([
    ['clears a drivetrain that the editor displayed', true, ''],
    ['keeps a drivetrain that the editor did not display', false, 'Tank'],
  ])('%s', (_description, wasDrivetrainDisplayed, expected) => {
    const edit = createEdit({drivetrain: '', wasDrivetrainDisplayed});

    expect(applyRobotProfileEdit(STORED_PROFILE, edit).drivetrain).toBe(
      expected,
    );
  });

  it('removes only the conflicting notes that the editor displayed', () => {
    const profile = applyRobotProfileEdit(
      {...STORED_PROFILE, conflictingNotes: ['displayed', 'not displayed']},
      createEdit({resolvedNotes: ['displayed']}),
    );

    expect(profile.conflictingNotes).toEqual(['not displayed']);
  });

  it.each([
    ['winning', 101],
    ['losing', 99],
  ])(
    'changes nothing when a %s edit is replayed',
    (_description, updatedAt) => {
      const edit = createEdit({baseUpdatedAt: null, updatedAt});
      const profile = applyRobotProfileEdit(STORED_PROFILE, edit);

      expect(applyRobotProfileEdit(profile, edit)).toEqual(profile);
    },
  );

  describe('with concurrent edits in any order', () => {
    const assertProperty = assertion =>
      fc.assert(
        fc.property(fc.uniqueArray(fc.nat(), {minLength: 1}), timestamps => {
          const edits = timestamps.map(updatedAt =>
            createEdit({baseUpdatedAt: null, updatedAt, notes: `${updatedAt}`}),
          );
          assertion(edits.reduce(applyRobotProfileEdit, undefined), timestamps);
        }),
        {seed: 254},
      );

    it('selects the latest edit', () => {
      assertProperty((profile, timestamps) =>
        expect(profile.notes).toBe(`${Math.max(...timestamps)}`),
      );
    });

    it('keeps the notes of every edit', () => {
      assertProperty(({notes, conflictingNotes}, timestamps) =>
        expect([notes, ...conflictingNotes].sort()).toEqual(
          timestamps.map(String).sort(),
        ),
      );
    });
  });
});

describe('robotProfileEditSchema', () => {
  describe.each([
    ['drivetrain', 120],
    ['notes', 2000],
  ])('%s', (key, maxLength) => {
    const validateText = text =>
      robotProfileEditSchema.validateSync(createEdit({[key]: text}))[key];

    it('may be empty', () => {
      expect(validateText('')).toBe('');
    });

    it(`accepts ${maxLength} characters after trimming`, () => {
      expect(validateText(` ${'x'.repeat(maxLength)} `)).toHaveLength(
        maxLength,
      );
    });

    it('names the limit when it is exceeded', () => {
      expect(() => validateText('x'.repeat(maxLength + 1))).toThrow(
        `Use at most ${maxLength} characters.`,
      );
    });
  });
});
