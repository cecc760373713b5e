import { range, sumBy } from 'es-toolkit';
import type { Pose, PoseTrack } from '../../../functions/src/analysis/poseTrack';
import {
  cos,
  interpolatePosture,
  poseFigure,
  sin,
  STANDING,
  swapLimbs,
  type Point,
  type Posture,
} from './figure';

/** sec is the time taken to reach the posture from the keyframe before. */
type Keyframe = Posture & { sec: number };

/** Changes by keyframe name; "all" applies to every keyframe. */
export type KeyframeChanges = Record<string, Partial<Keyframe>>;

export interface Motion {
  /** One repetition. Each keyframe inherits from the one before it, and the first from STANDING. */
  keyframes: KeyframeChanges;
  repetitionCount: number;
  /** Every second repetition swaps the limbs. */
  isAlternating?: boolean;
  /** Changes that cause a fault, by "<checkpoint id>.<tooLow or tooHigh>". */
  faults: Record<string, KeyframeChanges>;
}

export interface TrackOptions {
  /** 0 is the view from the target, 90 from the athlete's right and 180 from behind. */
  cameraDegrees?: number;
  fps?: number;
  /** 4 plays the motion four times slower. */
  slowdown?: number;
  isLeftHanded?: boolean;
  changes?: KeyframeChanges;
  /** 1-based numbers of the repetitions that changes apply to. Default: all. */
  changedRepetitions?: number[];
}

const WIDTH = 720;
const HEIGHT = 1280;
const PIXELS_PER_METRE = 330;
const FLOOR_Y = 1180;

function resolveKeyframes(motion: Motion, changes: KeyframeChanges): Keyframe[] {
  let inherited: Keyframe = { ...STANDING, sec: 0 };
  return Object.entries(motion.keyframes).map(([name, keyframe]) => {
    inherited = { ...inherited, ...keyframe };
    return { ...inherited, ...changes.all, ...changes[name] };
  });
}

function getPostureAt(keyframes: Keyframe[], timeSec: number): Posture {
  let remainingSec = timeSec;
  for (const [index, keyframe] of keyframes.entries()) {
    if (remainingSec < keyframe.sec) {
      const easedShare = (1 - cos((180 * remainingSec) / keyframe.sec)) / 2;
      return interpolatePosture(keyframes[index - 1] ?? keyframe, keyframe, easedShare);
    }
    remainingSec -= keyframe.sec;
  }
  return keyframes.at(-1)!;
}

/** Left joints have odd indexes, each followed by its right counterpart. */
function mirrorPoints(points: Point[]): Point[] {
  return points.map((_, index) => {
    const [forward, left, up] = points[index === 0 ? 0 : index + (index % 2 === 1 ? 1 : -1)]!;
    return [forward, -left, up];
  });
}

function projectPoints(points: Point[], cameraDegrees: number): Pose {
  const rotated = points.map(([forward, left, up]) => ({
    x: forward * sin(cameraDegrees) + left * cos(cameraDegrees),
    y: -up,
    z: left * sin(cameraDegrees) - forward * cos(cameraDegrees),
  }));
  const getMidHip = (axis: 'x' | 'y' | 'z') => (rotated[11]![axis] + rotated[12]![axis]) / 2;
  return {
    keypoints: rotated.map(({ x, y }) => ({
      x: WIDTH / 2 + x * PIXELS_PER_METRE,
      y: FLOOR_Y + y * PIXELS_PER_METRE,
      confidence: 0.9,
    })),
    worldPoints: rotated.map(({ x, y, z }) => ({
      x: x - getMidHip('x'),
      y: y - getMidHip('y'),
      z: z - getMidHip('z'),
    })),
  };
}

/** Renders motion as an exact orthographic track. */
export function generateTrack(motion: Motion, options: TrackOptions = {}): PoseTrack {
  const { cameraDegrees = 90, fps = 30, slowdown = 1, changes = {}, changedRepetitions } = options;
  const keyframes = range(1, motion.repetitionCount + 1).flatMap((number) =>
    resolveKeyframes(motion, (changedRepetitions?.includes(number) ?? true) ? changes : {}).map(
      (keyframe) =>
        motion.isAlternating && number % 2 === 0
          ? { ...keyframe, ...swapLimbs(keyframe) }
          : keyframe,
    ),
  );
  const frameCount = Math.round(sumBy(keyframes, ({ sec }) => sec) * slowdown * fps);
  const poses = range(frameCount).map((index) => {
    const points = poseFigure(getPostureAt(keyframes, index / fps / slowdown));
    return projectPoints(options.isLeftHanded ? mirrorPoints(points) : points, cameraDegrees);
  });
  return { fps, width: WIDTH, height: HEIGHT, poses, sceneCutFrameIndexes: [] };
}

export function hideJoints(track: PoseTrack, joints: number[]): PoseTrack {
  const poses = track.poses.map(
    (pose) =>
      pose && {
        ...pose,
        keypoints: pose.keypoints.map((keypoint, joint) =>
          joints.includes(joint) ? { ...keypoint, confidence: 0.1 } : keypoint,
        ),
      },
  );
  return { ...track, poses };
}
