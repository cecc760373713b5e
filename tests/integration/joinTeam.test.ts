import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { buildUser } from '../../dev/seed/documentBuilders';
import { INVITE_LOOKUP_LIMIT } from '../../functions/src/teams/joinTeam';
import { MAX_TEAM_COUNT } from '../../functions/src/teams/memberships';
import { createTeamBackend, INVITE_CODE } from '../support/teamBackend';

const CODE_NOT_FOUND = { code: 'invite_code_not_found' };

describe('joinTeam', () => {
  it('joins a coach account as a player, with a code in lower case', async () => {
    const { callAs, outsider, readMembership } = await createTeamBackend();

    await callAs('outsider', 'joinTeam', { code: 'k7mq-4xpa' });

    expect(await readMembership(outsider)).toEqual({
      role: 'player',
      isInTeamIds: true,
      memberCount: 5,
    });
  });

  it('leaves an existing membership unchanged', async () => {
    const { callAs, coach, readMembership } = await createTeamBackend();

    await callAs('coach', 'joinTeam', { code: INVITE_CODE });

    expect(await readMembership(coach)).toMatchObject({ role: 'coach', memberCount: 4 });
  });

  it('counts a class of 30 that joins at once', async () => {
    const { db, callOperation, coach, readMembership } = await createTeamBackend();
    const userIds = range(30).map((index) => `student-${index}`);
    await Promise.all(userIds.map((id) => db.doc(`users/${id}`).set(buildUser({ id }))));

    await Promise.all(userIds.map((id) => callOperation(id, 'joinTeam', { code: INVITE_CODE })));

    expect((await readMembership(coach)).memberCount).toBe(34);
  });

  it('refuses an account in MAX_TEAM_COUNT teams', async () => {
    const { db, callAs, removed } = await createTeamBackend();
    await db.doc(`users/${removed}`).update({ team_ids: range(MAX_TEAM_COUNT).map(String) });

    await expect(callAs('removed', 'joinTeam', { code: INVITE_CODE })).rejects.toMatchObject({
      code: 'team_limit_reached',
    });
  });

  it('refuses a user whose earlier content is still being deleted', async () => {
    const { callAs } = await createTeamBackend();
    await callAs('player', 'leaveTeam', { shouldDeleteContent: true });

    await expect(callAs('player', 'joinTeam', { code: INVITE_CODE })).rejects.toMatchObject({
      code: 'deletion_in_progress',
    });
  });

  it('shares its rate limit with lookUpInviteCode', async () => {
    const { callAs } = await createTeamBackend();
    for (let count = 0; count < INVITE_LOOKUP_LIMIT.maxCount; count += 1) {
      await callAs('removed', 'lookUpInviteCode', { code: INVITE_CODE });
    }

    await expect(callAs('removed', 'joinTeam', { code: INVITE_CODE })).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe.each(['lookUpInviteCode', 'joinTeam'])('%s', (name) => {
  it('does not find an unknown code', async () => {
    const { callAs } = await createTeamBackend();

    await expect(callAs('removed', name, { code: 'ZZZZ2222' })).rejects.toMatchObject(
      CODE_NOT_FOUND,
    );
  });

  it('does not find an expired code', async () => {
    const { callAs, db, teamId } = await createTeamBackend();
    await db.doc(`team_invites/${teamId}`).update({ code_expires_at: Timestamp.now() });

    await expect(callAs('removed', name, { code: INVITE_CODE })).rejects.toMatchObject(
      CODE_NOT_FOUND,
    );
  });

  it('finds only the new code after a rotation', async () => {
    const { callAs } = await createTeamBackend();

    const { inviteCode } = await callAs('coach', 'rotateInviteCode', { lifetimeDays: 1 });

    await expect(callAs('removed', name, { code: INVITE_CODE })).rejects.toMatchObject(
      CODE_NOT_FOUND,
    );
    await expect(callAs('removed', name, { code: inviteCode })).resolves.toBeDefined();
  });

  it('does not find the code of a deleted team', async () => {
    const { callAs } = await createTeamBackend();
    await callAs('coach', 'deleteTeam', { typedName: 'Northside Basketball' });

    await expect(callAs('removed', name, { code: INVITE_CODE })).rejects.toMatchObject(
      CODE_NOT_FOUND,
    );
  });
});
