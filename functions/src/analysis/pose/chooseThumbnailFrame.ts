import { maxBy, meanBy, range } from 'es-toolkit';
import type { Pose } from '../poseTrack';

/** The confidence that a frame at either end of the clip gives up against the middle one. */
const EDGE_PENALTY = 0.3;

/** A frame near the middle of the clip in which the whole athlete is visible. */
export function chooseThumbnailFrame(poses: (Pose | null)[]): number {
  function getScore(index: number): number {
    const pose = poses[index];
    const confidence = pose ? meanBy(pose.keypoints, (keypoint) => keypoint.confidence) : 0;
    return confidence - EDGE_PENALTY * Math.abs((2 * index) / poses.length - 1);
  }
  return maxBy(range(poses.length), getScore) ?? 0;
}
