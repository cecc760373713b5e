import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import { getNearestFrameIndex } from './frames';

/** Long enough for the key event's name to be readable at full speed. */
const KEY_EVENT_WINDOW_SEC = 0.2;

type RepeatedMovement = Pick<ScoredMovement, 'repetitions' | 'key_event_name'>;

/** Returns -1 between repetitions. */
export function findRepetitionIndex(
  { repetitions }: RepeatedMovement,
  frameIndex: number,
  fps: number,
): number {
  return repetitions.findLastIndex(
    ({ start_sec, end_sec }) =>
      frameIndex >= getNearestFrameIndex(start_sec, fps) &&
      frameIndex <= getNearestFrameIndex(end_sec, fps),
  );
}

/** "Rep 3 of 5", "Rep 3 of 5 · Bottom" near the key event, or null between repetitions. */
export function getRepetitionLabel(
  movement: RepeatedMovement,
  frameIndex: number,
  fps: number,
): string | null {
  const index = findRepetitionIndex(movement, frameIndex, fps);
  const repetition = movement.repetitions[index];
  if (!repetition) return null;

  const repetitionCount = movement.repetitions.length;
  const isAtKeyEvent =
    Math.abs(frameIndex / fps - repetition.key_event_sec) <= KEY_EVENT_WINDOW_SEC;
  const parts = [
    repetitionCount > 1 && `Rep ${index + 1} of ${repetitionCount}`,
    isAtKeyEvent && movement.key_event_name,
  ];
  return parts.filter(Boolean).join(' · ') || null;
}
