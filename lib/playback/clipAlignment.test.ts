import { expect, it } from 'vitest';
import { alignClips } from './clipAlignment';

function createClip(fps: number, [start_sec, key_event_sec, end_sec]: number[]) {
  return {
    rendition: { fps, frame_count: 10 * fps },
    repetition: { start_sec, key_event_sec, end_sec },
  };
}

it('maps key event to key event across frame rates', () => {
  const alignment = alignClips(createClip(30, [1, 2, 3]), createClip(60, [6, 7, 8]));

  expect(alignment.getSecondFrameIndex(60)).toBe(420);
});

it('advances both clips by equal time', () => {
  const alignment = alignClips(createClip(30, [1, 2, 3]), createClip(60, [6, 7, 8]));

  expect(alignment.getSecondFrameIndex(75)).toBe(450);
});

it('spans the longer repetition on each side of the key event', () => {
  const alignment = alignClips(createClip(30, [3, 4, 6]), createClip(30, [4, 7, 8]));

  expect(alignment.firstRange).toEqual({ first: 30, last: 180 });
});

it('spans only the time for which both clips have frames', () => {
  const alignment = alignClips(createClip(30, [7, 9.5, 9.9]), createClip(30, [0, 0.5, 3]));

  expect(alignment.firstRange).toEqual({ first: 270, last: 299 });
});
