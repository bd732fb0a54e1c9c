import { hash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { getActFileName } from '../acts/index.ts';
import type { Annotation } from '../annotations/index.ts';
import { renderFines } from '../fines/index.ts';

export const EMBEDDING_MODEL = {
  name: 'intfloat/multilingual-e5-small',
  revision: '614241f622f53c4eeff9890bdc4f31cfecc418b3',
  textPrefix: 'query: ',
  dimensionCount: 384,
} as const;

/** Maps `getVectorKey(text)` to the text's embedding, scaled so that its largest component is ±127. */
export type VectorsByKey = Map<string, Int8Array>;

// A vector file is a sequence of records: a key, then one signed byte per dimension.
const VECTOR_DIRECTORY = new URL('../../data/vectors/', import.meta.url);
const KEY_BYTE_COUNT = 8;
const RECORD_BYTE_COUNT = KEY_BYTE_COUNT + EMBEDDING_MODEL.dimensionCount;

/** Changes with the text and with the model, so a stale vector is never found. */
export function getVectorKey(text: string): string {
  return hash('sha256', EMBEDDING_MODEL.revision + EMBEDDING_MODEL.textPrefix + text).slice(
    0,
    2 * KEY_BYTE_COUNT,
  );
}

export function getEmbeddedTexts(annotation: Annotation): string[] {
  return [renderFines(annotation.summary), ...annotation.questions];
}

export function quantizeVector(vector: Float32Array): Int8Array {
  const scale = 127 / Math.max(...vector.map(Math.abs));
  return Int8Array.from(vector, (component) => Math.round(component * scale));
}

export async function loadAnnotationVectors(): Promise<VectorsByKey> {
  const vectors: VectorsByKey = new Map();
  for (const fileName of await readdir(VECTOR_DIRECTORY)) {
    const file = await readFile(new URL(fileName, VECTOR_DIRECTORY));
    const bytes = new Int8Array(file.buffer, file.byteOffset, file.length);
    for (let offset = 0; offset < file.length; offset += RECORD_BYTE_COUNT) {
      const key = file.toString('hex', offset, offset + KEY_BYTE_COUNT);
      vectors.set(key, bytes.subarray(offset + KEY_BYTE_COUNT, offset + RECORD_BYTE_COUNT));
    }
  }
  return vectors;
}

export async function writeAnnotationVectors(actId: string, vectors: VectorsByKey): Promise<void> {
  const records = [...vectors].flatMap(([key, vector]) => [Buffer.from(key, 'hex'), Uint8Array.from(vector)]);
  await writeFile(new URL(`${getActFileName(actId)}.bin`, VECTOR_DIRECTORY), Buffer.concat(records));
}
