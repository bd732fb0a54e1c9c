import { createInterface } from 'node:readline';
import { questionTextSchema } from '@legal-rights/contracts/questions';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { openLegislation } from '../apps/server/src/adapters/openLegislation.ts';
import { runMain } from '../apps/server/src/process.ts';
import { openDevDatabase } from './server/openDevDatabase.ts';

async function searchLine(index: LegislationIndex, line: string): Promise<object> {
  let question: string;
  try {
    const input = JSON.parse(line) as { question?: unknown };
    question = questionTextSchema.validateSync(input.question);
  } catch (error) {
    process.exitCode = 1;
    return {
      results: [],
      durationMs: 0,
      error: `expected a JSON line with a valid question: ${String(error)}`,
    };
  }
  const startTime = performance.now();
  const { results } = await index.searchProvisions({ question });
  return {
    results: results.map(({ provision: { actId, article } }) => ({ actId, article })),
    durationMs: Number((performance.now() - startTime).toFixed(1)),
  };
}

await runMain(async () => {
  const context = await openDevDatabase();
  const { index } = await openLegislation(context, { waitsForModel: true });
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await searchLine(index, line.trim())));
  }
  await context.resources.disposeAsync();
});
