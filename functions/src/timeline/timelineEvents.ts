import type { Comment } from '@clubform/domain/documents/feedback';
import type { BackendContext } from '../core/backendContext';
import { deleteNotificationsForTarget } from '../notifications/deleteNotificationsForTarget';
import { deleteFeedback } from './deleteFeedback';
import { recountFeedback } from './recountFeedback';
import { syncCommentNotification } from './syncCommentNotification';

/** Handles the creation or deletion of comment. The stored state decides which one applies. */
export async function handleCommentChange(
  context: BackendContext,
  comment: Comment,
): Promise<void> {
  await Promise.all([
    recountFeedback(context, comment.target_type, comment.target_id),
    syncCommentNotification(context, comment),
  ]);
}

/** Removes what belongs to a post whose deleted_at is set. Idempotent. */
export async function handlePostDeletion(context: BackendContext, postId: string): Promise<void> {
  await Promise.all([
    deleteFeedback(context, 'post', postId),
    deleteNotificationsForTarget(context, postId),
  ]);
}
