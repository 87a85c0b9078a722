import {randomUUID} from 'node:crypto';

import {buildCard, UPDATED_AT} from '../support/emulatorRecords';
import {expectParameterError, expectRejection} from './support/client';
import {
  matchStoredRecord,
  readDocument,
  writeRecords,
} from './support/database';
import {createWorkspace} from './support/workspace';

let workspace;
let card;

beforeAll(async () => {
  workspace = await createWorkspace();
});

beforeEach(async () => {
  card = buildCard(workspace.scoutTeamId, randomUUID());
  await writeRecords('scoutCards', [card]);
});

const buildEdit = (changes = {}) => ({
  ...card,
  updatedAt: UPDATED_AT + 1,
  ...changes,
});

const updateCard = (edit, {admin} = workspace) =>
  admin.call('updateScoutCardAsAdmin', edit);

const readCard = () => readDocument(`scoutCards/${card.id}`);

it.each([
  ['replaces the answers of', {values: {climb: ['High']}}],
  ['stores a tombstone for', {deleted: true}],
])("%s another member's card", async (_, changes) => {
  const edit = buildEdit(changes);

  expect(await updateCard(edit)).toEqual(edit);
  expect(await readCard()).toEqual(matchStoredRecord(edit));
});

it('keeps authorId and createdAt', async () => {
  await updateCard(buildEdit({authorId: workspace.admin.id, createdAt: 1}));

  expect(await readCard()).toEqual(matchStoredRecord(buildEdit()));
});

it.each([
  ['an earlier', UPDATED_AT - 1],
  ['the same', UPDATED_AT],
])('returns the stored copy for %s updatedAt', async (_, updatedAt) => {
  expect(await updateCard(buildEdit({deleted: true, updatedAt}))).toEqual(card);
  expect(await readCard()).toEqual(card);
});

it('does not recreate a purged card', async () => {
  await expectRejection(
    updateCard(buildEdit({id: randomUUID()})),
    'NOT_FOUND',
    'recordDeleted',
  );
});

it("neither returns nor overwrites another workspace's card", async () => {
  const otherWorkspace = await createWorkspace();
  const edit = buildEdit({scoutTeamId: otherWorkspace.scoutTeamId});

  await expectParameterError(updateCard(edit, otherWorkspace), 'id');
  expect(await readCard()).toEqual(card);
});

it.each([
  ['a nested object', {nested: true}],
  ['a text of 2,001 characters', 'x'.repeat(2001)],
])('rejects %s as an answer', async (_, answer) => {
  await expectParameterError(
    updateCard(buildEdit({values: {notes: answer}})),
    'values',
  );
});
