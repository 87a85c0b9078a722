import type {Page} from '@playwright/test';
import {colord} from 'colord';

import {createAccount} from '../../dev/backend/accounts';
import {collections, createWorkspaceQuery} from '../../dev/backend/admin';
import {publishTemplate} from '../../dev/backend/templates';
import type {Member, Workspace} from '../../dev/backend/workspaces';
import {readSignInCode} from '../support/mailbox';
import {expect, test} from './support/fixtures';
import {
  enterText,
  expectUnsyncedCount,
  getVisibleText,
  openTeam,
  POINTS_FIELD,
  pressButton,
  saveNewCard,
} from './support/scouting';

const PRIMARY_COLOR = '#7A1F5C';
const ACCENT_COLOR = '#9BE8D8';

const chooseColor = async (page: Page, colorLabel: string, color: string) => {
  await pressButton(page, new RegExp(`^${colorLabel} colour`));
  await enterText(page, 'Hex code', color);
  await pressButton(page, 'Done');
};

const openTeamSettings = async (page: Page) => {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Team settings/);
};

const removeMember = async (adminPage: Page, {displayName}: Member) => {
  await openTeamSettings(adminPage);
  await pressButton(adminPage, `Manage ${displayName}`);
  await pressButton(adminPage, 'Remove from team');
  await pressButton(adminPage, 'Remove');
  await expect(getVisibleText(adminPage, 'Members (1)')).toBeVisible();
};

/** Keeps saved cards pending while the subscriptions stay connected. */
const blockCardUploads = (page: Page) =>
  page.route(/documents:commit/, route => route.abort());

const readBackgroundColors = (page: Page) =>
  page
    .locator('#root div:visible')
    .evaluateAll(elements =>
      elements.map(element => getComputedStyle(element).backgroundColor),
    );

const expectBackgroundColor = (page: Page, color: string) =>
  expect
    .poll(() => readBackgroundColors(page))
    .toContain(colord(color).toRgbString());

const expectCardRejected = async (page: Page, {scoutTeamId}: Workspace) => {
  await pressButton(page, 'Open Sync status');
  await expect(
    page.getByRole('button', {name: /^Card · Team 254/}),
  ).toContainText('No longer a member');
  const storedCards = await createWorkspaceQuery(
    collections.scoutCards,
    scoutTeamId,
  ).get();
  expect(storedCards.size).toBe(0);
};

test('acceptance 1: a new workspace has the chosen colours and no fields', async ({
  openClient,
}) => {
  const {email} = createAccount();
  const {page, goOffline} = await openClient();
  await enterText(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a code');
  await enterText(page, 'Sign-in code', await readSignInCode(email));

  await page.getByRole('tab', {name: 'Create team'}).click();
  await enterText(page, 'Your name', 'Noa');
  await enterText(page, 'Team name', 'Iron Owls');
  await enterText(page, 'Team number', '1234');
  await chooseColor(page, 'Primary', PRIMARY_COLOR);
  await chooseColor(page, 'Accent', ACCENT_COLOR);
  await pressButton(page, 'Create team');

  await expect(getVisibleText(page, 'Iron Owls · 1234')).toBeVisible();
  await expectBackgroundColor(page, PRIMARY_COLOR);

  // Events shows the accent colour only on the badge of an unsynced record.
  await expect(getVisibleText(page, 'Harbor City Regional')).toBeVisible();
  await goOffline();
  await page.getByLabel('Follow Harbor City Regional').click();
  await expectBackgroundColor(page, ACCENT_COLOR);

  await pressButton(page, 'Profile');
  await pressButton(page, /^Field builder/);
  await expect(
    page.getByRole('heading', {name: 'No fields yet'}),
  ).toBeVisible();
});

test('a new user joins with the invite code that an admin shared', async ({
  workspace,
  openClient,
}) => {
  const {page: adminPage} = await openClient(workspace.admin);
  await openTeamSettings(adminPage);
  await pressButton(adminPage, 'Share invite code');
  const invitation = await adminPage.evaluate(() =>
    navigator.clipboard.readText(),
  );

  const {page} = await openClient(createAccount('Noa New'));
  await enterText(page, 'Invite code', invitation.split(' ').at(-1));
  await pressButton(page, 'Join team');

  await expect(getVisibleText(page, 'Iron Owls · 1234')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Noa New')).toBeVisible();
});

test("a colour change reaches another member's phone", async ({
  workspace,
  scout,
  openClient,
}) => {
  const {page: scoutPage} = await openClient(scout);
  const {page: adminPage} = await openClient(workspace.admin);
  await openTeamSettings(adminPage);
  await chooseColor(adminPage, 'Primary', PRIMARY_COLOR);
  await pressButton(adminPage, 'Save colours');

  await expectBackgroundColor(scoutPage, PRIMARY_COLOR);
});

test.describe('with a pending card', () => {
  test.beforeEach(async ({workspace}) => {
    await publishTemplate(workspace, [POINTS_FIELD]);
  });

  test('acceptance 9: the card fails when its author is online at the removal', async ({
    workspace,
    scout,
    openClient,
  }) => {
    const {page} = await openClient(scout);
    await openTeam(page);
    await blockCardUploads(page);
    await saveNewCard(page, 12);

    const {page: adminPage} = await openClient(workspace.admin);
    await removeMember(adminPage, scout);

    await expectCardRejected(page, workspace);
  });

  test('acceptance 9: the card fails when its author reconnects after the removal', async ({
    workspace,
    scout,
    openClient,
  }) => {
    const {page, goOffline, goOnline} = await openClient(scout);
    await openTeam(page);
    await goOffline();
    await saveNewCard(page, 12);

    const {page: adminPage} = await openClient(workspace.admin);
    await removeMember(adminPage, scout);
    await goOnline();

    await expectCardRejected(page, workspace);
  });

  test('acceptance 11: sign-out warns about data loss', async ({
    scout,
    openClient,
  }) => {
    const {page, goOffline} = await openClient(scout);
    await openTeam(page);
    await goOffline();
    await saveNewCard(page, 12);
    await expectUnsyncedCount(page, 1);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, 'Profile');
    await pressButton(page, 'Sign out');

    await expect(page.getByRole('dialog', {name: 'Sign out?'})).toContainText(
      'will be lost for good: 1 pending record',
    );
  });
});
