import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';

import type {KeyValueStorage} from '../../services/deviceServices';

export const BACKUP_KEY_PREFIX = 'backup/';

interface StoredRows {
  rows: Map<string, object>;
  /** The text of each row that is not a JSON object, by key. */
  corruptRows: Map<string, string>;
}

/**
 * Reads every row before the store exists, and rejects on a read error. If
 * redux-persist met that error itself, it would store the initial state.
 */
export const readStoredRows = async (
  storage: KeyValueStorage,
): Promise<StoredRows> => {
  const rows = new Map<string, object>();
  const corruptRows = new Map<string, string>();

  const readRow = async (key: string) => {
    const text = await storage.getItem(key);
    if (text === null) {
      return;
    }
    const value = attempt((): unknown => JSON.parse(text));
    if (isPlainObject(value)) {
      rows.set(key, value as object);
    } else {
      corruptRows.set(key, text);
    }
  };

  const keys = await storage.getAllKeys();
  await Promise.all(
    keys.filter(key => !key.startsWith(BACKUP_KEY_PREFIX)).map(readRow),
  );
  return {rows, corruptRows};
};

export const moveRowsToBackup = async (
  storage: KeyValueStorage,
  corruptRows: Map<string, string>,
) => {
  for (const [key, text] of corruptRows) {
    await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${key}`, text);
    await storage.removeItem(key);
  }
};
