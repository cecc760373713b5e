import { sortBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  findMinFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMiddleFrame,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getElbowFlexion,
  getFootRise,
  getGap,
  getHeight,
  getHeightGap,
  getWristHeight,
  isUpright,
} from '../body/posture';
import { getOppositeSide, SIDES, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findOpenPeaks, type Peak } from './findPeaks';
import { getRotationDegrees } from './findSwings';

export type OverheadStrikeEvent = 'load' | 'cocked' | 'contact' | 'followThrough' | 'landing';
type Strike = DetectedRepetition<OverheadStrikeEvent>;

/** One arm going overhead and coming down. */
interface ArmRaise extends Peak {
  side: Side;
}

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_WRIST_DROP = 0.7;
const MIN_CONTACT_HEIGHT = 0.45;
const MIN_COCKED_HEIGHT = -0.2;
const MIN_HAND_GAP = 1.1;
const MIN_ARM_ASYMMETRY = 0.55;
const MAX_ANKLE_HEIGHT_GAP = 1;
const MIN_TOSS_HEIGHT = -0.15;
const MIN_JUMP_HEIGHT = 0.4;
const MIN_COCKED_ELBOW_FLEXION_DEGREES = 55;
const MIN_STRIKE_INTERVAL_SEC = 0.8;
const MIN_ROTATION_DEGREES = 20;
/** The trunk turns away from the tossing arm as that arm comes down. */
const MAX_COUNTER_ROTATION_DEGREES = 20;
/** The wind-up and the landing last up to this many times the arm's own rise and fall. */
const APPROACH_RATIO = 2;
const RECOVERY_RATIO = 3;

function findArmRaises(frames: Frame[]): ArmRaise[] {
  return SIDES.flatMap((side) =>
    findOpenPeaks(frames, (frame) => getWristHeight(frame, side), MIN_WRIST_DROP).map((peak) => ({
      ...peak,
      side,
    })),
  ).filter(
    ({ apex, end, fall, side }) =>
      fall >= MIN_WRIST_DROP &&
      getWristHeight(apex, side) >= MIN_CONTACT_HEIGHT &&
      getRotationDegrees(apex, end, side) >= -MAX_COUNTER_ROTATION_DEGREES,
  );
}

/** A tossing or pointing arm is still up when the hitting arm starts to rise. */
function isFreeArm(raise: ArmRaise, raises: ArmRaise[]): boolean {
  return raises.some(
    (other) =>
      other.side !== raise.side &&
      other.apex.index > raise.apex.index &&
      other.start.index <= raise.end.index,
  );
}

/** A blurred arm can drop out of the track mid-swing, which splits one raise into two. */
function isRebound(raise: ArmRaise, raises: ArmRaise[]): boolean {
  const getApexHeight = ({ apex, side }: ArmRaise): number => getWristHeight(apex, side);
  return raises.some(
    (other) =>
      other.side === raise.side &&
      Math.abs(other.apex.timeSec - raise.apex.timeSec) < MIN_STRIKE_INTERVAL_SEC &&
      getApexHeight(other) > getApexHeight(raise),
  );
}

function hasToss(approach: Frame[], hittingSide: Side): boolean {
  return (
    getMax(approach, (frame) => getWristHeight(frame, getOppositeSide(hittingSide))) >=
    MIN_TOSS_HEIGHT
  );
}

function getHipY({ image }: Frame): number {
  return image.center.hip.y;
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

  const isStrike =
    isUpright(contact) &&
    getHeight(raise.apex, side, 'elbow') > getHeight(raise.apex, side, 'shoulder') &&
    getHeightGap(contact, 'ankle') <= MAX_ANKLE_HEIGHT_GAP &&
    getElbowFlexion(cocked.world, side) >= MIN_COCKED_ELBOW_FLEXION_DEGREES &&
    (getRotationDegrees(raise.start, followThrough, side) >= MIN_ROTATION_DEGREES ||
      hasToss(approach, side)) &&
    getMax(approach, ({ image }) => getGap(image, 'wrist')) >= MIN_HAND_GAP &&
    getMax(sliceFrames(frames, raise.start, followThrough), (frame) =>
      Math.abs(getHandHeight(frame) - getWristHeight(frame, getOppositeSide(side))),
    ) >= MIN_ARM_ASYMMETRY;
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
  const raises = findArmRaises(frames);
  return sortBy(raises, [({ apex }) => apex.index])
    .filter((raise) => !isFreeArm(raise, raises) && !isRebound(raise, raises))
    .flatMap((raise) => describeStrike(frames, raise) ?? []);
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
