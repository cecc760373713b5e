/** x points right, y up and z away from the camera. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const UP: Vector = { x: 0, y: 1, z: 0 };

export function subtractVectors(to: Vector, from: Vector): Vector {
  return { x: to.x - from.x, y: to.y - from.y, z: to.z - from.z };
}

export function getMidpoint(first: Vector, second: Vector): Vector {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, z: (first.z + second.z) / 2 };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getDistance(first: Vector, second: Vector): number {
  return getLength(subtractVectors(first, second));
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** 0 to 180 degrees; NaN if either vector has zero length. */
export function getAngleBetween(first: Vector, second: Vector): number {
  const cosine = getDotProduct(first, second) / (getLength(first) * getLength(second));
  return toDegrees(Math.acos(Math.max(-1, Math.min(1, cosine))));
}

/** The flexion at vertex in degrees: 0 when the three points are collinear. */
export function getFlexion(first: Vector, vertex: Vector, last: Vector): number {
  return getAngleBetween(subtractVectors(vertex, first), subtractVectors(last, vertex));
}
