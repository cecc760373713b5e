import { execFileSync } from 'node:child_process';
import { JOINT } from '@clubform/domain/keypoints';
import { describe, expect, it } from 'vitest';
import { getFrameSize, getKeyEventTimes, getTruePose } from './groundTruth';
import { renderClip, type ClipOptions } from './renderClip';

const SMALL_CLIP: ClipOptions = { durationSec: 1, fps: 10, shortSidePx: 90 };

function getTrunkLeanDegrees(options: ClipOptions, timeSec: number): number {
  const { width, height } = getFrameSize(options);
  const pose = getTruePose(options, timeSec);
  const [shoulder, hip] = [pose[JOINT.rightShoulder], pose[JOINT.rightHip]];
  const radians = Math.atan2((shoulder[0] - hip[0]) * width, (hip[1] - shoulder[1]) * height);
  return Math.round((radians * 180) / Math.PI);
}

describe('renderClip', () => {
  it('encodes the requested size, frame rate and frame count', async () => {
    const clipPath = await renderClip(SMALL_CLIP);

    const entries = ['-show_entries', 'stream=width,height,r_frame_rate,nb_frames'];
    const output = execFileSync('ffprobe', ['-v', 'error', ...entries, '-of', 'csv=p=0', clipPath]);
    expect(output.toString().trim()).toBe('90,160,10/1,10');
  });

  it('returns one path to concurrent callers with equal options', async () => {
    const options: ClipOptions = { ...SMALL_CLIP, movement: 'lunge' };

    const [firstPath, secondPath] = await Promise.all([renderClip(options), renderClip(options)]);

    expect(secondPath).toBe(firstPath);
  });
});

describe('getTruePose', () => {
  it('applies a fault only to its repetitions', () => {
    const options: ClipOptions = { faults: [{ kind: 'trunk-lean', repetitions: [2] }] };

    const leans = getKeyEventTimes(options).map((timeSec) => getTrunkLeanDegrees(options, timeSec));

    expect(leans).toEqual([36, 68]);
  });

  it.each(['squat', 'lunge', 'push-up', 'vertical-jump', 'jump-shot'] as const)(
    'keeps every joint of a %s inside the frame',
    (movement) => {
      const coordinates = [0, 0.5, 1, 1.5, 2].flatMap((timeSec) =>
        getTruePose({ movement }, timeSec).flatMap(([x, y]) => [x, y]),
      );

      expect(coordinates.filter((value) => !(value > 0 && value < 1))).toEqual([]);
    },
  );
});
