import type {Page} from '@playwright/test';
import times from 'lodash/times';

import {writeCards} from '../../dev/backend/cards';
import {publishTemplate} from '../../dev/backend/templates';
import {expect, test} from './support/fixtures';
import {
  getVisibleText,
  openEvent,
  openTeam,
  POINTS_FIELD,
  saveNewCard,
} from './support/scouting';

const openCompiledView = async (page: Page) => {
  await openEvent(page);
  await page.getByRole('tab', {name: 'Compiled'}).click();
};

const createCardInput = (authorId: string, points: number) => ({
  authorId,
  teamNumber: 254,
  values: {[POINTS_FIELD.id]: points},
});

test('acceptance 5: the Compiled view shows the mean, max and card count, and updates live', async ({
  workspace,
  scout,
  openClient,
}) => {
  const template = await publishTemplate(workspace, [POINTS_FIELD]);
  await writeCards(template, [
    createCardInput(scout.userId, 10),
    createCardInput(scout.userId, 20),
  ]);
  const {page} = await openClient(workspace.admin);
  const figures = page.getByTestId('compiled-row-254').getByText(/./);

  await openCompiledView(page);

  await expect(figures).toHaveText(['2', '15.0', 'max 20']);

  const {page: scoutPage} = await openClient(scout);
  await openTeam(scoutPage);
  await saveNewCard(scoutPage, 45);

  await expect(figures).toHaveText(['3', '25.0', 'max 45']);
  await expect(getVisibleText(page, '3 cards · live')).toBeVisible();
});

test.describe('a table scrolled in both directions', () => {
  const SCROLL_OFFSET = 500;
  let page: Page;
  let template;

  test.beforeEach(async ({workspace, openClient}) => {
    const ratingFields = times(12, index => ({
      id: `rating${index}`,
      label: `Rating ${index}`,
      type: 'rating',
    }));
    template = await publishTemplate(workspace, [
      POINTS_FIELD,
      ...ratingFields,
    ]);
    await writeCards(template, [createCardInput(workspace.admin.userId, 10)]);
    ({page} = await openClient(workspace.admin));
    await openCompiledView(page);
    await page.getByTestId('compiled-row-254').waitFor();
    await page
      .getByTestId('compiled-table')
      .evaluate((table, left) => table.scrollBy({left}), SCROLL_OFFSET);
    await page
      .getByTestId('compiled-list')
      .evaluate((list, top) => list.scrollBy({top}), SCROLL_OFFSET);
  });

  test('keeps the header and the team column in view', async () => {
    await expect(
      page.getByRole('button', {name: 'Sort by Rating 5'}),
    ).toBeInViewport();
    await expect(
      page.getByRole('button', {name: 'Sort by Team'}),
    ).toBeInViewport({ratio: 0.9});
  });

  test('keeps its position when a new card adds a row at the top', async ({
    workspace,
  }) => {
    await writeCards(template, [
      {...createCardInput(workspace.admin.userId, 50), teamNumber: 99999},
    ]);
    await expect(getVisibleText(page, '2 cards · live')).toBeVisible();

    await expect(page.getByTestId('compiled-table')).toHaveJSProperty(
      'scrollLeft',
      SCROLL_OFFSET,
    );
    await expect(page.getByTestId('compiled-list')).toHaveJSProperty(
      'scrollTop',
      SCROLL_OFFSET,
    );
  });
});
