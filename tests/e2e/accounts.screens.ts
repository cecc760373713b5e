import sharp from 'sharp';
import { getEmail } from '../../dev/stack/signedInState';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createEmail, enterEmailedCode } from './support/accounts';
import { getButton, getField, getHeading, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { writePost } from './support/timeline';

test('sign-in states', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Enter your email.')).toBeVisible();
  await inspectScreen(page, 'sign-in-field-errors');

  await getField(page, 'Email').fill(createEmail());
  await getField(page, 'Password').fill('wrong password');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/don't match/)).toBeVisible();
  await inspectScreen(page, 'sign-in-refused');

  await page.route(/signInWithPassword/, () => {});
  await pressButton(page, 'Sign in');
  await inspectScreen(page, 'sign-in-pending');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await inspectScreen(page, 'sign-in-timeout');

  await page.getByRole('tab', { name: 'Email code' }).click();
  await inspectScreen(page, 'sign-in-code-request');
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill('000000');
  await expect(page.getByText(/That code isn't right/)).toBeVisible();
  await inspectScreen(page, 'sign-in-code-refused');
});

test('password reset', async ({ openApp }) => {
  const page = await openApp(null);
  await getField(page, 'Email').fill(createEmail());
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(getHeading(page, /Forgot your/)).toBeVisible();
  await inspectScreen(page, 'reset-password');

  await pressButton(page, 'Send reset link');
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  await inspectScreen(page, 'reset-password-sent');
});

test('welcome errors and deletion without a profile', async ({ openApp, team }) => {
  const userId = `no-profile-${team.player}`;
  const page = await openApp(userId);
  await pressButton(page, 'Continue');
  await page.getByText('Agree to the rules to continue.').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'welcome-errors');

  await pressButton(page, 'Delete account');
  await page.getByRole('tab', { name: 'Email code' }).click();
  await pressSheetButton(page, 'Send code');
  await enterEmailedCode(page, getEmail(userId));
  await inspectScreen(page, 'delete-account-code');
  await pressSheetButton(page, 'Delete my account');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await inspectScreen(page, 'account-deleted');
});

test('account settings', async ({ openApp, backend, team }) => {
  const email = createEmail();
  await backend.auth.createUser({ uid: team.removed, email, password: TEST_PASSWORD });
  const page = await openApp(team.removed);
  await pressButton(page, 'Account');
  await expect(page.getByText(email)).toBeVisible();
  await inspectScreen(page, 'account');

  await pressButton(page, /^Verify your email/);
  await inspectScreen(page, 'verify-email');
  await pressSheetButton(page, 'Send code');
  await enterEmailedCode(page, email);
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();

  await pressButton(page, 'Change password');
  await getField(page, 'New password').fill('another password');
  await inspectScreen(page, 'change-password');
  await pressSheetButton(page, 'Save password');
  await expect(page.getByText('Password saved.')).toBeVisible();

  await pressButton(page, 'Community rules');
  await expect(getHeading(page, 'Need help?')).toBeVisible();
  await inspectScreen(page, 'community-rules');
});

test('profile sheets', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/profile');
  await pressButton(page, 'Edit profile');
  const fileChooser = page.waitForEvent('filechooser');
  await pressSheetButton(page, 'Add photo');
  const create = { width: 400, height: 400, channels: 3, background: '#3B82C4' };
  const buffer = await sharp({ create }).png().toBuffer();
  await (await fileChooser).setFiles({ name: 'avatar.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await inspectScreen(page, 'profile-photo');
  await pressSheetButton(page, 'Close');

  await pressButton(page, /^Appearance/);
  await inspectScreen(page, 'appearance');
  await pressSheetButton(page, 'Close');

  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await inspectScreen(page, 'sign-out-offline');
});

test('denied photos and unsaved changes', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/profile');
  await pressButton(page, 'Edit profile');
  // A browser has no photo permission, so its picker fails with the error that a phone gives.
  await page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });
  await pressSheetButton(page, 'Add photo');
  const permissionSheet = page.getByRole('dialog', { name: 'Allow access to your photos' });
  await expect(permissionSheet).toBeVisible();
  await inspectScreen(page, 'photo-permission-denied');

  await page.reload();
  await pressButton(page, 'Edit profile');
  await getField(page, 'Position').fill('Guard');
  await pressSheetButton(page, 'Close');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await inspectScreen(page, 'discard-changes');
});

test('sign-out with pending items', async ({ openApp, team }) => {
  const page = await openApp(team.player);
  await expect(getButton(page, 'Write a post')).toBeVisible();
  await page.context().setOffline(true);
  await writePost(page, 'From the bus.');
  await pressButton(page, 'New post');
  await getField(page, 'How did practice go?').fill('Half a thought');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await expect(page.getByText(/You have 1 draft/)).toBeVisible();
  await inspectScreen(page, 'sign-out-pending');
});

test('an account deletion whose response is lost', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/account/delete');
  await pressButton(page, 'Continue');
  await getField(page, 'Your password').fill(TEST_PASSWORD);
  let deletionRoute;
  await page.route(/\/api$/, async (route) => {
    await route.fetch();
    deletionRoute = route;
  });
  await pressSheetButton(page, 'Delete my account');
  await expect(page.getByText('Deleting your account…')).toBeVisible();
  await inspectScreen(page, 'delete-account-pending');

  await expect.poll(() => deletionRoute !== undefined).toBe(true);
  await deletionRoute.abort();
  await expect(page.getByText(/We couldn't finish deleting/)).toBeVisible();
  await inspectScreen(page, 'delete-account-failed');
});
