import { stat } from 'node:fs/promises';
import { MAX_VIDEO_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import { MAX_FRAME_SIDE_PIXELS } from './ffmpegOptions';
import { InvalidClipError } from './invalidClipError';
import { runFfprobe, type Probe, type ProbedStream } from './runFfprobe';

/** A camera that is told to stop at the limit records slightly past it. */
const DURATION_TOLERANCE_SEC = 1;

const MIN_FRAME_SIDE_PIXELS = 64;

/** A file is truncated if its packets end this long before the duration in its header. */
const MAX_MISSING_DURATION_SEC = 0.5;

const VIDEO_CODECS = ['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263', 'prores', 'mjpeg'];
const AUDIO_CODEC_PATTERN = /^(aac|opus|vorbis|mp3|alac|flac|e?ac3|amr_[nw]b|pcm_\w+)$/;

export interface ClipInfo {
  videoStreamIndex: number;
  /** null if the clip has no audio that ffmpeg can decode. */
  audioStreamIndex: number | null;
  /** As displayed: upright, in square pixels. */
  width: number;
  height: number;
  durationSec: number;
  averageFps: number;
  /** The rate that the timestamps are multiples of. It can far exceed averageFps. */
  nominalFps: number | undefined;
  colorMatrix: string | undefined;
  colorTransfer: string | undefined;
}

/** The first one: a motion photo's second video stream holds only a few stills. */
function findVideoStream({ streams }: Probe): ProbedStream {
  const stream = streams.find(
    ({ codec_type, disposition }) => codec_type === 'video' && !disposition.attached_pic,
  );
  if (!stream) {
    const hasAudio = streams.some(({ codec_type }) => codec_type === 'audio');
    throw new InvalidClipError(hasAudio ? 'audio_only' : 'not_video', 'No video stream');
  }
  if (!VIDEO_CODECS.includes(stream.codec_name ?? '')) {
    throw new InvalidClipError('unsupported_codec', `codec_name is ${stream.codec_name}`);
  }
  return stream;
}

function getDisplaySize(stream: ProbedStream): Pick<ClipInfo, 'width' | 'height'> {
  const width = stream.width * (stream.sample_aspect_ratio ?? 1);
  const { height } = stream;
  if (Math.max(stream.width, width, height) > MAX_FRAME_SIDE_PIXELS) {
    throw new InvalidClipError('frame_too_large', `Frame size is ${width}x${height}`);
  }
  if (Math.min(width, height) < MIN_FRAME_SIDE_PIXELS) {
    throw new InvalidClipError('frame_too_small', `Frame size is ${width}x${height}`);
  }
  const isSideways = stream.side_data_list.some(
    ({ rotation }) => Math.abs(rotation ?? 0) % 180 === 90,
  );
  return isSideways ? { width: height, height: width } : { width, height };
}

function getEndSec(packets: Probe['packets']): number {
  return packets.reduce(
    (endSec, { pts_time = 0, duration_time = 0 }) => Math.max(endSec, pts_time + duration_time),
    0,
  );
}

/** Measured from the packets, since a header's duration can be absent or false. */
function getTiming(
  probe: Probe,
  stream: ProbedStream,
): Pick<ClipInfo, 'durationSec' | 'averageFps'> {
  const packets = probe.packets.filter(({ stream_index }) => stream_index === stream.index);
  const durationSec = getEndSec(packets) - (probe.format.start_time ?? 0);
  if (durationSec > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new InvalidClipError('too_long', `durationSec is at least ${durationSec}`);
  }

  const expectedEndSec = Math.min(probe.format.duration ?? 0, MAX_VIDEO_DURATION_SEC);
  const endSec = getEndSec(probe.packets);
  if (packets.length === 0 || endSec < expectedEndSec - MAX_MISSING_DURATION_SEC) {
    throw new InvalidClipError('damaged', `Packets end at ${endSec} s of ${expectedEndSec} s`);
  }

  const times = packets.map(({ pts_time = 0 }) => pts_time).sort((a, b) => a - b);
  const spanSec = (times.at(-1) ?? 0) - (times[0] ?? 0);
  if (spanSec === 0) throw new InvalidClipError('single_frame', 'The video stream has one frame');
  return { durationSec, averageFps: (times.length - 1) / spanSec };
}

/** Describes the clip without decoding it. Throws InvalidClipError if it cannot be accepted. */
export async function probeClip(inputPath: string, signal?: AbortSignal): Promise<ClipInfo> {
  const { size } = await stat(inputPath);
  if (size > MAX_VIDEO_SIZE_BYTES) throw new InvalidClipError('too_large', `Size is ${size} bytes`);

  const probe = await runFfprobe(inputPath, signal);
  const video = findVideoStream(probe);
  const audio = probe.streams.find(({ codec_name }) => AUDIO_CODEC_PATTERN.test(codec_name ?? ''));
  return {
    videoStreamIndex: video.index,
    audioStreamIndex: audio?.index ?? null,
    ...getTiming(probe, video),
    ...getDisplaySize(video),
    nominalFps: video.r_frame_rate,
    colorMatrix: video.color_space,
    colorTransfer: video.color_transfer,
  };
}
