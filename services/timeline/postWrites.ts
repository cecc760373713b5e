import type { PostContent } from '@clubform/domain/documents/post';
import { doc, serverTimestamp, updateDoc, type Firestore } from 'firebase/firestore';
import { runOnline } from '../runOnline';

export function updatePost(db: Firestore, postId: string, content: PostContent): Promise<void> {
  const changes = { ...content, edited_at: serverTimestamp() };
  return runOnline(() => updateDoc(doc(db, 'posts', postId), changes));
}

/** The document stays, so that the outbox cannot publish the same id again. */
export function deletePost(db: Firestore, postId: string): Promise<void> {
  const changes = { body: '', video_id: null, deleted_at: serverTimestamp() };
  return runOnline(() => updateDoc(doc(db, 'posts', postId), changes));
}
