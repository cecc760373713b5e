import { JOINT } from '@clubform/domain/keypoints';
import { meanBy } from 'es-toolkit';
import type { Pose } from '../poseTrack';
import { getBodyLength, getDistance, getJoint } from './geometry';

/** The left joints of each group that the model swaps as a whole. Each right joint is left + 1. */
const LIMB_GROUPS: number[][] = [
  [JOINT.leftShoulder, JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle],
];

/**
 * The cost of overruling the model, in body lengths of joint travel per second. Without it, legs
 * that cross in a side view would be relabelled as legs that meet and part again.
 */
const SWAP_COST_PER_SEC = 0.6;

interface Labeling {
  cost: number;
  pose: Pose;
  previous: Labeling | null;
}

function swapSides(pose: Pose, leftJoints: number[]): Pose {
  function swapPoints<Value>(points: Value[]): Value[] {
    return points.map((point, joint) => {
      if (leftJoints.includes(joint)) return getJoint(points, joint + 1);
      return leftJoints.includes(joint - 1) ? getJoint(points, joint - 1) : point;
    });
  }
  return { keypoints: swapPoints(pose.keypoints), worldPoints: swapPoints(pose.worldPoints) };
}

function getTravel(start: Pose, end: Pose, leftJoints: number[]): number {
  const distance = meanBy(
    leftJoints.flatMap((joint) => [joint, joint + 1]),
    (joint) => getDistance(getJoint(start.keypoints, joint), getJoint(end.keypoints, joint)),
  );
  return distance / getBodyLength(end.keypoints);
}

function getCheapest(labelings: Labeling[]): Labeling {
  return labelings.reduce((best, labeling) => (labeling.cost < best.cost ? labeling : best));
}

/** Finds the labelling with the least joint travel, by the Viterbi algorithm. */
function repairGroup(poses: Pose[], leftJoints: number[], fps: number): Pose[] {
  function extendLabeling(labelings: Labeling[], pose: Pose, cost: number): Labeling {
    if (labelings.length === 0) return { cost, pose, previous: null };
    return getCheapest(
      labelings.map((previous) => ({
        cost: previous.cost + cost + getTravel(previous.pose, pose, leftJoints),
        pose,
        previous,
      })),
    );
  }

  let labelings: Labeling[] = [];
  for (const pose of poses) {
    labelings = [
      extendLabeling(labelings, pose, 0),
      extendLabeling(labelings, swapSides(pose, leftJoints), SWAP_COST_PER_SEC / fps),
    ];
  }

  const repaired: Pose[] = [];
  for (let step: Labeling | null = getCheapest(labelings); step; step = step.previous) {
    repaired.push(step.pose);
  }
  return repaired.reverse();
}

/** Undoes brief left/right swaps of the arms or the legs. poses is not empty. */
export function repairSwaps(poses: Pose[], fps: number): Pose[] {
  return LIMB_GROUPS.reduce((repaired, joints) => repairGroup(repaired, joints, fps), poses);
}
