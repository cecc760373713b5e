import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  type MovementDefinition,
} from '../definition';
import { detectServes, type OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { ELBOW_BEND } from '../measures/angles';
import { measureMaxNear } from '../measures/measure';
import {
  CONTACT_IN_FRONT,
  defineArmExtension,
  HIGH_CONTACT,
  measureFreeHandHeight,
  OVERHEAD_STRIKE,
} from './overheadStrike';

export const VOLLEYBALL_SERVE: MovementDefinition<OverheadStrikeEvent> = {
  ...OVERHEAD_STRIKE,
  description: 'an overhand serve',
  repetitionNoun: 'serve',
  detectRepetitions: detectInEachSegment(detectServes),
  checkpoints: [
    HIGH_CONTACT,
    defineArmExtension(60, 'Reeser 2010'),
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
      measure: measureFreeHandHeight,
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
    CONTACT_IN_FRONT,
  ],
};
