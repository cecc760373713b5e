import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { MAX_VIDEO_DURATION_SEC } from '@clubform/domain/limits';
import { execa, ExecaError } from 'execa';
import { z } from 'zod';
import { getInputArguments, getProcessOptions } from './ffmpegOptions';
import { InvalidClipError, type InvalidClipReason } from './invalidClipError';

const PROBE_TIMEOUT_MS = 20_000;

/** Far enough past the limit to tell that a clip exceeds it, whatever its header declares. */
const READ_DURATION_SEC = MAX_VIDEO_DURATION_SEC + 5;

const secondsSchema = z.coerce.number().optional();

/** A ratio such as "30000/1001" or "4:3"; undefined where ffprobe prints a zero. */
const ratioSchema = z
  .string()
  .transform((ratio) => {
    const [numerator, denominator] = ratio.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : undefined;
  })
  .optional();

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: ratioSchema,
  r_frame_rate: ratioSchema,
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type ProbedStream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  format: z.object({ start_time: secondsSchema, duration: secondsSchema }),
  streams: z.array(streamSchema),
  packets: z
    .array(
      z.object({ stream_index: z.number(), pts_time: secondsSchema, duration_time: secondsSchema }),
    )
    .default([]),
});
export type Probe = z.infer<typeof probeSchema>;

/** ffprobe reports these cases alike, so the file's first bytes tell them apart. */
async function classifyUnreadableFile(inputPath: string): Promise<InvalidClipReason> {
  const header = await text(createReadStream(inputPath, { end: 63, encoding: 'latin1' }));
  if (/#EXTM3U|ffconcat|\[playlist\]|<MPD/.test(header)) return 'playlist';
  if (/^.{4}ftyp(hei|mif1|avif)/s.test(header)) return 'single_frame';
  if (/^.{4}(ftyp|mdat|moov|wide)/s.test(header)) return 'damaged';
  if (/^(ID3|RIFF.{4}WAVE|fLaC)/s.test(header)) return 'audio_only';
  return 'not_video';
}

/** Reads the header and the packet times. Throws InvalidClipError if the container is unreadable. */
export async function runFfprobe(inputPath: string, signal?: AbortSignal): Promise<Probe> {
  const probeArguments = [
    ...getInputArguments(inputPath),
    ...['-read_intervals', `%+${READ_DURATION_SEC}`],
    ...['-show_entries', 'format:stream:packet=stream_index,pts_time,duration_time'],
    ...['-print_format', 'json=compact=1'],
  ];
  try {
    const options = getProcessOptions(PROBE_TIMEOUT_MS, signal);
    const { stdout } = await execa('ffprobe', probeArguments, options);
    return probeSchema.parse(JSON.parse(stdout));
  } catch (error) {
    // Without an exit code, ffprobe was killed or did not start, which says nothing of the file.
    if (!(error instanceof ExecaError) || error.exitCode === undefined) throw error;
    const isOversized = error.message.includes('exceeds specified max pixel count');
    const reason = isOversized ? 'frame_too_large' : await classifyUnreadableFile(inputPath);
    throw new InvalidClipError(reason, error.message);
  }
}
