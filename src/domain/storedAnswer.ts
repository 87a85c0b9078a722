import {type FieldHistory, resolveOption} from './fieldHistory';
import type {ScoutCard} from './scoutCard';

/** Rules cannot check a card's answers, so the result may have any type. */
export const readAnswer = (card: ScoutCard, fieldId: string): unknown =>
  card.values?.[fieldId];

export const isIntegerAnswer = (answer: unknown): answer is number =>
  Number.isSafeInteger(answer);

/** Returns the newest text of each option that `card` selects, once each. */
export const readSelectedOptions = (card: ScoutCard, history: FieldHistory) => {
  const answer = readAnswer(card, history.field.id);
  const storedTexts = history.field.type === 'single' ? [answer] : answer;
  const options: string[] = [];
  if (Array.isArray(storedTexts)) {
    for (const storedText of storedTexts) {
      const option = resolveOption(history, card.templateId, storedText);
      if (option !== undefined && !options.includes(option)) {
        options.push(option);
      }
    }
  }
  return options;
};
