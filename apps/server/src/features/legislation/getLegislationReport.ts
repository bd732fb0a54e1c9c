import { loadContentInventory } from '@legal-rights/content/inventory';
import { createCitation } from '@legal-rights/content/sources';
import type { LegislationReport, OutdatedContent } from '@legal-rights/contracts/legislationReport';
import type { Provision } from '@legal-rights/legislation/provisions';
import type { ServerContext } from '../../context.ts';
import { findProvisionVersion } from './actStore.ts';
import { listActStatuses } from './listActs.ts';

function joinParagraphs(provision: Provision | undefined): string | null {
  return provision?.status === 'in_force' ? provision.paragraphs.map(({ text }) => text).join('\n') : null;
}

export async function getLegislationReport(context: ServerContext): Promise<LegislationReport> {
  const { index } = context.legislation;
  const outdatedContent: OutdatedContent[] = [];
  for (const { kind, id, title, sources } of await loadContentInventory()) {
    for (const [provisionId, source] of Object.entries(sources)) {
      const current = index.getProvision(provisionId);
      if (!index.hasWordingChanged(provisionId, source?.hash ?? '')) continue;
      const citation = createCitation(provisionId, sources);
      outdatedContent.push({
        kind,
        contentId: id,
        title: kind === 'annotations' ? citation.act : title,
        provisionId,
        citationLabel: citation.label,
        oldText: joinParagraphs((await findProvisionVersion(context, citation))?.provision),
        newText: joinParagraphs(current),
      });
    }
  }
  return { acts: await listActStatuses(context), outdatedContent };
}
