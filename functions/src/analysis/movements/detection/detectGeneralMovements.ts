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
/** A repetition has at least this share of the largest range in any segment. */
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
function applyMedianFilter(segments: Frame[][], signal: Signal): Signal {
  const values = new Map(
    segments.flatMap((frames) =>
      frames.map((frame) => [
        frame,
        getMedian(getFramesAround(frames, frame, FILTER_RADIUS_SEC), signal),
      ]),
    ),
  );
  return (frame) => values.get(frame) ?? signal(frame);
}

/** One signal and one threshold serve every segment, so that the repetitions are comparable. */
function detectRepeatedMovement(segments: Frame[][]): GeneralMovement[] {
  const signals = SIGNALS.map((signal) => applyMedianFilter(segments, signal));
  const largestRange = Math.max(
    ...signals.flatMap((signal) => segments.map((frames) => getRange(frames, signal))),
  );
  const minProminence = Math.max(MIN_AMPLITUDE, MIN_RELATIVE_AMPLITUDE * largestRange);
  const candidates = signals.map((signal) =>
    segments.flatMap((frames) =>
      findPeaks(frames, signal, minProminence).map((peak) => ({ ...peak, frames })),
    ),
  );
  const peaks = maxBy(candidates, (candidate) => sumBy(candidate, ({ rise }) => rise)) ?? [];
  return peaks.map(({ frames, start, center, end }) => ({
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

/** Repetitions of whichever part of the body moves most, or else the held positions. */
export function detectGeneralMovements(segments: Frame[][]): GeneralMovement[] {
  const repetitions = detectRepeatedMovement(segments);
  return repetitions.length > 0 ? repetitions : segments.flatMap(detectHeldPosition);
}
