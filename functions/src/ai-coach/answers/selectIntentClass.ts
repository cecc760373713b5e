import { estimateIntent } from '../intents/estimateIntent';
import type { IntentClass } from '../intents/intentClasses';
import type { Draft } from './draft';

/** Below this, asking what the user means is better than a guess. */
const MIN_PROBABILITY = 0.2;
const MIN_OVERRIDE_PROBABILITY = 0.5;
/** How many times likelier than the keywords' subject the classifier's must be, to replace it. */
const MIN_OVERRIDE_RATIO = 8;

function getSubject({ intent, articleId }: Draft): string {
  return articleId ?? (intent === 'not_measured' ? 'checkpoint' : intent);
}

/** Returns the class to answer in place of keywordDraft, or null to keep keywordDraft. */
export function selectIntentClass(
  normalizedText: string,
  keywordDraft: Draft | null,
): IntentClass | null {
  // Any answer from the clip would pass its measurements off as those of the other movement.
  if (keywordDraft?.intent === 'other_movement') return null;
  const { likeliestClass, getSubjectProbability } = estimateIntent(normalizedText);
  const minProbability = keywordDraft
    ? Math.max(
        MIN_OVERRIDE_PROBABILITY,
        MIN_OVERRIDE_RATIO * getSubjectProbability(getSubject(keywordDraft)),
      )
    : MIN_PROBABILITY;
  return getSubjectProbability(likeliestClass.subject) >= minProbability ? likeliestClass : null;
}
