import type { CameraView, Measurement } from '@clubform/domain/documents/analysis';
import { clamp, round } from 'es-toolkit';
import type { Checkpoint, Reading, Repetition } from '../definition';

export type FaultDirection = 'tooLow' | 'tooHigh';
export type Target = Omit<Measurement, 'value'>;

export interface ScoredReading extends Reading {
  repetitionIndex: number;
  /** The distance to the nearer limit in tolerances: negative outside the range. */
  margin: number;
  nearerLimit: FaultDirection;
  score: number;
}

export interface Evaluation {
  checkpoint: Checkpoint;
  target: Target;
  /** In repetition order; never empty. */
  readings: ScoredReading[];
}

const SCORE_AT_LIMIT = 88;
const SCORE_PER_TOLERANCE = 20;
/** A sagittal angle that is not seen from the side comes from the less precise 3D estimate. */
const OFF_AXIS_ALLOWANCE_IN_TOLERANCES = 1;

function getTarget(
  { unit, tolerance, views, tooLow, tooHigh }: Checkpoint,
  view: CameraView,
): Target {
  const isOffAxis = unit === 'degrees' && view !== 'side' && views.includes('side');
  const allowance = isOffAxis ? OFF_AXIS_ALLOWANCE_IN_TOLERANCES * tolerance : 0;
  return {
    unit,
    target_min: tooLow ? tooLow.limit - allowance : null,
    target_max: tooHigh ? tooHigh.limit + allowance : null,
  };
}

function scoreReading(
  reading: Reading,
  target: Target,
  tolerance: number,
): Omit<ScoredReading, 'repetitionIndex'> {
  // Rounding first keeps the verdict consistent with the value that is displayed.
  const value = round(reading.value, target.unit === 'ratio' ? 2 : 0);
  const lowerMargin = (value - (target.target_min ?? -Infinity)) / tolerance;
  const upperMargin = ((target.target_max ?? Infinity) - value) / tolerance;
  const margin = Math.min(lowerMargin, upperMargin);
  return {
    ...reading,
    value,
    margin,
    nearerLimit: lowerMargin < upperMargin ? 'tooLow' : 'tooHigh',
    score: clamp(SCORE_AT_LIMIT + SCORE_PER_TOLERANCE * margin, 0, 100),
  };
}

/** Returns null if the view or the keypoint confidences do not support the checkpoint. */
export function evaluateCheckpoint(
  checkpoint: Checkpoint,
  repetitions: Repetition[],
  view: CameraView,
): Evaluation | null {
  if (!checkpoint.views.includes(view)) return null;
  const target = getTarget(checkpoint, view);
  const readings = repetitions.flatMap((repetition, repetitionIndex) => {
    const reading = checkpoint.measure(repetition, repetitions);
    return reading
      ? [{ ...scoreReading(reading, target, checkpoint.tolerance), repetitionIndex }]
      : [];
  });
  return readings.length > 0 ? { checkpoint, target, readings } : null;
}
