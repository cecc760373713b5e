import type { Frame } from '../body/frames';
import {
  findMinFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMedian,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getGap,
  getGripHeight,
  getHigherWristHeight,
  getImageHandGap,
  getWorldHandGap,
  isUpright,
} from '../body/posture';
import { getOppositeSide } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findSwings, getRotationDegrees, type Rotation } from './findSwings';

export type BatSwingEvent = 'launch' | 'contact';

const MIN_ROTATION_DEGREES = 60;
/** The hands pass their lowest point within this much of the turn. */
const MAX_ROTATION_TO_CONTACT_DEGREES = 110;
// Lengths are in torso lengths; hand heights are above the shoulders.
const MAX_HAND_GAP = 0.55;
/** Motion blur separates the tracked wrists in single frames. */
const MAX_PEAK_HAND_GAP = 1.2;
/** Rejects hands that only overlap in the image. The 3D estimate rarely joins them fully. */
const MAX_WORLD_HAND_GAP = 1;
const MIN_LAUNCH_HAND_HEIGHT = -0.45;
const MAX_LAUNCH_HAND_HEIGHT = 0.6;
const MIN_HAND_DROP = 0.2;
/** Lower hands hang straight down, as in golf. */
const MIN_CONTACT_HAND_HEIGHT = -0.85;
const MIN_ANKLE_GAP = 0.6;
const MAX_ANKLE_HEIGHT_GAP = 0.7;

function describeSwing(
  frames: Frame[],
  { start: launch, end: turnEnd, dominantSide }: Rotation,
): DetectedRepetition<BatSwingEvent> | null {
  const approach = sliceFrames(frames, launch, turnEnd).filter(
    (frame) => getRotationDegrees(launch, frame, dominantSide) <= MAX_ROTATION_TO_CONTACT_DEGREES,
  );
  const contact = findMinFrame(approach, getGripHeight);
  const load = sliceWithLeadIn(frames, launch, contact, 1);
  const launchHeight = getMax(load, getGripHeight);

  const isTwoHandedGrip =
    getMax(load, getImageHandGap) <= MAX_PEAK_HAND_GAP &&
    getMedian(sliceFrames(frames, launch, contact), getWorldHandGap) <= MAX_WORLD_HAND_GAP &&
    getMedian(load, getImageHandGap) <= MAX_HAND_GAP;
  const isFromShoulder =
    getMax(load, getHigherWristHeight) <= MAX_LAUNCH_HAND_HEIGHT &&
    launchHeight >= MIN_LAUNCH_HAND_HEIGHT &&
    launchHeight - getGripHeight(contact) >= MIN_HAND_DROP &&
    getGripHeight(contact) >= MIN_CONTACT_HAND_HEIGHT;
  const isInStance =
    isUpright(launch) &&
    getGap(contact.world, 'ankle') >= MIN_ANKLE_GAP &&
    getMax(sliceFrames(frames, contact, turnEnd), getAnkleHeightGap) <= MAX_ANKLE_HEIGHT_GAP;
  const isSwing = isTwoHandedGrip && isFromShoulder && isInStance;
  if (!isSwing) return null;

  const end = getLastFrame(sliceWithLeadOut(frames, contact, turnEnd, 0.2));
  return {
    frames,
    side: getOppositeSide(dominantSide),
    events: { start: getFirstFrame(load), launch, contact, end },
  };
}

/** A bat swing turns the trunk while both hands drop from the shoulder. side is the front side. */
export function detectBatSwings(frames: Frame[]): DetectedRepetition<BatSwingEvent>[] {
  return findSwings(frames, MIN_ROTATION_DEGREES, describeSwing);
}
