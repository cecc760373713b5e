import { isMovementId } from '@clubform/domain/movements';
import type { Checkpoint } from './definition';
import { GENERAL_MOVEMENT_ID, MOVEMENT_DEFINITIONS } from './movementDefinitions';

/** A checkpoint's wording. Use a result's own target range: the limits here are for a side view. */
export type CheckpointGuide = Pick<
  Checkpoint,
  'id' | 'name' | 'whyItMatters' | 'bodyParts' | 'valueTemplate' | 'strength' | 'tooLow' | 'tooHigh'
>;

/** movementId is an analysis's movement_id. An unknown id has no guides. */
export function listCheckpointGuides(movementId: string): CheckpointGuide[] {
  const isKnown = isMovementId(movementId) || movementId === GENERAL_MOVEMENT_ID;
  return isKnown ? MOVEMENT_DEFINITIONS[movementId].checkpoints : [];
}

export function getCheckpointGuide(
  movementId: string,
  checkpointId: string,
): CheckpointGuide | null {
  return listCheckpointGuides(movementId).find(({ id }) => id === checkpointId) ?? null;
}
