import {
  hasChangedFieldType,
  mergeTemplateFields,
} from '../../../src/domain/templateMerge';
import {createField} from '../../fakes/records';

const createFields = (labels: string[]) =>
  labels.map((label, order) => createField({label, order}));

const mergeLabels = (previousLabels: string[], submittedLabels: string[]) =>
  mergeTemplateFields(
    createFields(previousLabels),
    createFields(submittedLabels),
  ).map(({label}) => label);

describe('mergeTemplateFields', () => {
  it('prefers the submitted version of a published field', () => {
    const field = createField({label: 'Auto points'});
    const editedField = {...field, label: 'Autonomous', required: true};

    expect(mergeTemplateFields([field], [editedField])).toEqual([editedField]);
  });

  it('appends the published fields that the submission lacks', () => {
    const copiedField = createField({
      label: 'Climb',
      type: 'boolean',
      required: true,
    });
    const submittedField = createField({label: 'Cycles'});

    expect(mergeTemplateFields([copiedField], [submittedField])).toEqual([
      submittedField,
      {...copiedField, order: 1},
    ]);
  });

  it('sorts by order and renumbers from 0', () => {
    const fields = mergeTemplateFields(
      [
        createField({label: 'D', order: 1}),
        createField({label: 'C', order: 0}),
      ],
      [
        createField({label: 'B', order: 9}),
        createField({label: 'A', order: 4}),
      ],
    );

    expect(fields.map(({label, order}) => `${order}:${label}`)).toEqual([
      '0:A',
      '1:B',
      '2:C',
      '3:D',
    ]);
  });

  it('suffixes a copied label that the submission uses in any letter case', () => {
    expect(mergeLabels(['Climb'], ['CLIMB'])).toEqual(['CLIMB', 'Climb (2)']);
  });

  it('skips a suffix that a submitted field uses', () => {
    expect(mergeLabels(['Climb'], ['Climb', 'Climb (2)'])).toEqual([
      'Climb',
      'Climb (2)',
      'Climb (3)',
    ]);
  });

  it('skips a suffix that another copied field uses', () => {
    expect(mergeLabels(['Climb', 'Climb (2)'], ['Climb'])).toEqual([
      'Climb',
      'Climb (3)',
      'Climb (2)',
    ]);
  });

  it('keeps suffixed labels unique and within 60 characters', () => {
    const prefix = 'x'.repeat(56);
    const labels = [`${prefix}left`, `${prefix}rear`];

    expect(mergeLabels(labels, labels)).toEqual([
      ...labels,
      `${prefix} (2)`,
      `${prefix} (3)`,
    ]);
  });

  it('does not split a surrogate pair when it truncates', () => {
    const prefix = 'x'.repeat(55);
    const label = `${prefix}🤖`;

    expect(mergeLabels([label], [label])).toEqual([label, `${prefix} (2)`]);
  });

  it.each([
    ['copied', true],
    ['submitted', false],
  ])(
    'keeps equal labels when the %s field is archived',
    (_, isCopyArchived) => {
      const fields = mergeTemplateFields(
        [createField({label: 'Climb', archived: isCopyArchived})],
        [createField({label: 'Climb', archived: !isCopyArchived})],
      );

      expect(fields).toMatchObject([{label: 'Climb'}, {label: 'Climb'}]);
    },
  );
});

describe('hasChangedFieldType', () => {
  const field = createField({label: 'Climb'});

  it('is true when a published id has another type', () => {
    expect(hasChangedFieldType([field], [{...field, type: 'rating'}])).toBe(
      true,
    );
  });

  it('is false when a new id reuses a label with another type', () => {
    const fields = [
      {...field, archived: true},
      createField({label: 'Climb', type: 'rating'}),
    ];

    expect(hasChangedFieldType([field], fields)).toBe(false);
  });
});
