import { coachTopicSchema, type CoachTopic } from '@clubform/domain/documents/coachChat';
import { estimateIntent } from '../intents/estimateIntent';
import { INTENT_CLASSES } from '../intents/intentClasses';
import { normalizeText } from '../language/normalizeText';
import { splitList } from '../language/phrasePattern';
import { trainClassifier } from '../language/softmaxClassifier';
import { replaceIdioms } from '../safety/idioms';
import { INJURY_EXAMPLES } from './examples/injury';
import { OFF_TOPIC_EXAMPLES } from './examples/offTopic';
import { PRACTICE_EXAMPLES } from './examples/practice';
import { WELLBEING_EXAMPLES } from './examples/wellbeing';
import { listFeatures, listTraits } from './listFeatures';

/** Model-written and model-labelled. */
const EXAMPLES: Record<CoachTopic, string[]> = {
  practice: [
    ...splitList(PRACTICE_EXAMPLES),
    ...INTENT_CLASSES.flatMap(({ examples }) => examples),
  ],
  injury: splitList(INJURY_EXAMPLES),
  wellbeing: splitList(WELLBEING_EXAMPLES),
  off_topic: splitList(OFF_TOPIC_EXAMPLES),
};
const TRAINING_OPTIONS = { epochCount: 20, learningRate: 0.05, weightDecay: 0.01 };
/** Practice has most of the examples, which would otherwise make every other topic unlikely. */
const PRACTICE_EXAMPLE_WEIGHT = 0.4;
/** The intent classifier's weight in the estimate. */
const INTENT_SHARE = 0.3;

const classify = trainClassifier(
  coachTopicSchema.options,
  coachTopicSchema.options.flatMap((label) =>
    EXAMPLES[label].map((text) => ({
      label,
      weight: label === 'practice' ? PRACTICE_EXAMPLE_WEIGHT : 1,
      features: listFeatures(replaceIdioms(normalizeText(text))),
    })),
  ),
  TRAINING_OPTIONS,
);

export interface TopicEstimate {
  probabilities: Record<CoachTopic, number>;
  traits: string[];
}

export function estimateTopic(normalizedText: string): TopicEstimate {
  const text = replaceIdioms(normalizedText);
  const traits = listTraits(text);
  const getOwnProbability = classify(listFeatures(text, traits));
  const { getTopicProbability } = estimateIntent(text);
  // The two classifiers make different errors, so their weighted mean is more accurate than either.
  const getProbability = (topic: CoachTopic): number =>
    (1 - INTENT_SHARE) * getOwnProbability(topic) + INTENT_SHARE * getTopicProbability(topic);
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
