import {createAction} from '@reduxjs/toolkit';

import {createRecordCollection} from '../recordCollection';
import type {QueueEntry} from './queueEntry';

export const syncQueue = createRecordCollection<QueueEntry>({
  name: 'syncQueue',
  partitionCount: 16,
  getId: entry => entry.id,
});

// These actions change no state. The sync engine listens for them.

/** Uploads the entries that are not in backoff. */
export const requestUpload = createAction('syncQueue/requestUpload');

/** Resets every backoff, abandons a stalled write, and uploads. */
export const restartUploads = createAction('syncQueue/restartUploads');

/** Restarts the uploads and the subscriptions, on reconnect and foreground. */
export const resumeSync = createAction('syncQueue/resumeSync');
