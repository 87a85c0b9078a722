import {
  normalizeCardValues,
  validateAnswer,
  validateCardValues,
} from '../../../src/domain/cardValidation';
import {FIELD_TYPES} from '../../../src/domain/fieldTemplate';
import {createField} from '../../fakes/records';

const OPTIONS = ['Swerve', 'Tank'];

describe('a required field', () => {
  it.each([
    ['counter', 'Enter a whole number from 0 to 999.'],
    ['boolean', 'Choose Yes or No.'],
    ['single', 'Choose one of the options.'],
    ['multi', 'Choose at least one of the options.'],
    ['shortText', 'Write an answer.'],
    ['longText', 'Write an answer.'],
    ['rating', 'Choose 1 to 5 stars.'],
  ])('rejects an unanswered %s', (type, expectedMessage) => {
    expect(validateAnswer(createField({type, required: true}), undefined)).toBe(
      expectedMessage,
    );
  });

  it('accepts 0', () => {
    expect(
      validateAnswer(createField({type: 'counter', required: true}), 0),
    ).toBeNull();
  });

  it('accepts No', () => {
    expect(
      validateAnswer(createField({type: 'boolean', required: true}), false),
    ).toBeNull();
  });

  it('rejects whitespace', () => {
    expect(
      validateAnswer(createField({type: 'longText', required: true}), ' \n\t'),
    ).toBe('Write an answer.');
  });

  it('rejects an empty multi choice', () => {
    expect(
      validateAnswer(
        createField({type: 'multi', options: OPTIONS, required: true}),
        [],
      ),
    ).toBe('Choose at least one of the options.');
  });
});

describe('an optional field', () => {
  it.each(FIELD_TYPES)('accepts an unanswered %s', type => {
    expect(validateAnswer(createField({type}), undefined)).toBeNull();
  });
});

describe.each([
  {
    name: 'a counter with the default range',
    field: {type: 'counter'},
    validAnswers: [0, 999],
    invalidAnswers: [-1, 1000, 1.5, '1.5', '12'],
    message: 'Enter a whole number from 0 to 999.',
  },
  {
    name: 'a counter from -5 to 50',
    field: {type: 'counter', min: -5, max: 50},
    validAnswers: [-5, 50],
    invalidAnswers: [-6, 51],
    message: 'Enter a whole number from -5 to 50.',
  },
  {
    name: 'a rating',
    field: {type: 'rating'},
    validAnswers: [1, 5],
    invalidAnswers: [0, 6, 2.5],
    message: 'Choose 1 to 5 stars.',
  },
  {
    name: 'a yes/no field',
    field: {type: 'boolean'},
    validAnswers: [true, false],
    invalidAnswers: ['true', 1],
    message: 'Choose Yes or No.',
  },
  {
    name: 'a single choice',
    field: {type: 'single', options: OPTIONS},
    validAnswers: ['Tank'],
    invalidAnswers: ['Mecanum', 'tank', ['Tank']],
    message: 'Choose one of the options.',
  },
  {
    name: 'a multi choice',
    field: {type: 'multi', options: OPTIONS},
    validAnswers: [['Tank'], OPTIONS],
    invalidAnswers: [['Tank', 'Mecanum'], 'Tank'],
    message: 'Choose at least one of the options.',
  },
])('$name', ({field, validAnswers, invalidAnswers, message}) => {
  it.each(validAnswers.map(answer => [answer]))('accepts %j', answer => {
    expect(validateAnswer(createField(field), answer)).toBeNull();
  });

  it.each(invalidAnswers.map(answer => [answer]))('rejects %j', answer => {
    expect(validateAnswer(createField(field), answer)).toBe(message);
  });
});

describe.each([
  ['shortText', 120],
  ['longText', 2000],
])('%s', (type, maxLength) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(
      validateAnswer(createField({type}), 'x'.repeat(maxLength)),
    ).toBeNull();
  });

  it(`rejects ${maxLength + 1} characters`, () => {
    expect(validateAnswer(createField({type}), 'x'.repeat(maxLength + 1))).toBe(
      `Use at most ${maxLength} characters.`,
    );
  });
});

describe('validateCardValues', () => {
  it('returns a message for every invalid field', () => {
    const fields = [
      createField({id: 'points', max: 50}),
      createField({id: 'cycles'}),
      createField({id: 'climb', type: 'boolean', required: true}),
    ];

    expect(validateCardValues(fields, {points: 51, cycles: 3})).toEqual({
      points: 'Enter a whole number from 0 to 50.',
      climb: 'Choose Yes or No.',
    });
  });

  it('never requires an archived field', () => {
    expect(
      validateCardValues([createField({required: true, archived: true})], {}),
    ).toEqual({});
  });
});

describe('normalizeCardValues', () => {
  it('drops blank answers and keeps 0 and false', () => {
    expect(
      normalizeCardValues({notes: ' ', zones: [], points: 0, climb: false}),
    ).toEqual({points: 0, climb: false});
  });

  it('trims text', () => {
    expect(normalizeCardValues({notes: ' fast\n'})).toEqual({notes: 'fast'});
  });
});
