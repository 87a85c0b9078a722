import type {KeyValueStorage} from '../../src/services/deviceServices';

export const createMemoryStorage = (
  rows = new Map<string, string>(),
): KeyValueStorage => ({
  getAllKeys: async () => [...rows.keys()],
  getItem: async key => rows.get(key) ?? null,
  setItem: async (key, value) => void rows.set(key, value),
  removeItem: async key => void rows.delete(key),
  clear: async () => rows.clear(),
});
