import type { AngleSeries } from '@clubform/domain/documents/analysis';
import { isNotNil } from 'es-toolkit';
import type { Size } from '@/lib/playback/videoLayout';

const AXIS_STEP_DEGREES = 10;

export interface DegreeRange {
  min: number;
  max: number;
}

/** null when the series has no measured sample. */
export function getDegreeRange(series: AngleSeries): DegreeRange | null {
  const values = series.degrees.filter(isNotNil);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : null;
}

export function getAxisRange({ min, max }: DegreeRange): DegreeRange {
  // Twice the step keeps the middle tick a multiple of the step.
  const axisMin = Math.floor(min / AXIS_STEP_DEGREES) * AXIS_STEP_DEGREES;
  const tickStep = 2 * AXIS_STEP_DEGREES;
  return {
    min: axisMin,
    max: axisMin + Math.max(1, Math.ceil((max - axisMin) / tickStep)) * tickStep,
  };
}

export function getDegreesAtTime(series: AngleSeries, timeSec: number): number | null {
  const index = Math.round(timeSec * series.sample_rate_hz);
  return series.degrees[Math.min(index, series.degrees.length - 1)] ?? null;
}

export function getChartY(degrees: number, axis: DegreeRange, height: number): number {
  return (height * (axis.max - degrees)) / (axis.max - axis.min);
}

/** The line is broken wherever the angle could not be measured. */
export function createSeriesPath(
  series: AngleSeries,
  axis: DegreeRange,
  durationSec: number,
  size: Size,
): string {
  return series.degrees
    .map((degrees, index) => {
      if (degrees === null) return '';
      const command = isNotNil(series.degrees[index - 1]) ? 'L' : 'M';
      const x = (size.width * index) / series.sample_rate_hz / durationSec;
      return `${command}${x.toFixed(1)} ${getChartY(degrees, axis, size.height).toFixed(1)}`;
    })
    .join('');
}
