import {onSchedule} from 'firebase-functions/scheduler';

import {TOMBSTONE_RETENTION_DAYS} from '../../../src/domain/workspaceRecord';
import {collections} from '../common/collections';
import {deleteQueryResults} from '../common/deleteDocuments';
import {DAY_MS} from '../common/durations';
import {purgeOrphanedChunks} from './purgeOrphanedChunks';

export const purgeTombstones = onSchedule(
  {
    schedule: 'every day 09:00',
    timeZone: 'UTC',
    timeoutSeconds: 1800,
    memory: '512MiB',
  },
  async () => {
    const now = Date.now();
    // A client's `updatedAt` can be weeks older than the tombstone's upload.
    const cutoff = new Date(now - TOMBSTONE_RETENTION_DAYS * DAY_MS);

    for (const collection of [collections.scoutCards, collections.photos]) {
      await deleteQueryResults(
        collection
          .where('deleted', '==', true)
          .where('serverUpdatedAt', '<', cutoff),
      );
    }
    for (const collection of [
      collections.signInCodes,
      collections.rateLimits,
    ]) {
      await deleteQueryResults(collection.where('expiresAt', '<', now));
    }
    await purgeOrphanedChunks(cutoff);
  },
);
