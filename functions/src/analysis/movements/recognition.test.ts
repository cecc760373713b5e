import { MOVEMENT_IDS, MOVEMENTS } from '@clubform/domain/movements';
import { describe, expect, it } from 'vitest';
import { areRelatedMovements } from '@/dev/evaluation/refusalAccuracy';
import { analyzeMotion } from '@/tests/support/poses/analyzeScored';
import { JUMPING_JACK } from '@/tests/support/poses/conditioningMotions';
import { generateTrack, type Motion, type TrackOptions } from '@/tests/support/poses/generateTrack';
import { MOTIONS } from '@/tests/support/poses/motions';
import { analyzeMovement } from './analyzeMovement';

const CONDITIONS: [string, TrackOptions][] = [
  ['from the right', { cameraDegrees: 90 }],
  ['from the left', { cameraDegrees: 270 }],
  ['from the front', { cameraDegrees: 0 }],
  ['from behind', { cameraDegrees: 180 }],
  ['from an angle', { cameraDegrees: 45 }],
  ['left-handed', { isLeftHanded: true }],
  ['in slow motion', { slowdown: 4 }],
  ['at 60 fps', { fps: 60 }],
];

const STANDING_STILL: Motion = { repetitionCount: 1, keyframes: { stand: { sec: 4 } }, faults: {} };

function listAcceptedMovements(motion: Motion, movementIds = MOVEMENT_IDS) {
  const tracks = [0, 45, 90, 180].map((cameraDegrees) => generateTrack(motion, { cameraDegrees }));
  return movementIds.filter((id) =>
    tracks.some(
      (track) =>
        analyzeMovement(track, { movementLabel: MOVEMENTS[id].name, sport: null }).score !== null,
    ),
  );
}

describe.each(MOVEMENT_IDS)('%s', (id) => {
  const motion = MOTIONS[id];
  const label = MOVEMENTS[id].name;

  it.each(CONDITIONS)('counts every repetition %s', (_, options) => {
    const expectedCount = id === 'plank' ? 1 : motion.repetitionCount;

    expect(analyzeMotion(motion, label, options).repetitions).toHaveLength(expectedCount);
  });

  it.each(CONDITIONS)('finds no fault in correct form %s', (_, options) => {
    const { improvements } = analyzeMotion(motion, label, options);

    expect(improvements.map(({ title }) => title)).toEqual([expect.stringMatching(/^Fine-tune/)]);
  });

  it('is not scored as an unrelated movement', () => {
    const unrelatedIds = MOVEMENT_IDS.filter(
      (other) => other !== id && !areRelatedMovements(id, other),
    );

    expect(listAcceptedMovements(motion, unrelatedIds)).toEqual([]);
  });
});

it.each([
  ['standing still', STANDING_STILL],
  ['a jumping jack', JUMPING_JACK],
])('does not score %s as any listed movement', (_, motion) => {
  expect(listAcceptedMovements(motion)).toEqual([]);
});

it('gives no general score for standing still', () => {
  const outcome = analyzeMovement(generateTrack(STANDING_STILL), {
    movementLabel: 'Kata',
    sport: null,
  });

  expect(outcome).toMatchObject({ score: null, error_code: 'movement_not_found' });
});
