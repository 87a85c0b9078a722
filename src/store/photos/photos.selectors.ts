import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import type {RootState} from '../rootReducer';
import {overlayRecords} from '../syncQueue/overlayRecords';
import {
  createQueuedRecordsSelector,
  selectQueueEntry,
} from '../syncQueue/syncQueue.selectors';
import {photoCache} from './photos.slice';

/** Returns the queued copy, or else the cached one; undefined once deleted. */
export const selectPhoto = (state: RootState, photoId: string) => {
  const photo =
    selectQueueEntry(state, 'photo', photoId)?.record ??
    photoCache.findRecord(state.photos, photoId);
  return photo?.deleted ? undefined : photo;
};

const selectPhotos = createSelector(
  [
    (state: RootState) => photoCache.listRecords(state.photos),
    createQueuedRecordsSelector('photo'),
  ],
  (cachedPhotos, queuedPhotos) =>
    overlayRecords(cachedPhotos, queuedPhotos).filter(photo => !photo.deleted),
);

/** Returns one team's photos of the season, newest first. */
export const selectTeamPhotos = createSelector(
  [
    selectPhotos,
    (_state: RootState, season: number) => season,
    (_state: RootState, _season: number, teamNumber: number) => teamNumber,
  ],
  (photos, season, teamNumber) =>
    orderBy(
      photos.filter(
        photo => photo.season === season && photo.teamNumber === teamNumber,
      ),
      photo => photo.takenAt,
      'desc',
    ),
);

/** Returns the number of photos taken at the event, by team number. */
export const selectEventPhotoCounts = createSelector(
  [selectPhotos, (_state: RootState, eventKey: string) => eventKey],
  (photos, eventKey) => {
    const eventPhotos = photos.filter(photo => photo.eventKey === eventKey);
    const photoCounts = new Map<number, number>();
    for (const {teamNumber} of eventPhotos) {
      photoCounts.set(teamNumber, (photoCounts.get(teamNumber) ?? 0) + 1);
    }
    return photoCounts;
  },
);
