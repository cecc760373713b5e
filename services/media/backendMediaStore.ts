import { AppError, type ErrorCode } from '@clubform/domain/errors';
import { PART_REFUSAL_STATUSES } from '@clubform/domain/uploads';
import { findKey } from 'es-toolkit';
import type { CallOperation } from '../callOperation';
import type { LocalFileSystem } from './localFileSystem';
import type { MediaStore } from './mediaStore';
import type { PutBytes } from './putBytes';
import { createReadUrlBatcher } from './readUrlBatcher';

interface BackendMediaStoreOptions {
  callOperation: CallOperation;
  fileSystem: LocalFileSystem;
  putBytes: PutBytes;
}

function getPartErrorCode(status: number): ErrorCode {
  return findKey(PART_REFUSAL_STATUSES, (value) => value === status) ?? 'unavailable';
}

/** The MediaStore that the app's own Cloud Functions backend serves. */
export function createBackendMediaStore(options: BackendMediaStoreOptions): MediaStore {
  const { callOperation, fileSystem, putBytes } = options;
  return {
    createUpload: (kind, sizeBytes, threadId) =>
      // The callable protocol encodes undefined as null, so the field is omitted instead.
      callOperation('createUpload', { kind, sizeBytes, ...(threadId && { threadId }) }),

    resumeUpload: (key) => callOperation('resumeUpload', { key }),

    async sendPart({ uploadUrl, uri, part, onProgress, signal }) {
      const bytes = await fileSystem.readBytes(uri, part.offsetBytes, part.sizeBytes);
      const url = `${uploadUrl}&part=${part.index}`;
      const { status, body } = await putBytes({ url, bytes, onProgress, signal });
      if (status === 204) return;
      throw new AppError(getPartErrorCode(status), `part ${part.index} got ${status}: ${body}`);
    },

    completeUpload: async (key) => (await callOperation('completeUpload', { key })).imageSize,

    getReadUrl: createReadUrlBatcher(
      async (keys) => (await callOperation('getReadUrls', { keys })).urls,
    ),

    async delete(key) {
      await callOperation('deleteMedia', { key });
    },
  };
}
