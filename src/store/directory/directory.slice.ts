import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {
  DirectoryEvent,
  DirectoryStatus,
  DirectoryTeam,
} from '../../domain/directory';
import {createRecordCollection} from '../recordCollection';

export const eventCache = createRecordCollection<DirectoryEvent>({
  name: 'events',
  partitionCount: 4,
  getId: event => event.key,
});

export const teamCache = createRecordCollection<DirectoryTeam>({
  name: 'teams',
  partitionCount: 4,
  getId: team => String(team.number),
});

const initialState: {status: DirectoryStatus | null} = {status: null};

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    setDirectoryStatus: (state, {payload}: PayloadAction<DirectoryStatus>) => {
      const {currentSeason, seasons, updatedAt} = payload;
      state.status = {currentSeason, seasons, updatedAt};
    },
  },
});

export const {setDirectoryStatus} = directorySlice.actions;
