import { JOINT } from '@clubform/domain/keypoints';
import { chunk, mean, median, zipWith } from 'es-toolkit';
import type { Frame } from '../transcode/readFrames';
import {
  getBodyLength,
  getJoint,
  getMidHip,
  getMidShoulder,
  interpolatePoint,
  type Point,
} from './geometry';
import { sampleFrame } from './sampleFrame';

const PATCH_SIDE_BODY_LENGTHS = 0.08;
const PATCH_SAMPLES_PER_SIDE = 4;
const MAX_SIMILAR_DISTANCE = 0.12;

/** The RGB colours, in 0–1, of the chest, the abdomen and the upper thighs. */
export type Appearance = number[];

function getMedianColor(frame: Frame, centers: Point[], side: number): number[] {
  const patches = centers.map((center) => {
    const region = { center, width: side, height: side, rotation: 0 };
    const planes = sampleFrame(frame, region, PATCH_SAMPLES_PER_SIDE, PATCH_SAMPLES_PER_SIDE);
    return chunk([...planes], PATCH_SAMPLES_PER_SIDE ** 2);
  });
  return [0, 1, 2].map((channel) => median(patches.flatMap((patch) => patch[channel] ?? [])));
}

export function describeAppearance(frame: Frame, keypoints: Point[]): Appearance {
  const getTorsoPoint = (fraction: number): Point =>
    interpolatePoint(getMidShoulder(keypoints), getMidHip(keypoints), fraction);
  const getThighPoint = (hip: number, knee: number): Point =>
    interpolatePoint(getJoint(keypoints, hip), getJoint(keypoints, knee), 0.25);
  const bodyParts = [
    [getTorsoPoint(0.25)],
    [getTorsoPoint(0.6)],
    [getThighPoint(JOINT.leftHip, JOINT.leftKnee), getThighPoint(JOINT.rightHip, JOINT.rightKnee)],
  ];
  const side = getBodyLength(keypoints) * PATCH_SIDE_BODY_LENGTHS;
  return bodyParts.flatMap((centers) => getMedianColor(frame, centers, side));
}

/** From 0 for equal colours to 1 for black against white. */
export function getAppearanceDistance(a: Appearance, b: Appearance): number {
  return mean(zipWith(a, b, (valueA, valueB) => Math.abs(valueA - valueB)));
}

export function isSimilarAppearance(a: Appearance, b: Appearance): boolean {
  return getAppearanceDistance(a, b) <= MAX_SIMILAR_DISTANCE;
}

export function getMedianAppearance(appearances: Appearance[]): Appearance {
  const [first = []] = appearances;
  return first.map((_, index) => median(appearances.map((appearance) => appearance[index] ?? 0)));
}
