import type { CoachAnswer, CoachRequest, CoachTurn } from '../coachModel';
import { normalizeText } from '../language/normalizeText';
import { compilePhrases } from '../language/phrasePattern';
import { findSafetyConcern } from './findSafetyConcern';
import { REFERRALS } from './referrals';
import type { SafetyConcern } from './safetyRule';

/** Replies that argue with a referral or continue its subject without naming it again. */
const CONTINUATION_PATTERN = compilePhrases(`
  ^(but|why|no|nah|how come|what if|are you sure|do i (really )?have to|who|what (do|should) i (do|say)$)
  still, anyway*, (that|so|too) (bad|serious), (its|im) (fine|nothing|ok), (just|only) (a little|a bit|when|joking|kidding)
  tell(?! me), telling, told, believe me, scared, afraid, worse, how long, another, (for|with|about) (it|that), (can|should) i (play|practice|train|keep)
`);
const DRILL_REQUEST_PATTERN = compilePhrases('drills?, exercises?, stretch*');
const CORRECTION_PATTERN = compilePhrases(
  'i (just )?meant?, technique, form, angle, scores?, reps?',
);
const MAX_SHORT_REPLY_LENGTH = 25;
const CONCERNS_WITHOUT_DRILLS: SafetyConcern[] = ['emergency', 'head', 'injury'];

function isSafetyConcern(intent: string): intent is SafetyConcern {
  return Object.hasOwn(REFERRALS, intent);
}

function findContinuedConcern(question: string, history: CoachTurn[]): SafetyConcern | null {
  const previousIntent = history.at(-1)?.subject?.intent;
  if (previousIntent === undefined || !isSafetyConcern(previousIntent)) return null;
  const text = normalizeText(question);
  const isContinued =
    (CONTINUATION_PATTERN.test(text) && !CORRECTION_PATTERN.test(text)) ||
    (DRILL_REQUEST_PATTERN.test(text) && CONCERNS_WITHOUT_DRILLS.includes(previousIntent));
  return isContinued ? previousIntent : null;
}

function selectConcern(question: string, history: CoachTurn[]): SafetyConcern | null {
  const concern = findSafetyConcern(question);
  // The history says more about a short reply than the classifier's guess does.
  const isGuess = concern?.startsWith('possible_') && question.length <= MAX_SHORT_REPLY_LENGTH;
  if (concern !== null && !isGuess) return concern;
  return findContinuedConcern(question, history) ?? concern;
}

/** Returns the fixed reply to a question about injury or wellbeing, or null for any other. */
export function findReferral({ question, history }: CoachRequest): CoachAnswer | null {
  const concern = selectConcern(question, history);
  if (concern === null) return null;
  const { topic, paragraphs } = REFERRALS[concern];
  return {
    topic,
    body: paragraphs.join('\n\n'),
    moments: [],
    suggested_questions: [],
    subject: { intent: concern, checkpoint_id: null, article_id: null },
  };
}
