import {boolean, number, string} from 'yup';

// Forms and functions share these schemas. A message that a form can show is
// written for users; the functions prefix it with the parameter's path.

/** Trims a string, and rejects any other type instead of converting it. */
export const trimmedStringSchema = string().transform(
  (_castValue, originalValue: unknown) =>
    typeof originalValue === 'string' ? originalValue.trim() : originalValue,
);

export const createIntegerSchema = (
  min: number,
  max: number,
  message = `Enter a whole number from ${min} to ${max}.`,
) =>
  number()
    .strict()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .required(message);

export const booleanSchema = boolean().strict().required();

/** Integer milliseconds since the epoch. */
export const timestampSchema = createIntegerSchema(0, Date.UTC(9999, 0));

/** Safe as one segment of a document path or a file name. */
export const idSchema = trimmedStringSchema
  .matches(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/)
  .required();

export const getMaxLengthMessage = (maxLength: number) =>
  `Use at most ${maxLength} characters.`;

export const createTextSchema = (maxLength: number) =>
  trimmedStringSchema.max(maxLength, getMaxLengthMessage(maxLength));
