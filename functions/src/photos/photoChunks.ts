import type {Transaction} from 'firebase-admin/firestore';
import range from 'lodash/range';

import {
  getPossibleChunkIds,
  type PhotoReference,
} from '../../../src/domain/photoChunk';
import {collections} from '../common/collections';
import {createRejection} from '../common/errors';

/**
 * Reads the photo's chunks without their `data`. A chunk's id names no
 * workspace, so a chunk that the author stored in another one is left out.
 */
const readChunks = async (transaction: Transaction, photo: PhotoReference) => {
  const snapshots = await transaction.getAll(
    ...getPossibleChunkIds(photo).map(id => collections.photoChunks.doc(id)),
    {fieldMask: ['scoutTeamId', 'index', 'chunkCount']},
  );
  return snapshots.filter(
    snapshot => snapshot.data()?.scoutTeamId === photo.scoutTeamId,
  );
};

export const assertChunksComplete = async (
  transaction: Transaction,
  photo: PhotoReference,
) => {
  const snapshots = await readChunks(transaction, photo);
  const chunks = snapshots.map(snapshot => snapshot.data());
  const chunkCount = chunks[0]?.chunkCount;
  const isComplete =
    chunkCount !== undefined &&
    range(chunkCount).every(index => chunks[index]?.index === index);
  if (!isComplete) {
    throw createRejection('photoIncomplete');
  }
};

/** Reads and then writes, so a transaction calls it before its other writes. */
export const deleteChunks = async (
  transaction: Transaction,
  photo: PhotoReference,
) => {
  const snapshots = await readChunks(transaction, photo);
  snapshots.forEach(({ref}) => transaction.delete(ref));
};
