import { AppError } from '@clubform/domain/errors';
import { MAX_ANALYSIS_RETRY_COUNT, MAX_REANALYSIS_COUNT } from '@clubform/domain/limits';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import type { OperationInput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { findMediaRecord } from '../media/mediaRecords';
import { queueAnalysis } from './queueAnalysis';
import type { StoredVideo } from './storedVideo';

/** getVideoFields checks the caller's limit and returns the changes that go with the new job. */
async function restartAnalysis(
  context: BackendContext,
  userId: string,
  videoId: string,
  getVideoFields: (video: StoredVideo) => Record<string, unknown>,
): Promise<null> {
  await queueAnalysis(context, userId, videoId, async (video, transaction) => {
    if (video.status !== 'analyzed' && video.status !== 'failed') {
      throw new AppError('analysis_in_progress', `video ${videoId} has status ${video.status}`);
    }
    const videoFields = getVideoFields(video);
    const original = await findMediaRecord(context.db, video.storage_key, transaction);
    if (original?.status !== 'ready') {
      throw new AppError('reanalysis_limit_reached', `video ${videoId} has no original file`);
    }
    return videoFields;
  });
  return null;
}

export function retryAnalysis(
  context: BackendContext,
  { userId }: Caller,
  { videoId }: OperationInput<'retryAnalysis'>,
): Promise<null> {
  return restartAnalysis(context, userId, videoId, ({ status, retry_count }) => {
    if (status !== 'failed') {
      throw new AppError('invalid_input', `video ${videoId} has status ${status}: expected failed`);
    }
    if (retry_count >= MAX_ANALYSIS_RETRY_COUNT) {
      throw new AppError('retry_limit_reached', `video ${videoId} has used ${retry_count} retries`);
    }
    return { retry_count: retry_count + 1 };
  });
}

export function reanalyzeVideo(
  context: BackendContext,
  { userId }: Caller,
  { videoId, movementLabel, athletePoint }: OperationInput<'reanalyzeVideo'>,
): Promise<null> {
  return restartAnalysis(context, userId, videoId, (video) => {
    if (video.reanalysis_count >= MAX_REANALYSIS_COUNT) {
      throw new AppError(
        'reanalysis_limit_reached',
        `video ${videoId} has used ${video.reanalysis_count} re-analyses`,
      );
    }
    const label = movementLabel ?? video.movement_label;
    return {
      movement_label: label,
      movement_key: normalizeMovementLabel(label),
      athlete_point: athletePoint ?? video.athlete_point,
      reanalysis_count: video.reanalysis_count + 1,
    };
  });
}
