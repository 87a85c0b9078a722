import type {Unsubscribe} from '../services/subscription';
import {selectFollowedEventKeys} from '../store/followedEvents/followedEvents.selectors';
import type {AppRuntime} from '../store/openStore';
import {
  requestUpload,
  restartUploads,
  resumeSync,
} from '../store/syncQueue/syncQueue.slice';
import {selectIsOfflineReportStale} from '../store/syncStatus/syncStatus.selectors';
import {startDirectorySync} from './download/startDirectorySync';
import {startDownloads} from './download/startDownloads';
import {startHeartbeat} from './download/startHeartbeat';
import {subscribeToAction, subscribeToSelector} from './storeListeners';
import type {SyncContext, WorkspaceSyncContext} from './syncContext';
import {startUploads} from './upload/startUploads';

const startWorkspaceSync = (
  {store}: AppRuntime,
  context: WorkspaceSyncContext,
): Unsubscribe[] => {
  const uploads = startUploads(context);
  const directorySync = startDirectorySync(context);
  const resumeRequests = () => {
    uploads.restart();
    directorySync.requestDownload();
  };
  return [
    subscribeToAction(store, requestUpload, uploads.start),
    subscribeToAction(store, restartUploads, uploads.restart),
    subscribeToAction(store, resumeSync, resumeRequests),
    subscribeToSelector(store, selectIsOfflineReportStale, () => {
      if (selectIsOfflineReportStale(store.getState())) {
        resumeRequests();
      }
    }),
    subscribeToSelector(
      store,
      selectFollowedEventKeys,
      directorySync.requestDownload,
    ),
    startHeartbeat(context),
    uploads.stop,
    directorySync.stop,
  ];
};

/** Syncs for one user in one workspace, or in none. Returns a function that stops it. */
export const startSyncSession = (
  runtime: AppRuntime,
  userId: string,
  scoutTeamId: string | null,
) => {
  const {store, services, persistence} = runtime;
  let isStopped = false;

  const context: SyncContext = {
    services,
    persistence,
    userId,
    getState: () => store.getState(),
    dispatch: action => {
      if (!isStopped) {
        store.dispatch(action);
      }
    },
    dispatchThunk: store.dispatch,
    isStopped: () => isStopped,
  };

  const downloads = startDownloads(context, scoutTeamId);
  const stopFunctions = [
    subscribeToAction(store, resumeSync, () => void downloads.restart()),
    downloads.stop,
    ...(scoutTeamId
      ? startWorkspaceSync(runtime, {...context, scoutTeamId})
      : []),
  ];

  return () => {
    stopFunctions.forEach(stop => stop());
    isStopped = true;
  };
};
