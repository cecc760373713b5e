import { deburr } from 'es-toolkit';
import { correctSpelling } from './correctSpelling';
import { DIGIT_FORMS, STANDARD_FORMS, WORD_PAIR_FORMS } from './slang';

// A time such as 0:07 or a decimal, a word, or an emoji.
const TOKEN_PATTERN = /\d+[:.]\d+|[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu;
const WORD_PAIR_PATTERN = new RegExp(`\\b(?:${Object.keys(WORD_PAIR_FORMS).join('|')})\\b`, 'g');

function splitTokens(text: string): string[] {
  const plainText = deburr(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’‘`]/g, '');
  return plainText.match(TOKEN_PATTERN) ?? [];
}

/** Returns lower-case words without punctuation, with slang replaced and spelling corrected. */
export function normalizeText(text: string): string {
  const words = splitTokens(text)
    .map((token) => STANDARD_FORMS.get(token) ?? correctSpelling(token))
    .filter((word) => word !== '')
    .join(' ')
    .replace(WORD_PAIR_PATTERN, (pair) => WORD_PAIR_FORMS[pair] ?? pair);
  return DIGIT_FORMS.reduce((result, [pattern, word]) => result.replace(pattern, word), words);
}
