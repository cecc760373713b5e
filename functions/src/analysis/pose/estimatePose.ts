import { MIN_KEYPOINT_CONFIDENCE } from '@clubform/domain/keypoints';
import type { Keypoint, Pose, WorldPoint } from '../poseTrack';
import type { Frame } from '../transcode/readFrames';
import { getDistance, getMidHip, getMidShoulder, type Point } from './geometry';
import type { Model } from './loadModels';
import { sampleFrame, toFramePoint, type Region } from './sampleFrame';

const INPUT_SIZE = 256;
const HEATMAP_SIZE = 64;
const HEATMAP_RADIUS = 8;
const MIN_HEATMAP_PEAK = 0.2;

/** Sharpens the heatmap, so that a weaker second peak in the window barely shifts the centroid. */
const HEATMAP_EXPONENT = 4;

/** x, y, z, visibility logit and presence logit. */
const VALUES_PER_LANDMARK = 5;

/** BlazePose's landmark for each JOINT. */
const JOINT_LANDMARKS = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];

/** The centre of the circle around the body, and the point of that circle beyond the head. */
const CROP_CENTER_LANDMARK = 33;
const CROP_TOP_LANDMARK = 34;
const CROP_SIDE_PER_RADIUS = 2.5;

/** That circle's radius, from the farthest joint or from the torso when the body is folded. */
const RADIUS_PER_REACH = 1.15;
const RADIUS_PER_TORSO_LENGTH = 1.6;

export interface PoseEstimate {
  pose: Pose;
  /** The probability that the crop holds a person. */
  presence: number;
  /** Where to look for this person in a neighbouring frame. */
  nextCrop: Region;
}

function createCrop(center: Point, upward: Point, radius: number): Region {
  const side = radius * CROP_SIDE_PER_RADIUS;
  const rotation = Math.atan2(upward.x - center.x, center.y - upward.y);
  return { center, width: side, height: side, rotation };
}

function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Moves a regressed landmark, in 0–1, to the centroid of the heatmap around it. */
function refineWithHeatmap(heatmap: Float32Array, landmark: number, point: Point): Point {
  const centerColumn = Math.floor(point.x * HEATMAP_SIZE);
  const centerRow = Math.floor(point.y * HEATMAP_SIZE);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centerColumn + HEATMAP_RADIUS);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + HEATMAP_RADIUS);
  const sum = { x: 0, y: 0, weight: 0 };
  let peak = 0;
  for (let row = Math.max(0, centerRow - HEATMAP_RADIUS); row <= lastRow; row++) {
    for (let column = Math.max(0, centerColumn - HEATMAP_RADIUS); column <= lastColumn; column++) {
      const score = heatmap[(landmark * HEATMAP_SIZE + row) * HEATMAP_SIZE + column] ?? 0;
      const weight = score ** HEATMAP_EXPONENT;
      sum.x += column * weight;
      sum.y += row * weight;
      sum.weight += weight;
      peak = Math.max(peak, score);
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return point;
  return { x: sum.x / sum.weight / HEATMAP_SIZE, y: sum.y / sum.weight / HEATMAP_SIZE };
}

/** Runs BlazePose on a crop that is centred on the hips, with the head upward. */
export async function estimatePose(
  landmarker: Model,
  frame: Frame,
  crop: Region,
): Promise<PoseEstimate> {
  const image = sampleFrame(frame, crop, INPUT_SIZE, INPUT_SIZE);
  const getOutput = await landmarker(image, INPUT_SIZE, INPUT_SIZE);

  function readLandmark(landmark: number): Keypoint {
    const values = getOutput('landmarks').subarray(landmark * VALUES_PER_LANDMARK);
    const [x = 0, y = 0, , visibility = 0, presence = 0] = values;
    const confidence = computeSigmoid(Math.min(visibility, presence));
    return { x: x / INPUT_SIZE, y: y / INPUT_SIZE, confidence };
  }

  function getKeypoint(landmark: number): Keypoint {
    const regressed = readLandmark(landmark);
    const refined = refineWithHeatmap(getOutput('heatmap'), landmark, regressed);
    const { x, y } = toFramePoint(crop, refined.x, refined.y);
    // The model guesses at joints beyond the frame's edge, often confidently.
    const isInFrame = x >= 0 && y >= 0 && x <= frame.width && y <= frame.height;
    const maxConfidence = isInFrame ? 1 : MIN_KEYPOINT_CONFIDENCE / 2;
    return { x, y, confidence: Math.min(regressed.confidence, maxConfidence) };
  }

  function getWorldPoint(landmark: number): WorldPoint {
    const [x = 0, y = 0, z = 0] = getOutput('worldLandmarks').subarray(landmark * 3);
    const cos = Math.cos(crop.rotation);
    const sin = Math.sin(crop.rotation);
    return { x: x * cos - y * sin, y: x * sin + y * cos, z };
  }

  function getCropPoint(landmark: number): Point {
    const { x, y } = readLandmark(landmark);
    return toFramePoint(crop, x, y);
  }

  const center = getCropPoint(CROP_CENTER_LANDMARK);
  const top = getCropPoint(CROP_TOP_LANDMARK);
  return {
    pose: {
      keypoints: JOINT_LANDMARKS.map(getKeypoint),
      worldPoints: JOINT_LANDMARKS.map(getWorldPoint),
    },
    presence: getOutput('presence')[0] ?? 0,
    nextCrop: createCrop(center, top, getDistance(center, top)),
  };
}

/** A crop from rough keypoints in JOINT order, for a person who has no previous crop. */
export function getSeedCrop(seed: Point[]): Region {
  const midHip = getMidHip(seed);
  const midShoulder = getMidShoulder(seed);
  const radius = Math.max(
    ...seed.map((point) => getDistance(point, midHip) * RADIUS_PER_REACH),
    getDistance(midShoulder, midHip) * RADIUS_PER_TORSO_LENGTH,
  );
  return createCrop(midHip, midShoulder, radius);
}

/** Estimates in the seed's crop, then once more in the crop that the model asks for. */
export async function estimatePoseFromSeed(
  landmarker: Model,
  frame: Frame,
  seed: Point[],
): Promise<PoseEstimate> {
  const first = await estimatePose(landmarker, frame, getSeedCrop(seed));
  return estimatePose(landmarker, frame, first.nextCrop);
}
