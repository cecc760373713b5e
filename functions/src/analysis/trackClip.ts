import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { AthletePoint, DetectedPeople } from '@clubform/domain/documents/analysis';
import { OUTPUT_FILE_NAMES } from './outputFiles';
import { chooseThumbnailFrame } from './pose/chooseThumbnailFrame';
import { filterTrack } from './pose/filterTrack';
import { followAthlete, isTrackOnAthlete } from './pose/followAthlete';
import { listDetectedPeople } from './pose/listDetectedPeople';
import { loadInference } from './pose/loadInference';
import { scanClip } from './pose/scanClip';
import { selectAthlete } from './pose/selectAthlete';
import type { PoseTrack } from './poseTrack';
import { InvalidClipError } from './transcode/invalidClipError';
import { probeClip } from './transcode/probeClip';
import { decodeRendition, type Frame } from './transcode/readFrames';
import { chooseRenditionFormat, type RenditionInfo } from './transcode/renditionFormat';
import { transcodeClip } from './transcode/transcodeClip';
import { writeThumbnail } from './transcode/writeThumbnail';

/** The ranges of progress that the two passes cover. Most clips need only the first. */
const FIRST_PASS_PROGRESS = { start: 0, end: 0.8 };
const SECOND_PASS_PROGRESS = { start: 0.8, end: 0.98 };

export interface TrackClipOptions {
  inputPath: string;
  outputDirectory: string;
  modelDirectory: string;
  /** The person that the user picked. Without it, the athlete is selected automatically. */
  athletePoint?: AthletePoint | null;
  signal?: AbortSignal;
  /** Called for every frame, with a fraction in 0–1 that never decreases. */
  onProgress?: (fraction: number) => void;
  /** Gives the thumbnail's frame from the first pass's track; null leaves the default choice. */
  findKeyEventFrame?: (track: PoseTrack) => number | null;
  /** Called, and awaited, once the playback and thumbnail files are complete. */
  onRendition?: (rendition: RenditionInfo) => void | Promise<void>;
}

export interface TrackedClip {
  rendition: RenditionInfo;
  /** Every pose is null if the clip has no athlete. */
  track: PoseTrack;
  detectedPeople: DetectedPeople | null;
}

/**
 * Writes the playback rendition and the thumbnail, and tracks the athlete. Throws
 * InvalidClipError for a file that cannot be accepted.
 */
export async function trackClip(options: TrackClipOptions): Promise<TrackedClip> {
  const { inputPath, outputDirectory, athletePoint, signal } = options;
  const clip = await probeClip(inputPath, signal);
  const format = chooseRenditionFormat(clip);
  const { fps } = format;
  const inference = await loadInference(options.modelDirectory);
  await mkdir(outputDirectory, { recursive: true });

  async function* reportProgress(
    frames: AsyncIterable<Frame>,
    { start, end }: { start: number; end: number },
  ): AsyncGenerator<Frame> {
    for await (const frame of frames) {
      signal?.throwIfAborted();
      options.onProgress?.(
        start + (end - start) * Math.min(1, frame.index / fps / clip.durationSec),
      );
      yield frame;
    }
  }

  const renditionPath = path.join(outputDirectory, OUTPUT_FILE_NAMES.playback);
  const sourceFrames = transcodeClip({
    inputPath,
    outputPath: renditionPath,
    clip,
    format,
    signal,
  });
  const scan = await scanClip(
    reportProgress(sourceFrames, FIRST_PASS_PROGRESS),
    format,
    inference,
    Boolean(athletePoint),
  );
  const frameCount = scan.poses.length;
  if (frameCount === 0) throw new InvalidClipError('damaged', 'ffmpeg decoded no frame');

  const { shots } = scan;
  const sceneCutFrameIndexes = shots.slice(1).flatMap(([first]) => first?.frameIndex ?? []);
  const createTrack = (poses: PoseTrack['poses']): PoseTrack =>
    filterTrack({ ...format, poses, sceneCutFrameIndexes });
  let track = createTrack(scan.poses);

  const rendition = { ...format, frameCount, durationSec: frameCount / fps };
  let frameIndex = chooseThumbnailFrame(track.poses);
  try {
    frameIndex = options.findKeyEventFrame?.(track) ?? frameIndex;
  } finally {
    // The clip must play even if scoring throws.
    const outputPath = path.join(outputDirectory, OUTPUT_FILE_NAMES.thumbnail);
    await writeThumbnail({ renditionPath, outputPath, frameIndex, fps, signal });
    await options.onRendition?.(rendition);
  }

  const sightings = selectAthlete(shots, format, athletePoint);
  if (!isTrackOnAthlete(scan, sightings)) {
    const frames = reportProgress(
      decodeRendition(renditionPath, format, signal),
      SECOND_PASS_PROGRESS,
    );
    track = createTrack(
      await followAthlete({ frames, fps, estimator: inference, scan, sightings }),
    );
  }
  // Detections that gave no track are objects, unless the user picked one and may pick again.
  const hasPeople = athletePoint || track.poses.some((pose) => pose !== null);
  const detectedPeople = hasPeople ? listDetectedPeople(shots.flat(), sightings, format) : null;
  return { rendition, track, detectedPeople };
}
