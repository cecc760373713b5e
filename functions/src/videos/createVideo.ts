import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import type { Video } from '@clubform/domain/documents/video';
import { AppError } from '@clubform/domain/errors';
import { MAX_VIDEO_DURATION_SEC } from '@clubform/domain/limits';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { getStoredDurationSec, isVideoTooLong } from '@clubform/domain/uploads';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { getMediaReference, requireOwnMediaRecord } from '../media/mediaRecords';
import { getVideoReference } from './storedVideo';

/** UTC+14 reaches each date first. firestore.rules applies the same bound to posts and logs. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

function assertValidClip({ durationSec, practicedOn }: OperationInput<'createVideo'>): void {
  if (durationSec !== null && isVideoTooLong(durationSec)) {
    throw new AppError(
      'video_too_long',
      `durationSec ${durationSec} exceeds ${MAX_VIDEO_DURATION_SEC}`,
    );
  }
  if (Date.parse(practicedOn) > Date.now() + MAX_UTC_OFFSET_MS) {
    throw new AppError('future_date', `practicedOn ${practicedOn} is in the future`);
  }
}

export async function createVideo(
  { db }: BackendContext,
  { userId }: Caller,
  input: OperationInput<'createVideo'>,
): Promise<null> {
  assertValidClip(input);
  const { key, teamId } = input;

  await db.runTransaction(async (transaction) => {
    await requireTeamMember(db, teamId, userId, transaction);
    const record = await requireOwnMediaRecord(db, key, userId, transaction);
    if (record.kind !== 'video') throw createNotFoundError();
    if (record.video_id !== null) return;

    const video: Omit<Video, 'created_at'> = {
      id: key,
      team_id: teamId,
      owner_id: userId,
      storage_key: key,
      thumb_key: null,
      rendition: null,
      duration_s: getStoredDurationSec(input.durationSec ?? 0),
      size_bytes: record.size_bytes,
      movement_label: input.movementLabel,
      movement_key: normalizeMovementLabel(input.movementLabel),
      practiced_on: input.practicedOn,
      status: 'uploading',
      analysis_progress: 0,
      score: null,
      retry_count: 0,
      reanalysis_count: 0,
      has_coach_comment: false,
      ...ZERO_FEEDBACK_COUNTS,
    };
    transaction.create(getVideoReference(db, key), {
      ...video,
      created_at: FieldValue.serverTimestamp(),
    });
    transaction.update(getMediaReference(db, key), { team_id: teamId, video_id: key });
  });
  return null;
}
