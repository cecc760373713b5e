// Metrics in percent of torso length, unless stated otherwise.
import { JOINT } from '@clubform/domain/keypoints';
import { getGap, getHeight, getWristHeight } from '../body/posture';
import { JOINT_INDEXES, type JointName } from '../body/skeleton';
import type { Metric } from '../definition';
import { defineMetric, definePairMetric, getForwardOffset, selectSkeleton } from './metric';

/** In typical body proportions, the shoulder is at 0.818 of stature and the hip at 0.530. */
const STATURE_IN_TORSO_LENGTHS = 1 / (0.818 - 0.53);

function defineForwardDistance(base: JointName, tip: JointName): Metric {
  return defineMetric([base, tip], (frame, perspective) => {
    const skeleton = selectSkeleton(frame, perspective);
    const joints = skeleton[perspective.side];
    return (100 * getForwardOffset(joints[base], joints[tip], perspective)) / skeleton.torsoLength;
  });
}

/** In torso lengths. Narrower shoulders mean that the athlete is too side-on to compare gaps. */
const MIN_SHOULDER_GAP = 0.35;

/** The ratio of two left-to-right distances in the image. */
function defineGapRatio(numerator: JointName, denominator: JointName): Metric {
  return definePairMetric(numerator, ({ image }) =>
    getGap(image, 'shoulder') < MIN_SHOULDER_GAP
      ? NaN
      : getGap(image, numerator) / getGap(image, denominator),
  );
}

export const KNEE_TO_ANKLE_GAP_RATIO = defineGapRatio('knee', 'ankle');
export const ANKLE_TO_SHOULDER_GAP_RATIO = defineGapRatio('ankle', 'shoulder');

export const WRIST_AHEAD_OF_SHOULDER = defineForwardDistance('shoulder', 'wrist');
export const WRIST_AHEAD_OF_HIP = defineForwardDistance('hip', 'wrist');

export const WRIST_ABOVE_SHOULDER = defineMetric(
  ['shoulder', 'wrist'],
  (frame, { side }) => 100 * getWristHeight(frame, side),
);

export const ELBOW_ABOVE_SHOULDER = defineMetric(
  ['shoulder', 'elbow'],
  (frame, { side }) => 100 * (getHeight(frame, side, 'elbow') - getHeight(frame, side, 'shoulder')),
);

/** Above the other ankle. */
export const FOOT_HEIGHT = defineMetric(
  ['knee', 'ankle'],
  (frame, { side }) => 100 * getHeight(frame, side, 'ankle'),
);

/** In percent of stature. */
export const STRIDE_LENGTH = definePairMetric('ankle', ({ image, world }) => {
  // The image gap is a lower bound, and the 3D estimate adds what foreshortening hides.
  const gap = Math.max(getGap(image, 'ankle'), getGap(world, 'ankle'));
  return (100 * gap) / STATURE_IN_TORSO_LENGTHS;
});

/** The horizontal distance of the elbow or the wrist, whichever is nearer, from the shoulder. */
export const SUPPORT_OFFSET = defineMetric(['shoulder', 'elbow'], (frame, perspective) => {
  const skeleton = selectSkeleton(frame, perspective);
  const { shoulder, elbow, wrist } = skeleton.center;
  const isOnForearms = elbow.y - wrist.y < 0.25 * skeleton.torsoLength;
  const support = isOnForearms ? elbow : wrist;
  return (100 * Math.hypot(support.x - shoulder.x, support.z - shoulder.z)) / skeleton.torsoLength;
});

/** How far the middle of the trunk is outside the span of the feet, across the image. */
export const BALANCE_OFFSET: Metric = {
  getJoints: (side) => [JOINT_INDEXES[side].ankle, JOINT_INDEXES[side].hip],
  compute: ({ image: { left, right, center, torsoLength } }) => {
    const trunkX = (center.hip.x + center.shoulder.x) / 2;
    const halfSpan = Math.abs(left.ankle.x - right.ankle.x) / 2;
    return (100 * Math.max(0, Math.abs(trunkX - center.ankle.x) - halfSpan)) / torsoLength;
  },
};

/** How far the knee is inside the ankle, across the image. */
export const KNEE_INSIDE_ANKLE = defineMetric(['ankle', 'knee'], ({ image }, { side }) => {
  const inward = Math.sign(image.center.hip.x - image[side].hip.x);
  return (100 * inward * (image[side].knee.x - image[side].ankle.x)) / image.torsoLength;
});

/** How far the hips are from the middle of the feet across the image, signed. */
export const HIP_SHIFT = definePairMetric(
  'hip',
  ({ image: { center, torsoLength } }) => (100 * (center.hip.x - center.ankle.x)) / torsoLength,
);

/** Above the hands or forearms of a prone body. */
export const HIP_ABOVE_WRIST = defineMetric(
  ['wrist', 'hip'],
  (frame) => 100 * (getHeight(frame, 'center', 'hip') - getHeight(frame, 'center', 'wrist')),
);

export const HEAD_HEIGHT: Metric = {
  getJoints: (side) => [JOINT_INDEXES[side].shoulder, JOINT.nose],
  compute: ({ image }) =>
    (100 * (image.nose.y - Math.min(image.left.ankle.y, image.right.ankle.y))) / image.torsoLength,
};

/** How far the hips are from the working side's ankle, across the image. */
export const HIP_TO_ANKLE_OFFSET = defineMetric(
  ['ankle', 'hip'],
  ({ image }, { side }) =>
    (100 * Math.abs(image.center.hip.x - image[side].ankle.x)) / image.torsoLength,
);

/** How far the hips are from the middle of the feet toward the working side's ankle. */
export const HIP_SHIFT_TO_SIDE = definePairMetric('hip', ({ image }, { side }) => {
  const { hip, ankle } = image.center;
  return (100 * Math.sign(image[side].ankle.x - ankle.x) * (hip.x - ankle.x)) / image.torsoLength;
});
