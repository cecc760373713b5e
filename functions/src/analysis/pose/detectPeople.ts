import { JOINT_COUNT } from '@clubform/domain/keypoints';
import { range } from 'es-toolkit';
import type { Frame } from '../transcode/readFrames';
import { describeAppearance, type Appearance } from './appearance';
import { getOverlap, type Box, type Point } from './geometry';
import type { Model } from './loadModels';
import { getPoseDistance, SAME_PERSON_DISTANCE } from './poseDistance';
import { getFullRegion, sampleFrame } from './sampleFrame';

/** MoveNet's input sides are multiples of 32 pixels, and its outputs have a cell per 4 pixels. */
const INPUT_MULTIPLE = 32;
const OUTPUT_STRIDE = 4;

const MIN_SCORE = 0.3;
const MAX_PERSON_COUNT = 10;

/** A large person also gives weaker detections of parts of their body, inside their own box. */
const MIN_DUPLICATE_OVERLAP = 0.8;

export interface Person {
  score: number;
  box: Box;
  /** In JOINT order. Rough: good for telling people apart and seeding a crop, not for measuring. */
  keypoints: Point[];
  appearance: Appearance;
}

/** The cells that score highest among their 8 neighbours, best first. */
function findPeaks(scores: Float32Array, columnCount: number): number[] {
  const getScore = (cell: number): number => scores[cell] ?? 0;
  const offsets = [-columnCount, 0, columnCount].flatMap((row) => [row - 1, row, row + 1]);
  return range(scores.length)
    .filter((cell) => getScore(cell) >= MIN_SCORE)
    .filter((cell) => offsets.every((offset) => getScore(cell + offset) <= getScore(cell)))
    .sort((a, b) => getScore(b) - getScore(a));
}

/** Runs MoveNet MultiPose on the whole frame, scaled so that its long side is inputSidePixels. */
export async function detectPeople(
  detector: Model,
  frame: Frame,
  inputSidePixels: number,
): Promise<Person[]> {
  const scale = inputSidePixels / Math.max(frame.width, frame.height);
  const inputWidth = Math.ceil((frame.width * scale) / INPUT_MULTIPLE) * INPUT_MULTIPLE;
  const inputHeight = Math.ceil((frame.height * scale) / INPUT_MULTIPLE) * INPUT_MULTIPLE;
  const image = sampleFrame(frame, getFullRegion(frame), inputWidth, inputHeight);
  const getOutput = await detector(
    image.map((value) => 2 * value - 1),
    inputWidth,
    inputHeight,
  );

  const columnCount = inputWidth / OUTPUT_STRIDE;
  const rowCount = inputHeight / OUTPUT_STRIDE;

  function decodePerson(cell: number): Person {
    // Each pair of channels is a vector in cells, y first.
    function readVector(outputName: string, pairIndex: number): Point {
      const channels = getOutput(outputName).subarray(2 * pairIndex * columnCount * rowCount);
      return {
        x: ((channels[columnCount * rowCount + cell] ?? 0) * frame.width) / columnCount,
        y: ((channels[cell] ?? 0) * frame.height) / rowCount,
      };
    }
    function readPoint(outputName: string, pairIndex: number): Point {
      const offset = readVector(outputName, pairIndex);
      return {
        x: offset.x + ((cell % columnCount) * frame.width) / columnCount,
        y: offset.y + (Math.floor(cell / columnCount) * frame.height) / rowCount,
      };
    }

    const center = readPoint('boxOffsets', 0);
    const size = readVector('boxSizes', 0);
    const keypoints = range(JOINT_COUNT).map((joint) => readPoint('keypointOffsets', joint));
    return {
      score: getOutput('centerScores')[cell] ?? 0,
      box: { x: center.x - size.x / 2, y: center.y - size.y / 2, width: size.x, height: size.y },
      keypoints,
      appearance: describeAppearance(frame, keypoints),
    };
  }

  const people: Person[] = [];
  for (const person of findPeaks(getOutput('centerScores'), columnCount).map(decodePerson)) {
    const isDuplicate = people.some(
      ({ keypoints, box }) =>
        getPoseDistance(keypoints, person.keypoints) < SAME_PERSON_DISTANCE ||
        getOverlap(person.box, box) > MIN_DUPLICATE_OVERLAP,
    );
    if (!isDuplicate) people.push(person);
  }
  return people.slice(0, MAX_PERSON_COUNT);
}
