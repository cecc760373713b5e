import { maxBy } from 'es-toolkit';
import { sliceFrames, getRange } from '../body/frameSearch';
import { getHeight } from '../body/posture';
import { SIDES } from '../body/skeleton';
import type { Reading, Repetition } from '../definition';
import type { GeneralMovementEvent } from '../detection/detectGeneralMovements';
import { ARM_LIFT, ELBOW_BEND, HIP_BEND, KNEE_BEND } from './angles';
import { HIP_SHIFT } from './distances';
import { measureRange } from './measure';
import { bindToSide } from './metric';

type GeneralRepetition = Repetition<GeneralMovementEvent>;

const JOINT_ANGLES = [KNEE_BEND, HIP_BEND, ELBOW_BEND, ARM_LIFT].flatMap((metric) =>
  SIDES.map((side) => bindToSide(metric, side)),
);

export function measureLargestJointRange(
  repetition: GeneralRepetition,
  repetitions: GeneralRepetition[],
): Reading | null {
  if (repetition.events.hold) return null;
  const ranges = JOINT_ANGLES.flatMap(
    (metric) =>
      measureRange<GeneralMovementEvent>(metric, 'start', 'end')(repetition, repetitions) ?? [],
  );
  return maxBy(ranges, ({ value }) => value) ?? null;
}

export function measureHoldSway(
  repetition: GeneralRepetition,
  repetitions: GeneralRepetition[],
): Reading | null {
  return (
    repetition.events.hold &&
    measureRange<GeneralMovementEvent>(HIP_SHIFT, 'start', 'end')(repetition, repetitions)
  );
}

/** The largest vertical excursion of a wrist, ankle or hip, in torso lengths. */
export function getAmplitude({ frames, events }: GeneralRepetition): number {
  const movement = sliceFrames(frames, events.start, events.end);
  const excursions = SIDES.flatMap((side) =>
    (['wrist', 'ankle', 'hip'] as const).map((joint) =>
      getRange(movement, (frame) => getHeight(frame, side, joint)),
    ),
  );
  return Math.max(...excursions);
}
