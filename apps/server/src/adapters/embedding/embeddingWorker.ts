import { env, pipeline, type FeatureExtractionPipeline } from '@huggingface/transformers';
import { EMBEDDING_MODEL } from '@legal-rights/content/vectors';
import { parentPort } from 'node:worker_threads';
import { trackReadStreams } from './trackReadStreams.ts';

export interface EmbeddingTask {
  modelDirectory: string;
  threadCount: number;
  texts: string[];
}

let extractor: FeatureExtractionPipeline | undefined;

async function loadExtractor({
  modelDirectory,
  threadCount,
}: EmbeddingTask): Promise<FeatureExtractionPipeline> {
  env.cacheDir = modelDirectory;
  let reportedPercent = 0;
  using _streams = trackReadStreams();
  return await pipeline('feature-extraction', EMBEDDING_MODEL.name, {
    dtype: 'fp32',
    revision: EMBEDDING_MODEL.revision,
    session_options: {
      intraOpNumThreads: threadCount,
      // An idle thread that spins would take a core from the event loop.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    },
    progress_callback(event) {
      if (event.status !== 'progress' || !event.file.endsWith('.onnx')) return;
      const percent = Math.floor(event.progress / 10) * 10;
      if (percent > reportedPercent && percent < 100) parentPort?.postMessage(percent);
      reportedPercent = percent;
    },
  });
}

/** Runs in a worker thread, one task at a time, because inference blocks the event loop. */
export default async function embedTexts(task: EmbeddingTask): Promise<Float32Array[]> {
  extractor ??= await loadExtractor(task);
  const prefixedTexts = task.texts.map((text) => EMBEDDING_MODEL.textPrefix + text);
  const components = (await extractor(prefixedTexts, { pooling: 'mean', normalize: true }))
    .data as Float32Array;
  const { dimensionCount } = EMBEDDING_MODEL;
  return task.texts.map((_text, index) =>
    components.slice(index * dimensionCount, (index + 1) * dimensionCount),
  );
}
