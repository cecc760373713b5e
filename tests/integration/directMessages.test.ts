import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteMessage } from '../../functions/src/messages/deleteMessage';
import { deleteThreadCascade } from '../../functions/src/messages/deleteThreadCascade';
import { handleMessageCreated } from '../../functions/src/messages/handleMessageCreated';
import { createMessageImage } from '../support/messageImage';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';
import { createThreadFixture } from '../support/threadFixture';

async function setUp(overrides = {}) {
  const backend = createTestBackend(overrides);
  const fixture = await createThreadFixture(backend.db);
  const listData = async (path) =>
    (await backend.db.collection(path).get()).docs.map((document) => document.data());
  return {
    ...backend,
    ...fixture,
    listData,
    getThread: async () => (await backend.db.doc(`dm_threads/${fixture.threadId}`).get()).data(),
    getReadAt: async ({ id }) =>
      (await backend.db.doc(`dm_threads/${fixture.threadId}/dm_messages/${id}`).get()).get(
        'read_at',
      ),
    markRead: (userId, message) =>
      backend.callOperation(userId, 'markThreadRead', {
        threadId: fixture.threadId,
        messageId: message.id,
      }),
    async sendMessage(senderId, fields = {}) {
      const message = await fixture.addMessage(senderId, fields);
      await handleMessageCreated(backend.context, message);
      return message;
    },
  };
}

describe('openThread', () => {
  async function setUpTeam() {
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
    const { db, team, openThread } = await setUpTeam();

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
    const { openThread } = await setUpTeam();

    await expect(openThread(caller, recipient)).rejects.toMatchObject({ code });
  });

  it.each([
    ['coach', 'player'],
    ['player', 'coach'],
  ])('refuses %s and %s after a block', async (caller, recipient) => {
    const { db, team, openThread } = await setUpTeam();
    await db.doc(`users/${team.player}`).update({ blocked_user_ids: [team.coach] });

    await expect(openThread(caller, recipient)).rejects.toMatchObject({ code: 'member_blocked' });
  });

  it('creates one thread when both open it at once', async () => {
    const { db, openThread } = await setUpTeam();

    await Promise.all([openThread('coach', 'player'), openThread('player', 'coach')]);

    expect((await db.collection('dm_threads').get()).size).toBe(1);
  });

  it('leaves an existing thread unchanged', async () => {
    const { callOperation, sendMessage, getThread, coach, player, teamId } = await setUp();
    await sendMessage(coach);
    const expectedThread = await getThread();

    await callOperation(player, 'openThread', { teamId, recipientId: coach });

    expect(await getThread()).toEqual(expectedThread);
  });
});

describe('handleMessageCreated', () => {
  it("stores the preview and the recipient's unread count", async () => {
    const { sendMessage, getThread, coach, player } = await setUp();

    await sendMessage(coach, { body: 'Good work\ntoday.' });

    expect(await getThread()).toMatchObject({
      last_message: { sender_id: coach, preview: 'Good work today.' },
      unread_counts: { [player]: 1 },
      unread_user_ids: [player],
    });
  });

  it('stays exact when triggers repeat out of order', async () => {
    const { context, addMessage, getThread, coach, player } = await setUp();
    const first = await addMessage(coach, { body: 'First' });
    const second = await addMessage(coach, { body: 'Second' });

    for (const message of [second, first, second, first])
      await handleMessageCreated(context, message);

    expect(await getThread()).toMatchObject({
      last_message: { preview: 'Second' },
      unread_counts: { [player]: 2 },
    });
  });

  it('stays exact when triggers run concurrently with new messages', async () => {
    const { sendMessage, getThread, coach, player } = await setUp();

    await Promise.all(
      [coach, player, coach, player, coach].map((senderId) => sendMessage(senderId)),
    );

    expect((await getThread()).unread_counts).toEqual({ [player]: 3, [coach]: 2 });
  });

  it('pushes to the recipient without the message text', async () => {
    const { sendMessage, pushes, coach, player, threadId } = await setUp();

    await sendMessage(coach, { body: 'A private remark' });

    expect(pushes).toMatchObject([
      {
        userId: player,
        payload: { title: 'Dana Kim', body: 'Sent you a message.', target_id: threadId },
      },
    ]);
  });

  it('pushes no message twice when its trigger repeats', async () => {
    const { context, sendMessage, pushes, coach } = await setUp();
    const messages = [await sendMessage(coach), await sendMessage(coach)];

    for (const message of messages) await handleMessageCreated(context, message);

    expect(pushes).toHaveLength(2);
  });

  it('does not push a message that was already read', async () => {
    const { context, addMessage, markRead, pushes, coach, player } = await setUp();
    const message = await addMessage(coach);
    await markRead(player, message);

    await handleMessageCreated(context, message);

    expect(pushes).toEqual([]);
  });

  it('keeps one notification per conversation', async () => {
    const { sendMessage, listData, coach } = await setUp();

    await sendMessage(coach);
    await sendMessage(coach, { body: null, image_key: randomUUID() });

    expect(await listData('notifications')).toMatchObject([
      { body: 'Sent you a photo.', is_read: false },
    ]);
  });

  it('does not recreate a deleted thread', async () => {
    const { context, addMessage, getThread, coach, threadId } = await setUp();
    const message = await addMessage(coach);
    await deleteThreadCascade(context, threadId);

    await handleMessageCreated(context, message);

    expect(await getThread()).toBeUndefined();
  });
});

