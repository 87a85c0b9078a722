import {createSelector} from '@reduxjs/toolkit';

import {
  DEFAULT_TEAM_COLORS,
  FORMER_MEMBER_NAME,
  type TeamColors,
} from '../../domain/scoutTeam';
import type {RootState} from '../rootReducer';
import {selectScoutTeamId, selectUserId} from '../session/session.selectors';

export const selectScoutTeam = (state: RootState) => state.workspace.scoutTeam;

export const selectMemberships = (state: RootState) =>
  state.workspace.memberships;

const selectMembership = (state: RootState, userId: string | null) =>
  selectMemberships(state).find(membership => membership.userId === userId);

export const selectIsAdmin = (state: RootState) =>
  selectMembership(state, selectUserId(state))?.role === 'admin';

export const selectIsLastAdmin = (state: RootState) =>
  selectIsAdmin(state) &&
  selectMemberships(state).filter(({role}) => role === 'admin').length === 1;

// A scout who has just joined knows only their own membership, but is never alone.
export const selectIsOnlyMember = (state: RootState) =>
  selectIsAdmin(state) && selectMemberships(state).length === 1;

/** True when the user may edit or delete `record`: as its author, or as an admin. */
export const selectCanModify = (
  state: RootState,
  record: {authorId: string; scoutTeamId: string},
) =>
  record.scoutTeamId === selectScoutTeamId(state) &&
  (record.authorId === selectUserId(state) || selectIsAdmin(state));

export const selectAuthorName = (state: RootState, authorId: string) =>
  authorId === selectUserId(state)
    ? 'You'
    : (selectMembership(state, authorId)?.displayName ?? FORMER_MEMBER_NAME);

const selectColorSource = (state: RootState) =>
  selectScoutTeam(state) ?? DEFAULT_TEAM_COLORS;

/** Returns the colours that the server has confirmed. */
export const selectTeamColors = createSelector(
  [
    (state: RootState) => selectColorSource(state).primaryColor,
    (state: RootState) => selectColorSource(state).accentColor,
  ],
  (primaryColor, accentColor): TeamColors => ({primaryColor, accentColor}),
);
