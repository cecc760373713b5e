import { sortBy } from 'es-toolkit';
import { getAppearanceDistance, getMedianAppearance } from './appearance';
import type { Person } from './detectPeople';
import { getBodyLength, getMidHip, type Point } from './geometry';
import { getPoseDistance } from './poseDistance';

// A link's cost is a sum of terms that are each 1 at their tolerance.
const POSITION_TOLERANCE_BODY_LENGTHS = 0.3;
const SPEED_TOLERANCE_BODY_LENGTHS_PER_SEC = 1.5;
const APPEARANCE_TOLERANCE = 0.1;
const LOG_SIZE_TOLERANCE = 0.5;
const MAX_LINK_COST = 4.5;

/** Favours a person in the previous detection over one who has been gone. */
const ABSENCE_COST = 1;

/** The pose tracker saw the frames between two detections, but it can drift: a better match wins. */
const TRACKED_LINK_COST_FACTOR = 0.5;

const MAX_EXTRAPOLATION_SEC = 0.5;
const APPEARANCE_HISTORY_LENGTH = 8;

export interface Detection {
  frameIndex: number;
  people: Person[];
  /** The pose tracker went from a person of an earlier detection to one of people. */
  trackedLink?: { from: Person; to: Person };
}

export interface Sighting {
  frameIndex: number;
  /** The frames since the previous detection, which this sighting stands for. */
  frameCount: number;
  person: Person;
}

/** The sightings of one person within one shot, in order. */
export type Tracklet = Sighting[];

/** Continues the horizontal motion between two sightings, camera pan included, for frameCount. */
function extrapolateKeypoints(previous: Sighting, last: Sighting, frameCount: number): Point[] {
  const distance = getMidHip(last.person.keypoints).x - getMidHip(previous.person.keypoints).x;
  const shift = (distance / (last.frameIndex - previous.frameIndex)) * frameCount;
  return last.person.keypoints.map(({ x, y }) => ({ x: x + shift, y }));
}

function getMismatch(tracklet: Tracklet, last: Sighting, next: Sighting, fps: number): number {
  const { keypoints, appearance } = next.person;
  const elapsedSec = (next.frameIndex - last.frameIndex) / fps;
  const previous = tracklet.at(-2);
  const expectedKeypoints = previous
    ? extrapolateKeypoints(previous, last, Math.min(elapsedSec, MAX_EXTRAPOLATION_SEC) * fps)
    : last.person.keypoints;
  const expectedAppearance = getMedianAppearance(
    tracklet.slice(-APPEARANCE_HISTORY_LENGTH).map(({ person }) => person.appearance),
  );
  const reach = POSITION_TOLERANCE_BODY_LENGTHS + SPEED_TOLERANCE_BODY_LENGTHS_PER_SEC * elapsedSec;
  const sizeRatio = getBodyLength(keypoints) / getBodyLength(last.person.keypoints);
  return (
    getPoseDistance(expectedKeypoints, keypoints) / reach +
    getAppearanceDistance(expectedAppearance, appearance) / APPEARANCE_TOLERANCE +
    Math.abs(Math.log(sizeRatio)) / LOG_SIZE_TOLERANCE
  );
}

/** Groups the detections of one shot by person, matching the cheapest pairs first. */
export function linkDetections(detections: Detection[], fps: number): Tracklet[] {
  const tracklets: Tracklet[] = [];
  for (const [detectionIndex, { frameIndex, people, trackedLink }] of detections.entries()) {
    const previousFrameIndex = detections[detectionIndex - 1]?.frameIndex ?? frameIndex - 1;

    function getCost(tracklet: Tracklet, sighting: Sighting): number {
      const last = tracklet.at(-1);
      if (!last) return Infinity;
      const mismatch = getMismatch(tracklet, last, sighting, fps);
      const isTracked = trackedLink?.from === last.person && trackedLink.to === sighting.person;
      if (isTracked) return Math.min(mismatch * TRACKED_LINK_COST_FACTOR, MAX_LINK_COST);
      const wasAbsent = last.frameIndex !== previousFrameIndex;
      return mismatch + (wasAbsent ? ABSENCE_COST : 0);
    }

    const frameCount = frameIndex - previousFrameIndex;
    const unmatched = new Set(people.map((person) => ({ frameIndex, frameCount, person })));
    const pairs = tracklets.flatMap((tracklet) =>
      [...unmatched].map((sighting) => ({
        tracklet,
        sighting,
        cost: getCost(tracklet, sighting),
      })),
    );
    for (const { tracklet, sighting, cost } of sortBy(pairs, ['cost'])) {
      const isFree = unmatched.has(sighting) && tracklet.at(-1)?.frameIndex !== frameIndex;
      if (isFree && cost <= MAX_LINK_COST) {
        tracklet.push(sighting);
        unmatched.delete(sighting);
      }
    }
    tracklets.push(...[...unmatched].map((sighting) => [sighting]));
  }
  return tracklets;
}
