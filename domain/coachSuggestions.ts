interface Suggestion {
  /** The intent of the built-in coach's answer to it. */
  intent: string;
  text: string;
  /** Replaces text for a reader who is not the athlete. */
  observerText?: string;
  needsScore: boolean;
}

const SUGGESTIONS: Suggestion[] = [
  {
    intent: 'priority',
    text: 'What should I fix first?',
    observerText: 'What should they fix first?',
    needsScore: true,
  },
  {
    intent: 'progress',
    text: 'Am I improving?',
    observerText: 'Are they improving?',
    needsScore: true,
  },
  { intent: 'drill', text: 'Give me a drill', needsScore: true },
  { intent: 'strengths', text: 'What went well?', needsScore: true },
  { intent: 'score', text: 'Why this score?', needsScore: true },
  { intent: 'plan', text: 'Make a plan for this week', needsScore: true },
  { intent: 'filming', text: 'How should I film this?', needsScore: false },
  { intent: 'warm_up', text: 'Give me a warm-up', needsScore: false },
];

interface SuggestionOptions {
  hasScore: boolean;
  isOwnClip: boolean;
  /** The intents that the conversation has already answered. */
  coveredIntents?: string[];
}

export function listSuggestedQuestions({
  hasScore,
  isOwnClip,
  coveredIntents = [],
}: SuggestionOptions): string[] {
  return SUGGESTIONS.filter(
    ({ intent, needsScore }) => (hasScore || !needsScore) && !coveredIntents.includes(intent),
  ).map(({ text, observerText = text }) => (isOwnClip ? text : observerText));
}
