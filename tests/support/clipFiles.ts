import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll } from 'vitest';

/** Creates files in a temporary directory that is removed after the test file. */
export function createClipFixture() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'clubform-clips-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));

  function createPath(extension = ''): string {
    return path.join(directory, `${randomUUID()}${extension}`);
  }

  /** An argument string is split at spaces; an array's items are passed as they are. */
  async function runFfmpeg(extension: string, ...argumentGroups: (string | string[])[]) {
    const outputPath = createPath(extension);
    const ffmpegArguments = argumentGroups.flatMap((group) =>
      typeof group === 'string' ? group.split(' ').filter(Boolean) : group,
    );
    await execa('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments, outputPath]);
    return outputPath;
  }

  /** Encodes a lavfi source, such as "testsrc2=s=320x180:d=1", as H.264 in MP4. */
  function createClip(source: string, outputArguments = ''): Promise<string> {
    const encoding = '-pix_fmt yuv420p -preset ultrafast';
    return runFfmpeg('.mp4', '-f lavfi -i', [source], encoding, outputArguments);
  }

  return { createPath, runFfmpeg, createClip };
}
