import { sortBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { getWristHeight } from '../body/posture';
import { SIDES, type Side } from '../body/skeleton';
import { isMostlyRunning } from './detectSteps';
import { findOpenPeaks, type Peak } from './findPeaks';
import { getRotationDegrees } from './findSwings';

/** One arm going overhead and coming down. */
export interface ArmRaise extends Peak {
  side: Side;
}

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_WRIST_DROP = 0.7;
const MIN_APEX_HEIGHT = 0.25;
/** A free hand that bobs up after the hit stays below this share of the hitting hand's height. */
const MIN_RELATIVE_HEIGHT = 0.6;
const MIN_STRIKE_INTERVAL_SEC = 0.8;
/** The trunk turns away from the tossing arm as that arm comes down. */
const MAX_COUNTER_ROTATION_DEGREES = 20;

function findArmRaises(frames: Frame[]): ArmRaise[] {
  return SIDES.flatMap((side) =>
    findOpenPeaks(frames, (frame) => getWristHeight(frame, side), MIN_WRIST_DROP).map((peak) => ({
      ...peak,
      side,
    })),
  ).filter(
    ({ start, apex, end, fall, side }) =>
      fall >= MIN_WRIST_DROP &&
      getWristHeight(apex, side) >= MIN_APEX_HEIGHT &&
      getRotationDegrees(start, end, side) >= -MAX_COUNTER_ROTATION_DEGREES &&
      getRotationDegrees(apex, end, side) >= -MAX_COUNTER_ROTATION_DEGREES,
  );
}

function getApexHeight({ apex, side }: ArmRaise): number {
  return getWristHeight(apex, side);
}

/** A tossing or pointing arm is still up when the hitting arm starts to rise. */
function isFreeArm(raise: ArmRaise, raises: ArmRaise[]): boolean {
  return raises.some(
    (other) =>
      other.side !== raise.side &&
      other.apex.index > raise.apex.index &&
      other.start.index <= raise.end.index &&
      getRotationDegrees(raise.start, other.end, other.side) >= -MAX_COUNTER_ROTATION_DEGREES &&
      getApexHeight(other) >= MIN_RELATIVE_HEIGHT * getApexHeight(raise),
  );
}

/**
 * Of raises in quick succession, the hit is the highest in the picture. The others are the arm
 * swing of the jump, or a blurred arm dropping out of the track mid-swing.
 */
function isSecondaryRaise(raise: ArmRaise, raises: ArmRaise[]): boolean {
  const getWristY = ({ apex, side }: ArmRaise): number => apex.image[side].wrist.y;
  return raises.some(
    (other) =>
      Math.abs(other.apex.timeSec - raise.apex.timeSec) < MIN_STRIKE_INTERVAL_SEC &&
      other.side === raise.side &&
      getWristY(other) > getWristY(raise),
  );
}

export function findHittingArmRaises(frames: Frame[]): ArmRaise[] {
  if (isMostlyRunning(frames)) return [];
  const raises = sortBy(findArmRaises(frames), [({ apex }) => apex.index]);
  const candidates = raises.filter((raise) => !isFreeArm(raise, raises));
  return candidates.filter((raise) => !isSecondaryRaise(raise, candidates));
}
