import { ANALYSIS_TIMEOUT_MS } from '@clubform/domain/limits';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { runCleanup } from '../cleanup/runCleanup';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { runAnalysisJob } from './runAnalysisJob';

/** Leaves a job the time to store its own timeout. */
const FUNCTION_TIMEOUT_SEC = ANALYSIS_TIMEOUT_MS / 1000 + 60;

export function createVideoFunctions(
  getContext: GetContext,
  maxConcurrentAnalysisCount: number,
): CloudFunctions {
  return {
    analyzeVideo: onTaskDispatched(
      {
        memory: '4GiB',
        cpu: 2,
        concurrency: 1,
        timeoutSeconds: FUNCTION_TIMEOUT_SEC,
        rateLimits: { maxConcurrentDispatches: maxConcurrentAnalysisCount },
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
      },
      (request) => runAnalysisJob(getContext(), request.data),
    ),
    runCleanup: onSchedule(
      { schedule: 'every 1 minutes', memory: '512MiB', timeoutSeconds: 120 },
      () => runCleanup(getContext()),
    ),
  };
}
