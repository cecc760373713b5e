import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  type MovementDefinition,
} from '../definition';
import {
  detectOverheadStrikes,
  type OverheadStrikeEvent,
} from '../detection/detectOverheadStrikes';
import { KNEE_BEND } from '../measures/angles';
import { measureMaxNear } from '../measures/measure';
import {
  CONTACT_IN_FRONT,
  defineArmExtension,
  HIGH_CONTACT,
  measureFreeHandHeight,
  OVERHEAD_STRIKE,
} from './overheadStrike';

export const BADMINTON_SMASH: MovementDefinition<OverheadStrikeEvent> = {
  ...OVERHEAD_STRIKE,
  description: 'a smash',
  repetitionNoun: 'swing',
  detectRepetitions: detectInEachSegment(detectOverheadStrikes),
  checkpoints: [
    HIGH_CONTACT,
    defineArmExtension(40, COACHING_CONVENTION),
    {
      id: 'free_arm',
      name: 'Free arm',
      whyItMatters:
        'Pointing up with your other arm turns your shoulders and helps you judge the contact.',
      bodyParts: ['other arm', 'hand', 'shoulders'],
      views: ALL_VIEWS,
      measure: measureFreeHandHeight,
      unit: 'percent',
      tolerance: 15,
      weight: 2,
      source: COACHING_CONVENTION,
      valueTemplate: 'that hand {value} of a torso length from shoulder height',
      strength: { title: 'Free arm up', observation: 'You raised your other arm before the swing' },
      tooLow: {
        limit: 20,
        title: 'Raise your other arm',
        observation: 'Your other arm stayed low',
        cue: 'Point up with it before you swing.',
        drill: 'Shadow swings, pausing with your other arm up, 2 × 10',
      },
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
    CONTACT_IN_FRONT,
  ],
};
