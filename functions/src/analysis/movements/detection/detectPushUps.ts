import type { Frame } from '../body/frames';
import { findRuns, getRange, sliceFrames } from '../body/frameSearch';
import {
  getCameraSide,
  getElbowFlexion,
  getMeanKneeFlexion,
  getWristHeight,
  isProne,
} from '../body/posture';
import type { DetectedRepetition } from '../definition';
import { findPeaks, getRestFrame } from './findPeaks';

export type PushUpEvent = 'bottom' | 'top';

/** In torso lengths. */
const MIN_SHOULDER_DROP = 0.15;
const MIN_ELBOW_RANGE_DEGREES = 25;
/** The knees move more than this when the athlete gets down or stands up. */
const MAX_KNEE_RANGE_DEGREES = 40;

function detectInProneRun(frames: Frame[]): DetectedRepetition<PushUpEvent>[] {
  return findPeaks(frames, (frame) => getWristHeight(frame, 'center'), MIN_SHOULDER_DROP).flatMap(
    (peak) => {
      const { start, center, end } = peak;
      const side = getCameraSide(center);
      const top = getRestFrame(frames, peak);
      const elbowRange = getElbowFlexion(center.world, side) - getElbowFlexion(top.world, side);
      const isPushUp =
        elbowRange >= MIN_ELBOW_RANGE_DEGREES &&
        getWristHeight(top, side) < 0 &&
        getRange(sliceFrames(frames, start, end), getMeanKneeFlexion) <= MAX_KNEE_RANGE_DEGREES;
      return isPushUp ? [{ frames, side, events: { start, bottom: center, end, top } }] : [];
    },
  );
}

/** A push-up lowers the shoulders of a prone body toward the hands by bending the elbows. */
export function detectPushUps(frames: Frame[]): DetectedRepetition<PushUpEvent>[] {
  return findRuns(frames, isProne).flatMap(detectInProneRun);
}
