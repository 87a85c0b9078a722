import min from 'lodash/min';

import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';

export type SyncPhase =
  | 'offline'
  | 'uploading'
  | 'unreachable'
  | 'storageFull'
  | 'connecting'
  | 'upToDate';

export const selectIsReportedOnline = (state: RootState) =>
  state.syncStatus.isReportedOnline;

/** True when the server has answered since the device reported being offline. */
export const selectIsOfflineReportStale = (state: RootState) =>
  !selectIsReportedOnline(state) && state.syncStatus.isOnlineConfirmed;

export const selectIsOnline = (state: RootState) =>
  selectIsReportedOnline(state) || selectIsOfflineReportStale(state);

/** A member also needs the card subscription, which can fail on its own. */
const selectServerConnection = (state: RootState) => {
  const {user, cards} = state.syncStatus.connections;
  return user === 'connected' && selectScoutTeamId(state) ? cards : user;
};

/** True while teammates' changes arrive as they happen. */
export const selectIsLive = (state: RootState) =>
  selectIsOnline(state) && selectServerConnection(state) === 'connected';

/** Before Auth has restored the user, the server would deny a read. */
export const selectCanReadServer = (state: RootState) =>
  selectIsOnline(state) && state.syncStatus.isAuthRestored;

export const selectLastSyncedAt = (state: RootState) =>
  state.syncCursors.lastSyncedAt;

export const selectUploadedCount = (state: RootState) =>
  state.syncStatus.uploadedCount;

export const selectIsDownloadingDirectory = (state: RootState) =>
  state.syncStatus.isDownloadingDirectory;

export const selectNotices = (state: RootState) => state.notices.messages;

export const selectShownNoticeCount = (state: RootState) =>
  state.notices.shownCount;

export const selectNextAttemptAt = ({syncStatus}: RootState) =>
  min(Object.values(syncStatus.uploadLoops).map(loop => loop.nextAttemptAt)) ??
  null;

/** Failed entries do not affect the phase: they wait for the user. */
export const selectSyncPhase = (state: RootState): SyncPhase => {
  const {hasStorageFailure, uploadLoops} = state.syncStatus;
  const serverConnection = selectServerConnection(state);
  // First, because it is the only phase in which the user cannot keep scouting.
  if (hasStorageFailure) {
    return 'storageFull';
  }
  if (!selectIsOnline(state)) {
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
