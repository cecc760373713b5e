// Right-handed throws, swings and kicks.
import {
  poseArms,
  poseLeftArm,
  poseLeftLeg,
  poseLegs,
  poseRightArm,
  poseRightLeg,
  STANDING,
} from './figure';
import type { Motion } from './generateTrack';

export const BASKETBALL_SHOT: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.8, ...poseArms(10, 70, -10) },
    dip: { sec: 0.5, ...poseLegs(42, 70), lean: 15 },
    set: { sec: 0.3, ...poseLegs(20, 35), lean: 2, ...poseArms(85, 105, -5) },
    release: {
      sec: 0.2,
      ...poseLegs(0, 0),
      lean: 0,
      ...poseRightArm(150, 5),
      ...poseLeftArm(115, 40, -10),
    },
    hold: { sec: 0.4 },
    lower: { sec: 0.7, ...poseArms(10, 70, -10) },
  },
  faults: {
    'knee_dip.tooLow': { dip: poseLegs(12, 22), set: poseLegs(6, 12) },
    'knee_dip.tooHigh': { dip: poseLegs(85, 118) },
    'set_point.tooLow': { ready: poseArms(10, 58), dip: poseArms(10, 58), set: poseArms(100, 60) },
    'set_point.tooHigh': { set: poseArms(85, 160) },
    'arm_extension.tooHigh': { release: poseRightArm(140, 55), hold: poseRightArm(140, 55) },
    'follow_through.tooLow': { release: poseArms(108, 32), hold: poseArms(108, 32) },
    'trunk_lean.tooLow': { set: { lean: -22 }, release: { lean: -22 } },
    'trunk_lean.tooHigh': { set: { lean: 22 }, release: { lean: 22 } },
    'forearm_alignment.tooHigh': { set: poseRightArm(100, 115, 55) },
  },
};

const BATTING_STANCE = {
  turn: -90,
  grip: 1,
  ...poseLeftArm(65, 70, -65),
  ...poseRightArm(45, 110, 30),
  ...poseLeftLeg(42, 25),
  ...poseRightLeg(19, 38),
  rightLegTurn: 1,
  footSpread: 0.1,
  kneeSpread: 0.1,
};

export const BAT_SWING: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.8, ...BATTING_STANCE },
    launch: { sec: 0.3 },
    contact: {
      sec: 0.2,
      turn: -10,
      ...poseLeftArm(50, 15, -20),
      ...poseRightArm(20, 70),
      ...poseLeftLeg(30, 12),
      ...poseRightLeg(-5, 50),
    },
    finish: { sec: 0.25, turn: 40, ...poseLeftArm(75, 80, 40), ...poseRightArm(90, 40, -50) },
    hold: { sec: 0.4 },
    reset: { sec: 1.5, ...BATTING_STANCE },
  },
  faults: {
    'stride.tooLow': { contact: { ...poseLeftLeg(20, 12), ...poseRightLeg(5, 35) } },
    'stride.tooHigh': { all: { ...poseLeftLeg(52, 12), ...poseRightLeg(-32, 35) } },
    'athletic_stance.tooLow': {
      ready: poseRightLeg(1, 2),
      launch: poseRightLeg(1, 2),
      reset: poseRightLeg(1, 2),
    },
    'athletic_stance.tooHigh': {
      ready: poseRightLeg(49, 98),
      launch: poseRightLeg(49, 98),
      reset: poseRightLeg(49, 98),
    },
    'front_leg.tooHigh': { all: poseLeftLeg(55, 62) },
    'head_stability.tooHigh': { contact: { lean: 45 } },
    'finish.tooLow': { finish: poseLeftArm(52, 15), hold: poseLeftArm(52, 15) },
  },
};

const THROWING_STANCE = {
  ...STANDING,
  turn: -85,
  ...poseArms(20, 100, -20),
  footSpread: 0.1,
  kneeSpread: 0.1,
};

export const OVERHAND_THROW: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.6, ...THROWING_STANCE },
    plant: {
      sec: 0.6,
      ...poseLeftLeg(55, 42),
      ...poseRightLeg(-40, 15),
      ...poseLeftArm(85, 10, 85),
      ...poseRightArm(85, 70, 90),
    },
    release: {
      sec: 0.2,
      turn: 5,
      lean: 28,
      ...poseLeftLeg(50, 35),
      ...poseLeftArm(10, 60),
      ...poseRightArm(100, 45, 65),
    },
    finish: { sec: 0.3, turn: 35, lean: 45, ...poseRightArm(15, 10, -40) },
    hold: { sec: 0.3 },
    reset: { sec: 1.5, ...THROWING_STANCE },
  },
  faults: {
    'stride.tooLow': { all: { ...poseLeftLeg(30, 35), ...poseRightLeg(-12, 15) } },
    'stride.tooHigh': {
      plant: { ...poseLeftLeg(85, 30), ...poseRightLeg(-60, 0), footSpread: 0.55 },
    },
    'front_knee.tooLow': { all: poseLeftLeg(38, 2) },
    'front_knee.tooHigh': { all: poseLeftLeg(75, 85) },
    'front_leg_brace.tooHigh': { release: poseLeftLeg(70, 78) },
    'glove_arm.tooLow': { all: poseLeftArm(35, 0, 85) },
    'elbow_height.tooLow': {
      plant: poseRightArm(50, 70, 90),
      release: { lean: 12, ...poseRightArm(55, 110, 80) },
    },
    'elbow_height.tooHigh': { release: poseRightArm(150, 15, 10) },
    'trunk_tilt.tooLow': { release: { lean: -8 } },
    'trunk_tilt.tooHigh': { release: { lean: 68 }, finish: { lean: 68 } },
    'side_tilt.tooHigh': { release: { sideLean: 45 } },
    'follow_through.tooHigh': {
      finish: poseRightArm(45, 60, -40),
      hold: poseRightArm(45, 60, -40),
      reset: poseRightArm(30, 100),
    },
  },
};

