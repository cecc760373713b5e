import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMedian,
  getMin,
  getRange,
  sliceFrames,
  sliceWithLeadIn,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getCameraSide,
  getElbowFlexion,
  getFacingDirection,
  getHigherWristHeight,
  getImageHandGap,
  getMeanKneeFlexion,
  getReach,
  getTrunkTilt,
  getWristHeight,
  isUpright,
} from '../body/posture';
import { getOppositeSide, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findOpenPeaks, type Peak } from './findPeaks';

export type ShotEvent = 'dip' | 'set' | 'release' | 'followThrough';

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_WRIST_RISE = 0.6;
const MIN_RELEASE_HEIGHT = 0.42;
const RELEASE_MARGIN = 0.15;
const MIN_SET_HEIGHT = -0.1;
const MAX_HAND_GAP = 1.1;
const MAX_GATHER_HAND_GAP = 1.3;
const MAX_ANKLE_HEIGHT_GAP = 0.55;
/** A hand behind the hips is swinging for a jump, not holding a ball. */
const MIN_DIP_HAND_REACH = -0.1;
const MIN_GUIDE_HAND_HEIGHT = -0.35;
const MIN_WRIST_HEIGHT_DIFFERENCE = 0.12;
const MIN_SET_ELBOW_FLEXION_DEGREES = 55;
const MIN_ELBOW_EXTENSION_DEGREES = 25;
const MIN_DURATION_SEC = 0.5;
const MAX_TRUNK_TILT_DEGREES = 28;
const MAX_ROTATION_DEGREES = 48;

/** The guide hand finishes lower. When the hands overlap, the arm that is visible is measured. */
function getShootingSide(finish: Frame[]): Side {
  const difference = getMedian(
    finish,
    (frame) => getWristHeight(frame, 'left') - getWristHeight(frame, 'right'),
  );
  if (Math.abs(difference) < MIN_WRIST_HEIGHT_DIFFERENCE)
    return getCameraSide(getFirstFrame(finish));
  return difference > 0 ? 'left' : 'right';
}

function describeShot(
  frames: Frame[],
  { start, apex, end, rise }: Peak,
): DetectedRepetition<ShotEvent> | null {
  const apexHeight = getHigherWristHeight(apex);
  if (rise < MIN_WRIST_RISE || apexHeight < MIN_RELEASE_HEIGHT) return null;

  const finish = sliceFrames(frames, start, end).filter(
    (frame) => getHigherWristHeight(frame) >= apexHeight - RELEASE_MARGIN,
  );
  const release = getFirstFrame(finish);
  const side = getShootingSide(finish);
  const lift = sliceFrames(frames, start, release).filter(
    (frame) => getHigherWristHeight(frame) >= MIN_SET_HEIGHT,
  );
  const set = findMaxFrame(lift, ({ world }) => getElbowFlexion(world, side));
  const leadIn = sliceWithLeadIn(frames, start, release, 1);
  const dip = findMaxFrame(leadIn, getMeanKneeFlexion);

  const isSquareAndUpright =
    isUpright(release) &&
    getTrunkTilt(release.image) <= MAX_TRUNK_TILT_DEGREES &&
    getAnkleHeightGap(dip) <= MAX_ANKLE_HEIGHT_GAP &&
    getRange([...leadIn, ...finish], ({ yawDegrees }) => yawDegrees) <= MAX_ROTATION_DEGREES;
  const isBallGathered =
    getReach(dip, side, 'wrist', getFacingDirection([dip])) >= MIN_DIP_HAND_REACH &&
    getHigherWristHeight(start) <= MIN_SET_HEIGHT &&
    getMax(sliceFrames(frames, dip, set), getImageHandGap) <= MAX_GATHER_HAND_GAP;
  const isTwoHandedLift =
    getMedian(lift, getImageHandGap) <= MAX_HAND_GAP &&
    getWristHeight(release, getOppositeSide(side)) >= MIN_GUIDE_HAND_HEIGHT &&
    end.timeSec - start.timeSec >= MIN_DURATION_SEC;
  const isArmExtended =
    getElbowFlexion(set.world, side) >= MIN_SET_ELBOW_FLEXION_DEGREES &&
    getElbowFlexion(set.world, side) -
      getMin(finish, ({ world }) => getElbowFlexion(world, side)) >=
      MIN_ELBOW_EXTENSION_DEGREES;
  const isShot = isSquareAndUpright && isBallGathered && isTwoHandedLift && isArmExtended;
  if (!isShot) return null;
  return {
    frames,
    side,
    events: {
      start: dip.index < start.index ? dip : start,
      dip,
      set,
      release,
      followThrough: getLastFrame(finish),
      end,
    },
  };
}

/** A shot lifts both hands together and extends a bent arm overhead, without turning the trunk. */
export function detectShots(frames: Frame[]): DetectedRepetition<ShotEvent>[] {
  return findOpenPeaks(frames, getHigherWristHeight, MIN_WRIST_RISE).flatMap(
    (peak) => describeShot(frames, peak) ?? [],
  );
}