describe('markThreadRead', () => {
  it('writes receipts up to the seen message only', async () => {
    const { addMessage, markRead, getReadAt, coach, player } = await setUp();
    const messages = [await addMessage(coach), await addMessage(coach), await addMessage(coach)];

    await markRead(player, messages[1]);

    const readTimes = await Promise.all(messages.map(getReadAt));
    expect(readTimes.map((readAt) => readAt !== null)).toEqual([true, true, false]);
  });

  it("writes no receipt on the caller's own message", async () => {
    const { addMessage, markRead, getReadAt, coach } = await setUp();
    const message = await addMessage(coach);

    await markRead(coach, message);

    expect(await getReadAt(message)).toBeNull();
  });

  it('clears the unread count', async () => {
    const { sendMessage, markRead, getThread, coach, player } = await setUp();

    await markRead(player, await sendMessage(coach));

    const { unread_counts, unread_user_ids } = await getThread();
    expect([unread_counts, unread_user_ids]).toEqual([{}, []]);
  });

  it("marks the conversation's notification as read", async () => {
    const { sendMessage, markRead, listData, coach, player } = await setUp();

    await markRead(player, await sendMessage(coach));

    expect(await listData('notifications')).toMatchObject([{ is_read: true }]);
  });

  it.each([
    ['secondCoach', 'not_found'],
    ['teammate', 'not_found'],
    ['outsider', 'not_found'],
    ['removed', 'not_found'],
    ['signedOut', 'unauthenticated'],
  ])('refuses %s: %s', async (name, code) => {
    const fixture = await setUp();
    const message = await fixture.addMessage(fixture.coach);

    await expect(fixture.markRead(fixture[name] ?? null, message)).rejects.toMatchObject({ code });
  });

  it('refuses a participant who was removed from the team', async () => {
    const { db, addMessage, markRead, coach, player, teamId } = await setUp();
    const message = await addMessage(coach);
    await db.doc(`teams/${teamId}/members/${player}`).delete();

    await expect(markRead(player, message)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('images', () => {
  async function setUpImage() {
    const fixture = await setUp();
    const key = await createMessageImage(fixture, fixture.coach, fixture.threadId);
    const message = await fixture.sendMessage(fixture.coach, { body: null, image_key: key });
    const listReadableKeys = async (userId) =>
      Object.keys((await fixture.callOperation(userId, 'getReadUrls', { keys: [key] })).urls);
    return { ...fixture, key, message, listReadableKeys };
  }

  it.each([
    ['coach', true],
    ['player', true],
    ['secondCoach', false],
    ['teammate', false],
    ['outsider', false],
    ['removed', false],
  ])('readable by %s: %s', async (name, isReadable) => {
    const fixture = await setUpImage();

    expect(await fixture.listReadableKeys(fixture[name])).toEqual(isReadable ? [fixture.key] : []);
  });

  it.each(['coach', 'player'])(
    'are unreadable by the %s after removal from the team',
    async (name) => {
      const fixture = await setUpImage();
      await fixture.db.doc(`teams/${fixture.teamId}/members/${fixture[name]}`).delete();

      expect(await fixture.listReadableKeys(fixture[name])).toEqual([]);
    },
  );

  it('are deleted with their thread, its messages and its notifications', async () => {
    const { context, listData, threadId } = await setUpImage();

    await deleteThreadCascade(context, threadId);

    const paths = ['dm_threads', `dm_threads/${threadId}/dm_messages`, 'media', 'notifications'];
    expect((await Promise.all(paths.map(listData))).flat()).toEqual([]);
    expect(await context.storage.list('')).toEqual([]);
  });

  it('are deleted with their message', async () => {
    const { context, listData, message, threadId } = await setUpImage();

    await deleteMessage(context, threadId, message.id);

    expect(await listData('media')).toEqual([]);
  });
});

it('restores the previous preview when the last message is deleted', async () => {
  const { context, sendMessage, getThread, coach, player, threadId } = await setUp();
  await sendMessage(coach, { body: 'First' });
  const second = await sendMessage(coach, { body: 'Second' });

  await deleteMessage(context, threadId, second.id);

  expect(await getThread()).toMatchObject({
    last_message: { preview: 'First' },
    unread_counts: { [player]: 1 },
  });
});
