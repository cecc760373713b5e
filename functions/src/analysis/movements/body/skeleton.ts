import { JOINT } from '@clubform/domain/keypoints';
import { getMidpoint, type Vector } from './vector';

export type Side = 'left' | 'right';
export type JointName = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';
type Joints = Record<JointName, Vector>;

export const SIDES: Side[] = ['left', 'right'];

export const JOINT_INDEXES: Record<Side, Record<JointName, number>> = {
  left: {
    shoulder: JOINT.leftShoulder,
    elbow: JOINT.leftElbow,
    wrist: JOINT.leftWrist,
    hip: JOINT.leftHip,
    knee: JOINT.leftKnee,
    ankle: JOINT.leftAnkle,
  },
  right: {
    shoulder: JOINT.rightShoulder,
    elbow: JOINT.rightElbow,
    wrist: JOINT.rightWrist,
    hip: JOINT.rightHip,
    knee: JOINT.rightKnee,
    ankle: JOINT.rightAnkle,
  },
};

export interface Skeleton {
  left: Joints;
  right: Joints;
  /** The midpoints of left and right. */
  center: Joints;
  nose: Vector;
  /** Mid-shoulder to mid-hip without foreshortening, in the unit of the points. */
  torsoLength: number;
}

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

function createJoints(getPoint: (name: JointName) => Vector): Joints {
  return {
    shoulder: getPoint('shoulder'),
    elbow: getPoint('elbow'),
    wrist: getPoint('wrist'),
    hip: getPoint('hip'),
    knee: getPoint('knee'),
    ankle: getPoint('ankle'),
  };
}

/** points is indexed by JOINT. */
export function createSkeleton(points: Vector[], torsoLength: number): Skeleton {
  function getPoint(index: number): Vector {
    const point = points[index];
    if (!point)
      throw new RangeError(`joint index ${index} is missing from ${points.length} points`);
    return point;
  }

  const left = createJoints((name) => getPoint(JOINT_INDEXES.left[name]));
  const right = createJoints((name) => getPoint(JOINT_INDEXES.right[name]));
  const center = createJoints((name) => getMidpoint(left[name], right[name]));
  return { left, right, center, nose: getPoint(JOINT.nose), torsoLength };
}
