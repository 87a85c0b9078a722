import partition from 'lodash/partition';
import {ValidationError} from 'yup';

import {type FieldDef, getActiveFields} from './fieldTemplate';
import {
  ACTIVE_FIELD_LIMIT,
  getUniquenessKey,
  TEMPLATE_MESSAGES,
  TOTAL_FIELD_LIMIT,
} from './fieldTemplateSchema';

/** The keys of a field that do not depend on the other fields. */
export type FieldContent = Omit<FieldDef, 'order' | 'archived'>;

/** True when another active field has the label. */
export const isLabelTaken = (
  fields: FieldDef[],
  {id, label}: Pick<FieldDef, 'id' | 'label'>,
) =>
  getActiveFields(fields).some(
    field =>
      field.id !== id &&
      getUniquenessKey(field.label) === getUniquenessKey(label),
  );

const getActiveLimitMessage = (fields: FieldDef[]) =>
  getActiveFields(fields).length >= ACTIVE_FIELD_LIMIT
    ? `${TEMPLATE_MESSAGES.activeFieldLimit} Archive one first.`
    : null;

/** Names the limit that one more field would exceed, or returns null. */
export const getFieldLimitMessage = (fields: FieldDef[]) =>
  fields.length >= TOTAL_FIELD_LIMIT
    ? TEMPLATE_MESSAGES.totalFieldLimit
    : getActiveLimitMessage(fields);

const updateField = (
  fields: FieldDef[],
  fieldId: string,
  changes: Partial<FieldDef>,
) =>
  fields.map(field => (field.id === fieldId ? {...field, ...changes} : field));

/**
 * Updates the field with `content.id`, or appends a new one. Throws a
 * `ValidationError` when a new field exceeds a limit.
 */
export const upsertField = (fields: FieldDef[], content: FieldContent) => {
  if (fields.some(field => field.id === content.id)) {
    return updateField(fields, content.id, content);
  }
  const message = getFieldLimitMessage(fields);
  if (message) {
    throw new ValidationError(message);
  }
  return [...fields, {...content, order: fields.length, archived: false}];
};

export const removeField = (fields: FieldDef[], fieldId: string) =>
  fields.filter(field => field.id !== fieldId);

export const archiveField = (fields: FieldDef[], fieldId: string) =>
  updateField(fields, fieldId, {archived: true});

/** Throws a `ValidationError` when the label is taken, or at the active limit. */
export const restoreField = (fields: FieldDef[], field: FieldDef) => {
  const message = isLabelTaken(fields, field)
    ? 'An active field now has this label. Rename one of the two first.'
    : getActiveLimitMessage(fields);
  if (message) {
    throw new ValidationError(message);
  }
  return updateField(fields, field.id, {archived: false});
};

/**
 * `toIndex` is an index into the active fields. An archived field keeps its
 * `order`, so that it is restored to the same position.
 */
export const moveField = (
  fields: FieldDef[],
  fieldId: string,
  toIndex: number,
) => {
  const activeFields = getActiveFields(fields);
  const [movedFields, reorderedFields] = partition(activeFields, {id: fieldId});
  reorderedFields.splice(toIndex, 0, ...movedFields);
  return [
    ...reorderedFields.map((field, index) => ({
      ...field,
      order: (activeFields[index] ?? field).order,
    })),
    ...fields.filter(field => field.archived),
  ];
};
