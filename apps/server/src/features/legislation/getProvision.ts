import { getCatalogAct } from '@legal-rights/content/acts';
import { createProvisionId } from '@legal-rights/content/sources';
import type { ProvisionQuery, ProvisionResponse } from '@legal-rights/contracts/legislation';
import { describeProvision, type IndexedProvision } from '@legal-rights/legislation/search';
import type { ServerContext } from '../../context.ts';
import { queryBuilder } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findProvisionVersion } from './actStore.ts';

const actQuery = await queryBuilder.prepare({ actId: 'pg/text@1' }, ({ actId }) =>
  queryBuilder.orm.public.Act.where({ actId }).select('confirmedAt').prepared.first(),
);

function getWordingStatus(
  wording: IndexedProvision,
  current?: IndexedProvision,
): ProvisionResponse['status'] {
  if (current?.status !== 'in_force') return 'excluded';
  return wording.hash === current.hash ? 'current' : 'changed';
}

/** Returns the wording with `hash`, or the current one when no hash is given or that wording was never stored. */
export async function getProvision(
  context: ServerContext,
  { actId, article, hash }: ProvisionQuery,
): Promise<ProvisionResponse> {
  const current = context.legislation.index.getProvision(createProvisionId(actId, article));
  const version =
    hash && hash !== current?.hash
      ? await findProvisionVersion(context, { actId, article, hash })
      : undefined;
  const wording = version ? describeProvision(version.provision, version.editionDate) : current;
  if (!wording) throw new ApiError('not_found', 'The provision does not exist');

  const record = await actQuery.query(context.db.runtime(), { actId });
  return {
    act: wording.actTitle,
    actId,
    article,
    label: wording.citationLabel,
    title: wording.title,
    editionDate: wording.editionDate,
    url: wording.url,
    hash: wording.hash,
    paragraphs: wording.paragraphs.map(({ text }) => text),
    notes: wording.notes,
    rules: wording.rules.flatMap(({ summary, paragraphIndexes }) =>
      summary ? [{ summary, paragraphIndexes }] : [],
    ),
    status: getWordingStatus(wording, current),
    confirmedAt: record?.confirmedAt?.toISOString() ?? null,
    hasNewerEdition: (getCatalogAct(actId).latestKnownEditionDate ?? '') > (current ?? wording).editionDate,
  };
}
