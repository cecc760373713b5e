import { expect, it } from 'vitest';
import { formatMeasuredValue, formatTargetRange } from './measurements';

it.each([
  [53.6, 'degrees', '54°'],
  [-0.2, 'degrees', '0°'],
  [80, 'percent', '80%'],
  [1.5, 'ratio', '1.5×'],
] as const)('formats %d %s as %s', (value, unit, expected) => {
  expect(formatMeasuredValue(value, unit)).toBe(expected);
});

it.each([
  [20, 45, '20–45°'],
  [-10, 25, '−10 to 25°'],
  [90, null, '90° or more'],
  [null, 20, '20° or less'],
])('formats the range from %s to %s as %s', (target_min, target_max, expected) => {
  expect(formatTargetRange({ value: 0, unit: 'degrees', target_min, target_max })).toBe(expected);
});
