import { escapeRegExp } from 'es-toolkit';

const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const PHONE_NUMBER_PATTERN = /\+?\d(?:[\s()-]{0,2}\d){6,}/g;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function createNamePattern(namePart: string): RegExp {
  const escapedPart = escapeRegExp(namePart);
  return UNSPACED_SCRIPT_PATTERN.test(namePart)
    ? new RegExp(escapedPart, 'gu')
    : new RegExp(`(?<![\\p{sc=Latin}\\[])${escapedPart}(?!\\p{sc=Latin})`, 'giu');
}

/** Replaces email addresses, phone numbers and each word of each of names with a placeholder. */
export function redactText(text: string, names: string[]): string {
  return names
    .flatMap((name) => name.split(/[^\p{L}\p{M}]+/u))
    .filter((namePart) => namePart.length > 1 || UNSPACED_SCRIPT_PATTERN.test(namePart))
    .reduce(
      (redacted, namePart) => redacted.replace(createNamePattern(namePart), '[name]'),
      text.replace(EMAIL_PATTERN, '[email]').replace(PHONE_NUMBER_PATTERN, '[number]'),
    );
}
