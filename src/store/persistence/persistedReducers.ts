import {createAction, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import {FLUSH, PAUSE, PERSIST, persistReducer, REHYDRATE} from 'redux-persist';

import type {CollectionState, RecordCollection} from '../recordCollection';
import {getPartitionKey, type StorageAdapter} from './storageAdapter';

/** Returns every persisted slice to its initial state. */
export const resetPersistedState = createAction('persistence/reset');

const BROADCAST_ACTION_TYPES: string[] = [
  PERSIST,
  PAUSE,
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
): Reducer<State> => {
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
  const persistedReducer = persistReducer<State>(config, (state, action) =>
    reducer(resetPersistedState.match(action) ? undefined : state, action),
  ) as Reducer<State>;
  // Startup dispatches one REHYDRATE per row, and `persistReducer` copies its state on each.
  return (state, action) =>
    state && action.type === REHYDRATE && action.key !== name
      ? state
      : persistedReducer(state, action);
};

/**
 * Unlike `combineReducers`, this passes an action only to the partitions that it
 * concerns: `persistReducer` copies its state on every action, and startup
 * dispatches one action per partition.
 */
export const persistCollection = <StoredRecord>(
  {name, partitionReducers, getAffectedIndexes}: RecordCollection<StoredRecord>,
  options: PersistOptions,
): Reducer<CollectionState<StoredRecord>> => {
  const partitions = partitionReducers.map((reducer, index) => {
    const key = getPartitionKey(name, index);
    return {index, key, reducer: persistSlice({name: key, reducer}, options)};
  });

  // Every Save and snapshot flushes, usually after a change to one partition.
  const unflushedIndexes = new Set<number>();

  const getTargetPartitions = (action: UnknownAction) => {
    if (BROADCAST_ACTION_TYPES.includes(action.type)) {
      return partitions;
    }
    if (action.type === FLUSH) {
      return partitions.filter(({index}) => unflushedIndexes.has(index));
    }
    if (action.type === REHYDRATE) {
      return partitions.filter(({key}) => key === action.key);
    }
    return getAffectedIndexes(action).flatMap(index => partitions[index] ?? []);
  };

  return (state, action) => {
    const targets = state ? getTargetPartitions(action) : partitions;
    if (state && targets.length === 0) {
      return state;
    }
    const nextState = {...state};
    for (const {index, reducer} of targets) {
      nextState[index] = reducer(nextState[index], action);
      unflushedIndexes.add(index);
    }
    if (action.type === FLUSH) {
      unflushedIndexes.clear();
    }
    return nextState;
  };
};
