import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildMessageRows } from './messageRows';

const getTime = (minute) => new Date(2027, 0, 10, 16, minute).getTime();

beforeEach(() => void vi.setSystemTime(getTime(59)));
afterEach(() => void vi.useRealTimers());

function createMessage(senderId, minute, fields = {}) {
  return {
    id: `${senderId}-${minute}`,
    sender_id: senderId,
    created_at: getTime(minute),
    read_at: null,
    ...fields,
  };
}

/** Takes and returns the conversation oldest first, as it is read. */
function getCaptions(messages) {
  return buildMessageRows(messages.toReversed(), [], 'me')
    .map((row) => row.caption)
    .toReversed();
}

it('shows one time for consecutive messages from one sender', () => {
  const captions = getCaptions([createMessage('peer', 10), createMessage('peer', 12)]);

  expect(captions).toEqual([null, '4:12 PM']);
});

it('shows a time again after a pause of five minutes', () => {
  const captions = getCaptions([createMessage('peer', 10), createMessage('peer', 15)]);

  expect(captions).toEqual(['4:10 PM', '4:15 PM']);
});

it('marks the last read and the last sent message', () => {
  const captions = getCaptions([
    createMessage('me', 10, { read_at: getTime(12) }),
    createMessage('me', 11, { read_at: getTime(12) }),
    createMessage('me', 13),
  ]);

  expect(captions).toEqual([null, 'Read 4:12 PM', 'Sent 4:13 PM']);
});

it('puts unsent messages after stored ones, in queue order', () => {
  const entries = [
    { id: 'first', created_at: getTime(1) },
    { id: 'second', created_at: getTime(2) },
  ];

  const rows = buildMessageRows([createMessage('peer', 10)], entries, 'me');

  expect(rows.map((row) => row.id)).toEqual(['second', 'first', 'peer-10']);
});

it('shows a message once while it is both stored and in the outbox', () => {
  const message = createMessage('me', 10);

  const rows = buildMessageRows([message], [{ id: message.id, created_at: getTime(9) }], 'me');

  expect(rows).toMatchObject([{ source: 'server' }]);
});
