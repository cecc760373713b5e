import { ANALYSIS_TIMEOUT_MS } from '@clubform/domain/limits';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { AnalysisJob } from './queueAnalysis';
import { findVideo, getVideoReference, type StoredVideo } from './storedVideo';

/** Time for a live worker to store its own timeout before the cleanup job does. */
const STALLED_JOB_MARGIN_MS = 30_000;

/** Moves the video to "analyzing". Returns null for a duplicate, replaced or deleted job. */
export function claimJob(db: Firestore, job: AnalysisJob): Promise<StoredVideo | null> {
  return db.runTransaction(async (transaction) => {
    const video = await findVideo(db, job.videoId, transaction);
    if (video?.job_id !== job.jobId || video.status !== 'uploaded') return null;
    transaction.update(getVideoReference(db, job.videoId), {
      status: 'analyzing',
      job_due_at: Timestamp.fromMillis(Date.now() + ANALYSIS_TIMEOUT_MS + STALLED_JOB_MARGIN_MS),
    });
    return video;
  });
}

/** Commits applyChanges only while job is the video's running job, and returns whether it was. */
export function updateRunningJob(
  db: Firestore,
  job: AnalysisJob,
  applyChanges: (transaction: Transaction, video: StoredVideo) => void | Promise<void>,
): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const video = await findVideo(db, job.videoId, transaction);
    if (video?.job_id !== job.jobId || video.status !== 'analyzing') return false;
    await applyChanges(transaction, video);
    return true;
  });
}
