import get from 'lodash/get';
import mapValues from 'lodash/mapValues';

import {
  eventCache,
  teamCache,
} from '../../../src/store/directory/directory.slice';
import {templateCache} from '../../../src/store/fieldTemplates/fieldTemplates.slice';
import {followCache} from '../../../src/store/followedEvents/followedEvents.slice';
import {photoCache} from '../../../src/store/photos/photos.slice';
import {robotProfileCache} from '../../../src/store/robotProfiles/robotProfiles.slice';
import {
  cardCache,
  cardDrafts,
} from '../../../src/store/scoutCards/scoutCards.slice';
import {selectUnsyncedCounts} from '../../../src/store/session/unsyncedRecords.selectors';
import {syncQueue} from '../../../src/store/syncQueue/syncQueue.slice';
import {ADMIN} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {IMAGE_BASE64} from '../../support/storeDriver';
import {startClient} from '../support/fakeClient';
// Installed apps hold rows like these. When a test here fails, write a
// migration (docs/sync.md) instead of changing an existing row.
import version1Rows from './fixtures/version1Rows.json';

installFakeClock();

const COLLECTIONS = [
  cardCache,
  cardDrafts,
  eventCache,
  followCache,
  photoCache,
  robotProfileCache,
  syncQueue,
  teamCache,
  templateCache,
];

let client;
let state;

beforeEach(async () => {
  const rows = new Map(
    Object.entries(mapValues(version1Rows, row => JSON.stringify(row))),
  );
  client = await startClient({rows, account: ADMIN, isOnline: false});
  state = client.select(rootState => rootState);
});

it('has a row for every persisted slice', () => {
  const sliceNames = Object.keys(version1Rows).map(key => key.split('/')[0]);

  expect(new Set([...sliceNames, 'syncStatus'])).toEqual(
    new Set(Object.keys(state)),
  );
});

it('opens every row unchanged', () => {
  expect(
    mapValues(version1Rows, (_row, key) => get(state, key.split('/'))),
  ).toEqual(version1Rows);
});

it('finds every record by id in the partition that stores it', () => {
  for (const {name, findRecord} of COLLECTIONS) {
    const recordsById = Object.assign(
      {},
      ...Object.values(state[name]).map(partition => partition.records),
    );

    expect(recordsById).not.toEqual({});
    expect(
      mapValues(recordsById, (_record, id) => findRecord(state[name], id)),
    ).toEqual(recordsById);
  }
});

it('keeps the partition counts of version 1', () => {
  const counts = COLLECTIONS.map(({name, partitionReducers}) => [
    name,
    partitionReducers.length,
  ]);

  expect(Object.fromEntries(counts)).toEqual({
    cardDrafts: 1,
    events: 4,
    fieldTemplates: 16,
    followedEvents: 1,
    photos: 8,
    robotProfiles: 8,
    scoutCards: 64,
    syncQueue: 16,
    teams: 4,
  });
});

it('counts both drafts and every queue entry as unsynced', () => {
  expect(client.select(selectUnsyncedCounts)).toMatchObject({
    draftCount: 2,
    pendingCount: 6,
    failedCount: 1,
  });
});

it('uploads a stored entry of every kind', async () => {
  const entries = client.getQueue();
  expect(new Set(entries.map(entry => entry.kind))).toEqual(
    new Set([
      'card',
      'photo',
      'robotProfile',
      'follow',
      'teamColors',
      'template',
    ]),
  );
  const photoEntry = entries.find(entry => entry.kind === 'photo');
  await client.services.photoFiles.writeBase64(
    photoEntry.record.id,
    IMAGE_BASE64,
  );

  await client.setOnline(true);
  client.retryAll();
  await advanceTime();

  expect(client.getQueue()).toEqual([]);
  expect(client.server.cards.list()).toMatchObject([{values: {points: 3}}]);
});
