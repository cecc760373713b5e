import { maxBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { createSpeedSignal, getMax, sliceFrames } from '../body/frameSearch';
import { SIDES, type Side } from '../body/skeleton';
import { findOpenPeaks } from './findPeaks';

/** A turn of the trunk in one direction. */
export interface Rotation {
  start: Frame;
  end: Frame;
  /** The shoulder that the turn brings forward: right for a right-handed swing or throw. */
  dominantSide: Side;
}

/** The slowest turn that counts, as a share of the fastest in the segment. */
const MIN_RELATIVE_SPEED = 0.4;

/** Positive when the turn between the two frames brings the shoulder of side forward. */
export function getRotationDegrees(from: Frame, to: Frame, side: Side): number {
  return (side === 'right' ? 1 : -1) * (to.yawDegrees - from.yawDegrees);
}

function getPeakSpeed(frames: Frame[], { start, end, dominantSide }: Rotation): number {
  const turn = sliceFrames(frames, start, end);
  return getMax(
    turn,
    createSpeedSignal(turn, (from, to) => getRotationDegrees(from, to, dominantSide)),
  );
}

function findRotations(frames: Frame[], minDegrees: number): Rotation[] {
  return SIDES.flatMap((dominantSide) =>
    findOpenPeaks(
      frames,
      ({ yawDegrees }) => (dominantSide === 'right' ? yawDegrees : -yawDegrees),
      minDegrees,
    )
      .filter(({ rise }) => rise >= minDegrees)
      .map(({ start, apex }) => ({ start, end: apex, dominantSide })),
  );
}

/**
 * The repetitions that describeSwing recognizes among the trunk's turns. Turns against the
 * direction of the fastest one, or much slower than it, only wind up or return to the stance.
 */
export function findSwings<Repetition>(
  frames: Frame[],
  minDegrees: number,
  describeSwing: (frames: Frame[], rotation: Rotation) => Repetition | null,
): Repetition[] {
  const swings = findRotations(frames, minDegrees).flatMap((rotation) => {
    const repetition = describeSwing(frames, rotation);
    return repetition
      ? [{ repetition, side: rotation.dominantSide, speed: getPeakSpeed(frames, rotation) }]
      : [];
  });
  const fastest = maxBy(swings, ({ speed }) => speed);
  if (!fastest) return [];
  return swings
    .filter(
      ({ side, speed }) => side === fastest.side && speed >= MIN_RELATIVE_SPEED * fastest.speed,
    )
    .map(({ repetition }) => repetition);
}
