/** Keeps an amount such as "2 × 8" on one line. */
export function preventAmountWrap(text: string): string {
  return text.replaceAll(' × ', '\u00A0×\u00A0');
}
