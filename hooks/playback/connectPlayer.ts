import { debounce } from 'es-toolkit';
import type { VideoPlayer } from 'expo-video';
import { getSeekTime } from '@/lib/playback/frames';
import type { PlaybackState, PlaybackStore } from '@/stores/playbackStore';

/** expo-video has no per-frame callback; two reports a frame keep the overlay within one frame. */
const TIME_UPDATES_PER_FRAME = 2;

/** A player also stops briefly while it seeks or buffers, which is not an interruption. */
const INTERRUPTION_DELAY_MS = 500;

function isAdvancing(state: PlaybackState): boolean {
  return state.isPlaying && !state.isScrubbing;
}

/** Applies what differs from previous, or the whole state when previous is undefined. */
function applyState(player: VideoPlayer, state: PlaybackState, previous?: PlaybackState): void {
  const wasAdvancing = previous && isAdvancing(previous);
  if (!isAdvancing(state) && wasAdvancing) {
    player.timeUpdateEventInterval = 0;
    player.pause();
  }
  if (state.isMuted !== previous?.isMuted) player.muted = state.isMuted;
  if (state.isScrubbing !== previous?.isScrubbing) {
    player.scrubbingModeOptions = { scrubbingModeEnabled: state.isScrubbing };
  }
  // In scrubbing mode iOS may skip a seek, so the end of a drag repeats the last one.
  if (state.seekCount !== previous?.seekCount || (previous.isScrubbing && !state.isScrubbing)) {
    player.currentTime = getSeekTime(state.frameIndex, state.fps);
  }
  // On iOS, setting playbackRate starts a paused player, so it is set only while advancing.
  if (isAdvancing(state) && (!wasAdvancing || state.speed !== previous?.speed)) {
    player.playbackRate = state.speed;
    player.timeUpdateEventInterval = 1 / (state.fps * TIME_UPDATES_PER_FRAME);
    player.play();
  }
}

/** Makes player follow store once it has loaded, and returns the function that disconnects it. */
export function connectPlayer(player: VideoPlayer, store: PlaybackStore): () => void {
  let unsubscribeFromStore: (() => void) | undefined;

  function followStore(): void {
    if (unsubscribeFromStore) return;
    applyState(player, store.getState());
    unsubscribeFromStore = store.subscribe((state, previous) =>
      applyState(player, state, previous),
    );
  }

  // The system pauses the player for a phone call or unplugged headphones.
  const detectInterruption = debounce(() => {
    const state = store.getState();
    if (isAdvancing(state) && !player.playing && player.status === 'readyToPlay') state.pause();
  }, INTERRUPTION_DELAY_MS);

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') followStore();
    }),
    player.addListener('timeUpdate', ({ currentTime }) => store.getState().reportTime(currentTime)),
    player.addListener('playingChange', detectInterruption),
    player.addListener('playToEnd', () => store.getState().reportTime(Infinity)),
  ];
  if (player.status === 'readyToPlay') followStore();

  // The cleanup does not touch player, which useVideoPlayer may already have released.
  return () => {
    detectInterruption.cancel();
    unsubscribeFromStore?.();
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
