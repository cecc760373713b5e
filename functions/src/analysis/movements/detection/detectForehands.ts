import type { Frame } from '../body/frames';
import {
  createSpeedSignal,
  findMaxFrame,
  findMinFrame,
  getFirstFrame,
  getMax,
  getMiddleFrame,
  getMin,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getHigherWristHeight,
  getImageHandGap,
  getWorldHandGap,
  getWristHeight,
  isUpright,
} from '../body/posture';
import type { Side } from '../body/skeleton';
import { getDistance, subtractVectors } from '../body/vector';
import type { DetectedRepetition } from '../definition';
import { findSwings, type Rotation } from './findSwings';

export type ForehandEvent = 'low' | 'contact' | 'extension';

const MIN_ROTATION_DEGREES = 50;
// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_BACKSWING_HAND_GAP = 1.1;
/** The hitting hand crosses the body toward the other hand. */
const MAX_FINISH_HAND_GAP = 1.35;
const MAX_CONTACT_HEIGHT = -0.1;
const MIN_CONTACT_REACH = 0.65;
const MIN_CONTACT_HAND_GAP = 0.45;
const MAX_FORWARD_SWING_HEIGHT = 0.1;
const MAX_BACKSWING_HEIGHT = 0.55;
const MAX_FINISH_HEIGHT = 0.75;
const MIN_WRIST_TRAVEL = 1.1;
const MIN_WRIST_RISE = 0.2;
const MAX_ANKLE_HEIGHT_GAP = 0.7;

function getWristTravel(from: Frame, to: Frame, side: Side): number {
  return getDistance(from.world[side].wrist, to.world[side].wrist) / from.world.torsoLength;
}

function getHorizontalReach({ world }: Frame, side: Side): number {
  const { x, z } = subtractVectors(world[side].wrist, world.center.hip);
  return Math.hypot(x, z) / world.torsoLength;
}

function describeForehand(
  frames: Frame[],
  rotation: Rotation,
): DetectedRepetition<ForehandEvent> | null {
  const side = rotation.dominantSide;
  const getHandHeight = (frame: Frame): number => getWristHeight(frame, side);
  const turn = sliceFrames(frames, rotation.start, rotation.end);
  const belowShoulder = turn.filter((frame) => getHandHeight(frame) <= MAX_CONTACT_HEIGHT);
  if (belowShoulder.length === 0) return null;

  const contact = findMaxFrame(
    belowShoulder,
    createSpeedSignal(turn, (from, to) => getWristTravel(from, to, side)),
  );
  const backswing = sliceWithLeadIn(frames, rotation.start, contact, 1);
  const low = findMinFrame(backswing, getHandHeight);
  const end = findMaxFrame(sliceWithLeadOut(frames, contact, rotation.end, 0.2), getHandHeight);

  const extension = getMiddleFrame(sliceFrames(frames, contact, end));

  const isGrounded =
    isUpright(contact) &&
    getMax([...backswing, ...turn], getAnkleHeightGap) <= MAX_ANKLE_HEIGHT_GAP;
  const isOneHanded =
    getMax(backswing, getWorldHandGap) >= MIN_BACKSWING_HAND_GAP &&
    getWorldHandGap(contact) >= MIN_CONTACT_HAND_GAP &&
    getHorizontalReach(contact, side) >= MIN_CONTACT_REACH;
  const isBelowHead =
    getMax(sliceFrames(frames, rotation.start, contact), getHandHeight) <=
      MAX_FORWARD_SWING_HEIGHT &&
    getMax(backswing, getHigherWristHeight) <= MAX_BACKSWING_HEIGHT &&
    getMax(turn, getHigherWristHeight) <= MAX_FINISH_HEIGHT;
  const isSweep =
    getMax(turn, (frame) => getWristTravel(rotation.start, frame, side)) >= MIN_WRIST_TRAVEL &&
    getHandHeight(end) - getHandHeight(low) >= MIN_WRIST_RISE &&
    getMin(sliceFrames(frames, extension, end), getImageHandGap) <= MAX_FINISH_HAND_GAP;
  const isForehand = isGrounded && isOneHanded && isBelowHead && isSweep;
  if (!isForehand) return null;

  return {
    frames,
    side,
    events: { start: getFirstFrame(backswing), low, contact, extension, end },
  };
}

/** A forehand turns the trunk while one hand sweeps forward below the shoulder and rises. */
export function detectForehands(frames: Frame[]): DetectedRepetition<ForehandEvent>[] {
  return findSwings(frames, MIN_ROTATION_DEGREES, describeForehand);
}
