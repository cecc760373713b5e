import { formatMeasuredValue } from '@clubform/domain/measurements';
import { compilePhrases } from '../language/phrasePattern';
import { explainCheckpoint } from './checkpointAnswers';
import type { Draft, ScoredQuestion } from './draft';
import {
  describeCheckpoint,
  formatList,
  formatTarget,
  getCheckpointName,
  getMoment,
  getMovementName,
  isInRange,
} from './wording';

const SCORE_PATTERN = compilePhrases(`
  scor(e|ed|es), points, rating, rated, grade, (why|only|just|got|get|is|a|an) \\d\\d\\d?(?! (minutes|reps|days|times|seconds|weeks)), (why|how) ~ (so|that|this) (low|high), marked down
`);
const STRENGTHS_PATTERN = compilePhrases(`
  (do|did|doing|went|done|does|go) (\\w+ )?(well|right|good|great|correctly|best), strengths, (my|biggest|main|a) strength, strong (points?|suit), strongest, good (at|about|parts?|things?|stuff|news|points?)
  (anything|something|what (is|was|looks?|looked)) (?!a )(\\w+ )?(good|right|positive|nice|working|decent), best (part|thing|bit), positives?, compliment*, proud, keep doing, did i nail, what ~ you like, hype me
`);
const PRIORITY_PATTERN = compilePhrases(`
  fix*, work* on, focus*, improv*, wrong, mistakes?, errors?, faults?, flaws?, weak*, problems?, issues?, priorit*, (get|do|be|make) ~ better, better at, change, correct, worst, biggest, most important, main thing
  tips?, advice, pointers?, suggest*, recommend*, (where|what) ~ (start|begin), what (should|do|can) (i|he|she|they) do, (what|whats) next, holding ~ back, mess* up, level up, needs? (the most )?work, differently, help, cues?, think about, remember, one thing, get good, (hurt*|kill*|ruin*) (my|me), tell (him|her|them), (should|could|can) i (try|adjust|tweak), next (time|step|practice|session), perfect*, master, step up, optimi*, (right|correct|proper) way, properly, correctly, teach me, bad (about|part), not good, lacking, missing, went badly, sloppy, negatives?, critique, criticism, watch out, pay attention, make (it|this|my), number one, smooth*, clean* up
`);
const SUMMARY_PATTERN = compilePhrases(`
  how (did|am|was|is|does|were|are) (i|it|this|that|my|he|she|they|his|her|their|the), how do (i|they|my \\w+) look, results, explain, summar*, overview, overall, recap, tldr, feedback, thoughts, review, rate, roast, verdict, do i look, (is|was|looks?) (so |really |that )?(bad|good|ok|trash|mid), opinion, impression, sum (it )?up, walk me through, look (good|ok|right), any good, good enough, am i good, how (good|bad), going on, what happened$, check (my|this), look at (my|this), break* ~ down, breakdown, analy*, what (do|did) you (think|see|notice)
  (is|was|am|are|does|do) (i|it|this|that|my|he|she|his|her) ~ (good|ok|bad|fine|right|decent|alright|trash|mid|cooked|clean|solid|terrible|awful|garbage|valid|proper*|correct*), did i (cook|eat|do), my (form|technique), be honest
`);
const MEASUREMENTS_PATTERN = compilePhrases(
  'measurements, (all|my|the) (numbers|angles|stats|checkpoints), what (\\w+ )?(did|do|does|can) (you|it|the ai|the app) (measure|check|look at|track), what (was|is|gets) measured, (perfect|ideal|proper|good) \\w+ look like, what is (a |the )?(perfect|proper|ideal|correct)',
);
const MAX_LISTED_CHECKPOINT_COUNT = 3;

function describePriority(question: ScoredQuestion): Draft {
  const { priority } = question;
  const draft = explainCheckpoint(question, priority);
  const opening = isInRange(priority)
    ? 'Nothing is far off, so this is fine-tuning. '
    : `Start with your **${getCheckpointName(priority)}**. `;
  return { ...draft, intent: 'priority', observation: `${opening}${draft.observation}` };
}

export function answerPriority(question: ScoredQuestion): Draft | null {
  return PRIORITY_PATTERN.test(question.text) ? describePriority(question) : null;
}

export function answerScore({
  text,
  analysis,
  checkpoints,
  priority,
}: ScoredQuestion): Draft | null {
  if (!SCORE_PATTERN.test(text)) return null;
  const listScores = (inRange: boolean): string =>
    formatList(
      checkpoints
        .filter((checkpoint) => isInRange(checkpoint) === inRange)
        .slice(0, MAX_LISTED_CHECKPOINT_COUNT)
        .map((checkpoint) => `${getCheckpointName(checkpoint)} (${checkpoint.result.score})`),
    );
  const [losses, gains] = [listScores(false), listScores(true)];
  const sentences = [
    `You scored **${analysis.score} out of 100**, from ${checkpoints.length} checkpoints that each get their own score.`,
    losses && `You lost points on ${losses}.`,
    gains && `You were in range on ${gains}.`,
  ];
  return {
    intent: 'score',
    observation: `${sentences.filter(Boolean).join(' ')}\n\n${describeCheckpoint(priority)}`,
    correction: priority.correction,
    moments: [getMoment(priority)],
    checkpointId: priority.result.id,
  };
}

export function answerStrengths({ text, analysis }: ScoredQuestion): Draft | null {
  if (!STRENGTHS_PATTERN.test(text)) return null;
  const { strengths } = analysis;
  return {
    intent: 'strengths',
    observation: strengths.map(({ title, text }) => `**${title}.** ${text}`).join('\n'),
    moments: strengths.map(({ t_sec, title }) => ({ t_sec, label: title })),
    checkpointId: strengths[0]?.checkpoint_id,
  };
}

export function answerMeasurements({ text, analysis, checkpoints }: ScoredQuestion): Draft | null {
  if (!MEASUREMENTS_PATTERN.test(text)) return null;
  const lines = checkpoints.map(
    ({ result }) =>
      `**${result.name}:** ${formatMeasuredValue(result.value, result.unit)} (aim: ${formatTarget(result)})`,
  );
  const skippedNames = analysis.skipped_checkpoints.map(({ name }) => name.toLowerCase());
  return {
    intent: 'measurements',
    observation: ['Here is what a typical rep measured.', ...lines].join('\n'),
    advice:
      skippedNames.length > 0 ? [`Not measured in this clip: ${formatList(skippedNames)}.`] : [],
  };
}

export function answerSummary({ text, analysis, priority }: ScoredQuestion): Draft | null {
  if (!SUMMARY_PATTERN.test(text)) return null;
  const strengths = analysis.strengths.slice(0, 1);
  return {
    intent: 'summary',
    observation: [
      `Your ${getMovementName(analysis.movement_id)} scored **${analysis.score} out of 100**.`,
      ...strengths.map((strength) => `**What's working:** ${strength.text}`),
      `**Next step:** ${describeCheckpoint(priority)}`,
    ].join('\n'),
    correction: priority.correction,
    moments: [
      ...strengths.map(({ t_sec, title }) => ({ t_sec, label: title })),
      getMoment(priority),
    ],
    checkpointId: priority.result.id,
  };
}
