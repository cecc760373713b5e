import { getPeerId, type DmThread } from '@clubform/domain/documents/directMessage';
import type { User } from '@clubform/domain/documents/user';
import { orderBy } from 'es-toolkit';
import type { OutboxEntry } from '../outbox/outboxItem';

/** One row of the Messages tab. */
export interface ThreadSummary {
  id: string;
  peerId: string;
  preview: string;
  timeMs: number;
  unreadCount: number;
  isPending: boolean;
}

function formatPreview(text: string | null, isOwn: boolean): string {
  return `${isOwn ? 'You: ' : ''}${text ?? 'Photo'}`;
}

/**
 * Lists threads that have a message, newest first. An unsent message counts as the last one of its
 * thread, even when the backend does not have that thread yet.
 */
export function buildThreadSummaries(
  threads: DmThread[],
  entries: OutboxEntry<'message'>[],
  user: Pick<User, 'id' | 'blocked_user_ids'>,
): ThreadSummary[] {
  const summaryById = new Map<string, ThreadSummary>();

  for (const thread of threads) {
    if (!thread.last_message || thread.last_message_at === null) continue;
    const peerId = getPeerId(thread, user.id);
    const isBlocked = user.blocked_user_ids.includes(peerId);
    const { preview, sender_id } = thread.last_message;
    summaryById.set(thread.id, {
      id: thread.id,
      peerId,
      preview: isBlocked ? 'Blocked' : formatPreview(preview, sender_id === user.id),
      timeMs: thread.last_message_at,
      unreadCount: isBlocked ? 0 : (thread.unread_counts[user.id] ?? 0),
      isPending: false,
    });
  }

  for (const entry of entries) {
    const stored = summaryById.get(entry.thread_id);
    const isPending = entry.status !== 'sent';
    const isLatest = !stored || entry.created_at >= stored.timeMs;
    const latest = isLatest
      ? { preview: formatPreview(entry.body, true), timeMs: entry.created_at }
      : stored;
    summaryById.set(entry.thread_id, {
      id: entry.thread_id,
      peerId: entry.recipient_id,
      preview: latest.preview,
      timeMs: latest.timeMs,
      unreadCount: stored?.unreadCount ?? 0,
      isPending: isPending || stored?.isPending === true,
    });
  }

  return orderBy([...summaryById.values()], ['timeMs'], ['desc']);
}
