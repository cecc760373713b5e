import type { Video } from '@clubform/domain/documents/video';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { getMediaReference, requireOwnMediaRecord } from '../media/mediaRecords';
import { queueAnalysis } from './queueAnalysis';

async function createPracticeLogIfAbsent(
  db: Firestore,
  transaction: Transaction,
  video: Video,
): Promise<void> {
  const logs = db.collection('practice_logs');
  const existingLogs = await transaction.get(
    logs
      .where('team_id', '==', video.team_id)
      .where('user_id', '==', video.owner_id)
      .where('practiced_on', '==', video.practiced_on)
      .limit(1),
  );
  if (!existingLogs.empty) return;

  const reference = logs.doc();
  transaction.create(reference, {
    id: reference.id,
    user_id: video.owner_id,
    team_id: video.team_id,
    practiced_on: video.practiced_on,
    minutes: Math.ceil(video.duration_s / 60),
    note: null,
    video_id: video.id,
    created_at: FieldValue.serverTimestamp(),
  });
}

export async function confirmVideo(
  context: BackendContext,
  { userId }: Caller,
  { videoId }: OperationInput<'confirmVideo'>,
): Promise<null> {
  const { db } = context;
  await queueAnalysis(context, userId, videoId, async (video, transaction) => {
    if (video.status !== 'uploading') return null;
    const record = await requireOwnMediaRecord(db, video.storage_key, userId, transaction);
    if (record.status !== 'ready') {
      throw new AppError('upload_incomplete', `key ${record.key} has status ${record.status}`);
    }

    await createPracticeLogIfAbsent(db, transaction, video);
    transaction.update(getMediaReference(db, record.key), { cleanup_at: null });
    return {};
  });
  return null;
}
