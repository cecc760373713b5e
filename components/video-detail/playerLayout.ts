import { clamp } from 'es-toolkit';
import type { Size } from '@/lib/playback/videoLayout';

const DEFAULT_VIDEO_SIZE = { width: 16, height: 9 };
const MIN_HEIGHT_TO_WIDTH = 0.7;
/** Leaves room on the first screen for the controls and the score. */
const MAX_HEIGHT_TO_WINDOW = 0.42;
const COLLAPSED_SCALE = 0.45;
const COLLAPSED_BOTTOM_GAP = 8;

export interface PlayerLayout {
  stageSize: Size;
  collapsedScale: number;
  /** The height that the collapsed player keeps above the scrolling content. */
  collapsedHeight: number;
  /** The scroll offset at which the player is fully collapsed. */
  collapseDistance: number;
}

export function computePlayerLayout(window: Size, videoSize: Size | null): PlayerLayout {
  // The window is landscape only while full screen covers this layout.
  const width = Math.min(window.width, window.height);
  const maxHeight = Math.max(window.width, window.height) * MAX_HEIGHT_TO_WINDOW;
  const video = videoSize ?? DEFAULT_VIDEO_SIZE;
  const minHeight = Math.min(width * MIN_HEIGHT_TO_WIDTH, maxHeight);
  const height = Math.round(clamp((width * video.height) / video.width, minHeight, maxHeight));
  const collapsedHeight = Math.round(height * COLLAPSED_SCALE) + COLLAPSED_BOTTOM_GAP;
  return {
    stageSize: { width, height },
    collapsedScale: COLLAPSED_SCALE,
    collapsedHeight,
    collapseDistance: height - collapsedHeight,
  };
}
