import { getDirection, movePoint, solveLimb, type Point } from './geometry';

const LENGTH_CM = { shin: 41, thigh: 42, torso: 50, upperArm: 28, forearm: 25 };
const ANKLE_HEIGHT_CM = 8;
const BALL_OFFSET_CM = 13;
const BALL_FLIGHT_DIRECTION = 138;

/** Shifts the far limbs so that they show behind the near ones. */
const FAR_SIDE_OFFSET: Point = { x: 6, y: -1 };

/** Positions are in centimetres and angles in degrees. The near side is the athlete's right. */
export const STANDING_POSTURE = {
  nearAnkleX: 0,
  nearAnkleLift: 0,
  nearHeelRaise: 0,
  farAnkleX: 0,
  farAnkleLift: 0,
  farHeelRaise: 0,
  /** Leans are from vertical, forward positive. */
  shinLean: 2,
  kneeFlexion: 4,
  trunkLean: 2,
  headLean: 0,
  /** The direction of the upper arm: 0 is down, 90 forward, 180 up. */
  armDirection: 12,
  elbowFlexion: 48,
  wristFlexion: 0,
  /** How far the ball has flown from the hand. */
  ballDistance: 0,
};
export type Posture = typeof STANDING_POSTURE;

export interface BodySide {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  handDirection: number;
  hip: Point;
  knee: Point;
  ankle: Point;
  heelRaise: number;
}

export interface Body {
  near: BodySide;
  far: BodySide;
  headLean: number;
  ball: Point;
}

type Arm = Pick<BodySide, 'shoulder' | 'elbow' | 'wrist' | 'handDirection'>;

function poseArm(shoulder: Point, posture: Posture, plantedWrist?: Point): Arm {
  if (plantedWrist) {
    const arm = solveLimb(
      shoulder,
      plantedWrist,
      [LENGTH_CM.upperArm, LENGTH_CM.forearm],
      'backward',
    );
    return { shoulder, elbow: arm.middle, wrist: arm.end, handDirection: 84 };
  }
  const elbow = movePoint(shoulder, posture.armDirection, LENGTH_CM.upperArm);
  const wrist = movePoint(elbow, posture.armDirection + posture.elbowFlexion, LENGTH_CM.forearm);
  return {
    shoulder,
    elbow,
    wrist,
    handDirection: getDirection(elbow, wrist) - posture.wristFlexion,
  };
}

function shiftToFarSide({ x, y }: Point): Point {
  return { x: x + FAR_SIDE_OFFSET.x, y: y + FAR_SIDE_OFFSET.y };
}

/** Builds the body upward from the near ankle. plantedWrist replaces the posture's arm angles. */
export function poseBody(posture: Posture, plantedWrist?: Point): Body {
  const ankle = { x: posture.nearAnkleX, y: -ANKLE_HEIGHT_CM - posture.nearAnkleLift };
  const knee = movePoint(ankle, 180 - posture.shinLean, LENGTH_CM.shin);
  const hip = movePoint(knee, 180 - posture.shinLean + posture.kneeFlexion, LENGTH_CM.thigh);
  const shoulder = movePoint(hip, 180 - posture.trunkLean, LENGTH_CM.torso);

  const farHip = shiftToFarSide(hip);
  const farAnkle = shiftToFarSide({
    x: posture.farAnkleX,
    y: -ANKLE_HEIGHT_CM - posture.farAnkleLift,
  });
  const farLeg = solveLimb(farHip, farAnkle, [LENGTH_CM.thigh, LENGTH_CM.shin], 'forward');

  const nearArm = poseArm(shoulder, posture, plantedWrist);
  const heldBall = movePoint(nearArm.wrist, nearArm.handDirection, BALL_OFFSET_CM);

  return {
    near: {
      ...nearArm,
      hip,
      knee,
      ankle,
      heelRaise: posture.nearHeelRaise,
    },
    far: {
      ...poseArm(shiftToFarSide(shoulder), posture, plantedWrist && shiftToFarSide(plantedWrist)),
      hip: farHip,
      knee: farLeg.middle,
      ankle: farLeg.end,
      heelRaise: posture.farHeelRaise,
    },
    headLean: posture.headLean,
    ball: movePoint(heldBall, BALL_FLIGHT_DIRECTION, posture.ballDistance),
  };
}
