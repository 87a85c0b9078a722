import type {KeyValueStorage} from '../../src/services/deviceServices';
import {createMemoryStorage} from './memoryStorage';

/** In-memory storage. The read methods are mocks, so a test can make them fail or stall. */
export const createFakeStorage = (rows = new Map<string, string>()) => {
  /** A copy of `rows` after each write: what a process that ended then would leave. */
  const snapshots: Map<string, string>[] = [];
  let isFailingKey = (_key: string) => false;

  const memoryStorage = createMemoryStorage(rows);
  const storage = {
    ...memoryStorage,
    getAllKeys: jest.fn(memoryStorage.getAllKeys),
    getItem: jest.fn(memoryStorage.getItem),
    setItem: async (key: string, value: string) => {
      if (isFailingKey(key)) {
        throw new Error('database or disk is full');
      }
      rows.set(key, value);
      snapshots.push(new Map(rows));
    },
  } satisfies KeyValueStorage;

  return {
    ...storage,
    rows,
    snapshots,
    /** Fails every write to a key that starts with `keyPrefix`. */
    failWrites: (keyPrefix = '') => {
      isFailingKey = key => key.startsWith(keyPrefix);
    },
    allowWrites: () => {
      isFailingKey = () => false;
    },
  };
};
