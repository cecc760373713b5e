import { sum, sumBy } from 'es-toolkit';

export interface Example<Label extends string> {
  features: string[];
  label: Label;
}

/** Returns a function that gives each label's probability for an input with these features. */
export type Classifier<Label extends string> = (features: string[]) => (label: Label) => number;

const EPOCH_COUNT = 20;
const INITIAL_LEARNING_RATE = 0.05;
const WEIGHT_DECAY = 0.01;

interface Weight {
  value: number;
}

function computeProbabilities(weightsByLabel: Weight[][]): number[] {
  const exponentials = weightsByLabel.map((weights) =>
    Math.exp(sumBy(weights, ({ value }) => value)),
  );
  const total = sum(exponentials);
  return exponentials.map((exponential) => exponential / total);
}

/**
 * Trains multinomial logistic regression on binary features by stochastic gradient descent.
 * It is deterministic, so examples must already alternate between labels.
 */
export function trainClassifier<Label extends string>(
  allLabels: Label[],
  examples: Example<Label>[],
): Classifier<Label> {
  const tables = allLabels.map(() => new Map<string, Weight>());
  const rows = examples.map(({ features, label }) => ({
    labelIndex: allLabels.indexOf(label),
    weightsByLabel: tables.map((table) =>
      features.map((feature) => {
        const weight = table.get(feature) ?? { value: 0 };
        table.set(feature, weight);
        return weight;
      }),
    ),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { labelIndex, weightsByLabel } of rows) {
      computeProbabilities(weightsByLabel).forEach((probability, index) => {
        const error = (index === labelIndex ? 1 : 0) - probability;
        for (const weight of weightsByLabel[index] ?? []) {
          weight.value += learningRate * (error - WEIGHT_DECAY * weight.value);
        }
      });
    }
  }

  return (features) => {
    const probabilities = computeProbabilities(
      tables.map((table) => features.flatMap((feature) => table.get(feature) ?? [])),
    );
    return (label) => probabilities[allLabels.indexOf(label)] ?? 0;
  };
}
