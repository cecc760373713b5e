import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { buildMember, buildVideo } from '../../dev/seed/documentBuilders';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

/** The first entry of videos is the newest. */
async function addVideos(db, teamId, videos) {
  const batch = db.batch();
  videos.forEach((fields, index) => {
    const created_at = Timestamp.fromMillis(Date.now() - index * 60_000);
    const video = buildVideo({
      team_id: teamId,
      status: 'analyzed',
      score: 70,
      created_at,
      ...fields,
    });
    batch.set(db.doc(`videos/${video.id}`), video);
  });
  await batch.commit();
}

test('scrolling loads the next page of clips', async ({ backend, team, openApp }) => {
  const videos = range(25).map((index) => ({
    owner_id: team.player,
    movement_label: `Drill ${index}`,
  }));
  await addVideos(backend.db, team.teamId, videos);
  const page = await openApp(team.player, '/videos');
  await expect(page.getByText('20+ clips')).toBeVisible();

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('Drill 24')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByText('25 clips')).toBeVisible();
});

test('a coach finds the unreviewed clips of one player among 300', async ({
  backend,
  team,
  openApp,
}) => {
  const batch = backend.db.batch();
  for (const index of range(300)) {
    const member = buildMember({
      team_id: team.teamId,
      user_id: `player-${index}`,
      display_name: `Alex${index} Lee`,
    });
    batch.set(backend.db.doc(`teams/${team.teamId}/members/${member.user_id}`), member);
  }
  await batch.commit();
  await addVideos(backend.db, team.teamId, [
    { owner_id: team.player, movement_label: 'Squat' },
    { owner_id: team.player, movement_label: 'Lunge', has_coach_comment: true },
    { owner_id: team.teammate, movement_label: 'Plank' },
  ]);
  const page = await openApp(team.coach, '/videos');

  await page.getByRole('button', { name: 'Find a player' }).click();
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await inspectScreen(page, 'videos-find-player');
  await page.getByRole('textbox', { name: 'Name' }).fill('ortiz');
  await page.getByRole('dialog').getByRole('button', { name: 'Maya Ortiz' }).click();
  await page.getByRole('checkbox', { name: 'Needs feedback' }).click();

  await expect(page.getByRole('button', { name: /Score 70$/ })).toHaveText([/Squat/]);
  await inspectScreen(page, 'videos-filtered');
});
