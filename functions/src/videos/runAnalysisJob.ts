import { ANALYSIS_TIMEOUT_MS } from '@clubform/domain/limits';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { analyzeStoredVideo } from './analyzeStoredVideo';
import { finishJob } from './finishJob';
import { createFailedResult, type JobResult } from './jobResult';
import { claimJob } from './jobState';
import { createProgressReporter } from './progressReporter';
import { analysisJobSchema, type AnalysisJob } from './queueAnalysis';
import type { StoredVideo } from './storedVideo';

async function computeResult(
  context: BackendContext,
  job: AnalysisJob,
  video: StoredVideo,
  timeoutMs: number,
): Promise<JobResult> {
  const controller = new AbortController();
  const { signal } = controller;
  const onProgress = createProgressReporter(context.db, job, () => controller.abort());
  try {
    // The timeout does not depend on signal, because a storage request can hang.
    return await withTimeout(
      () => analyzeStoredVideo(context, job, video, { signal, onProgress }),
      timeoutMs,
    );
  } catch (error) {
    if (!signal.aborted) logger.error(`job ${job.jobId} of video ${job.videoId} failed`, error);
    return createFailedResult(error instanceof TimeoutError ? 'timeout' : 'internal');
  } finally {
    controller.abort();
  }
}

/**
 * Handles one delivery of the analyzeVideo task; a repeated delivery does nothing.
 * timeoutMs counts from this call, so time in the queue never fails a clip.
 */
export async function runAnalysisJob(
  context: BackendContext,
  payload: unknown,
  timeoutMs: number = ANALYSIS_TIMEOUT_MS,
): Promise<void> {
  const job = analysisJobSchema.parse(payload);
  const video = await claimJob(context.db, job);
  if (!video) return;
  await finishJob(context, job, await computeResult(context, job, video, timeoutMs));
}
