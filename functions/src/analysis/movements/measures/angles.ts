// Metrics in degrees.
import { getFacingDirection, getTrunkTilt } from '../body/posture';
import type { JointName, Skeleton } from '../body/skeleton';
import { getFlexion, toDegrees, type Vector } from '../body/vector';
import { getOffAxisShare } from '../classifyView';
import type { Metric } from '../definition';
import { defineMetric, definePairMetric, getForwardOffset, selectSkeleton } from './metric';

/** The angle of a segment from vertical, positive when tip is in front of base. */
function defineSegmentAngle(base: JointName, tip: JointName, restDirection: 'up' | 'down'): Metric {
  return defineMetric([base, tip], (frame, perspective) => {
    const joints = selectSkeleton(frame, perspective)[perspective.side];
    const rise = joints[tip].y - joints[base].y;
    const forwardOffset = getForwardOffset(joints[base], joints[tip], perspective);
    return toDegrees(Math.atan2(forwardOffset, restDirection === 'up' ? rise : -rise));
  });
}

/** The angle of the line from the left to the right joint from horizontal, in the image. */
function definePairTilt(joint: JointName): Metric {
  return definePairMetric(joint, ({ image: { left, right } }) =>
    toDegrees(
      Math.atan2(
        Math.abs(left[joint].y - right[joint].y),
        Math.abs(left[joint].x - right[joint].x),
      ),
    ),
  );
}

/** The image angle, blended into the 3D angle as the movement or the trunk turns from side-on. */
function defineFlexion(first: JointName, vertex: JointName, last: JointName): Metric {
  return defineMetric([first, vertex, last], (frame, { side, forward }) => {
    const getAngle = ({ [side]: joints }: Skeleton): number =>
      getFlexion(joints[first], joints[vertex], joints[last]);
    const worldShare = Math.max(
      getOffAxisShare(forward),
      getOffAxisShare(getFacingDirection([frame])),
    );
    return worldShare * getAngle(frame.world) + (1 - worldShare) * getAngle(frame.image);
  });
}

export const KNEE_BEND = defineFlexion('hip', 'knee', 'ankle');
export const ELBOW_BEND = defineFlexion('shoulder', 'elbow', 'wrist');
export const HIP_BEND = defineFlexion('shoulder', 'hip', 'knee');

/** Between the upper arm and the trunk: 0 at the side, 180 overhead. No one view shows it, so it is 3D. */
export const ARM_LIFT = defineMetric(['hip', 'shoulder', 'elbow'], ({ world }, { side }) => {
  const { hip, shoulder, elbow } = world[side];
  return 180 - getFlexion(hip, shoulder, elbow);
});

/** Positive forward. */
export const TRUNK_LEAN = defineMetric(['hip', 'shoulder'], (frame, perspective) => {
  const { hip, shoulder } = selectSkeleton(frame, perspective).center;
  return toDegrees(Math.atan2(getForwardOffset(hip, shoulder, perspective), shoulder.y - hip.y));
});

/** Unsigned, in the image: sideways lean in a frontal view. */
export const TRUNK_TILT = defineMetric(['hip', 'shoulder'], ({ image }) => getTrunkTilt(image));

export const SHIN_LEAN = defineSegmentAngle('ankle', 'knee', 'up');
export const SHIN_REACH = defineSegmentAngle('knee', 'ankle', 'down');
export const THIGH_SWING = defineSegmentAngle('hip', 'knee', 'down');

const UPPER_ARM_ANGLE = defineSegmentAngle('shoulder', 'elbow', 'down');

/** Relative to the facing direction in each frame, since an approach can curve. */
export const ARM_SWING = defineMetric(['shoulder', 'elbow'], (frame, perspective) =>
  UPPER_ARM_ANGLE.compute(frame, { ...perspective, forward: getFacingDirection([frame]) }),
);

export const SHOULDER_TILT = definePairTilt('shoulder');

/** Unsigned, from vertical in the image. */
export const FOREARM_TILT = defineMetric(['elbow', 'wrist'], ({ image }, { side }) => {
  const { elbow, wrist } = image[side];
  return toDegrees(Math.atan2(Math.abs(wrist.x - elbow.x), wrist.y - elbow.y));
});

const MIN_KNEELING_FLEXION_DEGREES = 35;

/** The bend at the hip of a prone body, on its feet or knees: positive with the hip too high. */
export const BODY_LINE = defineMetric(['shoulder', 'hip', 'ankle'], (frame, perspective) => {
  const { shoulder, hip, knee, ankle } = selectSkeleton(frame, perspective).center;
  const support = getFlexion(hip, knee, ankle) > MIN_KNEELING_FLEXION_DEGREES ? knee : ankle;
  const getSlope = (from: Vector, to: Vector): number =>
    toDegrees(Math.atan2(to.y - from.y, Math.hypot(to.x - from.x, to.z - from.z)));
  return getSlope(support, hip) - getSlope(hip, shoulder);
});
