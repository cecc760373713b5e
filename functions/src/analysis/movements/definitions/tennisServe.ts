import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  type MovementDefinition,
} from '../definition';
import { detectServes, type OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { KNEE_BEND } from '../measures/angles';
import { measureMax } from '../measures/measure';
import {
  CONTACT_IN_FRONT,
  defineArmExtension,
  HIGH_CONTACT,
  measureFreeHandHeight,
  OVERHEAD_STRIKE,
} from './overheadStrike';

export const TENNIS_SERVE: MovementDefinition<OverheadStrikeEvent> = {
  ...OVERHEAD_STRIKE,
  description: 'a tennis serve',
  repetitionNoun: 'serve',
  detectRepetitions: detectInEachSegment(detectServes),
  checkpoints: [
    {
      id: 'knee_bend',
      name: 'Knee bend',
      whyItMatters: 'Your legs start the serve: bending them lets you drive up to the ball.',
      bodyParts: ['legs', 'knees'],
      views: ALL_VIEWS,
      measure: measureMax(KNEE_BEND, 'start', 'contact'),
      unit: 'degrees',
      tolerance: 10,
      weight: 2,
      source: '2024 meta-analysis of 27 serve studies',
      valueTemplate: '{value} of knee bend',
      strength: { title: 'Good leg drive', observation: 'You loaded your legs under the toss' },
      tooLow: {
        limit: 40,
        title: 'Bend your knees',
        observation: 'You served from nearly straight legs',
        cue: 'Sink as the toss goes up, then push up to the ball.',
        drill: 'Toss and hold the trophy position, 2 × 10',
      },
      tooHigh: {
        limit: 90,
        title: 'Make your knee bend smaller',
        observation: 'You sank very low under the toss',
        cue: 'Bend only as far as you can spring back from.',
        drill: 'Serves with a quick, shallow dip, 2 × 10',
      },
      unmeasuredTip: 'Start filming before you bend your knees, with your legs in view.',
    },
    {
      id: 'toss_arm',
      name: 'Tossing arm',
      whyItMatters:
        'A tossing arm that stays up makes the toss repeatable and tilts your shoulders for power.',
      bodyParts: ['tossing arm', 'hand'],
      views: ALL_VIEWS,
      measure: measureFreeHandHeight,
      unit: 'percent',
      tolerance: 12,
      weight: 2,
      source: COACHING_CONVENTION,
      valueTemplate: 'your tossing hand {value} of a torso length from shoulder height',
      strength: {
        title: 'Tall tossing arm',
        observation: 'Your tossing arm stretched up after the ball',
      },
      tooLow: {
        limit: 70,
        title: 'Keep your tossing arm up',
        observation: 'Your tossing arm stopped low',
        cue: 'Keep it straight and point at the ball.',
        drill: 'Toss and catch without lowering your arm, 2 × 10',
      },
    },
    HIGH_CONTACT,
    defineArmExtension(45, '2024 meta-analysis of 27 serve studies'),
    CONTACT_IN_FRONT,
  ],
};
