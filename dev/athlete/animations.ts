import type { Animation } from './animation';
import type { Posture } from './body';
import type { FaultSeverities, RenderedMovement } from './clipOptions';

function createCrouchPosture(kneeFlexion: number, trunkLean: number): Partial<Posture> {
  return { kneeFlexion, shinLean: kneeFlexion * 0.32, trunkLean, headLean: trunkLean * 0.25 };
}

/** Raises both ankles by liftCm, with the toes pointed. */
function liftFeet(liftCm: number): Partial<Posture> {
  return { nearAnkleLift: liftCm, farAnkleLift: liftCm, nearHeelRaise: 32, farHeelRaise: 32 };
}

const squat: Animation = {
  bounds: { left: -45, right: 95, height: 178 },
  createKeyframes: (faults) => {
    const bottom = createCrouchPosture(
      114 - 52 * faults['shallow-depth'],
      36 + 32 * faults['trunk-lean'],
    );
    return [
      [-1.25, {}],
      [0, { ...bottom, armDirection: 86, elbowFlexion: 8 }],
      [1.05, {}],
    ];
  },
};

const lunge: Animation = {
  bounds: { left: -25, right: 118, height: 178 },
  createKeyframes: (faults) => {
    const arms = { armDirection: -22, elbowFlexion: 95 };
    const step = { ...arms, nearAnkleX: 30, nearAnkleLift: 14, shinLean: 6, kneeFlexion: 46 };
    const stance = { ...arms, nearAnkleX: 84, farAnkleX: 6, farAnkleLift: 9, farHeelRaise: 52 };
    const contact = { ...stance, shinLean: -12, kneeFlexion: 30, trunkLean: 4 };
    const bottom = {
      ...stance,
      shinLean: 10 - 10 * faults['shallow-depth'],
      kneeFlexion: 94 - 40 * faults['shallow-depth'],
      trunkLean: 5 + 38 * faults['trunk-lean'],
      headLean: 16 * faults['trunk-lean'],
    };
    return [
      [-1.35, arms],
      [-1.05, step],
      [-0.7, contact],
      [0, bottom],
      [0.65, contact],
      [1, step],
      [1.3, arms],
    ];
  },
};

function createPlank(bodyLean: number, faults: FaultSeverities): Partial<Posture> {
  const sag = faults['hip-sag'];
  return {
    ...liftFeet(10),
    nearHeelRaise: 72,
    farHeelRaise: 72,
    kneeFlexion: 0,
    shinLean: bodyLean + 11 * sag,
    trunkLean: bodyLean - 19 * sag,
    headLean: bodyLean - 18,
  };
}

const pushUp: Animation = {
  bounds: { left: -25, right: 172, height: 110 },
  plantedWrist: { x: 124, y: -4 },
  createKeyframes: (faults) => {
    const top = createPlank(73, { ...faults, 'hip-sag': 0 });
    return [
      [-1.15, top],
      [0, createPlank(84 - 8 * faults['shallow-depth'] - 2 * faults['hip-sag'], faults)],
      [1, top],
    ];
  },
};

const verticalJump: Animation = {
  bounds: { left: -60, right: 75, height: 250 },
  createKeyframes: (faults) => {
    const depth = 1 - 0.55 * faults['shallow-depth'];
    const swing = 1 - 0.8 * faults['low-arms'];
    const extraLean = 28 * faults['trunk-lean'];
    return [
      [-1.1, {}],
      [
        -0.5,
        {
          ...createCrouchPosture(92 * depth, 40 + extraLean),
          armDirection: -55 * swing,
          elbowFlexion: 12,
        },
      ],
      [-0.25, { ...liftFeet(8), armDirection: 120 * swing, elbowFlexion: 30 }],
      [0, { ...liftFeet(42), armDirection: 150 * swing, elbowFlexion: 12 }],
      [0.27, { ...liftFeet(6), ...createCrouchPosture(26 * depth, 12), armDirection: 80 * swing }],
      [
        0.52,
        { ...createCrouchPosture(80 * depth, 30 + extraLean), armDirection: 45, elbowFlexion: 35 },
      ],
      [1.1, {}],
    ];
  },
};

const jumpShot: Animation = {
  bounds: { left: -45, right: 75, height: 235 },
  createKeyframes: (faults) => {
    const ready = { ...createCrouchPosture(14, 6), armDirection: 10, elbowFlexion: 80 };
    const release = {
      armDirection: 142 - 42 * faults['low-arms'],
      elbowFlexion: 10 + 42 * faults['low-arms'],
      trunkLean: 1 + 22 * faults['trunk-lean'],
      headLean: -8,
    };
    const dip = createCrouchPosture(72 - 48 * faults['shallow-depth'], 20);
    return [
      [-1.1, ready],
      [-0.5, { ...dip, armDirection: 24, elbowFlexion: 104 }],
      [-0.14, { ...liftFeet(9), armDirection: 98, elbowFlexion: 102, wristFlexion: -40 }],
      [0.08, { ...liftFeet(26), ...release, wristFlexion: 55, ballDistance: 14 }],
      [0.4, { ...createCrouchPosture(34, 8), ...release, wristFlexion: 70, ballDistance: 380 }],
      [1.1, ready],
    ];
  },
};

export const ANIMATIONS: Record<RenderedMovement, Animation> = {
  squat,
  lunge,
  'push-up': pushUp,
  'vertical-jump': verticalJump,
  'jump-shot': jumpShot,
};
