import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {faker} from '@faker-js/faker/locale/en';
import {FieldValue} from 'firebase-admin/firestore';

import {
  getChunkId,
  getPhotoKey,
  type PhotoReference,
} from '../../src/domain/photoChunk';
import {callAs} from '../backend/accounts';
import {collections} from '../backend/admin';
import type {Member, Workspace} from '../backend/workspaces';
import {CURRENT_EVENT, SEASON} from '../season/events';

// Every file has this size, and fits in one chunk.
const IMAGE_SIZE = {width: 800, height: 600};

export const SEED_PHOTOS = [
  {teamNumber: 254, fileName: 'arm-blue.jpg', caption: 'Arm at full reach'},
  {teamNumber: 254, fileName: 'intake-blue.jpg', caption: 'Ground intake'},
  {teamNumber: 618, fileName: 'shooter-red.jpg', caption: 'Turret shooter'},
  {teamNumber: 2877, fileName: 'elevator-red.jpg', caption: 'Elevator raised'},
];

const writeChunk = async (photo: PhotoReference, fileName: string) => {
  const chunk = {
    scoutTeamId: photo.scoutTeamId,
    authorId: photo.authorId,
    photoId: photo.id,
    index: 0,
    chunkCount: 1,
    data: await readFile(path.join(__dirname, 'images', fileName), 'base64'),
    serverUpdatedAt: FieldValue.serverTimestamp(),
  };
  await collections.photoChunks.doc(getChunkId(photo, 0)).set(chunk);
};

export const seedPhotos = async (
  {scoutTeamId}: Workspace,
  author: Member,
  photos = SEED_PHOTOS,
) => {
  for (const {fileName, ...details} of photos) {
    const photo = {
      id: faker.string.uuid(),
      scoutTeamId,
      authorId: author.userId,
    };
    await writeChunk(photo, fileName);
    await callAs(author, 'savePhoto', {
      ...photo,
      ...details,
      ...IMAGE_SIZE,
      season: SEASON,
      eventKey: CURRENT_EVENT.key,
      tag: 'robot',
      remoteKey: getPhotoKey(photo),
      takenAt: Date.now(),
      updatedAt: Date.now(),
      deleted: false,
    });
  }
};
