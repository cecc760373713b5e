import type { BackendDependencies } from '../../functions/src/core/backendContext';
import { analysisJobSchema, type AnalysisJob } from '../../functions/src/videos/queueAnalysis';
import { runAnalysisJob } from '../../functions/src/videos/runAnalysisJob';
import { uploadVideoFile, type VideoFile } from './uploadVideoFile';

/** Uploads a file and runs the real analysis job on it, in this process. Returns the video id. */
export async function addAnalyzedVideo(
  dependencies: BackendDependencies,
  file: VideoFile,
): Promise<string> {
  const jobs: AnalysisJob[] = [];
  const context = {
    ...dependencies,
    taskQueue: {
      enqueue: async (_name: string, payload: unknown) =>
        void jobs.push(analysisJobSchema.parse(payload)),
    },
  };
  const videoId = await uploadVideoFile(context, file);
  for (const job of jobs) await runAnalysisJob(context, job);
  return videoId;
}
