import {screen} from '@testing-library/react-native';

import {createFakeServer} from '../fakes/fakeServer';
import {createFakeServices} from '../fakes/fakeServices';
import {SCOUT} from '../fakes/records';
import {pressControl, renderApp} from './support/renderApp';

describe('a storage read error at launch', () => {
  beforeEach(async () => {
    const services = createFakeServices(createFakeServer(), SCOUT);
    services.storage.getAllKeys.mockRejectedValueOnce(
      new Error('disk I/O error'),
    );
    await renderApp(services);
  });

  it('shows the retry screen', () => {
    expect(screen.getByText("Couldn't open your saved data")).toBeVisible();
  });

  it('opens the app after a successful retry', async () => {
    await pressControl('Try again');

    expect(await screen.findByText('Iron Owls · 1234')).toBeVisible();
  });
});
