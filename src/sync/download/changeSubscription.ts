import {milliseconds} from 'date-fns/milliseconds';
import difference from 'lodash/difference';

import {
  TOMBSTONE_RETENTION_DAYS,
  type WorkspaceRecord,
} from '../../domain/workspaceRecord';
import type {
  ChangeSet,
  ChangeSubscription,
  Observer,
} from '../../services/subscription';
import type {
  CollectionState,
  RecordCollection,
} from '../../store/recordCollection';
import type {RootState} from '../../store/rootReducer';
import {setChangeCursor} from '../../store/syncStatus/syncCursors.slice';
import type {ServerConnection} from '../../store/syncStatus/syncStatus.slice';
import {reportSyncFailure} from '../reportSyncFailure';
import type {WorkspaceSyncContext} from '../syncContext';
import {subscribeWithRetry} from './subscribeWithRetry';

// A server timestamp is the time of the request, not of the commit, so a record
// can appear with a timestamp slightly before the cursor.
const CURSOR_OVERLAP_MS = 60_000;

// An older cursor could miss a deletion whose tombstone has been purged.
const CURSOR_MAX_AGE_MS = milliseconds({days: TOMBSTONE_RETENTION_DAYS - 5});

interface ChangeSource<SyncedRecord> {
  cache: RecordCollection<SyncedRecord>;
  selectCacheState: (state: RootState) => CollectionState<SyncedRecord>;
  subscribe: ChangeSubscription<SyncedRecord>;
  /** Receives the ids of the records that were stored or removed. */
  onCacheUpdate?: (ids: string[]) => void;
  /** Runs once a snapshot's records are in storage. */
  onStored?: () => void;
  onConnectionChange?: (connection: ServerConnection) => void;
}

/** Keeps `cache` current by downloading only what changed after its cursor. */
export const subscribeToChanges = <SyncedRecord extends WorkspaceRecord>(
  context: WorkspaceSyncContext,
  {
    cache,
    selectCacheState,
    subscribe,
    onCacheUpdate,
    onStored,
    onConnectionChange,
  }: ChangeSource<SyncedRecord>,
) => {
  const {dispatch, getState, persistence, scoutTeamId} = context;
  const reportFailure = (error: unknown) =>
    reportSyncFailure(context, `download:${cache.name}`, error);

  // Without a cursor the first result is complete, and it proves that any of
  // these ids that it lacks has been purged.
  let unconfirmedIds: string[] = [];
  let isFullDownload = false;

  const getCachedIds = () =>
    cache.listRecords(selectCacheState(getState())).map(record => record.id);

  /** Returns null when the cursor is missing, expired or another workspace's. */
  const getCursorPosition = () => {
    const cursor = getState().syncCursors.changeCursors[cache.name];
    const isUsable =
      cursor?.scoutTeamId === scoutTeamId &&
      Math.abs(Date.now() - cursor.receivedAt) <= CURSOR_MAX_AGE_MS;
    return isUsable ? cursor.serverUpdatedAt : null;
  };

  const storeChanges = async ({
    records,
    maxServerUpdatedAt,
  }: ChangeSet<SyncedRecord>) => {
    const receivedIds = records.map(record => record.id);
    const purgedIds = difference(unconfirmedIds, receivedIds);
    unconfirmedIds = [];
    dispatch(cache.removeRecords(purgedIds));
    dispatch(cache.putRecords(records));
    onCacheUpdate?.([...receivedIds, ...purgedIds]);

    // The cursor advances only past records that are stored.
    await persistence.confirmWrites(cache);
    onStored?.();
    const position = getCursorPosition();
    // Only a full download renews a cursor that expired during the subscription.
    if (position === null && !isFullDownload) {
      return;
    }
    isFullDownload = false;
    const serverUpdatedAt = Math.max(position ?? 0, maxServerUpdatedAt);
    dispatch(
      setChangeCursor({
        cacheName: cache.name,
        cursor: {scoutTeamId, serverUpdatedAt, receivedAt: Date.now()},
      }),
    );
  };

  const subscribeFromCursor = (observer: Observer<ChangeSet<SyncedRecord>>) => {
    const position = getCursorPosition();
    isFullDownload = position === null;
    unconfirmedIds = isFullDownload ? getCachedIds() : [];
    const updatedAfter = Math.max(0, (position ?? 0) - CURSOR_OVERLAP_MS);
    return subscribe({scoutTeamId, updatedAfter}, observer);
  };

  return subscribeWithRetry(subscribeFromCursor, {
    onData: changes => void storeChanges(changes).catch(reportFailure),
    onError: reportFailure,
    onConnectionChange,
  });
};
