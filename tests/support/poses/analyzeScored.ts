import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import { memoize } from 'es-toolkit';
import { analyzeMovement } from '../../../functions/src/analysis/movements/analyzeMovement';
import type { PoseTrack } from '../../../functions/src/analysis/poseTrack';
import { generateTrack, type Motion, type TrackOptions } from './generateTrack';

/** Throws unless track gets a score. */
export function analyzeScored(track: PoseTrack, movementLabel: string): ScoredMovement {
  const outcome = analyzeMovement(track, { movementLabel, sport: null });
  if (outcome.error !== null) throw new Error(`"${movementLabel}" got no score: ${outcome.error}`);
  return outcome;
}

const analyzeMemoized = memoize(
  ([motion, movementLabel, options]: [Motion, string, TrackOptions]) =>
    analyzeScored(generateTrack(motion, options), movementLabel),
  { getCacheKey: (key) => JSON.stringify(key) },
);

/** Analyzes a generated track. Calls with equal arguments share one result: do not mutate it. */
export function analyzeMotion(
  motion: Motion,
  movementLabel: string,
  options: TrackOptions = {},
): ScoredMovement {
  return analyzeMemoized([motion, movementLabel, options]);
}
