import {array, mixed, object, type ObjectSchema} from 'yup';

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

/** Ignores blank keys, which have their own message. */
const findDuplicateIndex = (keys: string[]) =>
  keys.findIndex((key, index) => key !== '' && keys.indexOf(key) < index);

const hasDuplicates = (keys: string[]) => findDuplicateIndex(keys) >= 0;

// Each constraint of a field is a test on one key, so that a form gets the
// messages of all its inputs at once.

const counterBoundSchema = createIntegerSchema(
  -COUNTER_BOUND_LIMIT,
  COUNTER_BOUND_LIMIT,
).nullable();

const minSchema = counterBoundSchema.when('max', ([max]: unknown[], schema) =>
  schema.test((min, {createError}) => {
    if (
      !counterBoundSchema.isValidSync(min) ||
      !counterBoundSchema.isValidSync(max)
    ) {
      return true;
    }
    const range = getCounterRange({min, max});
    const message = `The minimum can't be above the maximum, ${range.max}.`;
    return range.min <= range.max || createError({message});
  }),
);

const optionsSchema = array(
  createTextSchema(OPTION_MAX_LENGTH).required(
    'Enter the option, or remove it.',
  ),
)
  .required()
  .when('type', {
    is: isChoiceType,
    then: schema =>
      schema
        .min(OPTION_COUNT_RANGE.min, TEMPLATE_MESSAGES.optionCount)
        .max(OPTION_COUNT_RANGE.max, TEMPLATE_MESSAGES.optionCount),
    otherwise: schema =>
      schema.max(0, 'must be empty unless type is single or multi'),
  })
  // Yup runs an array's tests before it has validated the elements.
  .test((options: unknown[], {path, createError}) => {
    const duplicateIndex = findDuplicateIndex(
      options.map(option =>
        typeof option === 'string' ? getUniquenessKey(option) : '',
      ),
    );
    return (
      duplicateIndex < 0 ||
      createError({
        path: `${path}[${duplicateIndex}]`,
        message: TEMPLATE_MESSAGES.duplicateOption,
      })
    );
  });

const optionIdsSchema = array(idSchema)
  .required()
  .when('options', ([options]: unknown[], schema) =>
    schema.test(
      'parallel',
      'must hold one unique id per option',
      optionIds =>
        !Array.isArray(options) ||
        (optionIds.length === options.length && !hasDuplicates(optionIds)),
    ),
  );

export const fieldSchema: ObjectSchema<FieldDef> = object({
  id: idSchema,
  label: createTextSchema(LABEL_MAX_LENGTH).required('Enter a label.'),
  type: mixed<FieldType>().oneOf(FIELD_TYPES).required(),
  options: optionsSchema,
  optionIds: optionIdsSchema,
  required: booleanSchema,
  min: minSchema,
  max: counterBoundSchema,
  order: createIntegerSchema(0, TOTAL_FIELD_LIMIT),
  archived: booleanSchema,
});

/** Returns the message of a broken constraint that spans several fields. */
const findTemplateViolation = (fields: FieldDef[]) => {
  const activeFields = getActiveFields(fields);
  if (activeFields.length === 0) {
    return TEMPLATE_MESSAGES.noActiveField;
  }
  if (activeFields.length > ACTIVE_FIELD_LIMIT) {
    return TEMPLATE_MESSAGES.activeFieldLimit;
  }
  if (hasDuplicates(fields.map(field => field.id))) {
    return 'must have unique ids';
  }
  if (hasDuplicates(activeFields.map(field => getUniquenessKey(field.label)))) {
    return TEMPLATE_MESSAGES.duplicateLabel;
  }
  return null;
};

const fieldListSchema = array(fieldSchema)
  .max(TOTAL_FIELD_LIMIT, TEMPLATE_MESSAGES.totalFieldLimit)
  .required();

export const templateSubmissionSchema: ObjectSchema<TemplateSubmission> =
  object({
    ...workspaceRecordShape,
    fields: fieldListSchema.test((fields, {createError}) => {
      const message =
        fieldListSchema.isValidSync(fields) && findTemplateViolation(fields);
      return !message || createError({message});
    }),
  });
