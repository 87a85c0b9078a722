import type {WorkspaceRecord} from '../../domain/workspaceRecord';

/** A queued record replaces the cached record with its id, unless that one is newer. */
export const overlayRecords = <SyncedRecord extends WorkspaceRecord>(
  cachedRecords: SyncedRecord[],
  queuedRecords: SyncedRecord[],
) => {
  if (queuedRecords.length === 0) {
    return cachedRecords;
  }
  const unmatchedRecords = new Map(
    queuedRecords.map(record => [record.id, record]),
  );
  const overlaidRecords = cachedRecords.map(cached => {
    const queued = unmatchedRecords.get(cached.id);
    if (!queued) {
      return cached;
    }
    unmatchedRecords.delete(queued.id);
    return queued.updatedAt >= cached.updatedAt ? queued : cached;
  });
  return [...overlaidRecords, ...unmatchedRecords.values()];
};
