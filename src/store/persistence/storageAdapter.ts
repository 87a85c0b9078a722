import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import type {Storage} from 'redux-persist';

import type {KeyValueStorage} from '../../services/deviceServices';
import {ServiceError} from '../../services/serviceError';

// Android cannot read a row larger than its 2 MB CursorWindow.
export const ROW_MAX_BYTES = 1_500_000;

/** A slice has the key `name`; a collection has the keys `name/0`, `name/1`... */
export const getPartitionKey = (name: string, index: number) =>
  `${name}/${index}`;

const getSliceName = (key: string) => key.split('/')[0];

const serializeRow = (key: string, value: object) => {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > ROW_MAX_BYTES) {
    throw new RangeError(
      `Row "${key}" has ${byteCount} bytes; the limit is ${ROW_MAX_BYTES}`,
    );
  }
  return text;
};

export interface StorageAdapter extends Storage {
  /**
   * Resolves once the newest value of each of the slice's rows is stored, and
   * rejects if one cannot be. redux-persist's own `flush` resolves either way.
   * `partitionIndexes` selects some of a collection's rows.
   */
  confirmWrites: (
    sliceName: string,
    partitionIndexes?: number[],
  ) => Promise<void>;
  /** Drops the writes that redux-persist makes while `task` runs. */
  runWithoutWrites: <Result>(task: () => Promise<Result>) => Promise<Result>;
  clear: () => Promise<void>;
}

export const createStorageAdapter = (
  storage: KeyValueStorage,
  initialRows: Map<string, object>,
  onFailureChange: (hasFailedRows: boolean) => void = noop,
): StorageAdapter => {
  const unwrittenRows = new Map<string, object>();
  const failedKeys = new Set<string>();
  // AsyncStorage does not order its calls, so each key has a lock.
  const mutexes = new Map<string, Mutex>();
  const writeSuspension = new Mutex();

  const writeRow = (key: string) => {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    return mutex.runExclusive(async () => {
      const value = unwrittenRows.get(key);
      if (!value) {
        return;
      }
      try {
        await storage.setItem(key, serializeRow(key, value));
      } catch (error) {
        failedKeys.add(key);
        onFailureChange(true);
        throw error;
      }
      if (unwrittenRows.get(key) === value) {
        unwrittenRows.delete(key);
      }
      if (failedKeys.delete(key)) {
        onFailureChange(failedKeys.size > 0);
      }
    });
  };

  return {
    getItem: (key: string) => {
      const row = initialRows.get(key);
      initialRows.delete(key);
      return Promise.resolve(row);
    },

    setItem: async (key: string, value: object) => {
      if (!writeSuspension.isLocked()) {
        // redux-persist mutates `value` on the next change.
        unwrittenRows.set(key, {...value});
        // A failed row stays unwritten: `confirmWrites` retries and reports it.
        await writeRow(key).catch(noop);
      }
    },

    removeItem: (key: string) => storage.removeItem(key),

    confirmWrites: async (sliceName, partitionIndexes) => {
      const partitionKeys = partitionIndexes?.map(index =>
        getPartitionKey(sliceName, index),
      );
      const [requiredKeys, otherKeys] = partition(
        [...unwrittenRows.keys()],
        key =>
          partitionKeys
            ? partitionKeys.includes(key)
            : getSliceName(key) === sliceName,
      );
      // Nothing else retries a failed row that never changes, such as a template's.
      void Promise.allSettled(otherKeys.map(writeRow));
      try {
        await Promise.all(requiredKeys.map(writeRow));
      } catch (error) {
        throw new ServiceError(
          'resource-exhausted',
          `Failed to store slice "${sliceName}"`,
          {
            reason: 'storageWriteFailed',
            cause: error,
          },
        );
      }
    },

    runWithoutWrites: task => writeSuspension.runExclusive(task),

    clear: async () => {
      unwrittenRows.clear();
      await Promise.all(
        [...mutexes.values()].map(mutex => mutex.waitForUnlock()),
      );
      await storage.clear();
      failedKeys.clear();
      onFailureChange(false);
    },
  };
};
