import type { MeasurementUnit } from '@clubform/domain/documents/analysis';
import { clamp, isNotNil } from 'es-toolkit';
import { createPolylinePath, type ProjectedPose } from './skeletonGeometry';
import type { Point, Size } from './videoLayout';

export interface HighlightGeometry {
  points: Point[];
  /** The vertical that a segment's lean is measured from, or an angle's arc; otherwise empty. */
  guidePath: string;
  labelCenter: Point;
}

const ARC_RADIUS = 18;
const LABEL_GAP = 16;

function moveToward(origin: Point, target: Point, distance: number): Point {
  const ratio = distance / (Math.hypot(target.x - origin.x, target.y - origin.y) || 1);
  return {
    x: origin.x + (target.x - origin.x) * ratio,
    y: origin.y + (target.y - origin.y) * ratio,
  };
}

function createArcPath(from: Point, vertex: Point, to: Point): string {
  const start = moveToward(vertex, from, ARC_RADIUS);
  const end = moveToward(vertex, to, ARC_RADIUS);
  const cross =
    (start.x - vertex.x) * (end.y - vertex.y) - (start.y - vertex.y) * (end.x - vertex.x);
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${cross > 0 ? 1 : 0} ${end.x} ${end.y}`;
}

function createGuidePath([first, second, third]: Point[]): string {
  if (!first || !second) return '';
  if (third) return createArcPath(first, second, third);
  const length = Math.hypot(second.x - first.x, second.y - first.y);
  const direction = second.y > first.y ? 1 : -1;
  return createPolylinePath([first, { x: first.x, y: first.y + direction * length }]);
}

/** Beside the body, on the side nearer to anchor if the label fits there, and inside viewport. */
function computeLabelCenter(body: Point[], anchor: Point, label: Size, viewport: Size): Point {
  const offset = LABEL_GAP + label.width / 2;
  const left = Math.min(...body.map((point) => point.x)) - offset;
  const right = Math.max(...body.map((point) => point.x)) + offset;
  const clampX = (x: number): number => clamp(x, label.width / 2, viewport.width - label.width / 2);
  const [leftOverflow, rightOverflow] = [clampX(left) - left, right - clampX(right)];
  const isLeft =
    leftOverflow === rightOverflow
      ? anchor.x - left < right - anchor.x
      : leftOverflow < rightOverflow;
  return {
    x: clampX(isLeft ? left : right),
    y: clamp(anchor.y, label.height / 2, viewport.height - label.height / 2),
  };
}

/** Returns null when none of the finding's joints is visible in pose. */
export function computeHighlightGeometry(
  pose: ProjectedPose,
  finding: { joints: number[]; unit: MeasurementUnit },
  label: Size,
  viewport: Size,
): HighlightGeometry | null {
  const points = finding.joints.map((joint) => pose[joint]).filter(isNotNil);
  const anchor = points[Math.floor(points.length / 2)];
  if (!anchor) return null;
  const isAngle =
    finding.unit === 'degrees' && points.length === finding.joints.length && points.length <= 3;
  return {
    points,
    guidePath: isAngle ? createGuidePath(points) : '',
    labelCenter: computeLabelCenter(pose.filter(isNotNil), anchor, label, viewport),
  };
}
