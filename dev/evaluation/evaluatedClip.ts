import path from 'node:path';
import type { AnalysisOutcome } from '@clubform/domain/documents/analysis';
import { analyzeMovement } from '../../functions/src/analysis/movements/analyzeMovement';
import type { PoseTrack } from '../../functions/src/analysis/poseTrack';
import { trackClip } from '../../functions/src/analysis/trackClip';
import type { ClipLabels } from './manifest';

export interface EvaluationPaths {
  clipDirectory: string;
  modelDirectory: string;
  temporaryDirectory: string;
}

export interface EvaluatedClip {
  labels: ClipLabels;
  track: PoseTrack;
  outcome: AnalysisOutcome;
}

/** Runs the production pipeline on inputPath, which is the labelled clip or a variant of it. */
export async function evaluateClip(
  inputPath: string,
  labels: ClipLabels,
  paths: EvaluationPaths,
): Promise<EvaluatedClip> {
  const outputDirectory = path.join(paths.temporaryDirectory, 'output');
  const { track } = await trackClip({
    inputPath,
    outputDirectory,
    modelDirectory: paths.modelDirectory,
  });
  const outcome = analyzeMovement(track, { movementLabel: labels.movement_label, sport: null });
  return { labels, track, outcome };
}

export function findClip(clips: EvaluatedClip[], file: string): EvaluatedClip {
  const clip = clips.find(({ labels }) => labels.file === file);
  if (!clip) throw new Error(`manifest.json has no entry for ${file}`);
  return clip;
}
