/** Splits a list whose entries are separated by commas or line breaks. */
export function splitList(list: string): string[] {
  return list
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
}

/** Returns a regular expression group for any entry of phraseList, for use inside another phrase. */
export function createGroup(phraseList: string): string {
  return `(?:${splitList(phraseList).join('|')})`;
}

/**
 * Compiles a list of phrases into a pattern that matches any of them as whole words of normalized
 * text. A phrase is a regular expression in which * is any word ending and ~ is up to four words.
 */
export function compilePhrases(phraseList: string, flags = ''): RegExp {
  const source = createGroup(phraseList)
    .replaceAll('*', '\\w*')
    .replaceAll(' ~ ', ' (?:\\S+ ){0,4}');
  return new RegExp(`\\b${source}\\b`, flags);
}
