import type { Frame } from '../transcode/readFrames';
import type { Point } from './geometry';

/** A rotated rectangle of a frame, in the frame's pixels. */
export interface Region {
  center: Point;
  width: number;
  height: number;
  /** Clockwise, in radians. */
  rotation: number;
}

/** Maps u and v, which run from 0 to 1 across the region, to frame pixels. */
export function toFramePoint(region: Region, u: number, v: number): Point {
  const x = (u - 0.5) * region.width;
  const y = (v - 0.5) * region.height;
  const cos = Math.cos(region.rotation);
  const sin = Math.sin(region.rotation);
  return { x: region.center.x + x * cos - y * sin, y: region.center.y + x * sin + y * cos };
}

function clampToUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/**
 * Resamples a region into planar RGB in 0–1, black outside the frame. Luma is interpolated
 * bilinearly. Converting only these pixels costs a fraction of converting the frame.
 */
export function sampleFrame(
  frame: Frame,
  region: Region,
  outputWidth: number,
  outputHeight: number,
): Float32Array {
  const { pixels, width, height } = frame;
  const blueChromaOffset = width * height;
  const redChromaOffset = blueChromaOffset * 1.25;
  const planeSize = outputWidth * outputHeight;
  const output = new Float32Array(3 * planeSize);
  const stepX = (region.width / outputWidth) * Math.cos(region.rotation);
  const stepY = (region.width / outputWidth) * Math.sin(region.rotation);

  for (let row = 0; row < outputHeight; row++) {
    const rowStart = toFramePoint(region, 0.5 / outputWidth, (row + 0.5) / outputHeight);
    for (let column = 0; column < outputWidth; column++) {
      // A pixel's centre lies half a pixel past its index.
      const x = rowStart.x + column * stepX - 0.5;
      const y = rowStart.y + column * stepY - 0.5;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;

      const left = Math.floor(x);
      const top = Math.floor(y);
      const index = top * width + left;
      const topLeft = pixels[index] ?? 0;
      const bottomLeft = pixels[index + width] ?? 0;
      const topLuma = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * (x - left);
      const bottomLuma = bottomLeft + ((pixels[index + width + 1] ?? 0) - bottomLeft) * (x - left);
      const chromaIndex = (top >> 1) * (width >> 1) + (left >> 1);

      // Limited-range BT.709.
      const luma = (topLuma + (bottomLuma - topLuma) * (y - top) - 16) / 219;
      const blueChroma = ((pixels[blueChromaOffset + chromaIndex] ?? 0) - 128) / 224;
      const redChroma = ((pixels[redChromaOffset + chromaIndex] ?? 0) - 128) / 224;
      const outputIndex = row * outputWidth + column;
      output[outputIndex] = clampToUnit(luma + 1.5748 * redChroma);
      output[planeSize + outputIndex] = clampToUnit(
        luma - 0.1873 * blueChroma - 0.4681 * redChroma,
      );
      output[2 * planeSize + outputIndex] = clampToUnit(luma + 1.8556 * blueChroma);
    }
  }
  return output;
}

export function getFullRegion({ width, height }: Frame): Region {
  return { center: { x: width / 2, y: height / 2 }, width, height, rotation: 0 };
}
