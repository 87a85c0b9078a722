import {combineReducers, createAction, type Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';

import type {CollectionState, RecordCollection} from '../recordCollection';
import {getPartitionKey, type StorageAdapter} from './storageAdapter';

/** Returns every persisted slice to its initial state. */
export const resetPersistedState = createAction('persistence/reset');

interface PersistOptions {
  storage: StorageAdapter;
  /** The version of the stored format. Raising it requires a migration. */
  version: number;
}

export const persistSlice = <State>(
  {name, reducer}: {name: string; reducer: Reducer<State>},
  {storage, version}: PersistOptions,
) => {
  const config = {
    key: name,
    keyPrefix: '',
    storage,
    version,
    // After its default timeout, redux-persist stores the initial state.
    timeout: 0,
    // The adapter converts a row to JSON once; redux-persist would do it twice.
    serialize: false,
    deserialize: false,
  };
  return persistReducer<State>(config, (state, action) =>
    reducer(resetPersistedState.match(action) ? undefined : state, action),
  ) as Reducer<State>;
};

export const persistCollection = <StoredRecord>(
  {name, partitionReducers}: RecordCollection<StoredRecord>,
  options: PersistOptions,
): Reducer<CollectionState<StoredRecord>> =>
  combineReducers(
    Object.fromEntries(
      partitionReducers.map((reducer, index) => [
        index,
        persistSlice({name: getPartitionKey(name, index), reducer}, options),
      ]),
    ),
  );
