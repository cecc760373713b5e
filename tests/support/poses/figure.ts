import { mapValues } from 'es-toolkit';

/**
 * Joint angles in degrees and offsets in metres. The legs move in the plane of the target
 * direction; the trunk and arms turn relative to it.
 */
export const STANDING = {
  /** Positive brings the right shoulder toward the target. */
  turn: 0,
  lean: 0,
  sideLean: 0,
  shoulderDrop: 0,
  /** Of the lower foot above the floor. */
  lift: 0,
  footSpread: 0.14,
  kneeSpread: 0.16,
  /** Forward from hanging straight down. */
  leftThigh: 0,
  rightThigh: 0,
  leftKnee: 0,
  rightKnee: 0,
  /** 1 bends the right knee toward the chest instead of the target, as a batter does. */
  rightLegTurn: 0,
  /** Up from hanging straight down, in the plane that armOut selects. */
  leftArm: 0,
  rightArm: 0,
  /** 0 is forward and 90 is out to the side. */
  leftArmOut: 0,
  rightArmOut: 0,
  leftElbow: 0,
  rightElbow: 0,
  /** 1 puts the right hand on the left hand. */
  grip: 0,
};
export type Posture = typeof STANDING;

/** Metres toward the target, to its left, and up. */
export type Point = [forward: number, left: number, up: number];

const TORSO = 0.5;
const THIGH = 0.41;
const SHIN = 0.41;
const UPPER_ARM = 0.27;
const FOREARM = 0.25;
const NECK = 0.2;
const HALF_SHOULDER_WIDTH = 0.17;
const HALF_HIP_WIDTH = 0.1;

export const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
export const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

function translatePoint([x, y, z]: Point, [dx, dy, dz]: Point, distance = 1): Point {
  return [x + dx * distance, y + dy * distance, z + dz * distance];
}

function interpolatePoint(from: Point, to: Point, share: number): Point {
  return translatePoint(from, translatePoint(to, from, -1), share);
}

function rotatePoint([x, y, z]: Point, degrees: number): Point {
  return [x * cos(degrees) - y * sin(degrees), x * sin(degrees) + y * cos(degrees), z];
}

function poseSide(posture: Posture, side: 'left' | 'right') {
  const sign = side === 'left' ? 1 : -1;
  const turn = (point: Point): Point => rotatePoint(point, posture.turn);
  const getArmDirection = (degrees: number): Point => {
    const out = posture[`${side}ArmOut`];
    return turn([sin(degrees) * cos(out), sign * sin(degrees) * sin(out), -cos(degrees)]);
  };
  const { lean, sideLean } = posture;
  const spine = turn([sin(lean) * cos(sideLean), sin(sideLean), cos(lean) * cos(sideLean)]);

  const hip = turn([0, sign * HALF_HIP_WIDTH, 0]);
  const shoulder = translatePoint(
    turn([0, sign * HALF_SHOULDER_WIDTH, (sign * posture.shoulderDrop) / 2]),
    spine,
    TORSO,
  );
  const elbow = translatePoint(shoulder, getArmDirection(posture[`${side}Arm`]), UPPER_ARM);
  const wrist = translatePoint(
    elbow,
    getArmDirection(posture[`${side}Arm`] + posture[`${side}Elbow`]),
    FOREARM,
  );

  const thighDegrees = posture[`${side}Thigh`];
  const shinDegrees = thighDegrees - posture[`${side}Knee`];
  const legTurn = side === 'right' ? posture.rightLegTurn * posture.turn : 0;
  const knee = translatePoint(
    hip,
    rotatePoint(
      [
        THIGH * sin(thighDegrees),
        sign * (posture.kneeSpread - HALF_HIP_WIDTH),
        -THIGH * cos(thighDegrees),
      ],
      legTurn,
    ),
  );
  const ankle = translatePoint(
    knee,
    rotatePoint(
      [
        SHIN * sin(shinDegrees),
        sign * (posture.footSpread - posture.kneeSpread),
        -SHIN * cos(shinDegrees),
      ],
      legTurn,
    ),
  );
  return {
    head: translatePoint([0, 0, 0], spine, TORSO + NECK),
    shoulder,
    elbow,
    wrist,
    hip,
    knee,
    ankle,
  };
}

/** The 17 keypoints in COCO order, with the origin on the floor between the feet. */
export function poseFigure(posture: Posture): Point[] {
  const left = poseSide(posture, 'left');
  const right = poseSide(posture, 'right');
  right.wrist = interpolatePoint(right.wrist, left.wrist, posture.grip);

  const [footX] = interpolatePoint(left.ankle, right.ankle, 0.5);
  const floorOffset: Point = [-footX, 0, posture.lift - Math.min(left.ankle[2], right.ankle[2])];
  const limbs = (['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const).flatMap(
    (joint) => [left[joint], right[joint]],
  );
  return [...Array<Point>(5).fill(left.head), ...limbs].map((point) =>
    translatePoint(point, floorOffset),
  );
}

export function interpolatePosture(from: Posture, to: Posture, share: number): Posture {
  return mapValues(STANDING, (_, key) => from[key] + (to[key] - from[key]) * share);
}

/** The same posture half a stride later. */
export function swapLimbs(posture: Posture): Posture {
  return {
    ...posture,
    leftThigh: posture.rightThigh,
    rightThigh: posture.leftThigh,
    leftKnee: posture.rightKnee,
    rightKnee: posture.leftKnee,
    leftArm: posture.rightArm,
    rightArm: posture.leftArm,
    leftElbow: posture.rightElbow,
    rightElbow: posture.leftElbow,
  };
}

export function poseLegs(thigh: number, knee: number): Partial<Posture> {
  return { leftThigh: thigh, rightThigh: thigh, leftKnee: knee, rightKnee: knee };
}

export function poseArms(arm: number, elbow: number, out = 0): Partial<Posture> {
  return { ...poseLeftArm(arm, elbow, out), ...poseRightArm(arm, elbow, out) };
}

export function poseLeftArm(leftArm: number, leftElbow: number, leftArmOut = 0): Partial<Posture> {
  return { leftArm, leftElbow, leftArmOut };
}

export function poseRightArm(
  rightArm: number,
  rightElbow: number,
  rightArmOut = 0,
): Partial<Posture> {
  return { rightArm, rightElbow, rightArmOut };
}

export function poseLeftLeg(leftThigh: number, leftKnee: number): Partial<Posture> {
  return { leftThigh, leftKnee };
}

export function poseRightLeg(rightThigh: number, rightKnee: number): Partial<Posture> {
  return { rightThigh, rightKnee };
}
