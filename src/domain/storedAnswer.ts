import type {FieldHistory} from './fieldHistory';
import type {ScoutCard} from './scoutCard';

/** Rules cannot check a card's answers, so the result may have any type. */
export const readAnswer = (card: ScoutCard, fieldId: string): unknown =>
  card.values?.[fieldId];

export const isIntegerAnswer = (answer: unknown): answer is number =>
  Number.isSafeInteger(answer);

/**
 * Returns the index in `history.options` of each option that `card` selects,
 * once each. On an unknown template, an answer matches an option's newest text.
 */
export const readOptionIndexes = (card: ScoutCard, history: FieldHistory) => {
  const {field, options, optionIndexesByTemplate} = history;
  const answer = readAnswer(card, field.id);
  const texts = field.type === 'single' ? [answer] : answer;
  if (!Array.isArray(texts)) {
    return [];
  }
  const indexesByText = optionIndexesByTemplate.get(card.templateId);
  const indexes: number[] = [];
  for (const text of texts) {
    const index = indexesByText
      ? (indexesByText.get(text) ?? -1)
      : options.findIndex(option => option === text);
    if (index >= 0 && !indexes.includes(index)) {
      indexes.push(index);
    }
  }
  return indexes;
};
