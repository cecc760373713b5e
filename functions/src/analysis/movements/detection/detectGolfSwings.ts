import type { Frame } from '../body/frames';
import { findMinFrame, getFirstFrame, getMedian, sliceFrames } from '../body/frameSearch';
import { getGripHeight, getImageHandGap, getTravel } from '../body/posture';
import type { DetectedRepetition } from '../definition';
import { findOpenPeaks, type Peak } from './findPeaks';
import { getRotationDegrees } from './findSwings';

export type GolfSwingEvent = 'top' | 'impact';

// Lengths are in torso lengths; hand heights are above the shoulders.
const MIN_HAND_RISE = 0.6;
const MAX_IMPACT_HAND_HEIGHT = -0.7;
const MAX_HAND_GAP = 0.5;
const MAX_ADDRESS_TO_IMPACT_DISTANCE = 0.8;
const MIN_ROTATION_DEGREES = 60;
/** Lowering the club after a finish is slower than the follow-through before it. */
const MAX_DOWNSWING_TO_BACKSWING_RATIO = 1.2;
/** The hands count as still below this share of their mean backswing speed. */
const STILL_SPEED_SHARE = 0.2;

/** The hands move sideways before they rise, so the takeaway precedes the peak's start. */
function findTakeaway(frames: Frame[], { start, apex }: Peak): Frame {
  const meanSpeed = getTravel(start, apex, 'center', 'wrist') / (apex.index - start.index);
  const before = sliceFrames(frames, getFirstFrame(frames), start);
  const still = before.findLast((frame, offset) => {
    const previous = before[offset - 1];
    return (
      previous && getTravel(previous, frame, 'center', 'wrist') < STILL_SPEED_SHARE * meanSpeed
    );
  });
  return still ?? getFirstFrame(frames);
}

function describeSwing(
  frames: Frame[],
  backswing: Peak,
  finish: Peak,
): DetectedRepetition<GolfSwingEvent> | null {
  if (backswing.rise < MIN_HAND_RISE) return null;
  const start = findTakeaway(frames, backswing);
  const top = backswing.center;
  const end = finish.apex;
  const impact = findMinFrame(sliceFrames(frames, top, end), getGripHeight);
  const rotationDegrees = getRotationDegrees(top, end, 'right');

  const isSwing =
    getGripHeight(start) <= MAX_IMPACT_HAND_HEIGHT &&
    getGripHeight(impact) <= MAX_IMPACT_HAND_HEIGHT &&
    getTravel(start, impact, 'center', 'wrist') <= MAX_ADDRESS_TO_IMPACT_DISTANCE &&
    getMedian(sliceFrames(frames, start, impact), getImageHandGap) <= MAX_HAND_GAP &&
    Math.abs(rotationDegrees) >= MIN_ROTATION_DEGREES &&
    impact.index - top.index <= MAX_DOWNSWING_TO_BACKSWING_RATIO * (top.index - start.index);
  return isSwing
    ? { frames, side: rotationDegrees > 0 ? 'left' : 'right', events: { start, top, impact, end } }
    : null;
}

/** A golf swing takes both hands from low to high twice in one turn. side is the lead side. */
export function detectGolfSwings(frames: Frame[]): DetectedRepetition<GolfSwingEvent>[] {
  const peaks = findOpenPeaks(frames, getGripHeight, MIN_HAND_RISE);
  return peaks.flatMap((backswing, index) => {
    const finish = peaks[index + 1];
    return (finish && describeSwing(frames, backswing, finish)) ?? [];
  });
}
