import {cardCache} from '../../../src/store/scoutCards/scoutCards.slice';
import {saveCard} from '../../../src/store/scoutCards/scoutCards.thunks';
import {selectSyncPhase} from '../../../src/store/syncStatus/syncStatus.selectors';
import {advanceTime, installFakeClock} from '../../support/clock';
import {startOfflineClient} from '../support/fakeClient';

installFakeClock();

let client;

const addCardWithId = id =>
  client.dispatch(saveCard({...client.openDraft({points: 1}), id}));

const getQueuedIds = () => client.getQueue().map(({record}) => record.id);

describe('an unwritable cache partition', () => {
  beforeEach(async () => {
    client = await startOfflineClient();
    const [index] = cardCache.getAffectedIndexes(
      cardCache.removeRecords(['unwritable']),
    );
    client.storage.failWrites(`scoutCards/${index}`);
    await addCardWithId('unwritable');
  });

  it('blocks no later card of another partition', async () => {
    await client.setOnline(true);

    await addCardWithId('writable');
    await advanceTime();

    expect(getQueuedIds()).toEqual(['unwritable']);
  });

  it('blocks no other card of the same batch', async () => {
    await addCardWithId('writable');

    await client.setOnline(true);

    expect(getQueuedIds()).toEqual(['unwritable']);
  });

  it('sets the phase storageFull while offline too', async () => {
    await client.setOnline(true);
    await client.setOnline(false);

    expect(client.select(selectSyncPhase)).toBe('storageFull');
  });

  it('sets the phase storageFull until it is written', async () => {
    await client.setOnline(true);
    expect(client.select(selectSyncPhase)).toBe('storageFull');

    client.storage.allowWrites();
    await advanceTime(5_000);

    expect(client.select(selectSyncPhase)).toBe('upToDate');
  });
});
