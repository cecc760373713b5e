import type { CameraView, MeasurementUnit } from '@clubform/domain/documents/analysis';
import { round } from 'es-toolkit';
import { findRuns } from '../body/frameSearch';
import type { Checkpoint, MovementDefinition, Repetition } from '../definition';
import type { Evaluation, ScoredReading } from './evaluateCheckpoint';

/** The readings that a finding is about, and the one whose frame and value it shows. */
export interface Evidence {
  evaluation: Evaluation;
  readings: ScoredReading[];
  shown: ScoredReading;
}

export interface WordingContext {
  definition: MovementDefinition;
  repetitions: Repetition[];
}

const UNIT_SYMBOLS: Record<MeasurementUnit, string> = { degrees: '°', percent: '%', ratio: '×' };

export function describeValue({ valueTemplate, unit }: Checkpoint, value: number): string {
  return valueTemplate.replace('{value}', `${round(Math.abs(value), 2)}${UNIT_SYMBOLS[unit]}`);
}

function formatTime(timeSec: number): string {
  const wholeSeconds = Math.round(timeSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Names the interval of a hold that readings cover around shown. */
function describeInterval({ readings, shown }: Evidence, repetitions: Repetition[]): string {
  const selected = readings.map(({ repetitionIndex }) => repetitions[repetitionIndex]);
  const runs = findRuns(repetitions, (window) => selected.includes(window));
  const interval =
    runs.find((run) => run.some((window) => window === repetitions[shown.repetitionIndex])) ?? [];
  const from = formatTime(interval[0]?.events.start.timeSec ?? 0);
  const to = formatTime(interval.at(-1)?.events.end.timeSec ?? 0);
  return from === to ? ` at ${from}` : ` from ${from} to ${to}`;
}

/** A phrase with a leading space, such as " on 3 of 5 reps"; empty for a single repetition. */
export function describeScope(
  evidence: Evidence,
  { definition, repetitions }: WordingContext,
): string {
  const { evaluation, readings } = evidence;
  const noun = definition.repetitionNoun;
  const isEveryRepetition = readings.length === repetitions.length;
  if (noun === 'hold') {
    return isEveryRepetition ? ' for the whole hold' : describeInterval(evidence, repetitions);
  }
  if (repetitions.length === 1) return '';
  if (isEveryRepetition) return readings.length === 2 ? ` on both ${noun}s` : ` on every ${noun}`;
  if (readings.length <= 2) {
    const numbers = readings.map(({ repetitionIndex }) => repetitionIndex + 1);
    return ` on ${noun}${numbers.length > 1 ? 's' : ''} ${numbers.join(' and ')}`;
  }
  return readings.length === evaluation.readings.length
    ? ` on every ${noun} we could measure`
    : ` on ${readings.length} of ${repetitions.length} ${noun}s`;
}

export function getSkippedTip(
  { views, unmeasuredTip, bodyParts }: Checkpoint,
  view: CameraView,
): string {
  if (views.includes(view)) {
    return (
      unmeasuredTip ?? `Keep your ${bodyParts[0] ?? 'whole body'} in clear view of the camera.`
    );
  }
  return views.includes('side')
    ? 'Film from the side to check this.'
    : 'Film from the front to check this.';
}
