import { readFileSync } from 'node:fs';
import { formatPlaybackTime } from '@clubform/domain/dates';
import { analysisFailureSchema, scoredMovementSchema } from '@clubform/domain/documents/analysis';
import { questionSchema } from '@clubform/domain/documents/coachChat';
import { z } from 'zod';
import { builtInCoach } from '../../functions/src/ai-coach/builtInCoach';
import type { CoachAnswer, CoachRequest } from '../../functions/src/ai-coach/coachModel';
import { findReferral } from '../../functions/src/ai-coach/safety/findReferral';
import { resolveArgumentPath } from '../stack/paths';

const USAGE = 'Usage: npm run ask-coach -- <analysis.json> <question>';

const analysisFileSchema = z.union([scoredMovementSchema, analysisFailureSchema]);

function readRequest(): CoachRequest {
  const [analysisPath, ...questionWords] = process.argv.slice(2);
  if (analysisPath === undefined || questionWords.length === 0) throw new Error(USAGE);
  const absolutePath = resolveArgumentPath(analysisPath);
  const analysis = analysisFileSchema.safeParse(JSON.parse(readFileSync(absolutePath, 'utf8')));
  if (!analysis.success) {
    throw new Error(`${analysisPath} is invalid: expected the output of npm run --silent analyze`);
  }
  return {
    question: questionSchema.parse(questionWords.join(' ')),
    history: [],
    clip: { movementLabel: '', analysis: analysis.data, isOwnClip: true, earlierClips: [] },
    privateNames: [],
  };
}

function formatPlainText({ body, moments }: CoachAnswer): string {
  const text = body.replaceAll('**', '');
  const times = moments.map(({ t_sec, label }) => `${formatPlaybackTime(t_sec)} (${label})`);
  return times.length > 0 ? `${text}\n\nWatch ${times.join(', ')}.` : text;
}

async function printAnswer(): Promise<void> {
  const request = readRequest();
  const answer = findReferral(request) ?? (await builtInCoach.answerQuestion(request));
  console.log(JSON.stringify({ topic: answer.topic, answer: formatPlainText(answer) }, null, 2));
}

printAnswer().catch((error: unknown) => {
  if (error instanceof z.ZodError) console.error(z.prettifyError(error));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
