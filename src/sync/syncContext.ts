import type {UnknownAction} from '@reduxjs/toolkit';

import type {AppDispatch, ThunkDependencies} from '../store/appThunk';
import type {RootState} from '../store/rootReducer';

/** What the parts of one sync session share. */
export interface SyncContext extends ThunkDependencies {
  userId: string;
  getState: () => RootState;
  /** Does nothing once the session has stopped, so a stale response changes no state. */
  dispatch: (action: UnknownAction) => void;
  dispatchThunk: AppDispatch;
  isStopped: () => boolean;
}

export interface WorkspaceSyncContext extends SyncContext {
  scoutTeamId: string;
}
