import {
  getVectorKey,
  loadProjection,
  loadVectors,
  writeProjection,
  writeVectors,
  type VectorsByKey,
} from '@legal-rights/content/vectors';
import type { TextEmbedder } from '../search/types.ts';
import { fitProjection, projectVector } from './projection.ts';
import { averageVectors } from './vectorMath.ts';

const BATCH_SIZE = 16;

export interface GenerationOptions {
  /** Embeds every text and fits the projection again. Required after a change of the embedding model. */
  refit: boolean;
  onProgress: (embeddedCount: number, textCount: number) => void;
}

async function embedGroups(
  groups: string[][],
  embedder: TextEmbedder,
  { onProgress }: GenerationOptions,
): Promise<Float32Array[][]> {
  // Texts of similar length waste the least padding in a batch.
  const texts = [...new Set(groups.flat())].sort((left, right) => left.length - right.length);
  const embeddings = new Map<string, Float32Array>();
  for (let start = 0; start < texts.length; start += BATCH_SIZE) {
    const batch = texts.slice(start, start + BATCH_SIZE);
    (await embedder.embedTexts(batch)).forEach((embedding, index) =>
      embeddings.set(batch[index]!, embedding),
    );
    onProgress(embeddings.size, texts.length);
  }
  return groups.map((group) => group.map((text) => embeddings.get(text)!));
}

function quantizeVector(vector: Float32Array): Int8Array {
  const scale = 127 / Math.max(...vector.map(Math.abs));
  return Int8Array.from(vector, (component) => Math.round(component * scale));
}

/** Writes one vector per group of texts, embedding only the groups that have no stored vector. */
export async function generateVectors(
  groupsByFileName: Map<string, string[][]>,
  embedder: TextEmbedder,
  options: GenerationOptions,
): Promise<void> {
  const vectors: VectorsByKey = options.refit ? new Map<string, Int8Array>() : await loadVectors();
  const newGroups = [...groupsByFileName.values()]
    .flat()
    .filter((texts) => !vectors.has(getVectorKey(texts)));
  const embeddedGroups = await embedGroups(newGroups, embedder, options);
  if (options.refit) await writeProjection(fitProjection(embeddedGroups));
  const projection = await loadProjection();
  embeddedGroups.forEach((group, index) => {
    vectors.set(
      getVectorKey(newGroups[index]!),
      quantizeVector(projectVector(projection, averageVectors(group))),
    );
  });
  for (const [fileName, groups] of groupsByFileName) {
    await writeVectors(fileName, new Map(groups.map(getVectorKey).map((key) => [key, vectors.get(key)!])));
  }
}
