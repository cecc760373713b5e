import { MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import { describe, expect, it } from 'vitest';
import { describeExceededLimit } from './pickedClip';

describe('describeExceededLimit', () => {
  it.each([
    [60.4, MAX_VIDEO_SIZE_BYTES, null],
    [null, 1, null],
    [60.5, 1, "This clip is 1:01. Choose one that's 60 seconds or shorter."],
    [20, MAX_VIDEO_SIZE_BYTES + 1, "This clip is 201 MB. Choose one that's 200 MB or smaller."],
  ])('gives %s s and %i bytes the text %s', (durationSec, sizeBytes, expectedText) => {
    expect(describeExceededLimit({ uri: 'clip', durationSec, sizeBytes })).toBe(expectedText);
  });
});
