import omit from 'lodash/omit';

import {
  createFieldFormValues,
  parseFieldForm,
  validateFieldForm,
} from '../../../src/domain/fieldForm';
import {createField} from '../../fakes/records';

const COUNTER = createField({label: 'Auto points', min: 0, max: 50});
const CHOICE = createField({
  label: 'Drivetrain',
  type: 'single',
  options: ['Swerve', 'Tank'],
});

const createValues = (field, changes = {}) => ({
  ...createFieldFormValues(field),
  ...changes,
});

describe('parseFieldForm', () => {
  it.each([COUNTER, CHOICE])(
    'returns an untouched $type field unchanged',
    field => {
      expect(parseFieldForm(createValues(field))).toStrictEqual(
        omit(field, 'order', 'archived'),
      );
    },
  );

  it.each([
    ['', null],
    [' ', null],
    ['-5', -5],
    [' 007 ', 7],
    ['-0', 0],
  ])('parses the bound "%s" as %s', (min, expectedMin) => {
    expect(parseFieldForm(createValues(COUNTER, {min})).min).toBe(expectedMin);
  });

  it('drops the bounds of a field that is no longer a counter', () => {
    const values = createValues(COUNTER, {type: 'rating', min: 'abc'});

    expect(parseFieldForm(values)).toMatchObject({min: null, max: null});
  });

  it('drops the options of a field that is no longer a choice', () => {
    const values = createValues(CHOICE, {type: 'boolean'});

    expect(parseFieldForm(values)).toMatchObject({options: [], optionIds: []});
  });
});

describe('validateFieldForm', () => {
  it.each(['1.5', '1e3', '-', 'ten'])('rejects the bound "%s"', max => {
    expect(validateFieldForm(createValues(COUNTER, {max}), [])).toEqual({
      max: 'Enter a whole number from -99999 to 99999.',
    });
  });

  it('reports blank options as blank, not as duplicates', () => {
    expect(
      validateFieldForm(createValues(COUNTER, {type: 'multi'}), []),
    ).toEqual({
      'options[0]': 'Enter the option, or remove it.',
      'options[1]': 'Enter the option, or remove it.',
    });
  });

  it("rejects another active field's label", () => {
    const values = createValues(COUNTER, {label: ' drivetrain'});

    expect(validateFieldForm(values, [COUNTER, CHOICE])).toEqual({
      label: 'Another field already has this label.',
    });
  });

  it.each([
    ['the field itself', [COUNTER]],
    ['an archived field', [{...COUNTER, id: 'other', archived: true}]],
    [
      'an active field, while it is archived itself',
      [
        {...COUNTER, archived: true},
        {...COUNTER, id: 'other'},
      ],
    ],
  ])('accepts the label of %s', (_, fields) => {
    expect(validateFieldForm(createValues(COUNTER), fields)).toEqual({});
  });
});
