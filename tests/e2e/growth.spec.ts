import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

async function logPractice(page, minutes) {
  await page.getByRole('button', { name: 'Log practice' }).click();
  await page.getByLabel('Minutes', { exact: true }).fill(minutes);
  await inspectScreen(page, 'growth-log-sheet');
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 11: 90 minutes today give a streak of 1, a total of 90 and a bar of 1 day', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.player, '/growth');
  await expect(page.getByText('Log your first practice.')).toBeVisible();
  await inspectScreen(page, 'growth-empty');

  await logPractice(page, '90');

  await expect(page.getByLabel('Current streak: 1 day')).toBeVisible();
  await expect(page.getByLabel('Total practice: 90 min')).toBeVisible();
  await expect(page.getByText('This week: 1 day')).toBeVisible();
  await inspectScreen(page, 'growth-first-log');
});

test('editing a log changes the total', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/growth');
  await logPractice(page, '90');

  await page.getByRole('button', { name: /Today.*90 min/ }).click();
  await page.getByRole('checkbox', { name: '45 min' }).click();
  await inspectScreen(page, 'growth-edit-sheet');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Total practice: 45 min')).toBeVisible();
});

test('deleting the only log empties Growth', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/growth');
  await logPractice(page, '90');

  await page.getByRole('button', { name: /Today.*90 min/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await inspectScreen(page, 'growth-delete-sheet');
  await page.getByRole('button', { name: 'Delete practice' }).click();

  await expect(page.getByText('Log your first practice.')).toBeVisible();
});

test("a teammate cannot open a player's growth", async ({ openApp, team }) => {
  const page = await openApp(team.teammate, `/team/players/${team.player}`);

  await expect(page.getByText('Not found')).toBeVisible();
});
