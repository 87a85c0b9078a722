import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type {FieldDef, FieldTemplate} from './fieldTemplate';

/** One field across the template versions. */
export interface FieldHistory {
  /** The newest definition. */
  field: FieldDef;
  /** Each option's newest text: `field.options`, and then the removed options. */
  options: string[];
  /** By template id: the index in `options` of each option text in that version. */
  optionIndexesByTemplate: Map<string, Map<unknown, number>>;
}

/** `templates` is ordered newest first. */
const createFieldHistory = (
  field: FieldDef,
  templates: FieldTemplate[],
): FieldHistory => {
  const options: string[] = [];
  const newestTextsById = new Map<string, string>();
  const optionIndexesByTemplate = new Map<string, Map<unknown, number>>();

  for (const template of templates) {
    const version = template.fields.find(({id}) => id === field.id);
    const optionIndexes = new Map<unknown, number>();
    version?.options.forEach((text, index) => {
      const optionId = version.optionIds[index] ?? text;
      const newestText = newestTextsById.get(optionId) ?? text;
      newestTextsById.set(optionId, newestText);
      // An option that was removed and added again has two ids and one text.
      if (!options.includes(newestText)) {
        options.push(newestText);
      }
      optionIndexes.set(text, options.indexOf(newestText));
    });
    optionIndexesByTemplate.set(template.id, optionIndexes);
  }
  return {field, options, optionIndexesByTemplate};
};

/**
 * Returns one history per field id, in the newest version's display order.
 * Memoized on the identity of `templates`, which every team's statistics share.
 */
export const getFieldHistories = memoize(
  (templates: readonly FieldTemplate[]) => {
    const sortedTemplates = orderBy(templates, 'version', 'desc');
    const fields = sortedTemplates.flatMap(template =>
      sortBy(template.fields, 'order'),
    );
    return uniqBy(fields, 'id').map(field =>
      createFieldHistory(field, sortedTemplates),
    );
  },
);
getFieldHistories.cache = new WeakMap();
