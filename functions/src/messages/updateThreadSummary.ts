import {
  dmMessageSchema,
  dmThreadSchema,
  getPeerId,
  type DmThread,
} from '@clubform/domain/documents/directMessage';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import { truncateText } from '@clubform/domain/truncateText';
import { pickBy } from 'es-toolkit';
import { FieldValue, GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { listDocuments } from '../core/documents';
import { getMessageCollection, getThreadReference, queryUnreadMessages } from './threadQueries';

const MAX_PREVIEW_LENGTH = 120;

async function countUnreadMessages(
  db: Firestore,
  thread: DmThread,
  userId: string,
): Promise<number> {
  const query = queryUnreadMessages(db, thread.id, getPeerId(thread, userId));
  return (await query.count().get()).data().count;
}

async function computeSummary(db: Firestore, thread: DmThread): Promise<object> {
  const lastMessageQuery = getMessageCollection(db, thread.id)
    .orderBy('created_at', 'desc')
    .limit(1);
  const [[lastMessage], coachUnreadCount, playerUnreadCount] = await Promise.all([
    listDocuments(lastMessageQuery, dmMessageSchema),
    countUnreadMessages(db, thread, thread.coach_id),
    countUnreadMessages(db, thread, thread.player_id),
  ]);
  const unreadCounts = pickBy(
    { [thread.coach_id]: coachUnreadCount, [thread.player_id]: playerUnreadCount },
    (count) => count > 0,
  );

  return {
    last_message_at: lastMessage ? Timestamp.fromMillis(lastMessage.created_at) : null,
    last_message: lastMessage
      ? {
          sender_id: lastMessage.sender_id,
          preview: lastMessage.body && truncateText(lastMessage.body, MAX_PREVIEW_LENGTH),
        }
      : null,
    unread_counts: unreadCounts,
    unread_user_ids: Object.keys(unreadCounts),
  };
}

/**
 * Recomputes a thread's last message and unread counts from its messages, so the result does not
 * depend on the number or order of calls. It uses a precondition because a transaction would lock
 * the queried messages, and delay or abort the participants' writes.
 */
export async function updateThreadSummary(db: Firestore, threadId: string): Promise<void> {
  const reference = getThreadReference(db, threadId);
  for (;;) {
    const snapshot = await reference.get();
    if (!snapshot.exists) return;
    const summary = await computeSummary(db, dmThreadSchema.parse(snapshot.data()));
    try {
      // An update that changes no field would keep updateTime, and let a stale writer through.
      await reference.update(
        { ...summary, updated_at: FieldValue.serverTimestamp() },
        { lastUpdateTime: snapshot.updateTime },
      );
      return;
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
    }
  }
}
