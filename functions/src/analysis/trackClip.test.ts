import path from 'node:path';
import { JOINT } from '@clubform/domain/keypoints';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { renderClip } from '../../../dev/athlete/renderClip';
import { createClipFixture } from '../../../tests/support/clipFiles';
import { ensurePoseModels } from '../../scripts/ensurePoseModels';
import type { PoseTrack } from './poseTrack';
import { trackClip, type TrackClipOptions, type TrackedClip } from './trackClip';

const { createPath, createClip, runFfmpeg } = createClipFixture();

const SQUAT = { durationSec: 3, fps: 15, shortSidePx: 360 };

let modelDirectory: string;
let original: TrackedClip;
beforeAll(async () => {
  modelDirectory = await ensurePoseModels();
  original = await trackFile(await renderClip(SQUAT));
});

function trackFile(
  inputPath: string,
  options: Partial<TrackClipOptions> = {},
): Promise<TrackedClip> {
  return trackClip({ inputPath, outputDirectory: createPath(), modelDirectory, ...options });
}

/** The left hip's x in every frame, in 0–1; NaN where there is no pose. */
function getHipPositions({ poses, width }: PoseTrack): number[] {
  return poses.map((pose) => (pose?.keypoints[JOINT.leftHip].x ?? NaN) / width);
}

describe('trackClip', () => {
  it('gives the same track for the same file', async () => {
    const repeated = await trackFile(await renderClip(SQUAT));

    expect(repeated.track).toEqual(original.track);
  });

  it('takes the thumbnail from the frame that findKeyEventFrame gives', async () => {
    const inputPath = await createClip(
      'color=black:s=64x64:r=10:d=1,drawbox=c=white:t=fill:enable=eq(n\\,9)',
    );
    const outputDirectory = createPath();

    await trackFile(inputPath, { outputDirectory, findKeyEventFrame: () => 9 });

    const { channels } = await sharp(path.join(outputDirectory, 'thumbnail.jpg')).stats();
    expect(channels[0].mean).toBeGreaterThan(240);
  });

  it('follows a small athlete while the camera pans', async () => {
    const pan = 'pad=1600:900:800:200:gray,crop=960:900:240+120*t:0';

    const panned = await trackFile(
      await runFfmpeg('.mp4', '-i', [await renderClip(SQUAT)], `-vf ${pan} -preset ultrafast`),
    );

    const errors = getHipPositions(original.track).map((x, index) => {
      const expected = (x * 360 + 560 - (120 * index) / SQUAT.fps) / 960;
      return Math.abs(getHipPositions(panned.track)[index] - expected);
    });
    expect(Math.max(...errors)).toBeLessThan(0.03);
  });

  it('finds a cut and tracks the athlete on both sides of it', async () => {
    const cut =
      '[0]split[a][b];[a]pad=960:640:0:0:black[l];[b]pad=960:640:600:0:white[r];[l][r]concat';
    const inputPath = await runFfmpeg(
      '.mp4',
      '-t 1 -i',
      [await renderClip(SQUAT)],
      `-filter_complex ${cut} -preset ultrafast`,
    );

    const result = await trackFile(inputPath);

    expect(result.track.sceneCutFrameIndexes).toEqual([15]);
    expect(getHipPositions(result.track).map(Math.round).join('')).toBe(
      '0'.repeat(15) + '1'.repeat(15),
    );
  });

  describe('with a teammate in the frame', () => {
    let inputPath: string;
    let automatic: TrackedClip;
    beforeAll(async () => {
      inputPath = await renderClip({
        ...SQUAT,
        orientation: 'landscape',
        secondPerson: 'exercising',
      });
      automatic = await trackFile(inputPath);
    });

    it('stays on the nearer, central person', () => {
      expect(Math.min(...getHipPositions(automatic.track))).toBeGreaterThan(0.35);
    });

    it('lists both people and marks one as the athlete', () => {
      const flags = automatic.detectedPeople?.boxes.map((box) => box.is_athlete);

      expect(flags?.sort()).toEqual([false, true]);
    });

    it('tracks the teammate when the user picks them', async () => {
      const { t_sec, boxes } = automatic.detectedPeople!;
      const { x, y, width, height } = boxes.find((box) => !box.is_athlete)!;

      const picked = await trackFile(inputPath, {
        athletePoint: { t_sec, x: x + width / 2, y: y + height / 2 },
      });

      expect(Math.max(...getHipPositions(picked.track))).toBeLessThan(0.35);
    });
  });
});
