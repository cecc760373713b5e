import { JOINT, MIN_KEYPOINT_CONFIDENCE, type NormalizedPose } from '@clubform/domain/keypoints';
import type { Point, Rect } from './videoLayout';

/** Indexed by JOINT; null for a low-confidence joint. */
export type ProjectedPose = (Point | null)[];

/** The five face points are left unconnected, so that they do not hide the face. */
const BONES: [number, number][] = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftShoulder, JOINT.leftElbow],
  [JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.rightShoulder, JOINT.rightElbow],
  [JOINT.rightElbow, JOINT.rightWrist],
  [JOINT.leftShoulder, JOINT.leftHip],
  [JOINT.rightShoulder, JOINT.rightHip],
  [JOINT.leftHip, JOINT.rightHip],
  [JOINT.leftHip, JOINT.leftKnee],
  [JOINT.leftKnee, JOINT.leftAnkle],
  [JOINT.rightHip, JOINT.rightKnee],
  [JOINT.rightKnee, JOINT.rightAnkle],
];

export function projectPose(pose: NormalizedPose, videoRect: Rect): ProjectedPose {
  return pose.map(([x, y, confidence]) =>
    confidence < MIN_KEYPOINT_CONFIDENCE
      ? null
      : { x: videoRect.x + x * videoRect.width, y: videoRect.y + y * videoRect.height },
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createPolylinePath(points: Point[]): string {
  return points.length < 2 ? '' : `M${points.map(formatPoint).join('L')}`;
}

/** One path for all bones, so that a frame updates a few SVG nodes instead of 33. */
export function createBonePath(pose: ProjectedPose): string {
  return BONES.map(([fromJoint, toJoint]) => {
    const [from, to] = [pose[fromJoint], pose[toJoint]];
    return from && to ? createPolylinePath([from, to]) : '';
  }).join('');
}

/** A near-zero-length segment per point, which a round line cap draws as a dot. */
export function createDotPath(points: (Point | null)[]): string {
  return points.map((point) => (point ? `M${formatPoint(point)}h.01` : '')).join('');
}
