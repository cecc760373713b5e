import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { updateRunningJob } from './jobState';
import type { AnalysisJob } from './queueAnalysis';

// Every write is a read for each teammate who is watching, so a job makes at most 20.
const MIN_INTERVAL_MS = 1000;
const MIN_PROGRESS_STEP = 0.05;

/** Returns a throttled writer of analysis_progress. onJobEnded reports that the work is useless. */
export function createProgressReporter(
  db: Firestore,
  job: AnalysisJob,
  onJobEnded: () => void,
): (progress: number) => void {
  let last = { progress: 0, timeMs: 0 };
  let isWriting = false;

  async function writeProgress(progress: number): Promise<void> {
    isWriting = true;
    try {
      if (!(await updateRunningJob(db, job, { analysis_progress: progress }))) onJobEnded();
    } catch (error) {
      logger.warn(`writing the progress of video ${job.videoId} failed`, error);
    } finally {
      isWriting = false;
    }
  }

  return (progress) => {
    const isDue =
      Date.now() - last.timeMs >= MIN_INTERVAL_MS && progress - last.progress >= MIN_PROGRESS_STEP;
    // finishJob writes the final value together with the status.
    if (!isDue || isWriting || progress === 1) return;
    last = { progress, timeMs: Date.now() };
    void writeProgress(progress);
  };
}
