import { analysisSchema, type AnalysisOutcome } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { deleteMedia, markMediaDeleting } from '../media/deleteMedia';
import { publishDerivedFile } from '../media/derivedMedia';
import { notifyUser } from '../notifications/notifyUser';
import type { JobResult } from './jobResult';
import { findVideoOfRunningJob } from './jobState';
import type { AnalysisJob } from './queueAnalysis';
import { getVideoReference } from './storedVideo';

interface StoredResult {
  /** null when the result was discarded. */
  video: Video | null;
  unusedKeys: string[];
}

function storeResult(db: Firestore, job: AnalysisJob, result: JobResult): Promise<StoredResult> {
  const { outcome, keypointsKey } = result;
  const analysisReference = db.doc(`analyses/${job.videoId}`);
  return db.runTransaction(async (transaction) => {
    const video = await findVideoOfRunningJob(db, job, transaction);
    if (!video) return { video, unusedKeys: compact([keypointsKey]) };
    const previous = await findDocument(analysisReference, analysisSchema, transaction);

    transaction.set(analysisReference, {
      ...outcome,
      id: video.id,
      video_id: video.id,
      team_id: video.team_id,
      owner_id: video.owner_id,
      model: result.model,
      keypoints_key: keypointsKey,
      detected_people: result.detectedPeople,
      created_at: FieldValue.serverTimestamp(),
    });
    transaction.update(getVideoReference(db, video.id), {
      status: outcome.error === null ? 'analyzed' : 'failed',
      score: outcome.score,
      analysis_progress: 1,
      job_due_at: null,
    });
    if (keypointsKey) publishDerivedFile(db, transaction, keypointsKey);

    // No retry can use an invalid original.
    const isInvalidFile = outcome.error !== null && outcome.error_code === 'invalid_file';
    const unusedKeys = compact([previous?.keypoints_key, isInvalidFile && video.storage_key]);
    for (const key of unusedKeys) markMediaDeleting(db, transaction, key);
    return { video, unusedKeys };
  });
}

function describeOutcome(label: string, outcome: AnalysisOutcome): { title: string; body: string } {
  return outcome.error === null
    ? { title: 'Your analysis is ready', body: `${label}: ${outcome.score}. ${outcome.headline}` }
    : { title: `We couldn't score your ${label} clip`, body: outcome.error };
}

/** Stores result and notifies the owner, or discards result when job is no longer running. */
export async function finishJob(
  context: BackendContext,
  job: AnalysisJob,
  result: JobResult,
): Promise<void> {
  const { video, unusedKeys } = await storeResult(context.db, job, result);
  if (video) {
    await notifyUser(context, {
      eventId: `analysis/${job.jobId}`,
      recipientId: video.owner_id,
      actorId: null,
      teamId: video.team_id,
      kind: 'analysis_ready',
      ...describeOutcome(video.movement_label, result.outcome),
      targetType: 'video',
      targetId: video.id,
    });
  }
  await Promise.all(unusedKeys.map((key) => deleteMedia(context, key)));
}
