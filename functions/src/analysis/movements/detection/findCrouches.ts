import type { Frame } from '../body/frames';
import {
  getDurationSec,
  getMax,
  getMedian,
  getRange,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getFootRise,
  getHeightGap,
  getHigherWristHeight,
  getHipHeight,
  getMeanKneeFlexion,
  getTrunkTilt,
  isProne,
  isUpright,
} from '../body/posture';
import { isMostlyRunning } from './detectSteps';
import { findPeaks, type Peak } from './findPeaks';

/** Slow motion only lengthens a repetition, so a minimum holds at any playback speed. */
const MIN_DURATION_SEC = 0.5;
/** A jump or swing next to the crouch is looked for over this share of the descent or ascent. */
const NEIGHBOURING_PHASE_RATIO = 0.7;
// Lengths are in torso lengths.
const MIN_CROUCH_PROMINENCE = 0.45;
const MIN_HIP_DROP = 0.12;
const MAX_FOOT_RISE = 0.4;
const MAX_ANKLE_HEIGHT_GAP = 0.9;
const MAX_WRIST_HEIGHT_GAP = 1.2;
const MAX_ROTATION_DEGREES = 55;
const MAX_TRUNK_TILT_DEGREES = 80;
const OVERHEAD_WRIST_HEIGHT = 0.5;

/** A high camera flattens the hip drop and a front one hides the knees, so both are summed. */
function getCrouchDepth(frame: Frame): number {
  return getMeanKneeFlexion(frame) / 100 - getHipHeight(frame);
}

function isGroundedCrouch(frames: Frame[], { start, center, end }: Peak): boolean {
  const crouch = sliceFrames(frames, start, end);
  const exit = sliceWithLeadOut(frames, center, end, NEIGHBOURING_PHASE_RATIO);
  const surroundings = [
    ...sliceWithLeadIn(frames, start, center, NEIGHBOURING_PHASE_RATIO),
    ...exit,
  ];
  const hasOverheadFinish =
    getHigherWristHeight(end) > OVERHEAD_WRIST_HEIGHT &&
    getMedian(crouch, getHigherWristHeight) < OVERHEAD_WRIST_HEIGHT;
  const isCrouch =
    (isUpright(start) || isUpright(end)) &&
    !isProne(center) &&
    getTrunkTilt(center.image) < MAX_TRUNK_TILT_DEGREES &&
    Math.max(getHipHeight(start), getHipHeight(end)) - getHipHeight(center) >= MIN_HIP_DROP &&
    getDurationSec(crouch) >= MIN_DURATION_SEC;
  const isGrounded =
    getMax(surroundings, (frame) => getFootRise(center, frame)) < MAX_FOOT_RISE &&
    getMax(crouch, getAnkleHeightGap) < MAX_ANKLE_HEIGHT_GAP;
  const isFreeOfSwings =
    getMax(exit, (frame) => getHeightGap(frame, 'wrist')) < MAX_WRIST_HEIGHT_GAP &&
    getRange(crouch, ({ yawDegrees }) => yawDegrees) < MAX_ROTATION_DEGREES &&
    !hasOverheadFinish;
  return isCrouch && isGrounded && isFreeOfSwings;
}

/** Descents and returns on the spot, without the jump, turn or overhead reach of a sports skill. */
export function findCrouches(frames: Frame[]): Peak[] {
  if (isMostlyRunning(frames)) return [];
  return findPeaks(frames, getCrouchDepth, MIN_CROUCH_PROMINENCE).filter((peak) =>
    isGroundedCrouch(frames, peak),
  );
}
