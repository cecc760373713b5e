import { buffer } from 'node:stream/consumers';
import type { ImageKind, ImageSize, MediaRecord } from '@clubform/domain/documents/media';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { listUploadParts } from '@clubform/domain/uploads';
import { addDays } from 'date-fns';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { deleteMedia, deleteObjects } from './deleteMedia';
import { getMediaReference, requireOwnMediaRecord } from './mediaRecords';
import { getContentObjectKey, getPartPrefix } from './objectKeys';
import { reencodeImage } from './reencodeImage';
import { listStoredPartIndexes, readUploadedFile } from './uploadParts';

/** How long a message can wait in an offline queue after its image was uploaded. */
const UNREFERENCED_IMAGE_LIFETIME_DAYS = 7;

/** Throws not_found when the upload was cancelled meanwhile. */
async function markReady(
  { db }: BackendContext,
  record: MediaRecord,
  fields: Record<string, unknown> = {},
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await requireOwnMediaRecord(db, record.key, record.owner_id, transaction);
    transaction.update(getMediaReference(db, record.key), { status: 'ready', ...fields });
  });
}

async function completeImage(
  context: BackendContext,
  record: MediaRecord,
  kind: ImageKind,
): Promise<ImageSize> {
  const { storage } = context;
  const original = await buffer(readUploadedFile(storage, record.key, record.size_bytes));
  try {
    const image = await reencodeImage(original, kind);
    await storage.write(getContentObjectKey(record.key), image.bytes, 'image/jpeg');
    await markReady(context, record, {
      image_size: image.size,
      cleanup_at: addDays(new Date(), UNREFERENCED_IMAGE_LIFETIME_DAYS),
    });
    await deleteObjects(storage, getPartPrefix(record.key));
    return image.size;
  } catch (error) {
    // An AppError is final. After any other error the parts stay, so that the client can retry.
    if (error instanceof AppError) await deleteMedia(context, record.key);
    throw error;
  }
}

export async function completeUpload(
  context: BackendContext,
  { userId }: Caller,
  { key }: OperationInput<'completeUpload'>,
): Promise<OperationOutput<'completeUpload'>> {
  const record = await requireOwnMediaRecord(context.db, key, userId);
  if (record.status === 'ready') return { imageSize: record.image_size };

  const storedCount = (await listStoredPartIndexes(context.storage, record)).length;
  const partCount = listUploadParts(record.size_bytes).length;
  if (storedCount < partCount) {
    throw new AppError('upload_incomplete', `key ${key} has ${storedCount} of ${partCount} parts`);
  }

  if (record.kind === 'avatar' || record.kind === 'message_image') {
    return { imageSize: await completeImage(context, record, record.kind) };
  }
  await markReady(context, record);
  return { imageSize: null };
}
