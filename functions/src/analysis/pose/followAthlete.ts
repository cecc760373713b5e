import type { Pose } from '../poseTrack';
import type { Frame } from '../transcode/readFrames';
import type { Person } from './detectPeople';
import type { Detection, Sighting } from './linkDetections';
import { findMatchingPerson, getPoseDistance } from './poseDistance';
import { PoseTracker, type PoseEstimator } from './poseTracker';

/** In body lengths. The detector's keypoints are rough, so only a pose this far off has drifted. */
const MAX_DRIFT = 0.5;

function findAthlete({ frameIndex }: Detection, sightings: Sighting[]): Person | undefined {
  return sightings.find((sighting) => sighting.frameIndex === frameIndex)?.person;
}

function isOffAthlete(pose: Pose, { people }: Detection, athlete: Person | undefined): boolean {
  const trackedPerson = findMatchingPerson(pose.keypoints, people);
  if (trackedPerson) return trackedPerson !== athlete;
  return athlete !== undefined && getPoseDistance(pose.keypoints, athlete.keypoints) > MAX_DRIFT;
}

/** Whether the first pass tracked the person who was then selected, and nobody else. */
export function isTrackOnAthlete(
  poses: (Pose | null)[],
  shots: Detection[][],
  sightings: Sighting[],
): boolean {
  return shots.flat().every((detection) => {
    const pose = poses[detection.frameIndex];
    return !pose || !isOffAthlete(pose, detection, findAthlete(detection, sightings));
  });
}

interface FollowOptions {
  frames: AsyncIterable<Frame>;
  fps: number;
  estimator: PoseEstimator;
  shots: Detection[][];
  sightings: Sighting[];
}

/** The second pass: tracks the selected athlete, checking the track at every detection. */
export async function followAthlete(options: FollowOptions): Promise<(Pose | null)[]> {
  const { frames, fps, estimator, shots, sightings } = options;
  const tracker = new PoseTracker(estimator, fps);
  const detections = new Map(shots.flat().map((detection) => [detection.frameIndex, detection]));

  for await (const frame of frames) {
    const detection = detections.get(frame.index);
    if (detection && shots.some(([first]) => first === detection)) await tracker.reset();
    await tracker.addFrame(frame);
    if (!detection) continue;

    await tracker.flush();
    const athlete = findAthlete(detection, sightings);
    const pose = tracker.poses[frame.index];
    if (pose && !isOffAthlete(pose, detection, athlete)) {
      tracker.confirm();
      continue;
    }
    if (pose) tracker.discardUnconfirmed();
    if (athlete) await tracker.seed(frame, athlete.keypoints);
  }
  await tracker.flush();
  return tracker.poses;
}
