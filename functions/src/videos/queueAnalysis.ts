import { randomUUID } from 'node:crypto';
import { idSchema } from '@clubform/domain/fields';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { z } from 'zod';
import type { BackendContext } from '../core/backendContext';
import { getVideoReference } from './storedVideo';

/** A job that waits this long is enqueued again. Waiting never fails a job. */
export const LOST_TASK_TIMEOUT_MS = 5 * 60 * 1000;

/** The payload of the analyzeVideo task. */
export const analysisJobSchema = z.object({ videoId: idSchema, jobId: z.string() });
export type AnalysisJob = z.infer<typeof analysisJobSchema>;

/** Sets the status to "uploaded" for a new job. Pass the job to enqueueJob after the commit. */
export function createJob(
  db: Firestore,
  transaction: Transaction,
  videoId: string,
  videoFields: Record<string, unknown> = {},
): AnalysisJob {
  const jobId = randomUUID();
  transaction.update(getVideoReference(db, videoId), {
    ...videoFields,
    status: 'uploaded',
    analysis_progress: 0,
    score: null,
    job_id: jobId,
    job_due_at: Timestamp.fromMillis(Date.now() + LOST_TASK_TIMEOUT_MS),
  });
  return { videoId, jobId };
}

/** Does not throw: the job is already stored, and the cleanup job enqueues it again. */
export async function enqueueJob({ taskQueue }: BackendContext, job: AnalysisJob): Promise<void> {
  try {
    await taskQueue.enqueue('analyzeVideo', job);
  } catch (error) {
    logger.error(`enqueuing job ${job.jobId} of video ${job.videoId} failed`, error);
  }
}
