import { ACTS_IN_FORCE } from '@legal-rights/content/acts';
import { SourceUnavailableError, type LegislationSource } from '@legal-rights/legislation/sources';
import type { DatabaseContext } from '../../context.ts';
import { OperationalError } from '../../logging/OperationalError.ts';
import { updateActRecord } from './actStore.ts';
import { importAct, type ImportOutcome } from './importAct.ts';

export interface ImportProgress {
  actId: string;
  actNumber: number;
  outcome: ImportOutcome | 'failed';
  errorMessage?: string;
}

export interface ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
  signal?: AbortSignal;
}

export function printImportProgress({ actId, actNumber, outcome, errorMessage }: ImportProgress): void {
  if (outcome === 'absent') return;
  const reason = errorMessage ? `: ${errorMessage}` : '';
  console.error(`Legislation ${actNumber}/${ACTS_IN_FORCE.length}: ${actId} ${outcome}${reason}`);
}

/** Imports the catalog, most used acts first. A failed act is recorded and skipped; an unavailable source throws. */
export async function importLegislation(
  context: DatabaseContext,
  source: LegislationSource,
  { onProgress, signal }: ImportOptions = {},
): Promise<ImportProgress[]> {
  const results: ImportProgress[] = [];
  for (const act of ACTS_IN_FORCE) {
    const result: ImportProgress = { actId: act.actId, actNumber: results.length + 1, outcome: 'failed' };
    try {
      result.outcome = await importAct(context, source, act, signal);
    } catch (error) {
      signal?.throwIfAborted();
      result.errorMessage = error instanceof Error ? error.message : String(error);
      await updateActRecord(context, act.actId, {
        checkedAt: context.clock.now(),
        lastError: result.errorMessage,
      });
      if (error instanceof SourceUnavailableError) {
        throw new OperationalError(`LEGISLATION_SOURCE is unavailable: ${error.message}`);
      }
    }
    results.push(result);
    onProgress?.(result);
  }
  return results;
}
