import type { CameraView } from '@clubform/domain/documents/analysis';
import { clamp, median } from 'es-toolkit';
import { toDegrees, type Vector } from './body/vector';

/** The largest yaw from a square view that still counts as that view. */
const MAX_FRONTAL_YAW_DEGREES = 30;
const MAX_SIDE_YAW_DEGREES = 25;

/** The image shows sagittal angles truly up to the first yaw from side-on, and not beyond the second. */
const IN_PLANE_YAW_DEGREES = 18;
const OUT_OF_PLANE_YAW_DEGREES = 40;

/** 0 for an athlete who is side-on to the camera, rising gradually to 1 as they turn. */
export function getOffAxisShare(forward: Vector): number {
  const yawFromSideDegrees = toDegrees(Math.asin(Math.abs(forward.z)));
  return clamp(
    (yawFromSideDegrees - IN_PLANE_YAW_DEGREES) / (OUT_OF_PLANE_YAW_DEGREES - IN_PLANE_YAW_DEGREES),
    0,
    1,
  );
}

/** Classifies the camera's position from the athlete's facing direction in each repetition. */
export function classifyView(facingDirections: Vector[]): CameraView {
  const yawDegrees = median(facingDirections.map(({ z }) => toDegrees(Math.acos(-z))));
  if (yawDegrees <= MAX_FRONTAL_YAW_DEGREES) return 'front';
  if (yawDegrees >= 180 - MAX_FRONTAL_YAW_DEGREES) return 'back';
  return Math.abs(yawDegrees - 90) <= MAX_SIDE_YAW_DEGREES ? 'side' : 'oblique';
}
