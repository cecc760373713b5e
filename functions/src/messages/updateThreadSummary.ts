import {
  dmMessageSchema,
  dmThreadSchema,
  getPeerId,
} from '@clubform/domain/documents/directMessage';
import { truncateText } from '@clubform/domain/truncateText';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { findDocument, listDocuments } from '../core/documents';
import { getMessageCollection, getThreadReference, queryUnreadMessages } from './threadQueries';

const MAX_PREVIEW_LENGTH = 120;

/**
 * Recomputes a thread's last message and unread counts from its messages, so the result does not
 * depend on the number or order of calls.
 */
export function updateThreadSummary(db: Firestore, threadId: string): Promise<void> {
  const reference = getThreadReference(db, threadId);
  return db.runTransaction(async (transaction) => {
    const thread = await findDocument(reference, dmThreadSchema, transaction);
    if (!thread) return;

    const lastMessageQuery = getMessageCollection(db, threadId)
      .orderBy('created_at', 'desc')
      .limit(1);
    const [lastMessage] = await listDocuments(lastMessageQuery, dmMessageSchema, transaction);

    const unreadCounts: Record<string, number> = {};
    for (const userId of [thread.coach_id, thread.player_id]) {
      const unreadQuery = queryUnreadMessages(db, threadId, getPeerId(thread, userId));
      const { count } = (await transaction.get(unreadQuery.count())).data();
      if (count > 0) unreadCounts[userId] = count;
    }

    transaction.update(reference, {
      last_message_at: lastMessage ? Timestamp.fromMillis(lastMessage.created_at) : null,
      last_message: lastMessage
        ? {
            sender_id: lastMessage.sender_id,
            preview: lastMessage.body && truncateText(lastMessage.body, MAX_PREVIEW_LENGTH),
          }
        : null,
      unread_counts: unreadCounts,
      unread_user_ids: Object.keys(unreadCounts),
    });
  });
}
