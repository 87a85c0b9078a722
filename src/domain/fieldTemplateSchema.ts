import {array, mixed, object, type ObjectSchema, ValidationError} from 'yup';

import {
  FIELD_TYPES,
  type FieldDef,
  type FieldType,
  getActiveFields,
  getCounterRange,
  isChoiceType,
  type TemplateSubmission,
} from './fieldTemplate';
import {
  booleanSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
} from './schemaPrimitives';
import {workspaceRecordShape} from './workspaceRecord';

export const ACTIVE_FIELD_LIMIT = 100;
export const TOTAL_FIELD_LIMIT = 200;
export const LABEL_MAX_LENGTH = 60;
export const OPTION_MAX_LENGTH = 60;
export const OPTION_COUNT_RANGE = {min: 2, max: 20};
const COUNTER_BOUND_LIMIT = 99999;

export const TEMPLATE_MESSAGES = {
  activeFieldLimit: `A card can have at most ${ACTIVE_FIELD_LIMIT} active fields.`,
  totalFieldLimit: `A card can have at most ${TOTAL_FIELD_LIMIT} fields, archived ones included.`,
  noActiveField: 'A card needs at least one active field.',
  duplicateLabel: 'Another field already has this label.',
  duplicateOption: 'Another option already has this text.',
  optionCount: `Give ${OPTION_COUNT_RANGE.min} to ${OPTION_COUNT_RANGE.max} options.`,
};

/** Labels or options with the same key are duplicates. */
export const getUniquenessKey = (text: string) =>
  text.trim().normalize().toLowerCase();

const findDuplicateIndex = (keys: string[]) =>
  keys.findIndex((key, index) => keys.indexOf(key) < index);

/** A broken constraint; `path` is relative to the value under validation. */
interface Violation {
  path: string;
  message: string;
}

const findFieldViolation = (field: FieldDef): Violation | null => {
  const {options, optionIds} = field;
  const {min, max} = getCounterRange(field);
  if (min > max) {
    return {
      path: 'min',
      message: `The minimum can't be above the maximum, ${max}.`,
    };
  }
  if (!isChoiceType(field.type) && options.length > 0) {
    return {path: 'options', message: `must be empty for type ${field.type}`};
  }
  if (
    isChoiceType(field.type) &&
    (options.length < OPTION_COUNT_RANGE.min ||
      options.length > OPTION_COUNT_RANGE.max)
  ) {
    return {path: 'options', message: TEMPLATE_MESSAGES.optionCount};
  }
  const duplicateIndex = findDuplicateIndex(options.map(getUniquenessKey));
  if (duplicateIndex >= 0) {
    return {
      path: `options[${duplicateIndex}]`,
      message: TEMPLATE_MESSAGES.duplicateOption,
    };
  }
  if (
    optionIds.length !== options.length ||
    findDuplicateIndex(optionIds) >= 0
  ) {
    return {path: 'optionIds', message: 'must hold one unique id per option'};
  }
  return null;
};

const findTemplateViolation = ({
  fields,
}: TemplateSubmission): Violation | null => {
  const activeFields = getActiveFields(fields);
  if (activeFields.length === 0) {
    return {path: 'fields', message: TEMPLATE_MESSAGES.noActiveField};
  }
  if (activeFields.length > ACTIVE_FIELD_LIMIT) {
    return {path: 'fields', message: TEMPLATE_MESSAGES.activeFieldLimit};
  }
  if (findDuplicateIndex(fields.map(field => field.id)) >= 0) {
    return {path: 'fields', message: 'must have unique ids'};
  }
  const labelKeys = activeFields.map(field => getUniquenessKey(field.label));
  if (findDuplicateIndex(labelKeys) >= 0) {
    return {path: 'fields', message: TEMPLATE_MESSAGES.duplicateLabel};
  }
  return null;
};

/**
 * Adds a constraint that spans several keys. Yup runs an object's tests even
 * when its keys are invalid, so `findViolation` is skipped in that case.
 */
const addConstraint = <Value extends object>(
  schema: ObjectSchema<Value>,
  findViolation: (value: Value) => Violation | null,
) =>
  schema.test((value, {path}) => {
    const violation =
      schema.isValidSync(value) && findViolation(value as Value);
    if (!violation) {
      return true;
    }
    const violationPath = path ? `${path}.${violation.path}` : violation.path;
    return new ValidationError(violation.message, value, violationPath);
  });

const counterBoundSchema = createIntegerSchema(
  -COUNTER_BOUND_LIMIT,
  COUNTER_BOUND_LIMIT,
).nullable();

export const fieldSchema = addConstraint<FieldDef>(
  object({
    id: idSchema,
    label: createTextSchema(LABEL_MAX_LENGTH).required('Enter a label.'),
    type: mixed<FieldType>().oneOf(FIELD_TYPES).required(),
    options: array(
      createTextSchema(OPTION_MAX_LENGTH).required(
        'Enter the option, or remove it.',
      ),
    ).required(),
    optionIds: array(idSchema).required(),
    required: booleanSchema,
    min: counterBoundSchema,
    max: counterBoundSchema,
    order: createIntegerSchema(0, TOTAL_FIELD_LIMIT),
    archived: booleanSchema,
  }),
  findFieldViolation,
);

export const templateSubmissionSchema = addConstraint<TemplateSubmission>(
  object({
    ...workspaceRecordShape,
    fields: array(fieldSchema)
      .max(TOTAL_FIELD_LIMIT, TEMPLATE_MESSAGES.totalFieldLimit)
      .required(),
  }),
  findTemplateViolation,
);
