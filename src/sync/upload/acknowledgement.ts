import type {UnknownAction} from '@reduxjs/toolkit';
import partition from 'lodash/partition';

import {getErrorMessage} from '../../services/errorMessages';
import {markFailed, type QueueEntry} from '../../store/syncQueue/queueEntry';
import {selectPendingEntries} from '../../store/syncQueue/syncQueue.selectors';
import {syncQueue} from '../../store/syncQueue/syncQueue.slice';
import {addNotice} from '../../store/syncStatus/notices.slice';
import {setLastSyncedAt} from '../../store/syncStatus/syncCursors.slice';
import {selectUploadedCount} from '../../store/syncStatus/syncStatus.selectors';
import {setUploadedCount} from '../../store/syncStatus/syncStatus.slice';
import type {SyncContext} from '../syncContext';

/** The server's final answer to a batch. */
export interface Acknowledgement {
  cache: {
    name: string;
    getAffectedIndexes?: (action: UnknownAction) => number[];
  };
  /** Makes `cache` agree with the server. */
  cacheUpdate: UnknownAction;
  /** Set when the server kept another version than the one that was sent. */
  conflictNotice?: string;
}

const findCurrentEntry = ({getState}: SyncContext, sentEntry: QueueEntry) =>
  syncQueue.findRecord(getState().syncQueue, sentEntry.id);

/** False when the user edited, deleted or discarded the record during its upload. */
const isUnchanged = (context: SyncContext, sentEntry: QueueEntry) =>
  findCurrentEntry(context, sentEntry)?.record.updatedAt ===
  sentEntry.record.updatedAt;

/** Bases a change that was made during the upload on the uploaded version. */
const rebaseEntry = (
  context: SyncContext,
  sentEntry: QueueEntry,
): QueueEntry[] => {
  const entry = findCurrentEntry(context, sentEntry);
  switch (entry?.kind) {
    case 'card':
      return [{...entry, existsOnServer: true}];
    case 'robotProfile':
      return [
        {
          ...entry,
          record: {...entry.record, baseUpdatedAt: sentEntry.record.updatedAt},
        },
      ];
    default:
      return [];
  }
};

const updateProgress = (
  {dispatch, getState}: SyncContext,
  acknowledgedCount: number,
) => {
  const hasPendingEntries = selectPendingEntries(getState()).length > 0;
  const uploadedCount = selectUploadedCount(getState()) + acknowledgedCount;
  dispatch(setUploadedCount(hasPendingEntries ? uploadedCount : 0));
  dispatch(setLastSyncedAt(Date.now()));
};

export const acknowledgeEntries = async (
  context: SyncContext,
  sentEntries: QueueEntry[],
  {cache, cacheUpdate, conflictNotice}: Acknowledgement,
) => {
  const {dispatch, persistence} = context;
  // The cache is stored first, so that a record is always in one of the two.
  dispatch(cacheUpdate);
  await persistence.confirmWrites(
    cache,
    cache.getAffectedIndexes?.(cacheUpdate),
  );

  const [unchangedEntries, changedEntries] = partition(sentEntries, entry =>
    isUnchanged(context, entry),
  );
  dispatch(syncQueue.removeRecords(unchangedEntries.map(entry => entry.id)));
  dispatch(
    syncQueue.putRecords(
      changedEntries.flatMap(entry => rebaseEntry(context, entry)),
    ),
  );
  if (conflictNotice && unchangedEntries.length > 0) {
    dispatch(addNotice(conflictNotice));
  }

  updateProgress(context, unchangedEntries.length);
};

export const failEntry = (
  context: SyncContext,
  sentEntry: QueueEntry,
  error: unknown,
) => {
  const entry = findCurrentEntry(context, sentEntry);
  if (entry && isUnchanged(context, sentEntry)) {
    context.dispatch(
      syncQueue.putRecords([markFailed(entry, getErrorMessage(error))]),
    );
  }
};
