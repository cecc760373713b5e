import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { finishJob } from '../videos/finishJob';
import { createFailedResult } from '../videos/jobResult';
import { enqueueJob, LOST_TASK_TIMEOUT_MS } from '../videos/queueAnalysis';
import { findVideo, getVideoReference } from '../videos/storedVideo';

/** Fails an overdue job whose worker died, and enqueues one that no worker picked up. */
export async function recoverJob(context: BackendContext, videoId: string): Promise<void> {
  const { db } = context;
  const overdueVideo = await db.runTransaction(async (transaction) => {
    const video = await findVideo(db, videoId, transaction);
    if (!video?.job_due_at || video.job_due_at > Date.now()) return null;
    if (video.status === 'uploaded') {
      transaction.update(getVideoReference(db, videoId), {
        job_due_at: Timestamp.fromMillis(Date.now() + LOST_TASK_TIMEOUT_MS),
      });
    }
    return video;
  });
  if (!overdueVideo?.job_id) return;

  const job = { videoId, jobId: overdueVideo.job_id };
  if (overdueVideo.status === 'uploaded') await enqueueJob(context, job);
  else await finishJob(context, job, createFailedResult('timeout'));
}
