import type { Frame } from '../body/frames';
import { getGap, getHeight, getHeightGap, getHigherSide, getKneeFlexion } from '../body/posture';
import { getOppositeSide } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findCrouches } from './findCrouches';

export type LungeEvent = 'bottom';

const MIN_FRONT_KNEE_FLEXION_DEGREES = 45;
// Lengths are in torso lengths.
const MIN_KNEE_HEIGHT_GAP = 0.25;
const MIN_ANKLE_GAP = 0.8;
const MAX_REAR_KNEE_HEIGHT = 0.65;

function isLungeBottom(frame: Frame): boolean {
  const frontSide = getHigherSide(frame, 'knee');
  return (
    getKneeFlexion(frame.world, frontSide) >= MIN_FRONT_KNEE_FLEXION_DEGREES &&
    getHeightGap(frame, 'knee') >= MIN_KNEE_HEIGHT_GAP &&
    getGap(frame.world, 'ankle') >= MIN_ANKLE_GAP &&
    getHeight(frame, getOppositeSide(frontSide), 'knee') <= MAX_REAR_KNEE_HEIGHT
  );
}

/** A lunge is a crouch in a split stance with the rear knee low. side is the front leg. */
export function detectLunges(frames: Frame[]): DetectedRepetition<LungeEvent>[] {
  return findCrouches(frames)
    .filter(({ center }) => isLungeBottom(center))
    .map(({ start, center, end }) => ({
      frames,
      side: getHigherSide(center, 'knee'),
      events: { start, bottom: center, end },
    }));
}
