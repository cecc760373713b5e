import type { CameraView, MeasurementUnit } from '@clubform/domain/documents/analysis';
import type { Frame } from './body/frames';
import type { Side } from './body/skeleton';
import type { Vector } from './body/vector';

/** An event is null when it lies outside the segment, such as a landing after the clip ends. */
export type Events<Event extends string> = Record<Event, Frame | null> & {
  start: Frame;
  end: Frame;
};

export interface DetectedRepetition<Event extends string = string> {
  /** The whole segment that contains the events. */
  frames: Frame[];
  events: Events<Event>;
  /** The working limb, or the side nearer the camera in a symmetric movement. */
  side: Side;
}

export interface Perspective {
  side: Side;
  view: CameraView;
  /** The horizontal unit vector that the athlete faces. */
  forward: Vector;
}

export interface Repetition<Event extends string = string>
  extends DetectedRepetition<Event>, Perspective {}

/** A quantity of one frame. */
export interface Metric {
  /** The JOINT indexes that must be visible, in the order that findings draw them. */
  getJoints(side: Side): number[];
  /** NaN where the quantity is undefined. */
  compute(frame: Frame, perspective: Perspective): number;
}

export interface Reading {
  value: number;
  frame: Frame;
  joints: number[];
  /** Above 0 and at most 1: how much of the measured interval was tracked. It weights the score. */
  reliability: number;
}

export type FaultDirection = 'tooLow' | 'tooHigh';

export interface FaultWording {
  /** An imperative, such as "Keep your chest up". */
  title: string;
  /** A past-tense clause without a full stop, such as "You leaned a long way forward". */
  observation: string;
  cue: string;
  drill: string;
}

export interface Fault extends FaultWording {
  /** The bound of the target range, in the checkpoint's unit. */
  limit: number;
  /** A fault that forces this one. In a repetition with both, only that one is reported. */
  causedBy?: { checkpointId: string; direction: FaultDirection };
}

export interface Checkpoint<Event extends string = string> {
  id: string;
  name: string;
  whyItMatters: string;
  bodyParts: string[];
  views: CameraView[];
  unit: MeasurementUnit;
  /** The expected measurement error, in unit. It sets how fast the score fades outside the range. */
  tolerance: number;
  /** 1 (minor) to 3 (essential). */
  weight: number;
  source: string;
  /** Follows "with" in a finding; {value} is replaced by the magnitude and its unit. */
  valueTemplate: string;
  strength: Pick<FaultWording, 'title' | 'observation'>;
  /** Absent where the range is open on that side. */
  tooLow?: Fault;
  tooHigh?: Fault;
  /** Replaces the default tip when the view is valid but nothing could be measured. */
  unmeasuredTip?: string;
  measure(repetition: Repetition<Event>, repetitions: Repetition<Event>[]): Reading | null;
}

export interface MovementDefinition<Event extends string = string> {
  /** Completes "We couldn't find … in this clip." */
  description: string;
  /** What findings call one repetition. A hold is measured in short windows instead. */
  repetitionNoun:
    'rep' | 'step' | 'jump' | 'shot' | 'swing' | 'throw' | 'kick' | 'serve' | 'hit' | 'hold';
  keyEvent: Event;
  keyEventName: string;
  /** The event whose facing direction defines the camera view. Defaults to keyEvent. */
  viewEvent?: Event | 'start' | 'end';
  /** Returns only repetitions that are recognizably this movement. */
  detectRepetitions(segments: Frame[][]): DetectedRepetition<Event>[];
  checkpoints: Checkpoint<Event>[];
  /** The joint angles to chart, by display name. */
  chartedAngles: Record<string, Metric>;
}

/** Adapts a detector that needs only one segment to MovementDefinition.detectRepetitions. */
export function detectInEachSegment<Event extends string>(
  detect: (frames: Frame[]) => DetectedRepetition<Event>[],
): MovementDefinition<Event>['detectRepetitions'] {
  return (segments) => segments.flatMap((frames) => detect(frames));
}

export const ALL_VIEWS: CameraView[] = ['side', 'oblique', 'front', 'back'];
/** Views that show forward and backward movement. */
export const SAGITTAL_VIEWS: CameraView[] = ['side', 'oblique'];
/** Views that show sideways movement. */
export const FRONTAL_VIEWS: CameraView[] = ['front', 'back'];

/** Views that show the gap between the left and the right limb. */
export const WIDTH_VIEWS: CameraView[] = ['front', 'back', 'oblique'];

export const COACHING_CONVENTION = 'Coaching convention';
