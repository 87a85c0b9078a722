import deburr from 'lodash/deburr';

const normalizeText = (text: string) => deburr(text).toLowerCase();

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export const filterByQuery = <Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
) => {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
};
