import { Timestamp } from 'firebase-admin/firestore';
import { addPlayerToOtherTeam, storeInviteCode, submitInviteCode } from './support/accounts';
import { getField, getHeading, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('long and Japanese names, and member actions', async ({ openApp, backend, team }) => {
  const { db } = backend;
  const display_name = 'Maximiliana Featherstonehaugh-Villanueva';
  await storeInviteCode(db, team.teamId, Timestamp.now());
  await db.doc(`users/${team.coach}`).update({ display_name });
  await db
    .doc(`teams/${team.teamId}`)
    .update({ name: '北海道立札幌北高等学校 女子バスケットボール部' });
  await db
    .doc(`teams/${team.teamId}/members/${team.coach}`)
    .update({ display_name, position: 'Head coach and strength and conditioning' });
  await db
    .doc(`teams/${team.teamId}/members/${team.teammate}`)
    .update({ display_name: '田中 純', position: 'ポイントガード' });
  const page = await openApp(team.coach, '/profile');
  await expect(page.getByText('Invite code expired')).toBeVisible();
  await inspectScreen(page, 'profile-long-names');

  await pressButton(page, /^Members/);
  await expect(page.getByTestId('member-row')).toHaveCount(4);
  await inspectScreen(page, 'members-long-names');
  await pressButton(page, 'Options for Maya Ortiz');
  await inspectScreen(page, 'member-menu');
  await pressSheetButton(page, 'Make coach');
  await expect(getHeading(page, 'Make Maya Ortiz a coach?')).toBeVisible();
  await inspectScreen(page, 'member-promote');
  await pressSheetButton(page, 'Make coach');
  await expect(page.getByText('Maya Ortiz is now a coach.')).toBeVisible();

  await getField(page, 'Search members').fill('nobody');
  await inspectScreen(page, 'members-no-match');
});

test('an only coach, from leaving to deleting the team', async ({ openApp, backend, team }) => {
  await storeInviteCode(backend.db, team.otherTeamId);
  const page = await openApp(team.outsider, '/profile');
  await pressButton(page, 'Leave team');
  await pressSheetButton(page, 'Leave team');
  await expect(page.getByText(/You're the only coach/)).toBeVisible();
  await inspectScreen(page, 'leave-only-coach');
  await pressSheetButton(page, 'Choose a coach');
  await expect(getHeading(page, 'Invite your players')).toBeVisible();
  await inspectScreen(page, 'members-empty');

  await page.goto('/account/delete');
  await expect(page.getByText(/You're the only coach/)).toBeVisible();
  await inspectScreen(page, 'delete-account-only-coach');
  await pressButton(page, 'Team settings');
  await pressButton(page, 'Code expiry');
  await inspectScreen(page, 'team-code-expiry');
  await pressSheetButton(page, 'Save');
  await expect(page.getByText(/Invite code · until/)).toBeVisible();
  await inspectScreen(page, 'team-settings');

  await pressButton(page, 'Rename team');
  await getField(page, 'Team name').fill('Eastfield Racket Club');
  await inspectScreen(page, 'team-rename');
  await pressSheetButton(page, 'Save');
  await pressButton(page, 'Delete team');
  await getField(page, "Type the team's name to confirm").fill('Eastfield Racket Club');
  await inspectScreen(page, 'team-delete');
  await pressSheetButton(page, 'Delete team');
  await expect(getHeading(page, /Set up/)).toBeVisible();
  await inspectScreen(page, 'team-deleted');
});

test('leaving, and deleting content later', async ({ openApp, backend, team }) => {
  await addPlayerToOtherTeam(backend.db, team);
  const page = await openApp(team.player, '/profile');
  await pressButton(page, 'Leave team');
  await inspectScreen(page, 'leave-team');
  await pressSheetButton(page, 'Leave team');
  await expect(getHeading(page, 'Timeline')).toBeVisible();

  await page.goto('/account/former-teams');
  await expect(page.getByText('Northside Basketball')).toBeVisible();
  await inspectScreen(page, 'former-teams');
  await pressButton(page, /Northside Basketball/);
  await inspectScreen(page, 'former-teams-confirm');
  await pressSheetButton(page, 'Delete my content');
  await expect(getHeading(page, 'Nothing left behind')).toBeVisible();
  await inspectScreen(page, 'former-teams-empty');
});

test("joining from Profile with the code of one's own team", async ({ openApp, backend, team }) => {
  await addPlayerToOtherTeam(backend.db, team);
  const code = await storeInviteCode(backend.db, team.otherTeamId);
  const page = await openApp(team.player, '/profile');
  await pressButton(page, 'Switch team');
  await pressSheetButton(page, 'Join another team');
  await expect(getField(page, 'Invite code')).toBeVisible();
  await inspectScreen(page, 'join-another');

  await submitInviteCode(page, code);
  await expect(getHeading(page, 'Timeline')).toBeVisible();
  await expect(page.getByText('Eastfield Tennis')).toBeVisible();
});

test('offline and not found', async ({ openApp, team }) => {
  const page = await openApp(team.player, '/team/settings');
  await expect(getHeading(page, 'Not found')).toBeVisible();
  await inspectScreen(page, 'team-settings-player');

  await page.goto('/profile');
  await expect(getHeading(page, 'Maya Ortiz')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /^Members/);
  await expect(getHeading(page, "You're offline")).toBeVisible();
  await inspectScreen(page, 'members-offline');
});
