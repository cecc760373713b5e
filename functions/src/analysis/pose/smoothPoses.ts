import { range, sumBy } from 'es-toolkit';
import type { Pose } from '../poseTrack';
import { getBodyLength, getDistance, getJoint, interpolatePose } from './geometry';

const TIME_SIGMA_SEC = 0.05;
const DISTANCE_SIGMA_BODY_LENGTHS = 0.05;

/** In body lengths per second (about 6 m/s). No joint reverses at this speed within one frame. */
const MIN_SPIKE_SPEED = 4.5;
const MIN_SPIKE_BODY_LENGTHS = 0.15;

function getGaussianWeight(value: number, sigma: number): number {
  return Math.exp(-0.5 * (value / sigma) ** 2);
}

/** Replaces a joint that jumps away for one frame, and then returns, by its neighbours' midpoint. */
export function removeSpikes(poses: Pose[], fps: number): Pose[] {
  return poses.map((pose, index) => {
    const before = poses[index - 1];
    const after = poses[index + 1];
    if (!before || !after) return pose;

    const minJump =
      getBodyLength(pose.keypoints) * Math.max(MIN_SPIKE_SPEED / fps, MIN_SPIKE_BODY_LENGTHS);
    const midway = interpolatePose(before, after, 0.5);
    const sources = pose.keypoints.map((point, joint) => {
      const start = getJoint(before.keypoints, joint);
      const end = getJoint(after.keypoints, joint);
      const jump = Math.min(getDistance(start, point), getDistance(point, end));
      return jump > Math.max(minJump, 2 * getDistance(start, end)) ? midway : pose;
    });
    return {
      keypoints: sources.map((source, joint) => getJoint(source.keypoints, joint)),
      worldPoints: sources.map((source, joint) => getJoint(source.worldPoints, joint)),
    };
  });
}

/**
 * A bilateral filter over time. The window is symmetric, so it adds no lag. A neighbour's weight
 * falls with its distance, so jitter is averaged while a fast joint keeps its speed and its reach.
 */
export function smoothPoses(poses: Pose[], fps: number): Pose[] {
  const maxRadius = Math.round(2 * TIME_SIGMA_SEC * fps);
  return poses.map((pose, index) => {
    const radius = Math.min(maxRadius, index, poses.length - 1 - index);
    const distanceSigma = getBodyLength(pose.keypoints) * DISTANCE_SIGMA_BODY_LENGTHS;

    const joints = pose.keypoints.map((center, joint) => {
      const samples = range(-radius, radius + 1).map((offset) => {
        const neighbor = poses[index + offset] ?? pose;
        const keypoint = getJoint(neighbor.keypoints, joint);
        const weight =
          getGaussianWeight(offset / fps, TIME_SIGMA_SEC) *
          getGaussianWeight(getDistance(keypoint, center), distanceSigma);
        return { keypoint, worldPoint: getJoint(neighbor.worldPoints, joint), weight };
      });
      const getAverage = (getValue: (sample: (typeof samples)[number]) => number): number =>
        sumBy(samples, (sample) => getValue(sample) * sample.weight) /
        sumBy(samples, ({ weight }) => weight);
      return {
        keypoint: {
          x: getAverage(({ keypoint }) => keypoint.x),
          y: getAverage(({ keypoint }) => keypoint.y),
          confidence: getAverage(({ keypoint }) => keypoint.confidence),
        },
        worldPoint: {
          x: getAverage(({ worldPoint }) => worldPoint.x),
          y: getAverage(({ worldPoint }) => worldPoint.y),
          z: getAverage(({ worldPoint }) => worldPoint.z),
        },
      };
    });
    return {
      keypoints: joints.map(({ keypoint }) => keypoint),
      worldPoints: joints.map(({ worldPoint }) => worldPoint),
    };
  });
}
