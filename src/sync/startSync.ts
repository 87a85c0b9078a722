import type {AppRuntime} from '../store/openStore';
import type {RootState} from '../store/rootReducer';
import {
  selectScoutTeamId,
  selectUserId,
} from '../store/session/session.selectors';
import {applyAuthUser} from '../store/session/session.thunks';
import {resumeSync} from '../store/syncQueue/syncQueue.slice';
import {selectIsReportedOnline} from '../store/syncStatus/syncStatus.selectors';
import {setReportedOnline} from '../store/syncStatus/syncStatus.slice';
import {reportSyncFailure} from './reportSyncFailure';
import {subscribeToSelector} from './storeListeners';
import {startSyncSession} from './syncSession';

/** `userId` is null until Auth has restored the user who owns the queue. */
const selectSyncTarget = (state: RootState) => ({
  userId: state.syncStatus.isAuthRestored ? selectUserId(state) : null,
  scoutTeamId: selectScoutTeamId(state),
});

/**
 * Follows Auth and connectivity, and runs one sync session for the current user
 * and workspace. Returns a function that stops everything.
 */
export const startSync = (runtime: AppRuntime) => {
  const {store, services} = runtime;
  let stopSession: (() => void) | null = null;

  const replaceSession = () => {
    stopSession?.();
    const {userId, scoutTeamId} = selectSyncTarget(store.getState());
    stopSession = userId
      ? startSyncSession(runtime, userId, scoutTeamId)
      : null;
  };

  replaceSession();
  const subscriptions = [
    subscribeToSelector(store, selectSyncTarget, replaceSession),
    services.connectivity.subscribe(isOnline => {
      const isReconnect = isOnline && !selectIsReportedOnline(store.getState());
      store.dispatch(setReportedOnline(isOnline));
      if (isReconnect) {
        store.dispatch(resumeSync());
      }
    }),
    services.auth.subscribeToAuthUser(authUser => {
      store
        .dispatch(applyAuthUser(authUser))
        .catch((error: unknown) =>
          reportSyncFailure(runtime, 'replaceDataOwner', error),
        );
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopSession?.();
  };
};
