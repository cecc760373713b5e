import { getThreadId } from '@clubform/domain/documents/directMessage';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { createThreadFixture } from '../support/threadFixture';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { sendPhoto, sendText } from './support/messages';
import { isBackendUrl } from './support/timeline';

function getTeamThreadId({ teamId, coach, player }) {
  return getThreadId({ team_id: teamId, coach_id: coach, player_id: player });
}

async function listBodies(db, threadId) {
  const snapshot = await db
    .collection(`dm_threads/${threadId}/dm_messages`)
    .orderBy('created_at')
    .get();
  return snapshot.docs.map((message) => message.get('body') ?? '[image]');
}

test("acceptance 10: the player sees a coach's first message live", async ({ team, openApp }) => {
  const playerPage = await openApp(team.player, '/messages');
  await expect(playerPage.getByText('No messages yet')).toBeVisible();
  await inspectScreen(playerPage, 'messages-empty');
  const coachPage = await openApp(team.coach, '/messages');
  await coachPage.getByRole('button', { name: 'New message' }).click();
  await coachPage.getByRole('button', { name: 'Maya Ortiz' }).click();

  await sendText(coachPage, 'Good work today.');

  await playerPage.getByRole('button', { name: 'Dana Kim, 1 unread, Good work today.' }).click();
  await expect(
    playerPage.getByRole('button', { name: 'Dana Kim: Good work today.' }),
  ).toBeVisible();
  await expect(coachPage.getByText(/^Read /)).toBeVisible();
  await sendText(playerPage, 'Got it, thanks coach!');
  await expect(
    coachPage.getByRole('button', { name: 'Maya Ortiz: Got it, thanks coach!' }),
  ).toBeVisible();
});

test('acceptance 10: a player cannot start a thread with a player', async ({ team, openApp }) => {
  const page = await openApp(team.player, '/messages/new');
  await expect(page.getByRole('button', { name: 'Dana Kim' })).toBeVisible();
  await expect(page.getByText('Jun Tanaka')).toBeHidden();
  await inspectScreen(page, 'messages-new-player');

  await page.goto(`/messages/${getTeamThreadId({ ...team, coach: team.teammate })}`);

  await expect(page.getByText('Messages are only between a coach and a player')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('sends text and a photo that were written offline, in order', async ({
  backend,
  team,
  openApp,
}) => {
  const threadId = getTeamThreadId(team);
  const page = await openApp(team.player, `/messages/${threadId}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await inspectScreen(page, 'thread-empty');
  await page.context().setOffline(true);
  await sendText(page, 'First');
  await sendPhoto(page);
  await sendText(page, 'Last');
  await expect(page.getByText('Pending')).toHaveCount(3);

  await page.context().setOffline(false);

  await expect(page.getByText('Pending')).toHaveCount(0);
  expect(await listBodies(backend.db, threadId)).toEqual(['First', '[image]', 'Last']);
  await page.getByRole('button', { name: 'You: Photo' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    900,
  );
});

test('keeps the thread and its pending messages across a restart without a backend', async ({
  backend,
  openApp,
}) => {
  const { player, coach, threadId, addMessage } = await createThreadFixture(backend.db);
  await addMessage(coach, { body: 'Cached' });
  const page = await openApp(player, `/messages/${threadId}`);
  await expect(page.getByText('Cached')).toBeVisible();
  // setOffline would also block the app's own bundle, which a phone has locally.
  await page.route(isBackendUrl, (route) => route.abort());
  await sendText(page, 'Queued');
  await sendPhoto(page);

  await page.reload();

  await expect(page.getByText('Cached')).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await page.unroute(isBackendUrl);
  await expect
    .poll(() => listBodies(backend.db, threadId))
    .toEqual(['Cached', 'Queued', '[image]']);
});

test('keeps unsent text after removal from the team until it is discarded', async ({
  backend,
  openApp,
}) => {
  const { teamId, player, threadId } = await createThreadFixture(backend.db);
  const page = await openApp(player, `/messages/${threadId}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'Can I move to Thursday?');
  await backend.db
    .batch()
    .delete(backend.db.doc(`teams/${teamId}/members/${player}`))
    .update(backend.db.doc(`users/${player}`), { team_ids: FieldValue.arrayRemove(teamId) })
    .commit();

  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Unsent' }).click();
  await expect(page.getByText('Can I move to Thursday?')).toBeVisible();
  await expect(page.getByText("You're no longer in this team.")).toBeVisible();
  await inspectScreen(page, 'unsent');
  await page.getByRole('button', { name: 'Discard' }).click();
  await inspectScreen(page, 'unsent-discard');
  await page.getByRole('button', { name: 'Discard message' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await inspectScreen(page, 'unsent-empty');
});

test('loads older messages when scrolled to the top', async ({ backend, openApp }) => {
  const { coach, player, threadId, addMessage } = await createThreadFixture(backend.db);
  // Each stored message runs a trigger, so the count is only a little above one page.
  for (const number of range(1, 36)) await addMessage(coach, { body: `Message ${number}` });
  const page = await openApp(player, `/messages/${threadId}`);
  await expect(page.getByText('Message 35', { exact: true })).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('chat-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
