import times from 'lodash/times';

import {FIELD_TYPES, isChoiceType} from '../../../src/domain/fieldTemplate';
import {
  fieldSchema,
  templateSubmissionSchema,
} from '../../../src/domain/fieldTemplateSchema';
import {createField, SCOUT_TEAM_ID} from '../../fakes/records';

const BOUND_MESSAGE = 'Enter a whole number from -99999 to 99999.';

/** Returns the messages by path. */
const getErrors = (schema, value) => {
  try {
    schema.validateSync(value, {abortEarly: false});
    return {};
  } catch (error) {
    return Object.fromEntries(
      error.inner.map(({path, message}) => [path, message]),
    );
  }
};

describe('fieldSchema', () => {
  const getFieldErrors = overrides =>
    getErrors(fieldSchema, {...createField(), ...overrides});
  const createChoice = options => createField({type: 'single', options});

  it.each(FIELD_TYPES)('accepts the type %s', type => {
    const options = isChoiceType(type) ? ['Low', 'High'] : [];

    expect(getFieldErrors(createField({type, options}))).toEqual({});
  });

  it.each([
    ['a label of 1 character', {label: 'x'}],
    ['a label of 60 characters between spaces', {label: ` ${'x'.repeat(60)} `}],
    ['2 options', createChoice(['a', 'b'])],
    ['20 options', createChoice(times(20, String))],
    ['an option of 60 characters', createChoice(['a', 'x'.repeat(60)])],
    ['min equal to max', {min: 5, max: 5}],
    ['min equal to the default max', {min: 999}],
    ['max equal to the default min', {max: 0}],
    ['the widest range', {min: -99999, max: 99999}],
  ])('accepts %s', (_, overrides) => {
    expect(getFieldErrors(overrides)).toEqual({});
  });

  it.each([
    ['a blank label', {label: ' '}, 'label', 'Enter a label.'],
    [
      'a label of 61 characters',
      {label: 'x'.repeat(61)},
      'label',
      'Use at most 60 characters.',
    ],
    ['1 option', createChoice(['a']), 'options', 'Give 2 to 20 options.'],
    [
      '21 options',
      createChoice(times(21, String)),
      'options',
      'Give 2 to 20 options.',
    ],
    [
      'a blank option',
      createChoice(['a', ' ']),
      'options[1]',
      'Enter the option, or remove it.',
    ],
    [
      'an option of 61 characters',
      createChoice(['x'.repeat(61), 'b']),
      'options[0]',
      'Use at most 60 characters.',
    ],
    [
      'min above max',
      {min: 6, max: 5},
      'min',
      "The minimum can't be above the maximum, 5.",
    ],
    [
      'min above the default max',
      {min: 1000},
      'min',
      "The minimum can't be above the maximum, 999.",
    ],
    [
      'max below the default min',
      {max: -1},
      'min',
      "The minimum can't be above the maximum, -1.",
    ],
    ['min below -99999', {min: -100000}, 'min', BOUND_MESSAGE],
    ['max above 99999', {max: 100000}, 'max', BOUND_MESSAGE],
    ['a fractional bound', {min: 2, max: 1.5}, 'max', BOUND_MESSAGE],
    ['a bound that is a string', {min: '1'}, 'min', BOUND_MESSAGE],
  ])('rejects %s with one message', (_, overrides, path, message) => {
    expect(getFieldErrors(overrides)).toEqual({[path]: message});
  });

  it.each([
    ['case and spaces', ['Tank', ' tank ']],
    ['Unicode normalization', ['Caf\u00E9', 'Cafe\u0301']],
  ])('rejects options that differ only in %s', (_, options) => {
    expect(getFieldErrors(createChoice(options))).toEqual({
      'options[1]': 'Another option already has this text.',
    });
  });

  it.each([
    ['an unknown type', 'type', {type: 'decimal'}],
    ['options on a counter', 'options', createField({options: ['a', 'b']})],
    ['null options', 'options', {options: null}],
    ['missing options', 'options', {options: undefined}],
    ['an option that is a number', 'options[1]', createChoice(['a', 2])],
    ['missing optionIds', 'optionIds', {optionIds: undefined}],
    [
      'too few optionIds',
      'optionIds',
      {...createChoice(['a', 'b']), optionIds: ['x']},
    ],
    [
      'duplicate optionIds',
      'optionIds',
      {...createChoice(['a', 'b']), optionIds: ['x', 'x']},
    ],
    ['a missing max', 'max', {max: undefined}],
  ])('rejects %s at the path %s', (_, path, overrides) => {
    expect(Object.keys(getFieldErrors(overrides))).toEqual([path]);
  });

  it('reports every invalid key at once', () => {
    const errors = getFieldErrors({...createChoice(['a', 'a', '']), label: ''});

    expect(Object.keys(errors).sort()).toEqual([
      'label',
      'options[1]',
      'options[2]',
    ]);
  });

  it('trims the label and the options', () => {
    const field = {...createChoice([' Low', 'High ']), label: ' Climb '};

    expect(fieldSchema.validateSync(field)).toMatchObject({
      label: 'Climb',
      options: ['Low', 'High'],
    });
  });
});

describe('templateSubmissionSchema', () => {
  const getSubmissionErrors = fields =>
    getErrors(templateSubmissionSchema, {
      id: 'submission-1',
      scoutTeamId: SCOUT_TEAM_ID,
      updatedAt: 1,
      fields,
    });

  const createFields = (activeCount: number, archivedCount = 0) =>
    times(activeCount + archivedCount, order =>
      createField({
        label: `Field ${order}`,
        order,
        archived: order >= activeCount,
      }),
    );

  it.each([
    ['1 active field', createFields(1)],
    ['100 active fields of 200', createFields(100, 100)],
    [
      "an archived field with an active field's label",
      [createField(), createField({archived: true})],
    ],
  ])('accepts %s', (_, fields) => {
    expect(getSubmissionErrors(fields)).toEqual({});
  });

  it.each([
    ['no field', [], 'A card needs at least one active field.'],
    [
      'only archived fields',
      createFields(0, 1),
      'A card needs at least one active field.',
    ],
    [
      '101 active fields',
      createFields(101),
      'A card can have at most 100 active fields.',
    ],
    [
      '201 fields',
      createFields(1, 200),
      'A card can have at most 200 fields, archived ones included.',
    ],
    [
      'labels that differ only in case and spaces',
      [createField({label: 'Climb'}), createField({label: 'CLIMB '})],
      'Another field already has this label.',
    ],
    [
      'a duplicate id',
      [createField({id: 'a'}), createField({id: 'a', label: 'Climb'})],
      'must have unique ids',
    ],
  ])('rejects %s', (_, fields, message) => {
    expect(getSubmissionErrors(fields)).toEqual({fields: message});
  });

  it.each([
    ['fields', undefined],
    ['fields[0]', [null]],
    ['fields[1].min', [createField(), createField({min: 2, max: 1})]],
    [
      'fields[0].options[1]',
      [createField({type: 'multi', options: ['a', 'A']})],
    ],
  ])('names the invalid parameter %s', (path, fields) => {
    expect(Object.keys(getSubmissionErrors(fields))).toEqual([path]);
  });
});
