import type { CameraView } from '@clubform/domain/documents/analysis';
import { median } from 'es-toolkit';
import { toDegrees, type Vector } from './body/vector';

/** The largest yaw from a square view that still counts as that view. */
const MAX_FRONTAL_YAW_DEGREES = 30;
const MAX_SIDE_YAW_DEGREES = 25;

/** Classifies the camera's position from the athlete's facing direction in each repetition. */
export function classifyView(facingDirections: Vector[]): CameraView {
  const yawDegrees = median(facingDirections.map(({ z }) => toDegrees(Math.acos(-z))));
  if (yawDegrees <= MAX_FRONTAL_YAW_DEGREES) return 'front';
  if (yawDegrees >= 180 - MAX_FRONTAL_YAW_DEGREES) return 'back';
  return Math.abs(yawDegrees - 90) <= MAX_SIDE_YAW_DEGREES ? 'side' : 'oblique';
}
