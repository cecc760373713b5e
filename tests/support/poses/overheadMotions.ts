// Right-handed serves, smashes and spikes.
import { poseArms, poseLeftArm, poseLegs, poseRightArm, STANDING } from './figure';
import type { Motion } from './generateTrack';

const STANDING_STRIKE: Motion['keyframes'] = {
  ready: { sec: 0.8, turn: -60 },
  toss: { sec: 0.7, ...poseLegs(35, 62), ...poseLeftArm(165, 0, 50), ...poseRightArm(50, 60, 90) },
  cocked: {
    sec: 0.25,
    ...poseLegs(15, 25),
    ...poseLeftArm(110, 10, 50),
    ...poseRightArm(95, 115, 90),
  },
  contact: {
    sec: 0.2,
    turn: -5,
    ...poseLegs(0, 0),
    ...poseLeftArm(15, 70),
    ...poseRightArm(160, 8, 10),
  },
  finish: { sec: 0.35, turn: 10, ...poseRightArm(15, 10, -30) },
  reset: { sec: 1.2, ...STANDING, turn: -60 },
};

const CONTACT_FAULTS: Motion['faults'] = {
  'reach.tooLow': { cocked: poseRightArm(70, 115, 90), contact: poseRightArm(105, 28, 10) },
  'arm_extension.tooHigh': { contact: poseRightArm(125, 78, 10), finish: poseRightArm(-10, 78) },
};
const BEHIND_SHOULDER = {
  cocked: poseRightArm(120, 115),
  contact: poseRightArm(200, 8),
  finish: poseRightArm(345, 10),
};
const STRAIGHT_LEGS = { all: poseLegs(4, 8), toss: poseLegs(6, 12) };

export const TENNIS_SERVE: Motion = {
  repetitionCount: 2,
  keyframes: STANDING_STRIKE,
  faults: {
    ...CONTACT_FAULTS,
    'knee_bend.tooLow': STRAIGHT_LEGS,
    'knee_bend.tooHigh': { toss: poseLegs(80, 118) },
    'toss_arm.tooLow': { toss: poseLeftArm(110, 0, 50) },
    'contact_position.tooLow': BEHIND_SHOULDER,
  },
};

export const VOLLEYBALL_SERVE: Motion = {
  repetitionCount: 2,
  keyframes: STANDING_STRIKE,
  faults: {
    ...CONTACT_FAULTS,
    'arm_draw.tooLow': { toss: poseRightArm(50, 40, 90), cocked: poseRightArm(95, 59, 90) },
    'toss_arm.tooLow': { toss: poseLeftArm(88, 0, 50), cocked: poseLeftArm(60, 10, 50) },
    'contact_position.tooLow': BEHIND_SHOULDER,
  },
};

export const BADMINTON_SMASH: Motion = {
  repetitionCount: 2,
  keyframes: STANDING_STRIKE,
  faults: {
    ...CONTACT_FAULTS,
    'free_arm.tooLow': { all: poseLeftArm(20, 10, 50) },
    'leg_load.tooLow': STRAIGHT_LEGS,
    'contact_position.tooLow': BEHIND_SHOULDER,
  },
};

export const VOLLEYBALL_SPIKE: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.8 },
    load: { sec: 0.4, ...poseLegs(60, 88), lean: 30, ...poseArms(-60, 0) },
    takeOff: {
      sec: 0.2,
      turn: -35,
      ...poseLegs(0, 0),
      lean: 0,
      ...poseLeftArm(150, 0, 30),
      ...poseRightArm(90, 70, 60),
    },
    cocked: { sec: 0.17, lift: 0.4, ...poseLeftArm(110, 10, 30), ...poseRightArm(95, 115, 100) },
    contact: { sec: 0.15, turn: 0, lift: 0.5, ...poseLeftArm(15, 70), ...poseRightArm(160, 8, 10) },
    touchdown: { sec: 0.3, turn: 10, lift: 0, ...poseLegs(10, 20), ...poseRightArm(15, 10, -30) },
    absorb: { sec: 0.2, ...poseLegs(48, 75), lean: 20 },
    stand: { sec: 0.8, ...STANDING },
  },
  faults: {
    ...CONTACT_FAULTS,
    'arm_extension.tooHigh': {
      contact: poseRightArm(135, 80, 10),
      touchdown: poseRightArm(15, 80),
    },
    'leg_load.tooLow': { load: poseLegs(22, 38) },
    'leg_load.tooHigh': { load: poseLegs(100, 138) },
    'arm_backswing.tooHigh': { load: poseArms(0, 0) },
    'timing.tooLow': { cocked: { lift: 0.6 }, contact: { lift: 0.22 } },
    'landing.tooLow': { absorb: poseLegs(16, 28) },
  },
};
