import type { TargetType } from '@clubform/domain/documents/feedback';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export function getTargetReference(
  db: Firestore,
  targetType: TargetType,
  targetId: string,
): DocumentReference {
  return db.collection(targetType === 'post' ? 'posts' : 'videos').doc(targetId);
}

export function createFeedbackQuery(
  db: Firestore,
  collectionId: 'comments' | 'reactions',
  targetType: TargetType,
  targetId: string,
): Query {
  return db
    .collection(collectionId)
    .where('target_type', '==', targetType)
    .where('target_id', '==', targetId);
}
