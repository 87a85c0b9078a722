import type {WorkspaceSyncContext} from '../syncContext';
import {selectPhotoBatch, selectRecordBatch} from './batchSelection';
import {createUploadLoop} from './uploadLoop';

const UPLOAD_INTERVAL_MS = 60_000;

/** Runs two loops, so that a card never waits for a photo in flight. */
export const startUploads = (context: WorkspaceSyncContext) => {
  const photoLoop = createUploadLoop(context, {
    name: 'photos',
    selectBatch: selectPhotoBatch,
  });
  const recordLoop = createUploadLoop(context, {
    name: 'records',
    selectBatch: selectRecordBatch,
    onIdle: photoLoop.start,
  });

  const intervalTimer = setInterval(recordLoop.start, UPLOAD_INTERVAL_MS);
  recordLoop.start();

  return {
    start: recordLoop.start,
    restart: () => {
      photoLoop.resetBackoffs();
      recordLoop.resetBackoffs();
      // A request cannot be aborted, so a restarted photo would compete with itself.
      recordLoop.abandonBatch();
      recordLoop.start();
    },
    stop: () => {
      clearInterval(intervalTimer);
      recordLoop.stop();
      photoLoop.stop();
    },
  };
};
