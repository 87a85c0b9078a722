import {faker} from '@faker-js/faker/locale/en';
import clamp from 'lodash/clamp';
import times from 'lodash/times';

import {RATING_RANGE} from '../../src/domain/fieldTemplate';
import type {CardValues} from '../../src/domain/scoutCard';
import type {CardInput} from '../backend/cards';
import type {Member} from '../backend/workspaces';
import {SCORING_POSITIONS} from './fields';
import type {Robot} from './robots';

const STRENGTHS = [
  'Fast cycles',
  'Defence',
  'Consistent auto',
  'Feeding partners',
  'Ground pickup',
];

const NOTES = [
  'Intake jammed once, but they cleared it quickly.',
  'Stays calm under defence and finds another lane.',
  'Lost connection for about ten seconds in teleop.',
  'Drive team talks well with its partners.',
  'Tips a little when the arm is fully raised.',
  'Better every match. Worth another look tomorrow.',
  'Took a foul for contact in the protected zone.',
];

const MATCH_VARIATION = 0.15;

const generateValues = ({skill, drivetrain}: Robot): CardValues => {
  const generateScore = (topScore: number) => {
    const variation = faker.number.float({
      min: -MATCH_VARIATION,
      max: MATCH_VARIATION,
    });
    return Math.round(topScore * Math.max(0, skill + variation));
  };
  const positionCount = Math.max(1, generateScore(SCORING_POSITIONS.length));
  return {
    autoPoints: generateScore(32),
    canClimb: generateScore(1) === 1,
    drivetrain,
    scoresFrom: SCORING_POSITIONS.slice(0, positionCount),
    driverSkill: clamp(
      1 + generateScore(4),
      RATING_RANGE.min,
      RATING_RANGE.max,
    ),
    teleopCycles: generateScore(16),
    ...(faker.datatype.boolean() && {
      bestAt: faker.helpers.arrayElement(STRENGTHS),
    }),
    ...(faker.datatype.boolean() && {notes: faker.helpers.arrayElement(NOTES)}),
  };
};

export const generateCards = (
  robots: Robot[],
  authors: Member[],
): CardInput[] =>
  robots.flatMap(robot =>
    times(robot.cardCount, () => ({
      id: faker.string.uuid(),
      authorId: faker.helpers.arrayElement(authors).userId,
      teamNumber: robot.teamNumber,
      values: generateValues(robot),
      createdAt: faker.date.recent({days: 0.25}).getTime(),
    })),
  );
