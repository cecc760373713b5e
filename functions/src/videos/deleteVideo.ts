import type { OperationInput } from '@clubform/domain/operations/operations';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError } from '../core/documents';
import type { Caller } from '../core/operationHandler';
import { deleteVideoDependents, deleteVideoRow } from './deleteVideoCascade';
import { findVideo } from './storedVideo';

/** Checks no membership, so that a former member can remove what they left with the team. */
export async function deleteVideo(
  context: BackendContext,
  { userId }: Caller,
  { videoId }: OperationInput<'deleteVideo'>,
): Promise<null> {
  const video = await findVideo(context.db, videoId);
  if (video?.owner_id !== userId) throw createNotFoundError();

  await deleteVideoRow(context.db, videoId);
  try {
    await deleteVideoDependents(context, videoId);
  } catch (error) {
    // The video is gone for every user, and the cleanup job deletes the rest.
    logger.error(`deleting the dependents of video ${videoId} failed`, error);
  }
  return null;
}
