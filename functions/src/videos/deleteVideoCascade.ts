import { analysisSchema } from '@clubform/domain/documents/analysis';
import { videoSchema } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { deleteCoachSessions } from '../ai-coach/deleteCoachSessions';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { deleteMedia } from '../media/deleteMedia';
import { deleteNotificationsForTarget } from '../notifications/deleteNotificationsForTarget';
import { deleteFeedback } from '../timeline/deleteFeedback';
import { getVideoReference } from './storedVideo';

/** video_deletions/{videoId}: exists from the video's deletion until its dependents are gone. */
const videoDeletionSchema = z.object({ media_keys: z.array(z.string()) });

/** Once the row is gone, no comment, post or analysis result can be added to the video. */
export async function deleteVideoRow(db: Firestore, videoId: string): Promise<void> {
  const videoReference = getVideoReference(db, videoId);
  const analysisReference = db.doc(`analyses/${videoId}`);
  await db.runTransaction(async (transaction) => {
    const video = await findDocument(videoReference, videoSchema, transaction);
    if (!video) return;
    const analysis = await findDocument(analysisReference, analysisSchema, transaction);
    const keys = [
      video.storage_key,
      video.thumb_key,
      video.rendition?.key,
      analysis?.keypoints_key,
    ];
    transaction.set(db.doc(`video_deletions/${videoId}`), {
      owner_id: video.owner_id,
      team_id: video.team_id,
      media_keys: compact(keys),
      cleanup_at: Timestamp.now(),
    });
    transaction.delete(videoReference);
    transaction.delete(analysisReference);
  });
}

async function detachVideo(db: Firestore, collectionId: string, videoId: string): Promise<void> {
  const query = db.collection(collectionId).where('video_id', '==', videoId).select();
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(query);
    for (const document of snapshot.docs) transaction.update(document.ref, { video_id: null });
  });
}

/** Follows deleteVideoRow. The cleanup job repeats it after a failure. */
export async function deleteVideoDependents(
  context: BackendContext,
  videoId: string,
): Promise<void> {
  const reference = context.db.doc(`video_deletions/${videoId}`);
  const deletion = await findDocument(reference, videoDeletionSchema);
  if (!deletion) return;
  await Promise.all([
    detachVideo(context.db, 'posts', videoId),
    detachVideo(context.db, 'practice_logs', videoId),
    deleteFeedback(context, 'video', videoId),
    deleteCoachSessions(context, videoId),
    deleteNotificationsForTarget(context, 'video', videoId),
  ]);
  await Promise.all(deletion.media_keys.map((key) => deleteMedia(context, key)));
  await reference.delete();
}

/** Deletes a video and everything that depends on it. Idempotent. */
export async function deleteVideoCascade(context: BackendContext, videoId: string): Promise<void> {
  await deleteVideoRow(context.db, videoId);
  await deleteVideoDependents(context, videoId);
}
