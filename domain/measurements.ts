import type { Measurement, MeasurementUnit } from './documents/analysis';

const UNIT_SYMBOLS = { degrees: '°', percent: '%', ratio: '×' };

export function roundMeasuredValue(value: number, unit: MeasurementUnit): number {
  return unit === 'ratio' ? Math.round(value * 100) / 100 : Math.round(value);
}

function formatNumber(value: number, unit: MeasurementUnit): string {
  return String(roundMeasuredValue(value, unit)).replace('-', '−');
}

/** "54°", "80%" or "1.5×". */
export function formatMeasuredValue(value: number, unit: MeasurementUnit): string {
  return formatNumber(value, unit) + UNIT_SYMBOLS[unit];
}

/** "20–45°", "90° or more" or "20° or less"; null when the range is open on both sides. */
export function formatTargetRange({
  unit,
  target_min: min,
  target_max: max,
}: Measurement): string | null {
  if (min === null) return max === null ? null : `${formatMeasuredValue(max, unit)} or less`;
  if (max === null) return `${formatMeasuredValue(min, unit)} or more`;
  // A dash beside a minus sign is unreadable.
  return [formatNumber(min, unit), formatMeasuredValue(max, unit)].join(min < 0 ? ' to ' : '–');
}

/** Returns 0 for a value inside the target range. */
export function getDistanceFromTarget(value: number, target: Measurement): number {
  const shortfall = (target.target_min ?? -Infinity) - value;
  const excess = value - (target.target_max ?? Infinity);
  return Math.max(0, shortfall, excess);
}
