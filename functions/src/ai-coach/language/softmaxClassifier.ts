import { sortBy } from 'es-toolkit';

export interface Example<Label> {
  features: string[];
  label: Label;
  /** Scales the example's gradient. The default is 1. */
  weight?: number;
}

export interface TrainingOptions {
  epochCount: number;
  /** Falls linearly from this value toward 0. */
  learningRate: number;
  weightDecay: number;
}

/** Returns a function that gives each label's probability for an input with these features. */
export type Classifier<Label> = (features: string[]) => (label: Label) => number;

/** Multiples of the golden ratio, modulo 1, give an even and repeatable shuffle. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function shuffleRepeatably<Item>(items: Item[]): Item[] {
  const keyedItems = items.map((item, index) => ({ item, key: (index * GOLDEN_RATIO) % 1 }));
  return sortBy(keyedItems, ['key']).map(({ item }) => item);
}

/** Sets target to targetScale × target + addendScale × addend. Training spends its time here. */
function addScaled(
  target: Float64Array,
  targetScale: number,
  addend: Float64Array,
  addendScale: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = targetScale * (target[index] ?? 0) + addendScale * (addend[index] ?? 0);
  }
}

/** Each of featureWeights holds one feature's weight for every label. */
function computeProbabilities(featureWeights: Float64Array[], labelCount: number): Float64Array {
  const values = new Float64Array(labelCount);
  for (const weights of featureWeights) addScaled(values, 1, weights, 1);
  let total = 0;
  for (let index = 0; index < labelCount; index++) {
    const exponential = Math.exp(values[index] ?? 0);
    values[index] = exponential;
    total += exponential;
  }
  addScaled(values, 1 / total, values, 0);
  return values;
}

/** Trains multinomial logistic regression on binary features by stochastic gradient descent. */
export function trainClassifier<Label>(
  labels: Label[],
  examples: Example<Label>[],
  { epochCount, learningRate, weightDecay }: TrainingOptions,
): Classifier<Label> {
  const weightsByFeature = new Map<string, Float64Array>();
  const rows = shuffleRepeatably(examples).map(({ features, label, weight = 1 }) => ({
    exampleWeight: weight,
    labelIndex: labels.indexOf(label),
    featureWeights: features.map((feature) => {
      const weights = weightsByFeature.get(feature) ?? new Float64Array(labels.length);
      weightsByFeature.set(feature, weights);
      return weights;
    }),
  }));

  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const { labelIndex, exampleWeight, featureWeights } of rows) {
      const stepSize = exampleWeight * learningRate * (1 - epoch / epochCount);
      const gradient = computeProbabilities(featureWeights, labels.length);
      gradient[labelIndex] = (gradient[labelIndex] ?? 0) - 1;
      for (const weights of featureWeights) {
        addScaled(weights, 1 - stepSize * weightDecay, gradient, -stepSize);
      }
    }
  }

  return (features) => {
    const knownWeights = features.flatMap((feature) => weightsByFeature.get(feature) ?? []);
    const probabilities = computeProbabilities(knownWeights, labels.length);
    return (label) => probabilities[labels.indexOf(label)] ?? 0;
  };
}
