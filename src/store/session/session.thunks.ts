import type {CallableInput} from '../../domain/callables';
import type {AuthUser} from '../../services/serverServices';
import type {AppThunk} from '../appThunk';
import type {RootState} from '../rootReducer';
import {cardDrafts} from '../scoutCards/scoutCards.slice';
import {selectQueueEntries} from '../syncQueue/syncQueue.selectors';
import {markAuthRestored} from '../syncStatus/syncStatus.slice';
import {removeForeignRecords} from '../workspace/foreignRecords.thunks';
import {sendRequest} from './sendRequest';
import {
  selectAuthUser,
  selectDataOwner,
  selectScoutTeamId,
} from './session.selectors';
import {
  type Profile,
  setAuthUser,
  setDataOwner,
  setProfile,
} from './session.slice';
import {selectUnsyncedCounts} from './unsyncedRecords.selectors';

/** The unsynced records still name their owner when the session row was corrupt. */
const selectOwnerId = (state: RootState) =>
  selectDataOwner(state)?.id ??
  selectQueueEntries(state)[0]?.userId ??
  cardDrafts.listRecords(state.cardDrafts).find(draft => !draft.existsOnServer)
    ?.authorId;

const deleteLocalFiles =
  (): AppThunk =>
  async (_dispatch, _getState, {services}) => {
    await Promise.all([
      services.photoFiles.deleteAllFiles(),
      services.sharing.deleteSharedFiles(),
    ]);
  };

/** Wipes the previous user's data, and makes the signed-in user the `dataOwner`. */
export const replaceDataOwner =
  (): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const authUser = selectAuthUser(getState());
    if (!authUser) {
      return;
    }
    await persistence.clear();
    try {
      await dispatch(deleteLocalFiles());
    } finally {
      // `clear` has reset `authUser`, and Auth does not report the same user again.
      dispatch(setDataOwner(authUser));
    }
  };

export const applyAuthUser =
  (authUser: AuthUser | null): AppThunk =>
  async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const isOwner =
      authUser && (ownerId === undefined || ownerId === authUser.id);
    dispatch(isOwner ? setDataOwner(authUser) : setAuthUser(authUser));
    dispatch(markAuthRestored());

    if (
      authUser &&
      !isOwner &&
      selectUnsyncedCounts(getState()).totalCount === 0
    ) {
      await dispatch(replaceDataOwner());
    }
  };

/** Applies the server's copy of the user, which decides the current workspace. */
export const applyProfile =
  ({displayName, scoutTeamId}: Profile): AppThunk<void> =>
  dispatch => {
    dispatch(setProfile({displayName, scoutTeamId}));
    dispatch(removeForeignRecords());
  };

export const updateDisplayName =
  (displayName: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(
      sendRequest(({users}) => users.updateDisplayName({displayName})),
    );
    dispatch(
      setProfile({displayName, scoutTeamId: selectScoutTeamId(getState())}),
    );
  };

export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, {services, persistence}) => {
    await services.auth.signOut();
    // Stops sync now, so that no response writes to the emptied storage.
    dispatch(setAuthUser(null));
    await persistence.clear();
    await dispatch(deleteLocalFiles());
  };

export const deleteAccount =
  (input: CallableInput<'deleteAccount'>): AppThunk =>
  async (dispatch, _getState, {services}) => {
    await services.users.deleteAccount(input);
    await dispatch(signOut());
  };
