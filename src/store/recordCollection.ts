import {
  createAction,
  type Reducer,
  type UnknownAction,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import {str as computeCrc32} from 'crc-32';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import omitBy from 'lodash/omitBy';
import times from 'lodash/times';

import type {WorkspaceRecord} from '../domain/workspaceRecord';

interface Partition<StoredRecord> {
  records: Record<string, StoredRecord>;
}

/** Partitions by index. */
export type CollectionState<StoredRecord> = Record<
  string,
  Partition<StoredRecord>
>;

interface CollectionOptions<StoredRecord> {
  name: string;
  /** Part of the stored format, like the hash that selects a partition. */
  partitionCount: number;
  getId: (record: StoredRecord) => string;
  isOutdated?: (incoming: StoredRecord, stored: StoredRecord) => boolean;
}

/**
 * Creates a slice of records by id that is stored as `partitionCount` rows, so
 * that one change serializes a fraction of it and no row grows too large.
 */
export const createRecordCollection = <StoredRecord>({
  name,
  partitionCount,
  getId,
  isOutdated = () => false,
}: CollectionOptions<StoredRecord>) => {
  type RecordsById = Record<string, StoredRecord>;

  const getPartitionIndex = (id: string) =>
    Math.abs(computeCrc32(id)) % partitionCount;

  const putRecords = createAction(
    `${name}/putRecords`,
    (records: StoredRecord[]) => ({
      payload: groupBy(records, record => getPartitionIndex(getId(record))),
    }),
  );

  const removeRecords = createAction(
    `${name}/removeRecords`,
    (ids: string[]) => ({
      payload: groupBy(ids, getPartitionIndex),
    }),
  );

  const applyPut = (
    partition: Partition<StoredRecord>,
    incomingRecords: StoredRecord[] = [],
  ) => {
    const changedRecords = incomingRecords.filter(incoming => {
      const stored = partition.records[getId(incoming)];
      return (
        !stored || !(isOutdated(incoming, stored) || isEqual(incoming, stored))
      );
    });
    if (changedRecords.length === 0) {
      return partition;
    }
    return {records: {...partition.records, ...keyBy(changedRecords, getId)}};
  };

  const applyRemoval = (
    partition: Partition<StoredRecord>,
    ids: string[] = [],
  ) =>
    ids.some(id => id in partition.records)
      ? {records: omitBy(partition.records, (_record, id) => ids.includes(id))}
      : partition;

  // Plain reducers: Immer would traverse and freeze every incoming record.
  const createPartitionReducer =
    (index: number): Reducer<Partition<StoredRecord>> =>
    (partition = {records: {}}, action) => {
      if (putRecords.match(action)) {
        return applyPut(partition, action.payload[index]);
      }
      if (removeRecords.match(action)) {
        return applyRemoval(partition, action.payload[index]);
      }
      return partition;
    };

  // Memoized on `records`: redux-persist replaces a partition when it flushes it.
  const listPartition = weakMapMemoize((records: RecordsById) =>
    Object.values(records),
  );
  const joinPartitions = weakMapMemoize((...partitions: RecordsById[]) =>
    partitions.flatMap(records => listPartition(records)),
  );

  return {
    name,
    partitionReducers: times(partitionCount, createPartitionReducer),
    putRecords,
    removeRecords,
    /** Returns the indexes of the partitions that `action` puts to or removes from. */
    getAffectedIndexes: (action: UnknownAction) =>
      putRecords.match(action) || removeRecords.match(action)
        ? Object.keys(action.payload).map(Number)
        : [],
    findRecord: (state: CollectionState<StoredRecord>, id: string) =>
      state[getPartitionIndex(id)]?.records[id],
    /** Returns the same array until a record changes. */
    listRecords: (state: CollectionState<StoredRecord>) =>
      joinPartitions(...Object.values(state).map(({records}) => records)),
  };
};

export type RecordCollection<StoredRecord> = ReturnType<
  typeof createRecordCollection<StoredRecord>
>;

/** A cache of server copies. It keeps the higher `updatedAt`; a tie takes the incoming copy. */
export const createRecordCache = <CachedRecord extends WorkspaceRecord>(
  name: string,
  {partitionCount}: {partitionCount: number},
) =>
  createRecordCollection<CachedRecord>({
    name,
    partitionCount,
    getId: record => record.id,
    isOutdated: (incoming, stored) => incoming.updatedAt < stored.updatedAt,
  });
