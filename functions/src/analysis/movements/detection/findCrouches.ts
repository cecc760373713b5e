import type { Frame } from '../body/frames';
import { getMax, getMedian, sliceFrames } from '../body/frameSearch';
import {
  getFootRise,
  getHigherWristHeight,
  getHipHeight,
  getMeanKneeFlexion,
  getTrunkTilt,
  isProne,
  isUpright,
} from '../body/posture';
import { findPeaks, type Peak } from './findPeaks';

// Lengths are in torso lengths.
const MIN_CROUCH_PROMINENCE = 0.45;
const MIN_HIP_DROP = 0.12;
const MAX_FOOT_RISE = 0.4;
const MAX_ROTATION_DEGREES = 45;
const MAX_TRUNK_TILT_DEGREES = 80;
const OVERHEAD_WRIST_HEIGHT = 0.5;

/** A high camera flattens the hip drop and a front one hides the knees, so both are summed. */
function getCrouchDepth(frame: Frame): number {
  return getMeanKneeFlexion(frame) / 100 - getHipHeight(frame);
}

function isGroundedCrouch(frames: Frame[], { start, center, end }: Peak): boolean {
  const crouch = sliceFrames(frames, start, end);
  const hasOverheadFinish =
    getHigherWristHeight(end) > OVERHEAD_WRIST_HEIGHT &&
    getMedian(crouch, getHigherWristHeight) < OVERHEAD_WRIST_HEIGHT;
  return (
    (isUpright(start) || isUpright(end)) &&
    !isProne(center) &&
    getTrunkTilt(center.image) < MAX_TRUNK_TILT_DEGREES &&
    Math.max(getHipHeight(start), getHipHeight(end)) - getHipHeight(center) >= MIN_HIP_DROP &&
    getMax(crouch, (frame) => getFootRise(center, frame)) < MAX_FOOT_RISE &&
    Math.abs(end.yawDegrees - center.yawDegrees) < MAX_ROTATION_DEGREES &&
    !hasOverheadFinish
  );
}

/** Descents and returns on the spot, without the jump, turn or overhead reach of a sports skill. */
export function findCrouches(frames: Frame[]): Peak[] {
  return findPeaks(frames, getCrouchDepth, MIN_CROUCH_PROMINENCE).filter((peak) =>
    isGroundedCrouch(frames, peak),
  );
}
