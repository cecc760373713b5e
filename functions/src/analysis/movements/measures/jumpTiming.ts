import { getMax, sliceFrames } from '../body/frameSearch';
import { getHipY } from '../body/posture';
import type { Reading, Repetition } from '../definition';
import type { OverheadStrikeEvent } from '../detection/detectOverheadStrikes';

/** The rise of the hips at contact, in percent of their highest rise above the load. */
export function measureJumpTiming({
  frames,
  events: { load, contact, end },
}: Repetition<OverheadStrikeEvent>): Reading | null {
  if (!load || !contact) return null;
  const jumpHeight = getMax(sliceFrames(frames, load, end), getHipY) - getHipY(load);
  if (jumpHeight <= 0) return null;
  return {
    value: (100 * (getHipY(contact) - getHipY(load))) / jumpHeight,
    frame: contact,
    joints: [],
    reliability: 1,
  };
}
