import { sortBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { getWristHeight } from '../body/posture';
import { SIDES, type Side } from '../body/skeleton';
import { findOpenPeaks, type Peak } from './findPeaks';
import { getRotationDegrees } from './findSwings';

/** One arm going overhead and coming down. */
export interface ArmRaise extends Peak {
  side: Side;
}

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_WRIST_DROP = 0.7;
const MIN_CONTACT_HEIGHT = 0.45;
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

export function findHittingArmRaises(frames: Frame[]): ArmRaise[] {
  const raises = sortBy(findArmRaises(frames), [({ apex }) => apex.index]);
  return raises.filter((raise) => !isFreeArm(raise, raises) && !isRebound(raise, raises));
}
