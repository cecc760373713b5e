import { clamp, mapValues } from 'es-toolkit';
import { STANDING_POSTURE, type Posture } from './body';
import type { FaultSeverities } from './clipOptions';
import type { Point } from './geometry';

/** offsetSec is relative to the key event. Omitted values are those of STANDING_POSTURE. */
export type Keyframe = [offsetSec: number, posture: Partial<Posture>];

export interface Animation {
  /** The extent of the movement in centimetres, which the camera keeps in frame. */
  bounds: { left: number; right: number; height: number };
  plantedWrist?: Point;
  /** Sorted by offsetSec. The first and last hold the same resting posture. */
  createKeyframes: (faults: FaultSeverities) => Keyframe[];
}

/** Compresses the keyframes when they reach further than maxOffsetSec from the key event. */
export function samplePosture(
  keyframes: Keyframe[],
  offsetSec: number,
  maxOffsetSec: number,
): Posture {
  const extentSec = Math.max(...keyframes.map(([keyframeSec]) => Math.abs(keyframeSec)));
  const timeSec = offsetSec * Math.max(1, extentSec / maxOffsetSec);
  const previous = keyframes.findLast(([keyframeSec]) => keyframeSec <= timeSec);
  const next = keyframes.find(([keyframeSec]) => keyframeSec > timeSec);
  if (!previous || !next) return { ...STANDING_POSTURE, ...(previous ?? next)?.[1] };

  const progress = clamp((timeSec - previous[0]) / (next[0] - previous[0]), 0, 1);
  const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
  const end = { ...STANDING_POSTURE, ...next[1] };
  return mapValues(
    { ...STANDING_POSTURE, ...previous[1] },
    (startValue, key) => startValue + (end[key] - startValue) * easedProgress,
  );
}
