import type { Citation } from '@legal-rights/contracts/legislation';
import { formatCitationLabel, getActUrl, getCatalogAct } from '../acts/index.ts';
import { parseProvisionId, type ProvisionId } from './provisionId.ts';
import type { ProvisionSources } from './provisionSource.ts';

/** Builds a citation from a content file's own `sources`, without imported legislation or a network. */
export function createCitation(provisionId: ProvisionId, sources: ProvisionSources): Citation {
  const source = sources[provisionId];
  if (!source) throw new RangeError(`sources has no entry for provisionId ${provisionId}`);
  const { actId, article } = parseProvisionId(provisionId);
  return {
    act: getCatalogAct(actId).title,
    actId,
    article,
    label: formatCitationLabel({ actId, article, label: source.label }),
    editionDate: source.editionDate,
    url: getActUrl(actId),
    hash: source.hash,
    paragraphIndexes: [],
  };
}
