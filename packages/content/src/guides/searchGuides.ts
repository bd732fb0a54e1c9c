import type { ProvisionId } from '../sources/index.ts';
import { findUrgentGuide } from './findUrgentGuide.ts';
import type { Guide } from './guide.ts';
import { scoreGuides, type GuideScore } from './scoreGuides.ts';

const MAX_SEARCH_RESULT_COUNT = 10;
const MIN_SEARCH_SCORE_RATIO = 0.35;

const MAX_MATCH_COUNT = 3;
const MIN_MATCH_SCORE_RATIO = 0.7;
const MIN_MATCH_SCORE = 0.23;
const CITATION_FACTORS = { primary: 1.9, governing: 1.6, mentioned: 1, absent: 0.6 };

function selectGuides(text: string, scores: GuideScore[], minScoreRatio: number, maxCount: number): Guide[] {
  const minScore = (scores[0]?.score ?? 0) * minScoreRatio;
  const guides = scores.filter(({ score }) => score >= minScore).map(({ guide }) => guide);
  const urgentGuide = findUrgentGuide(text);
  return [...new Set(urgentGuide ? [urgentGuide, ...guides] : guides)].slice(0, maxCount);
}

/** Results for a search box, where a weak match is better than none. */
export function searchGuides(query: string): Guide[] {
  return selectGuides(query, scoreGuides(query), MIN_SEARCH_SCORE_RATIO, MAX_SEARCH_RESULT_COUNT);
}

function getCitationFactor(guide: Guide, citedProvisionIds: readonly ProvisionId[]): number {
  if (citedProvisionIds.length === 0) return 1;
  if (citedProvisionIds[0] === guide.provisionIds[0]) return CITATION_FACTORS.primary;
  if (citedProvisionIds.some((id) => guide.provisionIds.includes(id))) return CITATION_FACTORS.governing;
  return citedProvisionIds.some((id) => id in guide.sources)
    ? CITATION_FACTORS.mentioned
    : CITATION_FACTORS.absent;
}

/** Up to three guides to suggest beside a question, an urgent one first. Empty when none fits well. */
export function findMatchingGuides(text: string, citedProvisionIds: readonly ProvisionId[] = []): Guide[] {
  const scores = scoreGuides(text)
    .map(({ guide, score }) => ({ guide, score: score * getCitationFactor(guide, citedProvisionIds) }))
    .filter(({ score }) => score >= MIN_MATCH_SCORE)
    .sort((first, second) => second.score - first.score);
  return selectGuides(text, scores, MIN_MATCH_SCORE_RATIO, MAX_MATCH_COUNT);
}
