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

/** The term IDs of each word. Equal words share one array, which keeps the memory of a build small. */
type AnalyzedDocument = number[][];

function getTerms(word: string): string[] {
  return GRAM_LENGTHS.flatMap((gramLength) => getCharacterGrams(word, gramLength));
}

/** Iterates in steps short enough to keep requests served. */
async function visitInTurns<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % DOCUMENTS_PER_TURN === 0) await yieldToEventLoop();
    visitItem(item, index);
  }
}

async function analyzeTexts(
  texts: readonly string[],
): Promise<{ termIds: Map<string, number>; documents: AnalyzedDocument[] }> {
  const termIds = new Map<string, number>();
  const termIdsByWord = new Map<string, number[]>();

  function getTermId(term: string): number {
    return termIds.get(term) ?? termIds.set(term, termIds.size).size - 1;
  }

  function getWordTermIds(word: string): number[] {
    let wordTermIds = termIdsByWord.get(word);
    if (!wordTermIds) {
      wordTermIds = getTerms(word).map(getTermId);
      termIdsByWord.set(word, wordTermIds);
    }
    return wordTermIds;
  }

  const documents: AnalyzedDocument[] = [];
  await visitInTurns(texts, (text) => documents.push(splitWords(text).map(getWordTermIds)));
  return { termIds, documents };
}

/** Visits each distinct term once. `frequencies` is scratch space that is all zeros before and after. */
function visitTerms(
  document: AnalyzedDocument,
  frequencies: Uint32Array,
  visitTerm: (termId: number, frequency: number) => void,
): void {
  const distinctTermIds: number[] = [];
  for (const wordTermIds of document) {
    for (const termId of wordTermIds) if (frequencies[termId]!++ === 0) distinctTermIds.push(termId);
  }
  for (const termId of distinctTermIds) {
    visitTerm(termId, frequencies[termId]!);
    frequencies[termId] = 0;
  }
}

/** Builds postings with precomputed weights in typed arrays. */
export async function createBm25Index(texts: readonly string[]): Promise<Bm25Index> {
  const { termIds, documents } = await analyzeTexts(texts);
  const documentCount = documents.length;
  const frequencies = new Uint32Array(termIds.size);
  const lengths = new Uint32Array(documentCount);
  const offsets = new Uint32Array(termIds.size + 1);
  await visitInTurns(documents, (document, documentIndex) =>
    visitTerms(document, frequencies, (termId, frequency) => {
      offsets[termId + 1]!++;
      lengths[documentIndex]! += frequency;
    }),
  );
  for (let termId = 0; termId < termIds.size; termId++) offsets[termId + 1]! += offsets[termId]!;

  const postingDocuments = new Uint32Array(offsets[termIds.size]!);
  const postingWeights = new Float32Array(postingDocuments.length);
  const cursors = offsets.slice();
  const meanLength = lengths.reduce((sum, length) => sum + length, 0) / documentCount;
  await visitInTurns(documents, (document, documentIndex) => {
    const lengthFactor =
      1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * lengths[documentIndex]!) / meanLength;
    visitTerms(document, frequencies, (termId, frequency) => {
      const posting = cursors[termId]!++;
      postingDocuments[posting] = documentIndex;
      postingWeights[posting] = frequency / (frequency + TERM_SATURATION * lengthFactor);
    });
  });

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
