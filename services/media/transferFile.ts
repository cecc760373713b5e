import type { ImageSize } from '@clubform/domain/documents/media';
import { getErrorCode } from '@clubform/domain/errors';
import { listUploadParts } from '@clubform/domain/uploads';
import { sumBy } from 'es-toolkit';
import type { MediaStore } from './mediaStore';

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

/** Sends the missing parts one at a time, so that memory holds one part, and completes the upload. */
export async function transferFile(
  mediaStore: MediaStore,
  transfer: FileTransfer,
): Promise<ImageSize | null> {
  const { key, uri, sizeBytes, onProgress, signal } = transfer;
  const upload = transfer.uploadUrl
    ? { uploadUrl: transfer.uploadUrl, storedPartIndexes: [] }
    : await mediaStore.resumeUpload(key);
  const storedPartIndexes = new Set<number>(upload.storedPartIndexes);
  const missingParts = listUploadParts(sizeBytes).filter(
    (part) => !storedPartIndexes.has(part.index),
  );

  let { uploadUrl } = upload;
  let storedBytes = sizeBytes - sumBy(missingParts, (part) => part.sizeBytes);
  const reportProgress = (sentBytes: number): void =>
    onProgress?.((storedBytes + sentBytes) / sizeBytes);

  reportProgress(0);
  for (const part of missingParts) {
    const sendPart = (): Promise<void> =>
      mediaStore.sendPart({ uploadUrl, uri, part, onProgress: reportProgress, signal });
    try {
      await sendPart();
    } catch (error) {
      if (getErrorCode(error) !== 'forbidden') throw error;
      // A refused or expired URL is requested again, once.
      ({ uploadUrl } = await mediaStore.resumeUpload(key));
      await sendPart();
    }
    storedBytes += part.sizeBytes;
    reportProgress(0);
  }
  return mediaStore.completeUpload(key);
}
