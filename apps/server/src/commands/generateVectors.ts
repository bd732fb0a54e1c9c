import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { groupTextsByVectorFile, loadSearchContent } from '@legal-rights/legislation/search';
import { generateVectors } from '@legal-rights/legislation/vectors';
import { createWorkerTextEmbedder } from '../adapters/embedding/workerTextEmbedder.ts';
import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import { readEnvironment } from '../configuration/readEnvironment.ts';
import { legislationConfigurationSchema } from '../features/legislation/configuration.ts';

const PROGRESS_INTERVAL = 1600;

const { values } = parseArgs({ options: { refit: { type: 'boolean', default: false } } });
const { EMBEDDING_MODEL_DIRECTORY } = parseConfiguration(legislationConfigurationSchema, readEnvironment());
const embedder = createWorkerTextEmbedder(EMBEDDING_MODEL_DIRECTORY, Math.ceil(availableParallelism() / 2));
await generateVectors(groupTextsByVectorFile(await loadSearchContent()), embedder, {
  refit: values.refit,
  onProgress(embeddedCount, textCount) {
    if (embeddedCount % PROGRESS_INTERVAL === 0 || embeddedCount === textCount)
      console.log(`Embedded ${embeddedCount} of ${textCount} texts`);
  },
});
await embedder.close();
console.log('The vectors are up to date.');
