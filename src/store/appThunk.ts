import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {AppServices} from '../services/appServices';
import type {RootState} from './rootReducer';

export interface Persistence {
  /**
   * Resolves once the slice's current state is stored; rejects if it cannot be.
   * `partitionIndexes` restricts that to some partitions of a collection.
   */
  confirmWrites: (
    slice: {name: string},
    partitionIndexes?: number[],
  ) => Promise<void>;
  /** Empties storage, and returns every persisted slice to its initial state. */
  clear: () => Promise<void>;
}

export interface ThunkDependencies {
  services: AppServices;
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
