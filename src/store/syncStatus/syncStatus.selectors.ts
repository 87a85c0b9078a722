import min from 'lodash/min';

import type {RootState} from '../rootReducer';

export type SyncPhase =
  'offline' | 'uploading' | 'unreachable' | 'connecting' | 'upToDate';

export const selectIsOnline = (state: RootState) => state.syncStatus.isOnline;

/** True while teammates' changes arrive as they happen. */
export const selectIsLive = ({syncStatus}: RootState) =>
  syncStatus.isOnline && syncStatus.serverConnection === 'connected';

export const selectLastSyncedAt = (state: RootState) =>
  state.syncCursors.lastSyncedAt;

export const selectUploadedCount = (state: RootState) =>
  state.syncStatus.uploadedCount;

export const selectIsDownloadingDirectory = (state: RootState) =>
  state.syncStatus.isDownloadingDirectory;

export const selectNotices = (state: RootState) => state.notices.messages;

export const selectNextAttemptAt = ({syncStatus}: RootState) =>
  min(Object.values(syncStatus.uploadLoops).map(loop => loop.nextAttemptAt)) ??
  null;

/** Failed entries do not affect the phase: they wait for the user. */
export const selectSyncPhase = (state: RootState): SyncPhase => {
  const {isOnline, serverConnection, uploadLoops} = state.syncStatus;
  if (!isOnline) {
    return 'offline';
  }
  if (Object.values(uploadLoops).some(loop => loop.isUploading)) {
    return 'uploading';
  }
  if (
    serverConnection === 'disconnected' ||
    selectNextAttemptAt(state) !== null
  ) {
    return 'unreachable';
  }
  return serverConnection === 'connected' ? 'upToDate' : 'connecting';
};
