import path from 'node:path';

import {type Page, test as baseTest} from '@playwright/test';

import {createAccount} from '../../dev/backend/accounts';
import {ROOT_DIRECTORY} from '../../dev/paths';
import {type Account, TEST_ACCOUNTS} from '../../dev/testAccounts';
import {
  type Client,
  createStorageState,
  startClient,
} from '../e2e/support/client';
import {ROBOT_PHOTO_PATH} from '../e2e/support/fixtures';
import {
  enterText,
  getVisibleText,
  openEvent,
  openTeam,
  pressButton,
} from '../e2e/support/scouting';
import {readSignInCode} from '../support/mailbox';
import {emulateFontScale} from './fontScale';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local', 'screenshots');
// Covers image decoding, button ripples and dialog animations.
const RENDER_DELAY_MS = 800;

const test = baseTest.extend<{
  openClient: (account?: Account) => Promise<Client>;
}>({
  openClient: ({context, baseURL}, provide, {project}) =>
    provide(async account => {
      if (account) {
        await context.setStorageState(createStorageState(baseURL, account));
      }
      await emulateFontScale(context, project.metadata.fontScale);
      return startClient(context);
    }),
});

const saveScreenshot = async (page: Page, name: string) => {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
};

test('sign-in screens', async ({openClient}) => {
  const {email} = createAccount();
  const {page} = await openClient();
  await getVisibleText(page, 'Sign in or sign up').waitFor();
  await saveScreenshot(page, 'sign-in');
  await enterText(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a code');
  await page.getByRole('textbox', {name: 'Sign-in code'}).waitFor();
  await saveScreenshot(page, 'sign-in-code');
  await enterText(page, 'Sign-in code', await readSignInCode(email));
  await page.getByRole('textbox', {name: 'Invite code'}).waitFor();
  await saveScreenshot(page, 'join-team');
  await page.getByRole('tab', {name: 'Create team'}).click();
  await saveScreenshot(page, 'create-team');
});

test('strategist screens', async ({openClient}) => {
  const {page} = await openClient(TEST_ACCOUNTS.viewer);
  await getVisibleText(page, 'Ready offline').nth(1).waitFor();
  await saveScreenshot(page, 'events');
  await openEvent(page);
  await saveScreenshot(page, 'event');
  await pressButton(page, /^254 · Blue Comets/);
  const thumbnail = page.getByRole('button', {name: /^Robot photo/}).first();
  await thumbnail.locator('img').waitFor();
  await saveScreenshot(page, 'team');
  await thumbnail.click();
  await saveScreenshot(page, 'photo');
  await pressButton(page, 'Back');
  await page
    .getByRole('button', {name: /Synced/})
    .first()
    .click();
  await saveScreenshot(page, 'card');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Compiled'}).click();
  await saveScreenshot(page, 'compiled');
});

test('scout screens', async ({openClient}) => {
  const {page, goOffline} = await openClient(TEST_ACCOUNTS.scout);
  await openTeam(page);
  await pressButton(page, 'Edit robot');
  await saveScreenshot(page, 'robot-editor');
  await pressButton(page, 'Back');

  // Offline, the records saved below never reach the other tests' screenshots.
  await goOffline();
  await pressButton(page, 'New scout card');
  await enterText(page, 'Auto points', '12');
  await page.getByRole('radio', {name: 'Can climb: Yes'}).click();
  await page.getByRole('radio', {name: 'Drivetrain: Swerve'}).click();
  await saveScreenshot(page, 'editor');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add photo');
  await getVisibleText(page, /^Card saved/).waitFor({state: 'hidden'});
  await saveScreenshot(page, 'add-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Take photo');
  await (await fileChooser).setFiles(ROBOT_PHOTO_PATH);
  await saveScreenshot(page, 'add-photo-preview');
  await pressButton(page, /^Sync status/);
  await saveScreenshot(page, 'sync-status');
});

test('admin screens', async ({openClient}) => {
  const {page} = await openClient(TEST_ACCOUNTS.admin);
  await pressButton(page, 'Profile');
  await getVisibleText(page, 'Manage your team').waitFor();
  await saveScreenshot(page, 'profile');
  await pressButton(page, /^Team settings/);
  await page.getByRole('button', {name: 'Share invite code'}).waitFor();
  await saveScreenshot(page, 'team-settings');
  await pressButton(page, 'Back');
  await pressButton(page, /^Field builder/);
  await saveScreenshot(page, 'field-builder');
  await pressButton(page, /^Drivetrain/);
  await saveScreenshot(page, 'field-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Preview');
  await saveScreenshot(page, 'template-preview');
});
