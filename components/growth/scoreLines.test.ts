import { expect, it } from 'vitest';
import { computeAxisMinimum, splitIntoRuns } from './scoreLines';

it('draws no line through a week without a score', () => {
  const runs = splitIntoRuns({ scores: [60, 65, null, 70, null] }, 0);

  expect(runs.map(({ startIndex, endIndex }) => [startIndex, endIndex])).toEqual([
    [0, 1],
    [3, 3],
  ]);
});

it.each([
  [61, 60],
  [60, 40],
  [100, 80],
  [0, 0],
])('starts the axis for a lowest score of %i at %i', (score, expected) => {
  expect(computeAxisMinimum([{ scores: [null, score] }])).toBe(expected);
});
