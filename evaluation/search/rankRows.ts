import { createProvisionId, type ProvisionId } from '@legal-rights/content/sources';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import type { QuestionRow } from '../readQuestionRows.ts';

export type Search = (
  row: Pick<QuestionRow, 'question' | 'previousQuestion'>,
) => ProvisionId[] | Promise<ProvisionId[]>;

export interface RankedRow extends QuestionRow {
  /** Position of the first expected provision, from 1. Infinite when none was returned. */
  rank: number;
  durationMs: number;
}

/** Searches without the row's category, as for a question typed on Home. */
export function createIndexSearch(index: LegislationIndex): Search {
  return async ({ question, previousQuestion }) => {
    const { results } = await index.searchProvisions({
      question,
      previousQuestions: previousQuestion ? [previousQuestion] : [],
    });
    return results.map(({ provision }) => provision.id);
  };
}

export async function rankRows(rows: QuestionRow[], searchProvisions: Search): Promise<RankedRow[]> {
  const rankedRows: RankedRow[] = [];
  for (const row of rows) {
    const expectedIds = row.expected.map(({ actId, article }) => createProvisionId(actId, article));
    const startTime = performance.now();
    const rank = (await searchProvisions(row)).findIndex((id) => expectedIds.includes(id)) + 1 || Infinity;
    rankedRows.push({ ...row, rank, durationMs: performance.now() - startTime });
  }
  return rankedRows;
}

export function getHitRate(rows: RankedRow[], cutoff: number): number {
  return rows.filter(({ rank }) => rank <= cutoff).length / rows.length;
}
