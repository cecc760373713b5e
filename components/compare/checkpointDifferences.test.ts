import { expect, it } from 'vitest';
import { buildCheckpoint } from '@/tests/support/analysisFixtures';
import { computeCheckpointDifferences } from './checkpointDifferences';

function getDifferences(firstFields, secondFields) {
  return computeCheckpointDifferences(
    { checkpoints: [buildCheckpoint(firstFields)], repetitionIndex: 0 },
    { checkpoints: [buildCheckpoint(secondFields)], repetitionIndex: 0 },
  );
}

it.each([
  [40, 60, 'first'],
  [70, 50, 'second'],
  [22, 44, null],
  [60, 61, null],
])('for %i° and %i° against a range of 20–45°, names %s as closer', (first, second, expected) => {
  const [difference] = getDifferences(
    { repetition_values: [first] },
    { repetition_values: [second] },
  );

  expect(difference.closerClip).toBe(expected);
});

it('uses the value of the whole clip when the repetition has none', () => {
  const [difference] = getDifferences({ value: 33, repetition_values: [null] }, {});

  expect(difference.firstValue).toBe(33);
});

it('omits a checkpoint that only one clip measured', () => {
  expect(getDifferences({ id: 'depth' }, { id: 'tempo' })).toEqual([]);
});

it('omits a checkpoint that the clips measured in different units', () => {
  expect(getDifferences({ unit: 'degrees' }, { unit: 'percent' })).toEqual([]);
});
