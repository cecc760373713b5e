import { findBodyArea } from '../knowledge/bodyAreas';
import { compilePhrases } from '../language/phrasePattern';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';
import { describeUnlessRepeated, findNamedCheckpoint } from './checkpointAnswers';
import type { Draft, Question, ScoredQuestion } from './draft';
import { getCheckpointName, getMoment } from './wording';

export const DRILL_PATTERN = compilePhrases(
  'drills?, exercises?, workouts?, what (should|can|do|could) (i|he|she|they) (practice|train), something to (practice|try|do), how (do|can|should) i (practice|train), challenge',
);
const PLAN_PATTERN = compilePhrases(
  'plan, schedule, program*, (practice|training|weekly|daily|workout|a) routine, (this|next|the|my|a whole) week, days? routine, weekly, (7|seven|next few) days, each day, weeks? of',
);

export function describeDrill(question: Question, checkpoint: ClipCheckpoint): Draft | null {
  const { correction, result } = checkpoint;
  if (!correction) return null;
  return {
    intent: 'drill',
    observation:
      `This drill is for your **${getCheckpointName(checkpoint)}**. ${describeUnlessRepeated(question, checkpoint)}`.trim(),
    correction,
    moments: [getMoment(checkpoint)],
    checkpointId: result.id,
  };
}

/** Returns the drill of the highest priority that the conversation has not had yet. */
export function describeNextDrill(question: ScoredQuestion): Draft {
  const { checkpoints, earlierSubjects } = question;
  const usedIds = earlierSubjects
    .filter(({ intent }) => intent === 'drill')
    .map(({ checkpoint_id }) => checkpoint_id);
  const [draft] = checkpoints
    .filter(({ result }) => !usedIds.includes(result.id))
    .flatMap((checkpoint) => describeDrill(question, checkpoint) ?? []);
  return (
    draft ?? {
      intent: 'drill',
      advice: [
        "That's every drill I have for this clip. One more works for anything: **slow-motion reps**. Do 5 at half speed, pause at the hardest point, then do 5 at full speed.",
      ],
    }
  );
}

export function answerDrill(question: ScoredQuestion): Draft | null {
  if (!DRILL_PATTERN.test(question.text)) return null;
  const namedCheckpoint = findNamedCheckpoint(question);
  if (namedCheckpoint) return describeDrill(question, namedCheckpoint);
  const area = findBodyArea(question.text);
  if (!area) return describeNextDrill(question);
  return {
    intent: 'drill',
    advice: [
      `I didn't measure the ${area.name} in this clip, so here's a general one. ${area.exercise}`,
    ],
  };
}

export function answerPlan({ text, checkpoints, priority }: ScoredQuestion): Draft | null {
  if (!PLAN_PATTERN.test(text)) return null;
  const [firstDrill = 'Slow-motion reps, 2 × 5', secondDrill = firstDrill] = checkpoints.flatMap(
    ({ correction }) => correction?.drill ?? [],
  );
  return {
    intent: 'plan',
    observation: `Here's a week built around your **${getCheckpointName(priority)}**. Each session takes about 15 minutes after a warm-up.`,
    advice: [
      [
        `**Days 1 and 3:** ${firstDrill}.`,
        `**Day 5:** ${secondDrill}.`,
        '**Day 6:** 5 slow reps, then 5 at full speed. Film them from the same spot.',
        '**Days 2, 4 and 7:** rest, or team practice only.',
      ].join('\n'),
      'Skip a session on game days, and keep one full day off.',
    ],
    moments: [getMoment(priority)],
    checkpointId: priority.result.id,
  };
}
