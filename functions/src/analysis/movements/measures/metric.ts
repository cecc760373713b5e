import type { Frame } from '../body/frames';
import {
  getOppositeSide,
  JOINT_INDEXES,
  type JointName,
  type Side,
  type Skeleton,
} from '../body/skeleton';
import { getDistance, getDotProduct, subtractVectors, type Vector } from '../body/vector';
import type { Metric, Perspective } from '../definition';

export function defineMetric(joints: JointName[], compute: Metric['compute']): Metric {
  return { getJoints: (side) => joints.map((joint) => JOINT_INDEXES[side][joint]), compute };
}

/** A metric of the left and the right joint together. */
export function definePairMetric(joint: JointName, compute: Metric['compute']): Metric {
  return { getJoints: () => [JOINT_INDEXES.left[joint], JOINT_INDEXES.right[joint]], compute };
}

function remapSide(metric: Metric, mapSide: (side: Side) => Side): Metric {
  return {
    getJoints: (side) => metric.getJoints(mapSide(side)),
    compute: (frame, perspective) =>
      metric.compute(frame, { ...perspective, side: mapSide(perspective.side) }),
  };
}

/** Applies metric to the limb opposite the working one. */
export function bindToOppositeSide(metric: Metric): Metric {
  return remapSide(metric, getOppositeSide);
}

export function bindToSide(metric: Metric, side: Side): Metric {
  return remapSide(metric, () => side);
}

/** In torso lengths; a whole arm measures about 1. */
const MIN_TRACKED_ARM_LENGTH = 0.75;

/** Leaves metric undefined in frames where motion blur has collapsed the tracked forearm. */
export function requireWholeArm(metric: Metric): Metric {
  return {
    ...metric,
    compute: (frame, perspective) => {
      const { shoulder, elbow, wrist } = frame.image[perspective.side];
      const armLength = getDistance(shoulder, elbow) + getDistance(elbow, wrist);
      return armLength < MIN_TRACKED_ARM_LENGTH * frame.image.torsoLength
        ? NaN
        : metric.compute(frame, perspective);
    },
  };
}

/** The image is more precise than the 3D estimate, but shows true angles only from the side. */
export function selectSkeleton(frame: Frame, { view }: Perspective): Skeleton {
  return view === 'side' ? frame.image : frame.world;
}

/** How far to is in front of from, for points of selectSkeleton(). */
export function getForwardOffset(from: Vector, to: Vector, { view, forward }: Perspective): number {
  const offset = subtractVectors(to, from);
  return view === 'side' ? offset.x * Math.sign(forward.x) : getDotProduct(offset, forward);
}
