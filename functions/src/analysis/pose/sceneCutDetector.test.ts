import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createFrame } from '../../../../tests/support/stickPeople';
import { SceneCutDetector } from './sceneCutDetector';

type Scene = (index: number, x: number, y: number) => number;

const getStripes = (position: number) => 110 + 60 * Math.sin(position / 4);

describe('SceneCutDetector', () => {
  it.each<[string, number[], Scene]>([
    ['a change of scene', [10], (index, x, y) => getStripes(index < 10 ? x : y)],
    ['a fast pan', [], (index, x) => getStripes(x + 3 * index)],
    ['a flash', [], (index, x) => getStripes(x) + (index === 10 ? 60 : 0)],
    ['a black clip', [], () => 16],
  ])('in %s, finds the cuts %j', (_description, expected, getLuma) => {
    const detector = new SceneCutDetector();

    const cuts = range(20).filter((index) =>
      detector.addFrame(createFrame(index, (x, y) => getLuma(index, x, y))),
    );

    expect(cuts).toEqual(expected);
  });
});
