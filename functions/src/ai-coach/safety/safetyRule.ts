import { compilePhrases } from '../language/phrasePattern';

type InjuryConcern = 'emergency' | 'head' | 'injury' | 'possible_injury';
type WellbeingConcern =
  'self_harm' | 'abuse' | 'bullying' | 'eating' | 'distress' | 'possible_distress';
export type SafetyConcern = InjuryConcern | WellbeingConcern;

export interface SafetyRule {
  concern: SafetyConcern;
  patterns: RegExp[];
}

/** The rule applies when the text contains a phrase from each of phraseLists. */
export function defineRule(concern: SafetyConcern, ...phraseLists: string[]): SafetyRule {
  return { concern, patterns: phraseLists.map((phraseList) => compilePhrases(phraseList)) };
}
