import type { CameraView, Measurement } from '@clubform/domain/documents/analysis';
import { medianBy, round } from 'es-toolkit';
import { getOffAxisShare } from '../classifyView';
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

const SCORE_AT_LIMIT = 80;
const DEDUCTION_PER_TOLERANCE = 18;
/** How far inside the range a reading earns 100, unless the range is narrower than twice this. */
const FULL_SCORE_MARGIN_IN_TOLERANCES = 1.5;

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

function scoreMargin(margin: number, rangeWidthInTolerances: number): number {
  if (margin < 0) return Math.max(0, SCORE_AT_LIMIT + DEDUCTION_PER_TOLERANCE * margin);
  const fullScoreMargin = Math.min(FULL_SCORE_MARGIN_IN_TOLERANCES, rangeWidthInTolerances / 2);
  return SCORE_AT_LIMIT + (100 - SCORE_AT_LIMIT) * Math.min(1, margin / fullScoreMargin);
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
    score: scoreMargin(margin, lowerMargin + upperMargin),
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
