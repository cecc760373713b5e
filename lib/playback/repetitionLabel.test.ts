import { expect, it } from 'vitest';
import { buildScoredAnalysis } from '@/tests/support/analysisFixtures';
import { getRepetitionLabel } from './repetitionLabel';

it.each([
  [195, 'Rep 2 of 2'],
  [210, 'Rep 2 of 2 · Bottom'],
  [120, null],
])('labels frame %i as %s', (frameIndex, expected) => {
  expect(getRepetitionLabel(buildScoredAnalysis(), frameIndex, 30)).toBe(expected);
});

it('names only the key event of a single repetition', () => {
  const repetitions = [{ start_sec: 1, key_event_sec: 2, end_sec: 3, score: 80 }];

  expect(getRepetitionLabel(buildScoredAnalysis({ repetitions }), 60, 30)).toBe('Bottom');
});
