import { formatPlaybackTime } from '@clubform/domain/dates';
import { maxBy, meanBy, minBy } from 'es-toolkit';
import { compilePhrases, createGroup } from '../language/phrasePattern';
import { explainCheckpoint } from './checkpointAnswers';
import { describeRepetition, type NumberedRepetition } from './describeRepetition';
import type { Draft, ScoredQuestion } from './draft';
import { parseRepetitionNumbers, parseTimeSec } from './parseRepetitionReference';

const NOUN = createGroup(
  'reps?, one, squats?, lunges?, push ups?, jumps?, shots?, swings?, throws?, kicks?, serves?, steps?, attempts?, moment',
);
const BEST_PATTERN = compilePhrases(
  `(my|the|his|her) (best|cleanest) ${NOUN}(?! (drill|exercise)), ^best ${NOUN}$, (which|what) ${NOUN} ~ (best|cleanest|good|highest|copy)`,
);
const WORST_PATTERN = compilePhrases(
  `(worst|weakest|sloppiest) ${NOUN}, (which|what) ${NOUN} ~ (worst|weakest|bad|lowest|wrong|off)`,
);
const COUNT_PATTERN = compilePhrases(
  `how many ~ (did|were|was|counted|you (count|see|find)), rep count, count ~ ${NOUN}`,
);
const TREND_PATTERN = compilePhrases(`
  (am i|was i|did i|were|are) ~ consistent, (did|do|was|am) i ~ (tired|tire|fatigu*|sloppy|sloppier|fade|slow down), (at|toward|towards|near|by) the end, (each|every|all|compare) (my |the )?reps?, rep (by|to) rep, as (i|it) (went|go|goes), (during|through|across) the set, first half, reps ~ (same|different|even|worse), (later|last few) reps, (form|it) ~ (break* down|change|hold up|stay the same|fall* apart|get worse|drop*)
`);
/** Times are displayed rounded down, so a time that a user quotes means the second after it. */
const DISPLAYED_TIME_OFFSET_SEC = 0.5;
const MAX_TIME_DISTANCE_SEC = 1;
const MIN_TREND_POINTS = 5;
const MAX_COMPARED_REPETITION_COUNT = 3;

function listRepetitions({ analysis }: ScoredQuestion): NumberedRepetition[] {
  return analysis.repetitions.map((repetition, index) => ({ ...repetition, number: index + 1 }));
}

function describeCount({ analysis: { repetitions } }: ScoredQuestion): string {
  return `I found **${repetitions.length} ${repetitions.length === 1 ? 'rep' : 'reps'}** in this clip.`;
}

export function answerNamedRepetitions(question: ScoredQuestion): Draft | null {
  const repetitions = listRepetitions(question);
  const numbers = parseRepetitionNumbers(question.text, repetitions.length);
  if (numbers.length === 0) return null;
  const drafts = repetitions
    .filter(({ number }) => numbers.includes(number))
    .slice(0, MAX_COMPARED_REPETITION_COUNT)
    .map((repetition) => describeRepetition(question, repetition));
  const lastDraft = drafts.at(-1);
  if (!lastDraft) {
    return {
      intent: 'repetition',
      observation: `${describeCount(question)} There is no rep ${numbers[0]}.`,
    };
  }
  return {
    ...lastDraft,
    observation: drafts.map(({ observation }) => observation).join('\n'),
    moments: drafts.flatMap(({ moments }) => moments ?? []),
  };
}

export function answerTime(question: ScoredQuestion): Draft | null {
  const quotedSec = parseTimeSec(question.text);
  if (quotedSec === null) return null;
  const time = formatPlaybackTime(quotedSec);
  const flagged = question.checkpoints.find(
    ({ improvement }) => improvement && formatPlaybackTime(improvement.t_sec) === time,
  );
  if (flagged) {
    const draft = explainCheckpoint(question, flagged);
    return {
      ...draft,
      intent: 'repetition',
      observation: `${time} is a moment to work on. ${draft.observation}`,
    };
  }
  const timeSec = Math.floor(quotedSec) + DISPLAYED_TIME_OFFSET_SEC;
  const nearby = listRepetitions(question).filter(
    ({ start_sec, end_sec }) =>
      timeSec >= start_sec - MAX_TIME_DISTANCE_SEC && timeSec <= end_sec + MAX_TIME_DISTANCE_SEC,
  );
  const nearest = minBy(nearby, ({ key_event_sec }) => Math.abs(key_event_sec - timeSec));
  if (!nearest) {
    return {
      intent: 'repetition',
      observation: `Nothing was measured at ${time}. ${describeCount(question)}`,
    };
  }
  const draft = describeRepetition(question, nearest);
  return { ...draft, observation: `${time} is around rep ${nearest.number}. ${draft.observation}` };
}

function describeTrend(scored: NumberedRepetition[]): string {
  const halfCount = Math.floor(scored.length / 2);
  const getMeanScore = (half: NumberedRepetition[]): number =>
    meanBy(half, ({ score }) => score ?? 0);
  const change = getMeanScore(scored.slice(-halfCount)) - getMeanScore(scored.slice(0, halfCount));
  if (change <= -MIN_TREND_POINTS)
    return 'Your later reps scored lower, which can be a sign of tiring.';
  if (change >= MIN_TREND_POINTS)
    return 'Your later reps scored higher, so you settled in as you went.';
  return 'Your early and late reps scored about the same.';
}

export function answerRepetitionComparison(question: ScoredQuestion): Draft | null {
  const { text } = question;
  if (COUNT_PATTERN.test(text))
    return { intent: 'repetition', observation: describeCount(question) };
  if (![BEST_PATTERN, WORST_PATTERN, TREND_PATTERN].some((pattern) => pattern.test(text)))
    return null;

  const scored = listRepetitions(question).filter(({ score }) => score !== null);
  const best = maxBy(scored, ({ score }) => score ?? 0);
  const worst = minBy(scored, ({ score }) => score ?? 0);
  if (!best || !worst || scored.length < 2) {
    return {
      intent: 'repetition',
      observation: `${describeCount(question)} I need at least two scored reps to compare them.`,
    };
  }
  if (BEST_PATTERN.test(text) || WORST_PATTERN.test(text)) {
    const [repetition, rank] = BEST_PATTERN.test(text) ? [best, 'best'] : [worst, 'lowest'];
    const draft = describeRepetition(question, repetition);
    return {
      ...draft,
      observation: `Your ${rank} was rep ${repetition.number}. ${draft.observation}`,
    };
  }
  return {
    intent: 'repetition',
    observation: `Your reps scored from **${worst.score}** (rep ${worst.number}) to **${best.score}** (rep ${best.number}). ${describeTrend(scored)}`,
    moments: [
      { t_sec: best.key_event_sec, label: 'Best rep' },
      { t_sec: worst.key_event_sec, label: `Rep ${worst.number}` },
    ],
  };
}
