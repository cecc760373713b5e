import type { AnalysisFailure } from '@clubform/domain/documents/analysis';
import { MAX_VIDEO_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';

const MAX_VIDEO_SIZE_MEGABYTES = MAX_VIDEO_SIZE_BYTES / (1024 * 1024);
const CHOOSE_VIDEO_TIP = "Choose a clip that you filmed with your phone's camera.";

/** The text that users see for each reason. */
const USER_TEXTS = {
  not_video: { error: "This file isn't a video that we can read.", tip: CHOOSE_VIDEO_TIP },
  playlist: { error: 'This file is a playlist, not a video.', tip: CHOOSE_VIDEO_TIP },
  audio_only: { error: 'This file has sound but no picture.', tip: CHOOSE_VIDEO_TIP },
  single_frame: { error: 'This file is a single picture, not a video.', tip: CHOOSE_VIDEO_TIP },
  unsupported_codec: {
    error: "This video is saved in a format that we can't play.",
    tip: CHOOSE_VIDEO_TIP,
  },
  damaged: {
    error: 'This video is incomplete or damaged.',
    tip: 'Check that it plays to the end on your phone, then upload it again.',
  },
  frame_too_large: {
    error: "This video's picture is larger than 4K.",
    tip: 'Set your camera to 4K or lower and film it again. 1080p is plenty.',
  },
  frame_too_small: {
    error: "This video's picture is too small to see an athlete in.",
    tip: 'Upload the original clip from your camera.',
  },
  too_long: {
    error: `This clip is longer than ${MAX_VIDEO_DURATION_SEC} seconds.`,
    tip: 'Trim it to your best few repetitions and upload it again.',
  },
  too_large: {
    error: `This clip is larger than ${MAX_VIDEO_SIZE_MEGABYTES} MB.`,
    tip: 'Trim it, or film in 1080p, and upload it again.',
  },
};

export type InvalidClipReason = keyof typeof USER_TEXTS;

/** A fault of the uploaded file, which a retry cannot fix. message is for logs. */
export class InvalidClipError extends Error {
  readonly reason: InvalidClipReason;

  constructor(reason: InvalidClipReason, message: string) {
    super(message);
    this.name = 'InvalidClipError';
    this.reason = reason;
  }

  toFailure(): AnalysisFailure {
    return { ...USER_TEXTS[this.reason], error_code: 'invalid_file', score: null };
  }
}
