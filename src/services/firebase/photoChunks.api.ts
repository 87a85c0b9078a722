import {
  doc,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';

import {
  CHUNK_MAX_LENGTH,
  getChunkId,
  getPossibleChunkIds,
  parsePhotoKey,
  type PhotoChunk,
  type PhotoReference,
} from '../../domain/photoChunk';
import type {PhotoFiles} from '../deviceServices';
import {applyTimeout} from '../requestTimeout';
import type {PhotoStore} from '../serverServices';
import {ServiceError} from '../serviceError';
import {readDocument} from './documentReads';
import type {FirebaseClients} from './firebaseClients';
import {runRequest} from './firebaseErrors';

const COLLECTION_NAME = 'photoChunks';
const CHUNK_TIMEOUT_MS = 120_000;

/**
 * Implements `PhotoStore` on Firestore, one chunk per request. Chunks are base64
 * strings: with `Bytes`, the React Native build throws a RangeError at 130 KB.
 */
export const createFirestorePhotoStore = (
  {liteFirestore}: FirebaseClients,
  photoFiles: PhotoFiles,
): PhotoStore => {
  const writeChunk = (chunkId: string, chunk: PhotoChunk) =>
    applyTimeout(
      runRequest(() =>
        setDoc(doc(liteFirestore, COLLECTION_NAME, chunkId), {
          ...chunk,
          serverUpdatedAt: serverTimestamp(),
        }),
      ),
      CHUNK_TIMEOUT_MS,
    );

  const readChunk = async (photo: PhotoReference, index: number) => {
    const chunkId = getChunkId(photo, index);
    const chunk = await applyTimeout(
      readDocument<PhotoChunk>(liteFirestore, COLLECTION_NAME, chunkId),
      CHUNK_TIMEOUT_MS,
    );
    if (!chunk) {
      throw new ServiceError('not-found', `Chunk ${chunkId} does not exist`);
    }
    return chunk;
  };

  const downloadPhoto = async (photo: PhotoReference) => {
    const firstChunk = await readChunk(photo, 0);
    let base64 = firstChunk.data;
    for (let index = 1; index < firstChunk.chunkCount; index++) {
      base64 += (await readChunk(photo, index)).data;
    }
    return photoFiles.writeBase64(photo.id, base64);
  };

  const pendingUrls = new Map<string, Promise<string>>();

  const findOrDownloadPhoto = async (remoteKey: string) => {
    const photo = parsePhotoKey(remoteKey);
    return (await photoFiles.findUri(photo.id)) ?? downloadPhoto(photo);
  };

  return {
    upload: async (localUri, key) => {
      const photo = parsePhotoKey(key);
      const base64 = await photoFiles.readBase64(localUri);
      const chunkCount = Math.ceil(base64.length / CHUNK_MAX_LENGTH);
      for (let index = 0; index < chunkCount; index++) {
        const offset = index * CHUNK_MAX_LENGTH;
        await writeChunk(getChunkId(photo, index), {
          scoutTeamId: photo.scoutTeamId,
          authorId: photo.authorId,
          photoId: photo.id,
          index,
          chunkCount,
          data: base64.slice(offset, offset + CHUNK_MAX_LENGTH),
        });
      }
      return key;
    },

    // A thumbnail and the viewer can request one photo at the same time.
    getUrl: remoteKey => {
      const pendingUrl =
        pendingUrls.get(remoteKey) ??
        findOrDownloadPhoto(remoteKey).finally(() =>
          pendingUrls.delete(remoteKey),
        );
      pendingUrls.set(remoteKey, pendingUrl);
      return pendingUrl;
    },

    remove: remoteKey => {
      const batch = writeBatch(liteFirestore);
      for (const chunkId of getPossibleChunkIds(parsePhotoKey(remoteKey))) {
        batch.delete(doc(liteFirestore, COLLECTION_NAME, chunkId));
      }
      return applyTimeout(runRequest(() => batch.commit()));
    },
  };
};
