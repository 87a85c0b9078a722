import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import omit from 'lodash/omit';

import type {User} from '../../../src/domain/account';
import type {FieldTemplate} from '../../../src/domain/fieldTemplate';
import type {FollowedEvent} from '../../../src/domain/followedEvent';
import type {Photo} from '../../../src/domain/photo';
import type {PhotoChunk} from '../../../src/domain/photoChunk';
import type {RobotProfile} from '../../../src/domain/robotProfile';
import type {ScoutCard} from '../../../src/domain/scoutCard';
import type {
  InviteCode,
  Membership,
  ScoutTeam,
} from '../../../src/domain/scoutTeam';
import {firestore} from '../firebaseAdmin';

/** Its id is the hash of the e-mail address. */
interface SignInCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
}

interface RateLimitLog {
  attemptTimes: number[];
  expiresAt: number;
}

// Rules and functions guarantee the shape of a stored document.
const getCollection = <Data>(name: string) =>
  firestore.collection(name) as CollectionReference<Data>;

/**
 * Clients subscribe to such a collection with a cursor on `serverUpdatedAt`.
 * `set` adds that key, and a read omits it.
 */
const getCursorCollection = <Data extends object>(name: string) =>
  firestore.collection(name).withConverter<Data>({
    toFirestore: (data: object) => ({
      ...data,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    }),
    fromFirestore: snapshot => omit(snapshot.data(), 'serverUpdatedAt') as Data,
  });

export const collections = {
  users: getCollection<User>('users'),
  scoutTeams: getCollection<ScoutTeam>('scoutTeams'),
  memberships: getCollection<Membership>('memberships'),
  inviteCodes: getCollection<InviteCode>('inviteCodes'),
  fieldTemplates: getCollection<FieldTemplate>('fieldTemplates'),
  followedEvents: getCollection<FollowedEvent>('followedEvents'),
  scoutCards: getCursorCollection<ScoutCard>('scoutCards'),
  robotProfiles: getCursorCollection<RobotProfile>('robotProfiles'),
  photos: getCursorCollection<Photo>('photos'),
  photoChunks: getCollection<PhotoChunk>('photoChunks'),
  signInCodes: getCollection<SignInCode>('signInCodes'),
  rateLimits: getCollection<RateLimitLog>('rateLimits'),
};

export const createWorkspaceQuery = <Data>(
  collection: CollectionReference<Data>,
  scoutTeamId: string,
) => collection.where('scoutTeamId', '==', scoutTeamId);

export const readDocument = async <Data>(
  transaction: Transaction,
  reference: DocumentReference<Data>,
) => (await transaction.get(reference)).data();

export const readDocuments = async <Data>(
  transaction: Transaction,
  query: Query<Data>,
) => (await transaction.get(query)).docs.map(document => document.data());
