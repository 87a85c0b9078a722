import type {AppThunk} from '../appThunk';
import {deleteUnusedPhotoFiles} from '../photos/photoFiles.thunks';
import {
  requireMemberIds,
  selectScoutTeamId,
} from '../session/session.selectors';
import {selectIsOnline} from '../syncStatus/syncStatus.selectors';
import {
  getEntryId,
  getEntryKey,
  markPending,
  type QueueEntry,
  type QueuePayload,
} from './queueEntry';
import {
  selectFailedEntries,
  selectQueueEntries,
  selectQueueEntry,
} from './syncQueue.selectors';
import {
  requestUpload,
  restartUploads,
  resumeSync,
  syncQueue,
} from './syncQueue.slice';

/** Resolves once the entry is stored. Otherwise rejects, with the queue as it was. */
export const enqueueRecord =
  (payload: QueuePayload): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const key = getEntryKey(payload);
    const getCurrentEntry = () =>
      selectQueueEntry(getState(), payload.kind, key);
    const previousEntry = getCurrentEntry();
    const lastCreatedAt = selectQueueEntries(getState()).at(-1)?.createdAt ?? 0;
    const entry: QueueEntry = {
      ...payload,
      id: getEntryId(payload.kind, key),
      userId: requireMemberIds(getState()).userId,
      createdAt:
        previousEntry?.createdAt ?? Math.max(Date.now(), lastCreatedAt + 1),
      syncState: 'pending',
      syncError: null,
    };

    dispatch(syncQueue.putRecords([entry]));
    try {
      await persistence.confirmWrites(syncQueue);
    } catch (error) {
      if (getCurrentEntry()?.record === entry.record) {
        dispatch(
          previousEntry
            ? syncQueue.putRecords([previousEntry])
            : syncQueue.removeRecords([entry.id]),
        );
      }
      throw error;
    }
    dispatch(requestUpload());
  };

/** Records of another workspace stay failed: they never upload to this one. */
export const retryEntries =
  (entryIds: string[]): AppThunk<void> =>
  (dispatch, getState) => {
    const scoutTeamId = selectScoutTeamId(getState());
    const entries = selectFailedEntries(getState()).filter(
      entry =>
        entryIds.includes(entry.id) && entry.record.scoutTeamId === scoutTeamId,
    );
    dispatch(syncQueue.putRecords(entries.map(markPending)));
    // An offline report can be stale, which a new subscription's snapshot reveals.
    dispatch(selectIsOnline(getState()) ? restartUploads() : resumeSync());
  };

export const retryAllEntries = (): AppThunk<void> => (dispatch, getState) =>
  dispatch(
    retryEntries(selectFailedEntries(getState()).map(entry => entry.id)),
  );

export const discardEntries =
  (entries: QueueEntry[]): AppThunk<void> =>
  dispatch => {
    dispatch(syncQueue.removeRecords(entries.map(entry => entry.id)));
    const photoEntries = entries.filter(entry => entry.kind === 'photo');
    dispatch(
      deleteUnusedPhotoFiles(photoEntries.map(entry => entry.record.id)),
    );
  };
