import { hash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { EMBEDDING_MODEL } from './embeddingModel.ts';

/** Maps `getVectorKey(texts)` to the projected mean embedding of the texts, scaled to ±127. */
export type VectorsByKey = Map<string, Int8Array>;

// A vector file is a sequence of records: a key, then one signed byte per dimension.
const VECTOR_DIRECTORY = new URL('../../data/vectors/', import.meta.url);
const PROJECTION_FILE = new URL('../../data/projection.bin', import.meta.url);
const KEY_BYTE_COUNT = 8;
const RECORD_BYTE_COUNT = KEY_BYTE_COUNT + EMBEDDING_MODEL.dimensionCount;

/** Changes with the texts and with the model, so a stale vector is never found. */
export function getVectorKey(texts: readonly string[]): string {
  return hash('sha256', JSON.stringify([EMBEDDING_MODEL, texts])).slice(0, 2 * KEY_BYTE_COUNT);
}

export async function loadVectors(): Promise<VectorsByKey> {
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

export async function writeVectors(fileName: string, vectors: VectorsByKey): Promise<void> {
  const records = [...vectors].flatMap(([key, vector]) => [Buffer.from(key, 'hex'), Uint8Array.from(vector)]);
  await writeFile(new URL(`${fileName}.bin`, VECTOR_DIRECTORY), Buffer.concat(records));
}

/** The projection is float32: the mean embedding, then a square matrix in row-major order. */
export async function loadProjection(): Promise<Float32Array> {
  return new Float32Array(new Uint8Array(await readFile(PROJECTION_FILE)).buffer);
}

export async function writeProjection(projection: Float32Array): Promise<void> {
  await writeFile(PROJECTION_FILE, projection);
}
