import type { Repetition } from '@clubform/domain/documents/analysis';
import { matchMovement } from '@clubform/domain/movements';
import type { EvaluatedClip } from './evaluatedClip';
import { createShareRow, type ReportRow } from './report';

/** Absorbs floating-point error in a comparison of times. */
const EPSILON_SEC = 1e-6;

function getRepetitions({ outcome }: EvaluatedClip): Repetition[] {
  return outcome.error === null ? outcome.repetitions : [];
}

export function measureScoredShare(clips: EvaluatedClip[]): ReportRow {
  const cases = clips
    .filter(({ labels }) => labels.person_count > 0 && matchMovement(labels.movement_label, null))
    .map(({ labels, outcome }) => ({
      isPassed: outcome.error === null,
      description: `${labels.file}: ${outcome.error}`,
    }));
  return createShareRow('Clips of a listed movement that get a score', cases, 90);
}

/** Covers every clip with an athlete and a labelled count, general checks included. */
export function measureRepetitionCounts(clips: EvaluatedClip[]): ReportRow {
  const cases = clips
    .filter(({ labels }) => labels.person_count > 0 && labels.repetition_count !== null)
    .map((clip) => {
      const { file, repetition_count: expectedCount } = clip.labels;
      const count = getRepetitions(clip).length;
      return {
        isPassed: count === expectedCount,
        description: `${file}: ${count}, expected ${expectedCount}`,
      };
    });
  return createShareRow('Repetition count exact', cases, 90);
}

export function measureKeyEvents(clips: EvaluatedClip[]): ReportRow {
  const cases = clips.flatMap((clip) => {
    const {
      file,
      key_event: keyEvent,
      events_sec: events,
      event_tolerance_sec: toleranceSec,
    } = clip.labels;
    if (keyEvent === null || toleranceSec === null) return [];
    return (events[keyEvent] ?? []).map((expectedSec) => {
      const errorSec = Math.min(
        ...getRepetitions(clip).map(({ key_event_sec }) => Math.abs(key_event_sec - expectedSec)),
      );
      return {
        isPassed: errorSec <= toleranceSec + EPSILON_SEC,
        description: `${file}: ${keyEvent} at ${expectedSec} s ${Number.isFinite(errorSec) ? `is off by ${errorSec.toFixed(2)} s` : 'is not found'}, tolerance ${toleranceSec} s`,
      };
    });
  });
  return createShareRow('Key events within tolerance', cases, 85);
}
