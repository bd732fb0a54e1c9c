import { setTimeout as sleep } from 'node:timers/promises';
import { loadSearchContent } from '@legal-rights/legislation/search';
import { createLegislationSource } from '@legal-rights/legislation/sources';
import { createWorkerTextEmbedder, type LoadableTextEmbedder } from './embedding/workerTextEmbedder.ts';
import { parseConfiguration } from '../configuration/parseConfiguration.ts';
import type { DatabaseContext } from '../context.ts';
import { OperationalError } from '../logging/OperationalError.ts';
import { legislationConfigurationSchema } from '../features/legislation/configuration.ts';
import { importLegislation, printImportProgress } from '../features/legislation/importLegislation.ts';
import { createLegislation, type Legislation } from '../features/legislation/legislation.ts';

const MODEL_RETRY_INTERVAL_MS = 300_000;

interface OpenOptions extends Pick<Legislation, 'requiresCompleteIndex'> {
  /** Waits for the embedding model and throws when it cannot be loaded. By default it loads in the background. */
  waitsForModel?: boolean;
}

async function loadModel({ logger }: DatabaseContext, embedder: LoadableTextEmbedder): Promise<void> {
  try {
    await embedder.loadModel((percent) => logger.info({ percent }, 'Downloading the embedding model'));
  } catch (error) {
    throw new OperationalError(
      `The embedding model is not in EMBEDDING_MODEL_DIRECTORY and cannot be downloaded: ${String(error)}`,
    );
  }
  logger.info('Embedding model loaded');
}

async function loadModelWithRetries(context: DatabaseContext, embedder: LoadableTextEmbedder): Promise<void> {
  while (!embedder.isLoaded && !context.resources.disposed) {
    await loadModel(context, embedder).catch((error: unknown) => {
      context.logger.error({ err: error, retryInMs: MODEL_RETRY_INTERVAL_MS }, 'Embedding model not loaded');
      return sleep(MODEL_RETRY_INTERVAL_MS, undefined, { ref: false });
    });
  }
}

/**
 * Assembles `Legislation` from the configured source, the project's content and the real embedding model.
 * A directory is imported first; the Rada API takes too long to wait for.
 */
export async function openLegislation(
  context: DatabaseContext,
  { requiresCompleteIndex, waitsForModel }: OpenOptions = {},
): Promise<Legislation> {
  const configuration = parseConfiguration(legislationConfigurationSchema, context.environment);
  const embedder = createWorkerTextEmbedder(
    configuration.EMBEDDING_MODEL_DIRECTORY,
    configuration.EMBEDDING_THREAD_COUNT,
  );
  context.resources.defer(() => embedder.close());
  if (waitsForModel) await loadModel(context, embedder);
  else void loadModelWithRetries(context, embedder);

  const source = createLegislationSource(configuration.LEGISLATION_SOURCE);
  if (!source.isOfficial) {
    await importLegislation(context, source, {
      onProgress(progress) {
        if (progress.outcome !== 'unchanged') printImportProgress(progress);
      },
    });
  }
  return createLegislation(context, {
    source,
    embedder,
    content: await loadSearchContent(),
    requiresCompleteIndex,
  });
}
