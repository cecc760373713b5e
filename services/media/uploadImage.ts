import type { ImageKind, ImageSize } from '@clubform/domain/documents/media';
import { AppError } from '@clubform/domain/errors';
import { assertUploadSize } from '@clubform/domain/uploads';
import type { LocalFileSystem } from './localFileSystem';
import type { MediaStore } from './mediaStore';
import { transferFile } from './transferFile';

export interface ImageUpload {
  kind: ImageKind;
  uri: string;
  /** Required for a message image. The thread must exist. */
  threadId?: string;
  /** progress is 0–1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface UploadedImage extends ImageSize {
  key: string;
}

/** Makes one attempt. The backend removes an image that no document refers to. */
export async function uploadImage(
  { mediaStore, fileSystem }: { mediaStore: MediaStore; fileSystem: LocalFileSystem },
  { kind, uri, threadId, onProgress, signal }: ImageUpload,
): Promise<UploadedImage> {
  const sizeBytes = await fileSystem.getSizeBytes(uri);
  if (sizeBytes === 0) throw new AppError('image_invalid', `file ${uri} is empty`);
  assertUploadSize(kind, sizeBytes);

  const upload = await mediaStore.createUpload(kind, sizeBytes, threadId);
  const size = await transferFile(mediaStore, { ...upload, uri, sizeBytes, onProgress, signal });
  if (!size) throw new AppError('image_invalid', `media key ${upload.key} has no image size`);
  return { key: upload.key, ...size };
}
