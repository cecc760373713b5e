import type { NormalizedPose } from '@clubform/domain/keypoints';
import { range } from 'es-toolkit';
import { resolveClipOptions, type ClipOptions } from './clipOptions';
import { FACE_POINTS } from './drawPerson';
import { transformPoint, type Point } from './geometry';
import { computeSceneLayout, getKeyEventFrameIndex, poseAthlete, poseSecondPerson } from './scene';

const PAIRED_JOINTS = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

/** Keeps a timeSec of exactly frameIndex / fps in that frame despite floating-point rounding. */
const FRAME_EPSILON = 1e-6;

/** The 17 joints as drawn in the frame shown at timeSec. The right side faces the camera. */
export function getTruePose(
  options: ClipOptions,
  timeSec: number,
  person: 'athlete' | 'secondPerson' = 'athlete',
): NormalizedPose {
  const spec = resolveClipOptions(options);
  const layout = computeSceneLayout(spec);
  const frameIndex = Math.floor(timeSec * spec.fps + FRAME_EPSILON);
  const body = (person === 'athlete' ? poseAthlete : poseSecondPerson)(spec, frameIndex);

  const { nose, eye, ear } = FACE_POINTS;
  const points: Point[] = [
    ...[nose, eye, eye, ear, ear].map((point) =>
      transformPoint(body.near.shoulder, -body.headLean, point),
    ),
    ...PAIRED_JOINTS.flatMap((joint) => [body.far[joint], body.near[joint]]),
  ];
  const { origin, scale } = layout[person];
  return points.map(({ x, y }) => [
    (origin.x + x * scale) / layout.width,
    (origin.y + y * scale) / layout.height,
    1,
  ]);
}

/** Seconds at the bottom of each squat, lunge or push-up, the apex of a jump or a shot's release. */
export function getKeyEventTimes(options: ClipOptions): number[] {
  const spec = resolveClipOptions(options);
  return range(spec.repetitionCount).map((index) => getKeyEventFrameIndex(spec, index) / spec.fps);
}

export function getFrameSize(options: ClipOptions): { width: number; height: number } {
  const { width, height } = computeSceneLayout(resolveClipOptions(options));
  return { width, height };
}
