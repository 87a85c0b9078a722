import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import omit from 'lodash/omit';

import {
  CHUNK_MAX_LENGTH,
  getChunkId,
  getPossibleChunkIds,
} from '../../src/domain/photoChunk';
import {buildChunk, buildPhoto} from '../support/emulatorRecords';
import {
  type Actor,
  getFirestore,
  getReference,
  isAllowed,
  OTHER_SCOUT_TEAM_ID,
  SCOUT_TEAM_ID,
  seedDocument,
  seedMembership,
  USER_IDS,
} from './support/environment';

/** Describes the upload of one chunk of a new photo by `actor`. */
const createUpload = (actor: Actor = 'author', index = 0) => {
  const photo = buildPhoto(SCOUT_TEAM_ID, USER_IDS[actor]);
  const chunk = buildChunk(photo, {index, chunkCount: index + 1});
  const reference = getReference(
    actor,
    `photoChunks/${getChunkId(photo, index)}`,
  );
  const data = {...chunk, serverUpdatedAt: serverTimestamp()};
  return {
    photo,
    reference,
    data,
    seedChunk: () => seedDocument(reference.path, chunk),
    canSet: (changes = {}) =>
      isAllowed(setDoc(reference, {...data, ...changes})),
  };
};

const EXAMPLE_PHOTO = buildPhoto(SCOUT_TEAM_ID, USER_IDS.author);
const CHUNK_KEYS = [
  ...Object.keys(buildChunk(EXAMPLE_PHOTO)),
  'serverUpdatedAt',
];
const CHUNK_COUNT_MAX = getPossibleChunkIds(EXAMPLE_PHOTO).length;

describe('create', () => {
  it('allows data of the maximum length', async () => {
    expect(
      await createUpload().canSet({data: 'A'.repeat(CHUNK_MAX_LENGTH)}),
    ).toBe(true);
  });

  it('allows the last possible index', async () => {
    expect(await createUpload('author', CHUNK_COUNT_MAX - 1).canSet()).toBe(
      true,
    );
  });

  it.each([-1, CHUNK_COUNT_MAX])('denies index %i', async index => {
    expect(await createUpload('author', index).canSet()).toBe(false);
  });

  it('denies an index equal to chunkCount', async () => {
    expect(await createUpload('author', 1).canSet({chunkCount: 1})).toBe(false);
  });

  it.each(CHUNK_KEYS)('denies a chunk without %s', async key => {
    const {reference, data} = createUpload();

    expect(await isAllowed(setDoc(reference, omit(data, key)))).toBe(false);
  });

  it.each(CHUNK_KEYS)('denies a chunk with a mistyped %s', async key => {
    expect(await createUpload().canSet({[key]: ['A']})).toBe(false);
  });

  it.each([
    ['an unknown key', {caption: 'swerve'}],
    ['empty data', {data: ''}],
    ['data above the maximum length', {data: 'A'.repeat(CHUNK_MAX_LENGTH + 1)}],
    ["a photoId other than its id's", {photoId: 'other-photo'}],
    ["an index other than its id's", {index: 1, chunkCount: 2}],
    ["another workspace's scoutTeamId", {scoutTeamId: OTHER_SCOUT_TEAM_ID}],
    [
      "the client's time as serverUpdatedAt",
      {serverUpdatedAt: Timestamp.now()},
    ],
  ])('denies a chunk with %s', async (_, changes) => {
    expect(await createUpload().canSet(changes)).toBe(false);
  });

  it("denies a scout an id that starts with another member's", async () => {
    const {reference, data} = createUpload();

    const request = setDoc(getReference('scout', reference.path), {
      ...data,
      authorId: USER_IDS.scout,
    });

    expect(await isAllowed(request)).toBe(false);
  });

  it('denies a removed member a chunk of their own', async () => {
    expect(await createUpload('removedMember').canSet()).toBe(false);
  });
});

describe('update', () => {
  it('allows a retry to rewrite a chunk', async () => {
    const {seedChunk, canSet} = createUpload();
    await seedChunk();

    expect(await canSet()).toBe(true);
  });

  it('denies a move to another workspace, even for a member of both', async () => {
    const {seedChunk, canSet} = createUpload();
    await seedChunk();
    await seedMembership('second-workspace', USER_IDS.author, 'scout');

    expect(await canSet({scoutTeamId: 'second-workspace'})).toBe(false);
  });
});

describe('delete', () => {
  it('allows the author a batch of all possible ids, of which one exists', async () => {
    const {photo, seedChunk} = createUpload();
    await seedChunk();
    const batch = writeBatch(getFirestore('author'));
    for (const chunkId of getPossibleChunkIds(photo)) {
      batch.delete(getReference('author', `photoChunks/${chunkId}`));
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it("denies a missing id that starts with another member's", async () => {
    const {path} = createUpload().reference;

    expect(await isAllowed(deleteDoc(getReference('scout', path)))).toBe(false);
  });
});

describe('an author who now belongs to another workspace', () => {
  it.each([
    ['read', ({reference}) => isAllowed(getDoc(reference))],
    ['rewrite', ({canSet}) => canSet()],
    ['move', ({canSet}) => canSet({scoutTeamId: OTHER_SCOUT_TEAM_ID})],
    ['delete', ({reference}) => isAllowed(deleteDoc(reference))],
  ])('cannot %s their chunk', async (_, isOperationAllowed) => {
    const upload = createUpload('nonMember');
    await upload.seedChunk();

    expect(await isOperationAllowed(upload)).toBe(false);
  });
});
