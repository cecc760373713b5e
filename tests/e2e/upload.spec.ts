import { renderClip } from '../../dev/athlete/renderClip';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { addPushDevice, waitForPush } from './support/pushes';
import { createTwoPartClip, holdSecondPart, pickClip, uploadClip } from './support/uploadClip';

const ANALYSIS_TIMEOUT = { timeout: 150_000 };
const SMALL_CLIP = { durationSec: 3, shortSidePx: 360, fps: 15 };

function queryVideos(backend, team) {
  return backend.db.collection('videos').where('team_id', '==', team.teamId);
}

function getScoredTile(page) {
  return page.getByRole('button', { name: /^Squat, Today, Score \d+/ });
}

/** Returns once the first of two parts is stored and the second is waiting. */
async function startHeldUpload(page) {
  const releasePart = await holdSecondPart(page);
  const firstPart = page.waitForResponse(/&part=0$/, { timeout: 90_000 });
  const secondPart = page.waitForRequest(/&part=1$/, { timeout: 90_000 });
  await uploadClip(page, await createTwoPartClip(await renderClip(SMALL_CLIP)));
  await Promise.all([firstPart, secondPart]);
  return releasePart;
}

test('acceptance 3: a 90 s clip is rejected with its length and creates no row', async ({
  backend,
  team,
  openApp,
}) => {
  const clipPath = await renderClip({ durationSec: 90, shortSidePx: 180, fps: 1 });
  const page = await openApp(team.player, '/videos');
  await expect(page.getByText('No clips yet')).toBeVisible();
  await inspectScreen(page, 'videos-empty');

  await pickClip(page, clipPath);

  await expect(page.getByRole('alert')).toHaveText(
    "This clip is 1:30. Choose one that's 60 seconds or shorter.",
  );
  await inspectScreen(page, 'upload-too-long');
  expect((await queryVideos(backend, team).get()).size).toBe(0);
});

test('acceptance 4: a 20 s clip is analyzed, shows its findings and sends a push', async ({
  backend,
  team,
  openApp,
}) => {
  const clipPath = await renderClip({ ...SMALL_CLIP, durationSec: 20 });
  await addPushDevice(backend.db, team.player);
  const statuses = new Set();
  const stopListening = queryVideos(backend, team).onSnapshot((snapshot) =>
    snapshot.forEach((video) => statuses.add(video.get('status'))),
  );
  const page = await openApp(team.player, '/videos');

  await uploadClip(page, clipPath);
  await getScoredTile(page).click(ANALYSIS_TIMEOUT);

  await expect(page.getByRole('img', { name: /^Score \d+/ })).toBeVisible();
  const [analysis] = (
    await backend.db.collection('analyses').where('team_id', '==', team.teamId).get()
  ).docs;
  await expect(page.getByText(analysis.get('strengths')[0].title).first()).toBeVisible();
  await expect(page.getByText(analysis.get('improvements')[0].title).first()).toBeVisible();
  await waitForPush(team.player, { kind: 'analysis_ready', target_id: analysis.id });
  stopListening();
  expect([...statuses]).toEqual(['uploading', 'uploaded', 'analyzing', 'analyzed']);
});

test('an upload resumes when the connection returns', async ({ team, openApp }) => {
  const page = await openApp(team.player, '/videos');
  const releasePart = await startHeldUpload(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await inspectScreen(page, 'videos-offline');

  releasePart();
  await page.context().setOffline(false);

  await expect(getScoredTile(page)).toBeVisible(ANALYSIS_TIMEOUT);
});

test('an upload resumes after a restart without repeating a stored part', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.player, '/videos');
  const releasePart = await startHeldUpload(page);
  const partIndexes = [];
  page.on('request', (request) =>
    partIndexes.push(new URL(request.url()).searchParams.get('part')),
  );

  releasePart();
  await page.reload();

  await expect(getScoredTile(page)).toBeVisible(ANALYSIS_TIMEOUT);
  expect(partIndexes).not.toContain('0');
});

test('a cancelled upload leaves no row and no object', async ({ backend, team, openApp }) => {
  const page = await openApp(team.player, '/videos');
  await startHeldUpload(page);
  const [video] = (await queryVideos(backend, team).get()).docs;
  await page.getByRole('button', { name: /Uploading \d+%/ }).click();
  await inspectScreen(page, 'upload-progress-sheet');

  await page.getByRole('button', { name: 'Discard clip' }).click();
  await pressButton(page, 'Discard');

  await expect(page.getByText('No clips yet')).toBeVisible();
  await expect.poll(() => backend.storage.list(video.id)).toEqual([]);
  expect((await video.ref.get()).exists).toBe(false);
});
