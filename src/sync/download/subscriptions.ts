import type {User} from '../../domain/account';
import type {Subscription, Unsubscribe} from '../../services/subscription';
import {templateCache} from '../../store/fieldTemplates/fieldTemplates.slice';
import {followCache} from '../../store/followedEvents/followedEvents.slice';
import {deleteUnusedPhotoFiles} from '../../store/photos/photoFiles.thunks';
import {photoCache} from '../../store/photos/photos.slice';
import {robotProfileCache} from '../../store/robotProfiles/robotProfiles.slice';
import {cardCache} from '../../store/scoutCards/scoutCards.slice';
import {markCardsAsUploaded} from '../../store/scoutCards/scoutCards.thunks';
import {applyProfile} from '../../store/session/session.thunks';
import {setLastSyncedAt} from '../../store/syncStatus/syncCursors.slice';
import {setServerConnection} from '../../store/syncStatus/syncStatus.slice';
import {
  putScoutTeam,
  setMemberships,
} from '../../store/workspace/workspace.slice';
import {reportSyncFailure} from '../reportSyncFailure';
import type {SyncContext, WorkspaceSyncContext} from '../syncContext';
import {subscribeToChanges} from './changeSubscription';
import {subscribeWithRetry} from './subscribeWithRetry';

const NEW_USER_PROFILE = {displayName: '', scoutTeamId: null};

/**
 * The user can read this document with or without a workspace, so it reveals a
 * removal, and its subscription reports the shared connection's state.
 */
export const subscribeToUser = (context: SyncContext) => {
  const {services, userId, dispatch, dispatchThunk} = context;

  return subscribeWithRetry<User | null>(
    observer => services.users.subscribeToUser(userId, observer),
    {
      onData: user => dispatchThunk(applyProfile(user ?? NEW_USER_PROFILE)),
      onError: error => reportSyncFailure(context, 'download:user', error),
      onConnectionChange: connection =>
        dispatch(setServerConnection({name: 'user', connection})),
    },
  );
};

export const subscribeToWorkspace = (
  context: WorkspaceSyncContext,
): Unsubscribe[] => {
  const {services, scoutTeamId, dispatch, dispatchThunk} = context;

  const subscribeToResult = <Data>(
    name: string,
    subscribe: Subscription<Data>,
    onData: (data: Data) => void,
  ) =>
    subscribeWithRetry<Data>(observer => subscribe(scoutTeamId, observer), {
      onData,
      onError: error => reportSyncFailure(context, `download:${name}`, error),
    });

  return [
    subscribeToResult(
      'scoutTeam',
      services.scoutTeams.subscribeToScoutTeam,
      scoutTeam => {
        if (scoutTeam) {
          dispatch(putScoutTeam(scoutTeam));
        }
      },
    ),
    subscribeToResult(
      'memberships',
      services.memberships.subscribeToMemberships,
      memberships => dispatch(setMemberships(memberships)),
    ),
    subscribeToResult(
      templateCache.name,
      services.fieldTemplates.subscribeToTemplates,
      templates => dispatch(templateCache.putRecords(templates)),
    ),
    subscribeToResult(
      followCache.name,
      services.followedEvents.subscribeToFollowedEvents,
      follows => dispatch(followCache.putRecords(follows)),
    ),
    subscribeToChanges(context, {
      cache: cardCache,
      selectCacheState: state => state.scoutCards,
      subscribe: services.scoutCards.subscribeToCards,
      onCacheUpdate: cardIds => dispatchThunk(markCardsAsUploaded(cardIds)),
      onStored: () => dispatch(setLastSyncedAt(Date.now())),
      onConnectionChange: connection =>
        dispatch(setServerConnection({name: 'cards', connection})),
    }),
    subscribeToChanges(context, {
      cache: robotProfileCache,
      selectCacheState: state => state.robotProfiles,
      subscribe: services.robotProfiles.subscribeToRobotProfiles,
    }),
    subscribeToChanges(context, {
      cache: photoCache,
      selectCacheState: state => state.photos,
      subscribe: services.photos.subscribeToPhotos,
      onCacheUpdate: photoIds =>
        dispatchThunk(deleteUnusedPhotoFiles(photoIds)),
    }),
  ];
};
