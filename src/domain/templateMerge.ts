import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';

import {type FieldDef, getActiveFields} from './fieldTemplate';
import {getUniquenessKey, LABEL_MAX_LENGTH} from './fieldTemplateSchema';

// Truncation can leave the first half of a surrogate pair, such as an emoji's.
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const getActiveLabelKeys = (fields: FieldDef[]) =>
  new Set(getActiveFields(fields).map(({label}) => getUniquenessKey(label)));

const appendSuffix = (label: string, suffix: string) =>
  label
    .slice(0, LABEL_MAX_LENGTH - suffix.length)
    .replace(TRAILING_HIGH_SURROGATE, '') + suffix;

const createUniqueLabel = (label: string, usedKeys: Set<string>) => {
  let candidate = label;
  for (let number = 2; usedKeys.has(getUniquenessKey(candidate)); number++) {
    candidate = appendSuffix(label, ` (${number})`);
  }
  return candidate;
};

/** Adds a suffix to each active field whose label the submission also uses. */
const renameDuplicates = (
  copiedFields: FieldDef[],
  submittedFields: FieldDef[],
) => {
  const submittedKeys = getActiveLabelKeys(submittedFields);
  const usedKeys = getActiveLabelKeys([...submittedFields, ...copiedFields]);
  return copiedFields.map(field => {
    if (field.archived || !submittedKeys.has(getUniquenessKey(field.label))) {
      return field;
    }
    const label = createUniqueLabel(field.label, usedKeys);
    usedKeys.add(getUniquenessKey(label));
    return {...field, label};
  });
};

/**
 * Returns the fields of the next template version. A published field that the
 * submission lacks is appended, so that concurrent publishes lose no field.
 */
export const mergeTemplateFields = (
  previousFields: FieldDef[],
  submittedFields: FieldDef[],
): FieldDef[] => {
  const copiedFields = differenceBy(previousFields, submittedFields, 'id');
  return [
    ...sortBy(submittedFields, 'order'),
    ...renameDuplicates(sortBy(copiedFields, 'order'), submittedFields),
  ].map((field, order) => ({...field, order}));
};

export const hasChangedFieldType = (
  previousFields: FieldDef[],
  submittedFields: FieldDef[],
) =>
  submittedFields.some(({id, type}) =>
    previousFields.some(field => field.id === id && field.type !== type),
  );
