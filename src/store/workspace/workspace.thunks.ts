import type {CallableInput} from '../../domain/callables';
import type {Enrollment, TeamColors} from '../../domain/scoutTeam';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {setTemplateDraft} from '../fieldTemplates/fieldTemplates.slice';
import {cardDrafts} from '../scoutCards/scoutCards.slice';
import {sendRequest} from '../session/sendRequest';
import {requireMemberIds, selectProfile} from '../session/session.selectors';
import {applyProfile} from '../session/session.thunks';
import {
  selectQueueEntries,
  selectQueueEntry,
} from '../syncQueue/syncQueue.selectors';
import {discardEntries, enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {selectMemberships, selectScoutTeam} from './workspace.selectors';
import {putScoutTeam, setMemberships} from './workspace.slice';

const applyEnrollment =
  ({user, scoutTeam, membership}: Enrollment): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(applyProfile(user));
    dispatch(putScoutTeam(scoutTeam));
    // The subscription may have delivered every member before the response came.
    if (selectMemberships(getState()).length === 0) {
      dispatch(setMemberships([membership]));
    }
  };

export const createScoutTeam =
  (input: CallableInput<'createScoutTeam'>): AppThunk =>
  async dispatch => {
    const enrollment = await dispatch(
      sendRequest(({scoutTeams}) => scoutTeams.createScoutTeam(input)),
    );
    dispatch(applyEnrollment(enrollment));
  };

export const joinScoutTeam =
  (input: CallableInput<'joinScoutTeam'>): AppThunk =>
  async dispatch => {
    const enrollment = await dispatch(
      sendRequest(({memberships}) => memberships.joinScoutTeam(input)),
    );
    dispatch(applyEnrollment(enrollment));
  };

const discardUnsyncedRecords =
  (scoutTeamId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const state = getState();
    const drafts = cardDrafts
      .listRecords(state.cardDrafts)
      .filter(draft => draft.scoutTeamId === scoutTeamId);
    const entries = selectQueueEntries(state).filter(
      entry => entry.record.scoutTeamId === scoutTeamId,
    );
    dispatch(cardDrafts.removeRecords(drafts.map(draft => draft.id)));
    dispatch(setTemplateDraft({scoutTeamId, draft: null}));
    dispatch(discardEntries(entries));
  };

/** Also discards that workspace's unsynced records, so the caller warns about them first. */
export const leaveScoutTeam = (): AppThunk => async (dispatch, getState) => {
  const {scoutTeamId} = requireMemberIds(getState());
  await dispatch(
    sendRequest(({memberships}) => memberships.leaveScoutTeam({scoutTeamId})),
  );

  dispatch(discardUnsyncedRecords(scoutTeamId));
  dispatch(
    applyProfile({
      displayName: selectProfile(getState())?.displayName ?? '',
      scoutTeamId: null,
    }),
  );
};

export const saveTeamColors =
  ({primaryColor, accentColor}: TeamColors): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const {scoutTeamId} = requireMemberIds(state);
    const updatedAt = getNextUpdatedAt(
      selectScoutTeam(state),
      selectQueueEntry(state, 'teamColors', scoutTeamId)?.record,
    );
    await dispatch(
      enqueueRecord({
        kind: 'teamColors',
        record: {
          id: scoutTeamId,
          scoutTeamId,
          primaryColor,
          accentColor,
          updatedAt,
        },
      }),
    );
  };
