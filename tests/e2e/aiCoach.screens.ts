import { consumeQuestions } from '../support/coachFixtures';
import { askQuestion, sendQuestion } from './support/coachPage';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { stallListeners } from './support/stallListeners';
import { storeScoredVideo } from './support/storedVideos';

/** Replaces the handling of one operation's requests; other operations reach the backend. */
function interceptOperation(page, operationName, handleRoute) {
  return page.route('**/api', (route) =>
    route.request().postData()?.includes(operationName) ? handleRoute(route) : route.fallback(),
  );
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function refuseWith(code) {
  return (route) =>
    route.fulfill({
      status: 400,
      headers: CORS_HEADERS,
      json: { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } },
    });
}

test('AI coach answers', async ({ addVideo, openApp, team }) => {
  const page = await openApp(team.player, `/videos/${await addVideo()}/coach`);
  await askQuestion(page, 'What should I fix first?');
  await inspectScreen(page, 'coach-answer');
  await askQuestion(page, 'Make a plan for this week');
  await inspectScreen(page, 'coach-plan');
  await askQuestion(page, 'the older kids keep making fun of me');
  await inspectScreen(page, 'coach-wellbeing');
});

test('AI coach typing, failure and consent', async ({ backend, openApp, team }) => {
  const page = await openApp(
    team.player,
    `/videos/${await storeScoredVideo(backend.db, team)}/coach`,
  );
  await interceptOperation(page, 'askCoach', refuseWith('unavailable'));
  await sendQuestion(page, 'Am I going low enough?');
  await expect(page.getByText(/^Not answered/)).toBeVisible();
  await inspectScreen(page, 'coach-failed');

  await interceptOperation(page, 'askCoach', refuseWith('consent_required'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Before you ask')).toBeVisible();
  await inspectScreen(page, 'coach-consent');

  await interceptOperation(page, 'askCoach', () => {});
  await page.getByRole('button', { name: 'Agree and ask' }).click();
  await expect(page.getByLabel('The AI coach is typing')).toBeVisible();
  await inspectScreen(page, 'coach-typing');
});

test("AI coach on a player's clip, with long names", async ({ backend, openApp, team }) => {
  await backend.db
    .doc(`teams/${team.teamId}/members/${team.player}`)
    .update({ display_name: 'Maximiliana Featherstonehaugh-Villanueva' });
  const movement_label = 'スクワット（朝練・フォーム確認用の横からの撮影）';
  const videoId = await storeScoredVideo(backend.db, team, { movement_label });
  const page = await openApp(team.coach, `/videos/${videoId}/coach`);
  await askQuestion(page, 'What should she work on?');
  await inspectScreen(page, 'coach-other-athlete');
});

test('AI coach without a score', async ({ backend, openApp, team }) => {
  const videoId = await storeScoredVideo(backend.db, team, { status: 'analyzing', score: null });
  const page = await openApp(team.player, `/videos/${videoId}/coach`);
  await expect(page.getByText('This clip is still being analyzed')).toBeVisible();
  await inspectScreen(page, 'coach-analyzing');

  await backend.db.doc(`videos/${videoId}`).update({ status: 'failed' });
  await expect(page.getByText(/^This clip has no score/)).toBeVisible();
  await inspectScreen(page, 'coach-no-score');

  await page.goto('/videos/missing/coach');
  await expect(page.getByText('Not found')).toBeVisible();
  await inspectScreen(page, 'coach-not-found');
});

test('AI coach while it loads', async ({ backend, openApp, team }) => {
  const page = await openApp(team.player, `/videos/${await storeScoredVideo(backend.db, team)}`);
  await expect(page.getByText('Work on')).toBeVisible();

  await stallListeners(page);
  await page.getByRole('button', { name: 'Ask AI coach' }).click();

  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await inspectScreen(page, 'coach-loading');
});

test('AI coach referring an injury at the daily limit', async ({ backend, openApp, team }) => {
  await consumeQuestions(backend.db, team.player);
  const videoId = await storeScoredVideo(backend.db, team);
  const page = await openApp(team.player, `/videos/${videoId}/coach`);

  const answer = await askQuestion(page, 'my knee hurts at the bottom');

  await expect(answer).toContainText('tell your coach, a parent or a doctor');
  await inspectScreen(page, 'coach-injury');
});

test('AI coach with consent to an external model', async ({ backend, openApp, team }) => {
  const page = await openApp(team.player, `/videos/${await storeScoredVideo(backend.db, team)}`);
  const result = {
    remainingQuestionCount: 30,
    resetsAtMs: 0,
    isExternalModel: true,
    isConsentRequired: false,
  };
  await interceptOperation(page, 'getCoachStatus', (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { result } }),
  );
  await page.getByRole('button', { name: 'Ask AI coach' }).click();
  await expect(page.getByText(/An AI service outside Clubform/)).toBeVisible();
  await inspectScreen(page, 'coach-external-model');

  await page.getByRole('button', { name: 'AI coach privacy' }).click();
  await inspectScreen(page, 'coach-withdraw-consent');
});
