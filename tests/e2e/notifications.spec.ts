import { buildMember } from '../../dev/seed/documentBuilders';
import { createThreadFixture } from '../support/threadFixture';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { addPushDevice, launchFromPush, tapPush, waitForPush } from './support/pushes';

async function countDevices(db, userId) {
  return (await db.collection('devices').where('user_id', '==', userId).get()).size;
}

async function turnOnNotifications(page, db, userId) {
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect.poll(() => countDevices(db, userId)).toBe(1);
}

test('opens the conversation when its push is tapped', async ({ backend, openApp }) => {
  const { coach, player, addMessage } = await createThreadFixture(backend.db);
  const page = await openApp(player, '/settings/notifications');
  await expect(page.getByText('Notifications are off on this phone')).toBeVisible();
  await inspectScreen(page, 'notification-settings-off');
  await turnOnNotifications(page, backend.db, player);
  await addMessage(coach);

  await tapPush(
    page,
    await waitForPush(player, { title: 'Dana Kim', body: 'Sent you a message.' }),
  );

  await expect(page.getByRole('button', { name: 'Dana Kim: Good work today.' })).toBeVisible();
});

test('switches team when a tapped push launches the app', async ({ backend, openApp }) => {
  const { teamId, otherTeamId, coach, player, addMessage } = await createThreadFixture(backend.db);
  await backend.db
    .batch()
    .set(
      backend.db.doc(`teams/${otherTeamId}/members/${player}`),
      buildMember({ team_id: otherTeamId, user_id: player }),
    )
    .update(backend.db.doc(`users/${player}`), { team_ids: [otherTeamId, teamId] })
    .commit();
  await addPushDevice(backend.db, player);
  const page = await openApp(player, '/messages');
  await expect(page.getByText('Eastfield Tennis')).toBeVisible();
  await addMessage(coach);

  await launchFromPush(page, await waitForPush(player, { kind: 'direct_message' }));

  await expect(page.getByRole('button', { name: 'Dana Kim: Good work today.' })).toBeVisible();
});

test('clears the unread badge when the notification is opened', async ({ backend, openApp }) => {
  const { coach, player, addMessage } = await createThreadFixture(backend.db);
  await addMessage(coach);
  const page = await openApp(player);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: 'Unread, Dana Kim, Sent you a message.' }).click();

  await expect(page.getByRole('button', { name: 'Dana Kim: Good work today.' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('detaches the device on reconnect after an offline sign-out', async ({
  backend,
  team,
  openApp,
}) => {
  const page = await openApp(team.player, '/profile');
  await page.getByRole('button', { name: 'Notifications' }).click();
  await turnOnNotifications(page, backend.db, team.player);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => countDevices(backend.db, team.player)).toBe(0);
});
