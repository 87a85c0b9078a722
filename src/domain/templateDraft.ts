import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import type {FieldDef} from './fieldTemplate';
import {mergeTemplateFields} from './templateMerge';

/** An admin's unpublished edits. */
export interface TemplateDraft {
  scoutTeamId: string;
  fields: FieldDef[];
  /** The fields that this admin added or changed. A move is not a change. */
  editedFieldIds: string[];
}

/** Returns null when `editedFields` changes nothing in `baseFields`. */
export const createTemplateDraft = (
  scoutTeamId: string,
  baseFields: FieldDef[],
  editedFields: FieldDef[],
): TemplateDraft | null => {
  const fields = mergeTemplateFields(baseFields, editedFields);
  if (isEqual(fields, baseFields)) {
    return null;
  }
  const baseFieldsById = keyBy(baseFields, 'id');
  const editedFieldIds = fields
    .filter(
      field =>
        !isEqual(field, {...baseFieldsById[field.id], order: field.order}),
    )
    .map(field => field.id);
  return {scoutTeamId, fields, editedFieldIds};
};

/**
 * An unedited field takes only its `order` from `draft`, so that publishing
 * keeps what another admin has changed since the draft was stored.
 */
export const applyTemplateDraft = (
  baseFields: FieldDef[],
  draft: TemplateDraft,
) => {
  const baseFieldsById = keyBy(baseFields, 'id');
  const fields = draft.fields.map(field =>
    draft.editedFieldIds.includes(field.id)
      ? field
      : {...(baseFieldsById[field.id] ?? field), order: field.order},
  );
  return mergeTemplateFields(baseFields, fields);
};
