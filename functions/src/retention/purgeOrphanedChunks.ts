import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import splitIntoBatches from 'lodash/chunk';

import type {PhotoChunk} from '../../../src/domain/photoChunk';
import {collections} from '../common/collections';
import {deleteDocuments} from '../common/deleteDocuments';

const CONCURRENT_READ_LIMIT = 100;

const isOrphaned = async (snapshot: QueryDocumentSnapshot) => {
  const {scoutTeamId, authorId, photoId} = snapshot.data() as PhotoChunk;
  const photo = (await collections.photos.doc(photoId).get()).data();
  return (
    !photo ||
    photo.deleted ||
    photo.scoutTeamId !== scoutTeamId ||
    photo.authorId !== authorId
  );
};

/** Deletes the chunks written before `cutoff` that belong to no photo. */
export const purgeOrphanedChunks = async (cutoff: Date) => {
  const {docs} = await collections.photoChunks
    .where('serverUpdatedAt', '<', cutoff)
    .select('scoutTeamId', 'authorId', 'photoId')
    .get();
  for (const batch of splitIntoBatches(docs, CONCURRENT_READ_LIMIT)) {
    const orphanFlags = await Promise.all(batch.map(isOrphaned));
    await deleteDocuments(batch.filter((_, index) => orphanFlags[index]));
  }
};
