import { sortBy } from 'es-toolkit';
import { getAppearanceDistance, getMedianAppearance } from './appearance';
import type { Person } from './detectPeople';
import { getBodyLength } from './geometry';
import { getPoseDistance } from './poseDistance';

/** How far a person is expected to move across the frame, camera motion included. */
const POSITION_TOLERANCE_BODY_LENGTHS = 0.3;
const SPEED_TOLERANCE_BODY_LENGTHS_PER_SEC = 1.5;
const APPEARANCE_TOLERANCE = 0.15;
const LOG_SIZE_TOLERANCE = 0.4;

/** Each term of the cost is about 1 at its tolerance. */
const MAX_LINK_COST = 4;

/** Favours the person seen just before over one who has been gone for a while. */
const MAX_ABSENCE_COST = 1;

const APPEARANCE_HISTORY_LENGTH = 5;

export interface Detection {
  frameIndex: number;
  people: Person[];
}

export interface Sighting {
  frameIndex: number;
  person: Person;
}

/** The sightings of one person within one shot, in order. */
export type Tracklet = Sighting[];

function getLinkCost(tracklet: Tracklet, { frameIndex, person }: Sighting, fps: number): number {
  const last = tracklet.at(-1);
  if (!last) return Infinity;
  const elapsedSec = (frameIndex - last.frameIndex) / fps;
  const reach = POSITION_TOLERANCE_BODY_LENGTHS + SPEED_TOLERANCE_BODY_LENGTHS_PER_SEC * elapsedSec;
  const sizeRatio = getBodyLength(person.keypoints) / getBodyLength(last.person.keypoints);
  const appearance = getMedianAppearance(
    tracklet.slice(-APPEARANCE_HISTORY_LENGTH).map((sighting) => sighting.person.appearance),
  );
  return (
    getPoseDistance(last.person.keypoints, person.keypoints) / reach +
    getAppearanceDistance(appearance, person.appearance) / APPEARANCE_TOLERANCE +
    Math.abs(Math.log(sizeRatio)) / LOG_SIZE_TOLERANCE +
    Math.min(elapsedSec, MAX_ABSENCE_COST)
  );
}

/** Groups the detections of one shot by person, matching the cheapest pairs first. */
export function linkDetections(detections: Detection[], fps: number): Tracklet[] {
  const tracklets: Tracklet[] = [];
  for (const { frameIndex, people } of detections) {
    const unmatched = new Set(people.map((person) => ({ frameIndex, person })));
    const pairs = tracklets.flatMap((tracklet) =>
      [...unmatched].map((sighting) => ({
        tracklet,
        sighting,
        cost: getLinkCost(tracklet, sighting, fps),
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
