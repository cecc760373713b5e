import { formatCalendarDate } from '@clubform/domain/dates';
import { subDays } from 'date-fns';
import { DEV_PORTS } from '../../dev/addresses';
import { buildComment } from '../../dev/seed/documentBuilders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { chooseMenuItem, openVideo } from './support/player';
import { stallListeners } from './support/stallListeners';
import { storeScoredVideo, storeVideo } from './support/storedVideos';

const TIRING_SQUATS = {
  durationSec: 15,
  hasPonytail: true,
  faults: [
    { kind: 'trunk-lean', repetitions: [3, 4], severity: 0.8 },
    { kind: 'trunk-lean', repetitions: [5] },
  ],
};
const SHALLOW_SQUATS = {
  jerseyColor: '#DC2626',
  hasPonytail: true,
  faults: [{ kind: 'shallow-depth' }, { kind: 'trunk-lean', severity: 0.5 }],
};
const LAST_WEEK = formatCalendarDate(subDays(new Date(), 7));

test('a scored portrait clip', async ({ backend, team, addVideo, openApp }) => {
  await addVideo({ clip: SHALLOW_SQUATS, practicedOn: LAST_WEEK });
  const videoId = await addVideo({ clip: TIRING_SQUATS });
  const target = { team_id: team.teamId, target_type: 'video', target_id: videoId };
  for (const comment of [
    buildComment({
      ...target,
      author_id: team.coach,
      body: 'Great depth. Watch your chest from here on.',
      t_sec: 6.8,
    }),
    buildComment({
      ...target,
      author_id: team.teammate,
      body: 'ナイス！前よりずっと深くなってる。',
    }),
  ]) {
    await backend.db.doc(`comments/${comment.id}`).set(comment);
  }
  const page = await openVideo(openApp, team.player, videoId, '?t=7.5');
  await expect(page.getByText('Personal best')).toBeVisible();
  await inspectScreen(page, 'video-detail-personal-best');

  await page.getByRole('tab', { name: 'Feedback' }).click();
  await page.getByTestId('finding-improvement').first().click();
  await inspectScreen(page, 'video-detail-feedback');

  await getButton(page, 'Share to timeline').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'video-detail-feedback-end');

  await page.getByRole('tab', { name: 'Angles' }).click();
  await inspectScreen(page, 'video-detail-angles');

  await page.getByRole('tab', { name: /Comments/ }).click();
  await inspectScreen(page, 'video-detail-comments');

  await page.getByTestId('video-detail-scroll').evaluate((view) => (view.scrollTop = 0));
  await getButton(page, 'Full screen').click();
  await expect(page.getByTestId('finding-highlight')).toBeVisible();
  await inspectScreen(page, 'video-detail-full-screen');
});

test('a comparison of two clips with several repetitions', async ({ team, addVideo, openApp }) => {
  await addVideo({ clip: SHALLOW_SQUATS, practicedOn: LAST_WEEK });
  const page = await openVideo(
    openApp,
    team.player,
    await addVideo({ clip: { hasPonytail: true } }),
  );

  await getButton(page, 'Video options').click();
  await inspectScreen(page, 'video-detail-menu');
  await getButton(page.getByRole('dialog'), 'Compare with another clip').click();
  const earlierClip = page.getByRole('dialog').getByRole('button', { name: /Score \d+/ });
  await expect(earlierClip).toBeVisible();
  await inspectScreen(page, 'compare-picker');

  await earlierClip.click();
  await expect(page.getByTestId('compare-pane-B').getByTestId('skeleton')).toBeVisible();
  await inspectScreen(page, 'compare-repetitions');
});

test('a landscape clip with a general check and long names', async ({
  backend,
  team,
  addVideo,
  openApp,
}) => {
  const memberPath = `teams/${team.teamId}/members/${team.player}`;
  await backend.db
    .doc(memberPath)
    .update({ display_name: 'Maximiliana Featherstonehaugh-Wellington' });
  const clip = {
    movement: 'vertical-jump',
    orientation: 'landscape',
    durationSec: 9,
    skinTone: 'dark',
    jerseyColor: '#7C3AED',
  };
  const videoId = await addVideo({
    clip,
    movementLabel: 'リバウンドからのブロックジャンプ連続ドリル（試合前のウォームアップ）',
  });
  const page = await openVideo(openApp, team.teammate, videoId, '?t=1');
  await inspectScreen(page, 'video-detail-landscape');

  await page.getByRole('tab', { name: 'Feedback' }).click();
  await inspectScreen(page, 'video-detail-general-check');

  await chooseMenuItem(page, 'Compare with another clip');
  await expect(page.getByText('No other clip yet')).toBeVisible();
  await inspectScreen(page, 'compare-picker-empty');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline.", { exact: true })).toBeVisible();
  await inspectScreen(page, 'video-detail-offline');
});

