import { sortBy } from 'es-toolkit';
import type { Frame } from '../body/frames';
import {
  getFirstFrame,
  getLastFrame,
  getMax,
  sliceFrames,
  sliceWithLeadIn,
  sliceWithLeadOut,
} from '../body/frameSearch';
import {
  getFacingDirection,
  getGap,
  getHeight,
  getHigherWristHeight,
  getReach,
  isUpright,
} from '../body/posture';
import { getOppositeSide, SIDES, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { detectSteps, isMostlyRunning } from './detectSteps';
import { findPeaks, type Peak } from './findPeaks';

export type KickEvent = 'contact';

// Lengths are in torso lengths.
const MIN_BACKSWING_HEIGHT = 0.35;
/** The knee hangs at least this far below the hip in a backswing, unlike in a knee lift. */
const MIN_KNEE_DROP = 0.45;
/** A running foot comes down far from the other one; a kicking foot passes beside it. */
const MAX_CONTACT_ANKLE_GAP = 0.95;
const MAX_STANDING_FOOT_HEIGHT = 0.25;
/** Above the shoulder; a higher hand belongs to an overhead skill. */
const MAX_WRIST_HEIGHT = 0.6;
const MIN_FOOT_TRAVEL = 0.7;
const MIN_FOLLOW_THROUGH_REACH = 0.3;
const MAX_ROTATION_DEGREES = 100;
/** The last step begins this share of the backswing before it. */
const LAST_STEP_RATIO = 0.5;
/** The follow-through takes up to this many times as long as the downswing. */
const FOLLOW_THROUGH_RATIO = 3;

/** A swing this near the end of a segment may be a step of a run that the clip cuts off. */
const CUT_OFF_RUN_SEC = 1;

function describeKick(
  frames: Frame[],
  side: Side,
  { start, apex, end: contact }: Peak,
): DetectedRepetition<KickEvent> | null {
  const forward = getFacingDirection(sliceFrames(frames, apex, contact));
  const getFootLead = (frame: Frame): number =>
    getReach(frame, side, 'ankle', forward) -
    getReach(frame, getOppositeSide(side), 'ankle', forward);
  const lastStep = getFirstFrame(sliceWithLeadIn(frames, start, apex, LAST_STEP_RATIO));
  const swing = sliceWithLeadOut(frames, apex, contact, FOLLOW_THROUGH_RATIO);

  // A recovery step out of a landing or a stumble swings the leg alike, but from a folded trunk.
  const hasUprightApproach = [lastStep, apex].every(isUpright);
  const hasBackswing =
    getHeight(apex, side, 'hip') - getHeight(apex, side, 'knee') >= MIN_KNEE_DROP &&
    getFootLead(apex) < 0 &&
    getMax(sliceFrames(frames, start, contact), getHigherWristHeight) <= MAX_WRIST_HEIGHT;
  const isPlanted =
    isUpright(contact) &&
    Math.abs(contact.yawDegrees - lastStep.yawDegrees) <= MAX_ROTATION_DEGREES &&
    getGap(contact.world, 'ankle') <= MAX_CONTACT_ANKLE_GAP &&
    getMax(sliceWithLeadOut(frames, apex, contact, 1), (frame) =>
      getHeight(frame, getOppositeSide(side), 'ankle'),
    ) <= MAX_STANDING_FOOT_HEIGHT;
  const hasFollowThrough =
    getMax(swing, getFootLead) - getFootLead(apex) >= MIN_FOOT_TRAVEL &&
    getMax(swing, (frame) => getReach(frame, side, 'ankle', forward)) >= MIN_FOLLOW_THROUGH_REACH;
  const isKick = hasUprightApproach && hasBackswing && isPlanted && hasFollowThrough;
  if (!isKick) return null;
  return {
    frames,
    side,
    events: {
      start: lastStep,
      contact,
      end: getLastFrame(swing),
    },
  };
}

/** A kick swings a foot from high behind the body down past the standing foot. */
export function detectKicks(frames: Frame[]): DetectedRepetition<KickEvent>[] {
  // A long run can end with a kick, but a swing that more running follows is one of its steps.
  const isLongRun = isMostlyRunning(frames);
  const lastStep = detectSteps(frames).at(-1);
  const isMidRun = ({ end }: Peak): boolean =>
    isLongRun &&
    (end.index < (lastStep?.events.start.index ?? 0) ||
      getLastFrame(frames).timeSec - end.timeSec < CUT_OFF_RUN_SEC);

  const kicks = SIDES.flatMap((side) =>
    findPeaks(frames, (frame) => getHeight(frame, side, 'ankle'), MIN_BACKSWING_HEIGHT)
      .filter((peak) => !isMidRun(peak))
      .flatMap((peak) => describeKick(frames, side, peak) ?? []),
  );
  return sortBy(kicks, [({ events }) => events.start.index]);
}
