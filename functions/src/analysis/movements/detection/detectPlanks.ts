import { chunk } from 'es-toolkit';
import type { Frame } from '../body/frames';
import {
  findRuns,
  getDurationSec,
  getFirstFrame,
  getLastFrame,
  getMiddleFrame,
} from '../body/frameSearch';
import { getCameraSide, getMeanKneeFlexion, getWristHeight, isProne } from '../body/posture';
import type { DetectedRepetition } from '../definition';
import { detectPushUps } from './detectPushUps';

export type PlankEvent = 'hold';

const MIN_HOLD_SEC = 2.5;
const WINDOW_SEC = 1;
const TRANSITION_SEC = 0.75;
/** In torso lengths; less is lying on the floor. */
const MIN_SHOULDER_CLEARANCE = 0.25;
const MAX_KNEE_FLEXION_DEGREES = 60;

function isSupported(frame: Frame): boolean {
  return (
    isProne(frame) &&
    getWristHeight(frame, getCameraSide(frame)) < -MIN_SHOULDER_CLEARANCE &&
    getMeanKneeFlexion(frame) < MAX_KNEE_FLEXION_DEGREES
  );
}

/** Leaves out getting into and out of the position, where the clip shows them. */
function trimTransitions(hold: Frame[], frames: Frame[]): Frame[] {
  const [first, last] = [getFirstFrame(hold), getLastFrame(hold)];
  const startSec = first.timeSec + (first === getFirstFrame(frames) ? 0 : TRANSITION_SEC);
  const endSec = last.timeSec - (last === getLastFrame(frames) ? 0 : TRANSITION_SEC);
  return hold.filter(({ timeSec }) => timeSec >= startSec && timeSec <= endSec);
}

function splitIntoWindows(hold: Frame[]): Frame[][] {
  const windowCount = Math.max(1, Math.round(getDurationSec(hold) / WINDOW_SEC));
  return chunk(hold, Math.ceil(hold.length / windowCount));
}

/** A plank is a supported prone position without push-ups, returned as one-second windows. */
export function detectPlanks(frames: Frame[]): DetectedRepetition<PlankEvent>[] {
  const pushUps = detectPushUps(frames);
  const isInPushUp = ({ index }: Frame): boolean =>
    pushUps.some(({ events }) => index >= events.start.index && index <= events.end.index);

  return findRuns(frames, (frame) => isSupported(frame) && !isInPushUp(frame))
    .filter((hold) => getDurationSec(hold) >= MIN_HOLD_SEC)
    .flatMap((hold) => splitIntoWindows(trimTransitions(hold, frames)))
    .map((window) => ({
      frames,
      side: getCameraSide(getMiddleFrame(window)),
      events: {
        start: getFirstFrame(window),
        hold: getMiddleFrame(window),
        end: getLastFrame(window),
      },
    }));
}
