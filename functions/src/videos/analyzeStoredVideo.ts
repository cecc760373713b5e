import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { teamSchema } from '@clubform/domain/documents/team';
import { analyzeClip } from '../analysis/analyzeClip';
import { OUTPUT_FILE_NAMES } from '../analysis/outputFiles';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import { storeDerivedFile } from '../media/derivedMedia';
import { readUploadedFile } from '../media/uploadParts';
import type { JobResult } from './jobResult';
import { publishRendition } from './publishRendition';
import type { AnalysisJob } from './queueAnalysis';
import type { StoredVideo } from './storedVideo';

interface JobControls {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** Downloads the original, runs the pipeline on it and stores the files that it derives. */
export async function analyzeStoredVideo(
  context: BackendContext,
  job: AnalysisJob,
  video: StoredVideo,
  { signal, onProgress }: JobControls,
): Promise<JobResult> {
  const team = await requireDocument(context.db.doc(`teams/${video.team_id}`), teamSchema);
  const directory = await mkdtemp(path.join(tmpdir(), 'clubform-analysis-'));
  try {
    const inputPath = path.join(directory, 'original');
    const original = readUploadedFile(context.storage, video.storage_key, video.size_bytes);
    await pipeline(original, createWriteStream(inputPath), { signal });

    const { outcome, model, hasKeypoints, detectedPeople } = await analyzeClip({
      inputPath,
      outputDirectory: directory,
      modelDirectory: context.settings.poseModelDirectory,
      movementLabel: video.movement_label,
      sport: team.sport,
      athletePoint: video.athlete_point,
      signal,
      onProgress,
      onRendition: (rendition) => publishRendition(context, job, video, directory, rendition),
    });

    const keypointsPath = path.join(directory, OUTPUT_FILE_NAMES.keypoints);
    const keypointsKey = hasKeypoints
      ? await storeDerivedFile(context, video, 'keypoints', keypointsPath)
      : null;
    return { outcome, model, keypointsKey, detectedPeople };
  } finally {
    // On Cloud Functions the temporary directory counts as memory.
    await rm(directory, { recursive: true, force: true });
  }
}
