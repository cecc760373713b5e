import type {
  CheckpointResult,
  Repetition as ScoredRepetition,
} from '@clubform/domain/documents/analysis';
import { round, sumBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { sliceFrames, getMiddleFrame } from '../body/frameSearch';
import type { MovementDefinition, Repetition } from '../definition';
import { getMedianReading } from '../measures/measure';
import type { Evaluation } from './evaluateCheckpoint';

/** The rest of the deduction is the plain weighted mean. */
const ROOT_MEAN_SQUARE_SHARE = 0.3;

export function getTimeSec(frame: Frame): number {
  return round(frame.timeSec, 3);
}

function getCheckpointScore({ readings }: Evaluation): number {
  return (
    sumBy(readings, ({ score, reliability }) => score * reliability) /
    sumBy(readings, ({ reliability }) => reliability)
  );
}

/** Proportional to the evidence, so a checkpoint at the limit of visibility cannot step the score. */
function getEffectiveWeight({ checkpoint, readings }: Evaluation): number {
  return checkpoint.weight * sumBy(readings, ({ reliability }) => reliability);
}

/** A weighted mean that leans toward the lowest score, so that one serious fault is not diluted. */
export function computeScore(evaluations: Evaluation[]): number {
  const totalWeight = sumBy(evaluations, getEffectiveWeight);
  const shortfalls = evaluations.map((evaluation) => ({
    share: getEffectiveWeight(evaluation) / totalWeight,
    points: 100 - getCheckpointScore(evaluation),
  }));
  const mean = sumBy(shortfalls, ({ share, points }) => share * points);
  const rootMeanSquare = Math.sqrt(sumBy(shortfalls, ({ share, points }) => share * points ** 2));
  return Math.round(
    100 - (1 - ROOT_MEAN_SQUARE_SHARE) * mean - ROOT_MEAN_SQUARE_SHARE * rootMeanSquare,
  );
}

function computeRepetitionScore(evaluations: Evaluation[], repetitionIndex: number): number | null {
  const measured = evaluations
    .map((evaluation) => ({
      ...evaluation,
      readings: evaluation.readings.filter(
        (reading) => reading.repetitionIndex === repetitionIndex,
      ),
    }))
    .filter(({ readings }) => readings.length > 0);
  return measured.length > 0 ? computeScore(measured) : null;
}

/** The windows of a hold are reported as one repetition. */
export function summarizeRepetitions(
  definition: MovementDefinition,
  repetitions: Repetition[],
  evaluations: Evaluation[],
): ScoredRepetition[] {
  const summaries = repetitions.map(({ frames, events }, index) => ({
    start_sec: getTimeSec(events.start),
    key_event_sec: getTimeSec(
      events[definition.keyEvent] ?? getMiddleFrame(sliceFrames(frames, events.start, events.end)),
    ),
    end_sec: getTimeSec(events.end),
    score: computeRepetitionScore(evaluations, index),
  }));
  const [first, middle, last] = [
    summaries[0],
    summaries[Math.floor(summaries.length / 2)],
    summaries.at(-1),
  ];
  if (definition.repetitionNoun !== 'hold' || !first || !middle || !last) return summaries;
  return [
    {
      ...middle,
      start_sec: first.start_sec,
      end_sec: last.end_sec,
      score: computeScore(evaluations),
    },
  ];
}

export function summarizeCheckpoints(
  definition: MovementDefinition,
  repetitions: Repetition[],
  evaluations: Evaluation[],
): CheckpointResult[] {
  return evaluations.flatMap((evaluation) => {
    const { checkpoint, target, readings } = evaluation;
    const typical = getMedianReading(readings);
    if (!typical) return [];
    const repetitionValues = repetitions.map(
      (_, index) =>
        readings.find(({ repetitionIndex }) => repetitionIndex === index)?.value ?? null,
    );
    return {
      ...target,
      id: checkpoint.id,
      name: checkpoint.name,
      weight: checkpoint.weight,
      score: Math.round(getCheckpointScore(evaluation)),
      value: typical.value,
      t_sec: getTimeSec(typical.frame),
      joints: typical.joints,
      repetition_values: definition.repetitionNoun === 'hold' ? [typical.value] : repetitionValues,
    };
  });
}
