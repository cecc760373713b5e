import { maxBy, sumBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import {
  getDurationSec,
  getFirstFrame,
  getFramesAround,
  getLastFrame,
  getMedian,
  getMiddleFrame,
  getRange,
  type Signal,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getCameraSide,
  getGap,
  getHigherWristHeight,
  getHipHeight,
  getMeanKneeFlexion,
  getTrunkTilt,
} from '../body/posture';
import type { DetectedRepetition } from '../definition';
import { findPeaks } from './findPeaks';

/** peak is the middle of a held position, which also has hold. */
export type GeneralMovementEvent = 'peak' | 'hold';
type GeneralMovement = DetectedRepetition<GeneralMovementEvent>;

// Lengths are in torso lengths.
const MIN_AMPLITUDE = 0.5;
/** A deep squat. Lower values come from being upside down, and would dwarf the other signals. */
const MIN_HIP_HEIGHT = 0.6;
const MIN_HOLD_FOOT_HEIGHT = 0.2;
/** A repetition has at least this share of the segment's full range. */
const MIN_RELATIVE_AMPLITUDE = 0.5;
const FILTER_RADIUS_SEC = 0.13;
const MIN_HOLD_SEC = 1;
const MIN_HOLD_KNEE_FLEXION_DEGREES = 45;
const MIN_HOLD_TRUNK_TILT_DEGREES = 30;

const SIGNALS: Signal[] = [
  getHigherWristHeight,
  getAnkleHeightGap,
  ({ image }) => getGap(image, 'ankle'),
  // The hips move about half as far as a hand or foot in a movement of the same size.
  (frame) => -2 * Math.max(MIN_HIP_HEIGHT, getHipHeight(frame)),
];

/** Nothing is known about the movement to reject tracking dropouts by, so they are filtered out. */
function applyMedianFilter(frames: Frame[], signal: Signal): Signal {
  const values = new Map(
    frames.map((frame) => [
      frame,
      getMedian(getFramesAround(frames, frame, FILTER_RADIUS_SEC), signal),
    ]),
  );
  return (frame) => values.get(frame) ?? signal(frame);
}

function detectRepeatedMovement(frames: Frame[]): GeneralMovement[] {
  const signals = SIGNALS.map((signal) => applyMedianFilter(frames, signal));
  const largestRange = Math.max(...signals.map((signal) => getRange(frames, signal)));
  const minProminence = Math.max(MIN_AMPLITUDE, MIN_RELATIVE_AMPLITUDE * largestRange);
  const candidates = signals.map((signal) => findPeaks(frames, signal, minProminence));
  const peaks = maxBy(candidates, (candidate) => sumBy(candidate, ({ rise }) => rise)) ?? [];
  return peaks.map(({ start, center, end }) => ({
    frames,
    side: getCameraSide(center),
    events: { start, peak: center, hold: null, end },
  }));
}

/** Standing normally is not a held position. */
function detectHeldPosition(frames: Frame[]): GeneralMovement[] {
  const isHeld =
    getMedian(frames, getAnkleHeightGap) >= MIN_HOLD_FOOT_HEIGHT ||
    getMedian(frames, getMeanKneeFlexion) >= MIN_HOLD_KNEE_FLEXION_DEGREES ||
    getMedian(frames, ({ image }) => getTrunkTilt(image)) >= MIN_HOLD_TRUNK_TILT_DEGREES ||
    getMedian(frames, getHigherWristHeight) >= 0;
  if (!isHeld || getDurationSec(frames) < MIN_HOLD_SEC) return [];
  const middle = getMiddleFrame(frames);
  return [
    {
      frames,
      side: getCameraSide(middle),
      events: {
        start: getFirstFrame(frames),
        peak: middle,
        hold: middle,
        end: getLastFrame(frames),
      },
    },
  ];
}

/** Repetitions of whichever part of the body moves most, or else one held position. */
export function detectGeneralMovements(frames: Frame[]): GeneralMovement[] {
  const repetitions = detectRepeatedMovement(frames);
  return repetitions.length > 0 ? repetitions : detectHeldPosition(frames);
}
