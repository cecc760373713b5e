import type { Comment } from '@clubform/domain/documents/feedback';
import type { BackendContext } from '../core/backendContext';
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
