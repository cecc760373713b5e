import { arrayRemove, arrayUnion, doc, updateDoc, type Firestore } from 'firebase/firestore';
import { runOnline } from '../runOnline';

export function setMemberBlocked(
  db: Firestore,
  userId: string,
  memberId: string,
  isBlocked: boolean,
): Promise<void> {
  const blocked_user_ids = isBlocked ? arrayUnion(memberId) : arrayRemove(memberId);
  return runOnline(() => updateDoc(doc(db, 'users', userId), { blocked_user_ids }));
}
