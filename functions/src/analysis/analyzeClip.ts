import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AnalysisOutcome, DetectedPeople } from '@clubform/domain/documents/analysis';
import type { Sport } from '@clubform/domain/sports';
import { maxBy, memoize } from 'es-toolkit';
import { analyzeMovement } from './movements/analyzeMovement';
import { OUTPUT_FILE_NAMES } from './outputFiles';
import { createKeypointFile } from './pose/keypointFile';
import { POSE_MODEL_NAME } from './pose/modelFiles';
import type { PoseTrack } from './poseTrack';
import { trackClip, type TrackClipOptions } from './trackClip';
import { InvalidClipError } from './transcode/invalidClipError';
import type { RenditionInfo } from './transcode/renditionFormat';

const NO_ATHLETE_FAILURE: AnalysisOutcome = {
  error: "We couldn't find an athlete in this clip.",
  error_code: 'no_athlete',
  tip: 'Film in good light with your whole body in the picture, from about 3 to 5 meters away.',
  score: null,
};

export interface AnalyzeClipOptions extends Omit<TrackClipOptions, 'findKeyEventFrame'> {
  movementLabel: string;
  sport: Sport;
}

export interface ClipAnalysis {
  outcome: AnalysisOutcome;
  /** null if the file is invalid. Otherwise the playback and thumbnail files exist. */
  rendition: RenditionInfo | null;
  /** Whether the keypoint file exists and shows an athlete. */
  hasKeypoints: boolean;
  detectedPeople: DetectedPeople | null;
  model: string;
}

function hasAthlete({ poses }: PoseTrack): boolean {
  return poses.some((pose) => pose !== null);
}

/** The key event of the best repetition, or null without a score. */
function findKeyEventFrame(outcome: AnalysisOutcome, track: PoseTrack): number | null {
  if (outcome.error !== null) return null;
  const best = maxBy(outcome.repetitions, ({ score }) => score ?? 0);
  return best ? Math.min(Math.round(best.key_event_sec * track.fps), track.poses.length - 1) : null;
}

async function runPipeline(options: AnalyzeClipOptions): Promise<Omit<ClipAnalysis, 'model'>> {
  const { outputDirectory, movementLabel, sport } = options;
  // The thumbnail is chosen from the first pass's track, which is usually the final one too.
  const getOutcome = memoize((track: PoseTrack): AnalysisOutcome =>
    hasAthlete(track) ? analyzeMovement(track, { movementLabel, sport }) : NO_ATHLETE_FAILURE,
  );
  const { rendition, track, detectedPeople } = await trackClip({
    ...options,
    findKeyEventFrame: (firstTrack) => findKeyEventFrame(getOutcome(firstTrack), firstTrack),
  });
  const keypointsPath = path.join(outputDirectory, OUTPUT_FILE_NAMES.keypoints);
  await writeFile(keypointsPath, JSON.stringify(createKeypointFile(track)));
  options.signal?.throwIfAborted();

  const outcome = getOutcome(track);
  options.onProgress?.(1);
  return { outcome, rendition, hasKeypoints: hasAthlete(track), detectedPeople };
}

/**
 * Runs the whole pipeline on one file. An invalid file and a clip without an athlete are outcomes.
 * An aborted signal rejects with its reason, after every child process has exited.
 */
export async function analyzeClip(options: AnalyzeClipOptions): Promise<ClipAnalysis> {
  const model = POSE_MODEL_NAME;
  try {
    return { ...(await runPipeline(options)), model };
  } catch (error) {
    options.signal?.throwIfAborted();
    if (!(error instanceof InvalidClipError)) throw error;
    const outcome = error.toFailure();
    return { outcome, rendition: null, hasKeypoints: false, detectedPeople: null, model };
  }
}
