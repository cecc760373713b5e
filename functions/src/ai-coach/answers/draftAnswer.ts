import type { IntentClass } from '../intents/intentClasses';
import { listClipCheckpoints } from '../retrieval/clipCheckpoints';
import { getArticle } from '../retrieval/searchArticles';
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
  describeArticle,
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
import { selectIntentClass } from './selectIntentClass';
import { answerUnmeasurable } from './unmeasuredAnswers';

// The first responder that recognizes a question answers it, so the more specific ones come first.

/** These recognize a sentence's form or its reference to the conversation, a time or a repetition. */
const FORM_RESPONDERS: Responder[] = [
  answerSmallTalk,
  answerArticleFollowUp,
  answerFollowUp,
  answerDefinition,
  answerTime,
  answerNamedRepetitions,
  answerConditioning,
];

/** These recognize keywords, which can mislead, so the intent classifier checks their choice. */
const KEYWORD_RESPONDERS: Responder[] = [
  answerProgress,
  answerRepetitionComparison,
  answerWarmUp,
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

function answerIntent(
  question: ScoredQuestion,
  { subject, standardText }: IntentClass,
): Draft | null {
  if (standardText === null) {
    const article = getArticle(subject);
    return article && describeArticle(article);
  }
  const responders = [...FORM_RESPONDERS, ...KEYWORD_RESPONDERS];
  return findDraft(responders, { ...question, text: standardText });
}

function answerByContent(question: ScoredQuestion): Draft | null {
  const keywordDraft = findDraft(KEYWORD_RESPONDERS, question);
  const intentClass = selectIntentClass(question.text, keywordDraft);
  return (intentClass && answerIntent(question, intentClass)) ?? keywordDraft;
}

export function draftAnswer(question: Question): Draft {
  const { text, clip } = question;
  const { analysis } = clip;
  if (!answerSmallTalk(question) && isOffTopic(text)) return OFF_TOPIC_DRAFT;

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
    findDraft(FORM_RESPONDERS, scoredQuestion) ??
    answerByContent(scoredQuestion) ??
    answerByFullText(question);
  return appendPriority(scoredQuestion, draft ?? CLARIFICATION_DRAFT);
}
