import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  findMinFrame,
  getFirstFrame,
  getLastFrame,
  getMax,
  getMiddleFrame,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getElbowFlexion,
  getFootRise,
  getGap,
  getHigherSide,
  getHigherWristHeight,
  getWristHeight,
  isUpright,
} from '../body/posture';
import { getOppositeSide, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { findOpenPeaks, type Peak } from './findPeaks';
import { getRotationDegrees } from './findSwings';

export type OverheadStrikeEvent = 'load' | 'cocked' | 'contact' | 'landing';
type Strike = DetectedRepetition<OverheadStrikeEvent>;

// Lengths are in torso lengths; wrist heights are above the shoulder.
const MIN_WRIST_DROP = 0.7;
const MIN_CONTACT_HEIGHT = 0.45;
const CONTACT_MARGIN = 0.1;
const MIN_COCKED_HEIGHT = -0.2;
const MIN_HAND_GAP = 1.1;
const MIN_ARM_ASYMMETRY = 0.55;
const MIN_TOSS_HEIGHT = -0.15;
const MIN_JUMP_HEIGHT = 0.4;
const MIN_COCKED_ELBOW_FLEXION_DEGREES = 45;
const MIN_ROTATION_DEGREES = 20;

/** The hitting hand is the last to come down. Tracking confuses fast arms, so the turn decides first. */
function getHittingSide(raised: Frame[], end: Frame): Side {
  const rotationDegrees = getRotationDegrees(getFirstFrame(raised), end, 'right');
  if (Math.abs(rotationDegrees) < MIN_ROTATION_DEGREES)
    return getHigherSide(getLastFrame(raised), 'wrist');
  return rotationDegrees > 0 ? 'right' : 'left';
}

function describeStrike(frames: Frame[], peak: Peak): Strike | null {
  const swing = sliceFrames(frames, peak.start, peak.end);
  const raised = swing.filter((frame) => getHigherWristHeight(frame) >= MIN_CONTACT_HEIGHT);
  if (raised.length === 0 || peak.fall < MIN_WRIST_DROP) return null;

  const side = getHittingSide(raised, peak.end);
  const getHandHeight = (frame: Frame): number => getWristHeight(frame, side);
  const highest = findMaxFrame(swing, getHandHeight);
  if (getHandHeight(highest) < MIN_CONTACT_HEIGHT) return null;

  // The hand is just past its highest point at contact.
  const contact = getMiddleFrame(
    sliceFrames(frames, highest, peak.end).filter(
      (frame) => getHandHeight(frame) >= getHandHeight(highest) - CONTACT_MARGIN,
    ),
  );
  const windUp = sliceFrames(frames, peak.start, contact);
  const cocked = findMaxFrame(
    windUp.filter((frame) => getHandHeight(frame) >= MIN_COCKED_HEIGHT),
    ({ world }) => getElbowFlexion(world, side),
  );

  const isStrike =
    isUpright(contact) &&
    getElbowFlexion(cocked.world, side) >= MIN_COCKED_ELBOW_FLEXION_DEGREES &&
    getMax(windUp, ({ image }) => getGap(image, 'wrist')) >= MIN_HAND_GAP &&
    getMax(swing, (frame) =>
      Math.abs(getHandHeight(frame) - getWristHeight(frame, getOppositeSide(side))),
    ) >= MIN_ARM_ASYMMETRY;
  if (!isStrike) return null;

  const approach = sliceWithLeadIn(frames, peak.start, contact, 1);
  const recovery = sliceWithLeadOut(frames, contact, peak.end, 3);
  const load = findMinFrame(approach, ({ image }) => image.center.hip.y);
  const lowestAfter = findMinFrame(recovery, ({ image }) => image.center.hip.y);
  const isLoadSeen = peak.rise >= MIN_WRIST_DROP && load !== getFirstFrame(frames);
  const isLandingSeen = lowestAfter !== getLastFrame(frames);
  return {
    frames,
    side,
    events: {
      start: getFirstFrame(approach),
      load: isLoadSeen ? load : null,
      cocked,
      contact,
      landing: isLandingSeen ? lowestAfter : null,
      end: lowestAfter.index > peak.end.index ? lowestAfter : peak.end,
    },
  };
}

/** An overhead strike swings one cocked arm through a high point while the arms move apart. */
export function detectOverheadStrikes(frames: Frame[]): Strike[] {
  return findOpenPeaks(frames, getHigherWristHeight, MIN_WRIST_DROP).flatMap(
    (peak) => describeStrike(frames, peak) ?? [],
  );
}

/** A serve is an overhead strike after the other hand has lifted a toss. */
export function detectServes(frames: Frame[]): Strike[] {
  return detectOverheadStrikes(frames).filter(({ events: { start, contact }, side }) => {
    const windUp = sliceFrames(frames, start, contact ?? start);
    return (
      getMax(windUp, (frame) => getWristHeight(frame, getOppositeSide(side))) >= MIN_TOSS_HEIGHT
    );
  });
}

/** A spike is an overhead strike in the air. */
export function detectSpikes(frames: Frame[]): Strike[] {
  return detectOverheadStrikes(frames).filter(({ events: { load, contact, end } }) =>
    [load, end].some(
      (grounded) => grounded && contact && getFootRise(grounded, contact) >= MIN_JUMP_HEIGHT,
    ),
  );
}
