import { ALL_VIEWS, COACHING_CONVENTION, type MovementDefinition } from '../definition';
import {
  detectOverheadStrikes,
  type OverheadStrikeEvent,
} from '../detection/detectOverheadStrikes';
import { ARM_LIFT, ELBOW_BEND, KNEE_BEND } from '../measures/angles';
import { WRIST_ABOVE_SHOULDER, WRIST_AHEAD_OF_SHOULDER } from '../measures/distances';
import { measureMax, measureMaxNear, measureMinNear } from '../measures/measure';
import { bindToOppositeSide, requireWholeArm } from '../measures/metric';
import { CONTACT_IN_FRONT, HIGH_CONTACT, RAISED_FREE_ARM } from './sharedCheckpoints';

export const BADMINTON_SMASH: MovementDefinition<OverheadStrikeEvent> = {
  description: 'a smash',
  repetitionNoun: 'swing',
  keyEvent: 'contact',
  keyEventName: 'Contact',
  viewEvent: 'followThrough',
  detectRepetitions: detectOverheadStrikes,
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
      source: COACHING_CONVENTION,
      valueTemplate: '{value} of elbow bend',
      strength: { title: 'Long hitting arm', observation: 'You hit with a long arm' },
      tooHigh: {
        limit: 40,
        title: 'Straighten your hitting arm',
        observation: 'Your elbow was still bent at contact',
        cue: 'Swing up to full stretch before you come down.',
        drill: 'Throw a ball over a high fence or net, 2 × 10',
      },
    },
    {
      ...RAISED_FREE_ARM,
      measure: measureMax(bindToOppositeSide(WRIST_ABOVE_SHOULDER), 'start', 'contact'),
    },
    {
      id: 'leg_load',
      name: 'Leg load',
      whyItMatters: 'Pushing up from bent knees puts your whole body into the smash.',
      bodyParts: ['legs', 'knees'],
      views: ALL_VIEWS,
      measure: measureMaxNear(KNEE_BEND, 'load'),
      unit: 'degrees',
      tolerance: 10,
      weight: 1,
      source: COACHING_CONVENTION,
      valueTemplate: '{value} of knee bend',
      strength: { title: 'Loaded legs', observation: 'You loaded your legs before the swing' },
      tooLow: {
        limit: 30,
        title: 'Use your legs',
        observation: 'You hit from straight legs',
        cue: 'Sink onto your back leg, then push up and through.',
        drill: 'Shadow scissor jumps, 2 × 8',
      },
      unmeasuredTip: 'Start filming before you bend your knees, with your legs in view.',
    },
    { ...CONTACT_IN_FRONT, measure: measureMaxNear(WRIST_AHEAD_OF_SHOULDER, 'contact') },
  ],
};
