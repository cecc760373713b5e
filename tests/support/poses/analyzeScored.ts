import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import { analyzeMovement } from '../../../functions/src/analysis/movements/analyzeMovement';
import type { PoseTrack } from '../../../functions/src/analysis/poseTrack';

/** Throws unless track gets a score. */
export function analyzeScored(track: PoseTrack, movementLabel: string): ScoredMovement {
  const outcome = analyzeMovement(track, { movementLabel, sport: null });
  if (outcome.error !== null) throw new Error(`"${movementLabel}" got no score: ${outcome.error}`);
  return outcome;
}
