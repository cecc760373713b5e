import type { ClipInfo } from './probeClip';

const MAX_SHORT_SIDE_PIXELS = 720;
const MAX_LONG_SIDE_PIXELS = 1280;
const MAX_FPS = 60;

/** A clip whose average rate is this close to its nominal rate only dropped a few frames. */
const NOMINAL_FPS_TOLERANCE = 0.1;

export interface RenditionFormat {
  width: number;
  height: number;
  fps: number;
}

export interface RenditionInfo extends RenditionFormat {
  frameCount: number;
  durationSec: number;
}

/** yuv420p needs even dimensions. */
function roundToEven(value: number): number {
  return 2 * Math.round(value / 2);
}

function chooseFps({ averageFps, nominalFps }: ClipInfo): number {
  const isNominal = nominalFps && Math.abs(averageFps / nominalFps - 1) < NOMINAL_FPS_TOLERANCE;
  return Math.min(isNominal ? nominalFps : Math.ceil(averageFps), MAX_FPS);
}

/** At most 720p and 60 fps; never larger than the source. */
export function chooseRenditionFormat(clip: ClipInfo): RenditionFormat {
  const scale = Math.min(
    1,
    MAX_SHORT_SIDE_PIXELS / Math.min(clip.width, clip.height),
    MAX_LONG_SIDE_PIXELS / Math.max(clip.width, clip.height),
  );
  return {
    width: roundToEven(clip.width * scale),
    height: roundToEven(clip.height * scale),
    fps: chooseFps(clip),
  };
}
