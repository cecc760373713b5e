import type { Comment } from '@clubform/domain/documents/feedback';
import { idSchema } from '@clubform/domain/fields';
import type { BackendContext } from '../core/backendContext';
import { findTeamMember } from '../core/membership';
import { getNotificationId, notifyUser } from '../notifications/notifyUser';
import { getTargetReference } from './feedbackQueries';

function getEventId(comment: Comment): string {
  return `comment_${comment.id}`;
}

async function findTargetOwnerId({ db }: BackendContext, comment: Comment): Promise<string | null> {
  const target = await getTargetReference(db, comment.target_type, comment.target_id).get();
  if (!target.exists || target.get('deleted_at')) return null;
  return idSchema.parse(target.get(comment.target_type === 'post' ? 'author_id' : 'owner_id'));
}

/**
 * Notifies the target's owner of any comment on a post, and of a coach's comment on a video.
 * For a comment that no longer exists, deletes the notification, which quotes it.
 */
export async function syncCommentNotification(
  context: BackendContext,
  comment: Comment,
): Promise<void> {
  const { db } = context;
  const [storedComment, author, recipientId] = await Promise.all([
    db.doc(`comments/${comment.id}`).get(),
    findTeamMember(db, comment.team_id, comment.author_id),
    findTargetOwnerId(context, comment),
  ]);
  if (recipientId === null) return;
  if (!storedComment.exists) {
    await db.doc(`notifications/${getNotificationId(getEventId(comment), recipientId)}`).delete();
    return;
  }

  const isFromCoach = author?.role === 'coach';
  if (!author || (comment.target_type === 'video' && !isFromCoach)) return;
  await notifyUser(context, {
    eventId: getEventId(comment),
    recipientId,
    actorId: comment.author_id,
    teamId: comment.team_id,
    kind: isFromCoach ? 'coach_comment' : 'post_comment',
    title: `${author.display_name} commented on your ${comment.target_type}`,
    body: comment.body,
    targetType: comment.target_type,
    targetId: comment.target_id,
  });
}
