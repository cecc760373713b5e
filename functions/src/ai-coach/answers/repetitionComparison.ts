import { maxBy, meanBy, minBy } from 'es-toolkit';
import { compilePhrases, createGroup } from '../language/phrasePattern';
import {
  describeCount,
  describeRepetition,
  listRepetitions,
  type NumberedRepetition,
} from './describeRepetition';
import type { Draft, ScoredQuestion } from './draft';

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
  `how many ~ (did|were|was|counted|you (count|see|find)), rep count, how many (steps|strides)$, how long did (i|he|she|they) (hold|last), count ~ ${NOUN}`,
);
const TREND_PATTERN = compilePhrases(`
  (am i|was i|did i|were|are) ~ consistent, (did|do|was|am) i ~ (tired|tire|fatigu*|sloppy|sloppier|fade|slow down), (at|toward|towards|near|by) the end, (each|every|all|compare) (my |the )?reps?, rep (by|to) rep, as (i|it) (went|go|goes), (during|through|across) the set, first half, reps ~ (same|different|even|worse), (later|last few) reps, (form|it) ~ (break* down|change|hold up|stay the same|fall* apart|get worse|drop*)
`);
const MIN_TREND_POINTS = 5;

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
