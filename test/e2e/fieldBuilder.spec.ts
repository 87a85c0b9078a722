import type {Page} from '@playwright/test';

import {writeCards} from '../../dev/backend/cards';
import {publishTemplate} from '../../dev/backend/templates';
import {expect, test} from './support/fixtures';
import {
  enterText,
  expectUnsyncedCount,
  getVisibleText,
  openEvent,
  openTeam,
  POINTS_FIELD,
  pressButton,
} from './support/scouting';

const openBuilder = async (page: Page) => {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Field builder/);
};

const returnToEvents = async (page: Page) => {
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
};

const publishVersion = async (page: Page, version: number) => {
  await pressButton(page, 'Publish');
  await expect(
    getVisibleText(page, `Version ${version} · published`),
  ).toBeVisible();
  await expectUnsyncedCount(page, 0);
};

test('acceptance 2: a published template is version 1, and the card editor shows its fields', async ({
  workspace,
  openClient,
}) => {
  const {page} = await openClient(workspace.admin);
  await openBuilder(page);

  await pressButton(page, 'Add field');
  await enterText(page, 'Label', 'Auto points');
  await page.getByRole('switch', {name: 'Required'}).click();
  await enterText(page, 'Minimum', '0');
  await enterText(page, 'Maximum', '50');
  await pressButton(page, 'Save field');

  await pressButton(page, 'Add field');
  await enterText(page, 'Label', 'Can climb');
  await page.getByRole('radio', {name: 'Yes / no'}).click();
  await pressButton(page, 'Save field');

  await publishVersion(page, 1);

  await returnToEvents(page);
  await openTeam(page);
  await pressButton(page, 'New scout card');
  await expect(page.getByLabel('Auto points, required')).toBeVisible();
  await expect(getVisibleText(page, '0–50')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Can climb: Yes'})).toBeVisible();
});

test('acceptance 10: a version 1 card still counts after its field is renamed', async ({
  workspace,
  openClient,
}) => {
  const template = await publishTemplate(workspace, [POINTS_FIELD]);
  await writeCards(template, [
    {
      authorId: workspace.admin.userId,
      teamNumber: 254,
      values: {[POINTS_FIELD.id]: 17},
    },
  ]);
  const {page} = await openClient(workspace.admin);
  await openBuilder(page);

  await pressButton(page, /^Auto points/);
  await enterText(page, 'Label', 'Auto score');
  await pressButton(page, 'Save field');
  await publishVersion(page, 2);

  await returnToEvents(page);
  await openEvent(page);
  await page.getByRole('tab', {name: 'Compiled'}).click();
  await expect(getVisibleText(page, 'Auto score')).toBeVisible();
  await expect(page.getByTestId('compiled-row-254')).toContainText('17.0');
});

test('dragging a field by its handle changes the order on the card', async ({
  workspace,
  openClient,
}) => {
  await publishTemplate(workspace, [
    POINTS_FIELD,
    {id: 'canClimb', label: 'Can climb', type: 'boolean'},
    {id: 'notes', label: 'Notes', type: 'longText'},
  ]);
  const {page} = await openClient(workspace.admin);
  await openBuilder(page);
  const getHandle = (label: string) =>
    page.getByRole('button', {name: `Reorder ${label}`});

  const getBox = (label: string) => getHandle(label).boundingBox();

  // The list ignores a press until it has measured its rows, and a move before
  // the drag is active cancels it. An active row is scaled up.
  await expect(async () => {
    await page.mouse.up();
    await getHandle('Auto points').hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await getBox('Auto points')).width, {timeout: 3000})
      .toBeGreaterThan((await getBox('Notes')).width);
  }).toPass({timeout: 30_000});
  const {x, y, width, height} = await getBox('Notes');
  await page.mouse.move(x + width / 2, y + height, {steps: 10});
  await expect.poll(async () => (await getBox('Notes')).y).toBeLessThan(y);
  await page.mouse.up();
  await publishVersion(page, 2);

  await returnToEvents(page);
  await openTeam(page);
  await pressButton(page, 'New scout card');
  await expect(page.getByTestId(/^field-/)).toContainText([
    'Can climb',
    'Notes',
    'Auto points',
  ]);
});
