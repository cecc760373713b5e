import {
  ALL_VIEWS,
  COACHING_CONVENTION,
  detectInEachSegment,
  type MovementDefinition,
} from '../definition';
import { detectPlanks, type PlankEvent } from '../detection/detectPlanks';
import { BODY_LINE, KNEE_BEND, SHOULDER_TILT } from '../measures/angles';
import { HIP_ABOVE_WRIST, SUPPORT_OFFSET } from '../measures/distances';
import { measureMedian, measureRange } from '../measures/measure';
import { BODY_LINE_CHECKPOINT, LEVEL_SHOULDERS } from './sharedCheckpoints';

export const PLANK: MovementDefinition<PlankEvent> = {
  description: 'a plank',
  repetitionNoun: 'hold',
  keyEvent: 'hold',
  keyEventName: 'Hold',
  detectRepetitions: detectInEachSegment(detectPlanks),
  chartedAngles: { 'Body line': BODY_LINE, 'Knee bend': KNEE_BEND },
  checkpoints: [
    { ...BODY_LINE_CHECKPOINT, measure: measureMedian(BODY_LINE, 'start', 'end') },
    {
      id: 'arm_position',
      name: 'Arm position',
      whyItMatters: 'Arms stacked under your shoulders hold you up with less strain.',
      bodyParts: ['arms', 'elbows', 'shoulders'],
      views: ['side'],
      measure: measureMedian(SUPPORT_OFFSET, 'start', 'end'),
      unit: 'percent',
      tolerance: 12,
      weight: 1,
      source: COACHING_CONVENTION,
      valueTemplate: 'a gap of {value} of a torso length',
      strength: { title: 'Arms well stacked', observation: 'Your arms were under your shoulders' },
      tooHigh: {
        limit: 30,
        title: 'Stack your shoulders',
        observation: 'Your shoulders drifted away from above your arms',
        cue: 'Keep your shoulders straight above your elbows or hands.',
        drill: 'Set up on your knees first, then step back, 3 × 15 seconds',
      },
    },
    {
      id: 'steadiness',
      name: 'Steadiness',
      whyItMatters: 'Holding still is what trains your core to keep you stable in your sport.',
      bodyParts: ['hips', 'core'],
      views: ALL_VIEWS,
      measure: measureRange(HIP_ABOVE_WRIST, 'start', 'end'),
      unit: 'percent',
      tolerance: 6,
      weight: 1,
      source: COACHING_CONVENTION,
      valueTemplate: '{value} of a torso length of movement in a second',
      strength: { title: 'Steady hold', observation: 'You held your hips still' },
      tooHigh: {
        limit: 12,
        title: 'Hold your hips still',
        observation: 'Your hips moved up and down',
        cue: 'Breathe slowly and imagine a cup of water on your back.',
        drill: 'Short, perfectly still planks, 4 × 10 seconds',
      },
    },
    { ...LEVEL_SHOULDERS, measure: measureMedian(SHOULDER_TILT, 'start', 'end') },
  ],
};
