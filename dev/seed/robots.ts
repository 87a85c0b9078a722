import {faker} from '@faker-js/faker/locale/en';

import {TEAMS} from '../season/teams';

/** The traits behind a team's cards, so that its cards agree with each other. */
export interface Robot {
  teamNumber: number;
  /** From 0 to 1. */
  skill: number;
  drivetrain: string;
  cardCount: number;
  /** Gives the team a robot profile. */
  profileNotes?: string;
}

const FEATURED_ROBOTS: Robot[] = [
  {
    teamNumber: 254,
    skill: 0.6,
    drivetrain: 'Swerve',
    cardCount: 4,
    profileNotes: 'Ground intake, fast cycles.',
  },
  {
    teamNumber: 618,
    skill: 0.85,
    drivetrain: 'Swerve',
    cardCount: 3,
    profileNotes: 'Turret shooter with vision. Needs a clear lane in auto.',
  },
  {
    teamNumber: 2877,
    skill: 1,
    drivetrain: 'Swerve',
    cardCount: 5,
    profileNotes: 'Two-stage elevator. Climbs in under 5 seconds.',
  },
  {
    teamNumber: 4410,
    skill: 0.35,
    drivetrain: 'Tank',
    cardCount: 3,
    profileNotes: 'Heavy and hard to push. Happy to play defence.',
  },
  {
    teamNumber: 5521,
    skill: 0.7,
    drivetrain: 'Swerve',
    cardCount: 4,
    profileNotes: 'Pivot arm. Loads from the feeder only.',
  },
  {
    teamNumber: 10488,
    skill: 0.1,
    drivetrain: 'Tank',
    cardCount: 1,
    profileNotes: 'Kit chassis. Adding a climber tonight.',
  },
];

const UNSCOUTED_TEAM_NUMBERS = [
  1234, 2093, 3592, 4659, 5790, 6502, 7406, 8473, 9187, 9804, 10194, 10312,
];

const generateRobot = (teamNumber: number): Robot => ({
  teamNumber,
  skill: faker.number.float({min: 0.1, max: 0.75}),
  drivetrain: faker.helpers.weightedArrayElement([
    {value: 'Swerve', weight: 6},
    {value: 'Tank', weight: 3},
    {value: 'Other', weight: 1},
  ]),
  cardCount: 3,
});

export const generateRobots = () =>
  TEAMS.filter(({number}) => !UNSCOUTED_TEAM_NUMBERS.includes(number)).map(
    ({number}) =>
      FEATURED_ROBOTS.find(({teamNumber}) => teamNumber === number) ??
      generateRobot(number),
  );
