import { ACTS_IN_FORCE, getActUrl } from '@legal-rights/content/acts';
import type { ActListResponse } from '@legal-rights/contracts/legislation';
import type { ActStatus } from '@legal-rights/contracts/legislationReport';
import { coalesceCalls } from '../../coalesceCalls.ts';
import type { DatabaseContext } from '../../context.ts';
import { loadActRecords } from './actStore.ts';

export async function listActStatuses(context: DatabaseContext): Promise<ActStatus[]> {
  const records = await loadActRecords(context);
  return ACTS_IN_FORCE.map(({ actId, title }) => {
    const record = records.get(actId);
    return {
      actId,
      title,
      url: getActUrl(actId),
      editionDate: record?.editionDate ?? null,
      confirmedAt: record?.confirmedAt?.toISOString() ?? null,
      isRepealed: record?.isRepealed ?? false,
      checkedAt: record?.checkedAt?.toISOString() ?? null,
      lastError: record?.lastError ?? null,
    };
  });
}

/** The public list of sources, without the operator's fields. */
export const listActs = coalesceCalls(async (context: DatabaseContext): Promise<ActListResponse> => {
  const acts = (await listActStatuses(context))
    .filter(({ isRepealed }) => !isRepealed)
    .map(({ actId, title, url, editionDate, confirmedAt }) => ({
      actId,
      title,
      url,
      editionDate,
      confirmedAt,
    }));
  return { acts };
});
