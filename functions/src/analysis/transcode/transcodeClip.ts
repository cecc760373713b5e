import { ExecaError } from 'execa';
import { getInputArguments, toFileUrl } from './ffmpegOptions';
import { InvalidClipError } from './invalidClipError';
import type { ClipInfo } from './probeClip';
import { RAW_OUTPUT_ARGUMENTS, readFrames, type Frame } from './readFrames';
import type { RenditionFormat } from './renditionFormat';
import { getVideoFilters } from './videoFilters';

/** Short, so that scrubbing and frame stepping decode few frames. */
const KEYFRAME_INTERVAL_SEC = 0.5;

const DECODE_ERROR_PATTERN = /Invalid data found|Error while decoding|Could not find codec param/;

export interface TranscodeOptions {
  inputPath: string;
  outputPath: string;
  clip: ClipInfo;
  format: RenditionFormat;
  signal?: AbortSignal;
}

function getAudioArguments({ audioStreamIndex }: ClipInfo): string[] {
  if (audioStreamIndex === null) return [];
  return [
    ...['-map', `0:${audioStreamIndex}`],
    ...['-codec:a', 'aac', '-aac_coder', 'fast', '-b:a', '96k', '-ac', '2', '-ar', '48000'],
  ];
}

function getRenditionArguments({ clip, format, outputPath }: TranscodeOptions): string[] {
  return [
    ...['-codec:v', 'libx264', '-preset', 'ultrafast', '-crf', '24'],
    // These recover most of the superfast preset's compression, at little more than half its time.
    ...['-x264-params', 'cabac=1:deblock=1:8x8dct=1'],
    // x264's output depends on its thread count, and a second tracking pass reads that output.
    ...['-threads', '2'],
    ...['-g', String(Math.ceil(format.fps * KEYFRAME_INTERVAL_SEC))],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-color_range', 'tv'],
    ...getAudioArguments(clip),
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-max_muxing_queue_size', '4096'],
    ...['-movflags', '+faststart', '-f', 'mp4', '-y', toFileUrl(outputPath)],
  ];
}

/**
 * Decodes the clip once, writing the playback rendition and yielding the frames that it encodes.
 * The file is complete when the iteration ends.
 */
export async function* transcodeClip(options: TranscodeOptions): AsyncGenerator<Frame> {
  const { inputPath, clip, format, signal } = options;
  const filters = getVideoFilters(clip, format).join(',');
  const ffmpegArguments = [
    // Bounds the work if the file holds more than the probe read.
    ...['-t', String(clip.durationSec + 1)],
    ...['-threads', '2', ...getInputArguments(inputPath)],
    ...['-filter_complex', `[0:${clip.videoStreamIndex}]${filters},split[rendition][raw]`],
    ...['-map', '[rendition]', ...getRenditionArguments(options)],
    ...['-map', '[raw]', ...RAW_OUTPUT_ARGUMENTS],
  ];
  try {
    yield* readFrames(ffmpegArguments, format, signal);
  } catch (error) {
    const hasExited = error instanceof ExecaError && error.exitCode !== undefined;
    if (hasExited && DECODE_ERROR_PATTERN.test(error.message)) {
      throw new InvalidClipError('damaged', error.message);
    }
    throw error;
  }
}
