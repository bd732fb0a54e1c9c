import { parseArgs } from 'node:util';
import { OperationalError } from '../apps/server/src/logging/OperationalError.ts';
import { runMain } from '../apps/server/src/process.ts';
import { evaluateAnswers } from './answers/evaluateAnswers.ts';
import { evaluateDocuments } from './documents/evaluateDocuments.ts';
import { createEvaluationContext, type EvaluationContext } from './evaluationContext.ts';
import { hasRegressed, printMeasures, type Measure } from './measure.ts';
import { evaluateAblations } from './search/evaluateAblations.ts';
import { evaluateSearch } from './search/evaluateSearch.ts';

// Usage: npm run evaluate [-- SUITE...]

const SUITES = new Map<string, (context: EvaluationContext) => Promise<Measure[]>>([
  ['search', evaluateSearch],
  ['answers', evaluateAnswers],
  ['documents', evaluateDocuments],
  ['ablation', evaluateAblations],
]);
const DEFAULT_SUITE_NAMES = ['search', 'answers', 'documents'];

await runMain(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const suites = (positionals.length > 0 ? positionals : DEFAULT_SUITE_NAMES).map((name) => {
    const runSuite = SUITES.get(name);
    if (!runSuite)
      throw new OperationalError(`suite must be one of ${[...SUITES.keys()].join(', ')}, received ${name}`);
    return { name, runSuite };
  });
  const context = await createEvaluationContext();
  for (const { name, runSuite } of suites) {
    const measures = await runSuite(context);
    printMeasures(`Suite: ${name}`, measures);
    if (measures.some(hasRegressed)) process.exitCode = 1;
  }
  await context.embedder.close();
});
