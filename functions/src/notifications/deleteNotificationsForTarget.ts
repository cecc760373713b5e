import type { Notification } from '@clubform/domain/documents/notification';
import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';

/**
 * Deletes every user's notifications that open one post, video or thread. A client chooses its
 * post's id, which can equal a video's or a thread's, so targetId alone identifies no target.
 */
export function deleteNotificationsForTarget(
  { db }: BackendContext,
  targetType: Notification['target_type'],
  targetId: string,
): Promise<void> {
  return deleteDocuments(
    db
      .collection('notifications')
      .where('target_type', '==', targetType)
      .where('target_id', '==', targetId),
  );
}
