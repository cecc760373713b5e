import { JOINT } from '@clubform/domain/keypoints';
import type { Keypoint, Pose } from '../poseTrack';

export interface Point {
  x: number;
  y: number;
}

/** x and y are the top left corner. */
export interface Box extends Point {
  width: number;
  height: number;
}

/** Shoulders to ankles. */
export const BODY_JOINTS = Object.values(JOINT).filter((joint) => joint >= JOINT.leftShoulder);

export function getJoint<Value>(points: Value[], joint: number): Value {
  const point = points[joint];
  if (!point)
    throw new RangeError(`joint ${joint} is out of range: expected 0 to ${points.length - 1}`);
  return point;
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}

export function getMidpoint(points: Point[], jointA: number, jointB: number): Point {
  return interpolatePoint(getJoint(points, jointA), getJoint(points, jointB), 0.5);
}

export function getMidHip(points: Point[]): Point {
  return getMidpoint(points, JOINT.leftHip, JOINT.rightHip);
}

export function getMidShoulder(points: Point[]): Point {
  return getMidpoint(points, JOINT.leftShoulder, JOINT.rightShoulder);
}

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The share of box's area that lies inside other. */
export function getOverlap(box: Box, other: Box): number {
  const width = Math.min(box.x + box.width, other.x + other.width) - Math.max(box.x, other.x);
  const height = Math.min(box.y + box.height, other.y + other.height) - Math.max(box.y, other.y);
  return (Math.max(0, width) * Math.max(0, height)) / (box.width * box.height);
}

/**
 * Torso plus the longer leg, in pixels: the unit of this directory's distance thresholds. It is
 * about 1.35 m, and unlike a box or the torso alone it changes little with posture.
 */
export function getBodyLength(points: Point[]): number {
  const getLength = (from: number, to: number): number =>
    getDistance(getJoint(points, from), getJoint(points, to));
  const legLength = Math.max(
    getLength(JOINT.leftHip, JOINT.leftKnee) + getLength(JOINT.leftKnee, JOINT.leftAnkle),
    getLength(JOINT.rightHip, JOINT.rightKnee) + getLength(JOINT.rightKnee, JOINT.rightAnkle),
  );
  return Math.max(1, getDistance(getMidShoulder(points), getMidHip(points)) + legLength);
}

export function interpolatePose(start: Pose, end: Pose, fraction: number): Pose {
  return {
    keypoints: start.keypoints.map((from, joint): Keypoint => {
      const to = getJoint(end.keypoints, joint);
      const confidence = interpolateNumber(from.confidence, to.confidence, fraction);
      return { ...interpolatePoint(from, to, fraction), confidence };
    }),
    worldPoints: start.worldPoints.map((from, joint) => {
      const to = getJoint(end.worldPoints, joint);
      return {
        ...interpolatePoint(from, to, fraction),
        z: interpolateNumber(from.z, to.z, fraction),
      };
    }),
  };
}
