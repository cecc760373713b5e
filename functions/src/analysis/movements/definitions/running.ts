import { ALL_VIEWS, SAGITTAL_VIEWS, type MovementDefinition } from '../definition';
import type { StepEvent } from '../detection/detectSteps';
import { KNEE_BEND, TRUNK_LEAN, TRUNK_TILT } from '../measures/angles';
import { measureAt, measureMedian } from '../measures/measure';
import { ARM_BEND, FOOT_PLACEMENT, GAIT } from './gait';
import { SIDE_LEAN } from './sharedCheckpoints';

export const RUNNING: MovementDefinition<StepEvent> = {
  ...GAIT,
  description: 'running',
  checkpoints: [
    {
      ...FOOT_PLACEMENT,
      whyItMatters: 'Landing with your foot under your knee stops you from braking on every step.',
      tolerance: 6,
      weight: 3,
      tooHigh: {
        limit: 15,
        title: 'Land closer to your body',
        observation: 'Your foot reached far out in front',
        cue: 'Take quicker, shorter steps.',
        drill: 'Quick-feet strides, 4 × 20 m',
      },
    },
    {
      id: 'stance_knee',
      name: 'Knee spring',
      whyItMatters: 'Your knee is your shock absorber: it should give a little, then spring back.',
      bodyParts: ['legs', 'knees'],
      views: ALL_VIEWS,
      measure: measureAt(KNEE_BEND, 'midStance'),
      unit: 'degrees',
      tolerance: 10,
      weight: 2,
      source: 'Matsuzaki 2024',
      valueTemplate: '{value} of knee bend',
      strength: { title: 'Springy knees', observation: 'Your knee cushioned the landing' },
      tooLow: {
        limit: 30,
        title: 'Soften your knees',
        observation: 'You ran on a stiff leg',
        cue: 'Run quietly and let your knee give a little.',
        drill: 'Quiet running on grass, 4 × 30 m',
      },
      tooHigh: {
        limit: 60,
        title: 'Run taller',
        observation: 'You sank into your leg',
        cue: 'Keep your hips high, as if a string were pulling you up.',
        drill: 'Pogo hops, 3 × 15',
      },
    },
    {
      id: 'trunk_lean',
      name: 'Posture',
      whyItMatters: 'A slight forward lean helps you move forward without loading your back.',
      bodyParts: ['back', 'chest', 'trunk'],
      views: SAGITTAL_VIEWS,
      measure: measureMedian(TRUNK_LEAN, 'start', 'end'),
      unit: 'degrees',
      tolerance: 6,
      weight: 2,
      source: 'Running literature summary, 2–10°',
      valueTemplate: '{value} of lean from upright',
      strength: { title: 'Tall posture', observation: 'You ran tall' },
      tooLow: {
        limit: 0,
        title: 'Lean in slightly',
        observation: 'You leaned backward',
        cue: 'Tip forward a little from your ankles.',
        drill: 'Falling starts, 4 × 20 m',
      },
      tooHigh: {
        limit: 15,
        title: 'Lift your chest',
        observation: 'You bent forward at the waist',
        cue: 'Look ahead and run tall.',
        drill: 'Tall marching, 3 × 20 m',
      },
    },
    {
      ...ARM_BEND,
      id: 'arm_carry',
      name: 'Arm position',
      whyItMatters: 'Bent, relaxed arms swing easily and balance your legs.',
      strength: { title: 'Relaxed arms', observation: 'You carried your arms well' },
      tooLow: {
        limit: 55,
        title: 'Bend your elbows',
        observation: 'Your arms hung low',
        cue: 'Bend your elbows to about a right angle.',
        drill: 'Seated arm swings, 3 × 20 seconds',
      },
      tooHigh: {
        limit: 130,
        title: 'Relax your arms',
        observation: 'Your hands were tucked up high',
        cue: 'Drop your shoulders and brush your hands past your hips.',
        drill: 'Easy strides with loose hands, 4 × 30 m',
      },
    },
    { ...SIDE_LEAN, measure: measureAt(TRUNK_TILT, 'midStance') },
  ],
};
