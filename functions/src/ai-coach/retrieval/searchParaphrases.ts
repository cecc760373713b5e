import { uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { PARAPHRASES } from '../knowledge/paraphrases';
import { splitList } from '../language/phrasePattern';
import { getFuzziness, listContentStems, listStems } from '../language/searchTerms';

/** The share of a paraphrase's words that the question must contain. */
const MIN_PARAPHRASE_COVERAGE = 0.75;
/** The share of the question's words that the paraphrase must contain. */
const MIN_QUESTION_COVERAGE = 0.4;

const ENTRIES = Object.entries(PARAPHRASES).flatMap(([standardQuestion, paraphraseList]) =>
  splitList(paraphraseList).map((paraphrase) => ({ standardQuestion, paraphrase })),
);

const index = new MiniSearch({
  fields: ['paraphrase'],
  tokenize: listStems,
  searchOptions: { fuzzy: getFuzziness },
});
index.addAll(ENTRIES.map(({ paraphrase }, id) => ({ id, paraphrase })));

function countStems(text: string): number {
  return uniq(listStems(text)).length;
}

/** Returns the standard question whose paraphrase is most like the text, if any is close. */
export function findStandardQuestion(normalizedText: string): string | null {
  const [best] = index.search(normalizedText);
  const entry = best && ENTRIES[best.id];
  if (!best || !entry) return null;
  const isClose =
    listContentStems(entry.paraphrase).every((stem) => best.terms.includes(stem)) &&
    best.terms.length >= MIN_PARAPHRASE_COVERAGE * countStems(entry.paraphrase) &&
    best.terms.length >= MIN_QUESTION_COVERAGE * countStems(normalizedText);
  return isClose ? entry.standardQuestion : null;
}
