import type { Frame } from '../body/frames';
import {
  getFirstFrame,
  getLastFrame,
  getMiddleFrame,
  findMinFrame,
  sliceFrames,
  type Signal,
} from '../body/frameSearch';

export interface Peak {
  apex: Frame;
  /** The middle of the plateau around apex; steadier than apex when the position is held. */
  center: Frame;
  plateauStart: Frame;
  plateauEnd: Frame;
  /** Where the rise begins and the fall ends, without the idle time on either side. */
  start: Frame;
  end: Frame;
  /** The minima between this peak and its neighbours, or the segment's ends. */
  troughBefore: Frame;
  troughAfter: Frame;
  rise: number;
  fall: number;
}

/** The share of a rise or fall that counts as still being at its trough or apex. */
const PLATEAU_SHARE = 0.1;

/** Maxima that are separated from each other by a fall and a rise of at least minProminence. */
function findApexes(frames: Frame[], signal: Signal, minProminence: number): Frame[] {
  const apexes: Frame[] = [];
  let apex: Frame | null = getFirstFrame(frames);
  let troughValue = Infinity;
  for (const frame of frames) {
    const value = signal(frame);
    if (apex === null) {
      troughValue = Math.min(troughValue, value);
      if (value - troughValue >= minProminence) apex = frame;
    } else if (value > signal(apex)) {
      apex = frame;
    } else if (signal(apex) - value >= minProminence) {
      apexes.push(apex);
      apex = null;
      troughValue = value;
    }
  }
  return apex ? [...apexes, apex] : apexes;
}

function describePeak(before: Frame[], after: Frame[], signal: Signal): Peak {
  const apex = getFirstFrame(after);
  const troughBefore = findMinFrame(before, signal);
  const troughAfter = findMinFrame(after, signal);
  const rise = signal(apex) - signal(troughBefore);
  const fall = signal(apex) - signal(troughAfter);
  const start =
    before.findLast((frame) => signal(frame) <= signal(troughBefore) + PLATEAU_SHARE * rise) ??
    troughBefore;
  const end =
    after.find((frame) => signal(frame) <= signal(troughAfter) + PLATEAU_SHARE * fall) ??
    troughAfter;
  const plateau = sliceFrames([...before, ...after.slice(1)], start, end).filter(
    (frame) => signal(frame) >= signal(apex) - PLATEAU_SHARE * Math.max(rise, fall),
  );
  return {
    apex,
    center: getMiddleFrame(plateau),
    plateauStart: getFirstFrame(plateau),
    plateauEnd: getLastFrame(plateau),
    start,
    end,
    troughBefore,
    troughAfter,
    rise,
    fall,
  };
}

/**
 * Finds peaks by amplitude alone, so the result does not depend on playback speed. The first peak
 * may lack its rise and the last its fall.
 */
export function findOpenPeaks(frames: Frame[], signal: Signal, minProminence: number): Peak[] {
  const apexes = findApexes(frames, signal, minProminence);
  return apexes
    .map((apex, index) =>
      describePeak(
        sliceFrames(frames, apexes[index - 1] ?? getFirstFrame(frames), apex),
        sliceFrames(frames, apex, apexes[index + 1] ?? getLastFrame(frames)),
        signal,
      ),
    )
    .filter(({ rise, fall }) => Math.max(rise, fall) >= minProminence);
}

/** The peaks that both rise and fall by minProminence. */
export function findPeaks(frames: Frame[], signal: Signal, minProminence: number): Peak[] {
  return findOpenPeaks(frames, signal, minProminence).filter(
    ({ rise, fall }) => Math.min(rise, fall) >= minProminence,
  );
}

/** The trough that ends the peak, or the one before it when the segment ends during the fall. */
export function getRestFrame(frames: Frame[], peak: Peak): Frame {
  return peak.troughAfter === getLastFrame(frames) && peak.fall < peak.rise
    ? peak.troughBefore
    : peak.troughAfter;
}
