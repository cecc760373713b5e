import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { execa } from 'execa';
import { evaluateClip, type EvaluatedClip, type EvaluationPaths } from './evaluatedClip';
import { createShareRow, type ReportRow } from './report';

const MAX_SCORE_CHANGE = 5;

interface Variant {
  name: string;
  ffmpegOptions: string[];
}

const VARIANTS: Variant[] = [
  { name: 'mirrored', ffmpegOptions: ['-vf', 'hflip', '-crf', '18'] },
  {
    name: 'halved in resolution',
    ffmpegOptions: ['-vf', 'scale=trunc(iw/4)*2:trunc(ih/4)*2', '-crf', '18'],
  },
  { name: 're-encoded', ffmpegOptions: ['-crf', '26'] },
];

/** The variants, and the repeated run of the same file. */
const CHECK_COUNT = VARIANTS.length + 1;

async function evaluateVariant(
  { labels }: EvaluatedClip,
  variant: Variant,
  paths: EvaluationPaths,
): Promise<EvaluatedClip> {
  const variantPath = path.join(paths.temporaryDirectory, 'variant.mp4');
  await execa('ffmpeg', [
    ...['-loglevel', 'error', '-y', '-i', path.join(paths.clipDirectory, labels.file), '-an'],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'],
    ...[...variant.ffmpegOptions, variantPath],
  ]);
  return evaluateClip(variantPath, labels, paths);
}

async function measureVariant(
  clips: EvaluatedClip[],
  variant: Variant,
  paths: EvaluationPaths,
): Promise<ReportRow> {
  const cases = [];
  for (const clip of clips) {
    const { score } = (await evaluateVariant(clip, variant, paths)).outcome;
    const originalScore = clip.outcome.score;
    const change =
      score === null || originalScore === null ? Infinity : Math.abs(score - originalScore);
    cases.push({
      change,
      isPassed: change <= MAX_SCORE_CHANGE,
      description: `${clip.labels.file}: ${originalScore} became ${score ?? 'no score'}`,
    });
  }
  const row = createShareRow(
    `Score within ${MAX_SCORE_CHANGE} points when ${variant.name}`,
    cases,
    100,
  );
  const largestChange = Math.max(0, ...cases.map(({ change }) => change).filter(Number.isFinite));
  return { ...row, measured: `${row.measured}, largest change ${largestChange}` };
}

async function measureDeterminism(
  clips: EvaluatedClip[],
  paths: EvaluationPaths,
): Promise<ReportRow> {
  const cases = [];
  for (const { labels, outcome } of clips) {
    const repeated = await evaluateClip(path.join(paths.clipDirectory, labels.file), labels, paths);
    cases.push({
      isPassed: isDeepStrictEqual(repeated.outcome, outcome),
      description: `${labels.file}: the results differ`,
    });
  }
  return createShareRow('Same file gives the same result', cases, 100);
}

/**
 * Each check runs the pipeline again, so unless isFull is set the scored clips are dealt out
 * between the checks in manifest order, and each clip takes one.
 */
export async function measureStability(
  clips: EvaluatedClip[],
  paths: EvaluationPaths,
  isFull: boolean,
): Promise<ReportRow[]> {
  const scoredClips = clips.filter(({ outcome }) => outcome.error === null);
  const selectClips = (checkIndex: number): EvaluatedClip[] =>
    scoredClips.filter((_, index) => isFull || index % CHECK_COUNT === checkIndex);

  const rows = [];
  for (const [index, variant] of VARIANTS.entries()) {
    rows.push(await measureVariant(selectClips(index), variant, paths));
  }
  return [...rows, await measureDeterminism(selectClips(VARIANTS.length), paths)];
}
