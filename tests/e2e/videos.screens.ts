import { renderClip } from '../../dev/athlete/renderClip';
import { buildVideo } from '../../dev/seed/documentBuilders';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { stallListeners } from './support/stallListeners';
import { pickClip, uploadClip } from './support/uploadClip';

const CLIP = { durationSec: 3, fps: 15 };

test("the coach's grid", async ({ backend, team, openApp, addVideo }) => {
  const { db } = backend;
  const squatId = await addVideo({ clip: CLIP });
  const lungeId = await addVideo({
    clip: { ...CLIP, movement: 'lunge', orientation: 'landscape', jerseyColor: '#7C3AED' },
    userId: team.teammate,
    movementLabel: 'Lunge',
  });
  const [squat, lunge] = (
    await db.getAll(db.doc(`videos/${squatId}`), db.doc(`videos/${lungeId}`))
  ).map((video) => video.data());
  await db
    .doc(`teams/${team.teamId}/members/${team.teammate}`)
    .update({ display_name: '田中さくら' });
  for (const fields of [
    {
      ...squat,
      id: `${squatId}-2`,
      status: 'failed',
      score: null,
      movement_label: 'Single-leg balance with eyes closed 30 s',
    },
    { owner_id: team.player, movement_label: 'Vertical jump' },
    {
      owner_id: team.teammate,
      status: 'analyzing',
      analysis_progress: 0.85,
      thumb_key: lunge.thumb_key,
    },
  ]) {
    const video = buildVideo({ team_id: team.teamId, ...fields });
    await db.doc(`videos/${video.id}`).set(video);
  }

  const page = await openApp(team.coach, '/videos');

  await expect(page.locator('img[src*="signature"]').nth(3)).toBeVisible();
  await inspectScreen(page, 'videos-coach');
});

test('the grid while it loads', async ({ team, openApp }) => {
  const page = await openApp(team.coach, '/videos');
  await page.getByRole('checkbox', { name: 'Needs feedback' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await inspectScreen(page, 'videos-caught-up');

  await stallListeners(page);
  await page.getByRole('checkbox', { name: 'Maya' }).click();

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspectScreen(page, 'videos-loading');

  await page.context().setOffline(true);
  await expect(page.getByText('This loads as soon as you reconnect.')).toBeVisible();
  await inspectScreen(page, 'videos-error');
});

test('the upload form', async ({ team, openApp }) => {
  const page = await openApp(team.player, '/videos');
  await page.getByRole('button', { name: 'Upload a clip' }).click();
  await expect(page.getByText('Add your clip')).toBeVisible();
  await inspectScreen(page, 'upload-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  await pickClip(page, await renderClip(CLIP));
  await page.getByRole('button', { name: 'Upload and analyze' }).click();
  await expect(page.getByText('Pick a movement or type one.')).toBeVisible();
  await inspectScreen(page, 'upload-no-movement');

  await page.getByRole('checkbox', { name: 'Squat' }).click();
  await inspectScreen(page, 'upload-ready');

  await page.getByRole('button', { name: 'Replace' }).click();
  await inspectScreen(page, 'upload-replace');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without uploading?')).toBeVisible();
  await inspectScreen(page, 'upload-leave');
  await page.getByRole('button', { name: 'Leave' }).click();
  await page.waitForURL('**/videos');
});

test('denied permissions', async ({ team, openApp }) => {
  const page = await openApp(team.player, '/upload');
  // A browser grants both permissions, so opening its file input throws the picker's Android error.
  await page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });

  for (const [buttonName, source] of [
    ['Choose from gallery', 'gallery'],
    ['Record a clip', 'camera'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByText(`Allow access to your ${source}`)).toBeVisible();
    await inspectScreen(page, `upload-${source}-denied`);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('a failed upload', async ({ backend, team, openApp }) => {
  await backend.db.doc(`media/${team.player}`).set({ owner_id: team.player, size_bytes: 2 ** 40 });
  const page = await openApp(team.player, '/videos');
  await uploadClip(page, await renderClip(CLIP));

  await page.getByRole('button', { name: /Upload failed/ }).click();

  await expect(page.getByText(/Your storage is full/)).toBeVisible();
  await inspectScreen(page, 'upload-failed');

  await page.getByRole('button', { name: 'Discard clip' }).click();
  await expect(page.getByText(/^This clip won't be uploaded/)).toBeVisible();
  await inspectScreen(page, 'upload-discard');
});
