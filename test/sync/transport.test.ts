import times from 'lodash/times';

import {saveCard} from '../../src/store/scoutCards/scoutCards.thunks';
import {selectNotices} from '../../src/store/syncStatus/syncStatus.selectors';
import {waitUntil} from './support/waitUntil';
import {
  createTestWorkspace,
  reconnectInOrder,
  retryWithoutFaults,
  startClient,
  waitForBackoff,
} from './support/workspaceFixture';

const PERMISSION_MESSAGE = "You don't have permission to do this.";

let workspace;
let client;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  client = await startClient(workspace.scout);
});

describe.each([
  ['a Firestore write', 'scoutCards', () => client.addCard()],
  ['a callable', 'robotProfiles', () => client.saveRobotNotes('Swerve')],
])('%s', (_title, collectionName, saveRecord) => {
  it.each(['reset', 'dropResponse', 401, 409, 429, 500, 503])(
    'stays pending after the fault %s, and then stores one document',
    async fault => {
      client.proxy.setFaults(() => fault);

      await saveRecord();
      await waitForBackoff(client);
      expect(client.getQueue()).toMatchObject([{syncState: 'pending'}]);
      expect(await workspace.readDocuments(collectionName)).toHaveLength(
        fault === 'dropResponse' ? 1 : 0,
      );

      await retryWithoutFaults(client);
      expect(client.getQueue()).toEqual([]);
      expect(await workspace.readDocuments(collectionName)).toHaveLength(1);
    },
  );
});

it('replays a whole batch in one request after its response was lost', async () => {
  await client.disconnect();
  await Promise.all(times(3, () => client.addCard()));
  client.proxy.setFaults(() => 'dropResponse');
  client.reconnect();
  await waitForBackoff(client);

  await retryWithoutFaults(client);

  expect(client.proxy.countRequests('commit')).toBe(2);
  expect(client.select(selectNotices)).toEqual([]);
  expect(await workspace.readDocuments('scoutCards')).toEqual(
    client.getCards(),
  );
});

it('uploads on Retry all while the first request is still stalled', async () => {
  client.proxy.setFaults(() => 'stall');
  await client.addCard();
  await waitUntil(() => client.proxy.countRequests('commit') === 1);

  client.proxy.clearFaults();
  client.retryAll();
  // The automatic retry would take 20 s.
  await client.waitForUploads(14_000);

  expect(await workspace.readDocuments('scoutCards')).toHaveLength(1);
});

it('uploads 100 cards in five requests at a round trip of 300 ms', async () => {
  await client.disconnect();
  await Promise.all(times(100, () => client.addCard()));
  client.proxy.setLatency(300);

  await reconnectInOrder([client]);

  expect(client.proxy.countRequests('commit')).toBe(5);
  expect(await workspace.readDocuments('scoutCards')).toHaveLength(100);
});

describe('one rejected card in a batch', () => {
  const expectOnlyDraftToFail = async (draft, syncError) => {
    await client.disconnect();
    await client.addCard();
    await client.dispatch(saveCard(draft));
    await client.addCard();

    await reconnectInOrder([client]);

    expect(client.getQueue()).toMatchObject([
      {record: {id: draft.id}, syncState: 'failed', syncError},
    ]);
    expect(await workspace.readDocuments('scoutCards')).toHaveLength(2);
  };

  it.each([
    [400, "The server didn't accept this."],
    [403, PERMISSION_MESSAGE],
  ])('fails alone after HTTP %d', async (status, syncError) => {
    const draft = client.openDraft({points: 1});
    client.proxy.setFaults(({name, body}) =>
      name === 'commit' && body.includes(draft.id) ? status : null,
    );

    await expectOnlyDraftToFail(draft, syncError);
  });

  it('fails alone when the rules deny it', () =>
    expectOnlyDraftToFail(
      {...client.openDraft({points: 1}), teamNumber: 0},
      PERMISSION_MESSAGE,
    ));
});
