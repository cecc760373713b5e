import type { Moment } from '@clubform/domain/documents/coachChat';
import { compact, lowerFirst } from 'es-toolkit';
import { findBodyArea } from '../knowledge/bodyAreas';
import { compilePhrases } from '../language/phrasePattern';
import { getDistanceFromTarget, type ClipCheckpoint } from '../retrieval/clipCheckpoints';
import { getArticle } from '../retrieval/searchArticles';
import { searchCheckpoints } from '../retrieval/searchCheckpoints';
import type { Draft, Question, ScoredQuestion } from './draft';
import {
  describeCheckpoint,
  formatRepetitions,
  getCheckpointName,
  getMoment,
  getMovementName,
  isInRange,
} from './wording';

const REASON_PATTERN = compilePhrases(
  'matters?, important, why (should|do i (need|have)), point of',
);

export function findNamedCheckpoint(question: ScoredQuestion): ClipCheckpoint | null {
  const [checkpointId] = searchCheckpoints(question.text, question.analysis);
  return question.checkpoints.find(({ result }) => result.id === checkpointId) ?? null;
}

/** Empty when the previous answer already gave this checkpoint's measurement. */
export function describeUnlessRepeated(
  { earlierSubjects }: Question,
  checkpoint: ClipCheckpoint,
): string {
  const isRepeated = earlierSubjects.at(-1)?.checkpoint_id === checkpoint.result.id;
  return isRepeated ? '' : describeCheckpoint(checkpoint);
}

function listInRangeRepetitions({ result }: ClipCheckpoint): number[] {
  return result.repetition_values.flatMap((value, index) =>
    value !== null && getDistanceFromTarget(value, result) === 0 ? index + 1 : [],
  );
}

/** For a fault, adds the repetitions that were in range, so that the two can be compared. */
export function explainCheckpoint(
  { text, analysis }: ScoredQuestion,
  checkpoint: ClipCheckpoint,
): Draft {
  const sentences = [describeCheckpoint(checkpoint)];
  const moments: Moment[] = [getMoment(checkpoint)];
  const inRangeNumbers = isInRange(checkpoint) ? [] : listInRangeRepetitions(checkpoint);
  const goodRepetition = analysis.repetitions.find((_, index) => inRangeNumbers[0] === index + 1);
  if (goodRepetition) {
    const repetitions = formatRepetitions(inRangeNumbers, analysis.repetitions.length);
    sentences.push(`It was in range on ${repetitions}.`);
    moments.push({ t_sec: goodRepetition.key_event_sec, label: 'In range' });
  }
  const needsWork = checkpoint.improvement !== null || !isInRange(checkpoint);
  const hasReason = REASON_PATTERN.test(text) || !needsWork;
  return {
    intent: 'checkpoint',
    observation: compact([sentences.join(' '), hasReason && checkpoint.guide?.whyItMatters]).join(
      '\n\n',
    ),
    correction: needsWork ? checkpoint.correction : null,
    moments,
    checkpointId: checkpoint.result.id,
  };
}

/** Says what was not measured, then what was. */
export function explainUnmeasured(
  { priority }: ScoredQuestion,
  reason: string,
  advice: string[],
): Draft {
  return {
    intent: 'not_measured',
    observation: `${reason} Here's what I did find. ${describeCheckpoint(priority)}`,
    advice,
    moments: [getMoment(priority)],
    checkpointId: priority.result.id,
  };
}

export function answerCheckpoint(question: ScoredQuestion): Draft | null {
  const { text, analysis, checkpoints } = question;
  const matchedIds = searchCheckpoints(text, analysis);
  const skipped = analysis.skipped_checkpoints.find(({ id }) => id === matchedIds[0]);
  const [measured] = matchedIds.flatMap(
    (id) => checkpoints.find(({ result }) => result.id === id) ?? [],
  );

  if (skipped) {
    const reason = `I couldn't measure **${lowerFirst(skipped.name)}** in this clip.`;
    if (!measured) return explainUnmeasured(question, reason, [skipped.tip]);
    const draft = explainCheckpoint(question, measured);
    const related = `${reason} ${skipped.tip} Here's the closest thing I did measure.`;
    return { ...draft, observation: `${related} ${draft.observation}` };
  }
  if (measured) return explainCheckpoint(question, measured);

  const area = findBodyArea(text);
  if (!area) return null;
  const reason = `Your **${area.name}** ${area.name === 'head' ? "wasn't" : "weren't"} measured in this ${getMovementName(analysis.movement_id)}.`;
  return explainUnmeasured(question, reason, [`As a general tip: ${lowerFirst(area.tip)}`]);
}

const UNMEASURABLE_SUBJECTS = Object.entries({
  'speeds or distances':
    'mph, kph, km h, how (fast|high|far|hard) (was|did|is|am|were), (ball|swing|serve|pitch|top|exit|club) (speed|velo*) (was|is), what (is|was) my (velocity|vertical|jump height|time|top speed), inches, cm',
  'the ball':
    '(did|does) ~ go in, did i (make|score|miss|hit) (it|the|that), (the|my) (ball|shuttle) (go|went|land*|spin*), (much|my) (spin|arc), (was|is) (it|that) a (strike|goal|foul)',
  'the grip, racket, bat or club': 'grip*, (racket|bat|club) (face|angle|path|head), club ?face',
  'wrist action': 'wrist (snap|flick|angle), (flick*|snap*) (my|the) wrist',
  'how much the back rounds': 'back ~ (round*|arch*|curv*), (round*|arch*) ~ back, butt wink',
  'how much the body rotates': 'rotat*, separation, twist*',
}).map(([subject, phraseList]) => ({ subject, pattern: compilePhrases(phraseList) }));

export function answerUnmeasurable(question: ScoredQuestion): Draft | null {
  const match = UNMEASURABLE_SUBJECTS.find(({ pattern }) => pattern.test(question.text));
  if (!match) return null;
  return explainUnmeasured(
    question,
    `I can't measure **${match.subject}**: I only track 17 points on the body from one camera.`,
    ['A coach watching in person can check that.'],
  );
}

/** Adds the clip's main fault to a request for clarification, or to advice that technique affects. */
export function appendPriority({ priority }: ScoredQuestion, draft: Draft): Draft {
  const article = draft.intent === 'article' ? getArticle(draft.articleId ?? null) : null;
  const isRelevant = draft.intent === 'clarification' || article?.dependsOnTechnique;
  if (!isRelevant || isInRange(priority)) return draft;
  return {
    ...draft,
    advice: [
      ...(draft.advice ?? []),
      `In this clip, **${getCheckpointName(priority)}** is the first thing to fix.`,
    ],
    moments: [getMoment(priority)],
    checkpointId: priority.result.id,
  };
}
