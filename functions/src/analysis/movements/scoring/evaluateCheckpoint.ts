import type { CameraView, Measurement } from '@clubform/domain/documents/analysis';
import { clamp, medianBy, round } from 'es-toolkit';
import { getOffAxisShare } from '../classifyView';
import type { Checkpoint, FaultDirection, Reading, Repetition } from '../definition';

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

const SCORE_AT_LIMIT = 75;
const POINTS_PER_TOLERANCE_INSIDE = 10;
const POINTS_PER_TOLERANCE_OUTSIDE = 18;

/** An angle that is not seen from the side comes from the 3D estimate, so its range is widened. */
function getTarget(
  { unit, tolerance, views, tooLow, tooHigh }: Checkpoint,
  repetitions: Repetition[],
): Target {
  const isSagittalAngle = unit === 'degrees' && views.includes('side');
  const offAxisShare = medianBy(repetitions, ({ forward }) => getOffAxisShare(forward));
  const allowance = isSagittalAngle ? Math.round(offAxisShare * tolerance) : 0;
  return {
    unit,
    target_min: tooLow ? tooLow.limit - allowance : null,
    target_max: tooHigh ? tooHigh.limit + allowance : null,
  };
}

/** Continuous across the limit, so that measurement noise cannot make the score jump. */
function scoreMargin(margin: number): number {
  const slope = margin < 0 ? POINTS_PER_TOLERANCE_OUTSIDE : POINTS_PER_TOLERANCE_INSIDE;
  return clamp(SCORE_AT_LIMIT + slope * margin, 0, 100);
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
    score: scoreMargin(margin),
  };
}

/** Returns null if the view or the keypoint confidences do not support the checkpoint. */
export function evaluateCheckpoint(
  checkpoint: Checkpoint,
  repetitions: Repetition[],
  view: CameraView,
): Evaluation | null {
  if (!checkpoint.views.includes(view)) return null;
  const target = getTarget(checkpoint, repetitions);
  const readings = repetitions.flatMap((repetition, repetitionIndex) => {
    const reading = checkpoint.measure(repetition, repetitions);
    return reading
      ? [{ ...scoreReading(reading, target, checkpoint.tolerance), repetitionIndex }]
      : [];
  });
  return readings.length > 0 ? { checkpoint, target, readings } : null;
}
