import { describe, expect, it } from 'vitest';
import { createTeamBackend, INVITE_CODE } from '../support/teamBackend';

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

    await callAs('player', 'joinTeam', { code: INVITE_CODE });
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
