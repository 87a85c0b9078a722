import {randomUUID} from 'node:crypto';

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {getChunkId} from '../../src/domain/photoChunk';
import {
  buildCard,
  buildChunk,
  buildMembership,
  buildPhoto,
} from '../support/emulatorRecords';
import {
  type Actor,
  getFirestore,
  getMembershipPath,
  getReference,
  isAllowed,
  SCOUT_TEAM_ID,
  seedDocument,
  seedMembership,
  USER_IDS,
} from './support/environment';

const MEMBERS: Actor[] = ['scout', 'author', 'admin'];
const SIGNED_IN_USERS: Actor[] = ['nonMember', 'removedMember', ...MEMBERS];
const ACTORS: Actor[] = ['signedOut', ...SIGNED_IN_USERS];

const MEMBER_READ_ACCESS = {get: MEMBERS, list: MEMBERS};
const AUTHOR_WRITE_ACCESS = {create: ['author'], update: ['author']};

/** The actors who may perform each operation. Nobody may perform an omitted one. */
const EXPECTED_ACCESS = {
  users: {get: ['author']},
  scoutTeams: {get: MEMBERS},
  memberships: MEMBER_READ_ACCESS,
  inviteCodes: {get: ['admin'], list: ['admin']},
  fieldTemplates: MEMBER_READ_ACCESS,
  followedEvents: MEMBER_READ_ACCESS,
  scoutCards: {...MEMBER_READ_ACCESS, ...AUTHOR_WRITE_ACCESS},
  robotProfiles: MEMBER_READ_ACCESS,
  photos: MEMBER_READ_ACCESS,
  photoChunks: {
    ...MEMBER_READ_ACCESS,
    ...AUTHOR_WRITE_ACCESS,
    delete: ['author'],
  },
  events: {get: SIGNED_IN_USERS, list: SIGNED_IN_USERS},
  teams: {get: SIGNED_IN_USERS, list: SIGNED_IN_USERS},
  directory: {get: SIGNED_IN_USERS},
  signInCodes: {},
  rateLimits: {},
  undeclaredCollection: {},
};

/** Returns a document of the workspace that belongs to `author`, if it has an owner. */
const buildDocument = (collectionName: string) => {
  const workspaceData = {scoutTeamId: SCOUT_TEAM_ID, authorId: USER_IDS.author};
  switch (collectionName) {
    case 'users':
      return {id: USER_IDS.author, data: workspaceData};
    case 'scoutTeams':
      return {id: SCOUT_TEAM_ID, data: workspaceData};
    case 'directory':
      return {id: 'status', data: {currentSeason: 2026}};
    case 'memberships': {
      const data = buildMembership(SCOUT_TEAM_ID, USER_IDS.author, 'scout');
      return {id: data.id, data};
    }
    case 'scoutCards': {
      const data = buildCard(SCOUT_TEAM_ID, USER_IDS.author);
      return {id: data.id, data};
    }
    case 'photoChunks': {
      const photo = buildPhoto(SCOUT_TEAM_ID, USER_IDS.author);
      return {id: getChunkId(photo, 0), data: buildChunk(photo)};
    }
    default:
      return {id: randomUUID(), data: workspaceData};
  }
};

const OPERATIONS = {
  get: reference => getDoc(reference),
  list: reference =>
    getDocs(query(reference.parent, where('scoutTeamId', '==', SCOUT_TEAM_ID))),
  create: (reference, data) =>
    setDoc(reference, {...data, serverUpdatedAt: serverTimestamp()}),
  update: reference =>
    updateDoc(reference, {serverUpdatedAt: serverTimestamp()}),
  delete: reference => deleteDoc(reference),
};

// The `create` test of memberships deletes this one.
beforeEach(() => seedMembership(SCOUT_TEAM_ID, USER_IDS.author, 'scout'));

describe.each(Object.keys(EXPECTED_ACCESS))('%s', collectionName => {
  describe.each(Object.keys(OPERATIONS))('%s', operation => {
    const expectedActors = EXPECTED_ACCESS[collectionName][operation] ?? [];

    const isAllowedFor = async (actor: Actor) => {
      const {id, data} = buildDocument(collectionName);
      const reference = doc(getFirestore(actor), collectionName, id);
      await seedDocument(reference.path, operation === 'create' ? null : data);
      return isAllowed(OPERATIONS[operation](reference, data));
    };

    it(`is allowed for ${expectedActors.join(', ') || 'nobody'}`, async () => {
      const allowedActors = [];
      for (const actor of ACTORS) {
        if (await isAllowedFor(actor)) {
          allowedActors.push(actor);
        }
      }

      expect(allowedActors).toEqual(expectedActors);
    });
  });
});

it.each(
  Object.keys(EXPECTED_ACCESS).filter(
    name => name !== 'events' && name !== 'teams',
  ),
)('denies an admin a list of %s across workspaces', async collectionName => {
  const allDocuments = collection(getFirestore('admin'), collectionName);

  expect(await isAllowed(getDocs(query(allDocuments, limit(1))))).toBe(false);
});

describe('a missing document', () => {
  const removedMembershipPath = getMembershipPath(
    SCOUT_TEAM_ID,
    USER_IDS.removedMember,
  );

  describe.each([
    ['their own user', `users/${USER_IDS.removedMember}`],
    ['their own membership', removedMembershipPath],
    ['a card', `scoutCards/${randomUUID()}`],
    ['a photo chunk', `photoChunks/${randomUUID()}`],
  ])('that is %s', (_, path) => {
    it('is readable by a removed member', async () => {
      const snapshot = await getDoc(getReference('removedMember', path));

      expect(snapshot.exists()).toBe(false);
    });

    it('is not readable after sign-out', async () => {
      expect(await isAllowed(getDoc(getReference('signedOut', path)))).toBe(
        false,
      );
    });
  });

  it("is not readable as another user's membership", async () => {
    expect(
      await isAllowed(getDoc(getReference('nonMember', removedMembershipPath))),
    ).toBe(false);
  });
});
