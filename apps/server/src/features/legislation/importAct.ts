import { isDeepStrictEqual } from 'node:util';
import type { CatalogAct } from '@legal-rights/content/acts';
import { parseAct } from '@legal-rights/legislation/parser';
import type { LegislationSource } from '@legal-rights/legislation/sources';
import type { DatabaseContext } from '../../context.ts';
import { loadCurrentProvisions, storeAct, updateActRecord } from './actStore.ts';

export type ImportOutcome = 'imported' | 'unchanged' | 'not_in_force' | 'absent';

/** Imports one act. When it throws, the stored text is as it was. */
export async function importAct(
  context: DatabaseContext,
  source: LegislationSource,
  act: CatalogAct,
  signal?: AbortSignal,
): Promise<ImportOutcome> {
  const { actId } = act;
  const record = await context.db.orm.public.Act.where({ actId }).first();
  const confirmedEdition =
    record?.confirmedAt && record.editionDate && !record.isRepealed
      ? { editionDate: record.editionDate, lastModified: record.lastModified }
      : undefined;
  const download = await source.downloadAct(actId, confirmedEdition, signal);
  if (download.status === 'absent') return 'absent';

  const now = context.clock.now();
  const check = { checkedAt: now, lastError: null, ...(source.isOfficial && { confirmedAt: now }) };
  if (download.status !== 'downloaded') {
    const repeal = download.status === 'not_in_force' &&
      !record?.isRepealed && { isRepealed: true, importedAt: now };
    await updateActRecord(context, actId, { ...check, ...repeal });
    return download.status;
  }

  const { editionDate, lastModified } = download;
  if (record?.editionDate && editionDate < record.editionDate) {
    throw new RangeError(
      `editionDate ${editionDate} is earlier than the stored edition ${record.editionDate}`,
    );
  }
  const provisions = parseAct(act, download.lines);
  if (!provisions.some(({ status }) => status === 'in_force')) {
    throw new RangeError(`text of ${download.lines.length} lines has no provision in force`);
  }
  // A directory does not replace what the official source has said about the same edition.
  const isUnchanged =
    !source.isOfficial &&
    editionDate === record?.editionDate &&
    (record.confirmedAt !== null ||
      isDeepStrictEqual(provisions, await loadCurrentProvisions(context, actId)));
  if (isUnchanged) {
    await updateActRecord(context, actId, check);
    return 'unchanged';
  }
  await storeAct(
    context,
    { actId, editionDate, provisions },
    { confirmedAt: null, ...check, lastModified, isRepealed: false, importedAt: now },
  );
  return 'imported';
}
