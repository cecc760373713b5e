import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  findMinFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMedian,
  getMiddleFrame,
  getMin,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getElbowFlexion,
  getFootRise,
  getHeight,
  getHipY,
  getImageHandGap,
  getWorldHandGap,
  getWristHeight,
  isUpright,
} from '../body/posture';
import { getOppositeSide, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findHittingArmRaises, type ArmRaise } from './findHittingArmRaises';
import { getRotationDegrees } from './findSwings';

export type OverheadStrikeEvent = 'load' | 'cocked' | 'contact' | 'followThrough' | 'landing';
type Strike = DetectedRepetition<OverheadStrikeEvent>;

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_COCKED_HEIGHT = -0.2;
const MIN_BENT_ARM_HEIGHT = 0.62;
const MIN_STRAIGHT_ARM_HEIGHT = 0.45;
const MIN_TOSS_HAND_GAP = 0.8;
const MIN_HAND_GAP = 1.1;
const MIN_MEDIAN_HAND_GAP = 0.65;
const MIN_ARM_ASYMMETRY = 0.55;
const MAX_ANKLE_HEIGHT_GAP = 1;
const MIN_TOSS_HEIGHT = -0.15;
const MIN_JUMP_HEIGHT = 0.4;
const MIN_COCKED_ELBOW_FLEXION_DEGREES = 55;
const MAX_STRAIGHT_ELBOW_FLEXION_DEGREES = 40;
const MIN_ROTATION_DEGREES = 20;
const MIN_FULL_ROTATION_DEGREES = 45;
/** The wind-up and the landing last up to this many times the arm's own rise and fall. */
const APPROACH_RATIO = 2;
const RECOVERY_RATIO = 3;

function hasToss(approach: Frame[], hittingSide: Side): boolean {
  return (
    getMax(approach, (frame) => getWristHeight(frame, getOppositeSide(hittingSide))) >=
    MIN_TOSS_HEIGHT
  );
}

/** A hand that is both low and close to the head is the finish of a sideways swing. */
function isReaching(frames: Frame[], { apex, plateauStart, plateauEnd, side }: ArmRaise): boolean {
  const height = getWristHeight(apex, side);
  const elbowFlexion = getMin(sliceFrames(frames, plateauStart, plateauEnd), ({ world }) =>
    getElbowFlexion(world, side),
  );
  return (
    height >= MIN_BENT_ARM_HEIGHT ||
    (height >= MIN_STRAIGHT_ARM_HEIGHT && elbowFlexion <= MAX_STRAIGHT_ELBOW_FLEXION_DEGREES)
  );
}

/** Motion blur can hide the forearm, but a high toss and then a turn still identify the hit. */
function isTossAndTurn(approach: Frame[], { apex, end, side }: ArmRaise): boolean {
  const toss = findMaxFrame(approach, (frame) => getWristHeight(frame, getOppositeSide(side)));
  const tossHeight = getWristHeight(toss, getOppositeSide(side));
  return (
    toss.index < apex.index &&
    tossHeight >= MIN_BENT_ARM_HEIGHT &&
    getImageHandGap(toss) >= MIN_TOSS_HAND_GAP &&
    getRotationDegrees(toss, end, side) >= MIN_FULL_ROTATION_DEGREES
  );
}

function describeStrike(frames: Frame[], raise: ArmRaise): Strike | null {
  const { side, end: followThrough } = raise;
  const getHandHeight = (frame: Frame): number => getWristHeight(frame, side);
  // The hand is just past its highest point at contact.
  const contact = getMiddleFrame(sliceFrames(frames, raise.apex, raise.plateauEnd));
  const approach = sliceWithLeadIn(frames, raise.start, contact, APPROACH_RATIO);
  const cocked = findMaxFrame(
    sliceFrames(frames, raise.start, contact).filter(
      (frame) => getHandHeight(frame) >= MIN_COCKED_HEIGHT,
    ),
    ({ world }) => getElbowFlexion(world, side),
  );

  const isBodyUpright = isUpright(contact) && getAnkleHeightGap(contact) <= MAX_ANKLE_HEIGHT_GAP;
  const isOverhead =
    (isReaching(frames, raise) || isTossAndTurn(approach, raise)) &&
    getHeight(raise.apex, side, 'elbow') > getHeight(raise.apex, side, 'shoulder');
  const hasWindUp =
    getElbowFlexion(cocked.world, side) >= MIN_COCKED_ELBOW_FLEXION_DEGREES &&
    (getRotationDegrees(raise.start, followThrough, side) >= MIN_ROTATION_DEGREES ||
      hasToss(approach, side));
  const isOneArmed =
    getMedian(sliceFrames(frames, raise.start, raise.apex), getWorldHandGap) >=
      MIN_MEDIAN_HAND_GAP &&
    getMax(approach, getImageHandGap) >= MIN_HAND_GAP &&
    getMax(sliceFrames(frames, raise.start, followThrough), (frame) =>
      Math.abs(getHandHeight(frame) - getWristHeight(frame, getOppositeSide(side))),
    ) >= MIN_ARM_ASYMMETRY;
  const isStrike = isBodyUpright && isOverhead && hasWindUp && isOneArmed;
  if (!isStrike) return null;

  const load = findMinFrame(sliceWithLeadIn(frames, raise.start, contact, 1), getHipY);
  const landing = findMinFrame(
    sliceWithLeadOut(frames, contact, followThrough, RECOVERY_RATIO),
    getHipY,
  );
  const isLoadSeen =
    raise.start !== getFirstFrame(frames) &&
    load !== getFirstFrame(frames) &&
    raise.rise >= raise.fall / 2;
  return {
    frames,
    side,
    events: {
      start: getFirstFrame(approach),
      load: isLoadSeen ? load : null,
      cocked,
      contact,
      followThrough,
      landing: landing === getLastFrame(frames) ? null : landing,
      end: landing.index > followThrough.index ? landing : followThrough,
    },
  };
}

/** An overhead strike swings one cocked arm through a high point while the arms move apart. */
export function detectOverheadStrikes(frames: Frame[]): Strike[] {
  return findHittingArmRaises(frames).flatMap((raise) => describeStrike(frames, raise) ?? []);
}

/** A serve is an overhead strike after the other hand has lifted a toss. */
export function detectServes(frames: Frame[]): Strike[] {
  return detectOverheadStrikes(frames).filter(
    ({ events: { start, contact }, side }) =>
      contact && hasToss(sliceFrames(frames, start, contact), side),
  );
}

/** A spike is an overhead strike in the air. */
export function detectSpikes(frames: Frame[]): Strike[] {
  return detectOverheadStrikes(frames).filter(({ events: { load, contact, end } }) =>
    [load, end].some(
      (grounded) => grounded && contact && getFootRise(grounded, contact) >= MIN_JUMP_HEIGHT,
    ),
  );
}
