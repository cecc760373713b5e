import { AppError, getErrorCode } from '@clubform/domain/errors';
import type { CallOperation } from '../callOperation';
import type { LocalFileSystem } from '../media/localFileSystem';
import type { MediaStore } from '../media/mediaStore';
import { transferFile } from '../media/transferFile';
import type { VideoUpload } from './videoUpload';

export interface UploadServices {
  callOperation: CallOperation;
  mediaStore: MediaStore;
  fileSystem: LocalFileSystem;
}

interface SendControls {
  /** Must store key before it resolves, so that a restart resumes the same upload. */
  onKey(key: string): Promise<void>;
  onProgress(progress: number): void;
  signal: AbortSignal;
}

/** One attempt. Every step after onKey is idempotent, so the next attempt repeats them all. */
export async function sendVideo(
  { callOperation, mediaStore, fileSystem }: UploadServices,
  upload: Omit<VideoUpload, 'id' | 'status' | 'errorCode'>,
  { onKey, onProgress, signal }: SendControls,
): Promise<void> {
  const { teamId, sizeBytes, durationSec, movementLabel, practicedOn } = upload;
  const uri = await fileSystem.getPersistedUri(upload.fileName);

  const target =
    upload.key === null ? await mediaStore.createUpload('video', sizeBytes) : { key: upload.key };
  const { key } = target;
  await onKey(key);

  await callOperation('createVideo', { key, teamId, movementLabel, practicedOn, durationSec });
  await transferFile(mediaStore, { ...target, uri, sizeBytes, onProgress, signal });
  if (signal.aborted) throw new AppError('cancelled', 'signal was aborted before confirmation');
  await callOperation('confirmVideo', { videoId: key });
}

/** Deletes the row and the parts that the backend holds of upload, if any. */
export async function deleteSentData(mediaStore: MediaStore, upload: VideoUpload): Promise<void> {
  try {
    if (upload.key !== null) await mediaStore.delete(upload.key);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
  }
}
