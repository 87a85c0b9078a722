import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ServerConnection = 'connecting' | 'connected' | 'disconnected';

type SubscriptionName = 'user' | 'cards';

export type UploadLoopName = 'records' | 'photos';

export interface UploadLoopStatus {
  isUploading: boolean;
  nextAttemptAt: number | null;
}

interface SyncStatusState {
  isAuthRestored: boolean;
  /** What the device reports. The server may still be unreachable. */
  isReportedOnline: boolean;
  /** True from a server snapshot until the next disconnection or device report. */
  isOnlineConfirmed: boolean;
  connections: Record<SubscriptionName, ServerConnection>;
  /** True while the last write of any storage row has failed. */
  hasStorageFailure: boolean;
  uploadLoops: Record<UploadLoopName, UploadLoopStatus>;
  /** The entries uploaded since the queue last had none pending. */
  uploadedCount: number;
  isDownloadingDirectory: boolean;
}

export const IDLE_LOOP_STATUS: UploadLoopStatus = {
  isUploading: false,
  nextAttemptAt: null,
};

const initialState: SyncStatusState = {
  isAuthRestored: false,
  isReportedOnline: true,
  isOnlineConfirmed: false,
  connections: {user: 'connecting', cards: 'connecting'},
  hasStorageFailure: false,
  uploadLoops: {records: IDLE_LOOP_STATUS, photos: IDLE_LOOP_STATUS},
  uploadedCount: 0,
  isDownloadingDirectory: false,
};

/** The only slice that is not persisted. */
export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    markAuthRestored: state => {
      state.isAuthRestored = true;
    },
    setReportedOnline: (state, {payload}: PayloadAction<boolean>) => {
      state.isReportedOnline = payload;
      state.isOnlineConfirmed = false;
    },
    setServerConnection: (
      state,
      {
        payload,
      }: PayloadAction<{name: SubscriptionName; connection: ServerConnection}>,
    ) => {
      state.connections[payload.name] = payload.connection;
      state.isOnlineConfirmed = payload.connection === 'connected';
    },
    setStorageFailure: (state, {payload}: PayloadAction<boolean>) => {
      state.hasStorageFailure = payload;
    },
    setUploadLoopStatus: (
      state,
      {
        payload,
      }: PayloadAction<{name: UploadLoopName; status: UploadLoopStatus}>,
    ) => {
      Object.assign(state.uploadLoops[payload.name], payload.status);
    },
    setUploadedCount: (state, {payload}: PayloadAction<number>) => {
      state.uploadedCount = payload;
    },
    setDownloadingDirectory: (state, {payload}: PayloadAction<boolean>) => {
      state.isDownloadingDirectory = payload;
    },
  },
});

export const {
  markAuthRestored,
  setReportedOnline,
  setServerConnection,
  setStorageFailure,
  setUploadLoopStatus,
  setUploadedCount,
  setDownloadingDirectory,
} = syncStatusSlice.actions;
