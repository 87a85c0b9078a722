import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Membership, ScoutTeam} from '../../domain/scoutTeam';

interface WorkspaceState {
  scoutTeam: ScoutTeam | null;
  memberships: Membership[];
}

const initialState: WorkspaceState = {scoutTeam: null, memberships: []};

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    putScoutTeam: (state, {payload: incoming}: PayloadAction<ScoutTeam>) => {
      const stored = state.scoutTeam;
      if (
        stored?.id !== incoming.id ||
        incoming.updatedAt >= stored.updatedAt
      ) {
        state.scoutTeam = incoming;
      }
    },
    setMemberships: (state, {payload}: PayloadAction<Membership[]>) => {
      state.memberships = payload;
    },
    clearWorkspace: () => initialState,
  },
});

export const {putScoutTeam, setMemberships, clearWorkspace} =
  workspaceSlice.actions;
