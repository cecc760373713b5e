import { range, windowed } from 'es-toolkit';
import type { Pose } from '../poseTrack';
import type { Frame } from '../transcode/readFrames';
import type { Person } from './detectPeople';
import type { Detection, Sighting } from './linkDetections';
import { findMatchingPerson, getPoseDistance } from './poseDistance';
import { PoseTracker, type PoseEstimator } from './poseTracker';
import type { ClipScan } from './scanClip';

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
export function isTrackOnAthlete({ poses, shots }: ClipScan, sightings: Sighting[]): boolean {
  return shots.flat().every((detection) => {
    const pose = poses[detection.frameIndex];
    const athlete = findAthlete(detection, sightings);
    return pose ? !isOffAthlete(pose, detection, athlete) : athlete === undefined;
  });
}

/** The frames after one detection up to the next, where the first pass had the athlete at both. */
function findVerifiedFrames({ poses, shots }: ClipScan, sightings: Sighting[]): Set<number> {
  function isVerified(detection: Detection): boolean {
    const pose = poses[detection.frameIndex];
    const person = pose && findMatchingPerson(pose.keypoints, detection.people);
    return Boolean(person) && person === findAthlete(detection, sightings);
  }
  const spans = shots
    .flatMap((detections) => windowed(detections, 2))
    .filter((pair) => pair.every(isVerified))
    .map(([start, end]) => (start && end ? range(start.frameIndex + 1, end.frameIndex + 1) : []));
  return new Set(spans.filter((span) => span.every((frameIndex) => poses[frameIndex])).flat());
}

interface FollowOptions {
  frames: AsyncIterable<Frame>;
  fps: number;
  estimator: PoseEstimator;
  scan: ClipScan;
  sightings: Sighting[];
}

/** The second pass: tracks the selected athlete wherever the first pass did not. */
export async function followAthlete(options: FollowOptions): Promise<(Pose | null)[]> {
  const { frames, fps, estimator, scan, sightings } = options;
  const tracker = new PoseTracker(estimator, fps);
  const verifiedFrames = findVerifiedFrames(scan, sightings);

  for await (const frame of frames) {
    const scannedPose = scan.poses[frame.index];
    if (scannedPose && verifiedFrames.has(frame.index)) {
      await tracker.addKnownPose(frame, scannedPose);
      continue;
    }
    const detection = scan.shots.flat().find(({ frameIndex }) => frameIndex === frame.index);
    if (detection && scan.shots.some(([first]) => first === detection)) await tracker.reset();
    await tracker.addFrame(frame);
    if (!detection) continue;

    await tracker.flush();
    const athlete = findAthlete(detection, sightings);
    const pose = tracker.poses[frame.index];
    if (pose && !isOffAthlete(pose, detection, athlete)) {
      tracker.confirmPoses();
      continue;
    }
    if (pose) tracker.discardUnconfirmed();
    if (athlete) await tracker.seed(frame, athlete.keypoints);
  }
  await tracker.flush();
  return tracker.poses;
}
