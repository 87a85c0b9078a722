import {randomUUID} from 'node:crypto';

import {subDays} from 'date-fns';

import {deleteDocuments} from '../../functions/src/common/deleteDocuments';
import {HOUR_MS} from '../../functions/src/common/durations';
import {firestore} from '../../functions/src/firebaseAdmin';
import {purgeTombstones} from '../../functions/src/retention/purgeTombstones';
import {buildPhoto} from '../support/emulatorRecords';
import {
  readDocument,
  readWorkspaceRecords,
  updateDocument,
  writeDocument,
  writeRecords,
} from './support/database';
import {writeChunk} from './support/workspace';

// The emulator runs no schedules.
const runPurge = () =>
  purgeTombstones.run({scheduleTime: new Date().toISOString()});

const addDocument = async (collectionName: string, data: object) => {
  const path = `${collectionName}/${randomUUID()}`;
  await writeDocument(path, data);
  return path;
};

const isPurged = async (collectionName: string, data: object) => {
  const path = await addDocument(collectionName, data);
  await runPurge();
  return (await readDocument(path)) === undefined;
};

describe.each(['scoutCards', 'photos'])('%s', collectionName => {
  it('purges a tombstone stored 31 days ago, whatever its updatedAt', async () => {
    const tombstone = {
      deleted: true,
      updatedAt: Date.now(),
      serverUpdatedAt: subDays(Date.now(), 31),
    };

    expect(await isPurged(collectionName, tombstone)).toBe(true);
  });

  it('keeps a tombstone stored 29 days ago, whatever its updatedAt', async () => {
    const tombstone = {
      deleted: true,
      updatedAt: 0,
      serverUpdatedAt: subDays(Date.now(), 29),
    };

    expect(await isPurged(collectionName, tombstone)).toBe(false);
  });

  it('keeps an old record that is not deleted', async () => {
    const record = {deleted: false, serverUpdatedAt: subDays(Date.now(), 31)};

    expect(await isPurged(collectionName, record)).toBe(false);
  });
});

it('keeps a card that is restored between the query and the deletion', async () => {
  const path = await addDocument('scoutCards', {deleted: true});
  const snapshot = await firestore.doc(path).get();
  await updateDocument(path, {deleted: false});

  await deleteDocuments([snapshot]);

  expect(await readDocument(path)).toEqual({deleted: false});
});

describe.each(['signInCodes', 'rateLimits'])('%s', collectionName => {
  it('purges an expired document', async () => {
    expect(await isPurged(collectionName, {expiresAt: Date.now() - 1})).toBe(
      true,
    );
  });

  it('keeps a document that has not expired', async () => {
    expect(
      await isPurged(collectionName, {expiresAt: Date.now() + HOUR_MS}),
    ).toBe(false);
  });
});

describe('photoChunks', () => {
  let photo;

  beforeEach(() => {
    photo = buildPhoto(randomUUID(), randomUUID());
  });

  const isChunkPurged = async (ageDays: number) => {
    await writeChunk(photo, {serverUpdatedAt: subDays(Date.now(), ageDays)});
    await runPurge();
    const chunks = await readWorkspaceRecords('photoChunks', photo.scoutTeamId);
    return chunks.length === 0;
  };

  it('purges a chunk with no photo after 31 days', async () => {
    expect(await isChunkPurged(31)).toBe(true);
  });

  it('keeps a chunk with no photo after 29 days', async () => {
    expect(await isChunkPurged(29)).toBe(false);
  });

  it('keeps an old chunk of a stored photo', async () => {
    await writeRecords('photos', [photo]);

    expect(await isChunkPurged(31)).toBe(false);
  });

  it.each([
    {deleted: true},
    {authorId: 'other-author'},
    {scoutTeamId: 'other-workspace'},
  ])('purges an old chunk whose photo has %j', async changes => {
    await writeRecords('photos', [{...photo, ...changes}]);

    expect(await isChunkPurged(31)).toBe(true);
  });
});
