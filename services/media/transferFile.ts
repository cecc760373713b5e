import type { ImageSize } from '@clubform/domain/documents/media';
import { getErrorCode } from '@clubform/domain/errors';
import { listUploadParts, type UploadPart } from '@clubform/domain/uploads';
import { sum } from 'es-toolkit';
import type { MediaStore } from './mediaStore';
import { sendPartsConcurrently } from './sendPartsConcurrently';

export interface FileTransfer {
  key: string;
  uri: string;
  sizeBytes: number;
  /** The URL from createUpload. Without it, the transfer resumes from the stored parts. */
  uploadUrl?: string;
  /** progress is 0–1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Sends the missing parts and completes the upload. */
export async function transferFile(
  mediaStore: MediaStore,
  transfer: FileTransfer,
): Promise<ImageSize | null> {
  const { key, uri, sizeBytes, onProgress, signal } = transfer;
  const upload = transfer.uploadUrl
    ? { uploadUrl: transfer.uploadUrl, storedPartIndexes: [] }
    : await mediaStore.resumeUpload(key);
  const storedPartIndexes = new Set<number>(upload.storedPartIndexes);
  const parts = listUploadParts(sizeBytes);
  const sentBytesByIndex = parts.map((part) =>
    storedPartIndexes.has(part.index) ? part.sizeBytes : 0,
  );
  let { uploadUrl } = upload;

  function reportProgress(): void {
    onProgress?.(sum(sentBytesByIndex) / sizeBytes);
  }

  async function sendPart(part: UploadPart): Promise<void> {
    function recordSentBytes(sentBytes: number): void {
      sentBytesByIndex[part.index] = sentBytes;
      reportProgress();
    }
    const request = { uri, part, onProgress: recordSentBytes, signal };
    try {
      await mediaStore.sendPart({ ...request, uploadUrl });
    } catch (error) {
      if (getErrorCode(error) !== 'forbidden') throw error;
      // A refused or expired URL is requested again, once.
      ({ uploadUrl } = await mediaStore.resumeUpload(key));
      await mediaStore.sendPart({ ...request, uploadUrl });
    }
    recordSentBytes(part.sizeBytes);
  }

  reportProgress();
  const missingParts = parts.filter((part) => !storedPartIndexes.has(part.index));
  await sendPartsConcurrently(missingParts, sendPart);
  return mediaStore.completeUpload(key);
}
