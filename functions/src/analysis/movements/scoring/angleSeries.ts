import type { AngleSeries } from '@clubform/domain/documents/analysis';
import { minBy, range } from 'es-toolkit';
import type { PoseTrack } from '../../poseTrack';
import type { Frame } from '../body/frames';
import type { MovementDefinition, Repetition } from '../definition';
import { readMetric } from '../measures/measure';

/** Bounds the size of the analysis document. */
export const MAX_ANGLE_SAMPLE_COUNT = 900;

function getFrameDistance({ events }: Repetition, index: number): number {
  return Math.max(events.start.index - index, index - events.end.index);
}

/** Each sample uses the perspective of the nearest repetition, as that repetition's findings do. */
export function createAngleSeries(
  definition: MovementDefinition,
  track: PoseTrack,
  frames: Frame[],
  repetitions: Repetition[],
): AngleSeries[] {
  const step = Math.ceil(track.poses.length / MAX_ANGLE_SAMPLE_COUNT);
  const framesByIndex = new Map(frames.map((frame) => [frame.index, frame]));
  const samples = range(0, track.poses.length, step).map((index) => ({
    frame: framesByIndex.get(index),
    perspective: minBy(repetitions, (repetition) => getFrameDistance(repetition, index)),
  }));

  return Object.entries(definition.chartedAngles)
    .map(([name, metric]) => ({
      name,
      sample_rate_hz: track.fps / step,
      degrees: samples.map(({ frame, perspective }) => {
        const reading = frame && perspective && readMetric(metric, frame, perspective);
        return reading ? Math.round(reading.value) : null;
      }),
    }))
    .filter(({ degrees }) => degrees.some((value) => value !== null));
}
