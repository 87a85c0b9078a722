import omit from 'lodash/omit';
import times from 'lodash/times';

import {FIELD_TYPES, getActiveFields} from '../../../src/domain/fieldTemplate';
import {templateSubmissionSchema} from '../../../src/domain/fieldTemplateSchema';
import {createStarterFields} from '../../../src/domain/starterFields';
import {
  getFieldLimitMessage,
  moveField,
  restoreField,
  upsertField,
} from '../../../src/domain/templateEdits';
import {createField} from '../../fakes/records';

const createFields = (ids: string[], archivedIds: string[] = []) =>
  ids.map((id, order) =>
    createField({id, label: id, order, archived: archivedIds.includes(id)}),
  );

const getActiveIds = fields => getActiveFields(fields).map(field => field.id);

describe('moveField', () => {
  it.each([
    ['a', 2, ['b', 'c', 'a']],
    ['c', 0, ['c', 'a', 'b']],
    ['b', 1, ['a', 'b', 'c']],
    ['unknown', 0, ['a', 'b', 'c']],
  ])('moves %s to active index %d', (fieldId, toIndex, expectedIds) => {
    const fields = createFields(['a', 'old', 'b', 'c'], ['old']);

    expect(getActiveIds(moveField(fields, fieldId, toIndex))).toEqual(
      expectedIds,
    );
  });

  it("keeps an archived field's position", () => {
    const fields = createFields(['a', 'old', 'b'], ['old']);

    const restoredFields = restoreField(moveField(fields, 'a', 1), fields[1]);

    expect(getActiveIds(restoredFields)).toEqual(['b', 'old', 'a']);
  });
});

describe('upsertField', () => {
  const createContent = overrides =>
    omit(createField(overrides), 'order', 'archived');

  it('appends a new field', () => {
    const fields = upsertField(
      createFields(['a', 'b']),
      createContent({id: 'c'}),
    );

    expect(getActiveIds(fields)).toEqual(['a', 'b', 'c']);
  });

  it('keeps order and archived when it updates a field', () => {
    const fields = upsertField(
      createFields(['a', 'b'], ['b']),
      createContent({id: 'b', label: 'Renamed'}),
    );

    expect(fields[1]).toMatchObject({
      label: 'Renamed',
      order: 1,
      archived: true,
    });
  });

  it('rejects a new field at the active limit', () => {
    expect(() =>
      upsertField(createFields(times(100, String)), createContent({})),
    ).toThrow('at most 100 active fields');
  });

  it('updates a field at the active limit', () => {
    const fields = upsertField(
      createFields(times(100, String)),
      createContent({id: '0', label: 'Renamed'}),
    );

    expect(fields[0].label).toBe('Renamed');
  });
});

describe('getFieldLimitMessage', () => {
  it('returns null for 99 active fields of 199', () => {
    expect(
      getFieldLimitMessage(
        createFields(times(199, String), times(100, String)),
      ),
    ).toBeNull();
  });

  it('names the total limit at 200 fields', () => {
    expect(
      getFieldLimitMessage(
        createFields(times(200, String), times(150, String)),
      ),
    ).toMatch('at most 200 fields');
  });
});

describe('restoreField', () => {
  it('rejects a label that an active field has in another case', () => {
    const field = createField({label: 'CLIMB', archived: true});

    expect(() =>
      restoreField([field, ...createFields(['climb'])], field),
    ).toThrow('An active field now has this label.');
  });

  it('restores the 100th active field', () => {
    const fields = createFields(times(100, String), ['0']);

    expect(getActiveIds(restoreField(fields, fields[0]))).toHaveLength(100);
  });

  it('rejects the 101st active field', () => {
    const fields = createFields(times(101, String), ['0']);

    expect(() => restoreField(fields, fields[0])).toThrow(
      'at most 100 active fields',
    );
  });
});

describe('createStarterFields', () => {
  it('returns fields that can be published unchanged', () => {
    const fields = createStarterFields();

    expect(templateSubmissionSchema.validateSyncAt('fields', {fields})).toEqual(
      fields,
    );
  });

  it('includes every type', () => {
    expect(new Set(createStarterFields().map(field => field.type))).toEqual(
      new Set(FIELD_TYPES),
    );
  });
});
