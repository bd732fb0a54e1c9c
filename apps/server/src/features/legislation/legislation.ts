import { ACTS_IN_FORCE } from '@legal-rights/content/acts';
import {
  createLegislationIndex,
  type LegislationIndex,
  type SearchContent,
  type TextEmbedder,
} from '@legal-rights/legislation/search';
import type { LegislationSource } from '@legal-rights/legislation/sources';
import pLimit from 'p-limit';
import type { DatabaseContext } from '../../context.ts';
import { loadActRecords, loadImportedActs } from './actStore.ts';

declare module '../../context.ts' {
  interface Adapters {
    legislation: Legislation;
  }
}

export interface LegislationOptions {
  source: LegislationSource;
  content: SearchContent;
  embedder?: TextEmbedder;
  /** When true, the server is not ready until every act is imported and the embedding model is loaded. */
  requiresCompleteIndex?: boolean;
}

export interface Legislation extends LegislationOptions {
  /** An immutable snapshot that `refreshIndex` replaces. Read it once per request. */
  readonly index: LegislationIndex;
  readonly missingActCount: number;
  /** Rebuilds the index when this or another process has imported an act since the last build. */
  refreshIndex(): Promise<void>;
}

interface Snapshot {
  revision: string;
  index: LegislationIndex;
  missingActCount: number;
}

async function loadSnapshot(
  context: DatabaseContext,
  options: LegislationOptions,
  previous?: Snapshot,
): Promise<Snapshot> {
  const records = await loadActRecords(context);
  const importedRecords = ACTS_IN_FORCE.flatMap(({ actId }) => records.get(actId) ?? []).filter(
    (act) => act.importedAt,
  );
  const revision = JSON.stringify(
    importedRecords.map((act) => [act.actId, act.editionDate, act.isRepealed, act.importedAt]),
  );
  if (revision === previous?.revision) return previous;
  const acts = await loadImportedActs(context, records.values());
  return {
    revision,
    index: await createLegislationIndex(acts, options.content, options.embedder),
    missingActCount: ACTS_IN_FORCE.length - importedRecords.length,
  };
}

export async function createLegislation(
  context: DatabaseContext,
  options: LegislationOptions,
): Promise<Legislation> {
  let snapshot = await loadSnapshot(context, options);
  const runExclusively = pLimit(1);
  return {
    ...options,
    get index(): LegislationIndex {
      return snapshot.index;
    },
    get missingActCount(): number {
      return snapshot.missingActCount;
    },
    refreshIndex: () =>
      runExclusively(async () => {
        snapshot = await loadSnapshot(context, options, snapshot);
      }),
  };
}
