import { EMBEDDING_MODEL, getVectorKey } from '@legal-rights/content/vectors';
import { multiplyMatrix, normalizeLength, projectVector } from '../vectors/index.ts';
import { createBm25Index } from './bm25Index.ts';
import type { Passage } from './buildCorpus.ts';
import type { RankingWeights } from './rankingWeights.ts';
import { standardizeScores } from './scoreArrays.ts';
import { getDescriptionTexts, type SearchContent } from './searchContent.ts';

/** Returns one score per passage. Without `embedding` the ranking is lexical. */
export type PassageScorer = (
  text: string,
  embedding: Float32Array | undefined,
  weights: RankingWeights,
) => Float32Array;

/** The description, or else the title, counts twice. */
function getIndexedText({ provision, paragraphIndexes, description }: Passage): string {
  const paragraphs = paragraphIndexes.map((index) => provision.paragraphs[index]?.text);
  const descriptionTexts = description && getDescriptionTexts(description);
  const leadingTexts = descriptionTexts ? [...descriptionTexts, ...descriptionTexts] : [provision.title];
  return [...leadingTexts, provision.title, ...paragraphs].join(' ');
}

export async function createPassageScorer(
  passages: readonly Passage[],
  { vectors, projection }: SearchContent,
): Promise<PassageScorer> {
  const lexicalIndex = await createBm25Index(passages.map(getIndexedText));
  const { dimensionCount } = EMBEDDING_MODEL;
  const descriptions = passages.flatMap(({ description }) => description ?? []);
  const matrix = new Float32Array(descriptions.length * dimensionCount);
  descriptions.forEach((description, row) => {
    const vector = vectors.get(getVectorKey(getDescriptionTexts(description)));
    if (vector) matrix.set(normalizeLength(new Float32Array(vector)), row * dimensionCount);
  });

  return function scorePassages(text, embedding, weights) {
    const similarities =
      embedding &&
      projection &&
      standardizeScores(multiplyMatrix(matrix, projectVector(projection, embedding)));
    const signalWeights = similarities ? weights.withEmbedding : weights.withoutEmbedding;
    return standardizeScores(lexicalIndex.scoreDocuments(text)).map((lexicalScore, index) => {
      if (index >= descriptions.length) {
        return signalWeights.unannotatedLexical * lexicalScore + signalWeights.unannotatedBonus;
      }
      const { rule } = passages[index]!;
      const bonus = rule ? Number(rule.isCore ?? false) * signalWeights.coreBonus : weights.guideBonus;
      return (
        signalWeights.lexical * lexicalScore + signalWeights.embedding * (similarities?.[index] ?? 0) + bonus
      );
    });
  };
}
