import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { listUploadParts } from '@clubform/domain/uploads';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { requireOwnMediaRecord } from './mediaRecords';
import { listStoredPartIndexes } from './uploadParts';
import { createUploadUrl } from './uploadUrl';

export async function resumeUpload(
  { db, storage, settings }: BackendContext,
  { userId }: Caller,
  { key }: OperationInput<'resumeUpload'>,
): Promise<OperationOutput<'resumeUpload'>> {
  const record = await requireOwnMediaRecord(db, key, userId);
  // A client that missed the response of completeUpload has nothing left to send.
  const storedPartIndexes =
    record.status === 'ready'
      ? listUploadParts(record.size_bytes).map((part) => part.index)
      : await listStoredPartIndexes(storage, record);
  return { uploadUrl: createUploadUrl(settings, key), storedPartIndexes };
}
