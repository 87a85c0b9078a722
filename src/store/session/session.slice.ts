import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {User} from '../../domain/account';
import type {AuthUser} from '../../services/serverServices';

export type Profile = Pick<User, 'displayName' | 'scoutTeamId'>;

interface SessionState {
  /** Auth's last reported user, stored so that screens open before Auth does. */
  authUser: AuthUser | null;
  /** The user whose data this device stores. A revoked sign-in leaves it set. */
  dataOwner: AuthUser | null;
  /** Null until the server has answered for `dataOwner`. */
  profile: Profile | null;
}

const initialState: SessionState = {
  authUser: null,
  dataOwner: null,
  profile: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAuthUser: (state, {payload}: PayloadAction<AuthUser | null>) => {
      state.authUser = payload;
    },
    setDataOwner: (state, {payload}: PayloadAction<AuthUser>) => {
      state.authUser = payload;
      state.dataOwner = payload;
    },
    setProfile: (state, {payload}: PayloadAction<Profile>) => {
      state.profile = payload;
    },
  },
});

export const {setAuthUser, setDataOwner, setProfile} = sessionSlice.actions;
