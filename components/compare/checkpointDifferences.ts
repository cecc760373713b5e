import type { CheckpointResult, MeasurementUnit } from '@clubform/domain/documents/analysis';
import { getDistanceFromTarget, roundMeasuredValue } from '@clubform/domain/measurements';

export interface CheckpointDifference {
  id: string;
  name: string;
  unit: MeasurementUnit;
  firstValue: number;
  secondValue: number;
  /** The clip that is closer to the target range; null when both are about equally close. */
  closerClip: 'first' | 'second' | null;
  isBothInRange: boolean;
}

export interface ComparedRepetition {
  checkpoints: CheckpointResult[];
  repetitionIndex: number;
}

/** A smaller difference is within the pose model's error. */
const MIN_DIFFERENCE = { degrees: 3, percent: 3, ratio: 0.1 };

/** A checkpoint of the whole clip, such as rhythm, has no value for any single repetition. */
function getValue(checkpoint: CheckpointResult, repetitionIndex: number): number {
  const value = checkpoint.repetition_values[repetitionIndex] ?? checkpoint.value;
  // Rounded as displayed, so that the displayed gap equals the difference of the displayed values.
  return roundMeasuredValue(value, checkpoint.unit);
}

/** Covers the checkpoints that both clips measured in the same unit. */
export function computeCheckpointDifferences(
  first: ComparedRepetition,
  second: ComparedRepetition,
): CheckpointDifference[] {
  return first.checkpoints.flatMap((firstCheckpoint) => {
    const { id, name, unit } = firstCheckpoint;
    const secondCheckpoint = second.checkpoints.find(
      (other) => other.id === id && other.unit === unit,
    );
    if (!secondCheckpoint) return [];

    const firstValue = getValue(firstCheckpoint, first.repetitionIndex);
    const secondValue = getValue(secondCheckpoint, second.repetitionIndex);
    const firstDistance = getDistanceFromTarget(firstValue, firstCheckpoint);
    const secondDistance = getDistanceFromTarget(secondValue, secondCheckpoint);
    const isDistinct = Math.abs(firstDistance - secondDistance) >= MIN_DIFFERENCE[unit];
    const closerClip = firstDistance < secondDistance ? 'first' : 'second';
    return {
      id,
      name,
      unit,
      firstValue,
      secondValue,
      closerClip: isDistinct ? closerClip : null,
      isBothInRange: firstDistance === 0 && secondDistance === 0,
    };
  });
}
