import type { Readable } from 'node:stream';
import { ANALYSIS_TIMEOUT_MS } from '@clubform/domain/limits';
import { execa } from 'execa';
import { getInputArguments, getProcessOptions } from './ffmpegOptions';
import type { RenditionFormat } from './renditionFormat';

/** How many frames ffmpeg may decode ahead of their consumer. */
const FRAME_QUEUE_SIZE = 48;

/** Frames share a ring of buffers: allocating one per frame causes a full GC every few frames. */
export const FRAME_BUFFER_COUNT = 32;

/** pixels is overwritten by the frame whose index is FRAME_BUFFER_COUNT higher. */
export interface Frame {
  index: number;
  width: number;
  height: number;
  /** Planar, limited-range BT.709 yuv420p. */
  pixels: Uint8Array;
}

/**
 * Inference blocks the event loop, and a pipe holds only a fraction of a frame. The fifo muxer
 * queues frames inside ffmpeg, so that it keeps working meanwhile.
 */
export const RAW_OUTPUT_ARGUMENTS = [
  ...['-codec:v', 'rawvideo'],
  ...['-f', 'fifo', '-fifo_format', 'rawvideo', '-queue_size', String(FRAME_QUEUE_SIZE)],
  'pipe:1',
];

async function* splitFrames(stream: Readable, format: RenditionFormat): AsyncGenerator<Frame> {
  const { width, height } = format;
  const frameByteCount = width * height * 1.5;
  const buffers: Buffer[] = [];
  let filledByteCount = 0;
  let index = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const pixels = (buffers[index % FRAME_BUFFER_COUNT] ??= Buffer.alloc(frameByteCount));
      const copiedByteCount = chunk.copy(pixels, filledByteCount, chunkOffset);
      chunkOffset += copiedByteCount;
      filledByteCount += copiedByteCount;
      if (filledByteCount === frameByteCount) {
        yield { index: index++, width, height, pixels };
        filledByteCount = 0;
      }
    }
  }
}

/** Runs ffmpeg and yields the frames on its standard output. ffmpeg has exited when this ends. */
export async function* readFrames(
  ffmpegArguments: string[],
  format: RenditionFormat,
  signal?: AbortSignal,
): AsyncGenerator<Frame> {
  signal?.throwIfAborted();
  const ffmpeg = execa('ffmpeg', ffmpegArguments, {
    ...getProcessOptions(ANALYSIS_TIMEOUT_MS, signal),
    buffer: { stdout: false },
    reject: false,
  });
  try {
    yield* splitFrames(ffmpeg.stdout, format);
    const result = await ffmpeg;
    if (result instanceof Error) throw result;
  } finally {
    ffmpeg.kill();
    await ffmpeg;
  }
}

export function decodeRendition(
  renditionPath: string,
  format: RenditionFormat,
  signal?: AbortSignal,
): AsyncGenerator<Frame> {
  const inputArguments = getInputArguments(renditionPath);
  return readFrames([...inputArguments, '-map', '0:v', ...RAW_OUTPUT_ARGUMENTS], format, signal);
}
