import { TOPIC_CLASSIFIERS } from '@legal-rights/content/topics';
import { computeLogit } from './logisticRegression.ts';
import { createStemFeatures } from './topicFeatures.ts';

/** Log-odds: a positive value means more likely than not. */
export interface TopicLogits {
  /** The text is not a legal request. */
  offTopic: number;
  /** Given a legal request: its governing act is outside the catalog. */
  uncovered: number;
}

const stemIndexes = new Map(TOPIC_CLASSIFIERS.stems.split(' ').map((stem, index) => [stem, index]));

/** Averages a model of the words and a model of the embedding. Without `vector`, the words decide. */
export function classifyTopic(text: string, vector?: Float32Array): TopicLogits {
  const stemFeatures = createStemFeatures(text, stemIndexes);
  function computeMeanLogit({ lexical, semantic }: typeof TOPIC_CLASSIFIERS.offTopic): number {
    const lexicalLogit = computeLogit(lexical, stemFeatures);
    return vector
      ? (lexicalLogit + computeLogit(semantic, { indexes: [...vector.keys()], values: vector })) / 2
      : lexicalLogit;
  }
  return {
    offTopic: computeMeanLogit(TOPIC_CLASSIFIERS.offTopic),
    uncovered: computeMeanLogit(TOPIC_CLASSIFIERS.uncovered),
  };
}
