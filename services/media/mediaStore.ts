import type { ImageSize, UploadKind } from '@clubform/domain/documents/media';
import type { UploadPart } from '@clubform/domain/uploads';

export interface Upload {
  key: string;
  uploadUrl: string;
}

export interface ResumedUpload {
  uploadUrl: string;
  storedPartIndexes: number[];
}

export interface PartTransfer {
  uploadUrl: string;
  /** The whole local file, of which only part is read. */
  uri: string;
  part: UploadPart;
  onProgress?: (sentBytes: number) => void;
  signal?: AbortSignal;
}

/** Stores and serves media by key. Every method throws AppError. */
export interface MediaStore {
  /** threadId is required for a message image. */
  createUpload(kind: UploadKind, sizeBytes: number, threadId?: string): Promise<Upload>;
  resumeUpload(key: string): Promise<ResumedUpload>;
  /** Idempotent. Throws forbidden when uploadUrl is refused or has expired. */
  sendPart(transfer: PartTransfer): Promise<void>;
  /** Idempotent. Returns the stored image's size in pixels, or null for a video. */
  completeUpload(key: string): Promise<ImageSize | null>;
  /** Each call issues a new URL, which lasts READ_URL_LIFETIME_SEC. */
  getReadUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}
