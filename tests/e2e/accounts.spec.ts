import { ensureAuthUser } from '../../dev/stack/signedInState';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createEmail, enterEmailedCode } from './support/accounts';
import { getField, getHeading, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { storePost } from './support/timeline';

async function signInByCode(page, email) {
  await page.getByRole('tab', { name: 'Email code' }).click();
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await enterEmailedCode(page, email);
}

test('signs up with a password, accepts the rules and reaches Join', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getHeading(page, /See your form/)).toBeVisible();
  await inspectScreen(page, 'sign-in');

  await page.getByRole('link', { name: /Create account/ }).click();
  await expect(getHeading(page, /Create your/)).toBeVisible();
  await getField(page, 'Email').fill(` ${createEmail().toUpperCase()} `);
  await getField(page, 'Password').fill('correct horse');
  await inspectScreen(page, 'sign-up');
  await pressButton(page, 'Create account');

  await getField(page, 'Your name').fill('Maya Ortiz');
  await page.getByRole('radio', { name: 'Player' }).click();
  await inspectScreen(page, 'welcome');
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await pressButton(page, 'Continue');

  await expect(getField(page, 'Invite code')).toBeVisible();
  await inspectScreen(page, 'join');
});

test('keeps the session across a restart until sign-out', async ({ openApp, backend, team }) => {
  const email = await ensureAuthUser(backend.auth, team.player);
  const page = await openApp(null);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(getHeading(page, 'Timeline')).toBeVisible();

  await page.goto('/profile');
  await expect(getHeading(page, 'Maya Ortiz')).toBeVisible();
  await inspectScreen(page, 'profile-player');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await expect(getHeading(page, /See your form/)).toBeVisible();

  await page.goto('/profile');
  await expect(getHeading(page, /See your form/)).toBeVisible();
});

test('opens a link after the sign-in that it required', async ({ openApp, backend, team }) => {
  const postId = await storePost(backend.db, team);
  const page = await openApp(null, `/posts/${postId}`);

  await signInByCode(page, await ensureAuthUser(backend.auth, team.teammate));

  await expect(getField(page, 'Add a comment')).toBeVisible();
});

test('creates an account with an emailed code', async ({ openApp }) => {
  const page = await openApp(null, '/sign-up');

  await signInByCode(page, createEmail());

  await expect(getHeading(page, /Welcome to/)).toBeVisible();
});

test('offers a new password after a code sign-in to an unverified account', async ({
  openApp,
  backend,
  team,
}) => {
  const email = createEmail();
  await backend.auth.createUser({ uid: team.player, email, password: 'earlier password' });
  const page = await openApp(null);

  await signInByCode(page, email);
  await expect(getHeading(page, 'Your old password is off')).toBeVisible();
  await inspectScreen(page, 'password-invalidated');
  await getField(page, 'New password').fill('a new password');
  await pressSheetButton(page, 'Save password');

  await expect(page.getByText('Password saved.')).toBeVisible();
  await expect(getHeading(page, 'Timeline')).toBeVisible();
});

test('shows an edited name on existing posts', async ({ openApp, backend, team }) => {
  await storePost(backend.db, team);
  const page = await openApp(team.player, '/profile');

  await pressButton(page, 'Edit profile');
  await getField(page, 'Name').fill('Maya O. Reyes');
  await getField(page, 'Position').fill('Guard');
  await inspectScreen(page, 'profile-edit');
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  const teammatePage = await openApp(team.teammate);
  await expect(teammatePage.getByText('Maya O. Reyes')).toBeVisible();
});

test('deletes the account and its posts after the password is confirmed', async ({
  openApp,
  backend,
  team,
}) => {
  const postReference = backend.db.doc(`posts/${await storePost(backend.db, team)}`);
  const page = await openApp(team.player, '/profile');

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await inspectScreen(page, 'delete-account');
  await pressButton(page, 'Continue');
  await getField(page, 'Your password').fill(TEST_PASSWORD);
  await inspectScreen(page, 'delete-account-confirm');
  await pressSheetButton(page, 'Delete my account');

  await expect(getHeading(page, /See your form/)).toBeVisible();
  await expect.poll(async () => (await postReference.get()).exists).toBe(false);
  expect((await backend.auth.getUsers([{ uid: team.player }])).users).toEqual([]);
});
