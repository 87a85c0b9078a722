import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../deviceServices';
import {runStorageRead, runStorageWrite} from './nativeErrors';

export const createStorage = (): KeyValueStorage => {
  const database = createAsyncStorage('store');
  return {
    getAllKeys: () => runStorageRead('list keys', () => database.getAllKeys()),
    getItem: key =>
      runStorageRead(`read key ${key}`, () => database.getItem(key)),
    setItem: (key, value) =>
      runStorageWrite(`write key ${key}`, () => database.setItem(key, value)),
    removeItem: key =>
      runStorageWrite(`remove key ${key}`, () => database.removeItem(key)),
    clear: () => runStorageWrite('remove all keys', () => database.clear()),
  };
};

/** A separate database, so that clearing the store keeps the Auth session. */
export const createAuthStorage = () => createAsyncStorage('auth');
