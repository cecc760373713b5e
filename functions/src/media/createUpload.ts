import { randomUUID } from 'node:crypto';
import type { DmThread } from '@clubform/domain/documents/directMessage';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { assertUploadSize } from '@clubform/domain/uploads';
import { AggregateField, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError } from '../core/documents';
import type { Caller } from '../core/operationHandler';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { createMediaRecord } from './mediaRecords';
import { findAccessibleThread } from './threadAccess';
import { createUploadUrl } from './uploadUrl';

/** Twice what a coach needs to upload one clip for each of 60 players. */
export const UPLOAD_RATE_LIMIT: RateLimit = { name: 'upload', maxCount: 120, windowMs: 3_600_000 };

/** About 1,000 clips of 20 s at 1080p, with their renditions. */
export const MAX_USER_STORAGE_BYTES = 50 * 1024 ** 3;

/** Concurrent uploads can overshoot the limit; UPLOAD_RATE_LIMIT bounds by how much. */
async function assertStorageAvailable(
  db: Firestore,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const snapshot = await db
    .collection('media')
    .where('owner_id', '==', userId)
    .aggregate({ usedBytes: AggregateField.sum('size_bytes') })
    .get();
  const { usedBytes } = snapshot.data();
  if (usedBytes + sizeBytes > MAX_USER_STORAGE_BYTES) {
    throw new AppError(
      'storage_full',
      `usedBytes ${usedBytes} plus sizeBytes ${sizeBytes} exceeds ${MAX_USER_STORAGE_BYTES}`,
    );
  }
}

async function requireThread(db: Firestore, userId: string, threadId?: string): Promise<DmThread> {
  if (!threadId) throw new AppError('invalid_input', 'kind message_image requires threadId');
  const thread = await findAccessibleThread(db, threadId, userId);
  if (!thread) throw createNotFoundError();
  return thread;
}

export async function createUpload(
  { db, settings }: BackendContext,
  { userId }: Caller,
  { kind, sizeBytes, threadId }: OperationInput<'createUpload'>,
): Promise<OperationOutput<'createUpload'>> {
  assertUploadSize(kind, sizeBytes);
  const thread = kind === 'message_image' ? await requireThread(db, userId, threadId) : null;
  await Promise.all([
    consumeRateLimit(db, UPLOAD_RATE_LIMIT, userId),
    assertStorageAvailable(db, userId, sizeBytes),
  ]);

  const key = randomUUID();
  await createMediaRecord(db, {
    key,
    kind,
    owner_id: userId,
    team_id: thread?.team_id ?? null,
    thread_id: thread?.id ?? null,
    video_id: null,
    size_bytes: sizeBytes,
  });
  return { key, uploadUrl: createUploadUrl(settings, key) };
}
