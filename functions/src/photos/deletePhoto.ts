import {getPhotoKey} from '../../../src/domain/photoChunk';
import {collections} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {assertParameterEquals, createRejection} from '../common/errors';
import {readStoredCopy} from '../common/readStoredCopy';
import {firestore} from '../firebaseAdmin';
import {requireMember} from '../memberships/membershipChecks';
import {deleteChunks} from './photoChunks';

export const deletePhoto = defineCallable('deletePhoto', (input, callerId) => {
  const {id, scoutTeamId, updatedAt} = input;
  assertParameterEquals(input, 'deleted', true);
  if (input.remoteKey !== null) {
    assertParameterEquals(input, 'remoteKey', getPhotoKey(input));
  }

  return firestore.runTransaction(async transaction => {
    const {role} = await requireMember(transaction, scoutTeamId, callerId);
    const reference = collections.photos.doc(id);
    const stored = await readStoredCopy(transaction, reference, scoutTeamId);
    // The author's `savePhoto` may still be in flight, and must find a tombstone.
    const photo = stored ?? input;
    const isAuthor = photo.authorId === callerId;
    if (!isAuthor && role !== 'admin') {
      throw createRejection('notAuthor');
    }
    if (!isAuthor && !stored) {
      throw createRejection('recordDeleted');
    }
    if (stored && stored.updatedAt >= updatedAt) {
      return stored;
    }
    await deleteChunks(transaction, photo);
    const tombstone = {...photo, deleted: true, updatedAt};
    transaction.set(reference, tombstone);
    return tombstone;
  });
});
