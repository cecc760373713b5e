import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { sportSchema } from '@clubform/domain/sports';
import which from 'which';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import { analyzeClip } from '../../functions/src/analysis/analyzeClip';
import { resolveArgumentPath } from '../stack/paths';

const USAGE =
  'Usage: npm run analyze -- <clip> --movement <label> [--sport <sport>] [--output-directory <dir>]';

async function runAnalyzeCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      movement: { type: 'string' },
      sport: { type: 'string', default: 'other' },
      'output-directory': { type: 'string' },
    },
  });
  const [clipArgument] = positionals;
  const { movement: movementLabel, 'output-directory': outputArgument } = values;
  if (!clipArgument || positionals.length > 1 || !movementLabel?.trim()) throw new Error(USAGE);
  const sport = sportSchema.safeParse(values.sport).data;
  if (!sport)
    throw new Error(`--sport is ${values.sport}: expected ${sportSchema.options.join(', ')}`);
  const inputPath = resolveArgumentPath(clipArgument);
  if (!existsSync(inputPath)) throw new Error(`${inputPath} does not exist`);
  if (!which.sync('ffmpeg', { nothrow: true })) throw new Error('ffmpeg is not on PATH');

  const outputDirectory = outputArgument
    ? resolveArgumentPath(outputArgument)
    : await mkdtemp(path.join(os.tmpdir(), 'clubform-analyze-'));
  try {
    const modelDirectory = await ensurePoseModels();
    const options = { inputPath, outputDirectory, modelDirectory, movementLabel, sport };
    const { outcome, rendition, detectedPeople, model } = await analyzeClip(options);
    const output = {
      status: outcome.error === null ? 'analyzed' : 'failed',
      strengths: [],
      improvements: [],
      repetitions: [],
      ...outcome,
      movement_label: movementLabel,
      sport,
      rendition,
      detected_people: detectedPeople,
      model,
    };
    console.log(JSON.stringify(output, null, 2));
  } finally {
    if (!outputArgument) await rm(outputDirectory, { recursive: true });
  }
}

runAnalyzeCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
