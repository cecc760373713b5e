import { mean } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { getMedian, getTrimmedRange, sliceFrames } from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getCameraSide,
  getFacingDirection,
  getGap,
  getHeightGap,
  getHigherWristHeight,
  getKneeFlexion,
} from '../body/posture';
import { SIDES, type Side } from '../body/skeleton';
import { getOffAxisShare } from '../classifyView';
import type { DetectedRepetition } from '../definition';
import { findCrouches } from './findCrouches';
import { getRestFrame, type Peak } from './findPeaks';

export type SquatEvent = 'bottomStart' | 'bottom' | 'bottomEnd' | 'top';

const MIN_KNEE_FLEXION_DEGREES = 40;
/** Less is the athletic stance of many other movements. */
const MIN_MEAN_KNEE_FLEXION_DEGREES = 54;
/** A shallow dip with the hands above the shoulders is the load of a swing. */
const MAX_BACKSWING_KNEE_FLEXION_DEGREES = 70;
// Lengths are in torso lengths.
const MIN_BACKSWING_WRIST_HEIGHT = 0.2;
const MAX_KNEE_HEIGHT_GAP = 0.4;
const MAX_ANKLE_HEIGHT_GAP = 0.5;
const MAX_ANKLE_GAP_CHANGE = 0.6;

export function isSquat(frames: Frame[], peak: Peak): boolean {
  const { start, plateauStart, center, apex, plateauEnd, end } = peak;
  const kneeFlexions = SIDES.map((side) =>
    Math.max(getKneeFlexion(apex.image, side), getKneeFlexion(apex.world, side)),
  );
  const isBackswing =
    mean(kneeFlexions) < MAX_BACKSWING_KNEE_FLEXION_DEGREES &&
    getHigherWristHeight(center) > MIN_BACKSWING_WRIST_HEIGHT;
  return (
    !isBackswing &&
    mean(kneeFlexions) >= MIN_MEAN_KNEE_FLEXION_DEGREES &&
    Math.min(...kneeFlexions) >= MIN_KNEE_FLEXION_DEGREES &&
    getMedian(sliceFrames(frames, plateauStart, plateauEnd), (frame) =>
      getHeightGap(frame, 'knee'),
    ) < MAX_KNEE_HEIGHT_GAP &&
    getAnkleHeightGap(center) < MAX_ANKLE_HEIGHT_GAP &&
    getTrimmedRange(sliceFrames(frames, start, end), ({ image }) => getGap(image, 'ankle')) <
      MAX_ANKLE_GAP_CHANGE
  );
}

/** The 3D estimate reads knee flexion low, so off-axis the deeper knee is the better measure. */
function selectMeasuredSide(bottom: Frame): Side {
  if (getOffAxisShare(getFacingDirection([bottom])) < 1) return getCameraSide(bottom);
  return getKneeFlexion(bottom.world, 'left') > getKneeFlexion(bottom.world, 'right')
    ? 'left'
    : 'right';
}

/** A squat is a crouch in which both legs bend alike and the feet stay planted. */
export function detectSquats(frames: Frame[]): DetectedRepetition<SquatEvent>[] {
  return findCrouches(frames)
    .filter((peak) => isSquat(frames, peak))
    .map((peak) => ({
      frames,
      side: selectMeasuredSide(peak.center),
      events: {
        start: peak.start,
        bottomStart: peak.plateauStart,
        bottom: peak.center,
        bottomEnd: peak.plateauEnd,
        end: peak.end,
        top: getRestFrame(frames, peak),
      },
    }));
}
