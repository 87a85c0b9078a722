import {createSelector} from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';

import {createUnlistedTeam} from '../../domain/directory';
import type {RootState} from '../rootReducer';
import {eventCache, teamCache} from './directory.slice';

export const selectDirectoryStatus = (state: RootState) =>
  state.directory.status;

export const selectEvent = (state: RootState, eventKey: string) =>
  eventCache.findRecord(state.events, eventKey);

export const selectSeasonEvents = createSelector(
  [
    (state: RootState) => eventCache.listRecords(state.events),
    (_state: RootState, season: number | undefined) => season,
  ],
  (events, season) => events.filter(event => event.season === season),
);

export const selectCachedTeamsByNumber = createSelector(
  [(state: RootState) => teamCache.listRecords(state.teams)],
  teams => new Map(teams.map(team => [team.number, team])),
);

export const getUnlistedTeam = memoize(createUnlistedTeam);

/** Falls back to "Team 254" without a location when the team is not cached. */
export const selectTeam = (state: RootState, teamNumber: number) =>
  selectCachedTeamsByNumber(state).get(teamNumber) ??
  getUnlistedTeam(teamNumber);

/** True when the event has a team list, and every team on it is cached. */
export const selectIsEventReadyOffline = (
  state: RootState,
  eventKey: string,
) => {
  const teamNumbers = selectEvent(state, eventKey)?.teamNumbers ?? [];
  const cachedTeams = selectCachedTeamsByNumber(state);
  return (
    teamNumbers.length > 0 &&
    teamNumbers.every(teamNumber => cachedTeams.has(teamNumber))
  );
};
