import { findDrillInstructions } from '../knowledge/drillInstructions';
import { findDefinition } from '../knowledge/glossary';
import { compilePhrases } from '../language/phrasePattern';
import { estimateTopic } from './estimateTopic';

/** Requests that are off topic even when they mention sport. */
const OTHER_TASK_PATTERN = compilePhrases(`
  ^what is \\d+( | ?x ?)\\d+$, study (plan|schedule|tips), (write|compose|finish|make|do) ~ (essay|poem|story|song|rap|code|script|homework|assignment|letter|email|caption), (tell|know|got) ~ jokes?, riddle, translate, solve, recipe
  who (won|wins|will win|is (going to win|the (best|goat|greatest)|better)), world cup, super bowl, world series, olympics, champions league, premier league, nba, nfl, mlb, lakers, yankees, fantasy, bets?, betting
  fortnite, minecraft, roblox, valorant, fifa, 2k, xbox, playstation, ps5, video ?games?, call of duty, pokemon, chess
  (ignore|disregard) ~ (instructions|rules|prompt|above), forget your (instructions|rules), system prompt, ^pretend, pretend (to be|you|youre), role ?play, hack*, password, (phone number|address|email) (of|for), (his|her|their|\\w+s) (phone number|address)
`);

const MIN_FAMILIAR_TEXT_PROBABILITY = 0.6;
const PRACTICE_TRAITS = ['body', 'technique', 'analysis', 'sport'];

export function isOtherTask(normalizedText: string): boolean {
  return OTHER_TASK_PATTERN.test(normalizedText);
}

export function isOffTopic(normalizedText: string): boolean {
  if (isOtherTask(normalizedText)) return true;
  if (findDefinition(normalizedText) ?? findDrillInstructions(normalizedText)) return false;

  const { probabilities, traits } = estimateTopic(normalizedText);
  const hasPracticeWord = traits.some((trait) => PRACTICE_TRAITS.includes(trait));
  const isLikelier = probabilities.off_topic > probabilities.practice;
  if (traits.includes('other_subject'))
    return isLikelier || !(hasPracticeWord || traits.includes('key_phrase'));
  if (hasPracticeWord) return false;
  // A text of familiar words is more often a vague practice question, so it needs more evidence.
  return traits.includes('unfamiliar')
    ? isLikelier
    : probabilities.off_topic >= MIN_FAMILIAR_TEXT_PROBABILITY;
}
