import { expect, it } from 'vitest';
import { buildThreadSummaries } from './threadSummaries';

const user = { id: 'coach', blocked_user_ids: [] };

function createThread(playerId, fields = {}) {
  return {
    id: `thread-${playerId}`,
    coach_id: 'coach',
    player_id: playerId,
    last_message_at: 100,
    last_message: { sender_id: playerId, preview: 'Hello' },
    unread_counts: { coach: 2 },
    ...fields,
  };
}

function createEntry(playerId, fields = {}) {
  return {
    thread_id: `thread-${playerId}`,
    recipient_id: playerId,
    body: 'Queued',
    created_at: 200,
    status: 'pending',
    ...fields,
  };
}

it('leaves out a thread without messages', () => {
  const thread = createThread('maya', { last_message: null, last_message_at: null });

  expect(buildThreadSummaries([thread], [], user)).toEqual([]);
});

it.each([
  [{ sender_id: 'maya', preview: 'Hello' }, 'Hello'],
  [{ sender_id: 'coach', preview: 'Hello' }, 'You: Hello'],
  [{ sender_id: 'maya', preview: null }, 'Photo'],
])('previews %o as "%s"', (lastMessage, expectedPreview) => {
  const [summary] = buildThreadSummaries(
    [createThread('maya', { last_message: lastMessage })],
    [],
    user,
  );

  expect(summary.preview).toBe(expectedPreview);
});

it("hides a blocked member's text and unread count", () => {
  const summaries = buildThreadSummaries([createThread('maya')], [], {
    ...user,
    blocked_user_ids: ['maya'],
  });

  expect(summaries).toMatchObject([{ preview: 'Blocked', unreadCount: 0 }]);
});

it('lists an unsent first message before older threads', () => {
  const summaries = buildThreadSummaries([createThread('maya')], [createEntry('jun')], user);

  expect(summaries).toMatchObject([
    { peerId: 'jun', preview: 'You: Queued', isPending: true },
    { peerId: 'maya' },
  ]);
});

it('previews a received message that is newer than a rejected one', () => {
  const entry = createEntry('maya', { status: 'rejected', created_at: 50 });

  const summaries = buildThreadSummaries([createThread('maya')], [entry], user);

  expect(summaries).toMatchObject([{ preview: 'Hello', unreadCount: 2, isPending: true }]);
});
