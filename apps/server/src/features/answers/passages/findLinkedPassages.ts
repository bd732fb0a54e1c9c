import { parseProvisionId } from '@legal-rights/content/sources';
import type { LegislationIndex, Rule, SearchResult } from '@legal-rights/legislation/search';
import { createPassage, type Passage } from './passage.ts';

/** A longer list of articles would crowd out the matches. */
const MAX_NAMED_PROVISION_COUNT = 3;

/** A summary can be shown only when the articles that it names are retrieved too. */
function findNamedProvisions(index: LegislationIndex, { provision, rule }: Passage): Rule['links'] {
  const provisionIds = index
    .findReferences(rule?.summary ?? '')
    .flatMap(({ actId = provision.actId, provisionIds: ids }) =>
      ids.filter((id) => parseProvisionId(id).actId === actId),
    )
    .filter((id) => id !== provision.id && !rule?.links.some((link) => link.provisionId === id));
  return provisionIds.length <= MAX_NAMED_PROVISION_COUNT
    ? provisionIds.map((provisionId) => ({ provisionId }))
    : [];
}

function resolveLink(
  index: LegislationIndex,
  results: readonly SearchResult[],
  source: Passage,
  { provisionId, paragraphIndex }: Rule['links'][number],
): Passage[] {
  const provision = index.getProvision(provisionId);
  if (provision?.status !== 'in_force') return [];
  const rankedRules: Rule[] =
    results.find((result) => result.provision.id === provisionId)?.rules ??
    provision.rules.toSorted((left, right) => Number(right.isCore ?? 0) - Number(left.isCore ?? 0));
  const rules = rankedRules.filter(
    ({ paragraphIndexes }) =>
      paragraphIndex === undefined ||
      paragraphIndexes.length === 0 ||
      paragraphIndexes.includes(paragraphIndex),
  );
  const rule =
    rules.find(({ period }) => source.rule?.period === 'peacetime' && period === 'wartime') ?? rules[0];
  const passage = createPassage(provision, rule);
  return [
    rule || paragraphIndex === undefined ? passage : { ...passage, paragraphIndexes: [paragraphIndex] },
  ];
}

/** Returns the rules that `source` depends on. `results` chooses among the rules of a linked provision. */
export function findLinkedPassages(
  index: LegislationIndex,
  results: readonly SearchResult[],
  source: Passage,
): Passage[] {
  return [...(source.rule?.links ?? []), ...findNamedProvisions(index, source)].flatMap((link) =>
    resolveLink(index, results, source, link),
  );
}
