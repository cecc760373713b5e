import { getPeerId, type DmThread } from '@clubform/domain/documents/directMessage';
import { notificationSchema } from '@clubform/domain/documents/notification';
import { orderBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { listDocuments } from '../core/documents';
import { queryUnreadMessages } from './threadQueries';

/**
 * Keeps only userId's newest notification about thread, so that a conversation is one row of the
 * notification list, and marks it as read once no message is unread.
 */
export function updateThreadNotifications(
  db: Firestore,
  thread: DmThread,
  userId: string,
): Promise<void> {
  const collection = db.collection('notifications');
  const notificationQuery = collection
    .where('target_id', '==', thread.id)
    .where('user_id', '==', userId);
  const unreadQuery = queryUnreadMessages(db, thread.id, getPeerId(thread, userId)).limit(1);

  return db.runTransaction(async (transaction) => {
    const notifications = await listDocuments(notificationQuery, notificationSchema, transaction);
    const [newest, ...superseded] = orderBy(notifications, ['created_at'], ['desc']);
    if (!newest) return;
    // Read outside the transaction, so that it locks no messages.
    const isThreadRead = (await unreadQuery.get()).empty;

    for (const { id } of superseded) transaction.delete(collection.doc(id));
    if (isThreadRead && !newest.is_read)
      transaction.update(collection.doc(newest.id), { is_read: true });
  });
}
