import type { ServerContext } from '../../apps/server/src/context.ts';
import {
  importLegislation,
  printImportProgress,
} from '../../apps/server/src/features/legislation/importLegislation.ts';

/** Downloads missing acts from the Rada API while the server answers from annotations. */
export async function importInBackground(context: ServerContext): Promise<void> {
  const { source, missingActCount } = context.legislation;
  if (!source.isOfficial || missingActCount === 0) return;
  const { signal } = context.resources.adopt(new AbortController(), (controller) => controller.abort());
  console.log(`Importing ${missingActCount} acts from the Rada API in the background, most used first.`);
  try {
    await importLegislation(context, source, { signal, onProgress: printImportProgress });
  } catch (error) {
    if (signal.aborted) return;
    console.warn(
      `${error instanceof Error ? error.message : String(error)}\n` +
        'Answers use the bundled summaries until the acts are imported. Run `npm run legislation:import` when the ' +
        'API is reachable, or set LEGISLATION_SOURCE to a directory.',
    );
  }
}
