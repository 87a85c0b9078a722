import noop from 'lodash/noop';

import {applyTimeout} from '../../services/requestTimeout';
import {
  hasErrorCode,
  hasFailureReason,
  isPermanentError,
} from '../../services/serviceError';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {reportSyncFailure} from '../reportSyncFailure';
import type {WorkspaceSyncContext} from '../syncContext';
import {acknowledgeEntries, failEntry} from './acknowledgement';
import type {Batch} from './batchSelection';
import {sendBatch} from './sendBatch';

/** Sends `batch` and records the result. Resolves with the entries to retry later. */
export const uploadBatch = async (
  context: WorkspaceSyncContext,
  batch: Batch,
): Promise<QueueEntry[]> => {
  try {
    await acknowledgeEntries(context, batch, await sendBatch(context, batch));
    return [];
  } catch (error) {
    const [firstEntry] = batch;
    reportSyncFailure(context, `upload:${firstEntry.kind}`, error);
    if (hasErrorCode(error, 'unauthenticated')) {
      // If the refresh fails too, the next attempt repeats it.
      await applyTimeout(context.services.auth.refreshIdToken()).catch(noop);
    }
    const canBeEntrySpecific =
      isPermanentError(error) || hasFailureReason(error, 'storageWriteFailed');
    if (canBeEntrySpecific && batch.length > 1) {
      return uploadIndividually(context, batch);
    }
    if (!isPermanentError(error)) {
      return batch;
    }
    failEntry(context, firstEntry, error);
    return [];
  }
};

/** A batch is atomic, so one invalid or unstorable card would otherwise block the others. */
const uploadIndividually = async (
  context: WorkspaceSyncContext,
  batch: Batch,
) => {
  const entriesToRetry: QueueEntry[] = [];
  for (const entry of batch) {
    if (!context.isStopped()) {
      entriesToRetry.push(...(await uploadBatch(context, [entry])));
    }
  }
  return entriesToRetry;
};
