import {screen} from '@testing-library/react-native';

import {createFakeServer} from '../fakes/fakeServer';
import {createFakeServices} from '../fakes/fakeServices';
import {ADMIN} from '../fakes/records';
import {POINTS} from './support/fieldBuilder';
import {
  applyChange,
  pressControl,
  renderApp,
  startApp,
} from './support/renderApp';

const startAsOnlyMember = () => {
  const server = createFakeServer();
  server.memberships
    .list()
    .filter(({role}) => role === 'scout')
    .forEach(({id}) => server.memberships.remove(id));
  return startApp({server, account: ADMIN});
};

describe('the setup steps on Events', () => {
  it('lead a new admin to Field builder', async () => {
    await startAsOnlyMember();

    await pressControl(/^Build your scout card/);

    expect(screen.getByText('No fields yet')).toBeOnTheScreen();
  });

  it('lead a new admin to the invite code', async () => {
    await startAsOnlyMember();

    await pressControl(/^Invite your scouts/);

    expect(
      screen.getByRole('button', {name: 'Share invite code'}),
    ).toBeOnTheScreen();
  });

  it('disappear once the workspace has scouts and a template', async () => {
    const {server} = await startApp({account: ADMIN});
    expect(screen.getByText('Set up your team')).toBeOnTheScreen();

    await applyChange(() => server.publishTemplate([POINTS]));

    expect(screen.queryByText('Set up your team')).toBeNull();
  });

  it('are hidden from a scout', async () => {
    await startApp();

    expect(screen.queryByText('Set up your team')).toBeNull();
  });

  it('are hidden before the first download', async () => {
    const services = createFakeServices(createFakeServer(), ADMIN);
    services.scoutCards.subscribeToCards = () => () => {};

    await renderApp(services);

    expect(screen.queryByText('Set up your team')).toBeNull();
  });
});
