import type { Frame } from '../transcode/readFrames';
import { getFullRegion, sampleFrame } from './sampleFrame';

const GRID_SIZE = 24;

/** Keeps the noise of a nearly uniform frame from being amplified. RGB is in 0–1. */
const MIN_CONTRAST = 0.05;

/** The mean change of the samples that a cut exceeds, as a share of the frame's contrast. */
const MIN_CUT_DIFFERENCE = 0.4;

/** A pan changes every frame about equally, whereas a cut stands out from the frames before it. */
const MIN_CUT_RATIO = 2.5;
const HISTORY_LENGTH = 6;

function getMeanDistance(samples: Float32Array, getReference: (index: number) => number): number {
  const sum = samples.reduce(
    (total, sample, index) => total + Math.abs(sample - getReference(index)),
    0,
  );
  return sum / samples.length;
}

/** Brightness and contrast are normalized, so that a flash or a change of exposure is no cut. */
function getNormalizedSamples(frame: Frame): Float32Array {
  const samples = sampleFrame(frame, getFullRegion(frame), GRID_SIZE, GRID_SIZE);
  const brightness = getMeanDistance(samples, () => 0);
  const contrast = Math.max(
    getMeanDistance(samples, () => brightness),
    MIN_CONTRAST,
  );
  return samples.map((sample) => (sample - brightness) / contrast);
}

export class SceneCutDetector {
  private previousSamples: Float32Array | null = null;
  private recentDifferences: number[] = [];

  /** Takes every frame in order. Returns true for the first frame of a new shot. */
  addFrame(frame: Frame): boolean {
    const samples = getNormalizedSamples(frame);
    const { previousSamples, recentDifferences } = this;
    this.previousSamples = samples;
    if (!previousSamples) return false;

    const difference = getMeanDistance(samples, (index) => previousSamples[index] ?? 0);
    this.recentDifferences = [...recentDifferences, difference].slice(-HISTORY_LENGTH);
    return (
      recentDifferences.length > 0 &&
      difference > Math.max(MIN_CUT_DIFFERENCE, MIN_CUT_RATIO * Math.max(...recentDifferences))
    );
  }
}
