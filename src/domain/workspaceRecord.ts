import {idSchema, timestampSchema} from './schemaPrimitives';

/** The keys of every record that syncs. Timestamps are integer milliseconds. */
export interface WorkspaceRecord {
  id: string;
  scoutTeamId: string;
  updatedAt: number;
}

export type SyncState = 'draft' | 'pending' | 'synced' | 'failed';

export const TOMBSTONE_RETENTION_DAYS = 30;

export const workspaceRecordShape = {
  id: idSchema,
  scoutTeamId: idSchema,
  updatedAt: timestampSchema,
};

/**
 * Returns an `updatedAt` later than that of every previous version, so that an
 * edit from a client with negative clock skew wins over the version it edited.
 */
export const getNextUpdatedAt = (
  ...previousVersions: ({updatedAt: number} | null | undefined)[]
) =>
  Math.max(
    Date.now(),
    ...previousVersions.map(version => (version?.updatedAt ?? 0) + 1),
  );
