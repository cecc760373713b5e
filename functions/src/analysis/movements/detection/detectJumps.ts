import type { Frame } from '../body/frames';
import {
  findMaxFrame,
  getFirstFrame,
  getLastFrame,
  getMin,
  getTrimmedRange,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getAnkleHeightGap,
  getCameraSide,
  getFootRise,
  getGap,
  getMeanKneeFlexion,
  isUpright,
} from '../body/posture';
import type { DetectedRepetition } from '../definition';
import { findPeaks, type Peak } from './findPeaks';

export type JumpEvent = 'dip' | 'apex' | 'landing' | 'absorption';

// Lengths are in torso lengths.
const MIN_JUMP_HEIGHT = 0.28;
const MAX_ANKLE_HEIGHT_GAP = 0.45;
const MAX_ANKLE_GAP_CHANGE = 0.7;
const MAX_HORIZONTAL_TRAVEL = 1.5;
const MIN_KNEE_EXTENSION_DEGREES = 20;
const MAX_ROTATION_DEGREES = 50;
const MIN_FLIGHT_SEC = 0.2;
/** The dip and the landing each take up to this many times as long as half the flight. */
const GROUND_PHASE_RATIO = 3;

function describeJump(frames: Frame[], flight: Peak): DetectedRepetition<JumpEvent> | null {
  const { start: takeOff, center: apex, end: landing } = flight;
  const start = getFirstFrame(sliceWithLeadIn(frames, takeOff, apex, GROUND_PHASE_RATIO));
  const recovery = getLastFrame(sliceWithLeadOut(frames, apex, landing, GROUND_PHASE_RATIO));
  const dip = findMaxFrame(sliceFrames(frames, start, takeOff), getMeanKneeFlexion);
  const absorption = findMaxFrame(sliceFrames(frames, landing, recovery), getMeanKneeFlexion);

  const kneeExtension =
    getMeanKneeFlexion(dip) - getMin(sliceFrames(frames, dip, apex), getMeanKneeFlexion);
  const travel =
    Math.abs(landing.image.center.hip.x - takeOff.image.center.hip.x) / apex.image.torsoLength;
  const isFlight =
    isUpright(apex) &&
    kneeExtension >= MIN_KNEE_EXTENSION_DEGREES &&
    landing.timeSec - takeOff.timeSec >= MIN_FLIGHT_SEC;
  const isOnTheSpot =
    travel <= MAX_HORIZONTAL_TRAVEL &&
    Math.abs(landing.yawDegrees - dip.yawDegrees) <= MAX_ROTATION_DEGREES;
  const isTwoFooted =
    getTrimmedRange(sliceFrames(frames, dip, absorption), ({ image }) => getGap(image, 'ankle')) <=
      MAX_ANKLE_GAP_CHANGE &&
    sliceFrames(frames, dip, absorption).every(
      (frame) => getAnkleHeightGap(frame) <= MAX_ANKLE_HEIGHT_GAP,
    );
  const isJump = isFlight && isOnTheSpot && isTwoFooted;
  if (!isJump) return null;

  const isLandingSeen = absorption !== getLastFrame(frames);
  return {
    frames,
    side: getCameraSide(dip),
    events: {
      start,
      dip,
      apex,
      landing: isLandingSeen ? landing : null,
      absorption: isLandingSeen ? absorption : null,
      end: absorption,
    },
  };
}

/** A vertical jump is a flight from and onto both feet, driven by knee extension. */
export function detectJumps(frames: Frame[]): DetectedRepetition<JumpEvent>[] {
  const reference = getFirstFrame(frames);
  return findPeaks(frames, (frame) => -getFootRise(frame, reference), MIN_JUMP_HEIGHT).flatMap(
    (flight) => describeJump(frames, flight) ?? [],
  );
}
