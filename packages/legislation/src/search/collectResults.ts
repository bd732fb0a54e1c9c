import type { ProvisionId } from '@legal-rights/content/sources';
import type { Passage } from './buildCorpus.ts';
import type { RankingWeights } from './rankingWeights.ts';
import { findTopIndexes } from './scoreArrays.ts';
import type { ProvisionReference, SearchQuery, SearchResult } from './types.ts';

const DEFAULT_LIMIT = 10;
/** A long provision has many passages, so more passages than results are examined. */
const PASSAGES_PER_RESULT = 20;
const LINKING_PASSAGE_COUNT = 2;

export type ResultCollector = (
  scores: Float32Array,
  references: ProvisionReference[],
  query: SearchQuery,
  weights: RankingWeights,
) => SearchResult[];

/** Returns a function that adjusts passage scores in place and groups the passages into provisions. */
export function createResultCollector(passages: readonly Passage[]): ResultCollector {
  const passageIndexesById = Map.groupBy(passages.keys(), (index) => passages[index]!.provision.id);

  function rankPassages(provisionIds: ProvisionId[], scores: Float32Array): number[] {
    return provisionIds
      .flatMap((id) => passageIndexesById.get(id) ?? [])
      .sort((left, right) => scores[right]! - scores[left]!);
  }

  function raiseLinkedPassages(scores: Float32Array, linkPull: number): ProvisionId[] {
    return findTopIndexes(scores, LINKING_PASSAGE_COUNT).flatMap((sourceIndex) =>
      passages[sourceIndex]!.links.flatMap(({ provisionId, paragraphIndex = -1 }) => {
        const candidates = rankPassages([provisionId], scores);
        const targetIndex =
          candidates.find((index) => passages[index]!.paragraphIndexes.includes(paragraphIndex)) ??
          candidates[0];
        if (targetIndex === undefined || scores[targetIndex]! >= scores[sourceIndex]!) return [];
        scores[targetIndex]! += linkPull * (scores[sourceIndex]! - scores[targetIndex]!);
        return [provisionId];
      }),
    );
  }

  function createResult(
    provisionId: ProvisionId,
    scores: Float32Array,
    origin: SearchResult['origin'],
  ): SearchResult {
    const rankedPassages = rankPassages([provisionId], scores).map((index) => ({
      ...passages[index]!,
      score: scores[index]!,
    }));
    const { provision, score } = rankedPassages[0]!;
    return {
      provision,
      score,
      origin,
      rules: rankedPassages.flatMap((passage) =>
        passage.rule ? [{ ...passage.rule, score: passage.score }] : [],
      ),
      paragraphIndexes:
        rankedPassages.find((passage) => passage.paragraphIndexes.length > 0)?.paragraphIndexes ?? [],
    };
  }

  return function collectResults(
    scores,
    references,
    { category = 'general', limit = DEFAULT_LIMIT },
    weights,
  ) {
    if (category !== 'general') {
      passages.forEach(({ description }, index) => {
        if (description?.category === category) scores[index]! += weights.categoryBonus;
      });
    }
    const linkedIds = raiseLinkedPassages(scores, weights.linkPull);
    const getProvisionId = (index: number): ProvisionId => passages[index]!.provision.id;
    // A number without an act denotes the provision that best matches the rest of the question.
    const referencedIds = references.flatMap(({ provisionIds }) =>
      rankPassages(provisionIds, scores).slice(0, 1).map(getProvisionId),
    );
    const matchedIds = findTopIndexes(scores, limit * PASSAGES_PER_RESULT).map(getProvisionId);
    return [...new Set([...referencedIds, ...matchedIds])].slice(0, limit).map((id) => {
      const matchOrigin = linkedIds.includes(id) && id !== matchedIds[0] ? 'link' : 'match';
      return createResult(id, scores, referencedIds.includes(id) ? 'reference' : matchOrigin);
    });
  };
}
