import {
  collection,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import times from 'lodash/times';

import {TEAM_NUMBER_MAX} from '../../src/domain/directory';
import {TOTAL_FIELD_LIMIT} from '../../src/domain/fieldTemplateSchema';
import {scoutCardSchema} from '../../src/domain/scoutCard';
import {buildCard, UPDATED_AT} from '../support/emulatorRecords';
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

const CARD_KEYS = [...Object.keys(scoutCardSchema.fields), 'serverUpdatedAt'];

const buildValues = (answerCount: number) =>
  Object.fromEntries(times(answerCount, index => [`field${index}`, index]));

const buildCardData = () =>
  buildCard(SCOUT_TEAM_ID, USER_IDS.author, {
    serverUpdatedAt: serverTimestamp(),
  });

let card;
let path: string;

beforeEach(() => {
  card = buildCardData();
  path = `scoutCards/${card.id}`;
});

const canSet = (data: object, actor: Actor = 'author') =>
  isAllowed(setDoc(getReference(actor, path), data));

describe('create', () => {
  it.each([
    ['no answers', {values: {}}],
    ['the maximum number of answers', {values: buildValues(TOTAL_FIELD_LIMIT)}],
    ['the minimum teamNumber', {teamNumber: 1}],
    ['the maximum teamNumber', {teamNumber: TEAM_NUMBER_MAX}],
    ['an updatedAt in the future', {updatedAt: Date.UTC(2100, 0)}],
    ['deleted: true', {deleted: true}],
  ])('allows a card with %s', async (_, changes) => {
    expect(await canSet({...card, ...changes})).toBe(true);
  });

  it.each(CARD_KEYS)('denies a card without %s', async key => {
    expect(await canSet(omit(card, key))).toBe(false);
  });

  it.each(CARD_KEYS)('denies a card with a mistyped %s', async key => {
    const mistypedValue = typeof card[key] === 'string' ? 1 : '1';

    expect(await canSet({...card, [key]: mistypedValue})).toBe(false);
  });

  it.each([
    ['an unknown key', {syncState: 'synced'}],
    ['an id other than its document id', {id: 'other-card'}],
    ["another member's authorId", {authorId: USER_IDS.scout}],
    ["another workspace's scoutTeamId", {scoutTeamId: OTHER_SCOUT_TEAM_ID}],
    ['an empty eventKey', {eventKey: ''}],
    ['a slash in eventKey', {eventKey: '2026/casj'}],
    ['an eventKey of 129 characters', {eventKey: 'x'.repeat(129)}],
    ['a templateId of 129 characters', {templateId: 'x'.repeat(129)}],
    ['teamNumber 0', {teamNumber: 0}],
    ['a teamNumber above the maximum', {teamNumber: TEAM_NUMBER_MAX + 1}],
    ['a fractional teamNumber', {teamNumber: 254.5}],
    ['templateVersion 0', {templateVersion: 0}],
    ['a list as values', {values: [10]}],
    ['too many answers', {values: buildValues(TOTAL_FIELD_LIMIT + 1)}],
    ['a negative createdAt', {createdAt: -1}],
    ['an updatedAt that no admin can exceed', {updatedAt: Date.UTC(9999, 0)}],
    [
      "the client's time as serverUpdatedAt",
      {serverUpdatedAt: Timestamp.now()},
    ],
  ])('denies a card with %s', async (_, changes) => {
    expect(await canSet({...card, ...changes})).toBe(false);
  });

  it.each(['nonMember', 'removedMember'] as const)(
    'denies a %s a card of their own',
    async actor => {
      expect(await canSet({...card, authorId: USER_IDS[actor]}, actor)).toBe(
        false,
      );
    },
  );

  it('allows a batch of 20 cards', async () => {
    const batch = writeBatch(getFirestore('author'));
    for (const data of times(20, buildCardData)) {
      batch.set(getReference('author', `scoutCards/${data.id}`), data);
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it('denies an update that would recreate a purged card', async () => {
    expect(await isAllowed(updateDoc(getReference('author', path), card))).toBe(
      false,
    );
  });
});

describe('update', () => {
  const seedCard = (changes = {}) =>
    seedDocument(path, {...card, serverUpdatedAt: new Date(), ...changes});

  const buildEdit = (changes = {}) => ({
    ...card,
    values: {autoPoints: 20},
    updatedAt: UPDATED_AT + 1,
    ...changes,
  });

  beforeEach(() => seedCard());

  it('allows an edit with a later updatedAt', async () => {
    expect(await canSet(buildEdit())).toBe(true);
  });

  it('allows a tombstone', async () => {
    expect(await canSet(buildEdit({deleted: true}))).toBe(true);
  });

  it('allows a replay with identical content', async () => {
    expect(await canSet(card)).toBe(true);
  });

  it.each([
    ['the same updatedAt', {updatedAt: UPDATED_AT}],
    ['an earlier updatedAt', {updatedAt: UPDATED_AT - 1}],
    ['another authorId', {authorId: USER_IDS.scout}],
    ['another createdAt', {createdAt: UPDATED_AT + 1}],
    ['an unknown key', {syncState: 'synced'}],
    ['a mistyped key', {teamNumber: '254'}],
  ])('denies an edit with %s', async (_, changes) => {
    expect(await canSet(buildEdit(changes))).toBe(false);
  });

  it('denies an edit that keeps serverUpdatedAt', async () => {
    const edit = omit(buildEdit(), 'serverUpdatedAt');

    expect(await isAllowed(updateDoc(getReference('author', path), edit))).toBe(
      false,
    );
  });

  it('denies a move to another workspace, even for a member of both', async () => {
    await seedMembership('second-workspace', USER_IDS.author, 'scout');

    expect(await canSet(buildEdit({scoutTeamId: 'second-workspace'}))).toBe(
      false,
    );
  });

  it('denies an admin who makes themselves the author', async () => {
    expect(await canSet(buildEdit({authorId: USER_IDS.admin}), 'admin')).toBe(
      false,
    );
  });

  it('denies a removed member an edit of their own card', async () => {
    const authorship = {authorId: USER_IDS.removedMember};
    await seedCard(authorship);

    expect(await canSet(buildEdit(authorship), 'removedMember')).toBe(false);
  });
});

it("allows a member the subscription's cursor query", async () => {
  const changedCards = query(
    collection(getFirestore('scout'), 'scoutCards'),
    where('scoutTeamId', '==', SCOUT_TEAM_ID),
    where('serverUpdatedAt', '>', Timestamp.fromMillis(0)),
  );

  expect(await isAllowed(getDocs(changedCards))).toBe(true);
});
