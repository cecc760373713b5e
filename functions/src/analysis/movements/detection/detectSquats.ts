import type { Frame } from '../body/frames';
import { getMedian, getRange, sliceFrames } from '../body/frameSearch';
import {
  getCameraSide,
  getGap,
  getHeightGap,
  getKneeFlexion,
  getMeanKneeFlexion,
} from '../body/posture';
import { SIDES } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findCrouches } from './findCrouches';
import { getRestFrame, type Peak } from './findPeaks';

export type SquatEvent = 'bottomStart' | 'bottom' | 'bottomEnd' | 'top';

const MIN_KNEE_FLEXION_DEGREES = 40;
/** Less is the athletic stance of many other movements. */
const MIN_MEAN_KNEE_FLEXION_DEGREES = 54;
// Lengths are in torso lengths.
const MAX_KNEE_HEIGHT_GAP = 0.4;
const MAX_ANKLE_HEIGHT_GAP = 0.5;
const MAX_ANKLE_GAP_CHANGE = 0.6;

function isSquat(frames: Frame[], peak: Peak): boolean {
  const { start, plateauStart, center, apex, plateauEnd, end } = peak;
  const squat = sliceFrames(frames, start, end);
  return (
    getMeanKneeFlexion(apex) >= MIN_MEAN_KNEE_FLEXION_DEGREES &&
    SIDES.every((side) => getKneeFlexion(apex.world, side) >= MIN_KNEE_FLEXION_DEGREES) &&
    getMedian(sliceFrames(frames, plateauStart, plateauEnd), (frame) =>
      getHeightGap(frame, 'knee'),
    ) < MAX_KNEE_HEIGHT_GAP &&
    getHeightGap(center, 'ankle') < MAX_ANKLE_HEIGHT_GAP &&
    getRange(squat, ({ image }) => getGap(image, 'ankle')) < MAX_ANKLE_GAP_CHANGE
  );
}

/** A squat is a crouch in which both legs bend alike and the feet stay planted. */
export function detectSquats(frames: Frame[]): DetectedRepetition<SquatEvent>[] {
  return findCrouches(frames)
    .filter((peak) => isSquat(frames, peak))
    .map((peak) => ({
      frames,
      side: getCameraSide(peak.center),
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
