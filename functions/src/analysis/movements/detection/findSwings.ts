import { maxBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { createSpeedSignal, getMax, sliceFrames } from '../body/frameSearch';
import { SIDES, type Side } from '../body/skeleton';
import { isMostlyRunning } from './detectSteps';
import { findOpenPeaks } from './findPeaks';

/** A turn of the trunk in one direction. */
export interface Rotation {
  start: Frame;
  end: Frame;
  /** The shoulder that the turn brings forward: right for a right-handed swing or throw. */
  dominantSide: Side;
  /** In degrees per frame. */
  peakSpeed: number;
}

/** The slowest turn that counts, as a share of the fastest in the segment. */
const MIN_RELATIVE_SPEED = 0.4;
const MIN_SWING_TO_RETURN_SPEED_RATIO = 1.6;

/** Positive when the turn between the two frames brings the shoulder of side forward. */
export function getRotationDegrees(from: Frame, to: Frame, side: Side): number {
  return (side === 'right' ? 1 : -1) * (to.yawDegrees - from.yawDegrees);
}

function getPeakSpeed(turn: Frame[], dominantSide: Side): number {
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
      .map(({ start, apex }) => ({
        start,
        end: apex,
        dominantSide,
        peakSpeed: getPeakSpeed(sliceFrames(frames, start, apex), dominantSide),
      })),
  );
}

/** A turn that undoes a much faster one only returns to the stance. */
function isReturn(turn: Rotation, turns: Rotation[]): boolean {
  const previous = maxBy(
    turns.filter(({ end }) => end.index <= turn.start.index),
    ({ end }) => end.index,
  );
  return (
    previous !== undefined &&
    previous.dominantSide !== turn.dominantSide &&
    previous.peakSpeed >= MIN_SWING_TO_RETURN_SPEED_RATIO * turn.peakSpeed
  );
}

/**
 * The repetitions that describeSwing recognizes among the trunk's turns. Those against the
 * direction of the fastest one, or much slower than it, are wind-ups and rehearsals.
 */
export function findSwings<Repetition>(
  frames: Frame[],
  minDegrees: number,
  describeSwing: (frames: Frame[], rotation: Rotation) => Repetition | null,
): Repetition[] {
  if (isMostlyRunning(frames)) return [];
  const turns = findRotations(frames, minDegrees);
  const swings = turns
    .filter((turn) => !isReturn(turn, turns))
    .flatMap((turn) => {
      const repetition = describeSwing(frames, turn);
      return repetition ? [{ ...turn, repetition }] : [];
    });
  const fastest = maxBy(swings, ({ peakSpeed }) => peakSpeed);
  if (!fastest) return [];
  return swings
    .filter(
      ({ dominantSide, peakSpeed }) =>
        dominantSide === fastest.dominantSide &&
        peakSpeed >= MIN_RELATIVE_SPEED * fastest.peakSpeed,
    )
    .map(({ repetition }) => repetition);
}
