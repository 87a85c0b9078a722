import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';

import type {WorkspaceRecord} from '../../domain/workspaceRecord';

/** A queued record replaces the cached record with its id, unless that one is newer. */
export const overlayRecords = <SyncedRecord extends WorkspaceRecord>(
  cachedRecords: SyncedRecord[],
  queuedRecords: SyncedRecord[],
) => {
  if (queuedRecords.length === 0) {
    return cachedRecords;
  }
  const cachedRecordsById = keyBy(cachedRecords, record => record.id);
  const currentRecords = queuedRecords.filter(
    ({id, updatedAt}) => updatedAt >= (cachedRecordsById[id]?.updatedAt ?? 0),
  );
  return unionBy(currentRecords, cachedRecords, record => record.id);
};
