import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPlaybackStore } from '@/stores/playbackStore';
import { FakeVideoPlayer } from '@/tests/support/fakeVideoPlayer';
import { connectPlayer } from './connectPlayer';

const FPS = 20;

function connectLoadedPlayer(store = createPlaybackStore(FPS, 200)) {
  const player = new FakeVideoPlayer('clip.mp4');
  const disconnect = connectPlayer(player, store);
  player.finishLoading();
  return { player, store, disconnect, actions: store.getState() };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('seeking', () => {
  it('seeks to the middle of the frame', () => {
    const { player, actions } = connectLoadedPlayer();

    actions.pauseAtTime(7);

    expect(player.currentTime).toBe(7.025);
  });

  it('applies a seek that was requested before the player loaded', () => {
    const store = createPlaybackStore(FPS, 200);
    store.getState().pauseAtTime(7);

    expect(connectLoadedPlayer(store).player.currentTime).toBe(7.025);
  });

  it('does not step before the first frame', () => {
    const { store, actions } = connectLoadedPlayer();

    actions.stepFrames(-1);

    expect(store.getState().frameIndex).toBe(0);
  });

  it('suspends playback in scrubbing mode during a drag', () => {
    const { player, store, actions } = connectLoadedPlayer();
    actions.play();

    store.setState({ isScrubbing: true });

    expect(player).toMatchObject({
      playing: false,
      scrubbingModeOptions: { scrubbingModeEnabled: true },
    });
  });

  it('resumes playback after a drag', () => {
    const { player, store, actions } = connectLoadedPlayer();
    actions.play();
    store.setState({ isScrubbing: true });

    store.setState({ isScrubbing: false });

    expect(player).toMatchObject({
      playing: true,
      scrubbingModeOptions: { scrubbingModeEnabled: false },
    });
  });
});

describe('playing', () => {
  it('follows the time that the player reports', () => {
    const { player, store, actions } = connectLoadedPlayer();
    actions.play();

    player.advanceTo(1.07);

    expect(store.getState().frameIndex).toBe(21);
  });

  it('pauses the player on the frame that is drawn', () => {
    const { player, actions } = connectLoadedPlayer();
    actions.play();
    player.advanceTo(1.04);
    player.currentTime = 1.06;

    actions.pause();

    expect(player.currentTime).toBe(1.025);
  });

  it('requests no time updates while paused', () => {
    const { player, actions } = connectLoadedPlayer();
    actions.play();

    actions.pause();

    expect(player.timeUpdateEventInterval).toBe(0);
  });

  it('stays paused when the speed changes', () => {
    const { player, actions } = connectLoadedPlayer();

    actions.cycleSpeed();

    expect(player.playing).toBe(false);
  });

  it('cycles through half, quarter and full speed', () => {
    const { player, actions } = connectLoadedPlayer();
    actions.play();

    const rates = [1, 2, 3].map(() => {
      actions.cycleSpeed();
      return player.playbackRate;
    });

    expect(rates).toEqual([0.5, 0.25, 1]);
  });

  it('restarts from the first frame after the end', () => {
    const { player, actions } = connectLoadedPlayer();
    actions.play();
    player.reachEnd();

    actions.togglePlaying();

    expect(player).toMatchObject({ playing: true, currentTime: 0.025 });
  });

  it('continues on a replacement player from the same frame', () => {
    const { player, store, actions, disconnect } = connectLoadedPlayer();
    actions.play();
    player.advanceTo(4);
    disconnect();

    expect(connectLoadedPlayer(store).player).toMatchObject({ playing: true, currentTime: 4.025 });
  });

  it.each([
    ['pauses when the system interrupts the player', 'readyToPlay', false],
    ['keeps playing while the player buffers', 'loading', true],
  ])('%s', (_name, status, expectedIsPlaying) => {
    const { player, store, actions } = connectLoadedPlayer();
    actions.play();
    player.status = status;

    player.pause();
    vi.runAllTimers();

    expect(store.getState().isPlaying).toBe(expectedIsPlaying);
  });
});
