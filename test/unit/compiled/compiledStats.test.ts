import fc from 'fast-check';
import sum from 'lodash/sum';
import times from 'lodash/times';

import {
  compileTeamStats,
  getCompiledFields,
} from '../../../src/domain/compiledStats';
import {createCard, createField, createTemplate} from '../../fakes/records';

const POINTS = createField({id: 'points'});
const SKILL = createField({id: 'skill', type: 'rating'});
const CLIMB = createField({id: 'climb', type: 'boolean'});
const DRIVE = createField({
  id: 'drive',
  type: 'single',
  options: ['Tank', 'Swerve', 'Other'],
  optionIds: ['tank', 'swerve', 'other'],
});
const ZONES = createField({
  id: 'zones',
  type: 'multi',
  options: ['Near', 'Mid', 'Far'],
});

/** Compiles one version 1 card per answer. `changes` makes version 2 of `field`. */
const compileAnswers = (field, answers, changes = {}) =>
  compileTeamStats(
    answers.map(answer => createCard({values: {[field.id]: answer}})),
    [createTemplate([field]), createTemplate([{...field, ...changes}], 2)],
  ).fieldStats[field.id];

const createSecondVersionCard = values =>
  createCard({templateId: 'template-2', templateVersion: 2, values});

describe('counters and ratings', () => {
  it.each([POINTS, SKILL])('compiles the mean and max of a $type', field => {
    expect(compileAnswers(field, [2, 5])).toEqual({
      mean: 3.5,
      max: 5,
      answerCount: 2,
    });
  });

  it('counts 0 as an answer, and skips an unanswered card', () => {
    expect(compileAnswers(POINTS, [10, 0, undefined])).toEqual({
      mean: 5,
      max: 10,
      answerCount: 2,
    });
  });

  it('finds the max of negative answers', () => {
    expect(compileAnswers(POINTS, [-5, -2]).max).toBe(-2);
  });

  it.each([
    [23, 20, 1.2],
    [29, 20, 1.5],
    [1, 3, 0.3],
    [-23, 20, -1.1],
    [-1, 30, 0],
  ])('rounds the mean %i / %i to %d', (total, cardCount, expectedMean) => {
    const answers = [total, ...times(cardCount - 1, () => 0)];

    expect(compileAnswers(POINTS, answers).mean).toBe(expectedMean);
  });

  it('rounds every mean to the nearest tenth, with halves up', () => {
    const answerLists = fc.array(fc.integer({min: -99999, max: 99999}), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(answerLists, answers => {
        const tenths = Math.round(compileAnswers(POINTS, answers).mean * 10);
        const scaledError = tenths * answers.length - 10 * sum(answers);

        expect(scaledError).toBeGreaterThan(-answers.length / 2);
        expect(scaledError).toBeLessThanOrEqual(answers.length / 2);
      }),
      {seed: 254, numRuns: 500},
    );
  });
});

describe('yes/no fields', () => {
  it('counts No as an answer, and skips an unanswered card', () => {
    expect(compileAnswers(CLIMB, [true, false, undefined])).toEqual({
      percentYes: 50,
    });
  });

  it.each([
    [0, 3, 0],
    [1, 3, 33],
    [1, 8, 13],
    [23, 40, 58],
  ])('rounds %i of %i to %i percent', (yesCount, cardCount, percentYes) => {
    const answers = times(cardCount, index => index < yesCount);

    expect(compileAnswers(CLIMB, answers)).toEqual({percentYes});
  });
});

describe('choice fields', () => {
  it('returns the most common option', () => {
    expect(compileAnswers(DRIVE, ['Tank', 'Swerve', 'Swerve'])).toEqual({
      mostCommonOptions: ['Swerve'],
    });
  });

  it('returns every tied option, in option order', () => {
    expect(compileAnswers(DRIVE, ['Other', 'Tank'])).toEqual({
      mostCommonOptions: ['Tank', 'Other'],
    });
  });

  it('counts each selected option of a multi choice', () => {
    expect(compileAnswers(ZONES, [['Near', 'Far'], ['Far'], []])).toEqual({
      mostCommonOptions: ['Far'],
    });
  });

  it('counts an option once when one card repeats it', () => {
    expect(compileAnswers(ZONES, [['Far', 'Far'], ['Mid']])).toEqual({
      mostCommonOptions: ['Mid', 'Far'],
    });
  });
});

