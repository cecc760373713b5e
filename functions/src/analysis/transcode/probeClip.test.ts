import { copyFile, stat, truncate, writeFile } from 'node:fs/promises';
import { MAX_VIDEO_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import { describe, expect, it } from 'vitest';
import { createClipFixture } from '../../../../tests/support/clipFiles';
import { probeClip } from './probeClip';

const { createPath, createClip, runFfmpeg } = createClipFixture();

const SOURCE = 'testsrc2=s=320x180:r=10:d=4';

async function createFile(content: string, extension = '.mp4'): Promise<string> {
  const filePath = createPath(extension);
  await writeFile(filePath, content);
  return filePath;
}

async function resizeFile(file: Promise<string>, getSize: (size: number) => number) {
  const filePath = await file;
  await truncate(filePath, Math.floor(getSize((await stat(filePath)).size)));
  return filePath;
}

function createStillClip(durationSec: number): Promise<string> {
  return createClip(`color=s=64x64:r=2:d=${durationSec}`);
}

async function createPlaylist(): Promise<string> {
  const segmentPath = await runFfmpeg('.ts', `-f lavfi -i ${SOURCE}`);
  return createFile(`#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${segmentPath}\n#EXT-X-ENDLIST`);
}

async function createConcatList(): Promise<string> {
  const fileName = (await createClip(SOURCE)).split('/').at(-1);
  return createFile(`ffconcat version 1.0\nfile ${fileName}\n`);
}

const halveSize = (size: number) => size / 2;

describe('probeClip', () => {
  it.each([
    ['an empty file', 'not_video', () => createFile('')],
    ['a renamed text file', 'not_video', () => createFile('Practice notes\n'.repeat(100))],
    [
      'a container outside the whitelist',
      'not_video',
      () => runFfmpeg('.gif', `-f lavfi -i ${SOURCE} -t 1`),
    ],
    ['an HLS playlist of a valid local clip', 'playlist', createPlaylist],
    ['a concat list of a valid local clip', 'playlist', createConcatList],
    ['an audio-only MP4', 'audio_only', () => runFfmpeg('.mp4', '-f lavfi -i sine=d=1')],
    ['a WAV file', 'audio_only', () => runFfmpeg('.wav', '-f lavfi -i sine=d=1')],
    ['a single frame', 'single_frame', () => createClip(SOURCE, '-frames:v 1')],
    [
      'a codec outside the whitelist',
      'unsupported_codec',
      () => runFfmpeg('.mkv', `-f lavfi -i ${SOURCE} -t 1 -c:v ffv1`),
    ],
    [
      'an MP4 truncated before its index',
      'damaged',
      () => resizeFile(createClip(SOURCE), halveSize),
    ],
    [
      'an MP4 truncated after its index',
      'damaged',
      () => resizeFile(createClip(SOURCE, '-movflags +faststart'), halveSize),
    ],
    [
      'a truncated Matroska file',
      'damaged',
      () => resizeFile(createClip(SOURCE, '-f matroska'), halveSize),
    ],
    ['a frame wider than 4096 px', 'frame_too_large', () => createClip('color=s=4400x128:d=0.1')],
    ['an 8K frame', 'frame_too_large', () => createClip('color=s=7680x4320:r=2:d=1')],
    ['a frame of 32 px', 'frame_too_small', () => createClip('color=s=32x32:d=1')],
    ['a clip 2 s over the limit', 'too_long', () => createStillClip(MAX_VIDEO_DURATION_SEC + 2)],
    ['a clip of 10 minutes', 'too_long', () => createStillClip(600)],
    [
      'a long clip whose header has no duration',
      'too_long',
      () => createClip('color=s=64x64:r=2:d=90', '-f matroska -live 1'),
    ],
    [
      'a file over the size limit',
      'too_large',
      () => resizeFile(createClip(SOURCE), () => MAX_VIDEO_SIZE_BYTES + 1),
    ],
  ])('rejects %s as %s', async (_description, reason, createInput) => {
    await expect(probeClip(await createInput())).rejects.toMatchObject({ reason });
  });

  it('accepts a clip that the camera stopped just past the limit', async () => {
    const clip = await probeClip(await createStillClip(MAX_VIDEO_DURATION_SEC + 0.5));

    expect(clip.durationSec).toBeCloseTo(MAX_VIDEO_DURATION_SEC + 0.5);
  });

  it('measures the duration of a clip whose header has none', async () => {
    const clip = await probeClip(await createClip(SOURCE, '-f matroska -live 1'));

    expect(clip.durationSec).toBeCloseTo(4, 1);
  });

  it('applies the pixel aspect ratio to the size', async () => {
    const clip = await probeClip(await createClip(SOURCE, '-vf setsar=2'));

    expect(clip).toMatchObject({ width: 640, height: 180 });
  });

  it('reads a file whose name has a colon, spaces and a percent sign', async () => {
    const inputPath = createPath(' take: 100%d.mp4');
    await copyFile(await createClip(SOURCE), inputPath);

    await expect(probeClip(inputPath)).resolves.toMatchObject({ width: 320 });
  });
});
