import { ALL_VIEWS, detectInEachSegment, type MovementDefinition } from '../definition';
import { detectPushUps, type PushUpEvent } from '../detection/detectPushUps';
import { BODY_LINE, ELBOW_BEND, SHOULDER_TILT } from '../measures/angles';
import { SUPPORT_OFFSET } from '../measures/distances';
import {
  getRepetitionDurationSec,
  measureAt,
  measureDeviation,
  measureMax,
  measureMedian,
  measureMinNear,
} from '../measures/measure';
import { BODY_LINE_CHECKPOINT, LEVEL_SHOULDERS, RHYTHM } from './sharedCheckpoints';

export const PUSH_UP: MovementDefinition<PushUpEvent> = {
  description: 'a push-up',
  repetitionNoun: 'rep',
  keyEvent: 'bottom',
  keyEventName: 'Bottom',
  detectRepetitions: detectInEachSegment(detectPushUps),
  chartedAngles: { 'Elbow bend': ELBOW_BEND, 'Body line': BODY_LINE },
  checkpoints: [
    {
      id: 'depth',
      name: 'Depth',
      whyItMatters:
        'Lowering until your elbows make a right angle works your chest and arms fully.',
      bodyParts: ['arms', 'elbows', 'chest'],
      views: ALL_VIEWS,
      measure: measureMax(ELBOW_BEND, 'start', 'end'),
      unit: 'degrees',
      tolerance: 12,
      weight: 3,
      source: 'FitnessGram push-up protocol',
      valueTemplate: '{value} of elbow bend',
      strength: { title: 'Solid depth', observation: 'You lowered your chest far enough' },
      tooLow: {
        limit: 75,
        title: 'Lower your chest more',
        observation: 'You stopped short of the bottom',
        cue: 'Go down until your elbows make a right angle.',
        drill: 'Full-depth push-ups with your hands on a bench, 2 × 8',
      },
    },
    { ...BODY_LINE_CHECKPOINT, measure: measureMedian(BODY_LINE, 'start', 'end') },
    {
      id: 'lockout',
      name: 'Finish',
      whyItMatters: 'Straightening your arms finishes the rep and works the backs of your arms.',
      bodyParts: ['arms', 'elbows'],
      views: ALL_VIEWS,
      measure: measureMinNear(ELBOW_BEND, 'top'),
      unit: 'degrees',
      tolerance: 12,
      weight: 2,
      source: 'FitnessGram push-up protocol',
      valueTemplate: '{value} of elbow bend at the top',
      strength: { title: 'Full push', observation: 'You pushed all the way up' },
      tooHigh: {
        limit: 25,
        title: 'Push all the way up',
        observation: 'Your arms stayed bent at the top',
        cue: 'Push the floor away until your arms are straight.',
        drill: 'Push-ups with a 1-second pause at the top, 2 × 6',
      },
    },
    {
      id: 'hand_position',
      name: 'Hand position',
      whyItMatters:
        'With your hands under your shoulders, your push goes straight into lifting you.',
      bodyParts: ['hands', 'shoulders', 'arms'],
      views: ['side'],
      measure: measureAt(SUPPORT_OFFSET, 'top'),
      unit: 'percent',
      tolerance: 15,
      weight: 1,
      source: 'FitnessGram push-up protocol',
      valueTemplate: 'a gap of {value} of a torso length',
      strength: { title: 'Hands well placed', observation: 'Your hands were under your shoulders' },
      tooHigh: {
        limit: 40,
        title: 'Put your hands under your shoulders',
        observation: 'Your hands were away from your shoulders',
        cue: 'Start with your thumbs beside your chest.',
        drill: 'Push-ups starting from lying on the floor, 2 × 6',
      },
    },
    { ...LEVEL_SHOULDERS, measure: measureAt(SHOULDER_TILT, 'bottom') },
    { ...RHYTHM, measure: measureDeviation(getRepetitionDurationSec, 'bottom') },
  ],
};