test('a clip on its way to a score', async ({ backend, team, openApp }) => {
  const videoId = await storeVideo(backend.db, team, { status: 'uploading' });
  const page = await openApp(team.player, `/videos/${videoId}`);

  for (const [status, analysis_progress, expectedText] of [
    ['uploading', 0, 'Uploading…'],
    ['uploaded', 0, 'Waiting to analyze'],
    ['analyzing', 0.64, '64%'],
  ]) {
    await backend.db.doc(`videos/${videoId}`).update({ status, analysis_progress });
    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `video-detail-${status}`);
  }

  await page.goto(`/compare?first=${videoId}&second=${videoId}`);
  await expect(page.getByText('Both clips need a score first.')).toBeVisible();
  await inspectScreen(page, 'compare-unscored');
});

test('a clip whose media does not load', async ({ team, addVideo, openApp }) => {
  const page = await openVideo(openApp, team.player, await addVideo({ clip: SHALLOW_SQUATS }));
  await page.route(
    (url) => Number(url.port) === DEV_PORTS.media,
    (route) => route.fulfill({ status: 403, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

  await page.reload();

  await expect(getButton(page, 'Reload clip')).toBeVisible();
  await inspectScreen(page, 'video-detail-media-error');
});

test('Video Detail while it loads', async ({ backend, team, openApp }) => {
  const videoId = await storeScoredVideo(backend.db, team);
  const page = await openApp(team.player, '/videos');
  const tile = page.getByRole('button', { name: /Score 82$/ });
  await expect(tile).toBeVisible();
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).first();

  await stallListeners(page, videoId);
  await tile.click();
  await expect(skeleton).toBeVisible();
  await inspectScreen(page, 'video-detail-analysis-loading');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Video', exact: true })).toBeVisible();
  await expect(skeleton).toBeVisible();
  await inspectScreen(page, 'video-detail-loading');
});

test('Compare while it loads', async ({ team, addVideo, openApp }) => {
  await addVideo({ clip: SHALLOW_SQUATS });
  const page = await openVideo(openApp, team.player, await addVideo({ clip: SHALLOW_SQUATS }));
  await chooseMenuItem(page, 'Compare with another clip');
  const otherClip = page.getByRole('dialog').getByRole('button', { name: /Score \d+/ });
  await expect(otherClip).toBeVisible();

  await stallListeners(page);
  await otherClip.click();

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspectScreen(page, 'compare-loading');
});

test('documents that do not load', async ({ backend, team, openApp }) => {
  const videoId = await storeScoredVideo(backend.db, team);
  await backend.db.doc(`analyses/${videoId}`).update({ strengths: 'invalid' });
  const page = await openApp(team.player, `/videos/${videoId}`);
  await expect(page.getByText("This didn't load")).toBeVisible();
  await inspectScreen(page, 'video-detail-analysis-error');

  await backend.db.doc(`videos/${videoId}`).update({ status: 'invalid' });
  for (const [path, name] of [
    [`/videos/${videoId}`, 'video-detail-error'],
    [`/compare?first=${videoId}&second=${videoId}`, 'compare-error'],
    [`/videos/${videoId}/coach`, 'coach-error'],
  ]) {
    await page.goto(path);
    await expect(page.getByText("This didn't load")).toBeVisible();
    await inspectScreen(page, name);
  }
});

test("a blocked member's clip", async ({ backend, team, openApp }) => {
  const videoId = await storeScoredVideo(backend.db, team);
  const page = await openApp(team.teammate, `/videos/${videoId}`);
  await getButton(page, 'Video options').click();
  await inspectScreen(page, 'video-detail-teammate-menu');
  await getButton(page, 'Close').click();

  await backend.db.doc(`users/${team.teammate}`).update({ blocked_user_ids: [team.player] });

  await expect(page.getByText('This video is from someone you blocked')).toBeVisible();
  await inspectScreen(page, 'video-detail-blocked');
});

test('a changed movement that is not sent', async ({ team, addVideo, openApp }) => {
  const page = await openVideo(openApp, team.player, await addVideo({ clip: SHALLOW_SQUATS }));
  await chooseMenuItem(page, 'Change movement');
  await page.getByRole('textbox', { name: 'Movement' }).fill('Goblet squat');

  await getButton(page, 'Close').click();

  await expect(page.getByText('Discard changes?')).toBeVisible();
  await inspectScreen(page, 'video-detail-discard-movement');
});
