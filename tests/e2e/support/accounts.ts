import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { buildMember, buildUser } from '../../../dev/seed/documentBuilders';
import { MAIL_DIRECTORY } from '../../../dev/stack/paths';
import { generateInviteCode, writeInviteCode } from '../../../functions/src/teams/inviteCodes';
import { getField } from './controls';

export function createEmail() {
  return `student-${randomUUID().slice(0, 8)}@school.example`;
}

/** Waits for the code form, by when the local inbox holds the email, and fills in the newest code. */
export async function enterEmailedCode(page, address) {
  const field = page.getByLabel('6-digit code');
  await expect(field).toBeVisible();
  for (const fileName of (await readdir(MAIL_DIRECTORY)).sort().reverse()) {
    const email = JSON.parse(await readFile(path.join(MAIL_DIRECTORY, fileName), 'utf8'));
    if (email.to === address) return field.fill(email.text.match(/\d{6}/)[0]);
  }
  throw new Error(`the inbox has no email to ${address}`);
}

/** Stores the profile of a user without a team, and returns their id. */
export async function storeNewUser(db, fields = {}) {
  const user = buildUser({ id: `new-${randomUUID().slice(0, 8)}`, ...fields });
  await db.doc(`users/${user.id}`).set(user);
  return user.id;
}

export async function storeInviteCode(db, teamId, expiresAt = null) {
  const code = generateInviteCode();
  const batch = db.batch();
  writeInviteCode(db, batch, teamId, code, expiresAt);
  await batch.commit();
  return code;
}

export async function addPlayerToOtherTeam(db, { player, teamId, otherTeamId }) {
  const member = buildMember({ team_id: otherTeamId, user_id: player, display_name: 'Maya Ortiz' });
  await db.doc(`teams/${otherTeamId}/members/${player}`).set(member);
  await db.doc(`teams/${otherTeamId}`).update({ member_count: 2 });
  await db.doc(`users/${player}`).update({ team_ids: [teamId, otherTeamId] });
}

export async function submitInviteCode(page, code) {
  await getField(page, 'Invite code').fill(code);
  await page.getByRole('button', { name: 'Find team' }).click();
}
