import type {UnknownAction} from '@reduxjs/toolkit';

import {isConnectionError, ServiceError} from '../services/serviceError';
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

/** Reports every failure except a missing connection, which is normal at a venue. */
export const reportSyncFailure = (
  {services}: Pick<SyncContext, 'services'>,
  operation: string,
  error: unknown,
) => {
  if (!isConnectionError(error)) {
    const code =
      error instanceof ServiceError
        ? (error.reason ?? error.code)
        : 'unexpected';
    services.crashReporter.reportSyncFailure({operation, code});
  }
};
