import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ChangeCursor {
  scoutTeamId: string;
  /** The highest `serverUpdatedAt` whose record is stored in the cache. */
  serverUpdatedAt: number;
  /** The device's time at the last server snapshot. */
  receivedAt: number;
}

interface SyncCursorsState {
  /** By cache name. */
  changeCursors: Record<string, ChangeCursor>;
  /** The directory's `updatedAt` when each season or event was downloaded. */
  directoryVersions: Record<string, number>;
  lastSyncedAt: number | null;
}

const initialState: SyncCursorsState = {
  changeCursors: {},
  directoryVersions: {},
  lastSyncedAt: null,
};

/** Records what the caches are known to hold. Losing it only costs downloads. */
export const syncCursorsSlice = createSlice({
  name: 'syncCursors',
  initialState,
  reducers: {
    setChangeCursor: (
      state,
      {payload}: PayloadAction<{cacheName: string; cursor: ChangeCursor}>,
    ) => {
      state.changeCursors[payload.cacheName] = payload.cursor;
    },
    removeForeignCursors: (
      state,
      {payload: scoutTeamId}: PayloadAction<string | null>,
    ) => {
      for (const [cacheName, cursor] of Object.entries(state.changeCursors)) {
        if (cursor.scoutTeamId !== scoutTeamId) {
          delete state.changeCursors[cacheName];
        }
      }
    },
    setDirectoryVersion: (
      state,
      {payload}: PayloadAction<{resource: string; version: number}>,
    ) => {
      state.directoryVersions[payload.resource] = payload.version;
    },
    setLastSyncedAt: (state, {payload}: PayloadAction<number>) => {
      state.lastSyncedAt = payload;
    },
  },
});

export const {
  setChangeCursor,
  removeForeignCursors,
  setDirectoryVersion,
  setLastSyncedAt,
} = syncCursorsSlice.actions;
