import { ALL_VIEWS, COACHING_CONVENTION, type MovementDefinition } from '../definition';
import { detectServes, type OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { ARM_LIFT, ELBOW_BEND, KNEE_BEND } from '../measures/angles';
import { WRIST_ABOVE_SHOULDER, WRIST_AHEAD_OF_SHOULDER } from '../measures/distances';
import { measureMax, measureMaxNear, measureMinNear } from '../measures/measure';
import { bindToOppositeSide, requireWholeArm } from '../measures/metric';
import { CONTACT_IN_FRONT, HIGH_CONTACT } from './sharedCheckpoints';

export const TENNIS_SERVE: MovementDefinition<OverheadStrikeEvent> = {
  description: 'a tennis serve',
  repetitionNoun: 'serve',
  keyEvent: 'contact',
  keyEventName: 'Contact',
  viewEvent: 'followThrough',
  detectRepetitions: detectServes,
  chartedAngles: { 'Elbow bend': ELBOW_BEND, 'Arm lift': ARM_LIFT, 'Knee bend': KNEE_BEND },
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
      measure: measureMax(bindToOppositeSide(WRIST_ABOVE_SHOULDER), 'start', 'contact'),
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
      source: '2024 meta-analysis of 27 serve studies',
      valueTemplate: '{value} of elbow bend',
      strength: { title: 'Long hitting arm', observation: 'You hit with a long arm' },
      tooHigh: {
        limit: 45,
        title: 'Straighten your hitting arm',
        observation: 'Your elbow was still bent at contact',
        cue: 'Swing up to full stretch before you come down.',
        drill: 'Throw a ball over a high fence or net, 2 × 10',
      },
    },
    { ...CONTACT_IN_FRONT, measure: measureMaxNear(WRIST_AHEAD_OF_SHOULDER, 'contact') },
  ],
};
