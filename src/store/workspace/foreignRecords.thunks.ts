import difference from 'lodash/difference';

import {FAILURE_MESSAGES} from '../../services/errorMessages';
import type {AppThunk} from '../appThunk';
import {templateCache} from '../fieldTemplates/fieldTemplates.slice';
import {followCache} from '../followedEvents/followedEvents.slice';
import {deleteUnusedPhotoFiles} from '../photos/photoFiles.thunks';
import {photoCache} from '../photos/photos.slice';
import type {CollectionState, RecordCollection} from '../recordCollection';
import {robotProfileCache} from '../robotProfiles/robotProfiles.slice';
import type {RootState} from '../rootReducer';
import {cardCache, cardDrafts} from '../scoutCards/scoutCards.slice';
import {selectProfile} from '../session/session.selectors';
import {markFailed} from '../syncQueue/queueEntry';
import {selectQueueEntries} from '../syncQueue/syncQueue.selectors';
import {syncQueue} from '../syncQueue/syncQueue.slice';
import {removeForeignCursors} from '../syncStatus/syncCursors.slice';
import {selectMemberships, selectScoutTeam} from './workspace.selectors';
import {clearWorkspace} from './workspace.slice';

interface ScopedRecord {
  id: string;
  scoutTeamId: string;
}

const selectUnsyncedTemplateIds = (state: RootState) =>
  [
    ...cardDrafts.listRecords(state.cardDrafts),
    ...selectQueueEntries(state).flatMap(entry =>
      entry.kind === 'card' ? entry.record : [],
    ),
  ].map(card => card.templateId);

/**
 * Removes the data of every workspace but the user's current one. The user's
 * own drafts and queue entries stay, with the templates that they use.
 */
export const removeForeignRecords =
  (): AppThunk<void> => (dispatch, getState) => {
    const state = getState();
    const profile = selectProfile(state);
    if (!profile) {
      return;
    }
    const isForeign = ({scoutTeamId}: {scoutTeamId: string}) =>
      scoutTeamId !== profile.scoutTeamId;

    const removeFromCache = <CachedRecord extends ScopedRecord>(
      cache: RecordCollection<CachedRecord>,
      cacheState: CollectionState<CachedRecord>,
      retainedIds: string[] = [],
    ) => {
      const foreignIds = cache
        .listRecords(cacheState)
        .filter(isForeign)
        .map(record => record.id);
      dispatch(cache.removeRecords(difference(foreignIds, retainedIds)));
      return foreignIds;
    };

    dispatch(removeForeignCursors(profile.scoutTeamId));
    dispatch(
      syncQueue.putRecords(
        selectQueueEntries(state)
          .filter(entry => isForeign(entry.record))
          .map(entry => markFailed(entry, FAILURE_MESSAGES.notMember)),
      ),
    );

    removeFromCache(cardCache, state.scoutCards);
    removeFromCache(followCache, state.followedEvents);
    removeFromCache(robotProfileCache, state.robotProfiles);
    removeFromCache(
      templateCache,
      state.fieldTemplates,
      selectUnsyncedTemplateIds(state),
    );
    const removedPhotoIds = removeFromCache(photoCache, state.photos);
    dispatch(deleteUnusedPhotoFiles(removedPhotoIds));

    const scoutTeam = selectScoutTeam(state);
    if (
      (scoutTeam && scoutTeam.id !== profile.scoutTeamId) ||
      selectMemberships(state).some(isForeign)
    ) {
      dispatch(clearWorkspace());
    }
  };
