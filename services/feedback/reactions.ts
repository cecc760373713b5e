import { getReactionId, type Reaction } from '@clubform/domain/documents/feedback';
import { deleteDoc, doc, setDoc, type Firestore } from 'firebase/firestore';
import { runOnline } from '../runOnline';

/** Rejects while offline: Firestore would hold the write only in memory, until the app closes. */
export function saveReaction(db: Firestore, reaction: Reaction, isActive: boolean): Promise<void> {
  const reference = doc(db, 'reactions', getReactionId(reaction));
  return runOnline(() => (isActive ? setDoc(reference, reaction) : deleteDoc(reference)));
}
