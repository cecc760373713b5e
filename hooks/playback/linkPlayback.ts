import { isEqual, pick } from 'es-toolkit';
import type { ClipAlignment } from '@/lib/playback/clipAlignment';
import type { PlaybackState, PlaybackStore } from '@/stores/playbackStore';

const LINKED_CONTROLS = ['isPlaying', 'isScrubbing', 'speed', 'isSkeletonVisible'] as const;

/** A correction interrupts the second player, so a smaller drift is left until the next pause. */
const MAX_DRIFT_SEC = 0.2;

/** Limits first to the aligned range and makes second follow it. Returns the unlink function. */
export function linkPlayback(
  first: PlaybackStore,
  second: PlaybackStore,
  alignment: ClipAlignment,
): () => void {
  function followFirst(state: PlaybackState, previous: PlaybackState): void {
    const follower = second.getState();
    const expectedFrameIndex = alignment.getSecondFrameIndex(state.frameIndex);
    const driftSec = Math.abs(follower.frameIndex - expectedFrameIndex) / follower.fps;

    const controls = pick(state, LINKED_CONTROLS);
    if (!isEqual(controls, pick(previous, LINKED_CONTROLS))) second.setState(controls);
    if (state.seekCount !== previous.seekCount || driftSec > MAX_DRIFT_SEC) {
      follower.seekToFrame(expectedFrameIndex);
    }
  }

  first.setState({ range: alignment.firstRange, isMuted: true });
  second.setState({ isMuted: true });
  return first.subscribe(followFirst);
}
