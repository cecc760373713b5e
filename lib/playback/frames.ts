/** Keeps a time of exactly frameIndex / fps in that frame despite floating-point rounding. */
const FRAME_EPSILON = 1e-6;

/** The frame that a player displays at timeSec. */
export function getDisplayedFrameIndex(timeSec: number, fps: number): number {
  return Math.floor(timeSec * fps + FRAME_EPSILON);
}

/** The frame of a stored timestamp, which is a frame's start time rounded in either direction. */
export function getNearestFrameIndex(timeSec: number, fps: number): number {
  return Math.round(timeSec * fps);
}

/** The middle of the frame: players round a frame boundary to either neighbour. */
export function getSeekTime(frameIndex: number, fps: number): number {
  return (frameIndex + 0.5) / fps;
}

/** Inclusive frame indexes. */
export interface FrameRange {
  first: number;
  last: number;
}

/** The position of frameIndex within range, where 0 is its first frame and 1 its last. */
export function getRangeFraction(frameIndex: number, { first, last }: FrameRange): number {
  return last > first ? (frameIndex - first) / (last - first) : 0;
}
