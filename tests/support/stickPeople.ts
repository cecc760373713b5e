import { range } from 'es-toolkit';
import type { Person } from '../../functions/src/analysis/pose/detectPeople';
import type { Pose } from '../../functions/src/analysis/poseTrack';
import type { Frame } from '../../functions/src/analysis/transcode/readFrames';

/** The left joint of each pair from the eyes to the ankles, in body lengths from the mid-hip. */
const LEFT_JOINTS = [
  [0.02, -0.55],
  [0.05, -0.53],
  [0.12, -0.4],
  [0.2, -0.2],
  [0.25, 0],
  [0.08, 0],
  [0.08, 0.3],
  [0.08, 0.6],
];

export const RED = [0.8, 0.1, 0.1];
export const BLUE = [0.1, 0.1, 0.8];

interface StickPerson {
  /** Of the mid-hip, in pixels. */
  x?: number;
  y?: number;
  bodyLength?: number;
  color?: number[];
}

/** A person who stands facing the camera. */
export function createPose({ x = 640, y = 360, bodyLength = 200 }: StickPerson = {}): Pose {
  const offsets = [
    [0, -0.5],
    ...LEFT_JOINTS.flatMap(([dx, dy]) => [
      [dx, dy],
      [-dx, dy],
    ]),
  ];
  return {
    keypoints: offsets.map(([dx, dy]) => ({
      x: x + dx * bodyLength,
      y: y + dy * bodyLength,
      confidence: 1,
    })),
    worldPoints: offsets.map(([dx, dy]) => ({ x: dx, y: dy, z: 0 })),
  };
}

export function createPerson(options: StickPerson = {}): Person {
  const { x = 640, y = 360, bodyLength = 200, color = RED } = options;
  return {
    score: 0.9,
    box: {
      x: x - 0.3 * bodyLength,
      y: y - 0.6 * bodyLength,
      width: 0.6 * bodyLength,
      height: 1.2 * bodyLength,
    },
    keypoints: createPose(options).keypoints,
    appearance: [...color, ...color, ...color],
  };
}

/** A grey frame whose luma, 16 to 235, is given per pixel. */
export function createFrame(index: number, getLuma = (_x: number, _y: number) => 128): Frame {
  const size = 64;
  const pixels = new Uint8Array(size * size * 1.5).fill(128);
  pixels.set(range(size * size).map((offset) => getLuma(offset % size, Math.floor(offset / size))));
  return { index, width: size, height: size, pixels };
}
