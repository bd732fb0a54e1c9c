import type {
  IndexedProvision,
  LegislationIndex,
  Rule,
  SearchResult,
} from '@legal-rights/legislation/search';
import { isLinkedTo, isOverriddenBy, type Passage } from './passage.ts';

const MAX_RULES_PER_PROVISION = 3;
/** A further rule of a provision must score this share of its best rule. */
const MIN_RULE_SCORE_RATIO = 0.72;
/** The links of this many passages are followed, and placed after twice as many matches. */
const LINK_SOURCE_COUNT = 3;
const MIN_SANCTION_SCORE_RATIO = 0.8;
const PENALTY_AMOUNT_QUESTION =
  /(?:який|яка|яке|какой|какое|розмір|размер|сума|сумма) (?:\p{L}+ )?(?:штраф|покаранн|наказани)|^штраф\S* за /iu;
const SANCTION_SUMMARY = /штраф.*\d грн|позбавлення\S* волі/;

type Link = Rule['links'][number];

function createRulePassage(
  provision: IndexedProvision,
  rule: Rule,
  score: number,
  origin: Passage['origin'],
): Passage {
  // A rule loses its paragraph indexes when the provision changes.
  const paragraphIndexes =
    rule.paragraphIndexes.length > 0 ? rule.paragraphIndexes : [...provision.paragraphs.keys()];
  return { provision, rule, paragraphIndexes, score, origin };
}

function splitResult({ provision, rules, paragraphIndexes, score, origin }: SearchResult): Passage[] {
  const [bestRule, ...otherRules] = rules;
  const isCovered =
    paragraphIndexes.length === 0 ||
    rules.some((rule) => rule.paragraphIndexes.includes(paragraphIndexes[0]!));
  const isRuleBest = bestRule !== undefined && isCovered;
  const furtherRules = (isRuleBest ? otherRules : rules).filter(
    (rule) => origin === 'reference' || rule.score >= score * MIN_RULE_SCORE_RATIO,
  );
  return [
    isRuleBest
      ? createRulePassage(provision, bestRule, score, origin)
      : { provision, paragraphIndexes, score, origin },
    ...furtherRules.map((rule) => createRulePassage(provision, rule, rule.score, origin)),
  ].slice(0, MAX_RULES_PER_PROVISION);
}

function resolveLink(
  index: LegislationIndex,
  results: readonly SearchResult[],
  source: Passage,
  { provisionId, paragraphIndex }: Link,
): Passage[] {
  const provision = index.getProvision(provisionId);
  if (provision?.status !== 'in_force') return [];
  const rankedRules = results.find((result) => result.provision.id === provisionId)?.rules;
  const rules = (
    rankedRules ??
    provision.rules.toSorted((left, right) => Number(right.isCore ?? 0) - Number(left.isCore ?? 0))
  ).filter(
    ({ paragraphIndexes }) =>
      paragraphIndex === undefined ||
      paragraphIndexes.length === 0 ||
      paragraphIndexes.includes(paragraphIndex),
  );
  const rule =
    (source.rule?.period === 'peacetime' ? rules.find(({ period }) => period === 'wartime') : undefined) ??
    rules[0];
  if (rule) return [createRulePassage(provision, rule, 0, 'link')];
  return [
    {
      provision,
      paragraphIndexes: paragraphIndex === undefined ? [...provision.paragraphs.keys()] : [paragraphIndex],
      score: 0,
      origin: 'link',
    },
  ];
}

function removeDuplicates(passages: readonly Passage[]): Passage[] {
  const groups = Map.groupBy(
    passages,
    ({ provision, rule, paragraphIndexes }) => provision.id + (rule?.summary ?? paragraphIndexes.join()),
  );
  return [...groups.values()].map((group) =>
    group.reduce((best, passage) => (passage.score > best.score ? passage : best)),
  );
}

/** A person who asks for the size of a penalty needs the sanction before the duty that it enforces. */
function findRequestedSanction(passages: readonly Passage[], question: string): Passage[] {
  const [best] = passages;
  if (!best || !PENALTY_AMOUNT_QUESTION.test(question)) return [];
  const isRelevant = (passage: Passage): boolean =>
    isLinkedTo(best, passage) || passage.score >= best.score * MIN_SANCTION_SCORE_RATIO;
  return passages
    .filter((passage) => SANCTION_SUMMARY.test(passage.rule?.summary ?? '') && isRelevant(passage))
    .slice(0, 1);
}

/** Orders the matching rules and the rules that they link to. A wartime rule precedes the one that it displaces. */
export function rankPassages(
  index: LegislationIndex,
  results: readonly SearchResult[],
  question: string,
): Passage[] {
  const followLinks = (passage: Passage): Passage[] =>
    (passage.rule?.links ?? []).flatMap((link) => resolveLink(index, results, passage, link));
  const matches = results
    .flatMap(splitResult)
    .sort(
      (left, right) =>
        Number(right.origin === 'reference') - Number(left.origin === 'reference') ||
        right.score - left.score,
    );
  const passages = removeDuplicates(
    matches.toSpliced(2 * LINK_SOURCE_COUNT, 0, ...matches.slice(0, LINK_SOURCE_COUNT).flatMap(followLinks)),
  );
  return removeDuplicates(
    [...findRequestedSanction(passages, question), ...passages].flatMap((passage) => [
      ...[...passages, ...followLinks(passage)]
        .filter((candidate) => isOverriddenBy(passage, candidate))
        .slice(0, 1),
      passage,
    ]),
  );
}
