// Heights and gaps are in torso lengths. Heights come from the image, where they hold in any view.
import type { Frame } from './frames';
import { getMedian } from './frameSearch';
import type { JointName, Side, Skeleton } from './skeleton';
import {
  getAngleBetween,
  getDistance,
  getDotProduct,
  getFlexion,
  subtractVectors,
  UP,
  type Vector,
} from './vector';

type SideOrCenter = Side | 'center';

export function getKneeFlexion(skeleton: Skeleton, side: Side): number {
  const { hip, knee, ankle } = skeleton[side];
  return getFlexion(hip, knee, ankle);
}

export function getElbowFlexion(skeleton: Skeleton, side: Side): number {
  const { shoulder, elbow, wrist } = skeleton[side];
  return getFlexion(shoulder, elbow, wrist);
}

export function getMeanKneeFlexion({ world }: Frame): number {
  return (getKneeFlexion(world, 'left') + getKneeFlexion(world, 'right')) / 2;
}

/** Degrees from vertical, in any direction. */
export function getTrunkTilt({ center }: Skeleton): number {
  return getAngleBetween(subtractVectors(center.shoulder, center.hip), UP);
}

/** Above the lower ankle, which cancels camera movement. */
export function getHeight({ image }: Frame, side: SideOrCenter, joint: JointName): number {
  const lowerAnkleY = Math.min(image.left.ankle.y, image.right.ankle.y);
  return (image[side][joint].y - lowerAnkleY) / image.torsoLength;
}

export function getHipHeight(frame: Frame): number {
  return getHeight(frame, 'center', 'hip');
}

/** Above the shoulder of the same side. */
export function getWristHeight({ image }: Frame, side: SideOrCenter): number {
  return (image[side].wrist.y - image[side].shoulder.y) / image.torsoLength;
}

/** Of the midpoint of the wrists, which overlap and swap in a two-handed grip. */
export function getGripHeight(frame: Frame): number {
  return getWristHeight(frame, 'center');
}

export function getHigherWristHeight(frame: Frame): number {
  return Math.max(getWristHeight(frame, 'left'), getWristHeight(frame, 'right'));
}

/** The distance between the left and the right joint. */
export function getGap(skeleton: Skeleton, joint: JointName): number {
  return getDistance(skeleton.left[joint], skeleton.right[joint]) / skeleton.torsoLength;
}

export function getHeightGap({ image }: Frame, joint: JointName): number {
  return Math.abs(image.left[joint].y - image.right[joint].y) / image.torsoLength;
}

export function getAnkleHeightGap(frame: Frame): number {
  return getHeightGap(frame, 'ankle');
}

export function getImageHandGap({ image }: Frame): number {
  return getGap(image, 'wrist');
}

export function getWorldHandGap({ world }: Frame): number {
  return getGap(world, 'wrist');
}

/** In pixels, so unlike getHipHeight it includes the flight of a jump. */
export function getHipY({ image }: Frame): number {
  return image.center.hip.y;
}

export function getHigherSide({ image }: Frame, joint: JointName): Side {
  return image.left[joint].y > image.right[joint].y ? 'left' : 'right';
}

export function getCameraSide({ world }: Frame): Side {
  const { left, right } = world;
  return left.hip.z + left.shoulder.z < right.hip.z + right.shoulder.z ? 'left' : 'right';
}

/** How far the lower ankle rises in the picture between two frames. */
export function getFootRise(from: Frame, to: Frame): number {
  const getLowerAnkleY = ({ image }: Frame): number =>
    Math.min(image.left.ankle.y, image.right.ankle.y);
  return (getLowerAnkleY(to) - getLowerAnkleY(from)) / to.image.torsoLength;
}

/** How far a joint moves in the picture between two frames. */
export function getTravel(from: Frame, to: Frame, side: SideOrCenter, joint: JointName): number {
  return getDistance(from.image[side][joint], to.image[side][joint]) / from.image.torsoLength;
}

/** The horizontal unit vector that the hips and chest face during frames. */
export function getFacingDirection(frames: Frame[]): Vector {
  const yawRadians = (getMedian(frames, ({ yawDegrees }) => yawDegrees) * Math.PI) / 180;
  return { x: Math.sin(yawRadians), y: 0, z: -Math.cos(yawRadians) };
}

/** How far a joint is from the mid-hip along direction, in the 3D estimate. */
export function getReach(
  { world }: Frame,
  side: Side,
  joint: JointName,
  direction: Vector,
): number {
  return (
    getDotProduct(subtractVectors(world[side][joint], world.center.hip), direction) /
    world.torsoLength
  );
}

const MIN_PRONE_TILT_DEGREES = 50;
const MAX_PRONE_HIP_FLEXION_DEGREES = 90;

/** The trunk and the legs are near horizontal and in line, not folded as in a deep squat. */
export function isProne(frame: Frame): boolean {
  return [frame.image, frame.world].some(({ center: { ankle, hip, shoulder } }) => {
    const segments = [subtractVectors(hip, ankle), subtractVectors(shoulder, hip)];
    return (
      segments.every((segment) => getAngleBetween(segment, UP) > MIN_PRONE_TILT_DEGREES) &&
      getFlexion(ankle, hip, shoulder) < MAX_PRONE_HIP_FLEXION_DEGREES
    );
  });
}

const MAX_UPRIGHT_TILT_DEGREES = 50;
const MIN_UPRIGHT_HIP_HEIGHT = 0.8;

export function isUpright(frame: Frame): boolean {
  return (
    getTrunkTilt(frame.image) < MAX_UPRIGHT_TILT_DEGREES &&
    getHipHeight(frame) > MIN_UPRIGHT_HIP_HEIGHT
  );
}
