import { consumeQuestions } from '../support/coachFixtures';
import { askQuestion, sendQuestion } from './support/coachPage';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { storeScoredVideo } from './support/storedVideos';

const SMALL_CLIP = { shortSidePx: 360, fps: 15 };

async function openSampleChat({ backend, team, openApp }) {
  const videoId = await storeScoredVideo(backend.db, team);
  const page = await openApp(team.player, `/videos/${videoId}/coach`);
  await expect(page.getByText(/left today/)).toBeVisible();
  return page;
}

test('acceptance 7: an answer refers to the analysis and remains after reopening', async ({
  addVideo,
  backend,
  openApp,
  team,
}) => {
  const videoId = await addVideo({ clip: SMALL_CLIP });
  const { improvements } = (await backend.db.doc(`analyses/${videoId}`).get()).data();
  const measuredValue = String(Math.abs(improvements[0].value));
  const page = await openApp(team.player, `/videos/${videoId}`);
  await page.getByRole('button', { name: 'Ask AI coach' }).click();
  await expect(page.getByText('30 questions left today')).toBeVisible();
  await inspectScreen(page, 'coach-empty');

  const answer = await askQuestion(page, 'How do I fix my elbow?');
  await expect(answer).toContainText(measuredValue);
  await page.reload();

  await expect(page.getByText('How do I fix my elbow?')).toBeVisible();
  await expect(answer).toContainText(measuredValue);
  await expect(page.getByText('29 questions left today')).toBeVisible();
});

test('a timestamp in an answer opens the video at that moment', async ({
  addVideo,
  backend,
  openApp,
  team,
}) => {
  const videoId = await addVideo({ clip: SMALL_CLIP });
  const { repetitions } = (await backend.db.doc(`analyses/${videoId}`).get()).data();
  const page = await openApp(team.player, `/videos/${videoId}/coach`);
  const answer = await askQuestion(page, 'How was rep 2?');

  await answer.getByRole('button', { name: /^Watch/ }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeCloseTo(repetitions[1].key_event_sec, 0);
});

test('the daily limit refuses a practice question', async ({ backend, openApp, team }) => {
  await consumeQuestions(backend.db, team.player, 29);
  const page = await openSampleChat({ backend, team, openApp });
  await askQuestion(page, 'What went well?');
  await expect(page.getByText(/^Daily limit reached\./)).toBeVisible();

  await sendQuestion(page, 'Give me a drill');

  await expect(page.getByText('Not answered. Daily limit reached.')).toBeVisible();
  await inspectScreen(page, 'coach-daily-limit');
});

test('a question typed offline can be sent after reconnecting', async ({
  backend,
  openApp,
  team,
}) => {
  const page = await openSampleChat({ backend, team, openApp });
  const sendButton = page.getByRole('button', { name: 'Send question' });
  await askQuestion(page, 'Why do I tip forward at the bottom?');
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Ask about this clip' }).fill('Give me a drill');
  await expect(page.getByText("You're offline. Reconnect to ask the AI coach.")).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await inspectScreen(page, 'coach-offline');

  await page.context().setOffline(false);
  await sendButton.click();

  await expect(page.getByTestId('coach-answer')).toHaveCount(2);
});
