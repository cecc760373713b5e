import type { AthletePoint } from '@clubform/domain/documents/analysis';
import { maxBy, meanBy, median, minBy, sumBy } from 'es-toolkit';
import type { RenditionFormat } from '../transcode/renditionFormat';
import { getAppearanceDistance, getMedianAppearance, type Appearance } from './appearance';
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

/** In other shots, a person whose colours differ by more is not the one that the user picked. */
const MAX_APPEARANCE_DISTANCE = 0.15;

/** How likely the camera is aimed at this person, from their size and centrality. */
export function getProminence(person: Person, frameWidth: number): number {
  const offCenter = Math.min(1, Math.abs((2 * getBoxCenter(person.box).x) / frameWidth - 1));
  return getBodyLength(person.keypoints) * (1 - EDGE_PENALTY * offCenter) * Math.sqrt(person.score);
}

/**
 * How much the joints rise and fall relative to the hips, in body lengths. Walking, turning and
 * camera motion add little to it, and slow motion does not lower it.
 */
function getMotion(tracklet: Tracklet): number {
  return meanBy(BODY_JOINTS, (joint) => {
    const heights = tracklet.map(
      ({ person: { keypoints } }) =>
        (getJoint(keypoints, joint).y - getMidHip(keypoints).y) / getBodyLength(keypoints),
    );
    const medianHeight = median(heights);
    return meanBy(heights, (height) => Math.abs(height - medianHeight));
  });
}

export function scoreTracklet(tracklet: Tracklet, frameWidth: number): number {
  const prominence = sumBy(tracklet, ({ person }) => getProminence(person, frameWidth));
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
  const getFrameOffset = ({ frameIndex }: Sighting) =>
    Math.abs(frameIndex - athletePoint.t_sec * fps);
  const sightings = tracklets.flat();
  const frameIndex = minBy(sightings, getFrameOffset)?.frameIndex;
  const picked = minBy(
    sightings.filter((sighting) => sighting.frameIndex === frameIndex),
    ({ person }) => getDistance(getBoxCenter(person.box), point) / Math.sqrt(person.box.height),
  );
  return tracklets.find((tracklet) => picked && tracklet.includes(picked));
}

/** Returns the athlete's sightings: one person per shot. shots holds each shot's detections. */
export function selectAthlete(
  shots: Detection[][],
  format: RenditionFormat,
  athletePoint?: AthletePoint | null,
): Sighting[] {
  const trackletsByShot = shots.map((detections) => linkDetections(detections, format.fps));
  const picked = athletePoint && findPickedTracklet(trackletsByShot.flat(), athletePoint, format);
  const resemblesPicked = (tracklet: Tracklet) =>
    !picked ||
    getAppearanceDistance(getAppearance(picked), getAppearance(tracklet)) <=
      MAX_APPEARANCE_DISTANCE;

  return trackletsByShot.flatMap((tracklets) => {
    if (picked && tracklets.includes(picked)) return picked;
    const candidates = tracklets.filter(resemblesPicked);
    return maxBy(candidates, (tracklet) => scoreTracklet(tracklet, format.width)) ?? [];
  });
}
