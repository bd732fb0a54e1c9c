import { EMBEDDING_MODEL } from '@legal-rights/content/vectors';
import { averageVectors, subtractVector } from '@legal-rights/legislation/vectors';
import type { TrainingSets, TrainingText } from './loadTrainingSets.ts';
import {
  computeLogit,
  trainLogisticRegression,
  type ExampleGroup,
  type FeatureVector,
  type LinearModel,
} from './logisticRegression.ts';
import { createStemFeatures, extractStems } from './topicFeatures.ts';

const LEXICAL_REGULARIZATION = 0.00001;
const SEMANTIC_REGULARIZATION = 0.0001;
/** Brings a centred embedding to about unit length. */
const EMBEDDING_SCALE = 2.5;
const MIN_STEM_COUNT = 2;

type Task = [setName: keyof TrainingSets, label: 0 | 1, weight: number][];
type Classifier = Record<'lexical' | 'semantic', LinearModel>;

const OFF_TOPIC_TASK: Task = [
  ['offTopic', 1, 1],
  ['annotated', 0, 0.3],
  ['terse', 0, 0.3],
  ['story', 0, 0.1],
  ['covered', 0, 0.3],
  ['uncovered', 0, 0.2],
];
const UNCOVERED_TASK: Task = [
  ['uncovered', 1, 1],
  ['annotated', 0, 0.5],
  ['covered', 0, 0.5],
];

export function trainTopicClassifiers(sets: TrainingSets): {
  stems: string;
  offTopic: Classifier;
  uncovered: Classifier;
} {
  const texts = Object.values(sets).flat();
  const stemGroups = Map.groupBy(
    texts.flatMap(({ text }) => [...extractStems(text)]),
    (stem) => stem,
  );
  const stems = [...stemGroups]
    .flatMap(([stem, { length }]) => (length >= MIN_STEM_COUNT ? [stem] : []))
    .sort();
  const stemIndexes = new Map(stems.map((stem, index) => [stem, index]));
  const indexes = Array.from({ length: EMBEDDING_MODEL.dimensionCount }, (_value, index) => index);
  const centre = averageVectors(texts.flatMap(({ vector }) => (vector ? [vector] : [])));

  function trainClassifier(task: Task): Classifier {
    const createGroups = (createFeatures: (text: TrainingText) => FeatureVector | []): ExampleGroup[] =>
      task.map(([setName, label, weight]) => ({
        label,
        weight,
        examples: sets[setName].flatMap(createFeatures),
      }));
    const lexicalGroups = createGroups(({ text }) => createStemFeatures(text, stemIndexes));
    const semanticGroups = createGroups(({ vector }) =>
      vector
        ? { indexes, values: subtractVector(vector, centre).map((value) => value * EMBEDDING_SCALE) }
        : [],
    );
    const centredModel = trainLogisticRegression(semanticGroups, indexes.length, SEMANTIC_REGULARIZATION);
    // The centre and scale move into the model, so that it applies to a raw embedding.
    const weights = centredModel.weights.map((weight) => weight * EMBEDDING_SCALE);
    return {
      lexical: trainLogisticRegression(lexicalGroups, stems.length, LEXICAL_REGULARIZATION),
      semantic: {
        bias: centredModel.bias - computeLogit({ bias: 0, weights }, { indexes, values: centre }),
        weights,
      },
    };
  }

  return {
    stems: stems.join(' '),
    offTopic: trainClassifier(OFF_TOPIC_TASK),
    uncovered: trainClassifier(UNCOVERED_TASK),
  };
}
