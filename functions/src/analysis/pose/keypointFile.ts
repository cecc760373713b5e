import { JOINT_COUNT, type KeypointFile, type NormalizedPose } from '@clubform/domain/keypoints';
import { clamp, range, round } from 'es-toolkit';
import type { PoseTrack } from '../poseTrack';

const ABSENT_POSE: NormalizedPose = range(JOINT_COUNT).map(() => [0, 0, 0]);

export function createKeypointFile({ poses, fps, width, height }: PoseTrack): KeypointFile {
  return {
    fps,
    frames: poses.map((pose, index) => ({
      t: round(index / fps, 4),
      pts:
        pose?.keypoints.map(({ x, y, confidence }) => [
          round(clamp(x / width, 0, 1), 4),
          round(clamp(y / height, 0, 1), 4),
          round(confidence, 2),
        ]) ?? ABSENT_POSE,
    })),
  };
}
