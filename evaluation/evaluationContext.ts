import type { ParsedAct } from '@legal-rights/legislation/provisions';
import {
  createLegislationIndex,
  loadSearchContent,
  type LegislationIndex,
  type SearchContent,
} from '@legal-rights/legislation/search';
import { createLegislationSource, readActs } from '@legal-rights/legislation/sources';
import { string } from 'yup';
import {
  createWorkerTextEmbedder,
  type LoadableTextEmbedder,
} from '../apps/server/src/adapters/embedding/workerTextEmbedder.ts';
import { parseConfiguration, type Environment } from '../apps/server/src/configuration/parseConfiguration.ts';
import { readEnvironment } from '../apps/server/src/configuration/readEnvironment.ts';
import { legislationConfigurationSchema } from '../apps/server/src/features/legislation/configuration.ts';

const configurationSchema = legislationConfigurationSchema.shape({
  EVALUATION_DIRECTORY: string().required(),
});

export interface EvaluationContext {
  environment: Environment;
  evaluationDirectory: string;
  acts: ParsedAct[];
  content: SearchContent;
  /** The caller closes it. */
  embedder: LoadableTextEmbedder;
  index: LegislationIndex;
}

/** Builds the server's index, with the real embedding model and without a database. */
export async function createEvaluationContext(): Promise<EvaluationContext> {
  const environment = readEnvironment();
  const configuration = parseConfiguration(configurationSchema, environment);
  const embedder = createWorkerTextEmbedder(
    configuration.EMBEDDING_MODEL_DIRECTORY,
    configuration.EMBEDDING_THREAD_COUNT,
  );
  const [acts, content] = await Promise.all([
    readActs(createLegislationSource(configuration.LEGISLATION_SOURCE)),
    loadSearchContent(),
    embedder.loadModel(),
  ]);
  const index = await createLegislationIndex(acts, content, embedder);
  return {
    environment,
    evaluationDirectory: configuration.EVALUATION_DIRECTORY,
    acts,
    content,
    embedder,
    index,
  };
}
