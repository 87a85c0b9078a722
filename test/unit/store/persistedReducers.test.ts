import {installFakeClock} from '../../support/clock';
import {startOfflineClient} from '../support/fakeClient';

installFakeClock();

it('passes a flush to no unchanged partition', async () => {
  const client = await startOfflineClient();
  const cacheState = client.select(state => state.scoutCards);

  await client.addCard();

  expect(client.select(state => state.scoutCards)).toBe(cacheState);
});
