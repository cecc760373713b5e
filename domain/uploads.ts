import type { UploadKind } from './documents/media';
import { AppError, type ErrorCode } from './errors';
import {
  MAX_IMAGE_SIZE_BYTES,
  MAX_VIDEO_DURATION_SEC,
  MAX_VIDEO_SIZE_BYTES,
  UPLOAD_PART_SIZE_BYTES,
} from './limits';

/** The HTTP status that the uploadPart function answers for each refusal. */
export const PART_REFUSAL_STATUSES = {
  invalid_input: 400,
  forbidden: 403,
  not_found: 410,
  upload_size_mismatch: 422,
} satisfies Partial<Record<ErrorCode, number>>;

export interface UploadPart {
  index: number;
  offsetBytes: number;
  sizeBytes: number;
}

/** Splits a file into parts of UPLOAD_PART_SIZE_BYTES; only the last one can be smaller. */
export function listUploadParts(fileSizeBytes: number): UploadPart[] {
  const partCount = Math.ceil(fileSizeBytes / UPLOAD_PART_SIZE_BYTES);
  return Array.from({ length: partCount }, (_, index) => {
    const offsetBytes = index * UPLOAD_PART_SIZE_BYTES;
    const sizeBytes = Math.min(UPLOAD_PART_SIZE_BYTES, fileSizeBytes - offsetBytes);
    return { index, offsetBytes, sizeBytes };
  });
}

export function assertUploadSize(kind: UploadKind, sizeBytes: number): void {
  const maxSizeBytes = kind === 'video' ? MAX_VIDEO_SIZE_BYTES : MAX_IMAGE_SIZE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    throw new AppError(
      kind === 'video' ? 'video_too_large' : 'image_too_large',
      `sizeBytes ${sizeBytes} exceeds ${maxSizeBytes} for kind ${kind}`,
    );
  }
}

/** Rounds first, because a camera that stops at 60 s writes a few more frames. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MAX_VIDEO_DURATION_SEC;
}

/** The value of a video's duration_s: whole seconds, and at least 1. */
export function getStoredDurationSec(durationSec: number): number {
  return Math.max(1, Math.round(durationSec));
}
