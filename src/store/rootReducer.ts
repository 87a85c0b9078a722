import {combineReducers} from '@reduxjs/toolkit';

import {
  directorySlice,
  eventCache,
  teamCache,
} from './directory/directory.slice';
import {
  templateCache,
  templateDraftSlice,
} from './fieldTemplates/fieldTemplates.slice';
import {followCache} from './followedEvents/followedEvents.slice';
import {persistCollection, persistSlice} from './persistence/persistedReducers';
import type {StorageAdapter} from './persistence/storageAdapter';
import {photoCache} from './photos/photos.slice';
import {robotProfileCache} from './robotProfiles/robotProfiles.slice';
import {cardCache, cardDrafts} from './scoutCards/scoutCards.slice';
import {sessionSlice} from './session/session.slice';
import {syncQueue} from './syncQueue/syncQueue.slice';
import {noticesSlice} from './syncStatus/notices.slice';
import {syncCursorsSlice} from './syncStatus/syncCursors.slice';
import {syncStatusSlice} from './syncStatus/syncStatus.slice';
import {workspaceSlice} from './workspace/workspace.slice';

export const createRootReducer = (storage: StorageAdapter) =>
  combineReducers({
    session: persistSlice(sessionSlice, {storage, version: 1}),
    syncCursors: persistSlice(syncCursorsSlice, {storage, version: 1}),
    notices: persistSlice(noticesSlice, {storage, version: 1}),
    workspace: persistSlice(workspaceSlice, {storage, version: 1}),
    directory: persistSlice(directorySlice, {storage, version: 1}),
    templateDraft: persistSlice(templateDraftSlice, {storage, version: 1}),
    cardDrafts: persistCollection(cardDrafts, {storage, version: 1}),
    syncQueue: persistCollection(syncQueue, {storage, version: 1}),
    scoutCards: persistCollection(cardCache, {storage, version: 1}),
    fieldTemplates: persistCollection(templateCache, {storage, version: 1}),
    followedEvents: persistCollection(followCache, {storage, version: 1}),
    robotProfiles: persistCollection(robotProfileCache, {storage, version: 1}),
    photos: persistCollection(photoCache, {storage, version: 1}),
    events: persistCollection(eventCache, {storage, version: 1}),
    teams: persistCollection(teamCache, {storage, version: 1}),
    syncStatus: syncStatusSlice.reducer,
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
