import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {shallowEqual} from 'react-redux';

import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';
import {
  type EntryKind,
  getEntryId,
  isEntryOfKind,
  type QueuedRecords,
} from './queueEntry';
import {syncQueue} from './syncQueue.slice';

/** Returns every entry, in upload order. */
export const selectQueueEntries = createSelector(
  [(state: RootState) => syncQueue.listRecords(state.syncQueue)],
  entries => sortBy(entries, entry => entry.createdAt),
);

export const selectPendingEntries = createSelector(
  [selectQueueEntries],
  entries => entries.filter(entry => entry.syncState === 'pending'),
);

export const selectFailedEntries = createSelector(
  [selectQueueEntries],
  entries => entries.filter(entry => entry.syncState === 'failed'),
);

export const selectQueueEntry = <Kind extends EntryKind>(
  state: RootState,
  kind: Kind,
  key: string,
) => {
  const entry = syncQueue.findRecord(state.syncQueue, getEntryId(kind, key));
  return isEntryOfKind(entry, kind) ? entry : undefined;
};

export const selectSyncState = (
  state: RootState,
  kind: EntryKind,
  key: string,
) => selectQueueEntry(state, kind, key)?.syncState ?? 'synced';

/** The selector returns the same array until one of these records changes. */
export const createQueuedRecordsSelector = <Kind extends EntryKind>(
  kind: Kind,
) =>
  createSelector(
    [selectQueueEntries, selectScoutTeamId],
    (entries, scoutTeamId) =>
      entries
        .filter(
          entry =>
            entry.kind === kind && entry.record.scoutTeamId === scoutTeamId,
        )
        .map(entry => entry.record as QueuedRecords[Kind]),
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );
