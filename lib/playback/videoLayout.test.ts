import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeAthleteBounds, computeVideoRect, WHOLE_FRAME } from './videoLayout';

const VIEWPORT = { width: 400, height: 400 };
const PORTRAIT = { width: 500, height: 1000 };
const LANDSCAPE = { width: 1000, height: 500 };

describe('computeVideoRect', () => {
  it.each([
    ['portrait', PORTRAIT, { x: 100, y: 0, width: 200, height: 400 }],
    ['landscape', LANDSCAPE, { x: 0, y: 100, width: 400, height: 200 }],
  ])('centres a whole %s frame', (_name, videoSize, expected) => {
    expect(computeVideoRect(VIEWPORT, videoSize, WHOLE_FRAME)).toEqual(expected);
  });

  it('covers the viewport around the athlete', () => {
    const focus = { x: 0.3, y: 0.4, width: 0.4, height: 0.45 };

    expect(computeVideoRect(VIEWPORT, PORTRAIT, focus)).toEqual({
      x: 0,
      y: -300,
      width: 400,
      height: 800,
    });
  });

  it('limits the zoom on a very small athlete', () => {
    const focus = { x: 0.5, y: 0.5, width: 0.01, height: 0.01 };

    expect(computeVideoRect(VIEWPORT, PORTRAIT, focus).width).toBeCloseTo(640);
  });

  it('keeps any focus region inside the viewport', () => {
    const interval = fc.uniqueArray(fc.integer({ min: 0, max: 100 }), {
      minLength: 2,
      maxLength: 2,
    });
    const property = fc.property(
      fc.constantFrom(PORTRAIT, LANDSCAPE),
      interval,
      interval,
      (size, xs, ys) => {
        const [left, right, top, bottom] = [
          Math.min(...xs),
          Math.max(...xs),
          Math.min(...ys),
          Math.max(...ys),
        ].map((percent) => percent / 100);
        const rect = computeVideoRect(VIEWPORT, size, {
          x: left,
          y: top,
          width: right - left,
          height: bottom - top,
        });
        const edges = [
          ...[left, right].map((x) => rect.x + x * rect.width),
          ...[top, bottom].map((y) => rect.y + y * rect.height),
        ];
        return edges.every((edge) => edge > -0.01 && edge < 400.01);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('computeAthleteBounds', () => {
  it('ignores low-confidence joints', () => {
    const pts = [
      [0.4, 0.4, 0.9],
      [0.6, 0.6, 0.9],
    ];

    const bounds = computeAthleteBounds([{ t: 0, pts: [...pts, [0, 0, 0.1]] }], PORTRAIT);

    expect(bounds).toEqual(computeAthleteBounds([{ t: 0, pts }], PORTRAIT));
  });

  it('returns the whole frame when no athlete was seen', () => {
    expect(computeAthleteBounds([{ t: 0, pts: [[0, 0, 0]] }], PORTRAIT)).toEqual(WHOLE_FRAME);
  });
});
