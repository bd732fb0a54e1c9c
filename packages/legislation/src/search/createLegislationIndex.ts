import { parseProvisionId } from '@legal-rights/content/sources';
import type { ParsedAct } from '../provisions/index.ts';
import { buildCorpus } from './buildCorpus.ts';
import { createResultCollector } from './collectResults.ts';
import { createPassageScorer } from './createPassageScorer.ts';
import { createReferenceFinder } from './findReferences.ts';
import { RANKING_WEIGHTS, type RankingWeights } from './rankingWeights.ts';
import { scoreQuery } from './scoreQuery.ts';
import type { SearchContent } from './searchContent.ts';
import type { LegislationIndex, SearchResponse, TextEmbedder } from './types.ts';

export async function createLegislationIndex(
  acts: readonly ParsedAct[],
  content: SearchContent,
  embedder?: TextEmbedder,
  weights: RankingWeights = RANKING_WEIGHTS,
): Promise<LegislationIndex> {
  const { provisionsById, passages } = buildCorpus(acts, content);
  const scorePassages = await createPassageScorer(passages, content);
  const findReferences = createReferenceFinder(provisionsById.values());
  const collectResults = createResultCollector(passages);
  const importedActIds = new Set(acts.map(({ actId }) => actId));
  return {
    provisionCount: acts.flatMap((act) => act.provisions).filter(({ status }) => status === 'in_force')
      .length,
    getProvision: (provisionId) => provisionsById.get(provisionId),
    hasWordingChanged: (provisionId, hash) =>
      importedActIds.has(parseProvisionId(provisionId).actId) &&
      provisionsById.get(provisionId)?.hash !== hash,
    findReferences,
    async searchProvisions(query): Promise<SearchResponse> {
      const { scores, questionVector } = await scoreQuery(query, scorePassages, embedder, weights);
      return {
        results: collectResults(scores, findReferences(query.question), query, weights),
        questionVector,
      };
    },
  };
}
