import type { PracticeEntry, PracticeLog } from '@clubform/domain/documents/practiceLog';
import { getErrorCode } from '@clubform/domain/errors';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import { runOnline } from '../runOnline';

export function updatePracticeLog(
  db: Firestore,
  logId: string,
  entry: PracticeEntry,
): Promise<void> {
  return runOnline(() => updateDoc(doc(db, 'practice_logs', logId), entry));
}

export async function createPracticeLog(
  db: Firestore,
  identity: Pick<PracticeLog, 'id' | 'team_id' | 'user_id'>,
  entry: PracticeEntry,
): Promise<void> {
  const log = { ...identity, ...entry, video_id: null, created_at: serverTimestamp() };
  try {
    await runOnline(() => setDoc(doc(db, 'practice_logs', identity.id), log));
  } catch (error) {
    if (getErrorCode(error) !== 'forbidden') throw error;
    // An attempt that timed out may have arrived since, and the rules refuse a second creation.
    await updatePracticeLog(db, identity.id, entry);
  }
}

export function deletePracticeLog(db: Firestore, logId: string): Promise<void> {
  return runOnline(() => deleteDoc(doc(db, 'practice_logs', logId)));
}
