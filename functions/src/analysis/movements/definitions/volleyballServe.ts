import { ALL_VIEWS, COACHING_CONVENTION, type MovementDefinition } from '../definition';
import { detectServes, type OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { ARM_LIFT, ELBOW_BEND, KNEE_BEND } from '../measures/angles';
import { WRIST_ABOVE_SHOULDER, WRIST_AHEAD_OF_SHOULDER } from '../measures/distances';
import { measureMax, measureMaxNear, measureMinNear } from '../measures/measure';
import { bindToOppositeSide, requireWholeArm } from '../measures/metric';
import { CONTACT_IN_FRONT, HIGH_CONTACT } from './sharedCheckpoints';

export const VOLLEYBALL_SERVE: MovementDefinition<OverheadStrikeEvent> = {
  description: 'an overhand serve',
  repetitionNoun: 'serve',
  keyEvent: 'contact',
  keyEventName: 'Contact',
  viewEvent: 'followThrough',
  detectRepetitions: detectServes,
  chartedAngles: { 'Elbow bend': ELBOW_BEND, 'Arm lift': ARM_LIFT, 'Knee bend': KNEE_BEND },
  checkpoints: [
    { ...HIGH_CONTACT, measure: measureMaxNear(requireWholeArm(WRIST_ABOVE_SHOULDER), 'contact') },
    {
      id: 'arm_extension',
      name: 'Arm extension',
      whyItMatters: 'A long arm at contact gives you more height and a faster swing.',
      bodyParts: ['hitting arm', 'elbows'],
      views: ALL_VIEWS,
      measure: measureMinNear(requireWholeArm(ELBOW_BEND), 'contact'),
      unit: 'degrees',
      tolerance: 15,
      weight: 2,
      source: 'Reeser 2010',
      valueTemplate: '{value} of elbow bend',
      strength: { title: 'Long hitting arm', observation: 'You hit with a long arm' },
      tooHigh: {
        limit: 60,
        title: 'Straighten your hitting arm',
        observation: 'Your elbow was still bent at contact',
        cue: 'Swing up to full stretch before you come down.',
        drill: 'Throw a ball over a high fence or net, 2 × 10',
      },
    },
    {
      id: 'arm_draw',
      name: 'Arm draw',
      whyItMatters: 'Drawing your elbow back like a bow gives your arm room to speed up.',
      bodyParts: ['hitting arm', 'elbows'],
      views: ALL_VIEWS,
      measure: measureMaxNear(ELBOW_BEND, 'cocked'),
      unit: 'degrees',
      tolerance: 20,
      weight: 2,
      source: COACHING_CONVENTION,
      valueTemplate: '{value} of elbow bend',
      strength: { title: 'Strong arm draw', observation: 'You drew your arm back before the hit' },
      tooLow: {
        limit: 70,
        title: 'Draw your arm back',
        observation: 'You swung with a stiff arm',
        cue: 'Pull your hand back by your ear, like an archer.',
        drill: 'Bow-and-arrow hits against a wall, 2 × 10',
      },
    },
    {
      id: 'toss_arm',
      name: 'Toss',
      whyItMatters: 'Lifting the ball with a long arm puts it in the same spot every time.',
      bodyParts: ['tossing arm', 'hand'],
      views: ALL_VIEWS,
      measure: measureMax(bindToOppositeSide(WRIST_ABOVE_SHOULDER), 'start', 'contact'),
      unit: 'percent',
      tolerance: 15,
      weight: 2,
      source: COACHING_CONVENTION,
      valueTemplate: 'your tossing hand {value} of a torso length from shoulder height',
      strength: { title: 'Lifted toss', observation: 'You lifted the toss well' },
      tooLow: {
        limit: 20,
        title: 'Lift your toss',
        observation: 'You let go of the toss low',
        cue: 'Guide the ball up past your eyes before you let go.',
        drill: 'Toss and let the ball land by your front foot, 2 × 10',
      },
    },
    { ...CONTACT_IN_FRONT, measure: measureMaxNear(WRIST_AHEAD_OF_SHOULDER, 'contact') },
  ],
};
