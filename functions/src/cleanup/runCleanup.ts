import { forEachAsync } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { deleteVideoDependents } from '../videos/deleteVideoCascade';
import { cleanUpMedia } from './cleanUpMedia';
import { recoverJob } from './recoverJob';

/** The next run, a minute later, takes the remainder. */
const MAX_DOCUMENT_COUNT = 200;
const CONCURRENCY = 8;

/** Each document states in dueField when it next needs attention, so a run reads no others. */
const CLEANUP_STEPS = [
  { collectionId: 'videos', dueField: 'job_due_at', handleDocument: recoverJob },
  {
    collectionId: 'video_deletions',
    dueField: 'cleanup_at',
    handleDocument: deleteVideoDependents,
  },
  { collectionId: 'media', dueField: 'cleanup_at', handleDocument: cleanUpMedia },
];

/** Recovers stalled and lost jobs, finishes deletions, and removes abandoned uploads. */
export async function runCleanup(context: BackendContext): Promise<void> {
  for (const { collectionId, dueField, handleDocument } of CLEANUP_STEPS) {
    const snapshot = await context.db
      .collection(collectionId)
      .where(dueField, '<=', Timestamp.now())
      .select()
      .limit(MAX_DOCUMENT_COUNT)
      .get();
    await forEachAsync(
      snapshot.docs,
      ({ id }) =>
        handleDocument(context, id).catch((error: unknown) =>
          logger.error(`cleanup of ${collectionId}/${id} failed`, error),
        ),
      { concurrency: CONCURRENCY },
    );
  }
}
