import type { AthletePoint } from '@clubform/domain/documents/analysis';
import { maxBy, meanBy, median, minBy, sumBy } from 'es-toolkit';
import type { RenditionFormat } from '../transcode/renditionFormat';
import { getMedianAppearance, isSimilarAppearance, type Appearance } from './appearance';
import type { Person } from './detectPeople';
import {
  BODY_JOINTS,
  getBodyLength,
  getBoxCenter,
  getDistance,
  getJoint,
  getMidHip,
} from './geometry';
import { linkDetections, type Detection, type Sighting, type Tracklet } from './linkDetections';

/** The share of prominence that a person loses at the frame's left or right edge. */
const EDGE_PENALTY = 0.7;

/** In body lengths: the motion that the detector's noise gives a person who stands still. */
const RESTING_MOTION = 0.02;

/** A link does not pass between people whose sizes differ more than this. */
const MIN_MISLINK_SIZE_RATIO = 0.6;

/** How likely the camera is aimed at this person, from their size and centrality. */
export function getProminence(person: Person, frameWidth: number): number {
  const offCenter = Math.min(1, Math.abs((2 * getBoxCenter(person.box).x) / frameWidth - 1));
  return getBodyLength(person.keypoints) * (1 - EDGE_PENALTY * offCenter) * Math.sqrt(person.score);
}

function getMeanDeviation(values: number[]): number {
  const center = median(values);
  return meanBy(values, (value) => Math.abs(value - center));
}

/**
 * How much the hips rise and fall, plus how much the joints do so around the hips, in body
 * lengths. Walking, turning and panning add little to it, and slow motion does not lower it.
 */
function getMotion(tracklet: Tracklet): number {
  const poses = tracklet.map(({ person }) => person.keypoints);
  const hipMotion =
    getMeanDeviation(poses.map((pose) => getMidHip(pose).y)) / median(poses.map(getBodyLength));
  const limbMotion = meanBy(BODY_JOINTS, (joint) =>
    getMeanDeviation(
      poses.map((pose) => (getJoint(pose, joint).y - getMidHip(pose).y) / getBodyLength(pose)),
    ),
  );
  return hipMotion + limbMotion;
}

/** Size counts twice, so that a plank in the foreground outscores a drill in the background. */
function scoreTracklet(tracklet: Tracklet, frameWidth: number): number {
  const prominence = sumBy(
    tracklet,
    ({ person, frameCount }) =>
      getProminence(person, frameWidth) * getBodyLength(person.keypoints) * frameCount,
  );
  return prominence * (RESTING_MOTION + getMotion(tracklet));
}

function getAppearance(tracklet: Tracklet): Appearance {
  return getMedianAppearance(tracklet.map(({ person }) => person.appearance));
}

/** The person nearest the point, in the detection nearest its time. */
function findPickedTracklet(
  tracklets: Tracklet[],
  athletePoint: AthletePoint,
  { width, height, fps }: RenditionFormat,
): Tracklet | undefined {
  const point = { x: athletePoint.x * width, y: athletePoint.y * height };
  const getFrameOffset = ({ frameIndex }: Sighting): number =>
    Math.abs(frameIndex - athletePoint.t_sec * fps);
  const sightings = tracklets.flat();
  const frameIndex = minBy(sightings, getFrameOffset)?.frameIndex;
  const picked = minBy(
    sightings.filter((sighting) => sighting.frameIndex === frameIndex),
    ({ person }) => getDistance(getBoxCenter(person.box), point) / Math.sqrt(person.box.height),
  );
  return tracklets.find((tracklet) => picked && tracklet.includes(picked));
}

/**
 * A link can pass to another person where two overlap. It shows as a sighting that looks unlike
 * the rest of the tracklet, in a frame where someone else looks like it.
 */
function removeMislinkedSightings(tracklet: Tracklet, detections: Detection[]): Sighting[] {
  const appearance = getAppearance(tracklet);
  const isLookalike = (person: Person): boolean =>
    isSimilarAppearance(appearance, person.appearance);
  return tracklet.filter(({ frameIndex, person }) => {
    const detection = detections.find((candidate) => candidate.frameIndex === frameIndex);
    const minBodyLength = getBodyLength(person.keypoints) * MIN_MISLINK_SIZE_RATIO;
    const others = detection?.people.filter(
      ({ keypoints }) => getBodyLength(keypoints) >= minBodyLength,
    );
    return isLookalike(person) || !others?.some(isLookalike);
  });
}

/** Returns the athlete's sightings: one person per shot. shots holds each shot's detections. */
export function selectAthlete(
  shots: Detection[][],
  format: RenditionFormat,
  athletePoint?: AthletePoint | null,
): Sighting[] {
  const findBest = (tracklets: Tracklet[]): Tracklet | undefined =>
    maxBy(tracklets, (tracklet) => scoreTracklet(tracklet, format.width));
  const trackletsByShot = shots.map((detections) => linkDetections(detections, format.fps));
  const athlete = athletePoint
    ? findPickedTracklet(trackletsByShot.flat(), athletePoint, format)
    : findBest(trackletsByShot.flat());
  if (!athlete) return [];

  const appearance = getAppearance(athlete);
  const selectedTracklets = trackletsByShot.map((tracklets) => {
    if (tracklets.includes(athlete)) return athlete;
    const lookalikes = tracklets.filter((tracklet) =>
      isSimilarAppearance(appearance, getAppearance(tracklet)),
    );
    // Light and camera angle change at a cut, so without a pick the likeliest person will do.
    return findBest(lookalikes.length > 0 || athletePoint ? lookalikes : tracklets) ?? [];
  });
  return selectedTracklets.flatMap((tracklet) => removeMislinkedSightings(tracklet, shots.flat()));
}
