import { readFile, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { createClipFixture } from '../../../../tests/support/clipFiles';
import { sampleFrame } from '../pose/sampleFrame';
import { probeClip } from './probeClip';
import { decodeRendition, type Frame } from './readFrames';
import { chooseRenditionFormat } from './renditionFormat';
import { transcodeClip } from './transcodeClip';

const { createPath, createClip, runFfmpeg } = createClipFixture();

const SOURCE = 'testsrc2=s=320x180:r=30:d=1';

async function collectFrames(frames: AsyncIterable<Frame>): Promise<Frame[]> {
  const collected = [];
  for await (const frame of frames) collected.push(frame);
  return collected;
}

async function transcodeFile(inputPath: string) {
  const clip = await probeClip(inputPath);
  const format = chooseRenditionFormat(clip);
  const outputPath = createPath('.mp4');
  const frames = await collectFrames(transcodeClip({ inputPath, outputPath, clip, format }));
  return { format, frames, outputPath };
}

async function describeFile(filePath: string): Promise<string> {
  return (await execa('ffprobe', ['-show_format', '-show_streams', filePath])).stdout;
}

/** RGB in 0–255. */
function readColor(frame: Frame, x: number, y: number): number[] {
  const region = { center: { x, y }, width: 1, height: 1, rotation: 0 };
  return [...sampleFrame(frame, region, 1, 1)].map((value) => value * 255);
}

/** Writes a 90° clockwise display matrix into the track header, as a phone held upright does. */
async function addRotation(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + 4 * index),
  );
  await writeFile(filePath, bytes);
  return filePath;
}

describe('transcodeClip', () => {
  it.each([
    ['1920x1080', 30, { width: 1280, height: 720, fps: 30 }],
    ['1080x1920', 25, { width: 720, height: 1280, fps: 25 }],
    ['1440x1080', 60, { width: 960, height: 720, fps: 60 }],
    ['320x180', 240, { width: 320, height: 180, fps: 60 }],
  ])('turns %s at %d fps into %o', async (size, fps, expected) => {
    const { outputPath } = await transcodeFile(await createClip(`color=s=${size}:r=${fps}:d=0.2`));

    const { width, height, nominalFps } = await probeClip(outputPath);
    expect({ width, height, fps: nominalFps }).toEqual(expected);
  });

  it('accepts odd dimensions', async () => {
    const { format } = await transcodeFile(
      await createClip('testsrc=s=321x181:d=0.2', '-pix_fmt yuv444p'),
    );

    expect(format).toMatchObject({ width: 322, height: 182 });
  });

  it('turns a rotated clip upright', async () => {
    const whiteLeftHalf = 'color=black:s=320x180:d=0.2,drawbox=w=160:h=180:c=white:t=fill';
    const { outputPath, format } = await transcodeFile(
      await addRotation(await createClip(whiteLeftHalf)),
    );

    const [frame] = await collectFrames(decodeRendition(outputPath, format));
    expect(format).toMatchObject({ width: 180, height: 320 });
    expect(readColor(frame, 170, 40)[0]).toBeGreaterThan(240);
    expect(readColor(frame, 10, 280)[0]).toBeLessThan(15);
  });

  it.each([
    ['constant', ''],
    ['variable', '-vf select=mod(n\\,7)*mod(n\\,5) -vsync vfr'],
  ])('yields as many frames as it encodes, at a %s input rate', async (_rate, outputArguments) => {
    const { frames, outputPath, format } = await transcodeFile(
      await createClip(SOURCE, outputArguments),
    );

    expect(await collectFrames(decodeRendition(outputPath, format))).toHaveLength(frames.length);
  });

  it('repeats the first frame until a video stream that starts after the audio', async () => {
    const videoPath = await createClip(SOURCE);
    const inputPath = await runFfmpeg(
      '.mp4',
      '-f lavfi -i sine=d=1.5 -itsoffset 0.5 -i',
      [videoPath],
      '-c:v copy',
    );

    const { frames } = await transcodeFile(inputPath);

    expect(frames).toHaveLength(45);
  });

  it.each([
    ['BT.709', 'm=bt709:r=tv', '-colorspace bt709', 4],
    ['BT.601', 'm=170m:r=tv', '-colorspace smpte170m', 4],
    ['full-range BT.601', 'm=170m:r=pc', '-colorspace smpte170m -color_range pc', 4],
    [
      'HLG',
      'm=2020_ncl:p=2020:t=arib-std-b67:npl=203',
      '-colorspace bt2020nc -color_trc arib-std-b67',
      35,
    ],
    [
      'PQ',
      'm=2020_ncl:p=2020:t=smpte2084:npl=203',
      '-colorspace bt2020nc -color_trc smpte2084',
      20,
    ],
  ])('keeps the colour of a %s clip', async (name, conversion, tags, tolerance) => {
    const expected = [176, 96, 48];
    const pixelFormat = name.includes('BT.') ? 'yuv420p' : 'yuv420p10le';
    const source = `color=0xB06030:s=64x64:d=0.2,format=gbrp,zscale=pin=709:tin=709:p=709:t=709:${conversion},format=${pixelFormat}`;

    const { frames } = await transcodeFile(
      await createClip(source, `-pix_fmt ${pixelFormat} ${tags}`),
    );

    const errors = readColor(frames[0], 32, 32).map((value, i) => Math.abs(value - expected[i]));
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });

  it('removes the location and other metadata', async () => {
    const tags =
      '-metadata location=+51.5007-000.1246/ -metadata title=private -metadata:s:v handler_name=private';
    const inputPath = await createClip(SOURCE, tags);

    const { outputPath } = await transcodeFile(inputPath);

    expect(await describeFile(inputPath)).toContain('+51.5007');
    expect(await describeFile(outputPath)).not.toMatch(/TAG:location|private/);
  });

  it('keeps the audio, as AAC', async () => {
    const inputPath = await runFfmpeg(
      '.mov',
      `-f lavfi -i ${SOURCE} -f lavfi -i sine=d=1 -c:a pcm_s16le`,
    );

    const { outputPath } = await transcodeFile(inputPath);

    expect(await describeFile(outputPath)).toContain('codec_name=aac');
  });

  it('puts the index before the media data', async () => {
    const bytes = await readFile((await transcodeFile(await createClip(SOURCE))).outputPath);

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});
