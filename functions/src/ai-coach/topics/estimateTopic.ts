import { coachTopicSchema, type CoachTopic } from '@clubform/domain/documents/coachChat';
import { sortBy } from 'es-toolkit';
import { normalizeText } from '../language/normalizeText';
import { splitList } from '../language/phrasePattern';
import { replaceIdioms } from '../safety/idioms';
import { INJURY_EXAMPLES } from './examples/injury';
import { OFF_TOPIC_EXAMPLES } from './examples/offTopic';
import { PRACTICE_EXAMPLES } from './examples/practice';
import { WELLBEING_EXAMPLES } from './examples/wellbeing';
import { listFeatures, listTraits } from './listFeatures';
import { trainClassifier } from './softmaxClassifier';

/** Model-written and model-labelled. */
const EXAMPLES: Record<CoachTopic, string[]> = {
  practice: splitList(PRACTICE_EXAMPLES),
  injury: splitList(INJURY_EXAMPLES),
  wellbeing: splitList(WELLBEING_EXAMPLES),
  off_topic: splitList(OFF_TOPIC_EXAMPLES),
};
/** Multiples of the golden ratio, modulo 1, give an even and repeatable shuffle. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const examples = coachTopicSchema.options
  .flatMap((label) => EXAMPLES[label].map((text) => ({ label, text })))
  .map(({ label, text }, index) => ({
    label,
    features: listFeatures(replaceIdioms(normalizeText(text))),
    sortKey: (index * GOLDEN_RATIO) % 1,
  }));
const classify = trainClassifier(coachTopicSchema.options, sortBy(examples, ['sortKey']));

export interface TopicEstimate {
  probabilities: Record<CoachTopic, number>;
  traits: string[];
}

export function estimateTopic(normalizedText: string): TopicEstimate {
  const text = replaceIdioms(normalizedText);
  const traits = listTraits(text);
  const getProbability = classify(listFeatures(text, traits));
  return {
    probabilities: {
      practice: getProbability('practice'),
      injury: getProbability('injury'),
      wellbeing: getProbability('wellbeing'),
      off_topic: getProbability('off_topic'),
    },
    traits,
  };
}
