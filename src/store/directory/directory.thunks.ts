import difference from 'lodash/difference';

import {createUnlistedTeam} from '../../domain/directory';
import {getTodayDate} from '../../utils/dates';
import type {AppThunk} from '../appThunk';
import {selectFollowedEventKeys} from '../followedEvents/followedEvents.selectors';
import {sendRequest} from '../session/sendRequest';
import {setDirectoryVersion} from '../syncStatus/syncCursors.slice';
import {
  selectDirectoryStatus,
  selectEvent,
  selectIsEventReadyOffline,
} from './directory.selectors';
import {eventCache, setDirectoryStatus, teamCache} from './directory.slice';

// A failed download rejects and leaves the cache as it was.

/** Runs `download` unless `resource` was downloaded since the directory last changed. */
const downloadIfOutdated =
  (resource: string, download: AppThunk): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const version = selectDirectoryStatus(getState())?.updatedAt ?? 0;
    if (getState().syncCursors.directoryVersions[resource] === version) {
      return;
    }
    await dispatch(download);
    await persistence.confirmWrites(eventCache);
    await persistence.confirmWrites(teamCache);
    // A sign-out during the writes has emptied the caches again.
    if (selectDirectoryStatus(getState())) {
      dispatch(setDirectoryVersion({resource, version}));
    }
  };

const downloadStatus = (): AppThunk => async dispatch => {
  const status = await dispatch(
    sendRequest(({directory}) => directory.getStatus()),
  );
  if (status) {
    dispatch(setDirectoryStatus(status));
  }
};

const downloadSeason =
  (season: number): AppThunk =>
  async dispatch => {
    const events = await dispatch(
      sendRequest(({directory}) => directory.getEvents(season)),
    );
    dispatch(eventCache.putRecords(events));
  };

const downloadTeams =
  (teamNumbers: number[]): AppThunk =>
  async dispatch => {
    const teams = await dispatch(
      sendRequest(({directory}) => directory.getTeams(teamNumbers)),
    );
    const unlistedNumbers = difference(
      teamNumbers,
      teams.map(team => team.number),
    );
    dispatch(
      teamCache.putRecords([
        ...teams,
        ...unlistedNumbers.map(createUnlistedTeam),
      ]),
    );
  };

const downloadEvent =
  (eventKey: string): AppThunk =>
  async dispatch => {
    const event = await dispatch(
      sendRequest(({directory}) => directory.getEvent(eventKey)),
    );
    if (event) {
      await dispatch(downloadTeams(event.teamNumbers));
      dispatch(eventCache.putRecords([event]));
    }
  };

export const cacheSeason = (season: number) =>
  downloadIfOutdated(`season:${season}`, downloadSeason(season));

export const cacheEvent = (eventKey: string) =>
  downloadIfOutdated(`event:${eventKey}`, downloadEvent(eventKey));

/** For a team that is scouted without being on the event's list. */
export const cacheTeam = (teamNumber: number) =>
  downloadIfOutdated(`team:${teamNumber}`, downloadTeams([teamNumber]));

const cacheFollowedEvents = (): AppThunk => async (dispatch, getState) => {
  for (const eventKey of selectFollowedEventKeys(getState())) {
    // Each download costs one read per team, and a past event no longer changes.
    const endDate = selectEvent(getState(), eventKey)?.endDate;
    const hasEnded = endDate && endDate < getTodayDate();
    if (!hasEnded || !selectIsEventReadyOffline(getState(), eventKey)) {
      await dispatch(cacheEvent(eventKey));
    }
  }
};

const updateDirectory =
  (updateSeason: (currentSeason: number) => AppThunk): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(downloadStatus());
    const status = selectDirectoryStatus(getState());
    if (status) {
      await dispatch(updateSeason(status.currentSeason));
      await dispatch(cacheFollowedEvents());
    }
  };

/** Brings the current season and the followed events up to date. */
export const cacheDirectory = () => updateDirectory(cacheSeason);

/** Like `cacheDirectory`, but always downloads `season` (by default the current one). */
export const reloadDirectory = (season?: number) =>
  updateDirectory(currentSeason => downloadSeason(season ?? currentSeason));
