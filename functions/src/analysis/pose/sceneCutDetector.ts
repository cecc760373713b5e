import { mean } from 'es-toolkit';
import type { Frame } from '../transcode/readFrames';
import { getFullRegion, sampleFrame } from './sampleFrame';

const GRID_SIZE = 32;

/** The mean change of the RGB samples, in 0–1, that a cut exceeds. */
const MIN_CUT_DIFFERENCE = 0.06;

/** A pan changes every frame about equally, whereas a cut stands out from the frames before it. */
const MIN_CUT_RATIO = 2.5;
const HISTORY_LENGTH = 6;

export class SceneCutDetector {
  private previousSamples: Float32Array | null = null;
  private recentDifferences: number[] = [];

  /** Takes every frame in order. Returns true for the first frame of a new shot. */
  addFrame(frame: Frame): boolean {
    const samples = sampleFrame(frame, getFullRegion(frame), GRID_SIZE, GRID_SIZE);
    const { previousSamples, recentDifferences } = this;
    this.previousSamples = samples;
    if (!previousSamples) return false;

    const difference = mean(
      Array.from(samples, (sample, index) => Math.abs(sample - (previousSamples[index] ?? 0))),
    );
    this.recentDifferences = [...recentDifferences, difference].slice(-HISTORY_LENGTH);
    return (
      recentDifferences.length > 0 &&
      difference > Math.max(MIN_CUT_DIFFERENCE, MIN_CUT_RATIO * Math.max(...recentDifferences))
    );
  }
}
