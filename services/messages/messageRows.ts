import { formatTimeOfDay, formatTimestamp } from '@clubform/domain/dates';
import type { DmMessage } from '@clubform/domain/documents/directMessage';
import { isSameDay } from 'date-fns';
import type { OutboxEntry } from '../outbox/outboxItem';

/** Consecutive messages from one sender within this interval share one time caption. */
const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type MessageRow = { id: string; created_at: number } & (
  | { source: 'server'; message: DmMessage; isOwn: boolean; caption: string | null }
  | { source: 'outbox'; entry: OutboxEntry<'message'> }
);

function continuesGroup(message: DmMessage, next: DmMessage | undefined): boolean {
  return (
    next?.sender_id === message.sender_id &&
    next.created_at - message.created_at < GROUP_INTERVAL_MS &&
    isSameDay(next.created_at, message.created_at)
  );
}

/** messages are newest first and entries oldest first. Rows are newest first, unsent ones leading. */
export function buildMessageRows(
  messages: DmMessage[],
  entries: OutboxEntry<'message'>[],
  userId: string,
): MessageRow[] {
  const ownMessages = messages.filter((message) => message.sender_id === userId);
  const lastReadMessage = ownMessages.find((message) => message.read_at !== null);

  function getCaption(message: DmMessage, index: number): string | null {
    if (message === lastReadMessage && message.read_at !== null)
      return `Read ${formatTimestamp(message.read_at)}`;
    if (message === ownMessages[0]) return `Sent ${formatTimeOfDay(message.created_at)}`;
    return continuesGroup(message, messages[index - 1])
      ? null
      : formatTimeOfDay(message.created_at);
  }

  const serverRows = messages.map((message, index): MessageRow => ({
    source: 'server',
    id: message.id,
    created_at: message.created_at,
    message,
    isOwn: message.sender_id === userId,
    caption: getCaption(message, index),
  }));

  const storedIds = new Set(messages.map((message) => message.id));
  const newestTimeMs = messages[0]?.created_at ?? 0;
  const outboxRows = entries
    .filter((entry) => !storedIds.has(entry.id))
    .map((entry): MessageRow => ({
      source: 'outbox',
      id: entry.id,
      // Keeps the day separators in order when an old unsent message follows newer ones.
      created_at: Math.max(entry.created_at, newestTimeMs),
      entry,
    }));

  return [...outboxRows.reverse(), ...serverRows];
}
