import { meanBy, minBy, orderBy, sumBy } from 'es-toolkit';
import type { FaultDirection } from '../definition';
import { getMedianReading } from '../measures/measure';
import type { Evaluation, ScoredReading } from './evaluateCheckpoint';
import type { Evidence, WordingContext } from './wording';

/** A fault in fewer repetitions than this share must exceed the measurement error to be reported. */
const MIN_RECURRING_SHARE = 0.3;
const MIN_ISOLATED_EXCESS_IN_TOLERANCES = 0.5;
const MIN_STEP_SHARE = 0.5;
const FAULT_DIRECTIONS: FaultDirection[] = ['tooLow', 'tooHigh'];

function listOutOfRange({ readings }: Evaluation, direction: FaultDirection): ScoredReading[] {
  return readings.filter(({ margin, nearerLimit }) => margin < 0 && nearerLimit === direction);
}

/** The out-of-range readings that another fault in the same repetition does not account for. */
function listPrimaryFaults(
  evaluation: Evaluation,
  direction: FaultDirection,
  evaluations: Evaluation[],
): ScoredReading[] {
  const causedBy = evaluation.checkpoint[direction]?.causedBy;
  const cause = evaluations.find(({ checkpoint }) => checkpoint.id === causedBy?.checkpointId);
  const causeReadings = causedBy && cause ? listOutOfRange(cause, causedBy.direction) : [];
  return listOutOfRange(evaluation, direction).filter(
    (reading) => !causeReadings.some((other) => other.repetitionIndex === reading.repetitionIndex),
  );
}

/** Null where the out-of-range readings are too few and too small to report. */
function findFault(
  evaluation: Evaluation,
  readings: ScoredReading[],
  context: WordingContext,
): Evidence | null {
  const share = readings.length / evaluation.readings.length;
  // A step lasts only a few frames, so an outlier among steps is more likely a tracking error.
  if (context.definition.repetitionNoun === 'step') {
    const typical = getMedianReading(readings);
    return typical && share > MIN_STEP_SHARE ? { evaluation, readings, shown: typical } : null;
  }
  const worst = minBy(readings, ({ margin }) => margin);
  const isReported =
    worst && (share >= MIN_RECURRING_SHARE || worst.margin <= -MIN_ISOLATED_EXCESS_IN_TOLERANCES);
  return isReported ? { evaluation, readings, shown: worst } : null;
}

/** Severity and frequency count equally. */
function getFaultPriority({ evaluation, readings, shown }: Evidence): number {
  const meanDeduction = sumBy(readings, ({ score }) => 100 - score) / evaluation.readings.length;
  return evaluation.checkpoint.weight * (100 - shown.score + meanDeduction);
}

function findInRange(evaluation: Evaluation): Evidence | null {
  const readings = evaluation.readings.filter(({ margin }) => margin >= 0);
  const shown = getMedianReading(readings);
  return shown && { evaluation, readings, shown };
}

function getStrengthPriority({ evaluation }: Evidence): number {
  return evaluation.checkpoint.weight * meanBy(evaluation.readings, ({ score }) => score);
}

export function listReadings(evaluations: Evaluation[]): Evidence[] {
  return evaluations.flatMap((evaluation) =>
    evaluation.readings.map((shown) => ({ evaluation, readings: [shown], shown })),
  );
}

/** The faults, and the checkpoints that have none, each with the most important first. */
export function selectEvidence(
  evaluations: Evaluation[],
  context: WordingContext,
): { faults: Evidence[]; passes: Evidence[] } {
  const faults = evaluations.flatMap((evaluation) =>
    FAULT_DIRECTIONS.flatMap(
      (direction) =>
        findFault(evaluation, listPrimaryFaults(evaluation, direction, evaluations), context) ?? [],
    ),
  );
  const passes = evaluations
    .filter((evaluation) => !faults.some((fault) => fault.evaluation === evaluation))
    .flatMap((evaluation) => findInRange(evaluation) ?? []);
  return {
    faults: orderBy(faults, [getFaultPriority], ['desc']),
    passes: orderBy(passes, [getStrengthPriority], ['desc']),
  };
}
