// The parts of a definition that the serves, the spike and the smash share.
import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  SAGITTAL_VIEWS,
  type Checkpoint,
  type MovementDefinition,
} from '../definition';
import type { OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { ARM_LIFT, ELBOW_BEND, KNEE_BEND } from '../measures/angles';
import { WRIST_ABOVE_SHOULDER, WRIST_AHEAD_OF_SHOULDER } from '../measures/distances';
import { measureMax, measureMaxNear, measureMinNear } from '../measures/measure';
import { bindToOppositeSide, requireWholeArm } from '../measures/metric';

type StrikeCheckpoint = Checkpoint<OverheadStrikeEvent>;

export const OVERHEAD_STRIKE = {
  keyEvent: 'contact',
  keyEventName: 'Contact',
  viewEvent: 'followThrough',
  chartedAngles: { 'Elbow bend': ELBOW_BEND, 'Arm lift': ARM_LIFT, 'Knee bend': KNEE_BEND },
} satisfies Partial<MovementDefinition<OverheadStrikeEvent>>;

export const measureFreeHandHeight = measureMax<OverheadStrikeEvent>(
  bindToOppositeSide(WRIST_ABOVE_SHOULDER),
  'start',
  'contact',
);

export const HIGH_CONTACT: StrikeCheckpoint = {
  id: 'reach',
  name: 'Reach',
  whyItMatters: 'The higher you make contact, the more room you have to hit over the net and down.',
  bodyParts: ['hitting arm', 'hand', 'shoulder'],
  views: ALL_VIEWS,
  measure: measureMaxNear(requireWholeArm(WRIST_ABOVE_SHOULDER), 'contact'),
  unit: 'percent',
  tolerance: 15,
  weight: 3,
  source: COACHING_CONVENTION,
  valueTemplate: 'your hand {value} of a torso length above your shoulder',
  strength: { title: 'High contact', observation: 'You reached up high to hit' },
  tooLow: {
    limit: 70,
    title: 'Reach higher',
    observation: 'You made contact low',
    cue: 'Stretch up as if you were picking an apple from a high branch.',
    drill: 'Toss a ball and catch it at full reach, 2 × 10',
  },
  unmeasuredTip: 'Film in bright light or in slow motion, so that your arm is not blurred.',
};

export const CONTACT_IN_FRONT: StrikeCheckpoint = {
  id: 'contact_position',
  name: 'Contact point',
  whyItMatters:
    'Hitting above or just ahead of your shoulder lets your body weight go into the shot.',
  bodyParts: ['hitting arm', 'hand', 'shoulder'],
  views: SAGITTAL_VIEWS,
  measure: measureMaxNear(WRIST_AHEAD_OF_SHOULDER, 'contact'),
  unit: 'percent',
  tolerance: 20,
  weight: 1,
  source: COACHING_CONVENTION,
  valueTemplate: 'your hand {value} of a torso length from straight above your shoulder',
  strength: {
    title: 'Good contact point',
    observation: 'You hit from above or ahead of your shoulder',
  },
  tooLow: {
    limit: -10,
    title: 'Hit in front of you',
    observation: 'You made contact behind your shoulder',
    cue: 'Set up so that you hit just ahead of your hitting shoulder.',
    drill: 'Let 10 tosses drop: each should land just ahead of your front foot',
  },
};

export function defineArmExtension(maxElbowBendDegrees: number, source: string): StrikeCheckpoint {
  return {
    id: 'arm_extension',
    name: 'Arm extension',
    whyItMatters: 'A long arm at contact gives you more height and a faster swing.',
    bodyParts: ['hitting arm', 'elbows'],
    views: ALL_VIEWS,
    measure: measureMinNear(requireWholeArm(ELBOW_BEND), 'contact'),
    unit: 'degrees',
    tolerance: 15,
    weight: 2,
    source,
    valueTemplate: '{value} of elbow bend',
    strength: { title: 'Long hitting arm', observation: 'You hit with a long arm' },
    tooHigh: {
      limit: maxElbowBendDegrees,
      title: 'Straighten your hitting arm',
      observation: 'Your elbow was still bent at contact',
      cue: 'Swing up to full stretch before you come down.',
      drill: 'Throw a ball over a high fence or net, 2 × 10',
    },
  };
}
