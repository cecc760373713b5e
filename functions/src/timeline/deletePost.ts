import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { deleteNotificationsForTarget } from '../notifications/deleteNotificationsForTarget';
import { deleteFeedback } from './deleteFeedback';

/** Makes the change that an author's own deletion makes. The rules then refuse new feedback. */
export function markPostDeleted(db: Firestore, postId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const post = await transaction.get(db.doc(`posts/${postId}`));
    if (!post.exists || post.get('deleted_at')) return;
    const deleted_at = FieldValue.serverTimestamp();
    transaction.update(post.ref, { body: '', video_id: null, deleted_at });
  });
}

/** Removes what belongs to a post whose deleted_at is set. Idempotent. */
export async function deletePostDependents(context: BackendContext, postId: string): Promise<void> {
  await Promise.all([
    deleteFeedback(context, 'post', postId),
    deleteNotificationsForTarget(context, 'post', postId),
  ]);
}

/** Idempotent. The document goes last, so that a resumed deletion still finds it. */
export async function deletePostCascade(context: BackendContext, postId: string): Promise<void> {
  await markPostDeleted(context.db, postId);
  await deletePostDependents(context, postId);
  await context.db.doc(`posts/${postId}`).delete();
}
