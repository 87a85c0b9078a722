import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {shallowEqual} from 'react-redux';

import type {WorkspaceRecord} from '../../domain/workspaceRecord';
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

/** A queued record replaces the cached record with its id, unless that one is newer. */
export const overlayRecords = <SyncedRecord extends WorkspaceRecord>(
  cachedRecords: SyncedRecord[],
  queuedRecords: SyncedRecord[],
) => {
  if (queuedRecords.length === 0) {
    return cachedRecords;
  }
  const cachedRecordsById = keyBy(cachedRecords, record => record.id);
  const currentRecords = queuedRecords.filter(
    ({id, updatedAt}) => updatedAt >= (cachedRecordsById[id]?.updatedAt ?? 0),
  );
  return unionBy(currentRecords, cachedRecords, record => record.id);
};
