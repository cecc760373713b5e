import { compact, uniqBy } from 'es-toolkit';
import type { CoachAnswer, CoachRequest } from '../coachModel';
import { normalizeText } from '../language/normalizeText';
import type { Draft } from './draft';
import { draftAnswer } from './draftAnswer';
import { suggestQuestions } from './suggestQuestions';
import { convertToThirdPerson, explainDrill } from './wording';

function listParagraphs(
  { observation, advice = [], correction }: Draft,
  isOwnClip: boolean,
): string[] {
  return compact([
    observation && (isOwnClip ? observation : convertToThirdPerson(observation)),
    ...advice,
    correction && `${isOwnClip ? '' : 'Cue to pass on: '}${correction.cue}`,
    correction && explainDrill(correction.drill),
  ]);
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
