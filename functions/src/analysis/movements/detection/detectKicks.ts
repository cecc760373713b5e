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
import { getFacingDirection, getGap, getHeight, getReach, isUpright } from '../body/posture';
import { getOppositeSide, SIDES, type Side } from '../body/skeleton';
import type { DetectedRepetition } from '../definition';
import { detectSteps } from './detectSteps';
import { findPeaks, type Peak } from './findPeaks';

export type KickEvent = 'contact';

// Lengths are in torso lengths.
const MIN_BACKSWING_HEIGHT = 0.35;
/** The knee hangs at least this far below the hip in a backswing, unlike in a knee lift. */
const MIN_KNEE_DROP = 0.45;
/** A running foot comes down far from the other one; a kicking foot passes beside it. */
const MAX_CONTACT_ANKLE_GAP = 0.95;
const MIN_FOOT_TRAVEL = 0.7;
const MIN_FOLLOW_THROUGH_REACH = 0.3;
/** The follow-through takes up to this many times as long as the downswing. */
const FOLLOW_THROUGH_RATIO = 3;

function describeKick(
  frames: Frame[],
  side: Side,
  { start, apex, end: contact }: Peak,
): DetectedRepetition<KickEvent> | null {
  const forward = getFacingDirection(sliceFrames(frames, apex, contact));
  const getFootLead = (frame: Frame): number =>
    getReach(frame, side, 'ankle', forward) -
    getReach(frame, getOppositeSide(side), 'ankle', forward);
  const swing = sliceWithLeadOut(frames, apex, contact, FOLLOW_THROUGH_RATIO);

  const isKick =
    isUpright(apex) &&
    isUpright(contact) &&
    getHeight(apex, side, 'hip') - getHeight(apex, side, 'knee') >= MIN_KNEE_DROP &&
    getGap(contact.world, 'ankle') <= MAX_CONTACT_ANKLE_GAP &&
    getFootLead(apex) < 0 &&
    getMax(swing, getFootLead) - getFootLead(apex) >= MIN_FOOT_TRAVEL &&
    getMax(swing, (frame) => getReach(frame, side, 'ankle', forward)) >= MIN_FOLLOW_THROUGH_REACH;
  if (!isKick) return null;
  return {
    frames,
    side,
    events: {
      start: getFirstFrame(sliceWithLeadIn(frames, start, apex, 0.5)),
      contact,
      end: getLastFrame(swing),
    },
  };
}

/** A kick swings a foot from high behind the body down past the standing foot. */
export function detectKicks(frames: Frame[]): DetectedRepetition<KickEvent>[] {
  const steps = detectSteps(frames);
  // A run-up ends with the kick, so a swing that more running steps follow is one of them.
  const isMidRun = ({ apex }: Peak): boolean =>
    steps.some(
      ({ events }, index) =>
        events.start.index <= apex.index &&
        apex.index <= events.end.index &&
        index < steps.length - 2,
    );

  const kicks = SIDES.flatMap((side) =>
    findPeaks(frames, (frame) => getHeight(frame, side, 'ankle'), MIN_BACKSWING_HEIGHT)
      .filter((peak) => !isMidRun(peak))
      .flatMap((peak) => describeKick(frames, side, peak) ?? []),
  );
  return sortBy(kicks, [({ events }) => events.start.index]);
}
