import type { CoachTopic } from '@clubform/domain/documents/coachChat';
import { maxBy, sumBy, uniq, windowed } from 'es-toolkit';
import { normalizeText } from '../language/normalizeText';
import { splitList } from '../language/phrasePattern';
import { listContentStems, listStems } from '../language/searchTerms';
import { trainClassifier } from '../language/softmaxClassifier';
import { getArticle } from '../retrieval/searchArticles';
import { INJURY_EXAMPLES } from '../topics/examples/injury';
import { OFF_TOPIC_EXAMPLES } from '../topics/examples/offTopic';
import { WELLBEING_EXAMPLES } from '../topics/examples/wellbeing';
import { listWordClasses } from '../topics/wordClasses';
import { INTENT_CLASSES, type IntentClass } from './intentClasses';

const TRAINING_OPTIONS = { epochCount: 12, learningRate: 0.3, weightDecay: 0.002 };

/** The topics that the built-in coach has no answer for compete with its answers as classes. */
const OTHER_TOPIC_CLASSES: IntentClass[] = Object.entries({
  injury: INJURY_EXAMPLES,
  wellbeing: WELLBEING_EXAMPLES,
  off_topic: OFF_TOPIC_EXAMPLES,
}).map(([subject, examples]) => ({ subject, standardText: null, examples: splitList(examples) }));
const ALL_CLASSES = [...INTENT_CLASSES, ...OTHER_TOPIC_CLASSES];

/** Words, word pairs and word classes. Content words count twice; numbers of one length are alike. */
function listFeatures(normalizedText: string): string[] {
  const stems = listStems(normalizedText.replace(/\d/g, '0'));
  return uniq([
    ...stems,
    ...windowed(stems, 2).map((pair) => pair.join(' ')),
    ...listContentStems(normalizedText).map((stem) => `content:${stem}`),
    ...listWordClasses(normalizedText).map((name) => `class:${name}`),
  ]);
}

function listTrainingTexts({ subject, standardText, examples }: IntentClass): string[] {
  return [...examples, ...splitList(standardText ?? getArticle(subject)?.keyPhrases ?? '')];
}

const classify = trainClassifier(
  ALL_CLASSES,
  ALL_CLASSES.flatMap((label) =>
    listTrainingTexts(label).map((text) => ({
      label,
      features: listFeatures(normalizeText(text)),
    })),
  ),
  TRAINING_OPTIONS,
);

export interface IntentEstimate {
  /** The likeliest of INTENT_CLASSES. */
  likeliestClass: IntentClass;
  /** The probability of subject, given that the text is about practice. */
  getSubjectProbability(subject: string): number;
  getTopicProbability(topic: CoachTopic): number;
}

export function estimateIntent(normalizedText: string): IntentEstimate {
  const getProbability = classify(listFeatures(normalizedText));
  const likeliestClass = maxBy(INTENT_CLASSES, getProbability);
  if (!likeliestClass) throw new Error('INTENT_CLASSES is empty: expected at least one class');
  const practiceProbability = sumBy(INTENT_CLASSES, getProbability);
  const sumSubject = (subject: string): number =>
    sumBy(ALL_CLASSES, (label) => (label.subject === subject ? getProbability(label) : 0));
  return {
    likeliestClass,
    getSubjectProbability: (subject) => sumSubject(subject) / practiceProbability,
    getTopicProbability: (topic) =>
      topic === 'practice' ? practiceProbability : sumSubject(topic),
  };
}
