import { teamOperations } from '@clubform/domain/operations/teamOperations';
import { describe, expect, it } from 'vitest';
import { createTeamBackend, INVITE_CODE } from '../support/teamBackend';
import { createTestBackend } from '../support/testBackend';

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

describe('administration', () => {
  it('sets the expiry and keeps the code', async () => {
    const { callAs, readDocument, teamId } = await createTeamBackend();

    await callAs('coach', 'setInviteExpiry', { lifetimeDays: 7 });

    const invite = await readDocument(`team_invites/${teamId}`);
    expect(invite.invite_code).toBe(INVITE_CODE);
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
