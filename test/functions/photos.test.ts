import times from 'lodash/times';

import {buildPhoto, buildTombstone} from '../support/emulatorRecords';
import {
  collectOutcomes,
  expectParameterError,
  expectRejection,
} from './support/client';
import {
  matchStoredRecord,
  readWorkspaceRecords,
  writeRecords,
} from './support/database';
import {createWorkspace, writeChunk} from './support/workspace';

let scoutTeamId: string;
let workspace;
let author;
let photo;
let tombstone;

beforeEach(async () => {
  workspace = await createWorkspace();
  scoutTeamId = workspace.scoutTeamId;
  author = await workspace.addScout();
  photo = buildPhoto(scoutTeamId, author.id);
  tombstone = buildTombstone(photo);
  await writeChunk(photo);
});

const savePhoto = (input = photo) => author.call('savePhoto', input);

const readPhotos = () => readWorkspaceRecords('photos', scoutTeamId);

const readChunks = () => readWorkspaceRecords('photoChunks', scoutTeamId);

const writePhotos = (photoCount: number, overrides = {}) =>
  writeRecords(
    'photos',
    times(photoCount, () => buildPhoto(scoutTeamId, author.id, overrides)),
  );

const expectPhotoStored = async () => {
  expect(await readPhotos()).toEqual([matchStoredRecord(photo)]);
  expect(await readChunks()).toHaveLength(1);
};

const expectPhotoDeleted = async () => {
  expect(await readPhotos()).toEqual([matchStoredRecord(tombstone)]);
  expect(await readChunks()).toEqual([]);
};

describe('savePhoto', () => {
  it('stores and returns the photo', async () => {
    expect(await savePhoto()).toEqual(photo);
    await expectPhotoStored();
  });

  it('accepts a photo of four chunks', async () => {
    await Promise.all(
      times(4, index => writeChunk(photo, {index, chunkCount: 4})),
    );

    expect(await savePhoto()).toEqual(photo);
  });

  it.each([
    ['no chunk', []],
    ['no first chunk', [{index: 1, chunkCount: 2}]],
    ['no last chunk', [{index: 0, chunkCount: 2}]],
    ['its chunk in another workspace', [{scoutTeamId: 'other-workspace'}]],
  ])('rejects a photo with %s', async (_, chunks) => {
    const incompletePhoto = buildPhoto(scoutTeamId, author.id);
    await Promise.all(chunks.map(chunk => writeChunk(incompletePhoto, chunk)));

    await expectRejection(
      savePhoto(incompletePhoto),
      'FAILED_PRECONDITION',
      'photoIncomplete',
    );
  });

  it.each([
    ['remoteKey', null],
    ['remoteKey', 'workspace/author/photo'],
    ['deleted', true],
  ])('rejects %s: %j', async (parameter, value) => {
    await expectParameterError(
      savePhoto({...photo, [parameter]: value}),
      parameter,
    );
  });

  it('rejects an admin who is not the author', async () => {
    await expectRejection(
      workspace.admin.call('savePhoto', photo),
      'PERMISSION_DENIED',
      'notAuthor',
    );
  });

  it('returns the tombstone of a deleted photo and removes its new chunks', async () => {
    await author.call('deletePhoto', tombstone);
    await writeChunk(photo);

    expect(await savePhoto()).toEqual(tombstone);
    await expectPhotoDeleted();
  });
});

describe('the limit of 30 photos', () => {
  it('rejects a 31st photo', async () => {
    await writePhotos(30);

    await expectRejection(savePhoto(), 'FAILED_PRECONDITION', 'photoLimit');
  });

  it('accepts a replay of the 30th photo', async () => {
    await writePhotos(29);
    await savePhoto();

    expect(await savePhoto()).toEqual(photo);
  });

  it('accepts one of two concurrent photos as the 30th', async () => {
    const otherPhoto = buildPhoto(scoutTeamId, author.id);
    await writeChunk(otherPhoto);
    await writePhotos(29);

    const outcomes = await collectOutcomes([
      savePhoto(),
      savePhoto(otherPhoto),
    ]);

    expect(outcomes).toEqual(['accepted', 'photoLimit']);
    expect(await readPhotos()).toHaveLength(30);
  });

  it.each([{deleted: true}, {season: 2025}, {teamNumber: 1678}])(
    'does not count photos with %j',
    async overrides => {
      await writePhotos(30, overrides);

      expect(await savePhoto()).toEqual(photo);
    },
  );
});

describe('deletePhoto before savePhoto', () => {
  it('stores a tombstone for the author', async () => {
    expect(await author.call('deletePhoto', tombstone)).toEqual(tombstone);
    await expectPhotoDeleted();
  });

  it('stores nothing for an admin who is not the author', async () => {
    await expectRejection(
      workspace.admin.call('deletePhoto', tombstone),
      'NOT_FOUND',
      'recordDeleted',
    );
    expect(await readPhotos()).toEqual([]);
  });
});

describe('a stored photo', () => {
  beforeEach(() => savePhoto());

  it('is deleted by its author', async () => {
    await author.call('deletePhoto', tombstone);

    await expectPhotoDeleted();
  });

  it('stays deleted on a replay of the deletion', async () => {
    await author.call('deletePhoto', tombstone);

    expect(await author.call('deletePhoto', tombstone)).toEqual(tombstone);
    await expectPhotoDeleted();
  });

  it('is deleted by an admin, who changes no other key', async () => {
    await workspace.admin.call('deletePhoto', {
      ...tombstone,
      caption: 'tank',
      remoteKey: null,
    });

    await expectPhotoDeleted();
  });

  it('is returned for a deletion with the same updatedAt', async () => {
    expect(await author.call('deletePhoto', {...photo, deleted: true})).toEqual(
      photo,
    );
    await expectPhotoStored();
  });

  it('is not deleted by an input with deleted: false', async () => {
    await expectParameterError(
      author.call('deletePhoto', {...tombstone, deleted: false}),
      'deleted',
    );
  });

  describe.each([
    ['savePhoto', false],
    ['deletePhoto', true],
  ])('is not overwritten by %s', (name, deleted) => {
    const claimPhotoId = (caller, callerTeamId: string) =>
      caller.call(
        name,
        buildPhoto(callerTeamId, caller.id, {
          id: photo.id,
          updatedAt: photo.updatedAt + 1,
          deleted,
        }),
      );

    it('from a scout who claims to be its author', async () => {
      const scout = await workspace.addScout();

      await expectRejection(
        claimPhotoId(scout, scoutTeamId),
        'PERMISSION_DENIED',
        'notAuthor',
      );
      await expectPhotoStored();
    });

    it('from another workspace', async () => {
      const otherWorkspace = await createWorkspace();

      await expectParameterError(
        claimPhotoId(otherWorkspace.admin, otherWorkspace.scoutTeamId),
        'id',
      );
      await expectPhotoStored();
    });
  });
});
