import { analysisFailureSchema, scoredMovementSchema } from '@clubform/domain/documents/analysis';
import { JOINT_COUNT } from '@clubform/domain/keypoints';
import { MOVEMENT_IDS, MOVEMENTS } from '@clubform/domain/movements';
import { memoize } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateTrack, hideJoints } from '@/tests/support/poses/generateTrack';
import { MOTIONS } from '@/tests/support/poses/motions';
import type { PoseTrack } from '../poseTrack';
import { analyzeMovement } from './analyzeMovement';

const PARAMETERS = { seed: 20270110, numRuns: 100 };
const LABELS = [...MOVEMENT_IDS.map((id) => MOVEMENTS[id].name), 'Warm-up'];

function addNoise(track: PoseTrack, noise: number[]): PoseTrack {
  const poses = track.poses.map((pose, frameIndex) => {
    const getNoise = (joint: number, axis: number) =>
      noise[(frameIndex * 7 + joint * 3 + axis) % noise.length]!;
    return (
      pose && {
        keypoints: pose.keypoints.map((point, joint) => ({
          ...point,
          x: point.x + getNoise(joint, 0),
          y: point.y + getNoise(joint, 1),
        })),
        worldPoints: pose.worldPoints.map((point, joint) => ({
          ...point,
          z: point.z + getNoise(joint, 2) / 200,
        })),
      }
    );
  });
  return { ...track, poses };
}

const damageArbitrary = fc.record({
  id: fc.constantFrom(...MOVEMENT_IDS),
  otherLabel: fc.option(fc.constantFrom(...LABELS), { freq: 2 }),
  cameraDegrees: fc.integer({ min: 0, max: 359 }),
  fps: fc.constantFrom(5, 15, 24, 30, 60),
  hiddenJoints: fc.uniqueArray(fc.nat(JOINT_COUNT - 1), { maxLength: 6 }),
  missingFrames: fc.array(fc.nat(200), { maxLength: 30 }),
  sceneCutFrameIndexes: fc.array(fc.nat(200), { maxLength: 2 }),
  firstFrame: fc.nat(40),
  noise: fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 1, maxLength: 50 }),
});
type Damage = typeof damageArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function analyzeDamagedClip(damage: Damage) {
  const { id, cameraDegrees, fps, missingFrames, sceneCutFrameIndexes } = damage;
  const generated = generateTrack(MOTIONS[id], { cameraDegrees, fps });
  const whole = addNoise(hideJoints(generated, damage.hiddenJoints), damage.noise);
  const poses = whole.poses
    .slice(damage.firstFrame)
    .map((pose, index) => (missingFrames.includes(index) ? null : pose));
  const track = { ...whole, poses, sceneCutFrameIndexes };
  const options = { movementLabel: damage.otherLabel ?? MOVEMENTS[id].name, sport: null };
  return { durationSec: poses.length / fps, outcome: analyzeMovement(track, options) };
}

// Every property uses the same seed, so they draw the same clips.
const damagedClipArbitrary = damageArbitrary.map(
  memoize(analyzeDamagedClip, { getCacheKey: (damage) => JSON.stringify(damage) }),
);

const scoredClipArbitrary = damagedClipArbitrary
  .filter(({ outcome }) => outcome.error === null)
  .map(({ durationSec, outcome }) => ({
    durationSec,
    result: scoredMovementSchema.parse(outcome),
  }));

it('returns an outcome that the schema accepts, so no number is NaN or infinite', () => {
  fc.assert(
    fc.property(damagedClipArbitrary, ({ outcome }) => {
      expect(
        scoredMovementSchema.or(analysisFailureSchema).safeParse(outcome).error,
      ).toBeUndefined();
    }),
    PARAMETERS,
  );
});

it('keeps every score between 0 and 100', () => {
  fc.assert(
    fc.property(scoredClipArbitrary, ({ result }) =>
      [result, ...result.checkpoints, ...result.repetitions].every(
        ({ score }) => score === null || (score >= 0 && score <= 100),
      ),
    ),
    PARAMETERS,
  );
});

it('keeps every finding inside the clip', () => {
  fc.assert(
    fc.property(scoredClipArbitrary, ({ durationSec, result }) =>
      [...result.strengths, ...result.improvements, ...result.checkpoints].every(
        ({ t_sec }) => t_sec >= 0 && t_sec <= durationSec,
      ),
    ),
    PARAMETERS,
  );
});

it('orders the start, key event and end of each repetition inside the clip', () => {
  fc.assert(
    fc.property(scoredClipArbitrary, ({ durationSec, result }) =>
      result.repetitions.every(
        ({ start_sec, key_event_sec, end_sec }) =>
          0 <= start_sec &&
          start_sec <= key_event_sec &&
          key_event_sec <= end_sec &&
          end_sec <= durationSec,
      ),
    ),
    PARAMETERS,
  );
});

it('gives no score when every joint collapses to one point', () => {
  const track = generateTrack(MOTIONS.squat);
  const pose = {
    keypoints: Array(JOINT_COUNT).fill({ x: 1, y: 1, confidence: 1 }),
    worldPoints: Array(JOINT_COUNT).fill({ x: 0, y: 0, z: 0 }),
  };

  expect(
    analyzeMovement(
      { ...track, poses: track.poses.map(() => pose) },
      { movementLabel: 'Squat', sport: null },
    ).score,
  ).toBeNull();
});
