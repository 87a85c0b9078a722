import {setLastSyncedAt} from '../../store/syncStatus/syncCursors.slice';
import {selectIsLive} from '../../store/syncStatus/syncStatus.selectors';
import type {SyncContext} from '../syncContext';

const HEARTBEAT_INTERVAL_MS = 60_000;

/**
 * Advances `lastSyncedAt` while the subscriptions are connected but deliver
 * nothing. Returns a function that stops it.
 */
export const startHeartbeat = ({dispatch, getState}: SyncContext) => {
  let previousTickAt = Date.now();

  const timer = setInterval(() => {
    const now = Date.now();
    // An overdue tick follows a suspension, so the connection state is stale.
    const isOverdue = now - previousTickAt > 2 * HEARTBEAT_INTERVAL_MS;
    previousTickAt = now;
    if (!isOverdue && selectIsLive(getState())) {
      dispatch(setLastSyncedAt(now));
    }
  }, HEARTBEAT_INTERVAL_MS);

  return () => clearInterval(timer);
};
