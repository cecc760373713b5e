// Factories for Checkpoint.measure. Each returns null when the joints are not visible.
import { maxBy, median, minBy, sortBy } from 'es-toolkit';
import { areJointsVisible, type Frame } from '../body/frames';
import { getFirstFrame, getFramesAround, getLastFrame, sliceFrames } from '../body/frameSearch';
import { getCameraSide } from '../body/posture';
import type { Events, Metric, Perspective, Reading, Repetition } from '../definition';

type EventName<Event extends string> = NoInfer<Event> | 'start' | 'end';
export type Measure<Event extends string> = (
  repetition: Repetition<Event>,
  repetitions: Repetition<Event>[],
) => Reading | null;

/** One frame on either side at 30 fps. */
const EVENT_RADIUS_SEC = 0.04;
/** Two frames on either side at 30 fps, in which a striking arm turns by about 60 degrees. */
const IMPACT_RADIUS_SEC = 0.07;
const MIN_RHYTHM_REPETITION_COUNT = 4;
/** With fewer frames in a phase, one frame of error changes a duration ratio by over 20%. */
const MIN_PHASE_FRAME_COUNT = 5;

export function readMetric(metric: Metric, frame: Frame, perspective: Perspective): Reading | null {
  const joints = metric.getJoints(perspective.side);
  if (!areJointsVisible(frame, joints)) return null;
  const value = metric.compute(frame, perspective);
  return Number.isFinite(value) ? { value, frame, joints, reliability: 1 } : null;
}

/**
 * The extreme may be among the frames in which the joints are hidden. Reliability therefore falls
 * linearly to 0 as their share rises to half, and from there the result is empty.
 */
function readFrames(metric: Metric, frames: Frame[], perspective: Perspective): Reading[] {
  const readings = frames.flatMap((frame) => readMetric(metric, frame, perspective) ?? []);
  const reliability = (2 * readings.length) / frames.length - 1;
  return reliability > 0 ? readings.map((reading) => ({ ...reading, reliability })) : [];
}

function readBetween<Event extends string>(
  metric: Metric,
  repetition: Repetition<Event>,
  from: EventName<Event>,
  to: EventName<Event>,
): Reading[] {
  const [first, last] = [repetition.events[from], repetition.events[to]];
  return first && last
    ? readFrames(metric, sliceFrames(repetition.frames, first, last), repetition)
    : [];
}

function readAround<Event extends string>(
  metric: Metric,
  repetition: Repetition<Event>,
  event: EventName<Event>,
  radiusSec: number,
): Reading[] {
  const center = repetition.events[event];
  return center
    ? readFrames(metric, getFramesAround(repetition.frames, center, radiusSec), repetition)
    : [];
}

export function getMedianReading<Item extends Reading>(readings: Item[]): Item | null {
  return sortBy(readings, [({ value }) => value])[Math.floor(readings.length / 2)] ?? null;
}

function getMaxReading(readings: Reading[]): Reading | null {
  return maxBy(readings, ({ value }) => value) ?? null;
}

function getMinReading(readings: Reading[]): Reading | null {
  return minBy(readings, ({ value }) => value) ?? null;
}

export function measureAt<Event extends string>(
  metric: Metric,
  event: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMedianReading(readAround(metric, repetition, event, EVENT_RADIUS_SEC));
}

export function measureMaxNear<Event extends string>(
  metric: Metric,
  event: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMaxReading(readAround(metric, repetition, event, IMPACT_RADIUS_SEC));
}

export function measureMinNear<Event extends string>(
  metric: Metric,
  event: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMinReading(readAround(metric, repetition, event, IMPACT_RADIUS_SEC));
}

export function measureMax<Event extends string>(
  metric: Metric,
  from: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMaxReading(readBetween(metric, repetition, from, to));
}

export function measureMin<Event extends string>(
  metric: Metric,
  from: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMinReading(readBetween(metric, repetition, from, to));
}

export function measureMedian<Event extends string>(
  metric: Metric,
  from: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return (repetition) => getMedianReading(readBetween(metric, repetition, from, to));
}

/** The maximum minus the minimum, shown at the maximum. */
export function measureRange<Event extends string>(
  metric: Metric,
  from: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return (repetition) => {
    const readings = readBetween(metric, repetition, from, to);
    const [min, max] = [getMinReading(readings), getMaxReading(readings)];
    return min && max && { ...max, value: max.value - min.value };
  };
}

/** The value at to minus the value at from, shown at to. */
export function measureChange<Event extends string>(
  metric: Metric,
  from: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return (repetition, repetitions) => {
    const first = measureAt<Event>(metric, from)(repetition, repetitions);
    const last = measureAt<Event>(metric, to)(repetition, repetitions);
    return (
      first &&
      last && {
        ...last,
        value: last.value - first.value,
        reliability: Math.min(first.reliability, last.reliability),
      }
    );
  };
}

/** Measures the limb nearer the camera at event: the far one is hidden, and has twice the error. */
export function measureCameraSide<Event extends string>(
  measure: Measure<NoInfer<Event>>,
  event: EventName<Event>,
): Measure<Event> {
  return (repetition, repetitions) => {
    const frame = repetition.events[event];
    return frame && measure({ ...repetition, side: getCameraSide(frame) }, repetitions);
  };
}

/** The duration between from and via, over the duration between via and to. */
export function measureDurationRatio<Event extends string>(
  from: EventName<Event>,
  via: EventName<Event>,
  to: EventName<Event>,
): Measure<Event> {
  return ({ frames, events }) => {
    const [first, middle, last] = [events[from], events[via], events[to]];
    if (!first || !middle || !last) return null;
    const isCutOff = first === getFirstFrame(frames) || last === getLastFrame(frames);
    const firstFrameCount = middle.index - first.index;
    const lastFrameCount = last.index - middle.index;
    if (isCutOff || Math.min(firstFrameCount, lastFrameCount) < MIN_PHASE_FRAME_COUNT) return null;
    return { value: firstFrameCount / lastFrameCount, frame: middle, joints: [], reliability: 1 };
  };
}

/** How far a quantity of this repetition is from its median over all repetitions, in percent. */
export function measureDeviation<Event extends string>(
  getQuantity: (repetition: Repetition<NoInfer<Event>>) => number,
  event: EventName<Event>,
): Measure<Event> {
  return (repetition, repetitions) => {
    const frame = repetition.events[event];
    if (!frame || repetitions.length < MIN_RHYTHM_REPETITION_COUNT) return null;
    const value =
      100 * Math.abs(getQuantity(repetition) / median(repetitions.map(getQuantity)) - 1);
    return Number.isFinite(value) ? { value, frame, joints: [], reliability: 1 } : null;
  };
}

export function getRepetitionDurationSec({ events }: { events: Events<never> }): number {
  return events.end.timeSec - events.start.timeSec;
}
