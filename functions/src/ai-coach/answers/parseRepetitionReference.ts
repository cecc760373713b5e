import { uniq } from 'es-toolkit';

const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const NOUN =
  '(?:rep|squat|lunge|push up|jump|shot|swing|throw|pitch|kick|serve|hit|spike|step|attempt|try)';
const CARDINAL = `(?:\\d+|${CARDINALS.join('|')})`;
const ORDINAL = `(?:\\d+(?:st|nd|rd|th)|${ORDINALS.join('|')}|last|final)`;
const SEPARATOR = '(?: (?:and|vs|or|to|with|than))';

const REFERENCE_PATTERNS = [
  new RegExp(
    `\\b(?:reps|${NOUN}) ?(?:number )?(${CARDINAL})(?:${SEPARATOR} (${CARDINAL}))?\\b(?![:.]| (?:times|days|minutes|reps|sets|more))`,
    'g',
  ),
  new RegExp(
    `\\b(?:(${ORDINAL})${SEPARATOR} (?:the |my )?)?(${ORDINAL}) (?:reps|one|${NOUN})\\b`,
    'g',
  ),
];
const CLOCK_TIME_PATTERN = /\b(\d{1,2}):([0-5]\d)\b/;
const SECONDS_PATTERN =
  /\b(?:at|around|near) (?:about |the |like )?(\d+(?:\.\d+)?) ?(?:s|seconds?)\b|\b(\d+(?:\.\d+)?) seconds? (?:in|mark)\b|\b(?:at|around) second (\d+)\b/;

function parseNumber(word: string, repetitionCount: number): number {
  if (word === 'last' || word === 'final') return repetitionCount;
  const wordIndex = Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word));
  return wordIndex >= 0 ? wordIndex + 1 : Number.parseInt(word, 10);
}

/** Returns the 1-based repetition numbers that the text names. They may exceed repetitionCount. */
export function parseRepetitionNumbers(normalizedText: string, repetitionCount: number): number[] {
  const words = REFERENCE_PATTERNS.flatMap((pattern) =>
    [...normalizedText.matchAll(pattern)].flatMap((match) => match.slice(1).filter(Boolean)),
  );
  return uniq(words.map((word) => parseNumber(word, repetitionCount)));
}

export function parseTimeSec(normalizedText: string): number | null {
  const clockTime = CLOCK_TIME_PATTERN.exec(normalizedText);
  if (clockTime) return Number(clockTime[1]) * 60 + Number(clockTime[2]);
  const seconds = SECONDS_PATTERN.exec(normalizedText)?.slice(1).find(Boolean);
  return seconds === undefined ? null : Number(seconds);
}
