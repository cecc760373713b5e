import type { Repetition } from '@clubform/domain/documents/analysis';
import type { Rendition } from '@clubform/domain/documents/video';
import { getNearestFrameIndex, type FrameRange } from './frames';

export interface AlignedClip {
  rendition: Pick<Rendition, 'fps' | 'frame_count'>;
  repetition: Pick<Repetition, 'start_sec' | 'key_event_sec' | 'end_sec'>;
}

export interface ClipAlignment {
  firstRange: FrameRange;
  /** The frame of the second clip that is equally far from its key event. */
  getSecondFrameIndex(firstFrameIndex: number): number;
}

/** A single running step would otherwise be too short to watch. */
const MIN_CONTEXT_SEC = 0.75;

function getDurationAfterKeyEvent({ rendition, repetition }: AlignedClip): number {
  return (rendition.frame_count - 1) / rendition.fps - repetition.key_event_sec;
}

/** Spans the longer of the two repetitions, as far as both clips have frames. */
export function alignClips(first: AlignedClip, second: AlignedClip): ClipAlignment {
  const repetitions = [first.repetition, second.repetition];
  const beforeSec = Math.min(
    Math.max(MIN_CONTEXT_SEC, ...repetitions.map((item) => item.key_event_sec - item.start_sec)),
    ...repetitions.map((item) => item.key_event_sec),
  );
  const afterSec = Math.min(
    Math.max(MIN_CONTEXT_SEC, ...repetitions.map((item) => item.end_sec - item.key_event_sec)),
    ...[first, second].map(getDurationAfterKeyEvent),
  );

  function getFrameIndex({ rendition, repetition }: AlignedClip, offsetSec: number): number {
    return getNearestFrameIndex(repetition.key_event_sec + offsetSec, rendition.fps);
  }

  return {
    firstRange: { first: getFrameIndex(first, -beforeSec), last: getFrameIndex(first, afterSec) },
    getSecondFrameIndex: (firstFrameIndex) =>
      getFrameIndex(second, (firstFrameIndex - getFrameIndex(first, 0)) / first.rendition.fps),
  };
}
