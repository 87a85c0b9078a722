import {expect, type Page} from '@playwright/test';

import type {FieldInput} from '../../../dev/backend/templates';

export const POINTS_FIELD: FieldInput = {
  id: 'autoPoints',
  label: 'Auto points',
  type: 'counter',
  required: true,
  min: 0,
  max: 50,
};

const SYNC_TIMEOUT_MS = 60_000;

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

export const enterText = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name}).fill(text);

/** The screens under the current one stay in the page, hidden. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});

/** From Events, opens the event that runs today. */
export const openEvent = (page: Page) =>
  pressButton(page, /^Harbor City Regional/);

/** From Events, opens team 254 at that event. */
export const openTeam = async (page: Page) => {
  await openEvent(page);
  await pressButton(page, /^254 · Blue Comets/);
};

/** From Team profile, saves a card with one answer for POINTS_FIELD. */
export const saveNewCard = async (page: Page, points: number) => {
  await pressButton(page, 'New scout card');
  await enterText(page, POINTS_FIELD.label, String(points));
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', {name: 'New scout card'}),
  ).toBeVisible();
};

export const expectUnsyncedCount = (page: Page, count: number) =>
  expect(
    page.getByRole('button', {name: `Sync status, ${count} unsynced`}),
  ).toBeVisible({timeout: SYNC_TIMEOUT_MS});
