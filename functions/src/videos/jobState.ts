import { ANALYSIS_TIMEOUT_MS } from '@clubform/domain/limits';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { publishDerivedFile } from '../media/derivedMedia';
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

/** Returns null once job has ended, was replaced, or its video was deleted. */
export async function findVideoOfRunningJob(
  db: Firestore,
  job: AnalysisJob,
  transaction: Transaction,
): Promise<StoredVideo | null> {
  const video = await findVideo(db, job.videoId, transaction);
  return video?.job_id === job.jobId && video.status === 'analyzing' ? video : null;
}

/** Updates the video and publishes derivedKeys, unless job is no longer running. Returns whether it did. */
export function updateRunningJob(
  db: Firestore,
  job: AnalysisJob,
  videoFields: Partial<StoredVideo>,
  derivedKeys: string[] = [],
): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    if (!(await findVideoOfRunningJob(db, job, transaction))) return false;
    transaction.update(getVideoReference(db, job.videoId), videoFields);
    for (const key of derivedKeys) publishDerivedFile(db, transaction, key);
    return true;
  });
}
