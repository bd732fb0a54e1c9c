import { createLegislationSource } from '@legal-rights/legislation/sources';
import { parseConfiguration } from '../apps/server/src/configuration/parseConfiguration.ts';
import { legislationConfigurationSchema } from '../apps/server/src/features/legislation/configuration.ts';
import {
  importLegislation,
  printImportProgress,
} from '../apps/server/src/features/legislation/importLegislation.ts';
import { runMain } from '../apps/server/src/process.ts';
import { openDevDatabase } from './server/openDevDatabase.ts';

await runMain(async () => {
  const context = await openDevDatabase();
  const { LEGISLATION_SOURCE } = parseConfiguration(legislationConfigurationSchema, context.environment);
  const source = createLegislationSource(LEGISLATION_SOURCE);
  const results = await importLegislation(context, source, { onProgress: printImportProgress });
  await context.resources.disposeAsync();
  const resultsByOutcome = Map.groupBy(results, ({ outcome }) => outcome);
  console.log(Array.from(resultsByOutcome, ([outcome, { length }]) => `${length} ${outcome}`).join(', '));
  if (resultsByOutcome.has('failed')) process.exitCode = 1;
});
