import { AppError } from '@clubform/domain/errors';
import { listUploadParts } from '@clubform/domain/uploads';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError } from '../core/documents';
import { discardUpload } from './discardUpload';
import { findMediaRecord } from './mediaRecords';
import { getPartObjectKey } from './objectKeys';

/** Idempotent: a repeated part replaces the same object, so concurrent requests need no lock. */
export async function storePart(
  context: BackendContext,
  key: string,
  partIndex: number,
  bytes: Buffer,
): Promise<void> {
  const { db, storage } = context;
  const record = await findMediaRecord(db, key);
  if (!record || record.status === 'deleting') throw createNotFoundError();
  if (record.status === 'ready') return;

  const expectedSizeBytes = listUploadParts(record.size_bytes)[partIndex]?.sizeBytes ?? 0;
  if (bytes.length === 0 || bytes.length !== expectedSizeBytes) {
    await discardUpload(context, record);
    throw new AppError(
      'upload_size_mismatch',
      `part ${partIndex} has ${bytes.length} bytes: expected ${expectedSizeBytes} for the declared size ${record.size_bytes}`,
    );
  }

  const objectKey = getPartObjectKey(key, partIndex);
  await storage.write(objectKey, bytes, 'application/octet-stream');

  // A cancellation during the write has listed the parts without this one.
  const currentRecord = await findMediaRecord(db, key);
  if (!currentRecord || currentRecord.status === 'deleting') {
    await storage.delete(objectKey);
    throw createNotFoundError();
  }
}
