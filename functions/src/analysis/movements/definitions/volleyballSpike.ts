import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  SAGITTAL_VIEWS,
  type MovementDefinition,
} from '../definition';
import { measureJumpTiming } from '../measures/jumpTiming';
import { detectSpikes, type OverheadStrikeEvent } from '../detection/detectOverheadStrikes';
import { ARM_SWING, KNEE_BEND } from '../measures/angles';
import { measureMax, measureMaxNear, measureMin } from '../measures/measure';
import { defineArmExtension, HIGH_CONTACT, OVERHEAD_STRIKE } from './overheadStrike';
import { SOFT_LANDING } from './sharedCheckpoints';

export const VOLLEYBALL_SPIKE: MovementDefinition<OverheadStrikeEvent> = {
  ...OVERHEAD_STRIKE,
  description: 'a spike',
  repetitionNoun: 'hit',
  detectRepetitions: detectInEachSegment(detectSpikes),
  checkpoints: [
    {
      id: 'leg_load',
      name: 'Leg load',
      whyItMatters: 'A deep, quick last step turns your run-up into height.',
      bodyParts: ['legs', 'knees'],
      views: ALL_VIEWS,
      measure: measureMaxNear(KNEE_BEND, 'load'),
      unit: 'degrees',
      tolerance: 12,
      weight: 2,
      source: 'Zahálka 2017',
      valueTemplate: '{value} of knee bend',
      strength: { title: 'Powerful take-off', observation: 'You loaded your legs before jumping' },
      tooLow: {
        limit: 60,
        title: 'Load your legs',
        observation: 'You jumped from nearly straight legs',
        cue: 'Make your last two steps long and low.',
        drill: 'Two-step approach jumps, 3 × 5',
      },
      tooHigh: {
        limit: 115,
        title: 'Stay quicker off the floor',
        observation: 'You sank very low before jumping',
        cue: 'Plant and go, as if the floor were hot.',
        drill: 'Quick approach jumps to a target, 3 × 5',
      },
      unmeasuredTip: 'Start filming before you bend your knees, with your legs in view.',
    },
    {
      id: 'arm_backswing',
      name: 'Arm backswing',
      whyItMatters: 'Swinging both arms from behind you lifts you higher.',
      bodyParts: ['arms', 'shoulders'],
      views: SAGITTAL_VIEWS,
      measure: measureMin(ARM_SWING, 'start', 'load'),
      unit: 'degrees',
      tolerance: 20,
      weight: 1,
      source: COACHING_CONVENTION,
      valueTemplate: 'your arm {value} from straight down',
      strength: { title: 'Big arm swing', observation: 'You swung your arms back before jumping' },
      tooHigh: {
        limit: -30,
        title: 'Swing your arms back',
        observation: 'Your arms did not go far back',
        cue: 'Throw both hands behind you on your long step.',
        drill: 'Approach jumps without a ball, 3 × 5',
      },
      unmeasuredTip: 'Start filming before you bend your knees, with your legs in view.',
    },
    HIGH_CONTACT,
    defineArmExtension(50, 'Reeser 2010'),
    {
      id: 'timing',
      name: 'Timing',
      whyItMatters: 'Hitting at the top of your jump gives you the best angle over the block.',
      bodyParts: ['hips', 'hitting arm'],
      views: ALL_VIEWS,
      measure: measureJumpTiming,
      unit: 'percent',
      tolerance: 12,
      weight: 2,
      source: COACHING_CONVENTION,
      valueTemplate: 'contact at {value} of your jump height',
      strength: { title: 'Well timed', observation: 'You hit near the top of your jump' },
      tooLow: {
        limit: 75,
        title: 'Hit at the top of your jump',
        observation: 'You hit well below the top of your jump',
        cue: 'Watch the set first, then start your approach.',
        drill: 'Jump and catch a set at your highest point, 2 × 8',
      },
    },
    { ...SOFT_LANDING, measure: measureMax(KNEE_BEND, 'contact', 'landing') },
  ],
};
