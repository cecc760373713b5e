import { JOINT } from '@clubform/domain/keypoints';
import { meanBy, minBy } from 'es-toolkit';
import { getBodyLength, getDistance, getMidpoint, type Point } from './geometry';

/** In body lengths. Two estimates of one person in one frame differ by less than this. */
export const SAME_PERSON_DISTANCE = 0.18;

const JOINT_PAIRS = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftHip, JOINT.rightHip],
  [JOINT.leftKnee, JOINT.rightKnee],
] as const;

/** In body lengths. It compares midpoints, so a left/right swap does not affect it. */
export function getPoseDistance(a: Point[], b: Point[]): number {
  const distance = meanBy(JOINT_PAIRS, ([left, right]) =>
    getDistance(getMidpoint(a, left, right), getMidpoint(b, left, right)),
  );
  return distance / Math.max(getBodyLength(a), getBodyLength(b));
}

/** The detected person that these keypoints belong to, if any. */
export function findMatchingPerson<Candidate extends { keypoints: Point[] }>(
  keypoints: Point[],
  people: Candidate[],
): Candidate | undefined {
  const getDistanceTo = (person: Candidate): number => getPoseDistance(keypoints, person.keypoints);
  const nearest = minBy(people, getDistanceTo);
  return nearest && getDistanceTo(nearest) < SAME_PERSON_DISTANCE ? nearest : undefined;
}
