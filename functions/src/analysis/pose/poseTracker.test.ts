import { JOINT } from '@clubform/domain/keypoints';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createFrame, createPose } from '../../../../tests/support/stickPeople';
import type { Frame } from '../transcode/readFrames';
import { getSeedCrop } from './estimatePose';
import { PoseTracker } from './poseTracker';

const FPS = 30;
const FRAME_COUNT = 60;

/** getX gives the person's position in each frame, or null where they are absent. */
async function trackPerson(getX: (frameIndex: number) => number | null, seedFrameIndex = 0) {
  const estimate = vi.fn(async ({ index }: Frame) => {
    const x = getX(index);
    const pose = createPose({ x: x ?? 0 });
    return { pose, presence: x === null ? 0 : 1, nextCrop: getSeedCrop(pose.keypoints) };
  });
  const tracker = new PoseTracker({ estimateInCrop: estimate, estimateFromSeed: estimate }, FPS);
  for (const frame of range(FRAME_COUNT).map((index) => createFrame(index))) {
    await tracker.addFrame(frame);
    if (frame.index === seedFrameIndex) await tracker.seed(frame, createPose().keypoints);
  }
  await tracker.flush();
  const positions = tracker.poses.map((pose) => pose && Math.round(pose.keypoints[JOINT.nose].x));
  return { positions, inferenceCount: estimate.mock.calls.length };
}

describe('PoseTracker', () => {
  it('skips most frames of slow motion', async () => {
    const { inferenceCount } = await trackPerson((index) => index);

    expect(inferenceCount).toBeLessThan(FRAME_COUNT / 3);
  });

  it.each([
    ['slow motion', (index: number) => 2 * index],
    ['fast motion', (index: number) => Math.round(150 * Math.sin(index / 2))],
    ['a sudden start after standing still', (index: number) => 10 * Math.max(0, index - 22) ** 2],
    ['a brief loss', (index: number) => (index === 20 || index === 21 ? null : 30 * index)],
  ])('gives the position in every frame of %s', async (_description, getX) => {
    const { positions } = await trackPerson(getX);

    expect(positions).toEqual(range(FRAME_COUNT).map(getX));
  });

  it('does not resume in the last crop after a long loss', async () => {
    const { positions } = await trackPerson((index) => (index >= 10 && index < 30 ? null : 100));

    expect(positions.slice(10)).toEqual(range(50).map(() => null));
  });

  it('follows a person back to the frame in which they appeared', async () => {
    const { positions } = await trackPerson((index) => (index < 12 ? null : 100), 20);

    expect(positions.findIndex((x) => x !== null)).toBe(12);
  });
});
