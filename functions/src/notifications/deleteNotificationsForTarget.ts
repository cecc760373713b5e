import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';

/** Deletes every user's notifications that open the post, video or thread with targetId. */
export function deleteNotificationsForTarget(
  { db }: BackendContext,
  targetId: string,
): Promise<void> {
  return deleteDocuments(db.collection('notifications').where('target_id', '==', targetId));
}
