import { ALL_VIEWS, type MovementDefinition } from '../definition';
import {
  measureHoldSway,
  measureLargestJointRange,
  getAmplitude,
} from '../measures/generalMeasures';
import {
  detectGeneralMovements,
  type GeneralMovementEvent,
} from '../detection/detectGeneralMovements';
import { ARM_LIFT, KNEE_BEND } from '../measures/angles';
import { BALANCE_OFFSET } from '../measures/distances';
import { getRepetitionDurationSec, measureDeviation, measureMedian } from '../measures/measure';
import { bindToSide } from '../measures/metric';
import { RHYTHM } from './sharedCheckpoints';

export const GENERAL_CHECK: MovementDefinition<GeneralMovementEvent> = {
  description: 'a clear movement',
  repetitionNoun: 'rep',
  keyEvent: 'peak',
  keyEventName: 'Peak',
  detectRepetitions: detectGeneralMovements,
  chartedAngles: {
    'Left knee bend': bindToSide(KNEE_BEND, 'left'),
    'Right knee bend': bindToSide(KNEE_BEND, 'right'),
    'Left arm lift': bindToSide(ARM_LIFT, 'left'),
    'Right arm lift': bindToSide(ARM_LIFT, 'right'),
  },
  checkpoints: [
    {
      id: 'balance',
      name: 'Balance',
      whyItMatters: 'Keeping your body over your feet lets you control any movement.',
      bodyParts: ['feet', 'hips', 'trunk'],
      views: ALL_VIEWS,
      measure: measureMedian(BALANCE_OFFSET, 'start', 'end'),
      unit: 'percent',
      tolerance: 20,
      weight: 2,
      source: 'General check; the limit is a proposal',
      valueTemplate: 'a drift of {value} of a torso length',
      strength: {
        title: 'Good balance',
        observation: 'In this general check, you stayed over your feet',
      },
      tooHigh: {
        limit: 20,
        title: 'Stay over your feet',
        observation: 'In this general check, your weight drifted outside your feet',
        cue: 'Keep your belly button above your feet.',
        drill: 'Single-leg stands, 3 × 20 seconds on each leg',
      },
    },
    {
      id: 'range_of_motion',
      name: 'Range of motion',
      whyItMatters: 'Moving through a full range builds strength and control in all of it.',
      bodyParts: ['arms', 'legs'],
      views: ALL_VIEWS,
      measure: measureLargestJointRange,
      unit: 'degrees',
      tolerance: 12,
      weight: 2,
      source: 'General check; the limit is a proposal',
      valueTemplate: '{value} of movement at your busiest joint',
      strength: {
        title: 'Full movement',
        observation: 'In this general check, you moved through a big range',
      },
      tooLow: {
        limit: 60,
        title: 'Make the movement bigger',
        observation: 'In this general check, your movement was small',
        cue: 'Slow down and finish each move.',
        drill: 'The same movement at half speed and full size, 2 × 8',
      },
      unmeasuredTip: 'This is checked for movements, not for held positions.',
    },
    {
      id: 'steadiness',
      name: 'Steadiness',
      whyItMatters: 'Holding a position without wobbling shows that you control it.',
      bodyParts: ['hips', 'core'],
      views: ALL_VIEWS,
      measure: measureHoldSway,
      unit: 'percent',
      tolerance: 15,
      weight: 2,
      source: 'General check; the limit is a proposal',
      valueTemplate: 'your hips swaying {value} of a torso length',
      strength: {
        title: 'Steady hold',
        observation: 'In this general check, you held your position',
      },
      tooHigh: {
        limit: 20,
        title: 'Hold still',
        observation: 'In this general check, you wobbled',
        cue: 'Fix your eyes on one spot and breathe slowly.',
        drill: 'Hold the position next to a wall, 3 × 20 seconds',
      },
      unmeasuredTip: 'This is checked for held positions, not for movements.',
    },
    { ...RHYTHM, tolerance: 30, measure: measureDeviation(getRepetitionDurationSec, 'peak') },
    {
      id: 'consistency',
      name: 'Consistency',
      whyItMatters: 'Making every rep look the same is how a movement becomes automatic.',
      bodyParts: ['whole body'],
      views: ALL_VIEWS,
      measure: measureDeviation(getAmplitude, 'peak'),
      unit: 'percent',
      tolerance: 20,
      weight: 1,
      source: 'General check; the limit is a proposal',
      valueTemplate: 'a size {value} off your usual rep',
      strength: {
        title: 'Consistent reps',
        observation: 'In this general check, you moved the same way',
      },
      tooHigh: {
        limit: 20,
        title: 'Make every rep the same',
        observation: 'In this general check, your movement changed size',
        cue: 'Pick a start and an end position, and hit both every time.',
        drill: '5 slow, identical reps in front of a mirror, twice',
      },
      unmeasuredTip: 'Repeat the movement at least 4 times to check this.',
    },
  ],
};
