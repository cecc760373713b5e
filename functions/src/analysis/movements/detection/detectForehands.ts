import type { Frame } from '../body/frames';
import {
  createSpeedSignal,
  findMaxFrame,
  findMinFrame,
  getFirstFrame,
  getMax,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import { getGap, getHeightGap, getWristHeight, isUpright } from '../body/posture';
import type { Side } from '../body/skeleton';
import { getDistance } from '../body/vector';
import type { DetectedRepetition } from '../definition';
import { findSwings, type Rotation } from './findSwings';

export type ForehandEvent = 'low' | 'contact';

const MIN_ROTATION_DEGREES = 50;
// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_BACKSWING_HAND_GAP = 1.1;
const MAX_CONTACT_HEIGHT = -0.1;
const MAX_FORWARD_SWING_HEIGHT = 0.1;
const MIN_WRIST_TRAVEL = 1.3;
const MIN_WRIST_RISE = 0.2;
const MAX_ANKLE_HEIGHT_GAP = 0.6;

function getWristTravel(from: Frame, to: Frame, side: Side): number {
  return getDistance(from.world[side].wrist, to.world[side].wrist) / from.world.torsoLength;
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

  const isForehand =
    isUpright(contact) &&
    getHeightGap(contact, 'ankle') <= MAX_ANKLE_HEIGHT_GAP &&
    getGap(rotation.start.world, 'wrist') >= MIN_BACKSWING_HAND_GAP &&
    getMax(sliceFrames(frames, rotation.start, contact), getHandHeight) <=
      MAX_FORWARD_SWING_HEIGHT &&
    getWristTravel(rotation.start, end, side) >= MIN_WRIST_TRAVEL &&
    getHandHeight(end) - getHandHeight(low) >= MIN_WRIST_RISE &&
    getGap(end.image, 'wrist') < MIN_BACKSWING_HAND_GAP;
  return isForehand
    ? { frames, side, events: { start: getFirstFrame(backswing), low, contact, end } }
    : null;
}

/** A forehand turns the trunk while one hand sweeps forward below the shoulder and rises. */
export function detectForehands(frames: Frame[]): DetectedRepetition<ForehandEvent>[] {
  return findSwings(frames, MIN_ROTATION_DEGREES, describeForehand);
}
