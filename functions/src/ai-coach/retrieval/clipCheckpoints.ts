import type {
  CheckpointResult,
  Finding,
  Measurement,
  ScoredMovement,
} from '@clubform/domain/documents/analysis';
import { sortBy } from 'es-toolkit';
import {
  getCheckpointGuide,
  type CheckpointGuide,
} from '../../analysis/movements/checkpointGuides';
import type { FaultWording } from '../../analysis/movements/definition';

/** A measured checkpoint joined with its finding and its movement's wording. */
export interface ClipCheckpoint {
  result: CheckpointResult;
  /** null when the analysis predates a change to the movement's checkpoints. */
  guide: CheckpointGuide | null;
  improvement: Finding | null;
  /** The cue and drill for the limit that the value is beyond or nearer to. */
  correction: Pick<FaultWording, 'cue' | 'drill'> | null;
}

export function findFault(
  value: number,
  target: Measurement,
  guide: CheckpointGuide | null,
): FaultWording | null {
  const lowerMargin = value - (target.target_min ?? -Infinity);
  const upperMargin = (target.target_max ?? Infinity) - value;
  return (lowerMargin < upperMargin ? guide?.tooLow : guide?.tooHigh) ?? null;
}

/** In order of priority: the analysis's improvements, then the rest from the lowest score up. */
export function listClipCheckpoints(analysis: ScoredMovement): ClipCheckpoint[] {
  const checkpoints = analysis.checkpoints.map((result) => {
    const guide = getCheckpointGuide(analysis.movement_id, result.id);
    const improvement = analysis.improvements.find(
      ({ checkpoint_id }) => checkpoint_id === result.id,
    );
    const correction =
      improvement?.cue && improvement.drill
        ? { cue: improvement.cue, drill: improvement.drill }
        : findFault(result.value, result, guide);
    return { result, guide, improvement: improvement ?? null, correction };
  });
  return sortBy(checkpoints, [
    ({ improvement }) => (improvement ? analysis.improvements.indexOf(improvement) : Infinity),
    ({ result }) => result.score,
  ]);
}
