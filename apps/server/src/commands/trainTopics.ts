import { writeFile } from 'node:fs/promises';
import { createWorkerTextEmbedder } from '../adapters/embedding/workerTextEmbedder.ts';
import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import { readEnvironment } from '../configuration/readEnvironment.ts';
import { loadTrainingSets, TOPIC_DIRECTORY } from '../features/answers/topics/loadTrainingSets.ts';
import { trainTopicClassifiers } from '../features/answers/topics/trainTopicClassifiers.ts';
import { legislationConfigurationSchema } from '../features/legislation/configuration.ts';

const embedder = createWorkerTextEmbedder(
  parseConfiguration(legislationConfigurationSchema, readEnvironment()).EMBEDDING_MODEL_DIRECTORY,
);
const trainingSets = await loadTrainingSets(embedder);
await embedder.close();
await writeFile(
  new URL('classifiers.json', TOPIC_DIRECTORY),
  JSON.stringify(trainTopicClassifiers(trainingSets), (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(2)) : value,
  ),
);
console.log(`Trained the topic classifiers on ${Object.values(trainingSets).flat().length} texts`);
