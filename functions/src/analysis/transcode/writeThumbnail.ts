import { execa } from 'execa';
import { getInputArguments, getProcessOptions, toFileUrl } from './ffmpegOptions';

const THUMBNAIL_TIMEOUT_MS = 20_000;
const MAX_THUMBNAIL_SIDE_PIXELS = 854;

interface ThumbnailOptions {
  renditionPath: string;
  outputPath: string;
  frameIndex: number;
  fps: number;
  signal?: AbortSignal;
}

export async function writeThumbnail(options: ThumbnailOptions): Promise<void> {
  const { renditionPath, outputPath, frameIndex, fps, signal } = options;
  const side = MAX_THUMBNAIL_SIDE_PIXELS;
  const filters = [
    `scale='min(iw,${side})':'min(ih,${side})':force_original_aspect_ratio=decrease`,
    // JPEG is BT.601. Passing through RGB converts the matrix.
    'format=rgb24',
    'scale=out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
  ];
  const ffmpegArguments = [
    // ffmpeg outputs the first frame at or after this time.
    ...['-ss', String(Math.max(0, frameIndex - 0.5) / fps), ...getInputArguments(renditionPath)],
    ...['-frames:v', '1', '-vf', filters.join(','), '-q:v', '4'],
    ...['-f', 'mjpeg', '-y', toFileUrl(outputPath)],
  ];
  await execa('ffmpeg', ffmpegArguments, getProcessOptions(THUMBNAIL_TIMEOUT_MS, signal));
}
