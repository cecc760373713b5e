/** Centimetres in a side view: x is the direction that the athlete faces, y is down, the floor is y = 0. */
export interface Point {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** directionDegrees is 0 for down, 90 for forward and 180 for up. */
export function movePoint(origin: Point, directionDegrees: number, distance: number): Point {
  const radians = directionDegrees * RADIANS_PER_DEGREE;
  return { x: origin.x + distance * Math.sin(radians), y: origin.y + distance * Math.cos(radians) };
}

export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}

/** Converts a point from the coordinates of a body part that extends along its own +y axis. */
export function transformPoint(origin: Point, directionDegrees: number, local: Point): Point {
  return movePoint(movePoint(origin, directionDegrees, local.y), directionDegrees + 90, local.x);
}

/** Two-segment inverse kinematics. An unreachable target gives a straight limb that points at it. */
export function solveLimb(
  root: Point,
  target: Point,
  [upperLength, lowerLength]: [number, number],
  bend: 'forward' | 'backward',
): { middle: Point; end: Point } {
  const distance = Math.hypot(target.x - root.x, target.y - root.y);
  const cosine =
    (upperLength ** 2 + distance ** 2 - lowerLength ** 2) / (2 * upperLength * distance);
  const offsetDegrees = Math.acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE;
  const direction = getDirection(root, target) + (bend === 'forward' ? 1 : -1) * offsetDegrees;
  const middle = movePoint(root, direction, upperLength);
  return { middle, end: movePoint(middle, getDirection(middle, target), lowerLength) };
}
