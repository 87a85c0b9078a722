import {screen} from '@testing-library/react-native';

import {createFakeServer} from '../fakes/fakeServer';
import {createFakeServices} from '../fakes/fakeServices';
import {createCard, SCOUT} from '../fakes/records';
import {startNewCard} from './support/cardEditor';
import {
  applyChange,
  enterText,
  pressControl,
  renderApp,
} from './support/renderApp';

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

describe('an uncaught render error', () => {
  let server;
  let services;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    ({server, services} = await startNewCard());
    await enterText('Auto points', '7');
    // Team profile cannot format this date.
    await applyChange(() => server.cards.put(createCard({createdAt: NaN})));
  });

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('is reported', () => {
    expect(services.crashReporter.reportUncaughtError).toHaveBeenCalledWith(
      expect.any(RangeError),
    );
  });

  it('keeps the open card as a draft', async () => {
    await pressControl('Try again');

    expect(screen.getByText('1 of 7 answered · tap to finish')).toBeVisible();
  });
});
