import type {RootState} from '../rootReducer';

export type SessionStage =
  | 'restoring'
  | 'signedOut'
  | 'ownerConflict'
  | 'loadingProfile'
  | 'noTeam'
  | 'member';

export const selectAuthUser = (state: RootState) => state.session.authUser;

export const selectDataOwner = (state: RootState) => state.session.dataOwner;

export const selectProfile = (state: RootState) => state.session.profile;

/** Returns null unless the signed-in user owns the stored data. */
export const selectUserId = ({session: {authUser, dataOwner}}: RootState) =>
  authUser && authUser.id === dataOwner?.id ? authUser.id : null;

export const selectScoutTeamId = (state: RootState) =>
  state.session.profile?.scoutTeamId ?? null;

export const selectSessionStage = (state: RootState): SessionStage => {
  if (!selectAuthUser(state)) {
    return state.syncStatus.isAuthRestored ? 'signedOut' : 'restoring';
  }
  if (!selectUserId(state)) {
    return 'ownerConflict';
  }
  if (!selectProfile(state)) {
    return 'loadingProfile';
  }
  return selectScoutTeamId(state) ? 'member' : 'noTeam';
};

/** For thunks that only a member's screens dispatch. */
export const requireMemberIds = (state: RootState) => {
  const userId = selectUserId(state);
  const scoutTeamId = selectScoutTeamId(state);
  if (!userId || !scoutTeamId) {
    throw new Error(
      `Expected session stage "member", got "${selectSessionStage(state)}"`,
    );
  }
  return {userId, scoutTeamId};
};
