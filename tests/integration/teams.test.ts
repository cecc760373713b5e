import { teamOperations } from '@clubform/domain/operations/teamOperations';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { buildUser } from '../../dev/seed/documentBuilders';
import { writeInviteCode } from '../../functions/src/teams/inviteCodes';
import { INVITE_LOOKUP_LIMIT } from '../../functions/src/teams/joinTeam';
import { MAX_TEAM_COUNT } from '../../functions/src/teams/memberships';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

const code = 'K7MQ4XPA';
const CODE_NOT_FOUND = { code: 'invite_code_not_found' };

async function createTeamBackend() {
  const backend = createTestBackend();
  const { db } = backend;
  const team = await createTeamFixture(db);
  const batch = db.batch();
  writeInviteCode(db, batch, team.teamId, code, null);
  await batch.commit();

  const readDocument = async (path) => (await db.doc(path).get()).data();
  return {
    ...backend,
    ...team,
    readDocument,
    /** Calls an operation on the fixture's team as the user with the given fixture name. */
    callAs: (caller, name, input = {}) =>
      backend.callOperation(team[caller] ?? null, name, { teamId: team.teamId, ...input }),
    /** The three stored parts of a membership. */
    readMembership: async (userId, teamId = team.teamId) => ({
      role: (await readDocument(`teams/${teamId}/members/${userId}`))?.role,
      isInTeamIds: (await readDocument(`users/${userId}`)).team_ids.includes(teamId),
      memberCount: (await readDocument(`teams/${teamId}`))?.member_count,
    }),
    countCoaches: async () =>
      (await db.collection(`teams/${team.teamId}/members`).where('role', '==', 'coach').get()).size,
  };
}

