import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';

/** Deletes every user's conversation about one analysis. Idempotent. */
export async function deleteCoachSessions(
  { db }: BackendContext,
  analysisId: string,
): Promise<void> {
  await deleteDocuments(db.collection('coach_messages').where('analysis_id', '==', analysisId));
  await deleteDocuments(db.collection('coach_sessions').where('analysis_id', '==', analysisId));
}
