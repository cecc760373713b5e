import { expect, it } from 'vitest';
import { computeRangeBarLayout } from './rangeBarLayout';

function computeLayout(value: number, target_min: number | null, target_max: number | null) {
  return computeRangeBarLayout({ value, unit: 'degrees', target_min, target_max });
}

it('puts a value above the range to the right of it', () => {
  const layout = computeLayout(54, 20, 45);

  expect(layout.value).toBeGreaterThan(layout.targetEnd);
});

it('keeps a distant value on the bar', () => {
  expect(computeLayout(900, 20, 45).value).toBeLessThan(1);
});

it('extends an open range to the end of the bar', () => {
  expect(computeLayout(110, 90, null).targetEnd).toBe(1);
});

it('centres a value that equals the only bound', () => {
  expect(computeLayout(90, 90, null).value).toBeCloseTo(0.5);
});
