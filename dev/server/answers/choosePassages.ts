import { MAX_CITATION_COUNT } from '../../../apps/server/src/features/answers/evidence.ts';
import { isFineDiscount } from '../../../apps/server/src/features/answers/passages/computeSums.ts';
import {
  isLinkedTo,
  isOverriddenBy,
  type Passage,
} from '../../../apps/server/src/features/answers/passages/passage.ts';

const MAX_PASSAGE_COUNT = 5;
const MAX_PROVISION_SCORE_GAP = 5;
/** For a second rule of a provision that is already shown. */
const MAX_RULE_SCORE_GAP = 2;

/** Chooses what to show of the passages that a model would have received: the first, close matches and links. */
export function choosePassages(passages: readonly Passage[]): Passage[] {
  const [lead] = passages;
  if (!lead) return [];
  const bestScore = Math.max(...passages.map(({ score }) => score));
  const isMatch = (passage: Passage): boolean => {
    const isFirstRule = passages.find(({ provision }) => provision.id === passage.provision.id) === passage;
    return (
      passage.origin === 'reference' ||
      bestScore - passage.score <= (isFirstRule ? MAX_PROVISION_SCORE_GAP : MAX_RULE_SCORE_GAP)
    );
  };
  const matches = passages.filter(
    (passage) =>
      isMatch(passage) || passages.some((other) => isMatch(other) && isOverriddenBy(other, passage)),
  );
  const links = passages.filter((passage) => isLinkedTo(lead, passage));
  const candidates = [...new Set([lead, ...links.filter(isFineDiscount), ...matches, ...links])].filter(
    (passage) =>
      (passage === lead || passage.origin === 'reference' || passage.summary !== undefined) &&
      // A peacetime penalty beside today's penalty of the same article only confuses.
      !passages.some(
        (other) => other.provision.id === passage.provision.id && isOverriddenBy(passage, other),
      ),
  );
  const groups = [...Map.groupBy(candidates, ({ provision }) => provision.id).values()].slice(
    0,
    MAX_CITATION_COUNT,
  );
  const chosen = [
    ...groups.flatMap((group) => group.slice(0, 1)),
    ...groups.flatMap((group) => group.slice(1)),
  ].slice(0, MAX_PASSAGE_COUNT);
  return candidates.filter((passage) => chosen.includes(passage));
}
