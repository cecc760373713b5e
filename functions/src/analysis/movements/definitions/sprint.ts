import { ALL_VIEWS, SAGITTAL_VIEWS, type MovementDefinition } from '../definition';
import type { StepEvent } from '../detection/detectSteps';
import { KNEE_BEND, THIGH_SWING, TRUNK_LEAN } from '../measures/angles';
import { measureMax, measureMedian } from '../measures/measure';
import { bindToOppositeSide } from '../measures/metric';
import { ARM_BEND, FOOT_PLACEMENT, GAIT } from './gait';

export const SPRINT: MovementDefinition<StepEvent> = {
  ...GAIT,
  description: 'a sprint',
  checkpoints: [
    {
      id: 'knee_lift',
      name: 'Knee lift',
      whyItMatters: 'A high knee gives your foot room to strike down hard.',
      bodyParts: ['legs', 'thighs', 'knees'],
      views: ALL_VIEWS,
      measure: measureMax(THIGH_SWING, 'start', 'footStrike'),
      unit: 'degrees',
      tolerance: 10,
      weight: 3,
      source: 'Miyashiro 2019',
      valueTemplate: 'your thigh lifted {value}',
      strength: { title: 'High knees', observation: 'You drove your knee up' },
      tooLow: {
        limit: 55,
        title: 'Drive your knees higher',
        observation: 'Your knee stayed low',
        cue: 'Punch your knee forward and up.',
        drill: 'A-skips, 3 × 20 m',
      },
    },
    {
      id: 'heel_recovery',
      name: 'Heel lift',
      whyItMatters:
        'A heel that folds up close to your hip makes your leg quicker to swing through.',
      bodyParts: ['legs', 'heels', 'knees'],
      views: ALL_VIEWS,
      measure: measureMax(bindToOppositeSide(KNEE_BEND), 'footStrike', 'end'),
      unit: 'degrees',
      tolerance: 12,
      weight: 2,
      source: 'Miyashiro 2019',
      valueTemplate: '{value} of knee bend',
      strength: { title: 'Quick heels', observation: 'Your heel folded up under you' },
      tooLow: {
        limit: 110,
        title: 'Pick up your heels',
        observation: 'Your heel trailed low',
        cue: 'Pull your heel up under your hip and step over your other knee.',
        drill: 'Runs over mini hurdles, 4 × 20 m',
      },
    },
    {
      ...FOOT_PLACEMENT,
      whyItMatters: 'Striking under your body pushes you forward instead of slowing you down.',
      tolerance: 8,
      weight: 2,
      tooHigh: {
        limit: 15,
        title: 'Strike under your hips',
        observation: 'Your foot reached out in front',
        cue: 'Step down, not out.',
        drill: 'Straight-leg bounds, 3 × 20 m',
      },
    },
    {
      id: 'trunk_lean',
      name: 'Posture',
      whyItMatters: 'At full speed, a tall body gives your knees room to lift.',
      bodyParts: ['back', 'chest', 'trunk'],
      views: SAGITTAL_VIEWS,
      measure: measureMedian(TRUNK_LEAN, 'start', 'end'),
      unit: 'degrees',
      tolerance: 8,
      weight: 1,
      source: 'Running literature summary, widened for acceleration',
      valueTemplate: '{value} of lean from upright',
      strength: { title: 'Tall posture', observation: 'You held a strong sprinting posture' },
      tooLow: {
        limit: -3,
        title: 'Stop leaning back',
        observation: 'You leaned backward',
        cue: 'Keep your chin level and your ribs down.',
        drill: 'Falling starts, 4 × 20 m',
      },
      tooHigh: {
        limit: 25,
        title: 'Rise up tall',
        observation: 'You stayed bent forward',
        cue: 'After your first steps, let your chest rise.',
        drill: 'Build-up runs, 4 × 40 m',
      },
    },
    {
      ...ARM_BEND,
      id: 'arm_drive',
      name: 'Arm action',
      whyItMatters: 'Bent arms swing faster, and your legs follow their beat.',
      strength: { title: 'Strong arms', observation: 'You pumped with bent arms' },
      tooLow: {
        limit: 45,
        title: 'Bend your elbows',
        observation: 'Your arms swung long and straight',
        cue: 'Swing your hands from your hip to your cheek.',
        drill: 'Seated arm drives, 3 × 15 seconds',
      },
    },
  ],
};
