import type {Page} from '@playwright/test';

import {expect, ROBOT_PHOTO_PATH, test} from './support/fixtures';
import {
  expectUnsyncedCount,
  getVisibleText,
  openTeam,
  pressButton,
} from './support/scouting';

/** From Add photo, picks an image with the button `sourceLabel` and saves it. */
const savePhoto = async (page: Page, sourceLabel: string) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, sourceLabel);
  await (await fileChooser).setFiles(ROBOT_PHOTO_PATH);
  await page.getByRole('textbox', {name: 'Caption'}).fill('swerve');
  await pressButton(page, 'Save photo');
};

const getThumbnail = (page: Page) =>
  page.getByRole('button', {name: 'Robot photo · swerve'});

/** In the preview, an image's URI is a data URI of the local file's bytes. */
const readImageBytes = async (page: Page) => {
  const image = getThumbnail(page).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 800);
  const [, base64] = (await image.getAttribute('src')).split(';base64,');
  return Buffer.from(base64, 'base64');
};

test("acceptance 7: a photo taken offline uploads and stays on another member's device", async ({
  workspace,
  scout,
  openClient,
}) => {
  const author = await openClient(scout);
  await openTeam(author.page);
  await author.goOffline();

  await pressButton(author.page, 'Add photo');
  await savePhoto(author.page, 'Take photo');
  await expect(getThumbnail(author.page)).toContainText('Pending');
  const expectedBytes = await readImageBytes(author.page);

  await author.goOnline();
  await expectUnsyncedCount(author.page, 0);
  await expect(getThumbnail(author.page)).not.toContainText('Pending');

  const teammate = await openClient(workspace.admin);
  await openTeam(teammate.page);
  expect(await readImageBytes(teammate.page)).toEqual(expectedBytes);

  await teammate.goOffline();
  await teammate.restart();
  await openTeam(teammate.page);
  expect(await readImageBytes(teammate.page)).toEqual(expectedBytes);
});

test('acceptance 8: a denied camera shows the denial, and the library still works', async ({
  scout,
  openClient,
}) => {
  const {page, denyCamera} = await openClient(scout);
  await denyCamera();
  await openTeam(page);

  await pressButton(page, 'Add photo');
  await expect(
    getVisibleText(
      page,
      'Camera access off — choose from library or enable in settings',
    ),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();

  await savePhoto(page, 'Choose from library');
  await expect(getThumbnail(page).locator('img')).toBeVisible();
});
