import {getFollowedEventId} from '../../domain/followedEvent';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {requireMemberIds} from '../session/session.selectors';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {followCache} from './followedEvents.slice';

export const setEventFollowed =
  (eventKey: string, followed: boolean): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const {scoutTeamId} = requireMemberIds(state);
    const id = getFollowedEventId(scoutTeamId, eventKey);
    const updatedAt = getNextUpdatedAt(
      followCache.findRecord(state.followedEvents, id),
      selectQueueEntry(state, 'follow', id)?.record,
    );
    await dispatch(
      enqueueRecord({
        kind: 'follow',
        record: {id, scoutTeamId, eventKey, followed, updatedAt},
      }),
    );
  };
