import type { AnswerSubject } from '@clubform/domain/documents/coachChat';
import { compilePhrases } from '../language/phrasePattern';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';
import { getArticle } from '../retrieval/searchArticles';
import {
  describeUnlessRepeated,
  explainCheckpoint,
  findNamedCheckpoint,
} from './checkpointAnswers';
import type { Draft, Question, ScoredQuestion } from './draft';
import { describeDrill, describeNextDrill, DRILL_PATTERN } from './practiceAnswers';
import { getCheckpointName, getMoment } from './wording';

const LEADING_FILLER_PATTERN = /^(?:(?:ok|but|and|so|yeah|wait|cool|thanks|nice) )+| please$/g;
const WHY_PATTERN = compilePhrases(`
  ^why( not| is that| that| though| so)?$, ^how (come|so)$, why (does|is|would) (that|it|this) (even )?(matter|help|important|bad|a problem|work), ^(tell me |say |explain )?more( details?)?$, ^explain( that| it| more| why| again)?$, ^go on$
  what do you mean$, what does (that|it) mean, (dont|didnt) (get|understand)( it| that)?$, ^huh$, ^what$, simpler, (simple|easier) (words|terms), im confused
`);
const ANOTHER_PATTERN = compilePhrases(
  'another( one| drill| exercise| tip)?$, (one|any) more, (anything|what|something) else, ^(what )?(is )?next( one)?$, (different|other|more) (ones?|drills?|exercises?|tips?), then what, after that, ^and$, second thing',
);
const HOW_PATTERN = compilePhrases(
  '^how$, (fix|improve|practice|change|stop|train|work on|do|correct) (that|it|this)$, (drills?|exercises?) for (that|it|this)$',
);
const WHEN_PATTERN = compilePhrases(
  '^(when|where)( was| is| did| does)?( that| it)?( happen)?$, ^show me( that| it| where| when)?$, ^which reps?$',
);
const AMOUNT_PATTERN = compilePhrases(
  '^how (many|much|long)( times| reps| sets)?( for)?$, ^how (many|much|long)( times)? should i do( it| that| them)?$',
);
const EASIER_PATTERN = compilePhrases(
  'too (hard|difficult), easier (one|drill|version), (something|it) easier, ^easier$, cant do (that|it|those)$',
);
const HARDER_PATTERN = compilePhrases(
  'too easy, harder (one|drill|version), (something|make it) harder, ^harder$, more (advanced|challenging)',
);

const EASIER_ADVICE =
  'Make it easier: **halve the reps and the speed**, use a smaller movement, and hold a wall or bench if balance is the problem. Build back up once 8 in a row feel smooth.';
const HARDER_ADVICE =
  'Make it harder in one way at a time: **pause for two seconds** at the hardest point, add a set, or go at game speed. If your form changes, step back.';
const AMOUNT_ADVICE =
  'Do the amount in the drill, or **2 sets of 8** if it gives none, three times a week. End a set early if your form changes.';

function removeFiller(text: string): string {
  return text.replace(LEADING_FILLER_PATTERN, '');
}

/** Small talk and declined questions do not change what the conversation is about. */
function findPreviousSubject({ earlierSubjects }: Question): AnswerSubject | undefined {
  return earlierSubjects.findLast(
    ({ intent }) => !['small_talk', 'clarification', 'off_topic'].includes(intent),
  );
}

export function answerArticleFollowUp(question: Question): Draft | null {
  const article = getArticle(findPreviousSubject(question)?.article_id ?? null);
  if (!article || !WHY_PATTERN.test(removeFiller(question.text))) return null;
  return { intent: 'reason', advice: [article.detail], articleId: article.id };
}

function explainReason(question: Question, checkpoint: ClipCheckpoint): Draft {
  const reason = checkpoint.guide?.whyItMatters ?? 'It is one of the checkpoints in the score.';
  return {
    intent: 'reason',
    observation:
      `**${checkpoint.result.name}** matters. ${reason} ${describeUnlessRepeated(question, checkpoint)}`.trim(),
    moments: [getMoment(checkpoint)],
    checkpointId: checkpoint.result.id,
  };
}

function describeNextCheckpoint(question: ScoredQuestion): Draft {
  const discussedIds = question.earlierSubjects.map(({ checkpoint_id }) => checkpoint_id);
  const next = question.checkpoints.find(({ result }) => !discussedIds.includes(result.id));
  if (next) return explainCheckpoint(question, next);
  return {
    intent: 'priority',
    observation: `That's everything I measured. Your ${getCheckpointName(question.priority)} is still the place to start.`,
    checkpointId: question.priority.result.id,
  };
}

/** Without an earlier answer, "that" and "it" mean the clip's first improvement. */
export function answerFollowUp(question: ScoredQuestion): Draft | null {
  const text = removeFiller(question.text);
  const previous = findPreviousSubject(question);
  const checkpoint =
    question.checkpoints.find(({ result }) => result.id === previous?.checkpoint_id) ??
    question.priority;
  const adjustDrill = (advice: string): Draft => ({
    intent: 'drill',
    advice: [advice],
    checkpointId: checkpoint.result.id,
  });

  if (WHY_PATTERN.test(text)) return explainReason(question, checkpoint);
  if (WHEN_PATTERN.test(text)) return explainCheckpoint(question, checkpoint);
  if (EASIER_PATTERN.test(text)) return adjustDrill(EASIER_ADVICE);
  if (HARDER_PATTERN.test(text)) return adjustDrill(HARDER_ADVICE);
  if (AMOUNT_PATTERN.test(text)) return adjustDrill(AMOUNT_ADVICE);
  if (HOW_PATTERN.test(text) && previous && !findNamedCheckpoint(question))
    return describeDrill(question, checkpoint);
  if (!ANOTHER_PATTERN.test(text) || findNamedCheckpoint(question)) return null;
  const isDrillRequested = previous?.intent === 'drill' || DRILL_PATTERN.test(text);
  return isDrillRequested ? describeNextDrill(question) : describeNextCheckpoint(question);
}
