import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getCharacterGrams, splitWords } from '@legal-rights/content/text';

const GRAM_LENGTHS = [3, 4];
const TERM_SATURATION = 2;
const LENGTH_NORMALIZATION = 0.6;
const DOCUMENTS_PER_TURN = 200;

export interface Bm25Index {
  /** Returns one score per document. */
  scoreDocuments(query: string): Float32Array;
}

interface TermCounts {
  termIds: Map<string, number>;
  /** Per document: term ID and frequency, alternating. */
  documents: Uint32Array[];
  lengths: number[];
}

function getTerms(word: string): string[] {
  return GRAM_LENGTHS.flatMap((gramLength) => getCharacterGrams(word, gramLength));
}

async function countTerms(texts: readonly string[]): Promise<TermCounts> {
  const counts: TermCounts = { termIds: new Map(), documents: [], lengths: [] };
  const termIdsByWord = new Map<string, number[]>();
  const frequencies: number[] = [];

  function getTermId(term: string): number {
    const termId = counts.termIds.get(term) ?? frequencies.push(0) - 1;
    counts.termIds.set(term, termId);
    return termId;
  }

  for (const [documentIndex, text] of texts.entries()) {
    if (documentIndex % DOCUMENTS_PER_TURN === 0) await yieldToEventLoop();
    const distinctTermIds: number[] = [];
    let length = 0;
    for (const word of splitWords(text)) {
      let termIds = termIdsByWord.get(word);
      if (!termIds) {
        termIds = getTerms(word).map(getTermId);
        termIdsByWord.set(word, termIds);
      }
      length += termIds.length;
      for (const termId of termIds) if (frequencies[termId]!++ === 0) distinctTermIds.push(termId);
    }
    const document = new Uint32Array(2 * distinctTermIds.length);
    distinctTermIds.forEach((termId, index) => {
      document[2 * index] = termId;
      document[2 * index + 1] = frequencies[termId]!;
      frequencies[termId] = 0;
    });
    counts.documents.push(document);
    counts.lengths.push(length);
  }
  return counts;
}

/** Builds postings with precomputed weights in typed arrays, in steps short enough to keep requests served. */
export async function createBm25Index(texts: readonly string[]): Promise<Bm25Index> {
  const { termIds, documents, lengths } = await countTerms(texts);
  const documentCount = documents.length;
  const offsets = new Uint32Array(termIds.size + 1);
  for (const document of documents) {
    for (let index = 0; index < document.length; index += 2) offsets[document[index]! + 1]!++;
  }
  for (let termId = 0; termId < termIds.size; termId++) offsets[termId + 1]! += offsets[termId]!;

  const postingDocuments = new Uint32Array(offsets[termIds.size]!);
  const postingWeights = new Float32Array(postingDocuments.length);
  const cursors = offsets.slice();
  const meanLength = lengths.reduce((sum, length) => sum + length, 0) / documentCount;
  for (const [documentIndex, document] of documents.entries()) {
    if (documentIndex % DOCUMENTS_PER_TURN === 0) await yieldToEventLoop();
    const lengthFactor =
      1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * lengths[documentIndex]!) / meanLength;
    for (let index = 0; index < document.length; index += 2) {
      const posting = cursors[document[index]!]!++;
      const frequency = document[index + 1]!;
      postingDocuments[posting] = documentIndex;
      postingWeights[posting] = frequency / (frequency + TERM_SATURATION * lengthFactor);
    }
  }

  return {
    scoreDocuments(query): Float32Array {
      const scores = new Float32Array(documentCount);
      for (const term of new Set(splitWords(query).flatMap(getTerms))) {
        const termId = termIds.get(term);
        if (termId === undefined) continue;
        const start = offsets[termId]!;
        const end = offsets[termId + 1]!;
        const inverseFrequency = Math.log((documentCount + 1) / (end - start + 0.5));
        for (let posting = start; posting < end; posting++) {
          scores[postingDocuments[posting]!]! += inverseFrequency * postingWeights[posting]!;
        }
      }
      return scores;
    },
  };
}
