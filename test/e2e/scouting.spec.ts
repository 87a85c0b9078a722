import {publishTemplate} from '../../dev/backend/templates';
import {expect, test} from './support/fixtures';
import {
  expectUnsyncedCount,
  getVisibleText,
  openTeam,
  POINTS_FIELD,
  pressButton,
  saveNewCard,
} from './support/scouting';

test('acceptance 3: Save is blocked, and the blank required field is highlighted and scrolled to', async ({
  workspace,
  scout,
  openClient,
}) => {
  const notesFields = ['Auto', 'Teleop', 'Endgame', 'Pit', 'Drivers'].map(
    name => ({id: name, label: name, type: 'longText' as const}),
  );
  await publishTemplate(workspace, [...notesFields, POINTS_FIELD]);
  const {page} = await openClient(scout);
  await openTeam(page);

  await pressButton(page, 'New scout card');
  await pressButton(page, 'Save');

  const field = page.getByTestId(`field-${POINTS_FIELD.id}`);
  await expect(field).toContainText('Enter a whole number from 0 to 50.');
  await expect(field).toHaveCSS('border-top-color', 'rgb(179, 38, 30)');
  await expect(field).toBeInViewport({ratio: 1});
  await expectUnsyncedCount(page, 0);
});

test.describe('with a published template', () => {
  test.beforeEach(({workspace}) => publishTemplate(workspace, [POINTS_FIELD]));

  test('acceptance 4: three cards saved offline reach a second member', async ({
    workspace,
    scout,
    openClient,
  }) => {
    const author = await openClient(scout);
    const teammate = await openClient(workspace.admin);
    await openTeam(author.page);
    await openTeam(teammate.page);

    await author.goOffline();
    for (const points of [10, 20, 30]) {
      await saveNewCard(author.page, points);
    }
    await author.restart();
    await expectUnsyncedCount(author.page, 3);
    await author.goOnline();

    await expectUnsyncedCount(author.page, 0);
    await expect(getVisibleText(teammate.page, /^Auto points/)).toHaveCount(3);
  });

  test('a draft is resumed after an offline restart', async ({
    scout,
    openClient,
  }) => {
    const {page, goOffline, restart} = await openClient(scout);
    await openTeam(page);
    await goOffline();
    await pressButton(page, 'New scout card');
    await pressButton(page, 'Increase Auto points');
    await expect(getVisibleText(page, 'Draft saved')).toBeVisible();

    await restart();
    await pressButton(page, /tap to finish/);

    await expect(page.getByRole('textbox', {name: 'Auto points'})).toHaveValue(
      '1',
    );
  });
});
