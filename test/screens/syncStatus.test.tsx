import {screen} from '@testing-library/react-native';

import {ADMIN, createCard, SCOUT} from '../fakes/records';
import {startNewCard} from './support/cardEditor';
import {addCounter, startBuilder} from './support/fieldBuilder';
import {
  applyChange,
  enterText,
  pressControl,
  restartApp,
  startApp,
} from './support/renderApp';

const openAfterRemoval = async () => {
  const {server} = await startNewCard();
  await enterText('Auto points', '12');
  await pressControl('Back');
  await applyChange(() => server.removeMember(SCOUT.id));
  await pressControl('Open Sync status');
};

const openAfterDemotion = async () => {
  const {server} = await startBuilder();
  await addCounter('Cycles');
  await applyChange(() => server.updateMembership(ADMIN.id, {role: 'scout'}));
  await pressControl(/^Sync status/);
};

describe.each([
  [
    "a removed member's card draft",
    openAfterRemoval,
    /Draft card · Team 254/,
    /Auto points: 12/,
  ],
  [
    "a demoted admin's template draft",
    openAfterDemotion,
    /Unpublished card fields/,
    /Cycles/,
  ],
])('%s', (_title, openSyncStatus, rowName, expectedContent) => {
  beforeEach(async () => {
    await openSyncStatus();
    await pressControl(rowName);
  });

  it('is readable', () => {
    expect(screen.getByText(expectedContent)).toBeOnTheScreen();
  });

  it('is kept when Discard is cancelled', async () => {
    await pressControl('Discard');
    await pressControl('Cancel');

    expect(screen.getByText(rowName)).toBeVisible();
  });

  it('is removed when Discard is confirmed', async () => {
    await pressControl('Discard');
    await pressControl('Discard draft');

    expect(screen.getByText('Nothing to upload')).toBeVisible();
  });
});

it('says that storage is full when a download cannot be stored', async () => {
  const {server, services} = await startApp();
  services.storage.failWrites();
  await applyChange(() => server.cards.put(createCard()));

  await pressControl(/^Sync status/);

  expect(screen.getByText('Phone storage is full')).toBeVisible();
});

it('flags full storage in the sync badge', async () => {
  const {server, services} = await startApp();
  services.storage.failWrites();

  await applyChange(() => server.cards.put(createCard()));

  expect(screen.getByRole('button', {name: /storage full$/})).toBeVisible();
});

describe('the notice about corrupt data', () => {
  const NOTICE = /^Some data on this phone was damaged/;
  let services;

  beforeEach(async () => {
    ({services} = await startApp());
    services.storage.rows.set('scoutCards/0', '{');
    await restartApp(services);
  });

  it('is shown at launch', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('is not repeated at the next launch', async () => {
    await restartApp(services);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('stays listed after the next launch', async () => {
    await restartApp(services);

    await pressControl(/^Sync status/);

    expect(screen.getByText(NOTICE)).toBeVisible();
  });
});
