import { createCitation, type ProvisionSources } from '@legal-rights/content/sources';
import type { Citation } from '@legal-rights/contracts/legislation';

export function collectCitations(
  texts: readonly ({ provisionIds?: string[] } | undefined)[],
  sources: ProvisionSources,
): Citation[] {
  const provisionIds = new Set(texts.flatMap((text) => text?.provisionIds ?? []));
  return [...provisionIds].map((provisionId) => createCitation(provisionId, sources));
}
