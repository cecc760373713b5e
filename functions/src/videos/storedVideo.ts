import { athletePointSchema } from '@clubform/domain/documents/analysis';
import { videoSchema } from '@clubform/domain/documents/video';
import { timestampSchema } from '@clubform/domain/fields';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createNotFoundError, findDocument } from '../core/documents';
import { requireTeamMember } from '../core/membership';

/** videos/{videoId}, with the fields that only the backend uses. */
const storedVideoSchema = videoSchema.extend({
  /** The latest analysis job. The task and result of any other job are discarded. */
  job_id: z.string().nullable().default(null),
  /** When the cleanup job treats the queued job as lost, or the running job as stalled. */
  job_due_at: timestampSchema.nullable().default(null),
  athlete_point: athletePointSchema.nullable().default(null),
});
export type StoredVideo = z.infer<typeof storedVideoSchema>;

export function getVideoReference(db: Firestore, videoId: string): DocumentReference {
  return db.doc(`videos/${videoId}`);
}

export function findVideo(
  db: Firestore,
  videoId: string,
  transaction?: Transaction,
): Promise<StoredVideo | null> {
  return findDocument(getVideoReference(db, videoId), storedVideoSchema, transaction);
}

/** Requires that userId owns the video and is still a member of its team. */
export async function requireOwnVideo(
  db: Firestore,
  videoId: string,
  userId: string,
  transaction: Transaction,
): Promise<StoredVideo> {
  const video = await findVideo(db, videoId, transaction);
  if (video?.owner_id !== userId) throw createNotFoundError();
  await requireTeamMember(db, video.team_id, userId, transaction);
  return video;
}
