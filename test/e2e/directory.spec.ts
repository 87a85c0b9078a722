import {expect, test} from './support/fixtures';
import {getVisibleText, openEvent, pressButton} from './support/scouting';

test('acceptance 6: a followed event opens from the cache on every phone after an offline restart', async ({
  workspace,
  scout,
  openClient,
}) => {
  const follower = await openClient(workspace.admin);
  const teammate = await openClient(scout);

  await follower.page
    .getByRole('switch', {name: 'Follow Harbor City Regional'})
    .click();

  // The follower must stay online until the follow has reached the teammate.
  for (const {page, goOffline, restart} of [teammate, follower]) {
    await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
    await goOffline();
    await restart();

    await openEvent(page);
    await expect(
      getVisibleText(page, /^\w{3} \d+.+ · Tacoma, WA, USA$/),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Gear Hawks')).toBeVisible();
    await pressButton(page, /^254 · Blue Comets/);
    await expect(page.getByRole('link', {name: 'YouTube'})).toBeVisible();
  }
});
