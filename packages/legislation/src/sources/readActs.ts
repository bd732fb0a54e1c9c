import { ACTS_IN_FORCE } from '@legal-rights/content/acts';
import { parseAct } from '../parser/index.ts';
import type { ParsedAct } from '../provisions/index.ts';
import type { LegislationSource } from './legislationSource.ts';

/** Downloads and parses the acts that the source holds, for tools that work without a database. */
export async function readActs(
  source: LegislationSource,
  actIds?: ReadonlySet<string>,
): Promise<ParsedAct[]> {
  const acts: ParsedAct[] = [];
  for (const act of ACTS_IN_FORCE.filter(({ actId }) => actIds?.has(actId) ?? true)) {
    const download = await source.downloadAct(act.actId);
    if (download.status !== 'downloaded') continue;
    acts.push({
      actId: act.actId,
      editionDate: download.editionDate,
      provisions: parseAct(act, download.lines),
    });
  }
  return acts;
}
