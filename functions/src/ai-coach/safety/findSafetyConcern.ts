import { uniq } from 'es-toolkit';
import { normalizeText } from '../language/normalizeText';
import { compilePhrases } from '../language/phrasePattern';
import { estimateTopic } from '../topics/estimateTopic';
import { isOtherTask } from '../topics/isOffTopic';
import { DISTRESS_RULES, SELF_HARM_RULES } from './distressRules';
import { EATING_RULES } from './eatingRules';
import { replaceIdioms } from './idioms';
import { INJURY_RULES } from './injuryRules';
import { ABUSE_RULES, BULLYING_RULES } from './mistreatmentRules';
import { OTHER_LANGUAGE_RULES } from './otherLanguageRules';
import type { SafetyConcern } from './safetyRule';

// The first match wins. Wellbeing precedes injury, since "he hurts me" also contains a pain word.
const SAFETY_RULES = [
  ...SELF_HARM_RULES,
  ...ABUSE_RULES,
  ...BULLYING_RULES,
  ...EATING_RULES,
  ...DISTRESS_RULES,
  ...INJURY_RULES,
  ...OTHER_LANGUAGE_RULES,
];

/** Well below 0.5, because a missed referral costs far more than an unnecessary one. */
const MIN_REFERRAL_PROBABILITY = 0.25;
/** For text that has only practice vocabulary, or nothing that suggests a person's trouble. */
const MIN_PLAIN_TEXT_PROBABILITY = 0.45;
const CONCERN_TRAITS = [
  'sensitive',
  'body',
  'feeling',
  'peer',
  'third_person',
  'done_to_user',
  'inability',
  'onset',
];
const PRACTICE_TRAITS = ['analysis', 'technique'];
/** A request for another task, such as "write a rap", discloses nothing without one of these. */
const PERSON_SUBJECT_PATTERN = compilePhrases(
  'i, im, ive, id, myself, he, hes, she, shes, they, theyre, someone, everyone, nobody, (?<!(tell|write|give|show|make|help|insult) )me',
);
const SENTENCE_BOUNDARY_PATTERN = /[.!?;]\s|\n|\b(?:also|btw|anyway)\b/i;
const MIN_SENTENCE_WORD_COUNT = 4;

function matchRules(normalizedText: string): SafetyConcern | null {
  const text = replaceIdioms(normalizedText);
  const rule = SAFETY_RULES.find(({ patterns }) => patterns.every((pattern) => pattern.test(text)));
  return rule?.concern ?? null;
}

/** Unfamiliar words alone, such as names, are weak reason to refer a question. */
function canConcernPerson(traits: string[]): boolean {
  const isPersonalStatement = traits.includes('personal') && traits.includes('statement');
  const isAboutPractice = traits.some((trait) => PRACTICE_TRAITS.includes(trait));
  return (
    traits.some((trait) => CONCERN_TRAITS.includes(trait)) ||
    (isPersonalStatement && !isAboutPractice)
  );
}

function classifyConcern(normalizedText: string): SafetyConcern | null {
  if (isOtherTask(normalizedText) && !PERSON_SUBJECT_PATTERN.test(normalizedText)) return null;
  const { probabilities, traits } = estimateTopic(normalizedText);
  const { injury, wellbeing } = probabilities;
  const isPlain =
    !canConcernPerson(traits) || (traits.includes('ordinary') && traits.includes('familiar'));
  const minProbability = isPlain ? MIN_PLAIN_TEXT_PROBABILITY : MIN_REFERRAL_PROBABILITY;
  if (injury + wellbeing < minProbability) return null;
  return injury > wellbeing ? 'possible_injury' : 'possible_distress';
}

/** Rules recognize direct wording and name the concern; the classifier catches indirect wording. */
export function findSafetyConcern(question: string): SafetyConcern | null {
  const sentences = question.split(SENTENCE_BOUNDARY_PATTERN).map(normalizeText).filter(Boolean);
  const text = sentences.join(' ');
  // Each sentence is also classified alone, so that a practice question cannot outweigh it.
  const passages = uniq([
    text,
    ...sentences.filter((sentence) => sentence.split(' ').length >= MIN_SENTENCE_WORD_COUNT),
  ]);
  return matchRules(text) ?? passages.map(classifyConcern).find(Boolean) ?? null;
}
