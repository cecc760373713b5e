import { listSuggestedQuestions } from '@clubform/domain/coachSuggestions';
import type { Draft, Question } from './draft';

const SUGGESTION_COUNT = 5;

const FOLLOW_UPS_BY_INTENT: Record<string, string[]> = {
  drill: ['Another one', 'Why does it help?'],
  priority: ['Why does it matter?', 'What else?'],
  checkpoint: ['What else?'],
  article: ['Tell me more'],
};

/** Follow-ups to draft, then the subjects that the conversation has not covered. */
export function suggestQuestions({ clip, earlierSubjects }: Question, draft: Draft): string[] {
  const uncovered = listSuggestedQuestions({
    hasScore: clip.analysis.error === null,
    isOwnClip: clip.isOwnClip,
    coveredIntents: [draft, ...earlierSubjects].map(({ intent }) => intent),
  });
  return [...(FOLLOW_UPS_BY_INTENT[draft.intent] ?? []), ...uncovered].slice(0, SUGGESTION_COUNT);
}
