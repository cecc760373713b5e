import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { buildMember, buildUser } from '../../dev/seed/documentBuilders';
import { createThreadFixture } from '../support/threadFixture';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { pickPhoto, sendPhoto, sendText } from './support/messages';

const PLAYER_NAMES = [
  'Maximiliana Featherstonehaugh-Montgomery',
  '佐々木 さくら',
  'Priya Nair',
  'Leo Andersson',
  'Zoé Martin',
];

async function addPlayers(db, teamId) {
  const userIds = PLAYER_NAMES.map(() => randomUUID());
  const batch = db.batch();
  userIds.forEach((id, index) => {
    const display_name = PLAYER_NAMES[index];
    batch.set(db.doc(`users/${id}`), buildUser({ id, display_name, team_ids: [teamId] }));
    batch.set(
      db.doc(`teams/${teamId}/members/${id}`),
      buildMember({ team_id: teamId, user_id: id, display_name, position: 'Guard' }),
    );
  });
  await batch.commit();
  return userIds;
}

test('thread list and recipient picker', async ({ backend, team, openApp }) => {
  const playerIds = await addPlayers(backend.db, team.teamId);
  const previews = [
    'Could you look at my free throws before Thursday? I filmed three sets.',
    '明日の練習は何時からですか？',
    null,
    'See you at four.',
  ];
  for (const [index, preview] of previews.entries()) {
    const id = `${team.teamId}_${team.coach}_${playerIds[index]}`;
    const isUnread = index < 2;
    await backend.db.doc(`dm_threads/${id}`).set({
      id,
      team_id: team.teamId,
      coach_id: team.coach,
      player_id: playerIds[index],
      last_message_at: subDays(new Date(), index),
      last_message: { sender_id: index === 3 ? team.coach : playerIds[index], preview },
      unread_counts: isUnread ? { [team.coach]: 2 - index } : {},
      unread_user_ids: isUnread ? [team.coach] : [],
    });
  }
  const page = await openApp(team.coach, '/messages');
  await expect(page.getByText('Leo Andersson')).toBeVisible();
  await inspectScreen(page, 'messages-push-prompt');
  await page.getByRole('button', { name: 'Not now' }).click();
  await inspectScreen(page, 'messages');

  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByText('Zoé Martin')).toBeVisible();
  await inspectScreen(page, 'messages-new-coach');
  await page.getByLabel('Search by name').fill('xyz');
  await inspectScreen(page, 'messages-new-no-match');

  await page.context().setOffline(true);
  await page.getByLabel('Search by name').fill('zoe');
  await page.getByText('Zoé Martin').click();
  await inspectScreen(page, 'thread-offline-uncached');
  await sendText(page, 'Welcome to the team!');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('You: Welcome to the team!')).toBeVisible();
  await inspectScreen(page, 'messages-offline');
});

test('conversation', async ({ backend, openApp }) => {
  const { coach, player, threadId, addMessage } = await createThreadFixture(backend.db);
  await addMessage(player, {
    body: 'Is practice inside?',
    created_at: subDays(new Date(), 1).getTime(),
  });
  await addMessage(coach);
  const coachPage = await openApp(coach, `/messages/${threadId}`);
  await sendText(coachPage, 'This is the position I mean.');
  await pickPhoto(coachPage);
  await inspectScreen(coachPage, 'thread-send-photo');
  await coachPage.getByRole('button', { name: 'Send photo' }).click();

  const page = await openApp(player, `/messages/${threadId}`);
  await expect(page.getByRole('button', { name: 'Dana Kim: Photo' }).locator('img')).toBeVisible();
  await sendText(page, 'Got it, thanks coach!');
  await expect(page.getByRole('button', { name: 'You: Got it, thanks coach!' })).toBeVisible();
  await expect(page.getByText(/^Sent/)).toBeHidden();
  await page.context().setOffline(true);
  await sendText(page, "I'll film another set tomorrow.");
  await inspectScreen(page, 'thread-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Dana Kim: Photo' }).click();
  await inspectScreen(page, 'thread-photo-viewer');
  await page.getByRole('button', { name: 'Report photo' }).click();
  await inspectScreen(page, 'thread-report');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await inspectScreen(page, 'thread-menu');
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Dana Kim?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspectScreen(page, 'thread-blocked');

  await sendText(coachPage, 'See you on Thursday.');
  await expect(coachPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await inspectScreen(coachPage, 'thread-rejected');
});

test('photo upload in progress', async ({ backend, openApp }) => {
  const { player, threadId } = await createThreadFixture(backend.db);
  const page = await openApp(player, `/messages/${threadId}`);
  await page.route(/uploadPart/, () => {});
  await sendPhoto(page);
  await expect(page.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();
  await inspectScreen(page, 'thread-photo-uploading');
});

test('read-only and foreign threads', async ({ backend, openApp }) => {
  const { teamId, coach, secondCoach, player, threadId, addMessage } = await createThreadFixture(
    backend.db,
  );
  await addMessage(player, {
    body: `今日はありがとうございました。${'https://example.org/'.padEnd(80, 'a')}`,
  });
  await backend.db.doc(`teams/${teamId}/members/${player}`).delete();
  const page = await openApp(coach, `/messages/${threadId}`);
  await expect(page.getByText("This person isn't in the team any more")).toBeVisible();
  await expect(page.getByText('今日は')).toBeVisible();
  await inspectScreen(page, 'thread-read-only');

  const otherPage = await openApp(secondCoach, `/messages/${threadId}`);
  await expect(otherPage.getByText('Not found')).toBeVisible();
  await inspectScreen(otherPage, 'thread-not-found');
});
