import { expect, it } from 'vitest';
import { createPlaybackStore } from '@/stores/playbackStore';
import { linkPlayback } from './linkPlayback';

const FRAME_OFFSET = 100;

function createLinkedStores() {
  const [first, second] = [createPlaybackStore(30, 300), createPlaybackStore(30, 300)];
  linkPlayback(first, second, {
    firstRange: { first: 30, last: 90 },
    getSecondFrameIndex: (frameIndex) => frameIndex + FRAME_OFFSET,
  });
  first.getState().seekToFrame(60);
  return { first, second };
}

it('seeks the second clip to the aligned frame', () => {
  expect(createLinkedStores().second.getState().frameIndex).toBe(160);
});

it('plays the second clip at the speed of the first', () => {
  const { first, second } = createLinkedStores();

  first.getState().cycleSpeed();
  first.getState().play();

  expect(second.getState()).toMatchObject({ isPlaying: true, speed: 0.5 });
});

it.each([
  ['leaves a drift of 2 frames', 62, 160],
  ['corrects a drift of 15 frames', 75, 175],
])('%s', (_name, firstFrameIndex, expectedSecondFrameIndex) => {
  const { first, second } = createLinkedStores();
  first.getState().play();

  first.getState().reportTime(firstFrameIndex / 30);

  expect(second.getState().frameIndex).toBe(expectedSecondFrameIndex);
});

it('stops both clips at the end of the aligned range', () => {
  const { first, second } = createLinkedStores();
  first.getState().play();

  first.getState().reportTime(3.2);

  expect(second.getState()).toMatchObject({ isPlaying: false, frameIndex: 190 });
});
