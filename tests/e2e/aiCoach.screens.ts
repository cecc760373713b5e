import { storeAnalyzedVideo } from '../support/coachFixtures';
import { askQuestion, sendQuestion } from './support/coachPage';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

function storeVideo({ backend, team }, fields = {}) {
  return storeAnalyzedVideo(backend.db, { team_id: team.teamId, owner_id: team.player, ...fields });
}

/** Replaces the handling of askCoach requests; other operations reach the backend. */
function interceptQuestions(page, handleRoute) {
  return page.route('**/api', (route) =>
    route.request().postData()?.includes('askCoach') ? handleRoute(route) : route.fallback(),
  );
}

function refuseWith(code) {
  return (route) =>
    route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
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
  const page = await openApp(team.player, `/videos/${await storeVideo({ backend, team })}/coach`);
  await interceptQuestions(page, refuseWith('unavailable'));
  await sendQuestion(page, 'Am I going low enough?');
  await expect(page.getByText(/^Not answered/)).toBeVisible();
  await inspectScreen(page, 'coach-failed');

  await interceptQuestions(page, refuseWith('consent_required'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Before your first question')).toBeVisible();
  await inspectScreen(page, 'coach-consent');

  await interceptQuestions(page, () => {});
  await page.getByRole('button', { name: 'Agree and ask' }).click();
  await expect(page.getByLabel('The AI coach is typing')).toBeVisible();
  await inspectScreen(page, 'coach-typing');
});

test("AI coach on a player's clip, with long names", async ({ backend, openApp, team }) => {
  await backend.db
    .doc(`teams/${team.teamId}/members/${team.player}`)
    .update({ display_name: 'Maximiliana Featherstonehaugh-Villanueva' });
  const movement_label = 'スクワット（朝練・フォーム確認用の横からの撮影）';
  const videoId = await storeVideo({ backend, team }, { movement_label });
  const page = await openApp(team.coach, `/videos/${videoId}/coach`);
  await askQuestion(page, 'What should she work on?');
  await inspectScreen(page, 'coach-other-athlete');
});

test('AI coach without a score', async ({ backend, openApp, team }) => {
  const videoId = await storeVideo({ backend, team }, { status: 'analyzing', score: null });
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
