import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { resolveClipOptions, type ClipOptions, type ClipSpec } from './clipOptions';
import { renderFrames } from './renderFrames';

export type { ClipOptions } from './clipOptions';

const CACHE_DIRECTORY = path.join(__dirname, '../.cache/clips');

/** Part of the cache key: increment it when the drawing or an animation changes. */
const RENDERER_VERSION = 3;

const pendingRenders = new Map<string, Promise<void>>();

async function encodeClip(spec: ClipSpec, clipPath: string): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  // The rename is atomic, so another process never reads a partial file.
  const temporaryPath = `${clipPath}.${randomUUID()}.tmp`;
  try {
    const encoding = promisify(execFile)('ffmpeg', [
      ...['-v', 'error', '-f', 'image2pipe', '-c:v', 'mjpeg', '-r', `${spec.fps}`, '-i', '-'],
      ...['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p'],
      ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
      ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '21', '-threads', '1'],
      ...['-movflags', '+faststart', '-f', 'mp4', temporaryPath],
    ]);
    const { stdin } = encoding.child;
    if (!stdin) throw new Error('ffmpeg was spawned without a stdin pipe');
    await Promise.all([encoding, pipeline(renderFrames(spec), stdin)]);
    await rename(temporaryPath, clipPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Returns the path of a cached MP4 that callers share: copy it before changing or deleting it. */
export async function renderClip(options: ClipOptions = {}): Promise<string> {
  const spec = resolveClipOptions(options);
  const hash = createHash('sha256')
    .update(JSON.stringify([RENDERER_VERSION, spec]))
    .digest('hex');
  const clipPath = path.join(CACHE_DIRECTORY, `${spec.movement}-${hash.slice(0, 16)}.mp4`);
  if (existsSync(clipPath)) return clipPath;

  const render =
    pendingRenders.get(clipPath) ??
    encodeClip(spec, clipPath).finally(() => pendingRenders.delete(clipPath));
  pendingRenders.set(clipPath, render);
  await render;
  return clipPath;
}
