import isPlainObject from 'lodash/isPlainObject';
import {mixed, object, type ObjectSchema} from 'yup';

import {teamNumberSchema} from './directory';
import {TEXT_MAX_LENGTH} from './fieldTemplate';
import {
  OPTION_COUNT_RANGE,
  OPTION_MAX_LENGTH,
  TOTAL_FIELD_LIMIT,
} from './fieldTemplateSchema';
import {
  booleanSchema,
  createIntegerSchema,
  idSchema,
  timestampSchema,
} from './schemaPrimitives';
import {type WorkspaceRecord, workspaceRecordShape} from './workspaceRecord';

export type Answer = number | boolean | string | string[];

/**
 * Answers by field id; an unanswered field has no key. Rules cannot check the
 * entries, so a reader must tolerate a value of the wrong type.
 */
export type CardValues = Record<string, Answer>;

export interface ScoutCard extends WorkspaceRecord {
  eventKey: string;
  teamNumber: number;
  templateId: string;
  templateVersion: number;
  values: CardValues;
  authorId: string;
  createdAt: number;
  deleted: boolean;
}

/** The editor's unsaved copy of the card with the same `id`. */
export interface CardDraft extends Omit<ScoutCard, 'deleted'> {
  /** True when the editor was opened on a card that the server had stored. */
  existsOnServer: boolean;
  /** The `updatedAt` of the saved card that is being edited; null for a new card. */
  baseUpdatedAt: number | null;
}

const isStorableAnswer = (answer: unknown) => {
  if (Array.isArray(answer)) {
    return (
      answer.length <= OPTION_COUNT_RANGE.max &&
      answer.every(
        option =>
          typeof option === 'string' && option.length <= OPTION_MAX_LENGTH,
      )
    );
  }
  if (typeof answer === 'string') {
    return answer.length <= TEXT_MAX_LENGTH.longText;
  }
  return typeof answer === 'boolean' || Number.isInteger(answer);
};

const cardValuesSchema = mixed((value): value is CardValues =>
  isPlainObject(value),
)
  .required()
  .test({
    message: `must map at most ${TOTAL_FIELD_LIMIT} field ids to answers`,
    skipAbsent: true,
    test: values =>
      Object.keys(values).length <= TOTAL_FIELD_LIMIT &&
      Object.entries(values).every(
        ([fieldId, answer]) =>
          idSchema.isValidSync(fieldId) && isStorableAnswer(answer),
      ),
  });

export const scoutCardSchema: ObjectSchema<ScoutCard> = object({
  ...workspaceRecordShape,
  eventKey: idSchema,
  teamNumber: teamNumberSchema,
  templateId: idSchema,
  templateVersion: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
  values: cardValuesSchema,
  authorId: idSchema,
  createdAt: timestampSchema,
  deleted: booleanSchema,
});
