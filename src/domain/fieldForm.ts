import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import zipObject from 'lodash/zipObject';
import {v4 as generateUuid} from 'uuid';
import {ValidationError} from 'yup';

import {parseCounterText} from './counterAnswer';
import {type FieldDef, isChoiceType} from './fieldTemplate';
import {
  fieldSchema,
  OPTION_COUNT_RANGE,
  TEMPLATE_MESSAGES,
} from './fieldTemplateSchema';
import {type FieldContent, isLabelTaken} from './templateEdits';

/** A field as it is typed. A change of `type` keeps the other types' input. */
export interface FieldFormValues extends Pick<
  FieldDef,
  'id' | 'label' | 'type' | 'required' | 'optionIds'
> {
  /** By option id. A new option has no entry. */
  optionTexts: Record<string, string>;
  min: string;
  max: string;
}

/** Messages by path in `FieldDef`, such as `label` or `options[2]`. */
export type FieldFormErrors = Record<string, string | undefined>;

const fieldContentSchema = fieldSchema.omit(['order', 'archived']);

export const createFieldFormValues = (field?: FieldDef): FieldFormValues => ({
  id: field?.id ?? generateUuid(),
  label: field?.label ?? '',
  type: field?.type ?? 'counter',
  required: field?.required ?? false,
  optionIds: field?.optionIds.length
    ? field.optionIds
    : times(OPTION_COUNT_RANGE.min, () => generateUuid()),
  optionTexts: field ? zipObject(field.optionIds, field.options) : {},
  min: String(field?.min ?? ''),
  max: String(field?.max ?? ''),
});

/** Drops the input that `type` does not use. Throws a `ValidationError`. */
export const parseFieldForm = ({
  optionTexts,
  ...values
}: FieldFormValues): FieldContent => {
  const optionIds = isChoiceType(values.type) ? values.optionIds : [];
  const parseBound = (text: string) =>
    values.type === 'counter' ? (parseCounterText(text) ?? null) : null;

  return fieldContentSchema.validateSync(
    {
      ...values,
      options: optionIds.map(optionId => optionTexts[optionId] ?? ''),
      optionIds,
      min: parseBound(values.min),
      max: parseBound(values.max),
    },
    {abortEarly: false},
  );
};

const getSchemaErrors = (values: FieldFormValues): FieldFormErrors => {
  try {
    parseFieldForm(values);
    return {};
  } catch (error) {
    if (error instanceof ValidationError) {
      return mapValues(keyBy(error.inner, 'path'), 'message');
    }
    throw error;
  }
};

/** `fields` are the template's fields, with or without the edited one. */
export const validateFieldForm = (
  values: FieldFormValues,
  fields: FieldDef[],
): FieldFormErrors => {
  const errors = getSchemaErrors(values);
  const isArchived = fields.some(
    ({id, archived}) => id === values.id && archived,
  );
  return !isArchived && isLabelTaken(fields, values)
    ? {...errors, label: TEMPLATE_MESSAGES.duplicateLabel}
    : errors;
};
