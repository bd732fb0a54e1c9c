import { createLegislationIndex } from '@legal-rights/legislation/search';
import type { EvaluationContext } from '../evaluationContext.ts';
import { getPercentile, printTable, type Measure } from '../measure.ts';
import { getQuestionFilePath, readQuestionRows } from '../readQuestionRows.ts';
import { createBaselineSearch } from './createBaselineSearch.ts';
import { createIndexSearch, getHitRate, rankRows, type RankedRow } from './rankRows.ts';

const CUTOFFS = [1, 5, 10];

/** Per question file: the cutoff, its target and its regression limit. */
const LIMITS: Record<string, [cutoff: number, target: number | undefined, regressionLimit: number][]> = {
  citizen: [
    [1, 0.68, 0.72],
    [5, 0.9, 0.92],
    [10, 0.94, 0.96],
  ],
  'labour-service-faq': [[5, 0.8, 0.8]],
  'traffic-exam': [[5, 0.93, 0.94]],
  'traffic-exam-russian': [[5, 0.88, 0.94]],
  'edge-cases': [[5, undefined, 0.9]],
};

function formatHitRates(rows: RankedRow[]): string {
  return CUTOFFS.map((cutoff) => getHitRate(rows, cutoff).toFixed(2)).join(' / ');
}

/** Returns one table row for the file, and one for each of its categories and styles when it has several. */
function createTableRows(fileName: string, runs: RankedRow[][]): string[][] {
  const tableRows = [[fileName, String(runs[0]?.length), ...runs.map(formatHitRates)]];
  for (const field of ['category', 'style'] as const) {
    const groups = Map.groupBy(runs[0] ?? [], (row) => row[field]);
    if (groups.size === 1) continue;
    for (const [value, { length }] of groups) {
      const cells = runs.map((rows) => formatHitRates(rows.filter((row) => row[field] === value)));
      tableRows.push([`  ${field} ${value}`, String(length), ...cells]);
    }
  }
  return tableRows;
}

export async function evaluateSearch({
  evaluationDirectory,
  acts,
  content,
  index,
}: EvaluationContext): Promise<Measure[]> {
  const searchLexically = createIndexSearch(await createLegislationIndex(acts, content));
  const searchBaseline = createBaselineSearch(acts);
  const table = [['Questions', 'Rows', 'Search', 'Without embeddings', 'Baseline']];
  const measures: Measure[] = [];
  for (const [fileName, limits] of Object.entries(LIMITS)) {
    const allRows = await readQuestionRows(getQuestionFilePath(evaluationDirectory, fileName));
    const rows = allRows.filter(({ expected }) => expected.length > 0);
    const rankedRows = await rankRows(rows, createIndexSearch(index));
    const lexicalRows = await rankRows(rows, searchLexically);
    const baselineRows = await rankRows(rows, searchBaseline);
    table.push(...createTableRows(fileName, [rankedRows, lexicalRows, baselineRows]));
    for (const [cutoff, target, regressionLimit] of limits) {
      const [value, baseline] = [getHitRate(rankedRows, cutoff), getHitRate(baselineRows, cutoff)];
      measures.push({ name: `${fileName} hit@${cutoff}`, value, baseline, target, regressionLimit });
    }
    if (fileName !== 'citizen') continue;
    const getSlowDuration = (run: RankedRow[]): number =>
      getPercentile(
        run.map((row) => row.durationMs),
        95,
      );
    measures.push(
      {
        name: 'citizen hit@5 without embeddings',
        value: getHitRate(lexicalRows, 5),
        baseline: getHitRate(baselineRows, 5),
        target: 0.8,
        regressionLimit: 0.87,
      },
      {
        name: 'citizen p95 time, ms',
        value: getSlowDuration(rankedRows),
        baseline: getSlowDuration(baselineRows),
        target: 100,
        isLowerBetter: true,
      },
      {
        name: 'citizen p95 time without embeddings, ms',
        value: getSlowDuration(lexicalRows),
        baseline: getSlowDuration(baselineRows),
      },
    );
  }
  printTable('hit@1 / hit@5 / hit@10', table);
  return measures;
}
