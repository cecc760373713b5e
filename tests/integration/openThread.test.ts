import { describe, expect, it } from 'vitest';
import { createMessageBackend } from '../support/messageBackend';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

describe('openThread', () => {
  async function createOpenThreadFixture() {
    const { db, callOperation } = createTestBackend();
    const team = await createTeamFixture(db);
    const openThread = (caller, recipient) =>
      callOperation(team[caller] ?? null, 'openThread', {
        teamId: team.teamId,
        recipientId: team[recipient],
      });
    return { db, team, openThread };
  }

  it.each([
    ['coach', 'player'],
    ['player', 'coach'],
  ])('lets %s open a thread with %s', async (caller, recipient) => {
    const { db, team, openThread } = await createOpenThreadFixture();

    const { threadId } = await openThread(caller, recipient);

    expect((await db.doc(`dm_threads/${threadId}`).get()).data()).toMatchObject({
      team_id: team.teamId,
      coach_id: team.coach,
      player_id: team.player,
    });
  });

  it.each([
    ['player', 'teammate', 'thread_not_allowed'],
    ['coach', 'secondCoach', 'thread_not_allowed'],
    ['coach', 'coach', 'thread_not_allowed'],
    ['coach', 'removed', 'thread_not_allowed'],
    ['player', 'outsider', 'thread_not_allowed'],
    ['outsider', 'player', 'not_found'],
    ['removed', 'coach', 'not_found'],
    ['signedOut', 'coach', 'unauthenticated'],
  ])('refuses %s opening a thread with %s: %s', async (caller, recipient, code) => {
    const { openThread } = await createOpenThreadFixture();

    await expect(openThread(caller, recipient)).rejects.toMatchObject({ code });
  });

  it.each([
    ['coach', 'player'],
    ['player', 'coach'],
  ])('refuses %s and %s after a block', async (caller, recipient) => {
    const { db, team, openThread } = await createOpenThreadFixture();
    await db.doc(`users/${team.player}`).update({ blocked_user_ids: [team.coach] });

    await expect(openThread(caller, recipient)).rejects.toMatchObject({ code: 'member_blocked' });
  });

  it('creates one thread when both open it at once', async () => {
    const { db, openThread } = await createOpenThreadFixture();

    await Promise.all([openThread('coach', 'player'), openThread('player', 'coach')]);

    expect((await db.collection('dm_threads').get()).size).toBe(1);
  });

  it('leaves an existing thread unchanged', async () => {
    const { callOperation, sendMessage, getThread, coach, player, teamId } =
      await createMessageBackend();
    await sendMessage(coach);
    const expectedThread = await getThread();

    await callOperation(player, 'openThread', { teamId, recipientId: coach });

    expect(await getThread()).toEqual(expectedThread);
  });
});
