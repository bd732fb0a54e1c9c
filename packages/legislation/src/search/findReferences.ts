import { ACT_CATALOG, getCatalogAct } from '@legal-rights/content/acts';
import { parseReferences, type ParsedReference } from './parseReferences.ts';
import type { IndexedProvision, ProvisionReference } from './types.ts';

/** Returns a function that resolves the references in a text to provisions. */
export function createReferenceFinder(
  provisions: Iterable<IndexedProvision>,
): (text: string) => ProvisionReference[] {
  const actOrder = new Map(ACT_CATALOG.map(({ actId }, index) => [actId, index]));
  const sortedProvisions = [...provisions].sort(
    (left, right) => actOrder.get(left.actId)! - actOrder.get(right.actId)!,
  );
  const importedActIds = new Set(
    sortedProvisions.filter(({ paragraphs }) => paragraphs[0]).map(({ actId }) => actId),
  );
  const byNumber = Map.groupBy(sortedProvisions, ({ article }) => article.split('/').at(-1));
  const byFlattenedNumber = Map.groupBy(sortedProvisions, ({ article }) => article.replaceAll('-', ''));

  function findCandidates({ article, unit, actId, scopeKey }: ParsedReference): IndexedProvision[] {
    const isEligible = (provision: IndexedProvision): boolean =>
      actId && getCatalogAct(actId).structure === 'points'
        ? provision.actId === actId
        : (!actId || provision.actId === actId) &&
          provision.label.startsWith(unit === 'point' ? 'п.' : 'ст.');
    // People also write 210-1 as 210.1 or 2101, and cite subpoint 31.4.3 of point 31.4.
    const candidates =
      [
        byNumber.get(article),
        byNumber.get(article.replace('.', '-')),
        byNumber.get(article.split('.').slice(0, 2).join('.')),
        article.length > 3 ? byFlattenedNumber.get(article) : undefined,
      ]
        .map((group) => group?.filter(isEligible) ?? [])
        .find((group) => group.length > 0) ?? [];
    const scopedCandidates = candidates.filter((provision) =>
      scopeKey ? provision.article.includes(`${scopeKey}/`) : !provision.article.includes('/'),
    );
    return scopedCandidates.length > 0 ? scopedCandidates : candidates;
  }

  return function findReferences(input) {
    return parseReferences(input).flatMap((reference) => {
      const { text, article, actId } = reference;
      const candidates = reference.namesOtherDocument ? [] : findCandidates(reference);
      // A bare number that denotes no provision is a year or a sum.
      if (!reference.unit && candidates.length === 0) return [];
      const provisionIds = candidates.filter(({ status }) => status === 'in_force').map(({ id }) => id);
      let status: ProvisionReference['status'] = 'unresolved';
      if (actId && provisionIds.length > 0) status = 'in_force';
      else if (actId && importedActIds.has(actId))
        status = candidates.length > 0 ? 'excluded' : 'nonexistent';
      return [{ text, article, actId, status, provisionIds }];
    });
  };
}
