import { formatInviteCode } from '@clubform/domain/inviteCode';
import {
  addPlayerToOtherTeam,
  storeInviteCode,
  storeNewUser,
  submitInviteCode,
} from './support/accounts';
import { getField, getHeading, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { storePost } from './support/timeline';

test('acceptance 1: a bad code shows "Code not found" and stays on Join', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.removed);

  await submitInviteCode(page, 'ZZZZ2222');

  await expect(page.getByText('Code not found.')).toBeVisible();
  await expect(page).toHaveURL('/join');
  await inspectScreen(page, 'join-code-not-found');
});

test('acceptance 2: an account that enters the shown code is listed as a player', async ({
  openApp,
  backend,
  team,
}) => {
  const coachId = await storeNewUser(backend.db, { account_type: 'coach' });
  const coachPage = await openApp(coachId);
  await getField(coachPage, 'Team name').fill('Hillcrest Volleyball');
  await coachPage.getByRole('radio', { name: 'Volleyball' }).click();
  await inspectScreen(coachPage, 'create-team');
  await pressButton(coachPage, 'Create team');
  const shownCode = await coachPage.getByTestId('invite-code').innerText();
  await inspectScreen(coachPage, 'team-created');
  await pressButton(coachPage, 'Go to team');
  await coachPage.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(coachPage, /^Members/);

  const playerPage = await openApp(team.removed);
  await submitInviteCode(playerPage, shownCode.toLowerCase());
  await expect(playerPage.getByRole('dialog')).toContainText('Hillcrest Volleyball');
  await inspectScreen(playerPage, 'join-confirm');
  await pressSheetButton(playerPage, 'Join team');

  await expect(getHeading(playerPage, 'Timeline')).toBeVisible();
  const row = coachPage.getByTestId('member-row').filter({ hasText: 'Chris Novak' });
  await expect(row).toContainText('Player');
});

test('shows nothing of the previous team after a switch', async ({ openApp, backend, team }) => {
  await addPlayerToOtherTeam(backend.db, team);
  await storePost(backend.db, team, { author_id: team.coach, body: 'Free throws at four' });
  await storePost(backend.db, team, {
    team_id: team.otherTeamId,
    author_id: team.outsider,
    body: 'Serves on court two',
  });
  const page = await openApp(team.player);
  await expect(page.getByText('Free throws at four')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Switch team');
  await expect(page.getByText('Eastfield Tennis')).toBeVisible();
  await inspectScreen(page, 'team-switcher');
  await pressSheetButton(page, /Eastfield Tennis/);

  await expect(page.getByText('Serves on court two')).toBeVisible();
  await expect(page.getByText(/Free throws at four|Northside|Dana Kim/)).toHaveCount(0);
});

test('refuses the old code after a rotation', async ({ openApp, backend, team }) => {
  const oldCode = await storeInviteCode(backend.db, team.teamId);
  const coachPage = await openApp(team.coach, '/profile');
  await expect(coachPage.getByTestId('invite-code')).toHaveText(formatInviteCode(oldCode));
  await inspectScreen(coachPage, 'profile-coach');

  await pressButton(coachPage, 'New code');
  await pressSheetButton(coachPage, 'Get new code');
  await expect(coachPage.getByTestId('invite-code')).not.toHaveText(formatInviteCode(oldCode));

  const playerPage = await openApp(team.removed);
  await submitInviteCode(playerPage, oldCode);
  await expect(playerPage.getByText('Code not found.')).toBeVisible();
});

test("ends a removed member's access and offers the coach a new code", async ({
  openApp,
  backend,
  team,
}) => {
  await storePost(backend.db, team, { author_id: team.coach, body: 'Free throws at four' });
  const playerPage = await openApp(team.player);
  const readCache = () => playerPage.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readCache).toContain('Free throws at four');
  const coachPage = await openApp(team.coach, '/team/members');
  await expect(coachPage.getByTestId('member-row')).toHaveCount(4);
  await inspectScreen(coachPage, 'members');

  await pressButton(coachPage, 'Options for Maya Ortiz');
  await pressSheetButton(coachPage, 'Remove from team');
  await pressSheetButton(coachPage, 'Remove');

  await expect(getField(playerPage, 'Invite code')).toBeVisible();
  await expect.poll(readCache).not.toContain('Free throws at four');
  await expect(getHeading(coachPage, 'Get a new code?')).toBeVisible();
  await inspectScreen(coachPage, 'members-removed');
});
