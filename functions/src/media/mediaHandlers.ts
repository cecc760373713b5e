import { uploadKindSchema } from '@clubform/domain/documents/media';
import { AppError } from '@clubform/domain/errors';
import type { mediaOperations } from '@clubform/domain/operations/mediaOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { completeUpload } from './completeUpload';
import { createUpload } from './createUpload';
import { discardUpload } from './discardUpload';
import { getReadUrls } from './getReadUrls';
import { requireOwnMediaRecord } from './mediaRecords';
import { resumeUpload } from './resumeUpload';

export const mediaHandlers: OperationHandlers<typeof mediaOperations> = {
  createUpload,
  resumeUpload,
  completeUpload,
  getReadUrls,
  async deleteMedia(context, { userId }, { key }) {
    const record = await requireOwnMediaRecord(context.db, key, userId);
    if (!uploadKindSchema.safeParse(record.kind).success) {
      throw new AppError('forbidden', `kind ${record.kind} is deleted only with its video`);
    }
    await discardUpload(context, record);
    return null;
  },
};
