import type { TextEmbedder } from '@legal-rights/legislation/search';
import { Piscina } from 'piscina';
import type { EmbeddingTask } from './embeddingWorker.ts';

/** Longer than loading the model from disk. A download that is still running is abandoned. */
const CLOSE_TIMEOUT_MS = 15_000;

export interface LoadableTextEmbedder extends TextEmbedder {
  /** Loads the model, after downloading it when `modelDirectory` does not hold it. */
  loadModel(onDownloadProgress?: (percent: number) => void): Promise<void>;
  close(): Promise<void>;
}

export function createWorkerTextEmbedder(modelDirectory: string, threadCount = 1): LoadableTextEmbedder {
  const pool = new Piscina<EmbeddingTask, Float32Array[]>({
    filename: new URL('./embeddingWorker.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  // The pool reports that timeout as an event, which would otherwise end the process.
  pool.on('error', (error: Error) => process.emitWarning(error));
  const embedder = {
    isLoaded: false,
    embedTexts: (texts: string[]): Promise<Float32Array[]> =>
      pool.run({ modelDirectory, threadCount, texts }),
    async loadModel(onDownloadProgress?: (percent: number) => void): Promise<void> {
      if (onDownloadProgress) pool.on('message', onDownloadProgress);
      await embedder.embedTexts(['закон']).finally(() => pool.removeAllListeners('message'));
      embedder.isLoaded = true;
    },
    // Terminating the worker inside native inference aborts the process, so running tasks finish first.
    close: (): Promise<void> => pool.close({ force: true }),
  };
  return embedder;
}
