import {
  combineReducers,
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer, REHYDRATE} from 'redux-persist';

import type {CollectionState, RecordCollection} from '../recordCollection';
import {getPartitionKey, type StorageAdapter} from './storageAdapter';

/** Returns every persisted slice to its initial state. */
export const resetPersistedState = createAction('persistence/reset');

const BROADCAST_ACTION_TYPES: string[] = [
  PERSIST,
  FLUSH,
  resetPersistedState.type,
];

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

const isCollectionAction = (name: string, {type, key}: UnknownAction) =>
  type === REHYDRATE
    ? String(key).startsWith(`${name}/`)
    : type.startsWith(`${name}/`) || BROADCAST_ACTION_TYPES.includes(type);

export const persistCollection = <StoredRecord>(
  {name, partitionReducers}: RecordCollection<StoredRecord>,
  options: PersistOptions,
): Reducer<CollectionState<StoredRecord>> => {
  const reducer = combineReducers(
    Object.fromEntries(
      partitionReducers.map((partitionReducer, index) => [
        index,
        persistSlice(
          {name: getPartitionKey(name, index), reducer: partitionReducer},
          options,
        ),
      ]),
    ),
  );
  // `persistReducer` copies its state on every action, in each partition.
  return (state, action) =>
    state && !isCollectionAction(name, action) ? state : reducer(state, action);
};
