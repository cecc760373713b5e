import { MIN_KEYPOINT_CONFIDENCE, type KeypointFile } from '@clubform/domain/keypoints';
import { clamp } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const WHOLE_FRAME: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Keypoints stop at the ears, wrists and ankles; this share of their extent covers the rest. */
const BODY_MARGIN = 0.19;

/** A small athlete is enlarged toward this share of the viewport, by up to MAX_ZOOM. */
const SMALL_ATHLETE_FILL = 0.8;
const MAX_ZOOM = 1.6;

function addMargin(min: number, max: number, margin: number): [start: number, length: number] {
  const start = clamp(min - margin, 0, 1);
  return [start, clamp(max + margin, 0, 1) - start];
}

/** The normalized region that contains the athlete in every one of frames. */
export function computeAthleteBounds(frames: KeypointFile['frames'], videoSize: Size): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y, confidence] of frames.flatMap((frame) => frame.pts)) {
    if (confidence < MIN_KEYPOINT_CONFIDENCE) continue;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  if (left >= right || top >= bottom) return WHOLE_FRAME;

  const extentPx = Math.max((right - left) * videoSize.width, (bottom - top) * videoSize.height);
  const [x, width] = addMargin(left, right, (BODY_MARGIN * extentPx) / videoSize.width);
  const [y, height] = addMargin(top, bottom, (BODY_MARGIN * extentPx) / videoSize.height);
  return { x, y, width, height };
}

function computeOffset(viewportLength: number, videoLength: number, focusCenter: number): number {
  const overflow = videoLength - viewportLength;
  if (overflow <= 0) return (viewportLength - videoLength) / 2;
  return clamp(viewportLength / 2 - focusCenter * videoLength, -overflow, 0);
}

/** Positions the video to fill as much of viewport as it can while all of focus stays visible. */
export function computeVideoRect(viewport: Size, videoSize: Size, focus: Rect): Rect {
  const widthScale = viewport.width / videoSize.width;
  const heightScale = viewport.height / videoSize.height;
  const coverScale = Math.max(widthScale, heightScale);
  const focusScale = Math.min(widthScale / focus.width, heightScale / focus.height);
  const zoomScale = Math.min(MAX_ZOOM * coverScale, SMALL_ATHLETE_FILL * focusScale);
  const scale = Math.min(focusScale, Math.max(coverScale, zoomScale));
  const width = videoSize.width * scale;
  const height = videoSize.height * scale;
  return {
    x: computeOffset(viewport.width, width, focus.x + focus.width / 2),
    y: computeOffset(viewport.height, height, focus.y + focus.height / 2),
    width,
    height,
  };
}