describe('counted cards', () => {
  const templates = [createTemplate([POINTS, CLIMB, DRIVE])];

  it('has no figures for a team without cards', () => {
    expect(compileTeamStats([], templates)).toEqual({
      cardCount: 0,
      fieldStats: {
        points: {mean: null, max: null, answerCount: 0},
        climb: {percentYes: null},
        drive: {mostCommonOptions: []},
      },
    });
  });

  it('ignores a deleted card', () => {
    const cards = [
      createCard({values: {points: 10}}),
      createCard({values: {points: 50}, deleted: true}),
    ];

    expect(compileTeamStats(cards, templates)).toMatchObject({
      cardCount: 1,
      fieldStats: {points: {mean: 10, max: 10}},
    });
  });

  it('counts cards when no template is known', () => {
    expect(compileTeamStats([createCard()], [])).toEqual({
      cardCount: 1,
      fieldStats: {},
    });
  });

  it('counts a card with null values as unanswered', () => {
    const cards = [
      createCard({values: null}),
      createCard({values: {points: 4}}),
    ];

    expect(compileTeamStats(cards, templates)).toMatchObject({
      cardCount: 2,
      fieldStats: {points: {mean: 4, answerCount: 1}},
    });
  });

  it('reads a card on an unknown template with the newest one', () => {
    const card = createCard({
      templateId: 'unknown',
      values: {points: 4, drive: 'Tank'},
    });

    expect(compileTeamStats([card], templates).fieldStats).toMatchObject({
      points: {mean: 4},
      drive: {mostCommonOptions: ['Tank']},
    });
  });

  it.each([
    {field: POINTS, answers: ['7', true, [7], null, NaN, Infinity, 1.5]},
    {field: CLIMB, answers: ['true', 1, 0, null]},
    {field: DRIVE, answers: [['Tank'], 0, {}, null, 'Not an option']},
    {field: ZONES, answers: ['Near', [1, null], {}, null]},
  ])('ignores a $field.type value of the wrong type', ({field, answers}) => {
    expect(compileAnswers(field, answers)).toEqual(compileAnswers(field, []));
  });
});

describe('template versions', () => {
  it('keeps counting a renamed field', () => {
    expect(compileAnswers(POINTS, [10], {label: 'Autonomous'}).mean).toBe(10);
  });

  it('has no statistics for an archived field', () => {
    expect(compileAnswers(POINTS, [10], {archived: true})).toBeUndefined();
  });

  it('averages a field added in version 2 over the cards that answer it', () => {
    const templates = [
      createTemplate([CLIMB]),
      createTemplate([CLIMB, POINTS], 2),
    ];
    const cards = [createCard(), createSecondVersionCard({points: 8})];

    expect(compileTeamStats(cards, templates).fieldStats.points).toEqual({
      mean: 8,
      max: 8,
      answerCount: 1,
    });
  });

  it('counts a renamed option under its new text', () => {
    const options = ['West coast', 'Swerve', 'Other'];

    expect(compileAnswers(DRIVE, ['Tank'], {options})).toEqual({
      mostCommonOptions: ['West coast'],
    });
  });

  it("resolves swapped option texts through each card's own template", () => {
    const swappedField = {...DRIVE, options: ['Swerve', 'Tank', 'Other']};
    const templates = [
      createTemplate([swappedField], 2),
      createTemplate([DRIVE]),
    ];
    const cards = [
      createCard({values: {drive: 'Tank'}}),
      createSecondVersionCard({drive: 'Swerve'}),
    ];

    expect(compileTeamStats(cards, templates).fieldStats.drive).toEqual({
      mostCommonOptions: ['Swerve'],
    });
  });

  it('lists a removed option after the current ones', () => {
    const changes = {
      options: ['Swerve', 'Other'],
      optionIds: ['swerve', 'other'],
    };

    expect(compileAnswers(DRIVE, ['Tank', 'Other'], changes)).toEqual({
      mostCommonOptions: ['Other', 'Tank'],
    });
  });

  it('lists an option once after it is removed and added again', () => {
    const optionIds = ['second-tank', 'swerve', 'other'];

    expect(compileAnswers(DRIVE, ['Tank'], {optionIds})).toEqual({
      mostCommonOptions: ['Tank'],
    });
  });

  it('takes the columns from the highest version, without text fields', () => {
    const textFields = [
      createField({type: 'shortText'}),
      createField({type: 'longText'}),
    ];
    const templates = [
      createTemplate([POINTS], 1),
      createTemplate([CLIMB, ...textFields, POINTS], 10),
      createTemplate([POINTS, CLIMB], 9),
    ];

    expect(getCompiledFields(templates).map(({id}) => id)).toEqual([
      'climb',
      'points',
    ]);
  });
});
