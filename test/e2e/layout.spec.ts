import {VIEWPORT} from './support/chromium';
import {expect, test} from './support/fixtures';

test('the preview stays phone-sized in a desktop window', async ({page}) => {
  await page.setViewportSize({width: 1440, height: 900});
  await page.goto('/');

  const frame = page.locator('iframe');
  await expect(
    frame.contentFrame().getByText('Sign in or sign up'),
  ).toBeVisible();
  expect(await frame.boundingBox()).toMatchObject(VIEWPORT);
});

test('every sign-in method fits on a small phone', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await page.goto('/');

  await expect(page.getByRole('button', {name: /Apple$/})).toBeInViewport({
    ratio: 1,
  });
});
