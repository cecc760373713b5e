import { getArticle } from '../retrieval/searchArticles';
import type { Draft, ScoredQuestion } from './draft';
import { getCheckpointName, getMoment, isInRange } from './wording';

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
