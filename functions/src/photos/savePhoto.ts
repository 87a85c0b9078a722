import type {Transaction} from 'firebase-admin/firestore';

import {type Photo, PHOTO_LIMIT} from '../../../src/domain/photo';
import {getPhotoKey} from '../../../src/domain/photoChunk';
import {
  collections,
  createWorkspaceQuery,
  readDocuments,
} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {assertParameterEquals, createRejection} from '../common/errors';
import {readStoredCopy} from '../common/readStoredCopy';
import {firestore} from '../firebaseAdmin';
import {requireMember} from '../memberships/membershipChecks';
import {assertChunksComplete, deleteChunks} from './photoChunks';

const assertBelowPhotoLimit = async (
  transaction: Transaction,
  photo: Photo,
) => {
  const teamPhotos = await readDocuments(
    transaction,
    createWorkspaceQuery(collections.photos, photo.scoutTeamId)
      .where('season', '==', photo.season)
      .where('teamNumber', '==', photo.teamNumber)
      .where('deleted', '==', false),
  );
  if (teamPhotos.filter(({id}) => id !== photo.id).length >= PHOTO_LIMIT) {
    throw createRejection('photoLimit');
  }
};

export const savePhoto = defineCallable('savePhoto', (photo, callerId) => {
  const {id, scoutTeamId, authorId} = photo;
  assertParameterEquals(photo, 'deleted', false);
  assertParameterEquals(photo, 'remoteKey', getPhotoKey(photo));

  return firestore.runTransaction(async transaction => {
    await requireMember(transaction, scoutTeamId, callerId);
    const reference = collections.photos.doc(id);
    const stored = await readStoredCopy(transaction, reference, scoutTeamId);
    if (authorId !== callerId || (stored && stored.authorId !== callerId)) {
      throw createRejection('notAuthor');
    }
    if (stored?.deleted) {
      // The upload outlasted the deletion, and has stored chunks again.
      await deleteChunks(transaction, stored);
      return stored;
    }
    if (stored && stored.updatedAt >= photo.updatedAt) {
      return stored;
    }
    await assertBelowPhotoLimit(transaction, photo);
    await assertChunksComplete(transaction, photo);
    transaction.set(reference, photo);
    return photo;
  });
});
