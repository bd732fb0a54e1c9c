import { readFile, writeFile } from 'node:fs/promises';
import { loadAnnotationFiles } from '@legal-rights/content/annotations';
import { getVectorKey, loadAnnotationVectors } from '@legal-rights/content/vectors';
import type { TextEmbedder } from '@legal-rights/legislation/search';
import { createWorkerTextEmbedder } from '../adapters/embedding/workerTextEmbedder.ts';
import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import { readEnvironment } from '../configuration/readEnvironment.ts';
import {
  trainTopicClassifiers,
  type TrainingText,
} from '../features/answers/outcomes/trainTopicClassifiers.ts';
import { legislationConfigurationSchema } from '../features/legislation/configuration.ts';

const TOPIC_DIRECTORY = new URL('../../../../packages/content/data/topics/', import.meta.url);
const BATCH_SIZE = 32;
/** Every this many annotation questions, one is embedded again as a full sentence. */
const RESTYLED_QUESTION_INTERVAL = 17;

function formatAsSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).replace(/\??$/, '?');
}

/** Every class gets both styles, or the classifier would learn letter case and punctuation. */
function addTerseVariants(texts: readonly string[]): string[] {
  return texts.flatMap((text) => [text, text.toLowerCase().replace(/[?!.]/g, '')]);
}

async function embedExamples(embedder: TextEmbedder, texts: readonly string[]): Promise<TrainingText[]> {
  const sortedTexts = texts.toSorted((left, right) => left.length - right.length);
  const vectors: Float32Array[] = [];
  while (vectors.length < texts.length)
    vectors.push(
      ...(await embedder.embedTexts(sortedTexts.slice(vectors.length, vectors.length + BATCH_SIZE))),
    );
  return sortedTexts.map((text, index) => ({ text, vector: vectors[index]! }));
}

async function loadAnnotationQuestions(): Promise<TrainingText[]> {
  const vectors = await loadAnnotationVectors();
  const questions = (await loadAnnotationFiles()).flatMap(({ annotations }) =>
    annotations.flatMap((annotation) => annotation.questions),
  );
  return questions.flatMap((text) => {
    const vector = vectors.get(getVectorKey(text));
    if (!vector) return [];
    const length = Math.hypot(...vector);
    return [{ text, vector: new Float32Array(vector).map((component) => component / length) }];
  });
}

const examples = JSON.parse(await readFile(new URL('examples.json', TOPIC_DIRECTORY), 'utf8')) as Record<
  'offTopic' | 'uncovered' | 'covered',
  string[]
>;
const annotated = await loadAnnotationQuestions();
const restyledQuestions = annotated
  .filter((_question, index) => index % RESTYLED_QUESTION_INTERVAL === 0)
  .map(({ text }) => formatAsSentence(text));
const embedder = createWorkerTextEmbedder(
  parseConfiguration(legislationConfigurationSchema, readEnvironment()).EMBEDDING_MODEL_DIRECTORY,
);
const classifiers = trainTopicClassifiers({
  annotated,
  offTopic: await embedExamples(embedder, addTerseVariants(examples.offTopic)),
  uncovered: await embedExamples(embedder, addTerseVariants(examples.uncovered)),
  covered: await embedExamples(embedder, [...addTerseVariants(examples.covered), ...restyledQuestions]),
});
await embedder.close();
await writeFile(
  new URL('classifiers.json', TOPIC_DIRECTORY),
  JSON.stringify(
    { trainingKey: getVectorKey(JSON.stringify(examples)), ...classifiers },
    (_key, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(2)) : value),
  ),
);
console.log(
  `Trained on ${Object.values(examples).flat().length} examples and ${annotated.length} annotation questions`,
);
