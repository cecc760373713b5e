import type { Measurement } from '@clubform/domain/documents/analysis';
import { isNotNil } from 'es-toolkit';

/** Fractions of the bar's width. */
export interface RangeBarLayout {
  targetStart: number;
  targetEnd: number;
  value: number;
}

/** The smallest span that the bar shows, so that a near miss looks like a near miss. */
const MIN_SPAN = { degrees: 30, percent: 20, ratio: 0.6 };
const MARGIN_RATIO = 0.35;

export function computeRangeBarLayout(measurement: Measurement): RangeBarLayout {
  const { value, unit, target_min: min, target_max: max } = measurement;
  const values = [value, min, max].filter(isNotNil);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(highest - lowest, MIN_SPAN[unit]) * (1 + 2 * MARGIN_RATIO);
  const start = (lowest + highest - span) / 2;

  return {
    targetStart: min === null ? 0 : (min - start) / span,
    targetEnd: max === null ? 1 : (max - start) / span,
    value: (value - start) / span,
  };
}
