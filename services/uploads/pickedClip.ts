import { formatPlaybackTime } from '@clubform/domain/dates';
import { MAX_VIDEO_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import { getStoredDurationSec, isVideoTooLong } from '@clubform/domain/uploads';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface PickedClip {
  uri: string;
  sizeBytes: number;
  /** null when the picker reports none. */
  durationSec: number | null;
}

/** Rounds up, so that a size just over the limit does not read as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}

export function formatClipDuration(durationSec: number): string {
  return formatPlaybackTime(getStoredDurationSec(durationSec));
}

/** The user's text for the limit that clip exceeds, or null. */
export function describeExceededLimit({ sizeBytes, durationSec }: PickedClip): string | null {
  if (durationSec !== null && isVideoTooLong(durationSec)) {
    return `This clip is ${formatClipDuration(durationSec)}. Choose one that's ${MAX_VIDEO_DURATION_SEC} seconds or shorter.`;
  }
  if (sizeBytes > MAX_VIDEO_SIZE_BYTES) {
    return `This clip is ${formatFileSize(sizeBytes)}. Choose one that's ${formatFileSize(MAX_VIDEO_SIZE_BYTES)} or smaller.`;
  }
  return null;
}
