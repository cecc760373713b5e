import { describe, expect, it } from 'vitest';
import { createShareRow, formatReport } from './report';

const CASES = [
  { isPassed: true, description: 'first.mp4' },
  { isPassed: false, description: 'second.mp4' },
];

describe('evaluation report', () => {
  it('meets a target that the share of passed cases equals', () => {
    expect(createShareRow('Scored', CASES, 50).isMet).toBe(true);
  });

  it('misses a target when there are no cases', () => {
    expect(createShareRow('Scored', [], 50).isMet).toBe(false);
  });

  it('prints a missed target with its measured value and failed case', () => {
    const report = formatReport([createShareRow('Scored', CASES, 90)]);

    expect(report).toMatch(/MISSED {2}Scored: 1 of 2 \(50\.0%\); target ≥ 90%\n +second\.mp4/);
  });
});
