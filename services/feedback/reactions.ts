import { getReactionId, type Reaction } from '@clubform/domain/documents/feedback';
import { deleteDoc, doc, setDoc, type Firestore } from 'firebase/firestore';
import { toAppError } from '../firebaseErrors';

/** While offline, Firestore holds the write in memory and the promise stays unsettled. */
export async function saveReaction(
  db: Firestore,
  reaction: Reaction,
  isActive: boolean,
): Promise<void> {
  const reference = doc(db, 'reactions', getReactionId(reaction));
  try {
    await (isActive ? setDoc(reference, reaction) : deleteDoc(reference));
  } catch (error) {
    throw toAppError(error);
  }
}
