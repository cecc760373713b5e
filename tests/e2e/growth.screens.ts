import { formatCalendarDate } from '@clubform/domain/dates';
import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { buildPracticeLog, buildVideo } from '../../dev/seed/documentBuilders';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

async function storeHistory(db, team) {
  const getDate = (dayCount) => formatCalendarDate(subDays(new Date(), dayCount));
  const batch = db.batch();
  for (const dayCount of range(84).filter((count) => count < 4 || (count * count) % 5 === 1)) {
    const log = buildPracticeLog({
      team_id: team.teamId,
      user_id: team.player,
      practiced_on: getDate(dayCount),
      minutes: 30 + (dayCount % 4) * 25,
      note: dayCount === 1 ? 'フリースロー50本、スクワット3セット' : null,
    });
    batch.set(db.doc(`practice_logs/${log.id}`), log);
  }
  for (const weekCount of [0, 1, 2, 3, 5, 7, 8, 9]) {
    for (const [movement_label, bestScore] of [
      ['Squat', 86],
      ['Jump shot', 72],
    ]) {
      const video = buildVideo({
        team_id: team.teamId,
        owner_id: team.player,
        practiced_on: getDate(weekCount * 7),
        movement_label,
        movement_key: movement_label,
        status: 'analyzed',
        score: bestScore - weekCount * 2 - (weekCount % 2) * 3,
      });
      batch.set(db.doc(`videos/${video.id}`), video);
    }
  }
  await batch.commit();
}

test('growth with history', async ({ openApp, team, backend }) => {
  await storeHistory(backend.db, team);
  const page = await openApp(team.player, '/growth');
  await expect(page.getByText('First 65 vs latest 86')).toBeVisible({ timeout: 120_000 });
  await inspectScreen(page, 'growth');

  await page.getByRole('tab', { name: '52 weeks' }).click();
  await page
    .getByRole('img', { name: /Practice days per week/ })
    .click({ position: { x: 300, y: 60 } });
  await inspectScreen(page, 'growth-52-weeks');

  await page.getByText('Show earlier').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'growth-recent');
  await page.getByLabel('Previous month').click();
  await inspectScreen(page, 'growth-heatmap');

  const coachPage = await openApp(team.coach, '/growth');
  await expect(coachPage.getByText('16 clips to review')).toBeVisible();
  await inspectScreen(coachPage, 'growth-team');
  await coachPage.getByText('Jun Tanaka').click();
  await expect(coachPage.getByText('No practice logged yet')).toBeVisible();
  await inspectScreen(coachPage, 'growth-player-empty');
});

test('growth offline', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/profile');
  await expect(page.getByText('Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Growth' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await inspectScreen(page, 'growth-offline');
});

test('a rejected entry and the discard prompt', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/growth');
  await page.getByRole('button', { name: 'Log practice' }).click();
  await page.getByLabel('Minutes').fill('900');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter whole minutes from 1 to 600.')).toBeVisible();
  await inspectScreen(page, 'growth-log-invalid');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await inspectScreen(page, 'growth-log-discard');
});

test('a team without players', async ({ openApp, team, backend }) => {
  for (const userId of [team.player, team.teammate]) {
    await backend.db.doc(`teams/${team.teamId}/members/${userId}`).delete();
  }
  const page = await openApp(team.coach, '/growth');
  await expect(page.getByText('No players yet')).toBeVisible();
  await inspectScreen(page, 'growth-team-empty');
});
