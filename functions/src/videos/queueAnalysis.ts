import { randomUUID } from 'node:crypto';
import { idSchema } from '@clubform/domain/fields';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { z } from 'zod';
import type { BackendContext } from '../core/backendContext';
import { getVideoReference, requireOwnVideo, type StoredVideo } from './storedVideo';

/** A job that waits this long is enqueued again. Waiting never fails a job. */
export const LOST_TASK_TIMEOUT_MS = 5 * 60 * 1000;

/** The payload of the analyzeVideo task. */
export const analysisJobSchema = z.object({ videoId: idSchema, jobId: z.string() });
export type AnalysisJob = z.infer<typeof analysisJobSchema>;

/** Returns the video's changes that go with the new job, or null to queue none. */
type PrepareJob = (
  video: StoredVideo,
  transaction: Transaction,
) => Promise<Record<string, unknown> | null>;

/** Sets the status of userId's video to "uploaded" for a new job, then enqueues that job. */
export async function queueAnalysis(
  context: BackendContext,
  userId: string,
  videoId: string,
  prepareJob: PrepareJob,
): Promise<void> {
  const { db } = context;
  const jobId = randomUUID();
  const isJobStored = await db.runTransaction(async (transaction) => {
    const video = await requireOwnVideo(db, videoId, userId, transaction);
    // The SDK also retries a transaction whose commit was applied but returned an error.
    if (video.job_id === jobId) return true;
    const videoFields = await prepareJob(video, transaction);
    if (videoFields === null) return false;

    transaction.update(getVideoReference(db, videoId), {
      ...videoFields,
      status: 'uploaded',
      analysis_progress: 0,
      score: null,
      job_id: jobId,
      job_due_at: Timestamp.fromMillis(Date.now() + LOST_TASK_TIMEOUT_MS),
    });
    return true;
  });
  if (isJobStored) await enqueueJob(context, { videoId, jobId });
}

/** Does not throw: the job is already stored, and the cleanup job enqueues it again. */
export async function enqueueJob({ taskQueue }: BackendContext, job: AnalysisJob): Promise<void> {
  try {
    await taskQueue.enqueue('analyzeVideo', job);
  } catch (error) {
    logger.error(`enqueuing job ${job.jobId} of video ${job.videoId} failed`, error);
  }
}
