import type { Frame } from '../body/frames';
import { findRuns, getFirstFrame, getLastFrame, sliceFrames } from '../body/frameSearch';
import { getGap, getHeight, getHeightGap, getHigherSide, getKneeFlexion } from '../body/posture';
import { getOppositeSide } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findCrouches } from './findCrouches';
import type { Peak } from './findPeaks';

export type LungeEvent = 'bottom';

const MIN_FRONT_KNEE_FLEXION_DEGREES = 45;
// Lengths are in torso lengths.
const MIN_KNEE_HEIGHT_GAP = 0.25;
const RESTING_KNEE_HEIGHT_GAP = 0.1;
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

/** Resting in a split stance is part of the crouch, so the repetition is bounded by the knees. */
function describeLunge(
  frames: Frame[],
  { start, center, end }: Peak,
): DetectedRepetition<LungeEvent> {
  const isLowered = (frame: Frame): boolean =>
    getHeightGap(frame, 'knee') >= RESTING_KNEE_HEIGHT_GAP;
  const lunge = findRuns(sliceFrames(frames, start, end), isLowered).find((run) =>
    run.includes(center),
  ) ?? [start, end];
  return {
    frames,
    side: getHigherSide(center, 'knee'),
    events: { start: getFirstFrame(lunge), bottom: center, end: getLastFrame(lunge) },
  };
}

/** A lunge is a crouch in a split stance with the rear knee low. side is the front leg. */
export function detectLunges(frames: Frame[]): DetectedRepetition<LungeEvent>[] {
  return findCrouches(frames)
    .filter(({ center }) => isLungeBottom(center))
    .map((peak) => describeLunge(frames, peak));
}
