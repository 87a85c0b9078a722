import kebabCase from 'lodash/kebabCase';
import truncate from 'lodash/truncate';
import Papa from 'papaparse';

/** Null is an empty cell. A number is never escaped, so -3 stays a number. */
export type CsvCell = string | number | null;

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses text that contains a line break. Some
// spreadsheets also trim leading spaces, or accept the full-width signs.
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

// File systems allow 255 bytes, and a character takes up to 4.
const FILE_TITLE_MAX_LENGTH = 56;

export const serializeCsv = (rows: CsvCell[][]) =>
  BYTE_ORDER_MARK + Papa.unparse(rows, {escapeFormulae: FORMULA_PREFIX});

/** For example "harbor-city-regional-table.csv". Punctuation in `title`, such as `/`, is dropped. */
export const createCsvFileName = (title: string, suffix: string) =>
  `${truncate(kebabCase(title), {length: FILE_TITLE_MAX_LENGTH, omission: ''})}-${suffix}.csv`;

/** Options often contain commas, so a semicolon separates them. */
export const createOptionsCell = (options: string[]) => options.join('; ');
