import { poseArms, poseLeftLeg, poseLegs, poseRightLeg, STANDING } from './figure';
import type { Motion } from './generateTrack';

export const SQUAT: Motion = {
  repetitionCount: 3,
  keyframes: {
    ready: { sec: 0.5 },
    bottom: { sec: 1.2, ...poseLegs(80, 110), lean: 30, ...poseArms(80, 0) },
    stand: { sec: 1, ...STANDING },
    rest: { sec: 0.3 },
  },
  faults: {
    'depth.tooLow': { bottom: poseLegs(45, 68) },
    'trunk_lean.tooLow': { bottom: { lean: 0 } },
    'trunk_lean.tooHigh': { bottom: { lean: 62 } },
    'knee_alignment.tooLow': { bottom: { kneeSpread: 0.08 } },
    'stance_width.tooLow': { all: { footSpread: 0.05 } },
    'stance_width.tooHigh': { all: { footSpread: 0.36, kneeSpread: 0.36 } },
    'tempo.tooLow': { bottom: { sec: 0.45 } },
    'lockout.tooHigh': { ready: poseLegs(20, 38), stand: poseLegs(20, 38), rest: poseLegs(20, 38) },
  },
};

export const LUNGE: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.5, kneeSpread: 0.14 },
    bottom: { sec: 1, ...poseLeftLeg(85, 92), ...poseRightLeg(-5, 90), lean: 5 },
    stand: { sec: 1, ...poseLegs(0, 0), lean: 0 },
    rest: { sec: 0.3 },
  },
  faults: {
    'front_knee.tooLow': { bottom: poseLeftLeg(62, 58) },
    'front_knee.tooHigh': { bottom: poseLeftLeg(100, 128) },
    'rear_knee.tooLow': { bottom: poseRightLeg(-40, 45) },
    'rear_knee.tooHigh': { bottom: poseRightLeg(-5, 135) },
    'trunk_lean.tooLow': { bottom: { lean: -22 } },
    'trunk_lean.tooHigh': { bottom: { lean: 38 } },
    'front_shin.tooLow': { bottom: poseLeftLeg(95, 68) },
    'front_shin.tooHigh': { bottom: poseLeftLeg(70, 112) },
    'knee_alignment.tooHigh': { bottom: { kneeSpread: 0.01 } },
    'side_lean.tooHigh': { bottom: { sideLean: 18 } },
  },
};

const SAG = { lean: 60, ...poseLegs(-84, 0) };
const PIKE = { lean: 100, ...poseLegs(-62, 0) };
const STRAIGHT = { lean: 70, ...poseLegs(-70, 0), ...poseArms(0, 0) };

export const PUSH_UP: Motion = {
  repetitionCount: 4,
  keyframes: {
    ready: { sec: 0.3, ...STRAIGHT },
    bottom: { sec: 0.8, lean: 82, ...poseLegs(-82, 0), ...poseArms(-85, 100) },
    top: { sec: 0.8, ...STRAIGHT },
    rest: { sec: 0.2 },
  },
  faults: {
    'depth.tooLow': { bottom: poseArms(-62, 55) },
    'body_line.tooLow': { all: SAG },
    'body_line.tooHigh': { all: PIKE },
    'lockout.tooHigh': {
      ready: poseArms(-25, 45),
      top: poseArms(-25, 45),
      rest: poseArms(-25, 45),
    },
    'hand_position.tooHigh': {
      ready: poseArms(32, 0),
      bottom: poseArms(-45, 110),
      top: poseArms(32, 0),
      rest: poseArms(32, 0),
    },
    'level_shoulders.tooHigh': { bottom: { shoulderDrop: 0.12 } },
    'rhythm.tooHigh': { bottom: { sec: 2.4 } },
  },
};

export const PLANK: Motion = {
  repetitionCount: 8,
  keyframes: {
    first: { sec: 0.5, lean: 82, ...poseLegs(-78, 0), ...poseArms(0, 90) },
    second: { sec: 0.5 },
  },
  faults: {
    'body_line.tooLow': { all: SAG },
    'body_line.tooHigh': { all: PIKE },
    'arm_position.tooHigh': { all: poseArms(48, 42) },
    'steadiness.tooHigh': { second: { lean: 96, ...poseLegs(-76, 0) } },
    'level_shoulders.tooHigh': { all: { shoulderDrop: 0.12 } },
  },
};

