import { range } from 'es-toolkit';
import type { Pose, PoseTrack } from '../poseTrack';
import { interpolatePose } from './geometry';
import { getPoseDistance } from './poseDistance';
import { repairSwaps } from './repairSwaps';
import { removeSpikes, smoothPoses } from './smoothPoses';

const MAX_FILLED_GAP_SEC = 0.2;

/** In body lengths. Poses farther apart than this are not joined into one run. */
const MAX_STEP = 1;

/** The model sees people in coats and shadows, but not for long. */
const MIN_RUN_DURATION_SEC = 0.5;

/** Consecutive frames of one shot that all have a pose. */
interface Run {
  startIndex: number;
  poses: Pose[];
}

/** Splits the track at cuts, long gaps and jumps, and fills the short gaps. */
function findRuns({ poses, fps, sceneCutFrameIndexes }: PoseTrack): Run[] {
  const runs: Run[] = [];
  let run: Run | null = null;
  for (const [index, pose] of poses.entries()) {
    if (sceneCutFrameIndexes.includes(index)) run = null;
    if (!pose) continue;

    const previous = run?.poses.at(-1);
    const gapLength = run ? index - run.startIndex - run.poses.length : Infinity;
    const isContinuation =
      previous &&
      gapLength <= MAX_FILLED_GAP_SEC * fps &&
      getPoseDistance(previous.keypoints, pose.keypoints) <= MAX_STEP;
    if (run && isContinuation) {
      const fractions = range(1, gapLength + 1).map((step) => step / (gapLength + 1));
      run.poses.push(
        ...fractions.map((fraction) => interpolatePose(previous, pose, fraction)),
        pose,
      );
    } else {
      run = { startIndex: index, poses: [pose] };
      runs.push(run);
    }
  }
  return runs;
}

/** Drops brief runs, fills short gaps, repairs left/right swaps and spikes, and smooths. */
export function filterTrack(track: PoseTrack): PoseTrack {
  const { fps } = track;
  const poses: PoseTrack['poses'] = track.poses.map(() => null);
  for (const run of findRuns(track)) {
    if (run.poses.length < MIN_RUN_DURATION_SEC * fps) continue;
    const filtered = smoothPoses(removeSpikes(repairSwaps(run.poses, fps), fps), fps);
    poses.splice(run.startIndex, filtered.length, ...filtered);
  }
  return { ...track, poses };
}
