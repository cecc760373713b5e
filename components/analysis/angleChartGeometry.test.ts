import { expect, it } from 'vitest';
import {
  createSeriesPath,
  getAxisRange,
  getDegreeRange,
  getDegreesAtTime,
} from './angleChartGeometry';

const SERIES = { name: 'Knee bend', sample_rate_hz: 1, degrees: [0, 50, null, 100] };

it('breaks the line at an unmeasured sample', () => {
  const path = createSeriesPath(SERIES, { min: 0, max: 100 }, 3, { width: 30, height: 10 });

  expect(path).toBe('M0.0 10.0L10.0 5.0M30.0 0.0');
});

it('returns the last sample for a time after it', () => {
  expect(getDegreesAtTime(SERIES, 3.9)).toBe(100);
});

it('gives a constant series an axis of non-zero height', () => {
  expect(getAxisRange({ min: 40, max: 40 })).toEqual({ min: 40, max: 60 });
});

it('has no range without a measured sample', () => {
  expect(getDegreeRange({ ...SERIES, degrees: [null] })).toBeNull();
});
