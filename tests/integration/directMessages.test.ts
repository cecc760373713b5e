import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteMessage } from '../../functions/src/messages/deleteMessage';
import { deleteThreadCascade } from '../../functions/src/messages/deleteThreadCascade';
import { handleMessageCreated } from '../../functions/src/messages/handleMessageCreated';
import { createMessageBackend } from '../support/messageBackend';

describe('handleMessageCreated', () => {
  it("stores the preview and the recipient's unread count", async () => {
    const { sendMessage, getThread, coach, player } = await createMessageBackend();

    await sendMessage(coach, { body: 'Good work\ntoday.' });

    expect(await getThread()).toMatchObject({
      last_message: { sender_id: coach, preview: 'Good work today.' },
      unread_counts: { [player]: 1 },
      unread_user_ids: [player],
    });
  });

  it('stays exact when triggers repeat out of order', async () => {
    const { context, addMessage, getThread, coach, player } = await createMessageBackend();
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
    const { sendMessage, getThread, coach, player } = await createMessageBackend();

    await Promise.all(
      [coach, player, coach, player, coach].map((senderId) => sendMessage(senderId)),
    );

    expect((await getThread()).unread_counts).toEqual({ [player]: 3, [coach]: 2 });
  });

  it('pushes to the recipient without the message text', async () => {
    const { sendMessage, pushes, coach, player, threadId } = await createMessageBackend();

    await sendMessage(coach, { body: 'A private remark' });

    expect(pushes).toMatchObject([
      {
        userId: player,
        payload: { title: 'Dana Kim', body: 'Sent you a message.', target_id: threadId },
      },
    ]);
  });

  it('pushes no message twice when its trigger repeats', async () => {
    const { context, sendMessage, pushes, coach } = await createMessageBackend();
    const messages = [await sendMessage(coach), await sendMessage(coach)];

    for (const message of messages) await handleMessageCreated(context, message);

    expect(pushes).toHaveLength(2);
  });

  it('does not push a message that was already read', async () => {
    const { context, addMessage, markRead, pushes, coach, player } = await createMessageBackend();
    const message = await addMessage(coach);
    await markRead(player, message);

    await handleMessageCreated(context, message);

    expect(pushes).toEqual([]);
  });

  it('keeps one notification per conversation', async () => {
    const { sendMessage, listData, coach } = await createMessageBackend();

    await sendMessage(coach);
    await sendMessage(coach, { body: null, image_key: randomUUID() });

    expect(await listData('notifications')).toMatchObject([
      { body: 'Sent you a photo.', is_read: false },
    ]);
  });

  it('does not recreate a deleted thread', async () => {
    const { context, addMessage, getThread, coach, threadId } = await createMessageBackend();
    const message = await addMessage(coach);
    await deleteThreadCascade(context, threadId);

    await handleMessageCreated(context, message);

    expect(await getThread()).toBeUndefined();
  });
});

describe('markThreadRead', () => {
  it('writes receipts up to the seen message only', async () => {
    const { addMessage, markRead, getReadAt, coach, player } = await createMessageBackend();
    const messages = [await addMessage(coach), await addMessage(coach), await addMessage(coach)];

    await markRead(player, messages[1]);

    const readTimes = await Promise.all(messages.map(getReadAt));
    expect(readTimes.map((readAt) => readAt !== null)).toEqual([true, true, false]);
  });

  it("writes no receipt on the caller's own message", async () => {
    const { addMessage, markRead, getReadAt, coach } = await createMessageBackend();
    const message = await addMessage(coach);

    await markRead(coach, message);

    expect(await getReadAt(message)).toBeNull();
  });

  it('clears the unread count', async () => {
    const { sendMessage, markRead, getThread, coach, player } = await createMessageBackend();

    await markRead(player, await sendMessage(coach));

    const { unread_counts, unread_user_ids } = await getThread();
    expect([unread_counts, unread_user_ids]).toEqual([{}, []]);
  });

  it("marks the conversation's notification as read", async () => {
    const { sendMessage, markRead, listData, coach, player } = await createMessageBackend();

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
    const fixture = await createMessageBackend();
    const message = await fixture.addMessage(fixture.coach);

    await expect(fixture.markRead(fixture[name] ?? null, message)).rejects.toMatchObject({ code });
  });

  it('refuses a participant who was removed from the team', async () => {
    const { db, addMessage, markRead, coach, player, teamId } = await createMessageBackend();
    const message = await addMessage(coach);
    await db.doc(`teams/${teamId}/members/${player}`).delete();

    await expect(markRead(player, message)).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('restores the previous preview when the last message is deleted', async () => {
  const { context, sendMessage, getThread, coach, player, threadId } = await createMessageBackend();
  await sendMessage(coach, { body: 'First' });
  const second = await sendMessage(coach, { body: 'Second' });

  await deleteMessage(context, threadId, second.id);

  expect(await getThread()).toMatchObject({
    last_message: { preview: 'First' },
    unread_counts: { [player]: 1 },
  });
});
