import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { keypointFileSchema } from '@clubform/domain/keypoints';
import { execa } from 'execa';
import { beforeAll, describe, expect, it } from 'vitest';
import { renderClip } from '../../../dev/athlete/renderClip';
import { createClipFixture } from '../../../tests/support/clipFiles';
import { ensurePoseModels } from '../../scripts/ensurePoseModels';
import { analyzeClip, type AnalyzeClipOptions, type ClipAnalysis } from './analyzeClip';

const { createPath, createClip } = createClipFixture();

const SQUAT = { durationSec: 3, fps: 15, shortSidePx: 360 };

let modelDirectory: string;
beforeAll(async () => {
  modelDirectory = await ensurePoseModels();
});

function analyzeFile(inputPath: string, options: Partial<AnalyzeClipOptions> = {}) {
  const defaults = {
    outputDirectory: createPath(),
    movementLabel: 'Squat',
    sport: 'other',
  } as const;
  return analyzeClip({ ...defaults, inputPath, modelDirectory, ...options });
}

describe('analyzeClip', () => {
  describe('on a squat', () => {
    const outputDirectory = createPath();
    const fractions: number[] = [];
    let filesAtRendition: string[];
    let analysis: ClipAnalysis;
    beforeAll(async () => {
      analysis = await analyzeFile(await renderClip(SQUAT), {
        outputDirectory,
        onProgress: (fraction) => fractions.push(fraction),
        onRendition: () => {
          filesAtRendition = readdirSync(outputDirectory);
        },
      });
    });

    it('scores the repetition', () => {
      expect(analysis.outcome).toMatchObject({
        error: null,
        repetitions: [{ key_event_sec: expect.closeTo(1.5, 0) }],
      });
    });

    it('writes keypoints for every frame of the rendition', async () => {
      const json = await readFile(path.join(outputDirectory, 'keypoints.json'), 'utf8');

      const { frames } = keypointFileSchema.parse(JSON.parse(json));
      expect(frames.filter(({ pts }) => pts[0][2] > 0.5)).toHaveLength(
        analysis.rendition!.frameCount,
      );
    });

    it('calls onRendition once the playback and thumbnail files exist', () => {
      expect(filesAtRendition.sort()).toEqual(['playback.mp4', 'thumbnail.jpg']);
    });

    it('reports progress that rises from 0 to 1', () => {
      expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort((a, b) => a - b), 1]);
    });
  });

  describe('on an empty gym', () => {
    const outputDirectory = createPath();
    let analysis: ClipAnalysis;
    beforeAll(async () => {
      analysis = await analyzeFile(await renderClip({ ...SQUAT, isEmptyGym: true }), {
        outputDirectory,
      });
    });

    it('finds no athlete', () => {
      expect(analysis).toMatchObject({
        outcome: { error_code: 'no_athlete', score: null },
        hasKeypoints: false,
        detectedPeople: null,
      });
    });

    it('still writes all three files', () => {
      expect(readdirSync(outputDirectory).sort()).toEqual([
        'keypoints.json',
        'playback.mp4',
        'thumbnail.jpg',
      ]);
    });
  });

  it("gives an invalid file's reason as an outcome", async () => {
    const inputPath = createPath('.mp4');
    await writeFile(inputPath, '#EXTM3U\n');

    expect(await analyzeFile(inputPath)).toMatchObject({
      outcome: { error_code: 'invalid_file', error: 'This file is a playlist, not a video.' },
      rendition: null,
    });
  });

  it('gives a clip whose frames cannot be decoded as damaged', async () => {
    const inputPath = await createClip('testsrc2=s=320x180:d=1');
    const bytes = await readFile(inputPath);
    await writeFile(
      inputPath,
      bytes.fill(0xff, bytes.indexOf('mdat') + 4, bytes.lastIndexOf('moov') - 4),
    );

    expect((await analyzeFile(inputPath)).outcome.error).toBe(
      'This video is incomplete or damaged.',
    );
  });

  it('rejects with the reason of an abort, and leaves no ffmpeg running', async () => {
    const inputPath = await createClip('color=s=320x180:d=30');
    const controller = new AbortController();
    const reason = new Error('Deadline exceeded');

    const analysis = analyzeFile(inputPath, {
      signal: controller.signal,
      onProgress: () => controller.abort(reason),
    });

    await expect(analysis).rejects.toBe(reason);
    expect((await execa('ps', ['-A', '-ww', '-o', 'args='])).stdout).not.toContain(inputPath);
  });
});
