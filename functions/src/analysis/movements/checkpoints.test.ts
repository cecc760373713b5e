import { MOVEMENT_IDS, MOVEMENTS } from '@clubform/domain/movements';
import { describe, expect, it } from 'vitest';
import { analyzeMotion } from '@/tests/support/poses/analyzeScored';
import { JUMPING_JACK, SINGLE_LEG_BALANCE } from '@/tests/support/poses/conditioningMotions';
import { MOTIONS } from '@/tests/support/poses/motions';
import { getCheckpointGuide, listCheckpointGuides } from './checkpointGuides';

const DIRECTIONS = ['tooLow', 'tooHigh'] as const;
/** These compare repetitions with each other, so the fault goes in one of them. */
const COMPARATIVE_CHECKPOINT_IDS = ['rhythm', 'consistency'];

const SUBJECTS = [
  ...MOVEMENT_IDS.map((id) => ({ id, label: MOVEMENTS[id].name, motions: [MOTIONS[id]] })),
  { id: 'general', label: 'Warm-up', motions: [JUMPING_JACK, SINGLE_LEG_BALANCE] },
];

describe.each(SUBJECTS)('$id checkpoints', ({ id, label, motions }) => {
  const faults = listCheckpointGuides(id).flatMap((guide) =>
    DIRECTIONS.filter((direction) => guide[direction]).map((direction) => ({
      checkpointId: guide.id,
      direction,
    })),
  );

  function analyzeFault(checkpointId: string, direction: string) {
    const key = `${checkpointId}.${direction}`;
    const motion = motions.find((candidate) => key in candidate.faults)!;
    const { checkpoints } = analyzeMotion(motion, label, { cameraDegrees: 90 });
    const cameraDegrees = checkpoints.some((result) => result.id === checkpointId) ? 90 : 0;
    const changedRepetitions = COMPARATIVE_CHECKPOINT_IDS.includes(checkpointId) ? [2] : undefined;
    return {
      correct: analyzeMotion(motion, label, { cameraDegrees }),
      faulty: analyzeMotion(motion, label, {
        cameraDegrees,
        changes: motion.faults[key],
        changedRepetitions,
      }),
    };
  }

  it.each(faults)(
    'lowers the score when $checkpointId is $direction',
    ({ checkpointId, direction }) => {
      const { correct, faulty } = analyzeFault(checkpointId, direction);

      expect(faulty.score).toBeLessThan(correct.score);
    },
  );

  it.each(faults)(
    'names the fault when $checkpointId is $direction',
    ({ checkpointId, direction }) => {
      const { title, cue, drill } = getCheckpointGuide(id, checkpointId)![direction]!;

      expect(analyzeFault(checkpointId, direction).faulty.improvements).toContainEqual(
        expect.objectContaining({ checkpoint_id: checkpointId, title, cue, drill }),
      );
    },
  );

  it('has at least four checkpoints, each with its own id', () => {
    const ids = listCheckpointGuides(id).map((guide) => guide.id);

    expect(new Set(ids).size).toBe(Math.max(4, ids.length));
  });
});

it.each([
  ['cartwheel', 'depth'],
  ['squat', 'toss_arm'],
])('has no guide for movement %s and checkpoint %s', (movementId, checkpointId) => {
  expect(getCheckpointGuide(movementId, checkpointId)).toBeNull();
});
