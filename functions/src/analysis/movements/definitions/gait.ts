// The parts of a definition that running and sprinting share.
import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  SAGITTAL_VIEWS,
  type Checkpoint,
  type MovementDefinition,
} from '../definition';
import { detectSteps, type StepEvent } from '../detection/detectSteps';
import { ELBOW_BEND, KNEE_BEND, SHIN_REACH, TRUNK_LEAN } from '../measures/angles';
import { measureAt, measureMedian } from '../measures/measure';
import { bindToSide } from '../measures/metric';

export const GAIT: Omit<MovementDefinition<StepEvent>, 'description' | 'checkpoints'> = {
  repetitionNoun: 'step',
  keyEvent: 'footStrike',
  keyEventName: 'Foot strike',
  detectRepetitions: detectInEachSegment(detectSteps),
  chartedAngles: {
    'Left knee bend': bindToSide(KNEE_BEND, 'left'),
    'Right knee bend': bindToSide(KNEE_BEND, 'right'),
    'Trunk lean': TRUNK_LEAN,
  },
};

export const FOOT_PLACEMENT: Omit<
  Checkpoint<StepEvent>,
  'whyItMatters' | 'tolerance' | 'weight'
> = {
  id: 'overstride',
  name: 'Foot placement',
  bodyParts: ['legs', 'feet', 'shins'],
  views: SAGITTAL_VIEWS,
  measure: measureAt(SHIN_REACH, 'footStrike'),
  unit: 'degrees',
  source: 'Souza 2016',
  valueTemplate: 'your shin {value} from upright',
  strength: { title: 'Feet land under you', observation: 'Your foot landed under your knee' },
};

export const ARM_BEND: Omit<Checkpoint<StepEvent>, 'id' | 'name' | 'whyItMatters' | 'strength'> = {
  bodyParts: ['arms', 'elbows'],
  views: ALL_VIEWS,
  measure: measureMedian(ELBOW_BEND, 'start', 'end'),
  unit: 'degrees',
  tolerance: 15,
  weight: 1,
  source: COACHING_CONVENTION,
  valueTemplate: '{value} of elbow bend',
};
