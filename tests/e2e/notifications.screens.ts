import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { PUSH_PERMISSION_KEY } from '../../dev/app/browserPushKeys';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const NOTIFICATIONS = [
  [
    'analysis_ready',
    'video',
    'Your squat analysis is ready',
    'You scored 82. See what to work on.',
  ],
  [
    'coach_comment',
    'video',
    'Dana Kim commented on your clip',
    'Great depth. Keep your chest up on the last two reps and try the same tempo on Thursday.',
  ],
  ['direct_message', 'thread', 'Maximiliana Featherstonehaugh-Montgomery', 'Sent you a message.'],
  ['post_comment', 'post', '佐々木 さくら commented on your post', 'ナイスシュート！'],
];

test('notification list', async ({ backend, team, openApp }) => {
  const page = await openApp(team.player, '/notifications');
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await inspectScreen(page, 'notifications-empty');

  for (const [index, [kind, target_type, title, body]] of NOTIFICATIONS.entries()) {
    const id = randomUUID();
    await backend.db.doc(`notifications/${id}`).set({
      id,
      user_id: team.player,
      team_id: team.teamId,
      actor_id: null,
      kind,
      title,
      body,
      target_type,
      target_id: randomUUID(),
      is_read: index > 1,
      created_at: subHours(new Date(), index * 15),
    });
  }
  await expect(page.getByText('ナイスシュート！')).toBeVisible();
  await inspectScreen(page, 'notifications');

  await page.getByRole('button', { name: 'Notify me' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeHidden();
  await inspectScreen(page, 'notifications-read');
});

test('notification settings', async ({ backend, team, openApp }) => {
  const page = await openApp(team.player, '/settings/notifications');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect
    .poll(async () =>
      (await backend.db.doc(`users/${team.player}`).get()).get('notification_settings.comments'),
    )
    .toBe(false);
  await inspectScreen(page, 'notification-settings');

  await page.evaluate((key) => localStorage.setItem(key, 'denied'), PUSH_PERMISSION_KEY);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await inspectScreen(page, 'notification-settings-denied');
});
