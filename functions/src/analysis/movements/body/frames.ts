import { MIN_KEYPOINT_CONFIDENCE } from '@clubform/domain/keypoints';
import { median, sumBy } from 'es-toolkit';
import type { Pose, PoseTrack } from '../../poseTrack';
import { createSkeleton, SIDES, type JointName, type Skeleton } from './skeleton';
import { getDistance, getMidpoint, subtractVectors, toDegrees, type Vector } from './vector';

/** The athlete in one video frame. */
export interface Frame {
  index: number;
  timeSec: number;
  /** Pixels with z = 0. Shows travel across the picture, but foreshortens limbs. */
  image: Skeleton;
  /** The model's 3D estimate, in metres from the mid-hip. */
  world: Skeleton;
  /** 0 facing the camera, 90 facing right. Unwrapped, so it is continuous within a segment. */
  yawDegrees: number;
  /** Indexed by JOINT. */
  confidences: number[];
}

/** A longer loss of the track ends a segment. */
const MAX_GAP_SEC = 0.4;
const SCALE_WINDOW_RADIUS_SEC = 0.3;
const YAW_WINDOW_RADIUS_SEC = 0.07;

const SCALE_BONES: [JointName, JointName][] = [
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
];

function sumProjectedBoneLengths(skeleton: Skeleton): number {
  const project = (point: Vector): Vector => ({ ...point, z: 0 });
  return sumBy(SIDES, (side) =>
    sumBy(SCALE_BONES, ([from, to]) =>
      getDistance(project(skeleton[side][from]), project(skeleton[side][to])),
    ),
  );
}

function getYawDegrees({ left, right }: Skeleton, previousYawDegrees: number): number {
  const leftward = subtractVectors(
    getMidpoint(left.hip, left.shoulder),
    getMidpoint(right.hip, right.shoulder),
  );
  const yawDegrees = toDegrees(Math.atan2(leftward.z, leftward.x));
  return yawDegrees + 360 * Math.round((previousYawDegrees - yawDegrees) / 360);
}

function createFrame(pose: Pose, index: number, fps: number, previous: Frame | undefined): Frame {
  const image = createSkeleton(
    pose.keypoints.map(({ x, y }) => ({ x, y: -y, z: 0 })),
    0,
  );
  const world = createSkeleton(
    pose.worldPoints.map(({ x, y, z }) => ({ x, y: -y, z })),
    0,
  );
  // Both projections are foreshortened alike, so their ratio is pixels per metre in any posture.
  const pixelsPerMetre = sumProjectedBoneLengths(image) / sumProjectedBoneLengths(world);
  const torsoMetres = getDistance(world.center.shoulder, world.center.hip);
  return {
    index,
    timeSec: index / fps,
    image: { ...image, torsoLength: torsoMetres * pixelsPerMetre },
    world: { ...world, torsoLength: torsoMetres },
    yawDegrees: getYawDegrees(world, previous?.yawDegrees ?? 0),
    confidences: pose.keypoints.map(({ confidence }) => confidence),
  };
}

function getLocalMedian(values: number[], offset: number, radius: number): number {
  return median(values.slice(Math.max(0, offset - radius), offset + radius + 1));
}

/** Steadies the scale, and removes single frames in which the model turns the athlete around. */
function smoothFrames(frames: Frame[], fps: number): Frame[] {
  const yaws = frames.map(({ yawDegrees }) => yawDegrees);
  const torsoMetres = median(frames.map(({ world }) => world.torsoLength));
  const scales = frames.map(({ image, world }) => image.torsoLength / world.torsoLength);
  return frames.map((frame, offset) => {
    const pixelsPerMetre = getLocalMedian(scales, offset, Math.ceil(SCALE_WINDOW_RADIUS_SEC * fps));
    return {
      ...frame,
      yawDegrees: getLocalMedian(yaws, offset, Math.round(YAW_WINDOW_RADIUS_SEC * fps)),
      image: { ...frame.image, torsoLength: torsoMetres * pixelsPerMetre },
      world: { ...frame.world, torsoLength: torsoMetres },
    };
  });
}

/** Splits the track at scene cuts and long gaps, so that no repetition spans one. */
export function createSegments(track: PoseTrack): Frame[][] {
  const segments: Frame[][] = [];
  track.poses.forEach((pose, index) => {
    const previous = segments.at(-1)?.at(-1);
    const frame = pose && createFrame(pose, index, track.fps, previous);
    if (!frame || !Number.isFinite(frame.image.torsoLength) || frame.image.torsoLength === 0)
      return;
    const isContinuous =
      previous !== undefined &&
      frame.timeSec - previous.timeSec <= MAX_GAP_SEC + 1 / track.fps &&
      !track.sceneCutFrameIndexes.some((cut) => cut > previous.index && cut <= index);
    if (isContinuous) segments.at(-1)?.push(frame);
    else segments.push([frame]);
  });
  return segments.map((frames) => smoothFrames(frames, track.fps));
}

export function areJointsVisible(frame: Frame, joints: number[]): boolean {
  return joints.every((joint) => (frame.confidences[joint] ?? 0) >= MIN_KEYPOINT_CONFIDENCE);
}
