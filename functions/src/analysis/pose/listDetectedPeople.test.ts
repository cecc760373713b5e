import { describe, expect, it } from 'vitest';
import { createPerson } from '../../../../tests/support/stickPeople';
import type { Person } from './detectPeople';
import { listDetectedPeople } from './listDetectedPeople';

/** One detection a second. The first person of each is the athlete. */
function listPeople(...peopleByDetection: Person[][]) {
  const detections = peopleByDetection.map((people, index) => ({ frameIndex: 30 * index, people }));
  const sightings = detections.map(({ frameIndex, people }) => ({
    frameIndex,
    frameCount: 30,
    person: people[0],
  }));
  return listDetectedPeople(detections, sightings, { width: 1280, height: 720, fps: 30 });
}

describe('listDetectedPeople', () => {
  it('chooses the frame with the most people', () => {
    expect(listPeople([createPerson()], [createPerson(), createPerson({ x: 300 })])?.t_sec).toBe(1);
  });

  it('leaves out a weak detection', () => {
    expect(
      listPeople([createPerson(), { ...createPerson({ x: 300 }), score: 0.4 }])?.boxes,
    ).toHaveLength(1);
  });

  it('clips a box to the frame', () => {
    expect(listPeople([createPerson({ x: 0 })])?.boxes[0]).toMatchObject({
      x: 0,
      width: expect.closeTo(60 / 1280),
    });
  });
});
