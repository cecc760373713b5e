import { maxBy, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { splitList } from '../language/phrasePattern';
import { getFuzziness, listContentStems, listStems } from '../language/searchTerms';
import type { Article } from '../knowledge/article';
import { ARTICLES } from '../knowledge/articles';

export interface ArticleMatch {
  article: Article;
  /** The length of the key phrase that matched. More words are stronger evidence. */
  wordCount: number;
}

/** How many other words may lie among the words of a key phrase. */
const MAX_GAP_WORD_COUNT = 3;
const MIN_FULL_TEXT_STEM_COUNT = 2;

const KEY_PHRASES = ARTICLES.flatMap((article) =>
  splitList(article.keyPhrases).map((phrase) => ({
    article,
    phrase,
    wordCount: listStems(phrase).length,
  })),
);

const searchOptions = { fuzzy: getFuzziness };
const phraseIndex = new MiniSearch({ fields: ['phrase'], tokenize: listStems, searchOptions });
phraseIndex.addAll(KEY_PHRASES.map(({ phrase }, id) => ({ id, phrase })));

const fullTextIndex = new MiniSearch({
  fields: ['keyPhrases', 'text', 'detail'],
  tokenize: listContentStems,
  searchOptions: { ...searchOptions, boost: { keyPhrases: 3 } },
});
fullTextIndex.addAll(ARTICLES);

function areStemsClose(matchedStems: string[], questionStems: string[]): boolean {
  const windowLength = matchedStems.length + MAX_GAP_WORD_COUNT;
  return questionStems.some((_, start) => {
    const window = questionStems.slice(start, start + windowLength);
    return matchedStems.every((stem) => window.includes(stem));
  });
}

/** Returns the article with the longest key phrase whose words lie close together in the text. */
export function findArticleByKeyPhrase(normalizedText: string): ArticleMatch | null {
  const questionStems = listStems(normalizedText);
  const matches = phraseIndex
    .search(uniq(normalizedText.split(' ')).join(' '))
    .flatMap(({ id, terms, queryTerms }) => {
      const keyPhrase = KEY_PHRASES[id];
      const isComplete = keyPhrase && terms.length === keyPhrase.wordCount;
      return isComplete && areStemsClose(queryTerms, questionStems)
        ? { article: keyPhrase.article, wordCount: terms.length }
        : [];
    });
  const subjectMatches = matches.filter(({ article }) => !article.isAboutSetting);
  return (
    maxBy(subjectMatches.length > 0 ? subjectMatches : matches, ({ wordCount }) => wordCount) ??
    null
  );
}

export function getArticle(articleId: string | null): Article | null {
  return ARTICLES.find(({ id }) => id === articleId) ?? null;
}

/** Returns the best full-text match, provided that it covers most of the text's content words. */
export function findArticleByFullText(normalizedText: string): Article | null {
  const [best] = fullTextIndex.search(normalizedText, {
    filter: ({ match }) => Object.values(match).flat().includes('keyPhrases'),
  });
  const minStemCount = Math.max(
    MIN_FULL_TEXT_STEM_COUNT,
    listContentStems(normalizedText).length / 2,
  );
  return best && best.queryTerms.length >= minStemCount ? getArticle(best.id) : null;
}
