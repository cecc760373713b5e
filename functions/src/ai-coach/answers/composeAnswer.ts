import { uniqBy } from 'es-toolkit';
import type { CoachAnswer, CoachRequest } from '../coachModel';
import { normalizeText } from '../language/normalizeText';
import type { Draft } from './draft';
import { draftAnswer } from './draftAnswer';
import { suggestQuestions } from './suggestQuestions';
import { convertToThirdPerson } from './wording';

function listParagraphs(
  { observation, advice = [], checkpointId }: Draft,
  isOwnClip: boolean,
): string[] {
  if (observation === undefined) return advice;
  if (isOwnClip) return [observation, ...advice];
  // Cues and drills address the athlete, so another reader gets them as words to pass on.
  const adviceToShare = advice.map((paragraph, index) =>
    index === 0 && checkpointId ? `To pass on: ${paragraph}` : paragraph,
  );
  return [convertToThirdPerson(observation), ...adviceToShare];
}

export function composeAnswer({ question: rawText, history, clip }: CoachRequest): CoachAnswer {
  const question = {
    text: normalizeText(rawText),
    clip,
    earlierSubjects: history.flatMap(({ subject }) => subject ?? []),
  };
  const draft = draftAnswer(question);
  return {
    topic: draft.intent === 'off_topic' ? 'off_topic' : 'practice',
    body: listParagraphs(draft, clip.isOwnClip).join('\n\n'),
    moments: uniqBy(draft.moments ?? [], ({ t_sec }) => t_sec),
    suggested_questions: suggestQuestions(question, draft),
    subject: {
      intent: draft.intent,
      checkpoint_id: draft.checkpointId ?? null,
      article_id: draft.articleId ?? null,
    },
  };
}
