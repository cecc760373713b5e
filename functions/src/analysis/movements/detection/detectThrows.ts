import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMin,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getGap,
  getWorldHandGap,
  getWristHeight,
  isUpright,
} from '../body/posture';
import { getOppositeSide } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findSwings, type Rotation } from './findSwings';

export type ThrowEvent = 'footPlant' | 'release';

const MIN_ROTATION_DEGREES = 60;
/** The trunk starts to turn when the front foot lands, and turns at least this far by release. */
const MIN_ROTATION_TO_RELEASE_DEGREES = 40;
const MIN_AMBIGUOUS_TURN_DEGREES = 100;
/** The arm trails the trunk by up to this share of the turn's duration. */
const ARM_LAG_RATIO = 0.3;
const MAX_COCKING_ROTATION_DEGREES = 30;
// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_COCKED_HEIGHT = -0.35;
const MIN_RELEASE_HEIGHT = 0.1;
const MIN_RELEASE_HAND_GAP = 0.9;
const MIN_WRIST_DROP = 0.5;
/** A higher free hand is a toss. */
const MAX_GLOVE_HEIGHT = 0.6;
const MIN_STRIDE = 0.75;
const MIN_WIND_UP_HAND_GAP = 1.3;
const MAX_ANKLE_HEIGHT_GAP = 0.9;

function describeThrow(
  frames: Frame[],
  { start: footPlant, end: turnEnd, dominantSide: side }: Rotation,
): DetectedRepetition<ThrowEvent> | null {
  const getHandHeight = (frame: Frame): number => getWristHeight(frame, side);
  const getTurnDegrees = (frame: Frame): number =>
    Math.abs(frame.yawDegrees - footPlant.yawDegrees);
  const delivery = sliceWithLeadOut(frames, footPlant, turnEnd, ARM_LAG_RATIO).filter(
    (frame) => getTurnDegrees(frame) >= MIN_ROTATION_TO_RELEASE_DEGREES,
  );
  if (delivery.length === 0) return null;
  const release = findMaxFrame(delivery, getHandHeight);
  const windUp = sliceWithLeadIn(frames, footPlant, release, 2);
  const start = getFirstFrame(windUp);
  const end = getLastFrame(sliceWithLeadOut(frames, footPlant, turnEnd, 2 * ARM_LAG_RATIO));

  const hasStride =
    isUpright(footPlant) &&
    [footPlant, release].every((frame) => getAnkleHeightGap(frame) <= MAX_ANKLE_HEIGHT_GAP) &&
    getMax(windUp, ({ world }) => getGap(world, 'ankle')) >= MIN_STRIDE;
  const cocking = windUp.filter((frame) => getTurnDegrees(frame) <= MAX_COCKING_ROTATION_DEGREES);
  const hasWindUp =
    getMax(cocking, getHandHeight) >= MIN_COCKED_HEIGHT &&
    getMax(sliceFrames(frames, start, footPlant), getWorldHandGap) >= MIN_WIND_UP_HAND_GAP &&
    getMax(windUp, (frame) => getWristHeight(frame, getOppositeSide(side))) <= MAX_GLOVE_HEIGHT;
  const isOverhandRelease =
    getHandHeight(release) >= MIN_RELEASE_HEIGHT &&
    getWorldHandGap(release) >= MIN_RELEASE_HAND_GAP &&
    getWristHeight(release, getOppositeSide(side)) < 0 &&
    getHandHeight(release) - getMin(sliceFrames(frames, release, end), getHandHeight) >=
      MIN_WRIST_DROP;
  const isThrow = hasStride && hasWindUp && isOverhandRelease;
  return isThrow ? { frames, side, events: { start, footPlant, release, end } } : null;
}

/** From behind, the trunk can turn by half a circle between two frames, in an unknown direction. */
function describeEitherArm(
  frames: Frame[],
  rotation: Rotation,
): DetectedRepetition<ThrowEvent> | null {
  const yaws = sliceFrames(frames, rotation.start, rotation.end).map(
    ({ yawDegrees }) => yawDegrees,
  );
  const isAmbiguous = yaws.some(
    (yaw, index) => Math.abs(yaw - (yaws[index - 1] ?? yaw)) >= MIN_AMBIGUOUS_TURN_DEGREES,
  );
  const reversed = { ...rotation, dominantSide: getOppositeSide(rotation.dominantSide) };
  return describeThrow(frames, rotation) ?? (isAmbiguous ? describeThrow(frames, reversed) : null);
}

/** A throw strides and turns the trunk while one hand passes above the shoulder and drops. */
export function detectThrows(frames: Frame[]): DetectedRepetition<ThrowEvent>[] {
  return findSwings(frames, MIN_ROTATION_DEGREES, describeEitherArm);
}
