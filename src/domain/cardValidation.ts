import {array, boolean, type Schema, string, ValidationError} from 'yup';

import {
  type FieldDef,
  getActiveFields,
  getCounterRange,
  RATING_RANGE,
  TEXT_MAX_LENGTH,
} from './fieldTemplate';
import {createIntegerSchema, createTextSchema} from './schemaPrimitives';
import type {Answer, CardValues} from './scoutCard';

/** 0 and false are answers. Whitespace and an empty selection are not. */
export const isAnswered = (
  answer: Answer | null | undefined,
): answer is Answer => {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  if (Array.isArray(answer)) {
    return answer.length > 0;
  }
  return answer !== undefined && answer !== null;
};

/** Returns `values` as a card stores them: trimmed, without blank answers. */
export const normalizeCardValues = (values: CardValues): CardValues =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, answer]) => isAnswered(answer))
      .map(([fieldId, answer]) => [
        fieldId,
        typeof answer === 'string' ? answer.trim() : answer,
      ]),
  );

const createOptionSchema = (field: FieldDef, message: string) =>
  string()
    .strict()
    .typeError(message)
    .oneOf(field.options, message)
    .required(message);

const createAnswerSchema = (field: FieldDef): Schema<unknown> => {
  switch (field.type) {
    case 'counter': {
      const {min, max} = getCounterRange(field);
      return createIntegerSchema(min, max);
    }
    case 'rating': {
      const {min, max} = RATING_RANGE;
      return createIntegerSchema(min, max, `Choose ${min} to ${max} stars.`);
    }
    case 'boolean': {
      const message = 'Choose Yes or No.';
      return boolean().strict().typeError(message).required(message);
    }
    case 'single':
      return createOptionSchema(field, 'Choose one of the options.');
    case 'multi': {
      const message = 'Choose at least one of the options.';
      return array(createOptionSchema(field, message))
        .strict()
        .typeError(message)
        .required(message);
    }
    case 'shortText':
    case 'longText': {
      const message = 'Write an answer.';
      return createTextSchema(TEXT_MAX_LENGTH[field.type])
        .typeError(message)
        .required(message);
    }
  }
};

/** Returns the message to show beside `field`, or null for a valid `answer`. */
export const validateAnswer = (field: FieldDef, answer: Answer | undefined) => {
  if (!isAnswered(answer) && !field.required) {
    return null;
  }
  try {
    createAnswerSchema(field).validateSync(
      isAnswered(answer) ? answer : undefined,
    );
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.message;
    }
    throw error;
  }
};

/** Returns the message of each invalid active field, by field id. */
export const validateCardValues = (fields: FieldDef[], values: CardValues) => {
  const messages: Record<string, string> = {};
  for (const field of getActiveFields(fields)) {
    const message = validateAnswer(field, values[field.id]);
    if (message) {
      messages[field.id] = message;
    }
  }
  return messages;
};

export const countAnswers = (fields: FieldDef[], values: CardValues) =>
  fields.filter(field => isAnswered(values[field.id])).length;
