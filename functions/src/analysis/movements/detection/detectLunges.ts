import type { Frame } from '../body/frames';
import { findMinFrame, getFirstFrame, getLastFrame, sliceFrames } from '../body/frameSearch';
import {
  getFacingDirection,
  getHeight,
  getHeightGap,
  getHigherSide,
  getKneeFlexion,
  getReach,
} from '../body/posture';
import { getOppositeSide, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { isSquat } from './detectSquats';
import { findCrouches } from './findCrouches';
import type { Peak } from './findPeaks';

export type LungeEvent = 'bottom';

const MIN_FRONT_KNEE_FLEXION_DEGREES = 45;
// Lengths are in torso lengths.
const MIN_KNEE_HEIGHT_GAP = 0.25;
const RESTING_KNEE_HEIGHT_GAP = 0.15;
const MIN_STANCE_LENGTH = 0.5;

const MAX_REAR_KNEE_HEIGHT = 0.65;
const MIN_POSITION_SHARE = 0.2;

function isLungePosition(frame: Frame): boolean {
  const frontSide = getHigherSide(frame, 'knee');
  const getFootReach = (side: Side): number =>
    getReach(frame, side, 'ankle', getFacingDirection([frame]));
  return (
    getKneeFlexion(frame.world, frontSide) >= MIN_FRONT_KNEE_FLEXION_DEGREES &&
    getHeightGap(frame, 'knee') >= MIN_KNEE_HEIGHT_GAP &&
    getFootReach(frontSide) - getFootReach(getOppositeSide(frontSide)) >= MIN_STANCE_LENGTH &&
    getHeight(frame, getOppositeSide(frontSide), 'knee') <= MAX_REAR_KNEE_HEIGHT
  );
}

/** Tracking can merge the legs for a few frames, so the lunge is judged over the whole crouch. */
function describeLunge(
  frames: Frame[],
  { start, center, end }: Peak,
): DetectedRepetition<LungeEvent> | null {
  // Resting in a split stance can be part of the crouch, so the knees bound the repetition.
  const lowered = sliceFrames(frames, start, end).filter(
    (frame) => frame === center || getHeightGap(frame, 'knee') >= RESTING_KNEE_HEIGHT_GAP,
  );
  const positions = lowered.filter(isLungePosition);
  if (positions.length < MIN_POSITION_SHARE * lowered.length) return null;
  return {
    frames,
    side: getHigherSide(
      findMinFrame(positions, ({ index }) => Math.abs(index - center.index)),
      'knee',
    ),
    events: { start: getFirstFrame(lowered), bottom: center, end: getLastFrame(lowered) },
  };
}

/** A lunge is a crouch in a split stance with the rear knee low. side is the front leg. */
export function detectLunges(frames: Frame[]): DetectedRepetition<LungeEvent>[] {
  return findCrouches(frames)
    .filter((peak) => !isSquat(frames, peak))
    .flatMap((peak) => describeLunge(frames, peak) ?? []);
}
