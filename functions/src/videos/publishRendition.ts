import path from 'node:path';
import type { Video } from '@clubform/domain/documents/video';
import { getStoredDurationSec } from '@clubform/domain/uploads';
import { OUTPUT_FILE_NAMES } from '../analysis/outputFiles';
import type { RenditionInfo } from '../analysis/transcode/renditionFormat';
import type { BackendContext } from '../core/backendContext';
import { deleteMedia } from '../media/deleteMedia';
import { storeDerivedFile } from '../media/derivedMedia';
import { updateRunningJob } from './jobState';
import type { AnalysisJob } from './queueAnalysis';

/** Makes the clip playable before its analysis ends, and whether or not that succeeds. */
export async function publishRendition(
  context: BackendContext,
  job: AnalysisJob,
  video: Video,
  outputDirectory: string,
  { width, height, fps, frameCount, durationSec }: RenditionInfo,
): Promise<void> {
  // Transcoding is deterministic, so an earlier job's rendition has the same frames.
  if (video.rendition) return;

  const playbackPath = path.join(outputDirectory, OUTPUT_FILE_NAMES.playback);
  const thumbnailPath = path.join(outputDirectory, OUTPUT_FILE_NAMES.thumbnail);
  const keys = await Promise.all([
    storeDerivedFile(context, video, 'rendition', playbackPath),
    storeDerivedFile(context, video, 'thumbnail', thumbnailPath),
  ]);
  const [renditionKey, thumbnailKey] = keys;
  const videoFields = {
    rendition: { key: renditionKey, width, height, fps, frame_count: frameCount },
    thumb_key: thumbnailKey,
    duration_s: getStoredDurationSec(durationSec),
  };
  if (await updateRunningJob(context.db, job, videoFields, keys)) return;
  await Promise.all(keys.map((key) => deleteMedia(context, key)));
}
