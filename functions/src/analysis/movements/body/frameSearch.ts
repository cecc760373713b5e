import { maxBy, median, minBy, sortBy } from 'es-toolkit';
import type { Frame } from './frames';

export type Signal = (frame: Frame) => number;

/** Inclusive of from and to. */
export function sliceFrames(frames: Frame[], from: Frame, to: Frame): Frame[] {
  return frames.filter(({ index }) => index >= from.index && index <= to.index);
}

export function getFramesAround(frames: Frame[], center: Frame, radiusSec: number): Frame[] {
  return frames.filter(({ timeSec }) => Math.abs(timeSec - center.timeSec) <= radiusSec);
}

function requireFrame(frame: Frame | undefined): Frame {
  if (!frame) throw new RangeError('frames is empty: expected at least one frame');
  return frame;
}

export function getFirstFrame(frames: Frame[]): Frame {
  return requireFrame(frames[0]);
}

export function getLastFrame(frames: Frame[]): Frame {
  return requireFrame(frames.at(-1));
}

export function getMiddleFrame(frames: Frame[]): Frame {
  return requireFrame(frames[Math.floor(frames.length / 2)]);
}

export function findMaxFrame(frames: Frame[], signal: Signal): Frame {
  return requireFrame(maxBy(frames, signal));
}

export function findMinFrame(frames: Frame[], signal: Signal): Frame {
  return requireFrame(minBy(frames, signal));
}

export function getMax(frames: Frame[], signal: Signal): number {
  return Math.max(...frames.map(signal));
}

export function getMin(frames: Frame[], signal: Signal): number {
  return Math.min(...frames.map(signal));
}

export function getMedian(frames: Frame[], signal: Signal): number {
  return median(frames.map(signal));
}

export function getRange(frames: Frame[], signal: Signal): number {
  return getMax(frames, signal) - getMin(frames, signal);
}

const OUTLIER_SHARE = 0.08;

/** The range without the most extreme frames, which may be tracking errors. */
export function getTrimmedRange(frames: Frame[], signal: Signal): number {
  const outlierCount = Math.floor(OUTLIER_SHARE * frames.length);
  return getRange(
    sortBy(frames, [signal]).slice(outlierCount, frames.length - outlierCount),
    signal,
  );
}

export function getDurationSec(frames: Frame[]): number {
  return getLastFrame(frames).timeSec - getFirstFrame(frames).timeSec;
}

/** The maximal runs of consecutive items that satisfy predicate. */
export function findRuns<Item>(items: Item[], predicate: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (predicate(item)) runs.at(-1)?.push(item);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Like sliceFrames, extended before from by lookback times the duration between the two. */
export function sliceWithLeadIn(
  frames: Frame[],
  from: Frame,
  to: Frame,
  lookback: number,
): Frame[] {
  const firstIndex = from.index - lookback * (to.index - from.index);
  return frames.filter(({ index }) => index >= firstIndex && index <= to.index);
}

/** Like sliceFrames, extended after to by lookahead times the duration between the two. */
export function sliceWithLeadOut(
  frames: Frame[],
  from: Frame,
  to: Frame,
  lookahead: number,
): Frame[] {
  const lastIndex = to.index + lookahead * (to.index - from.index);
  return frames.filter(({ index }) => index >= from.index && index <= lastIndex);
}

/** The rate of getChange per frame, over a window that scales with frames to suit slow motion. */
export function createSpeedSignal(
  frames: Frame[],
  getChange: (from: Frame, to: Frame) => number,
): Signal {
  const radius = Math.max(1, Math.round(frames.length / 20));
  return (frame) => {
    const offset = frames.indexOf(frame);
    const from = frames[offset - radius] ?? getFirstFrame(frames);
    const to = frames[offset + radius] ?? getLastFrame(frames);
    return getChange(from, to) / Math.max(1, to.index - from.index);
  };
}
