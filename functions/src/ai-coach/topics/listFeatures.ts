import { countBy, uniq, windowed } from 'es-toolkit';
import { compilePhrases } from '../language/phrasePattern';
import { listContentStems, listStems } from '../language/searchTerms';
import { ARTICLES } from '../knowledge/articles';
import { findArticleByKeyPhrase } from '../retrieval/searchArticles';
import { PRACTICE_EXAMPLES } from './examples/practice';
import { listWordClasses } from './wordClasses';

const REQUEST_PATTERN = compilePhrases(`
  ^(what|why|how|when|where|which|who|is|are|am|was|were|do|does|did|can|could|should|would|will|any|give|tell|show|make|help|explain|write)
  (how|what) (do|can|should|to), any (tips|drills|advice)
`);
const FIRST_PERSON_PATTERN = compilePhrases('i, im, ive, id, ill, my, me');
const OBJECT_PATTERN = compilePhrases(
  '(?<!(give|tell|show|help|make|build|teach|for|let) )(me|us)',
);

// A word from a single example stays unfamiliar, so that training sees unfamiliar practice words too.
const exampleCountsByStem = countBy(listContentStems(PRACTICE_EXAMPLES), (stem) => stem);
const FAMILIAR_STEMS = new Set([
  ...ARTICLES.flatMap(({ keyPhrases, text, detail }) =>
    listContentStems(`${keyPhrases} ${text} ${detail}`),
  ),
  ...Object.entries(exampleCountsByStem).flatMap(([stem, count]) => (count > 1 ? stem : [])),
]);

/** The word classes in the text, and the form of its sentence. */
export function listTraits(normalizedText: string): string[] {
  const isFamiliar = listContentStems(normalizedText).every((stem) => FAMILIAR_STEMS.has(stem));
  return [
    ...listWordClasses(normalizedText),
    REQUEST_PATTERN.test(normalizedText) ? 'request' : 'statement',
    FIRST_PERSON_PATTERN.test(normalizedText) ? 'personal' : 'impersonal',
    ...(OBJECT_PATTERN.test(normalizedText) ? ['done_to_user'] : []),
    ...(findArticleByKeyPhrase(normalizedText) ? ['key_phrase'] : []),
    isFamiliar ? 'familiar' : 'unfamiliar',
  ];
}

/** Words, word pairs, traits and trait pairs. */
export function listFeatures(
  normalizedText: string,
  traits: string[] = listTraits(normalizedText),
): string[] {
  const stems = listStems(normalizedText);
  return uniq([
    ...stems,
    ...windowed(stems, 2).map((pair) => pair.join(' ')),
    // Pairing a trait with itself gives the trait's own feature.
    ...traits.flatMap((trait, index) => traits.slice(index).map((other) => `${trait}+${other}`)),
  ]);
}
