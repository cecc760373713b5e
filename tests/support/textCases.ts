/** Texts on which a form's schema and firestore.rules must agree, for a field of maxLength. */
export function createTextCases(maxLength) {
  const repeatedTexts = { 'Latin letters': 'a', 'Japanese characters': '練', emoji: '🔥' };
  return [
    ...Object.entries(repeatedTexts).flatMap(([name, character]) => [
      { name: `${maxLength} ${name}`, text: character.repeat(maxLength), isValid: true },
      { name: `${maxLength + 1} ${name}`, text: character.repeat(maxLength + 1), isValid: false },
    ]),
    { name: 'one emoji', text: '🔥', isValid: true },
    { name: 'several lines', text: 'Squats\n\nLunges', isValid: true },
    { name: 'no characters', text: '', isValid: false },
    { name: 'spaces, tabs and line breaks', text: ' \t\r\n\v\f', isValid: false },
    { name: 'ideographic spaces', text: '\u3000\u3000', isValid: false },
    { name: 'other Unicode white space', text: '\u00a0\u2003\u2028\ufeff', isValid: false },
  ];
}
