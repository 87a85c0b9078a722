import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import type {FieldDef, FieldTemplate} from './fieldTemplate';

/** One field across the template versions. */
export interface FieldHistory {
  /** The newest definition. */
  field: FieldDef;
  /** Each option's newest text by option id, in option order. Removed options come last. */
  optionTexts: Map<string, string>;
  /** By template id: each option's newest text, by its text in that version. */
  optionTextsByTemplate: Map<string, Map<unknown, string>>;
}

/** Requires that versions are added newest first. */
const addOptions = (
  {optionTexts, optionTextsByTemplate}: FieldHistory,
  templateId: string,
  {options, optionIds}: FieldDef,
) => {
  const newestTexts = new Map<unknown, string>();
  options.forEach((text, index) => {
    const optionId = optionIds[index] ?? text;
    const newestText = optionTexts.get(optionId) ?? text;
    optionTexts.set(optionId, newestText);
    newestTexts.set(text, newestText);
  });
  optionTextsByTemplate.set(templateId, newestTexts);
};

/**
 * Returns one history per field id, in the newest version's display order.
 * Memoized on the identity of `templates`, which every team's statistics share.
 */
export const getFieldHistories = memoize(
  (templates: readonly FieldTemplate[]) => {
    const histories = new Map<string, FieldHistory>();
    for (const template of orderBy(templates, 'version', 'desc')) {
      for (const field of sortBy(template.fields, 'order')) {
        const history: FieldHistory = histories.get(field.id) ?? {
          field,
          optionTexts: new Map(),
          optionTextsByTemplate: new Map(),
        };
        histories.set(field.id, history);
        addOptions(history, template.id, field);
      }
    }
    return [...histories.values()];
  },
);
getFieldHistories.cache = new WeakMap();

/**
 * Returns the newest text of the option that a card on `templateId` stored as
 * `answer`. When that template is unknown, only a current option's text matches.
 */
export const resolveOption = (
  {field, optionTextsByTemplate}: FieldHistory,
  templateId: string,
  answer: unknown,
) => {
  const newestTexts = optionTextsByTemplate.get(templateId);
  return newestTexts
    ? newestTexts.get(answer)
    : field.options.find(option => option === answer);
};
