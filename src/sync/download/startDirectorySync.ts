import {Mutex} from 'async-mutex';

import {cacheDirectory} from '../../store/directory/directory.thunks';
import {selectIsOnline} from '../../store/syncStatus/syncStatus.selectors';
import {setDownloadingDirectory} from '../../store/syncStatus/syncStatus.slice';
import {reportSyncFailure} from '../reportSyncFailure';
import {getRetryDelay} from '../retrySchedule';
import type {SyncContext} from '../syncContext';

/** Downloads the season and the followed events' teams without being asked. */
export const startDirectorySync = (context: SyncContext) => {
  const mutex = new Mutex();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const downloadDirectory = async () => {
    clearTimeout(retryTimer);
    if (context.isStopped() || !selectIsOnline(context.getState())) {
      return;
    }
    context.dispatch(setDownloadingDirectory(true));
    try {
      await context.dispatchThunk(cacheDirectory());
      failureCount = 0;
    } catch (error) {
      if (!context.isStopped()) {
        reportSyncFailure(context, 'download:directory', error);
        failureCount += 1;
        retryTimer = setTimeout(requestDownload, getRetryDelay(failureCount));
      }
    } finally {
      context.dispatch(setDownloadingDirectory(false));
    }
  };

  const requestDownload = () => void mutex.runExclusive(downloadDirectory);

  requestDownload();

  return {
    requestDownload,
    stop: () => {
      clearTimeout(retryTimer);
      context.dispatch(setDownloadingDirectory(false));
    },
  };
};
