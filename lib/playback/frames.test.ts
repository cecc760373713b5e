import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  getDisplayedFrameIndex,
  getNearestFrameIndex,
  getRangeFraction,
  getSeekTime,
} from './frames';

describe.each([24, 30000 / 1001, 30, 60])('at %d fps', (fps) => {
  const frameIndexes = range(Math.floor(60 * fps));

  it('displays the frame that was sought, even when the player truncates to milliseconds', () => {
    const displayed = frameIndexes.map((index) =>
      getDisplayedFrameIndex(Math.floor(getSeekTime(index, fps) * 1000) / 1000, fps),
    );

    expect(displayed).toEqual(frameIndexes);
  });

  it('finds the frame of a timestamp that was stored with two decimals', () => {
    const found = frameIndexes.map((index) =>
      getNearestFrameIndex(Number((index / fps).toFixed(2)), fps),
    );

    expect(found).toEqual(frameIndexes);
  });
});

it('gives fraction 0 in a range of one frame', () => {
  expect(getRangeFraction(0, { first: 0, last: 0 })).toBe(0);
});
