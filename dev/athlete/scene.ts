import { samplePosture } from './animation';
import { ANIMATIONS } from './animations';
import { poseBody, STANDING_POSTURE, type Body } from './body';
import { getFaultSeverities, type ClipSpec, type Fault } from './clipOptions';
import type { Point } from './geometry';

/** Maps centimetres to pixels: pixel = origin + scale × centimetres. */
export interface Projection {
  origin: Point;
  scale: number;
}

export interface SceneLayout {
  width: number;
  height: number;
  athlete: Projection;
  secondPerson: Projection;
}

const MARGIN_CM = 18;
const SECOND_PERSON_SCALE = 0.78;
const SECOND_PERSON_FLOOR_OFFSET_CM = 20;
const FLOOR_POSITION = { portrait: 0.77, landscape: 0.9 };

export function computeSceneLayout(spec: ClipSpec): SceneLayout {
  // yuv420p requires even dimensions.
  const shortSide = 2 * Math.round(spec.shortSidePx / 2);
  const longSide = 2 * Math.round((shortSide * 16) / 9 / 2);
  const [width, height] =
    spec.orientation === 'portrait' ? [shortSide, longSide] : [longSide, shortSide];

  const { left, right, height: heightCm } = ANIMATIONS[spec.movement].bounds;
  const secondPersonWidthCm =
    spec.secondPerson === 'none' ? 0 : (right - left) * SECOND_PERSON_SCALE;
  const widthCm = right - left + secondPersonWidthCm;
  const floorY = height * FLOOR_POSITION[spec.orientation];
  const scale = Math.min(width / (widthCm + 2 * MARGIN_CM), floorY / (heightCm + MARGIN_CM));
  const leftEdge = (width - widthCm * scale) / 2;

  return {
    width,
    height,
    athlete: { origin: { x: leftEdge + (secondPersonWidthCm - left) * scale, y: floorY }, scale },
    secondPerson: {
      origin: {
        x: leftEdge - left * scale * SECOND_PERSON_SCALE,
        y: floorY - SECOND_PERSON_FLOOR_OFFSET_CM * scale,
      },
      scale: scale * SECOND_PERSON_SCALE,
    },
  };
}

export function getFrameCount(spec: ClipSpec): number {
  return Math.round(spec.durationSec * spec.fps);
}

/** A whole frame index, so that repetitions with equal faults consist of identical frames. */
export function getKeyEventFrameIndex(spec: ClipSpec, repetitionIndex: number): number {
  return Math.round(((repetitionIndex + 0.5) * getFrameCount(spec)) / spec.repetitionCount);
}

function poseExercisingBody(spec: ClipSpec, frameIndex: number, faults: Fault[]): Body {
  const { createKeyframes, plantedWrist } = ANIMATIONS[spec.movement];
  const repetitionIndex = Math.floor((frameIndex * spec.repetitionCount) / getFrameCount(spec));
  const keyframes = createKeyframes(getFaultSeverities(faults, repetitionIndex + 1));
  const offsetSec = (frameIndex - getKeyEventFrameIndex(spec, repetitionIndex)) / spec.fps;
  // The factor leaves a rest between repetitions.
  const maxOffsetSec = (0.9 * spec.durationSec) / spec.repetitionCount / 2;
  return poseBody(samplePosture(keyframes, offsetSec, maxOffsetSec), plantedWrist);
}

export function poseAthlete(spec: ClipSpec, frameIndex: number): Body {
  return poseExercisingBody(spec, frameIndex, spec.faults);
}

export function poseSecondPerson(spec: ClipSpec, frameIndex: number): Body {
  return spec.secondPerson === 'exercising'
    ? poseExercisingBody(spec, frameIndex, [])
    : poseBody(STANDING_POSTURE);
}
