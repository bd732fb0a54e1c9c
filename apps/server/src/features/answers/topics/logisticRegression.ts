const ROUND_COUNT = 40_000;
const INITIAL_LEARNING_RATE = 0.5;
/** A prime stride visits a group's examples in a mixed but reproducible order. */
const STRIDE = 104_729;

export interface FeatureVector {
  indexes: readonly number[];
  values: ArrayLike<number>;
}

/** A group has the influence of its `weight`, whatever its size. */
export interface ExampleGroup {
  label: 0 | 1;
  weight: number;
  examples: readonly FeatureVector[];
}

export interface LinearModel {
  bias: number;
  weights: number[];
}

export function computeLogit({ bias, weights }: LinearModel, { indexes, values }: FeatureVector): number {
  return indexes.reduce((sum, index, position) => sum + weights[index]! * values[position]!, bias);
}

/** Stochastic gradient descent with an L2 penalty of `regularization`. */
export function trainLogisticRegression(
  groups: readonly ExampleGroup[],
  featureCount: number,
  regularization: number,
): LinearModel {
  const model = { bias: 0, weights: new Array<number>(featureCount).fill(0) };
  for (let round = 0; round < ROUND_COUNT; round++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - round / ROUND_COUNT);
    for (const { label, weight, examples } of groups) {
      const example = examples[(round * STRIDE) % examples.length]!;
      const step = learningRate * weight * (label - 1 / (1 + Math.exp(-computeLogit(model, example))));
      example.indexes.forEach(
        (index, position) => (model.weights[index]! += step * example.values[position]!),
      );
      model.bias += step;
    }
    for (let index = 0; index < featureCount; index++)
      model.weights[index]! *= 1 - learningRate * regularization;
  }
  return model;
}
