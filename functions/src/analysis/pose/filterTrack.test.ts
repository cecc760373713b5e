import { JOINT } from '@clubform/domain/keypoints';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createPose } from '../../../../tests/support/stickPeople';
import type { Pose } from '../poseTrack';
import { filterTrack } from './filterTrack';

const REST_X = createPose().keypoints.map(({ x }) => x);

function filterPoses(getPose: (index: number) => Pose | null, sceneCutFrameIndexes: number[] = []) {
  const poses = range(60).map(getPose);
  return filterTrack({ fps: 30, width: 1280, height: 720, poses, sceneCutFrameIndexes }).poses;
}

/** Takes each moved joint's horizontal offset in pixels. */
function moveJoints(offsets: Record<number, number>): Pose {
  const pose = createPose();
  const keypoints = pose.keypoints.map((point, joint) => ({
    ...point,
    x: point.x + (offsets[joint] ?? 0),
  }));
  return { ...pose, keypoints };
}

function getOffset(pose: Pose | null, joint: number): number {
  return (pose?.keypoints[joint].x ?? NaN) - REST_X[joint];
}

describe('filterTrack', () => {
  it('interpolates a short gap', () => {
    const poses = filterPoses((index) =>
      index >= 30 && index < 33 ? null : createPose({ x: 640 + index }),
    );

    expect(getOffset(poses[31], JOINT.nose)).toBeCloseTo(31);
  });

  it('leaves a long gap empty', () => {
    expect(
      filterPoses((index) => (index >= 20 && index < 40 ? null : createPose()))[30],
    ).toBeNull();
  });

  it('does not fill a gap across a cut', () => {
    expect(filterPoses((index) => (index === 30 ? null : createPose()), [30])[30]).toBeNull();
  });

  it('drops poses that appear only briefly', () => {
    expect(filterPoses((index) => (index % 20 < 6 ? createPose() : null)).filter(Boolean)).toEqual(
      [],
    );
  });

  it('drops poses that jump around the frame', () => {
    expect(
      filterPoses((index) => createPose({ x: 200 + 400 * (index % 3) })).filter(Boolean),
    ).toEqual([]);
  });

  it('undoes a brief swap of the legs', () => {
    const swapped = moveJoints(
      Object.fromEntries(
        range(JOINT.leftHip, 17).map((joint) => [joint, 2 * (640 - REST_X[joint])]),
      ),
    );

    const poses = filterPoses((index) => (index >= 30 && index < 34 ? swapped : createPose()));

    expect(getOffset(poses[32], JOINT.leftAnkle)).toBeCloseTo(0);
  });

  it('keeps the labels of legs that cross', () => {
    const getStride = (index: number) => 80 * Math.sin((index * Math.PI) / 10);

    const poses = filterPoses((index) =>
      moveJoints({ [JOINT.leftAnkle]: getStride(index), [JOINT.rightAnkle]: -getStride(index) }),
    );

    expect(getOffset(poses[35], JOINT.leftAnkle)).toBeLessThan(-70);
  });

  it('removes a one-frame spike', () => {
    const poses = filterPoses((index) => moveJoints({ [JOINT.leftWrist]: index === 30 ? 90 : 0 }));

    expect(getOffset(poses[30], JOINT.leftWrist)).toBeCloseTo(0);
  });

  it('removes most of the jitter of a resting joint', () => {
    const poses = filterPoses((index) => moveJoints({ [JOINT.leftWrist]: index % 2 ? 2 : -2 }));

    expect(Math.abs(getOffset(poses[30], JOINT.leftWrist))).toBeLessThan(0.5);
  });

  it('keeps the peak speed of a swing, in the same frame', () => {
    const getSwing = (index: number) => 100 + 100 * Math.tanh((index - 30.5) / 2);

    const poses = filterPoses((index) => moveJoints({ [JOINT.leftWrist]: getSwing(index) }));

    const speed = getOffset(poses[31], JOINT.leftWrist) - getOffset(poses[30], JOINT.leftWrist);
    expect(speed).toBeCloseTo(getSwing(31) - getSwing(30), 0);
  });
});
