import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import {
  measureKeyEvents,
  measureRepetitionCounts,
  measureScoredShare,
} from '../evaluation/detectionAccuracy';
import {
  evaluateClip,
  type EvaluatedClip,
  type EvaluationPaths,
} from '../evaluation/evaluatedClip';
import { measureFaultReports, measureKneeFlexionError } from '../evaluation/formAccuracy';
import { measureKeypointAccuracy } from '../evaluation/keypointAccuracy';
import { readManifest } from '../evaluation/manifest';
import { measureEmptyClipRefusals, measureWrongLabelRefusals } from '../evaluation/refusalAccuracy';
import { formatReport, type ReportRow } from '../evaluation/report';
import { measureStability } from '../evaluation/stability';
import { resolveArgumentPath } from '../stack/paths';

const USAGE = 'Usage: npm run evaluate -- <data directory> [--full]';

function createPckRow(subset: string, percent: number, minPercent: number): ReportRow {
  return {
    measure: `PCK@0.2, ${subset}`,
    measured: percent.toFixed(1),
    target: `≥ ${minPercent}`,
    isMet: percent >= minPercent,
    details: [],
  };
}

async function evaluateClips(paths: EvaluationPaths): Promise<EvaluatedClip[]> {
  const clips = [];
  for (const labels of await readManifest(paths.clipDirectory)) {
    const clip = await evaluateClip(path.join(paths.clipDirectory, labels.file), labels, paths);
    console.log(
      `${labels.file} as "${labels.movement_label}": ${clip.outcome.score ?? clip.outcome.error}`,
    );
    clips.push(clip);
  }
  return clips;
}

/** A missed target is reported, but only an error sets the exit status. */
async function runEvaluateCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { full: { type: 'boolean', default: false } },
  });
  const [dataArgument] = positionals;
  if (!dataArgument || positionals.length > 1) throw new Error(USAGE);
  const dataDirectory = resolveArgumentPath(dataArgument);
  const paths = {
    clipDirectory: path.join(dataDirectory, 'clips'),
    modelDirectory: await ensurePoseModels(),
    temporaryDirectory: await mkdtemp(path.join(os.tmpdir(), 'clubform-evaluate-')),
  };

  try {
    const clips = await evaluateClips(paths);
    console.log(
      `\nChecking stability on ${values.full ? 'every scored clip' : 'a quarter of the scored clips per row (--full uses all)'}…\n`,
    );
    const { allPercent, uprightPercent } = await measureKeypointAccuracy(dataDirectory);
    const rows = [
      measureScoredShare(clips),
      measureRepetitionCounts(clips),
      measureKeyEvents(clips),
      measureFaultReports(clips),
      await measureKneeFlexionError(clips, paths.clipDirectory),
      measureEmptyClipRefusals(clips),
      measureWrongLabelRefusals(clips),
      ...(await measureStability(clips, paths, values.full)),
      createPckRow('all photos', allPercent, 72),
      createPckRow('upright photos', uprightPercent, 78),
    ];
    console.log(formatReport(rows));
  } finally {
    await rm(paths.temporaryDirectory, { recursive: true });
  }
}

runEvaluateCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
