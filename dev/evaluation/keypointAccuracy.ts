import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { JOINT } from '@clubform/domain/keypoints';
import { mean, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import {
  BODY_JOINTS,
  getDistance,
  getJoint,
  getMidHip,
  getMidShoulder,
  type Point,
} from '../../functions/src/analysis/pose/geometry';
import { loadInference } from '../../functions/src/analysis/pose/loadInference';
import type { Frame } from '../../functions/src/analysis/transcode/readFrames';

/** A joint is correct within this share of the mean distance from a shoulder to the opposite hip. */
const PCK_THRESHOLD = 0.2;

/** A photo is upright if the labelled torso is within this angle of vertical, head up. */
const MAX_UPRIGHT_LEAN_DEGREES = 45;

const TORSO_JOINTS = [JOINT.leftShoulder, JOINT.rightShoulder, JOINT.leftHip, JOINT.rightHip];

const labelSchema = z
  .tuple([z.number(), z.number(), z.number()])
  .transform(([x, y, visibility]) => ({ x, y, isVisible: visibility > 0 }));
type Label = z.infer<typeof labelSchema>;

const annotationsSchema = z.array(z.object({ file: z.string(), keypoints: z.array(labelSchema) }));

interface ImageResult {
  isUpright: boolean;
  jointCount: number;
  correctCount: number;
}

export interface KeypointAccuracy {
  /** PCK@0.2, from 0 to 100. */
  allPercent: number;
  uprightPercent: number;
  imageCount: number;
  uprightImageCount: number;
}

/** Converts to limited-range BT.709 yuv420p, which is what the pipeline reads from a clip. */
async function readImageAsFrame(imagePath: string): Promise<Frame> {
  const metadata = await sharp(imagePath).metadata();
  const width = metadata.width - (metadata.width % 2);
  const height = metadata.height - (metadata.height % 2);
  const rgb = await sharp(imagePath).extract({ left: 0, top: 0, width, height }).raw().toBuffer();
  const pixels = execFileSync(
    'ffmpeg',
    [
      ...['-loglevel', 'error', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${width}x${height}`],
      ...['-i', 'pipe:0', '-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p'],
      ...['-f', 'rawvideo', 'pipe:1'],
    ],
    { input: rgb, maxBuffer: rgb.length },
  );
  return { index: 0, width, height, pixels };
}

function scoreImage(labels: Label[], keypoints: Point[]): ImageResult {
  const diagonalLength = mean([
    getDistance(getJoint(labels, JOINT.leftShoulder), getJoint(labels, JOINT.rightHip)),
    getDistance(getJoint(labels, JOINT.rightShoulder), getJoint(labels, JOINT.leftHip)),
  ]);
  const maxError = PCK_THRESHOLD * diagonalLength;
  const errors = BODY_JOINTS.filter((joint) => getJoint(labels, joint).isVisible).map((joint) =>
    getDistance(getJoint(labels, joint), getJoint(keypoints, joint)),
  );
  const midHip = getMidHip(labels);
  const midShoulder = getMidShoulder(labels);
  const lean = Math.atan2(Math.abs(midShoulder.x - midHip.x), midHip.y - midShoulder.y);
  return {
    isUpright: (lean * 180) / Math.PI <= MAX_UPRIGHT_LEAN_DEGREES,
    jointCount: errors.length,
    correctCount: errors.filter((error) => error <= maxError).length,
  };
}

function getPercentCorrect(results: ImageResult[]): number {
  const correctCount = sumBy(results, (result) => result.correctCount);
  return (100 * correctCount) / sumBy(results, (result) => result.jointCount);
}

/**
 * Measures PCK@0.2 of the visible body joints on dataDirectory/keypoints. The labels stand in for
 * the person detector: they seed the crop, which the model then refines once.
 */
export async function measureKeypointAccuracy(dataDirectory: string): Promise<KeypointAccuracy> {
  const directory = path.join(dataDirectory, 'keypoints');
  const annotationsJson = await readFile(path.join(directory, 'annotations.json'), 'utf8');
  const inference = await loadInference(await ensurePoseModels());

  const results: ImageResult[] = [];
  for (const { file, keypoints: labels } of annotationsSchema.parse(JSON.parse(annotationsJson))) {
    if (!TORSO_JOINTS.every((joint) => getJoint(labels, joint).isVisible)) continue;
    const frame = await readImageAsFrame(path.join(directory, file));
    const seed = labels.map((label) => (label.isVisible ? label : getMidHip(labels)));
    const { pose } = await inference.estimateFromSeed(frame, seed);
    results.push(scoreImage(labels, pose.keypoints));
  }

  const uprightResults = results.filter(({ isUpright }) => isUpright);
  return {
    allPercent: getPercentCorrect(results),
    uprightPercent: getPercentCorrect(uprightResults),
    imageCount: results.length,
    uprightImageCount: uprightResults.length,
  };
}
