import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {selectSyncPhase} from '../../../src/store/syncStatus/syncStatus.selectors';
import {createFakeConnectivity} from '../../fakes/fakeConnectivity';
import {createCard} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {startClient} from '../support/fakeClient';

installFakeClock();

let client;
let cardId;

// The device reports being offline although its network works.
beforeEach(async () => {
  const {connectivity, setOnline} = createFakeConnectivity();
  client = await startClient({
    configure: services => {
      services.connectivity = connectivity;
    },
  });
  setOnline(false);
  cardId = await client.addCard({points: 7});
  await advanceTime();
});

it('trusts the report until the server answers', () => {
  expect(client.select(selectSyncPhase)).toBe('offline');
  expect(client.server.cards.list()).toEqual([]);
});

it.each([
  ['Retry all', () => client.retryAll()],
  ['foreground', () => client.dispatch(resumeSync())],
  ['a card snapshot', () => client.server.cards.put(createCard())],
])('uploads after %s', async (_trigger, triggerSnapshot) => {
  triggerSnapshot();
  await advanceTime();

  expect(client.server.cards.get(cardId).values).toEqual({points: 7});
  expect(client.select(selectSyncPhase)).toBe('upToDate');
});

it('stays offline after Retry all when the report is correct', async () => {
  await client.setOnline(false);

  client.retryAll();
  await advanceTime();

  expect(client.select(selectSyncPhase)).toBe('offline');
});

it('returns to offline when the connection drops', async () => {
  client.retryAll();
  await advanceTime();

  await client.setOnline(false);

  expect(client.select(selectSyncPhase)).toBe('offline');
});
