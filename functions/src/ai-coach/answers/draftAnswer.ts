import { listClipCheckpoints } from '../retrieval/clipCheckpoints';
import { findStandardQuestion } from '../retrieval/searchParaphrases';
import { isOffTopic } from '../topics/isOffTopic';
import { appendPriority } from './appendPriority';
import { answerCheckpoint } from './checkpointAnswers';
import { answerSmallTalk, CLARIFICATION_DRAFT, OFF_TOPIC_DRAFT } from './conversationAnswers';
import type { Draft, Question, Responder, ScoredQuestion } from './draft';
import { answerArticleFollowUp, answerFollowUp } from './followUpAnswers';
import {
  answerByFullText,
  answerByKeyPhrase,
  answerByLongKeyPhrase,
  answerConditioning,
  answerDefinition,
  answerFilming,
  answerWarmUp,
} from './generalAnswers';
import {
  answerMeasurements,
  answerPriority,
  answerScore,
  answerStrengths,
  answerSummary,
} from './overviewAnswers';
import { answerOtherMovement } from './otherMovementAnswer';
import { answerDrill, answerPlan } from './practiceAnswers';
import { answerProgress } from './progressAnswer';
import { answerNamedRepetitions, answerTime } from './repetitionAnswers';
import { answerRepetitionComparison } from './repetitionComparison';
import { answerUnmeasurable } from './unmeasuredAnswers';

// The first responder that recognizes a question answers it, so the more specific ones come first.
const SCORED_RESPONDERS: Responder[] = [
  answerSmallTalk,
  answerArticleFollowUp,
  answerFollowUp,
  answerDefinition,
  answerTime,
  answerProgress,
  answerNamedRepetitions,
  answerRepetitionComparison,
  answerWarmUp,
  answerConditioning,
  answerUnmeasurable,
  answerByLongKeyPhrase,
  answerFilming,
  answerPlan,
  answerMeasurements,
  answerCheckpointOrDrill,
  answerByKeyPhrase,
  answerOtherMovement,
  answerStrengths,
  answerDrill,
  answerScore,
  answerPriority,
  answerSummary,
];

const UNSCORED_RESPONDERS: Responder<Question>[] = [
  answerSmallTalk,
  answerArticleFollowUp,
  answerDefinition,
  answerWarmUp,
  answerConditioning,
  answerFilming,
  answerByKeyPhrase,
];

/** A drill for a named checkpoint precedes the articles; an unspecific drill follows them. */
function answerCheckpointOrDrill(question: ScoredQuestion): Draft | null {
  const draft = answerCheckpoint(question);
  return draft && (answerDrill(question) ?? draft);
}

function findDraft<Input extends Question>(
  responders: Responder<Input>[],
  question: Input,
): Draft | null {
  for (const respond of responders) {
    const draft = respond(question);
    if (draft) return draft;
  }
  return null;
}

function answerByParaphrase(question: ScoredQuestion): Draft | null {
  const standardQuestion = findStandardQuestion(question.text);
  return standardQuestion
    ? findDraft(SCORED_RESPONDERS, { ...question, text: standardQuestion })
    : null;
}

export function draftAnswer(question: Question): Draft {
  const { text, clip } = question;
  const { analysis } = clip;
  if (isOffTopic(text)) return OFF_TOPIC_DRAFT;

  if (analysis.error !== null) {
    const failureDraft = {
      intent: 'no_score',
      observation: `This clip has no score, so I have no measurements to go on. ${analysis.error}`,
      advice: [analysis.tip],
    };
    return findDraft(UNSCORED_RESPONDERS, question) ?? failureDraft;
  }

  const checkpoints = listClipCheckpoints(analysis);
  const [priority] = checkpoints;
  if (!priority) throw new Error('analysis.checkpoints is empty: expected at least one checkpoint');
  const scoredQuestion = { ...question, analysis, checkpoints, priority };
  const draft =
    findDraft(SCORED_RESPONDERS, scoredQuestion) ??
    answerByParaphrase(scoredQuestion) ??
    answerByFullText(question);
  return appendPriority(scoredQuestion, draft ?? CLARIFICATION_DRAFT);
}
