import { dmThreadSchema, type DmThread } from '@clubform/domain/documents/directMessage';
import type { Firestore } from 'firebase-admin/firestore';
import { findDocument } from '../core/documents';
import { findTeamMember } from '../core/membership';

/** Returns null unless userId is a participant of the thread and still a member of its team. */
export async function findAccessibleThread(
  db: Firestore,
  threadId: string,
  userId: string,
): Promise<DmThread | null> {
  const thread = await findDocument(db.doc(`dm_threads/${threadId}`), dmThreadSchema);
  if (!thread || (thread.coach_id !== userId && thread.player_id !== userId)) return null;
  return (await findTeamMember(db, thread.team_id, userId)) ? thread : null;
}
