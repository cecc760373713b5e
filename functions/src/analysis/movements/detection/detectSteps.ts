import { sumBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import { findMaxFrame, getMax, getRange, sliceFrames } from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getFacingDirection,
  getHigherSide,
  getKneeFlexion,
  getReach,
  isUpright,
} from '../body/posture';
import { getOppositeSide } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findPeaks, type Peak } from './findPeaks';

export type StepEvent = 'footStrike' | 'midStance';
type Step = DetectedRepetition<StepEvent>;

// Lengths are in torso lengths.
const MIN_HEEL_LIFT = 0.25;
const MIN_STANCE_TRAVEL = 0.3;
/** The foot is already moving backward, by about this much, when it lands. */
const FOOT_RETRACTION = 0.08;
/** Walking peaks at about 60 degrees. */
const MIN_SWING_KNEE_FLEXION_DEGREES = 68;
const MIN_STEP_COUNT = 4;
const MAX_STEP_DURATION_RATIO = 2;
const MAX_RUN_UP_STEP_COUNT = 7;
const MIN_RUNNING_SHARE = 0.4;

function describeStep(
  frames: Frame[],
  { troughBefore: start, apex, troughAfter: end }: Peak,
): Step | null {
  const swingSide = getHigherSide(apex, 'ankle');
  const side = getOppositeSide(swingSide);
  const step = sliceFrames(frames, start, end);
  const forward = getFacingDirection(step);
  const getFootReach = (frame: Frame): number => getReach(frame, side, 'ankle', forward);

  const isRunningStep =
    isUpright(apex) &&
    getMax(step, ({ world }) => getKneeFlexion(world, swingSide)) >=
      MIN_SWING_KNEE_FLEXION_DEGREES &&
    getRange(step, getFootReach) >= MIN_STANCE_TRAVEL;
  if (!isRunningStep) return null;

  const farthest = findMaxFrame(sliceFrames(frames, start, apex), getFootReach);
  const stance = sliceFrames(frames, farthest, apex);
  const footStrike =
    stance.find((frame) => getFootReach(frame) <= getFootReach(farthest) - FOOT_RETRACTION) ??
    farthest;
  // The other heel is highest at mid-stance, which is also when the legs are easiest to tell apart.
  return { frames, side, events: { start, footStrike, midStance: apex, end } };
}

function getStepFrameCount({ events }: Step): number {
  return events.end.index - events.start.index;
}

function isNextStep(previous: Step, next: Step): boolean {
  const ratio = getStepFrameCount(next) / getStepFrameCount(previous);
  return (
    previous.side !== next.side &&
    previous.events.end === next.events.start &&
    Math.max(ratio, 1 / ratio) <= MAX_STEP_DURATION_RATIO
  );
}

/** Running is a regular series of heel lifts on alternating legs. side is the stance leg. */
export function detectSteps(frames: Frame[]): Step[] {
  const steps = findPeaks(frames, getAnkleHeightGap, MIN_HEEL_LIFT).flatMap(
    (peak) => describeStep(frames, peak) ?? [],
  );
  const series: Step[][] = [];
  for (const step of steps) {
    const previous = series.at(-1)?.at(-1);
    if (previous && isNextStep(previous, step)) series.at(-1)?.push(step);
    else series.push([step]);
  }
  return series.filter(({ length }) => length >= MIN_STEP_COUNT).flat();
}

/** Tracking errors in a long run can resemble a single repetition of a standing movement. */
export function isMostlyRunning(frames: Frame[]): boolean {
  const steps = detectSteps(frames);
  return (
    steps.length > MAX_RUN_UP_STEP_COUNT &&
    sumBy(steps, getStepFrameCount) >= MIN_RUNNING_SHARE * frames.length
  );
}