describe('authorization', () => {
  const NON_MEMBER_ERRORS = { outsider: 'not_found', removed: 'not_found' };

  it.each([
    ['renameTeam', { name: 'Renamed' }],
    ['deleteTeam', { typedName: 'Northside Basketball' }],
    ['rotateInviteCode', { lifetimeDays: null }],
    ['setInviteExpiry', { lifetimeDays: 7 }],
    ['promoteMember', {}],
    ['removeMember', {}],
  ])('refuses %s to everyone but a coach of the team', async (name, input) => {
    const { callAs, player } = await createTeamBackend();
    const expectedErrors = { player: 'coach_only', teammate: 'coach_only', ...NON_MEMBER_ERRORS };

    for (const [caller, errorCode] of Object.entries(expectedErrors)) {
      await expect(callAs(caller, name, { userId: player, ...input })).rejects.toMatchObject({
        code: errorCode,
      });
    }
  });

  it.each(['outsider', 'removed'])('refuses leaveTeam to %s', async (caller) => {
    const { callAs } = await createTeamBackend();

    await expect(callAs(caller, 'leaveTeam', { shouldDeleteContent: true })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it.each(Object.keys(teamOperations))('refuses %s to a signed-out user', async (name) => {
    const { callOperation } = createTestBackend();

    await expect(callOperation(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each(['promoteMember', 'removeMember'])(
    'refuses %s for a member of another team',
    async (name) => {
      const { callAs, outsider } = await createTeamBackend();

      await expect(callAs('coach', name, { userId: outsider })).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );
});

describe('createTeam', () => {
  const input = { requestId: 'request-1', name: ' Hill Soccer ', sport: 'soccer' };

  it('makes the caller the only member, as coach', async () => {
    const { callAs, coach, readMembership } = await createTeamBackend();

    const { teamId } = await callAs('coach', 'createTeam', input);

    expect(await readMembership(coach, teamId)).toEqual({
      role: 'coach',
      isInTeamIds: true,
      memberCount: 1,
    });
  });

  it('returns a code that finds the team', async () => {
    const { callAs } = await createTeamBackend();

    const { teamId, inviteCode } = await callAs('coach', 'createTeam', input);

    expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect(await callAs('player', 'lookUpInviteCode', { code: inviteCode })).toEqual({
      team: { id: teamId, name: 'Hill Soccer', sport: 'soccer' },
      isMember: false,
    });
  });

  it('returns the same team for a repeated request', async () => {
    const { callAs } = await createTeamBackend();

    const firstResult = await callAs('coach', 'createTeam', input);

    expect(await callAs('coach', 'createTeam', input)).toEqual(firstResult);
  });

  it('does not reveal the code to a creator who was removed', async () => {
    const { callAs, coach, player } = await createTeamBackend();
    const { teamId, inviteCode } = await callAs('coach', 'createTeam', input);
    await callAs('player', 'joinTeam', { code: inviteCode });
    await callAs('coach', 'promoteMember', { teamId, userId: player });
    await callAs('player', 'removeMember', { teamId, userId: coach });

    await expect(callAs('coach', 'createTeam', input)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a player account', async () => {
    const { callAs } = await createTeamBackend();

    await expect(callAs('player', 'createTeam', input)).rejects.toMatchObject({
      code: 'coach_only',
    });
  });

  it.each([{ name: '  ' }, { name: 'a'.repeat(61) }, { sport: 'chess' }])(
    'rejects %j',
    async (fields) => {
      const { callOperation } = createTestBackend();

      await expect(
        callOperation('coach', 'createTeam', { ...input, ...fields }),
      ).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );
});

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

    await callAs('coach', 'joinTeam', { code });

    expect(await readMembership(coach)).toMatchObject({ role: 'coach', memberCount: 4 });
  });

  it('counts a class of 30 that joins at once', async () => {
    const { db, callOperation, coach, readMembership } = await createTeamBackend();
    const userIds = range(30).map((index) => `student-${index}`);
    await Promise.all(userIds.map((id) => db.doc(`users/${id}`).set(buildUser({ id }))));

    await Promise.all(userIds.map((id) => callOperation(id, 'joinTeam', { code })));

    expect((await readMembership(coach)).memberCount).toBe(34);
  });

  it('refuses an account in MAX_TEAM_COUNT teams', async () => {
    const { db, callAs, removed } = await createTeamBackend();
    await db.doc(`users/${removed}`).update({ team_ids: range(MAX_TEAM_COUNT).map(String) });

    await expect(callAs('removed', 'joinTeam', { code })).rejects.toMatchObject({
      code: 'team_limit_reached',
    });
  });

  it('refuses a user whose earlier content is still being deleted', async () => {
    const { callAs } = await createTeamBackend();
    await callAs('player', 'leaveTeam', { shouldDeleteContent: true });

    await expect(callAs('player', 'joinTeam', { code })).rejects.toMatchObject({
      code: 'deletion_in_progress',
    });
  });

  it('shares its rate limit with lookUpInviteCode', async () => {
    const { callAs } = await createTeamBackend();
    for (let count = 0; count < INVITE_LOOKUP_LIMIT.maxCount; count += 1) {
      await callAs('removed', 'lookUpInviteCode', { code });
    }

    await expect(callAs('removed', 'joinTeam', { code })).rejects.toMatchObject({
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

    await expect(callAs('removed', name, { code })).rejects.toMatchObject(CODE_NOT_FOUND);
  });

  it('finds only the new code after a rotation', async () => {
    const { callAs } = await createTeamBackend();

    const { inviteCode } = await callAs('coach', 'rotateInviteCode', { lifetimeDays: 1 });

    await expect(callAs('removed', name, { code })).rejects.toMatchObject(CODE_NOT_FOUND);
    await expect(callAs('removed', name, { code: inviteCode })).resolves.toBeDefined();
  });

  it('does not find the code of a deleted team', async () => {
    const { callAs } = await createTeamBackend();
    await callAs('coach', 'deleteTeam', { typedName: 'Northside Basketball' });

    await expect(callAs('removed', name, { code })).rejects.toMatchObject(CODE_NOT_FOUND);
  });
});

describe('administration', () => {
  it('sets the expiry and keeps the code', async () => {
    const { callAs, readDocument, teamId } = await createTeamBackend();

    await callAs('coach', 'setInviteExpiry', { lifetimeDays: 7 });

    const invite = await readDocument(`team_invites/${teamId}`);
    expect(invite.invite_code).toBe(code);
    expect(Math.round((invite.code_expires_at.toMillis() - Date.now()) / 86_400_000)).toBe(7);
  });

  it('renames the team', async () => {
    const { callAs, readDocument, teamId } = await createTeamBackend();

    await callAs('coach', 'renameTeam', { name: '北高バスケ部' });

    expect((await readDocument(`teams/${teamId}`)).name).toBe('北高バスケ部');
  });

  it('promotes a player', async () => {
    const { callAs, player, readMembership } = await createTeamBackend();

    await callAs('coach', 'promoteMember', { userId: player });

    expect((await readMembership(player)).role).toBe('coach');
  });

  it('removes a member', async () => {
    const { callAs, player, readMembership } = await createTeamBackend();

    await callAs('coach', 'removeMember', { userId: player });

    expect(await readMembership(player)).toEqual({ isInTeamIds: false, memberCount: 3 });
  });

  it('refuses a coach removing themselves', async () => {
    const { callAs, coach } = await createTeamBackend();

    await expect(callAs('coach', 'removeMember', { userId: coach })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('refuses deleteTeam with the wrong name', async () => {
    const { callAs } = await createTeamBackend();

    await expect(callAs('coach', 'deleteTeam', { typedName: 'North' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('ends every membership before the deletion task runs', async () => {
    const { callAs, player, readMembership } = await createTeamBackend();

    await callAs('coach', 'deleteTeam', { typedName: 'northside  basketball' });

    expect(await readMembership(player)).toEqual({ isInTeamIds: false });
  });
});

describe('leaveTeam', () => {
  const keepContent = { shouldDeleteContent: false };

  it('ends the membership', async () => {
    const { callAs, player, readMembership } = await createTeamBackend();

    await callAs('player', 'leaveTeam', keepContent);

    expect(await readMembership(player)).toEqual({ isInTeamIds: false, memberCount: 3 });
  });

  it('refuses the only coach', async () => {
    const { callAs } = await createTeamBackend();
    await callAs('secondCoach', 'leaveTeam', keepContent);

    await expect(callAs('coach', 'leaveTeam', keepContent)).rejects.toMatchObject({
      code: 'only_coach',
    });
  });

  it('keeps one coach when both leave at once', async () => {
    const { callAs, countCoaches } = await createTeamBackend();

    await Promise.allSettled([
      callAs('coach', 'leaveTeam', keepContent),
      callAs('secondCoach', 'leaveTeam', keepContent),
    ]);

    expect(await countCoaches()).toBe(1);
  });

  it('keeps one coach when each removes the other at once', async () => {
    const { callAs, countCoaches, coach, secondCoach } = await createTeamBackend();

    await Promise.allSettled([
      callAs('coach', 'removeMember', { userId: secondCoach }),
      callAs('secondCoach', 'removeMember', { userId: coach }),
    ]);

    expect(await countCoaches()).toBe(1);
  });

  it('lists only the teams without a second coach as blocking', async () => {
    const { callAs, otherTeamId } = await createTeamBackend();

    expect(await callAs('coach', 'listOnlyCoachTeams')).toEqual([]);
    expect(await callAs('outsider', 'listOnlyCoachTeams')).toMatchObject([{ id: otherTeamId }]);
  });

  it('lists a team that keeps the content as a former team until the user rejoins', async () => {
    const { callAs, teamId } = await createTeamBackend();

    await callAs('player', 'leaveTeam', keepContent);
    expect(await callAs('player', 'listFormerTeams')).toMatchObject([{ id: teamId }]);

    await callAs('player', 'joinTeam', { code });
    expect(await callAs('player', 'listFormerTeams')).toEqual([]);
  });

  it.each(['player', 'coach', 'outsider'])(
    'refuses deleteFormerTeamContent to %s, who has not left',
    async (caller) => {
      const { callAs } = await createTeamBackend();

      await expect(callAs(caller, 'deleteFormerTeamContent')).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );
});
