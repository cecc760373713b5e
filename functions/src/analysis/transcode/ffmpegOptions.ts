import path from 'node:path';
import type { Options } from 'execa';

// Production runs ffmpeg 4.4, so this directory uses no option that is newer.

export const MAX_FRAME_SIDE_PIXELS = 4096;

/** Decoders count the padding that they add to each row. */
const MAX_DECODED_PIXEL_COUNT = (MAX_FRAME_SIDE_PIXELS + 128) ** 2;

/** The prefix stops ffmpeg from reading part of the path as a protocol or an option. */
export function toFileUrl(filePath: string): string {
  return `file:${path.resolve(filePath)}`;
}

/** Restricts ffmpeg or ffprobe to one local MP4, MOV, 3GP, Matroska or WebM file. */
export function getInputArguments(filePath: string): string[] {
  return [
    ...['-loglevel', 'error'],
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', 'mov,matroska'],
    ...['-max_pixels', String(MAX_DECODED_PIXEL_COUNT)],
    ...['-i', toFileUrl(filePath)],
  ];
}

type ProcessOptions = Pick<Options, 'timeout' | 'cancelSignal' | 'killSignal'> & {
  stdin: 'ignore';
};

/** SIGKILL, because ffmpeg does not act on SIGTERM while it is blocked on a full pipe. */
export function getProcessOptions(
  timeoutMs: number,
  signal: AbortSignal | undefined,
): ProcessOptions {
  return {
    stdin: 'ignore',
    timeout: timeoutMs,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
  };
}
