import min from 'lodash/min';

import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {selectPendingEntries} from '../../store/syncQueue/syncQueue.selectors';
import {selectIsOnline} from '../../store/syncStatus/syncStatus.selectors';
import {
  IDLE_LOOP_STATUS,
  setUploadLoopStatus,
  type UploadLoopName,
  type UploadLoopStatus,
} from '../../store/syncStatus/syncStatus.slice';
import {getRetryDelay} from '../retrySchedule';
import type {WorkspaceSyncContext} from '../syncContext';
import type {Batch, BatchSelector} from './batchSelection';
import {uploadBatch} from './uploadBatch';

// An abandoned request keeps running, and contends with its replacement for the
// bandwidth and for the documents' locks.
const MAX_BATCHES_IN_FLIGHT = 2;

interface Backoff {
  failureCount: number;
  nextAttemptAt: number;
}

interface UploadLoopOptions {
  name: UploadLoopName;
  selectBatch: BatchSelector;
  onIdle?: () => void;
}

/** Uploads one batch at a time, and skips each entry that is in backoff. */
export const createUploadLoop = (
  context: WorkspaceSyncContext,
  {name, selectBatch, onIdle}: UploadLoopOptions,
) => {
  const backoffs = new Map<string, Backoff>();
  let activeBatch: Batch | null = null;
  let inFlightCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const setStatus = (status: UploadLoopStatus) =>
    context.dispatch(setUploadLoopStatus({name, status}));

  const getPendingEntries = () =>
    selectPendingEntries(context.getState()).filter(
      entry =>
        entry.userId === context.userId &&
        entry.record.scoutTeamId === context.scoutTeamId,
    );

  const getNextAttemptAt = (entry: QueueEntry) =>
    backoffs.get(entry.id)?.nextAttemptAt ?? 0;

  const getDueBatch = (now: number) => {
    if (!selectIsOnline(context.getState())) {
      return null;
    }
    const pendingEntries = getPendingEntries();
    const dueEntries = pendingEntries.filter(
      entry => getNextAttemptAt(entry) <= now,
    );
    return selectBatch({pendingEntries, dueEntries});
  };

  const updateBackoffs = (
    batch: QueueEntry[],
    entriesToRetry: QueueEntry[],
  ) => {
    const now = Date.now();
    for (const entry of batch) {
      if (entriesToRetry.includes(entry)) {
        const failureCount = (backoffs.get(entry.id)?.failureCount ?? 0) + 1;
        backoffs.set(entry.id, {
          failureCount,
          nextAttemptAt: now + getRetryDelay(failureCount),
        });
      } else {
        backoffs.delete(entry.id);
      }
    }
  };

  const scheduleRetry = (now: number) => {
    const attemptTimes = getPendingEntries().map(getNextAttemptAt);
    const nextAttemptAt = min(attemptTimes.filter(time => time > now)) ?? null;
    if (nextAttemptAt !== null) {
      retryTimer = setTimeout(start, nextAttemptAt - now);
    }
    setStatus({isUploading: false, nextAttemptAt});
  };

  const uploadNextBatch = async () => {
    clearTimeout(retryTimer);
    const now = Date.now();
    const batch = getDueBatch(now);
    if (!batch) {
      scheduleRetry(now);
      onIdle?.();
      return;
    }
    activeBatch = batch;
    setStatus({isUploading: true, nextAttemptAt: null});
    inFlightCount += 1;
    const entriesToRetry = await uploadBatch(context, batch);
    inFlightCount -= 1;
    // An abandoned batch must not continue the loop.
    if (activeBatch === batch) {
      activeBatch = null;
      updateBackoffs(batch, entriesToRetry);
      start();
    }
  };

  const start = () => {
    if (!activeBatch && !context.isStopped()) {
      void uploadNextBatch();
    }
  };

  return {
    start,
    resetBackoffs: () => backoffs.clear(),
    /** Stops waiting for the request in flight. A late response still counts. */
    abandonBatch: () => {
      if (inFlightCount < MAX_BATCHES_IN_FLIGHT) {
        activeBatch = null;
      }
    },
    stop: () => {
      activeBatch = null;
      clearTimeout(retryTimer);
      setStatus(IDLE_LOOP_STATUS);
    },
  };
};
