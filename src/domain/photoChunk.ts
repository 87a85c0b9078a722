import times from 'lodash/times';

import {type Photo, PHOTO_MAX_BYTES} from './photo';

/** One part of a photo's base64 data. A stored chunk adds `serverUpdatedAt`. */
export interface PhotoChunk {
  scoutTeamId: string;
  authorId: string;
  photoId: string;
  index: number;
  chunkCount: number;
  data: string;
}

export type PhotoReference = Pick<Photo, 'scoutTeamId' | 'authorId' | 'id'>;

// A Firestore document holds at most 1 MiB.
export const CHUNK_MAX_LENGTH = 900_000;

const BASE64_MAX_LENGTH = Math.ceil(PHOTO_MAX_BYTES / 3) * 4;
const CHUNK_COUNT_MAX = Math.ceil(BASE64_MAX_LENGTH / CHUNK_MAX_LENGTH);

/** Returns the photo's key in the `PhotoStore`. */
export const getPhotoKey = ({scoutTeamId, authorId, id}: PhotoReference) =>
  `${scoutTeamId}/${authorId}/${id}`;

export const parsePhotoKey = (key: string): PhotoReference => {
  const [scoutTeamId, authorId, id] = key.split('/');
  if (!scoutTeamId || !authorId || !id) {
    throw new Error(`key "${key}" is not "scoutTeamId/authorId/photoId"`);
  }
  return {scoutTeamId, authorId, id};
};

/** Starts with `authorId`, so that nobody can claim another member's chunk. */
export const getChunkId = ({authorId, id}: PhotoReference, index: number) =>
  `${authorId}_${id}_${index}`;

/** Returns the id of every chunk that the photo can have. */
export const getPossibleChunkIds = (photo: PhotoReference) =>
  times(CHUNK_COUNT_MAX, index => getChunkId(photo, index));