export const VERTICAL_JUMP: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.6 },
    dip: { sec: 0.5, ...poseLegs(60, 90), lean: 35, ...poseArms(-50, 0) },
    takeOff: { sec: 0.2, ...poseLegs(0, 0), lean: 0, ...poseArms(160, 0) },
    apex: { sec: 0.27, lift: 0.35 },
    touchdown: { sec: 0.27, lift: 0, ...poseLegs(12, 20), ...poseArms(40, 0) },
    absorb: { sec: 0.2, ...poseLegs(50, 78), lean: 25 },
    stand: { sec: 0.6, ...STANDING },
  },
  faults: {
    'countermovement.tooLow': { dip: poseLegs(28, 45) },
    'countermovement.tooHigh': { dip: poseLegs(100, 135) },
    'arm_swing.tooLow': { all: poseArms(10, 0) },
    'extension.tooHigh': { takeOff: poseLegs(22, 40), apex: poseLegs(22, 40) },
    'landing.tooLow': { absorb: poseLegs(18, 30) },
    'landing_trunk.tooLow': { absorb: { lean: -6 } },
    'landing_trunk.tooHigh': { absorb: { lean: 62 } },
    'knee_alignment.tooLow': { absorb: { kneeSpread: 0.07 } },
  },
};

export const RUNNING: Motion = {
  repetitionCount: 10,
  isAlternating: true,
  keyframes: {
    reach: {
      sec: 0.08,
      lean: 7,
      ...poseArms(-10, 90),
      ...poseLeftLeg(30, 18),
      ...poseRightLeg(-18, 35),
    },
    strike: { sec: 0.07, ...poseLeftLeg(25, 22), ...poseRightLeg(-12, 65) },
    stance: { sec: 0.1, ...poseLeftLeg(15, 42), ...poseRightLeg(12, 100) },
    toeOff: { sec: 0.12, ...poseLeftLeg(-20, 15), ...poseRightLeg(35, 50) },
  },
  faults: {
    'overstride.tooHigh': { reach: poseLeftLeg(42, 2), strike: poseLeftLeg(34, 4) },
    'stance_knee.tooLow': { strike: poseLeftLeg(14, 10), stance: poseLeftLeg(2, 14) },
    'stance_knee.tooHigh': { stance: { ...poseLeftLeg(32, 72), ...poseRightLeg(15, 135) } },
    'trunk_lean.tooLow': { all: { lean: -9 } },
    'trunk_lean.tooHigh': { all: { lean: 27 } },
    'arm_carry.tooLow': { all: poseArms(-10, 25) },
    'arm_carry.tooHigh': { all: poseArms(-10, 150) },
    'side_lean.tooHigh': { all: { sideLean: 17 } },
  },
};

export const SPRINT: Motion = {
  repetitionCount: 10,
  isAlternating: true,
  keyframes: {
    reach: {
      sec: 0.08,
      lean: 10,
      ...poseArms(-10, 90),
      ...poseLeftLeg(45, 40),
      ...poseRightLeg(-20, 65),
    },
    strike: { sec: 0.06, ...poseLeftLeg(28, 28), ...poseRightLeg(-5, 105) },
    stance: { sec: 0.08, ...poseLeftLeg(12, 38), ...poseRightLeg(30, 138) },
    toeOff: { sec: 0.1, ...poseLeftLeg(-25, 15), ...poseRightLeg(74, 95) },
  },
  faults: {
    'knee_lift.tooLow': { toeOff: poseRightLeg(38, 60), reach: poseLeftLeg(35, 30) },
    'heel_recovery.tooLow': {
      strike: poseRightLeg(-5, 75),
      stance: poseRightLeg(15, 88),
      toeOff: poseRightLeg(74, 85),
    },
    'overstride.tooHigh': { reach: poseLeftLeg(50, 8), strike: poseLeftLeg(40, 5) },
    'trunk_lean.tooLow': { all: { lean: -14 } },
    'trunk_lean.tooHigh': { all: { lean: 38 } },
    'arm_drive.tooLow': { all: poseArms(-10, 15) },
  },
};

export const JUMPING_JACK: Motion = {
  repetitionCount: 4,
  keyframes: {
    closed: { sec: 0.1, ...poseArms(5, 0, 90) },
    open: { sec: 0.5, ...poseArms(170, 0, 90), footSpread: 0.35, kneeSpread: 0.24 },
    down: { sec: 0.5, ...STANDING, ...poseArms(5, 0, 90) },
  },
  faults: {
    'balance.tooHigh': { all: { lean: 55 } },
    'range_of_motion.tooLow': {
      open: {
        ...poseArms(25, 0, 90),
        footSpread: 0.35,
        ...poseLeftLeg(18, 0),
        ...poseRightLeg(-18, 0),
      },
    },
    'rhythm.tooHigh': { open: { sec: 1.5 } },
    'consistency.tooHigh': { open: poseArms(100, 0, 90) },
  },
};

export const SINGLE_LEG_BALANCE: Motion = {
  repetitionCount: 1,
  keyframes: {
    ready: { sec: 1, ...poseRightLeg(60, 90) },
    middle: { sec: 1 },
    last: { sec: 1, ...poseRightLeg(60, 90) },
  },
  faults: { 'steadiness.tooHigh': { middle: poseLeftLeg(-18, 0), last: poseLeftLeg(14, 0) } },
};
