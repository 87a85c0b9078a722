import {type FieldHistory, getFieldHistories} from './fieldHistory';
import type {FieldDef, FieldTemplate, FieldType} from './fieldTemplate';
import type {ScoutCard} from './scoutCard';
import {isIntegerAnswer, readAnswer, readOptionIndexes} from './storedAnswer';

/** `mean` and `max` are null when `answerCount` is 0. */
export interface NumberStats {
  /** Rounded to one decimal. */
  mean: number | null;
  max: number | null;
  answerCount: number;
}

interface BooleanStats {
  /** Rounded to an integer; null without answers. */
  percentYes: number | null;
}

interface ChoiceStats {
  /** Every tied option, in option order; empty without answers. */
  mostCommonOptions: string[];
}

export type FieldStats = NumberStats | BooleanStats | ChoiceStats;

export interface TeamStats {
  cardCount: number;
  /** By field id. Archived fields and text fields have no entry. */
  fieldStats: Record<string, FieldStats>;
}

export const isNumberType = (type: FieldType) =>
  type === 'counter' || type === 'rating';

const getCompiledHistories = (templates: readonly FieldTemplate[]) =>
  getFieldHistories(templates).filter(
    ({field: {archived, type}}) =>
      !archived && type !== 'shortText' && type !== 'longText',
  );

/** Returns the fields that have statistics, in display order. */
export const getCompiledFields = (templates: readonly FieldTemplate[]) =>
  getCompiledHistories(templates).map(({field}) => field);

/**
 * Divides two integers and rounds a half toward positive infinity. Rounding a
 * decimal fraction instead is inexact: `(23 / 20).toFixed(1)` is "1.1".
 */
const divideRoundingHalfUp = (dividend: number, divisor: number) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

const compileNumberStats = (
  cards: ScoutCard[],
  field: FieldDef,
): NumberStats => {
  let sum = 0;
  let max = -Infinity;
  let answerCount = 0;
  for (const card of cards) {
    const answer = readAnswer(card, field.id);
    if (isIntegerAnswer(answer)) {
      sum += answer;
      max = Math.max(max, answer);
      answerCount++;
    }
  }
  if (answerCount === 0) {
    return {mean: null, max: null, answerCount};
  }
  const meanInTenths = divideRoundingHalfUp(10 * sum, answerCount);
  return {mean: meanInTenths / 10, max, answerCount};
};

const compileBooleanStats = (
  cards: ScoutCard[],
  field: FieldDef,
): BooleanStats => {
  let yesCount = 0;
  let answerCount = 0;
  for (const card of cards) {
    const answer = readAnswer(card, field.id);
    if (typeof answer === 'boolean') {
      yesCount += answer ? 1 : 0;
      answerCount++;
    }
  }
  return {
    percentYes:
      answerCount === 0
        ? null
        : divideRoundingHalfUp(100 * yesCount, answerCount),
  };
};

const compileChoiceStats = (
  cards: ScoutCard[],
  history: FieldHistory,
): ChoiceStats => {
  const counts = history.options.map(() => 0);
  for (const card of cards) {
    for (const index of readOptionIndexes(card, history)) {
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  // At least 1, so that options without answers do not tie.
  const highestCount = Math.max(1, ...counts);
  return {
    mostCommonOptions: history.options.filter(
      (_option, index) => counts[index] === highestCount,
    ),
  };
};

const compileFieldStats = (cards: ScoutCard[], history: FieldHistory) => {
  const {field} = history;
  if (isNumberType(field.type)) {
    return compileNumberStats(cards, field);
  }
  return field.type === 'boolean'
    ? compileBooleanStats(cards, field)
    : compileChoiceStats(cards, history);
};

/** Compiles one team's `cards`. `templates` holds the workspace's versions, in any order. */
export const compileTeamStats = (
  cards: readonly ScoutCard[],
  templates: readonly FieldTemplate[],
): TeamStats => {
  const countedCards = cards.filter(card => !card.deleted);
  const fieldStats: TeamStats['fieldStats'] = {};
  for (const history of getCompiledHistories(templates)) {
    fieldStats[history.field.id] = compileFieldStats(countedCards, history);
  }
  return {cardCount: countedCards.length, fieldStats};
};
