// Checkpoints that several movements share. Each definition adds its own measure.
import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  FRONTAL_VIEWS,
  SAGITTAL_VIEWS,
  WIDTH_VIEWS,
  type Checkpoint,
} from '../definition';

type SharedCheckpoint = Omit<Checkpoint, 'measure'>;

export const RHYTHM: SharedCheckpoint = {
  id: 'rhythm',
  name: 'Rhythm',
  whyItMatters:
    'An even rhythm shows you are in control, and it is the first thing to go when you tire.',
  bodyParts: ['whole body'],
  views: ALL_VIEWS,
  unit: 'percent',
  tolerance: 15,
  weight: 1,
  source: 'FitnessGram cadence rule; the limit is a proposal',
  valueTemplate: 'timing {value} off your usual pace',
  strength: { title: 'Steady rhythm', observation: 'You kept an even pace' },
  tooHigh: {
    limit: 30,
    title: 'Keep an even pace',
    observation: 'Your pace changed',
    cue: 'Count the same beat in your head every time.',
    drill: 'Move to a slow count of "one, two", 2 × 8',
  },
  unmeasuredTip: 'Repeat the movement at least 4 times to check this.',
};

export const KNEE_ALIGNMENT: SharedCheckpoint = {
  id: 'knee_alignment',
  name: 'Knee position',
  whyItMatters:
    'Knees that stay over your feet let your hips do their share and give you a stable base.',
  bodyParts: ['knees', 'feet', 'hips'],
  views: WIDTH_VIEWS,
  unit: 'ratio',
  tolerance: 0.08,
  weight: 3,
  source: 'Myer 2014; the limit is calibrated on real clips',
  valueTemplate: 'your knees {value} as far apart as your feet',
  strength: {
    title: 'Knees over your feet',
    observation: 'Your knees stayed in line with your feet',
  },
  tooLow: {
    limit: 0.9,
    title: 'Push your knees out',
    observation: 'Your knees caved inward',
    cue: 'Point your knees the same way as your toes.',
    drill: 'Squats with a band around your knees, 2 × 10',
  },
  unmeasuredTip: 'Film from the front to check this.',
};

export const SIDE_LEAN: SharedCheckpoint = {
  id: 'side_lean',
  name: 'Side-to-side balance',
  whyItMatters: 'Staying centered shares the work between both legs and keeps you on line.',
  bodyParts: ['shoulders', 'hips', 'trunk'],
  views: FRONTAL_VIEWS,
  unit: 'degrees',
  tolerance: 5,
  weight: 2,
  source: 'Landing Error Scoring System',
  valueTemplate: '{value} of sideways lean',
  strength: { title: 'Centered and balanced', observation: 'You stayed centered' },
  tooHigh: {
    limit: 10,
    title: 'Stay centered',
    observation: 'You leaned to one side',
    cue: 'Keep your nose above your belly button.',
    drill: 'Side planks, 2 × 20 seconds on each side',
  },
};

export const BODY_LINE_CHECKPOINT: SharedCheckpoint = {
  id: 'body_line',
  name: 'Body line',
  whyItMatters:
    'A straight line from shoulders to heels means your core is holding you up, not your lower back.',
  bodyParts: ['hips', 'back', 'core'],
  views: SAGITTAL_VIEWS,
  unit: 'degrees',
  tolerance: 7,
  weight: 3,
  source: 'FitnessGram push-up protocol; the limits are proposals',
  valueTemplate: '{value} of bend in your body line',
  strength: {
    title: 'Straight body line',
    observation: 'You held a straight line from shoulders to heels',
  },
  tooLow: {
    limit: -10,
    title: 'Lift your hips',
    observation: 'Your hips sagged too low',
    cue: 'Squeeze your stomach and your glutes, as if bracing for a poke.',
    drill: 'Planks from your knees, 3 × 15 seconds',
  },
  tooHigh: {
    limit: 20,
    title: 'Lower your hips',
    observation: 'Your hips rose too high',
    cue: 'Push your heels back until your hips are in line with your shoulders.',
    drill: 'Planks with a broomstick along your back, 3 × 15 seconds',
  },
};

export const LEVEL_SHOULDERS: SharedCheckpoint = {
  id: 'level_shoulders',
  name: 'Shoulder level',
  whyItMatters: 'Level shoulders mean that both arms carry the same load.',
  bodyParts: ['shoulders', 'arms'],
  views: FRONTAL_VIEWS,
  unit: 'degrees',
  tolerance: 5,
  weight: 2,
  source: COACHING_CONVENTION,
  valueTemplate: '{value} of shoulder tilt',
  strength: { title: 'Level shoulders', observation: 'Your shoulders stayed level' },
  tooHigh: {
    limit: 10,
    title: 'Level your shoulders',
    observation: 'One shoulder dropped',
    cue: 'Press the floor away equally on both sides.',
    drill: 'Slow shoulder taps in a plank, 2 × 10',
  },
};

export const SOFT_LANDING: SharedCheckpoint = {
  id: 'landing',
  name: 'Landing',
  whyItMatters:
    'Bending your knees as you land spreads out the impact and gets you ready for the next move.',
  bodyParts: ['knees', 'legs'],
  views: ALL_VIEWS,
  unit: 'degrees',
  tolerance: 10,
  weight: 2,
  source: 'Landing Error Scoring System',
  valueTemplate: '{value} of knee bend',
  strength: { title: 'Soft landing', observation: 'You cushioned your landing' },
  tooLow: {
    limit: 50,
    title: 'Land more softly',
    observation: 'You landed with stiff legs',
    cue: 'Land quietly and sink into your knees.',
    drill: 'Step off a low box and stick the landing, 2 × 6',
  },
  unmeasuredTip: 'Keep filming until you have landed, with your legs in view.',
};
