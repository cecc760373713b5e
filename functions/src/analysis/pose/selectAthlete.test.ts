import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { BLUE, createPerson, RED } from '../../../../tests/support/stickPeople';
import type { Person } from './detectPeople';
import type { Detection, Sighting } from './linkDetections';
import { selectAthlete } from './selectAthlete';

const FORMAT = { width: 1280, height: 720, fps: 32 };

/** Three seconds, with four detections a second. */
function createShot(getPeople: (step: number) => Person[], startFrameIndex = 0): Detection[] {
  return range(12).map((step) => ({
    frameIndex: startFrameIndex + 8 * step,
    people: getPeople(step),
  }));
}

function getColors(sightings: Sighting[]): number[][] {
  return uniq(sightings.map(({ person }) => (person.appearance[0] === RED[0] ? RED : BLUE)));
}

const getJumpY = (step: number) => 360 - 60 * (step % 2);

describe('selectAthlete', () => {
  it.each([
    [
      'larger',
      () => [createPerson({ x: 400, bodyLength: 120, color: BLUE }), createPerson({ x: 880 })],
    ],
    ['more central', () => [createPerson({ x: 150, color: BLUE }), createPerson({ x: 700 })]],
    [
      'moving',
      (step: number) => [
        createPerson({ bodyLength: 260, color: BLUE }),
        createPerson({ x: 350, y: getJumpY(step) }),
      ],
    ],
  ])('selects the %s person', (_description, getPeople) => {
    expect(getColors(selectAthlete([createShot(getPeople)], FORMAT))).toEqual([RED]);
  });

  it('selects a still person in the foreground over a moving one in the background', () => {
    const shot = createShot((step) => [
      createPerson({ x: 400, y: getJumpY(step), bodyLength: 120, color: BLUE }),
      createPerson({ bodyLength: 450 }),
    ]);

    expect(getColors(selectAthlete([shot], FORMAT))).toEqual([RED]);
  });

  it('keeps the athlete while a teammate walks past', () => {
    const shot = createShot((step) => [
      createPerson({ x: 200 + 80 * step, color: BLUE }),
      createPerson({ y: getJumpY(step) }),
    ]);

    expect(selectAthlete([shot], FORMAT).map(({ person }) => person)).toEqual(
      shot.map(({ people }) => people[1]),
    );
  });

  it('keeps the athlete among teammates in the same kit while the camera pans', () => {
    const shot = createShot((step) => [
      createPerson({ x: 1000 - 50 * step }),
      createPerson({ x: 850 - 50 * step, y: getJumpY(step) }),
    ]);

    expect(selectAthlete([shot], FORMAT).map(({ person }) => person)).toEqual(
      shot.map(({ people }) => people[1]),
    );
  });

  it('selects nobody while the athlete is out of the frame', () => {
    const shot = createShot((step) => [
      createPerson({ x: 200, color: BLUE }),
      ...(step < 8 ? [createPerson({ y: getJumpY(step) })] : []),
    ]);

    expect(selectAthlete([shot], FORMAT)).toHaveLength(8);
  });

  it('finds the athlete by their colours after a cut', () => {
    const shots = [
      createShot((step) => [createPerson({ y: getJumpY(step) })]),
      createShot(() => [createPerson({ color: BLUE }), createPerson({ x: 200 })], 96),
    ];

    expect(getColors(selectAthlete(shots, FORMAT))).toEqual([RED]);
  });

  it('selects the person at athletePoint instead of the likeliest', () => {
    const shot = createShot((step) => [
      createPerson({ x: 128, bodyLength: 100, color: BLUE }),
      createPerson({ y: getJumpY(step) }),
    ]);

    expect(getColors(selectAthlete([shot], FORMAT, { t_sec: 1.1, x: 0.1, y: 0.5 }))).toEqual([
      BLUE,
    ]);
  });

  it('selects nobody in a shot without the picked person', () => {
    const shots = [
      createShot(() => [createPerson({ color: BLUE })]),
      createShot(() => [createPerson()], 96),
    ];

    expect(getColors(selectAthlete(shots, FORMAT, { t_sec: 0, x: 0.5, y: 0.5 }))).toEqual([BLUE]);
  });

  it('selects nobody when nobody was detected', () => {
    expect(selectAthlete([createShot(() => [])], FORMAT, { t_sec: 0, x: 0.5, y: 0.5 })).toEqual([]);
  });
});