export const SOCCER_KICK: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.8 },
    backswing: {
      sec: 0.4,
      ...poseLeftLeg(28, 30),
      ...poseRightLeg(-28, 105),
      ...poseLeftArm(85, 10, 80),
    },
    contact: { sec: 0.17, ...poseLeftLeg(22, 42), ...poseRightLeg(22, 40) },
    followThrough: { sec: 0.25, ...poseLeftLeg(5, 15), ...poseRightLeg(75, 5) },
    stand: { sec: 0.8, ...STANDING },
  },
  faults: {
    'support_knee.tooLow': { all: poseLeftLeg(0, 2) },
    'support_knee.tooHigh': { all: poseLeftLeg(40, 78), contact: poseRightLeg(45, 70) },
    'knee_backswing.tooLow': { backswing: poseRightLeg(-32, 48) },
    'thigh_backswing.tooHigh': { backswing: poseRightLeg(5, 110) },
    'trunk_lean.tooLow': { all: { lean: -38 } },
    'trunk_lean.tooHigh': { all: { lean: 35 } },
    'balance_arm.tooLow': { all: poseLeftArm(10, 10, 80) },
    'follow_through.tooLow': { followThrough: poseRightLeg(32, 8) },
  },
};

const FOREHAND_STANCE = {
  ...STANDING,
  ...poseLegs(25, 45),
  ...poseArms(20, 70, -15),
  footSpread: 0.22,
  kneeSpread: 0.2,
};

export const TENNIS_FOREHAND: Motion = {
  repetitionCount: 2,
  keyframes: {
    ready: { sec: 0.6, ...FOREHAND_STANCE },
    backswing: { sec: 0.7, turn: -65, ...poseRightArm(40, 15, 80), ...poseLeftArm(80, 10, 20) },
    // Contact is where the swing is fastest, between these two.
    finish: { sec: 0.6, turn: 40, ...poseRightArm(80, 50, -60), ...poseLeftArm(30, 110) },
    reset: { sec: 1, ...FOREHAND_STANCE },
  },
  faults: {
    'knee_bend.tooLow': { all: poseLegs(2, 5) },
    'knee_bend.tooHigh': { all: poseLegs(62, 95) },
    'arm_spacing.tooHigh': {
      backswing: poseRightArm(-10, 105, 120),
      finish: poseRightArm(60, 105, -70),
    },
    'contact_position.tooLow': {
      backswing: poseRightArm(40, 15, 165),
      finish: { turn: 10, rightArmOut: -20 },
    },
    'swing_path.tooLow': { finish: poseRightArm(55, 25, -55) },
    'balance.tooHigh': { all: { lean: 38 } },
  },
};

const GOLF_ADDRESS = {
  turn: -90,
  lean: 35,
  grip: 1,
  ...poseArms(10, 0, -60),
  ...poseLeftLeg(16, 15),
  ...poseRightLeg(0, 15),
  footSpread: 0.1,
  kneeSpread: 0.1,
};

export const GOLF_SWING: Motion = {
  repetitionCount: 1,
  keyframes: {
    ready: { sec: 0.8, ...GOLF_ADDRESS },
    top: { sec: 0.9, turn: -140, ...poseLeftArm(125, 15, -55), ...poseRightArm(80, 90, 20) },
    impact: { sec: 0.3, turn: -75, ...poseArms(10, 0, -60) },
    finish: {
      sec: 0.5,
      turn: 0,
      lean: 5,
      ...poseLeftArm(95, 85, 40),
      ...poseRightArm(120, 50, -50),
      ...poseLeftLeg(2, 2),
      ...poseRightLeg(-12, 30),
    },
    hold: { sec: 0.6 },
  },
  faults: {
    'tempo.tooLow': { top: { sec: 0.36 } },
    'tempo.tooHigh': { top: { sec: 2.8 } },
    'address_posture.tooLow': { all: { lean: 6 } },
    'address_posture.tooHigh': { all: { lean: 62 } },
    'posture_kept.tooLow': { impact: { lean: 8 } },
    'posture_kept.tooHigh': { impact: { lean: 62 } },
    'sway.tooLow': { top: { ...poseLeftLeg(32, 15), ...poseRightLeg(16, 15) } },
    'lead_arm.tooHigh': { impact: poseLeftArm(-20, 62, -60) },
    'head_stability.tooHigh': { top: { lean: 62 } },
    'finish.tooHigh': { finish: poseLeftLeg(25, 2), hold: poseLeftLeg(25, 2) },
  },
};
