import { getThreadId } from '@clubform/domain/documents/directMessage';
import { createSignedInState } from '../../dev/stack/signedInState';
import { addPlayerToOtherTeam } from './support/accounts';
import { getButton, getHeading, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { storePost } from './support/timeline';

const DATA_URL_PATTERN = /Listen\/channel|\/api$/;

const STATES = {
  loading: {
    handleRequest: () => {},
    getIndicator: (page) => page.getByRole('progressbar'),
  },
  error: {
    handleRequest: (route) => route.abort(),
    getIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
};

for (const [state, { handleRequest, getIndicator }] of Object.entries(STATES)) {
  async function inspectState(page, screenName) {
    await expect(getIndicator(page).filter({ visible: true }).first()).toBeVisible();
    await inspectScreen(page, `${screenName}-${state}`);
  }

  /** Opens the coach's timeline, after which no query gets an answer. */
  async function openTimeline(openApp, db, team) {
    await storePost(db, team, { body: 'Depth on every rep.' });
    const page = await openApp(team.coach);
    await expect(page.getByText('Maya Ortiz')).toBeVisible();
    await page.route(DATA_URL_PATTERN, handleRequest);
    // Firestore reports a failure at once only when its first connection fails.
    if (state === 'error') await page.reload();
    return page;
  }

  test(`${state} states behind Timeline`, async ({ openApp, backend, team }) => {
    const page = await openTimeline(openApp, backend.db, team);
    await pressButton(page, 'Notifications');
    await inspectState(page, 'notifications');
    await pressButton(page, 'Back');

    await page.getByText('Depth on every rep.').click();
    await inspectState(page, 'comments');
    await pressButton(page, 'Back');

    await pressButton(page, 'New post');
    await pressButton(page, 'Attach a clip');
    await inspectState(page, 'clip-picker');
  });

  test(`${state} states behind Profile`, async ({ openApp, backend, team }) => {
    await addPlayerToOtherTeam(backend.db, { ...team, player: team.coach });
    const page = await openTimeline(openApp, backend.db, team);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await inspectState(page, 'invite-code');
    await pressButton(page, 'Switch team');
    await inspectState(page, 'team-switcher');
    await pressSheetButton(page, 'Close');

    for (const [rowName, screenName] of [
      [/^Members/, 'members'],
      [/^Reports/, 'reports'],
      ['Delete account', 'delete-account'],
    ]) {
      await pressButton(page, rowName);
      await inspectState(page, screenName);
      await pressButton(page, 'Back');
    }
    await pressButton(page, 'Account');
    await pressButton(page, /^Former teams/);
    await expect(getHeading(page, 'Former teams')).toBeVisible();
    await inspectState(page, 'former-teams');
  });

  test(`${state} states of Growth and Messages`, async ({ openApp, backend, team }) => {
    const page = await openTimeline(openApp, backend.db, team);
    await page.getByRole('tab', { name: 'Growth' }).click();
    await inspectState(page, 'growth-team');
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await inspectState(page, 'growth');

    await page.getByRole('tab', { name: 'Messages' }).click();
    await inspectState(page, 'messages');
    await pressButton(page, 'New message');
    await inspectState(page, 'messages-new');

    const threadKey = { team_id: team.teamId, coach_id: team.coach, player_id: team.player };
    await page.goto(`/messages/${getThreadId(threadKey)}`);
    await expect(getButton(page, 'Conversation options')).toBeVisible();
    await inspectState(page, 'thread');
  });

  test(`${state} states of a link and of a first launch`, async ({ openApp, backend, team }) => {
    const page = await openTimeline(openApp, backend.db, team);
    await page.goto('/posts/uncached-post');
    await expect(getButton(page, 'Back')).toBeVisible();
    await inspectState(page, 'post');

    await page.evaluate(() => {
      const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache/'));
      for (const key of cacheKeys) localStorage.removeItem(key);
    });
    await page.goto('/');
    await inspectState(page, 'launch');
  });
}

// It uses a context of its own, because openApp fails a test on the error that React logs.
test('a rendering error', async ({ browser, backend, team }) => {
  const storageState = await createSignedInState(backend.auth, team.player);
  const page = await (await browser.newContext({ storageState })).newPage();
  await page.goto('/growth');
  await pressButton(page, 'Log practice');
  await page.getByLabel('Minutes').fill('30');
  // The dashboard formats its totals with this method.
  await page.evaluate(() => (Number.prototype.toLocaleString = null));
  await pressSheetButton(page, 'Save');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen(page, 'crash');
});
