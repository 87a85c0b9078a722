import {createSelector} from '@reduxjs/toolkit';

import {
  applyRobotProfileEdit,
  getRobotProfileId,
} from '../../domain/robotProfile';
import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {robotProfileCache} from './robotProfiles.slice';

export const selectRobotProfileId = (
  state: RootState,
  season: number,
  teamNumber: number,
) => getRobotProfileId(selectScoutTeamId(state) ?? '', season, teamNumber);

/** Returns the profile as it will be once the queued edit has uploaded. */
export const selectRobotProfile = createSelector(
  [
    (state: RootState, profileId: string) =>
      robotProfileCache.findRecord(state.robotProfiles, profileId),
    (state: RootState, profileId: string) =>
      selectQueueEntry(state, 'robotProfile', profileId)?.record,
  ],
  (cachedProfile, queuedEdit) =>
    queuedEdit
      ? applyRobotProfileEdit(cachedProfile, queuedEdit)
      : cachedProfile,
);
