import {countAnswers, isAnswered} from '../domain/cardValidation';
import {type FieldDef, RATING_RANGE} from '../domain/fieldTemplate';
import type {Answer, CardValues} from '../domain/scoutCard';
import {joinDetails} from './text';

const SUMMARY_ANSWER_COUNT = 2;

/** Returns null when `answer` is blank or has no readable type. */
export const formatAnswer = (field: FieldDef, answer: Answer | undefined) => {
  if (!isAnswered(answer)) {
    return null;
  }
  switch (typeof answer) {
    case 'boolean':
      return answer ? 'Yes' : 'No';
    case 'number':
      return field.type === 'rating'
        ? `${answer} of ${RATING_RANGE.max}`
        : String(answer);
    case 'string':
      return answer;
    default:
      return Array.isArray(answer)
        ? answer.filter(option => typeof option === 'string').join(', ')
        : null;
  }
};

/** For example "Auto points 20 · Can climb Yes". */
export const formatAnswerSummary = (fields: FieldDef[], values: CardValues) => {
  const answers = fields.flatMap(field => {
    const text = formatAnswer(field, values[field.id]);
    return text ? `${field.label} ${text}` : [];
  });
  return joinDetails(...answers.slice(0, SUMMARY_ANSWER_COUNT)) || 'No answers';
};

export const formatAnswerProgress = (fields: FieldDef[], values: CardValues) =>
  `${countAnswers(fields, values)} of ${fields.length} answered`;
