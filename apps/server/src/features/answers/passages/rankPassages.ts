import type { LegislationIndex, SearchResult } from '@legal-rights/legislation/search';
import { findLinkedPassages } from './findLinkedPassages.ts';
import {
  createPassage,
  getPassageKey,
  isLinkedTo,
  isOverriddenBy,
  isSanction,
  type Passage,
} from './passage.ts';

const MAX_RULES_PER_PROVISION = 3;
const MAX_RULES_OF_BEST_PROVISION = 4;
/** A further rule of a provision must score within this distance of its best rule. */
const MAX_RULE_SCORE_GAP = 6;
/** The links of this many passages are followed, and placed after twice as many matches. */
const LINK_SOURCE_COUNT = 3;
const MAX_SANCTION_SCORE_GAP = 3;
const PENALTY_QUESTION =
  /(?:який|яка|яке|какой|какое|розмір|размер|сума|сумма) (?:\p{L}+ )?(?:штраф|покаранн|наказани)|^штраф\S* за |(?:що|шо|чим|что|чем) (?:\p{L}+ ){0,3}(?:буде|загрожу|грозит|світит)|доведеться (?:за|с)платити/iu;

function splitResult({ provision, rules, paragraphIndexes, score, origin }: SearchResult): Passage[] {
  const isAnnotated = paragraphIndexes.every((index) =>
    rules.some((rule) => rule.paragraphIndexes.includes(index)),
  );
  // A matching guide raises a provision above its rules, and the best rule takes that score.
  const passages = rules.map((rule, index) => ({
    ...createPassage(provision, rule),
    score: isAnnotated && index === 0 ? score : rule.score,
    origin,
  }));
  return [...(isAnnotated ? [] : [{ provision, paragraphIndexes, score, origin }]), ...passages]
    .filter((passage) => origin === 'reference' || passage.score >= score - MAX_RULE_SCORE_GAP)
    .slice(0, MAX_RULES_PER_PROVISION);
}

/** The rest of the best provision often holds the exception or the deadline that the question does not mention. */
function getSiblingPassages({ provision, rules }: SearchResult): Passage[] {
  return rules.slice(0, MAX_RULES_OF_BEST_PROVISION).map((rule) => createPassage(provision, rule));
}

/** Keeps the first position and the best score of a rule that was reached twice. */
function removeDuplicates(passages: readonly Passage[]): Passage[] {
  const groups = Map.groupBy(passages, getPassageKey);
  return [...groups.values()].map((group) =>
    group.reduce((best, passage) => (passage.score > best.score ? passage : best)),
  );
}

/** Provisions that the question names come first, in the order of `results`. */
function compareMatches(left: Passage, right: Passage): number {
  const isReferenced = [left, right].map(({ origin }) => origin === 'reference');
  return isReferenced.includes(true)
    ? Number(isReferenced[1]) - Number(isReferenced[0])
    : right.score - left.score;
}

/** A person who asks about a penalty needs the sanction before the duty that it enforces. */
function findRequestedSanction(passages: readonly Passage[], question: string): Passage[] {
  const [best] = passages;
  if (!best || best.origin === 'reference' || !PENALTY_QUESTION.test(question)) return [];
  const isRelevant = (passage: Passage): boolean =>
    isLinkedTo(best, passage) || passage.score >= best.score - MAX_SANCTION_SCORE_GAP;
  return passages.filter((passage) => isSanction(passage) && isRelevant(passage)).slice(0, 1);
}

/** Orders the matching rules and the rules that they link to. A wartime rule precedes the one that it displaces. */
export function rankPassages(
  index: LegislationIndex,
  results: readonly SearchResult[],
  question: string,
): Passage[] {
  const followLinks = (passage: Passage): Passage[] => findLinkedPassages(index, results, passage);
  const matches = results.flatMap(splitResult).sort(compareMatches);
  const context = [
    ...matches.slice(0, LINK_SOURCE_COUNT).flatMap(followLinks),
    ...results.slice(0, 1).flatMap(getSiblingPassages),
  ];
  const passages = removeDuplicates(matches.toSpliced(2 * LINK_SOURCE_COUNT, 0, ...context));
  return removeDuplicates(
    [...findRequestedSanction(passages, question), ...passages].flatMap((passage) => [
      ...[...passages, ...followLinks(passage)]
        .filter((candidate) => isOverriddenBy(passage, candidate))
        .slice(0, 1),
      passage,
    ]),
  );
}
