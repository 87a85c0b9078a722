import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';

import type {PhotoFiles} from '../deviceServices';
import {ServiceError} from '../serviceError';
import {deleteIfExists} from './fileSystem';
import {runStorageRead, runStorageWrite} from './nativeErrors';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
// A rename is atomic only within one file system.
const TEMPORARY_PATH = `${PHOTO_DIRECTORY}/incoming.tmp`;

// Writes share TEMPORARY_PATH, and a deletion must not overtake a write.
const writeMutex = new Mutex();

const runExclusiveWrite = (operation: string, write: () => Promise<unknown>) =>
  runStorageWrite(operation, () => writeMutex.runExclusive(write));

const getPhotoUri = (photoId: string) =>
  `file://${PHOTO_DIRECTORY}/${photoId}.jpg`;

const writeAtomically = (
  photoId: string,
  writeContent: (path: string) => Promise<void>,
) =>
  runExclusiveWrite(`write photo ${photoId}`, async () => {
    await mkdir(PHOTO_DIRECTORY);
    // On iOS, neither a copy nor a move replaces an existing file.
    await deleteIfExists(TEMPORARY_PATH);
    try {
      await writeContent(TEMPORARY_PATH);
      await deleteIfExists(getPhotoUri(photoId));
      await moveFile(TEMPORARY_PATH, getPhotoUri(photoId));
    } finally {
      await deleteIfExists(TEMPORARY_PATH);
    }
  });

/** Stores a copy of `sourcePath` as the file of `photoId`. */
export const importPhotoFile = (photoId: string, sourcePath: string) =>
  writeAtomically(photoId, path => copyFile(sourcePath, path));

export const photoFiles: PhotoFiles = {
  findUri: async photoId => {
    const uri = getPhotoUri(photoId);
    return (await exists(uri)) ? uri : null;
  },

  readBase64: async localUri => {
    if (!(await exists(localUri))) {
      throw new ServiceError('not-found', `No photo file at ${localUri}`, {
        reason: 'photoFileMissing',
      });
    }
    return runStorageRead(`read ${localUri}`, () =>
      readFile(localUri, 'base64'),
    );
  },

  writeBase64: async (photoId, base64) => {
    await writeAtomically(photoId, path => writeFile(path, base64, 'base64'));
    return getPhotoUri(photoId);
  },

  deleteFiles: photoIds =>
    runExclusiveWrite(`delete photos ${photoIds.join(', ')}`, async () => {
      for (const photoId of photoIds) {
        await deleteIfExists(getPhotoUri(photoId));
      }
    }),

  deleteAllFiles: () =>
    runExclusiveWrite('delete all photos', () =>
      deleteIfExists(PHOTO_DIRECTORY),
    ),
};
