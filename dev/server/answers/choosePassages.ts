import { MAX_CITATION_COUNT } from '../../../apps/server/src/features/answers/evidence.ts';
import { isFineDiscount } from '../../../apps/server/src/features/answers/passages/computeSums.ts';
import {
  isLinkedTo,
  isOverriddenBy,
  type Passage,
} from '../../../apps/server/src/features/answers/passages/passage.ts';
import { getMaxScoreGap, isRestatement } from './comparePassages.ts';

const MAX_PASSAGE_COUNT = 5;

function findCloseMatches(lead: Passage, passages: readonly Passage[], question: string): Passage[] {
  const bestScore = Math.max(...passages.map(({ score }) => score));
  const matches = passages.filter((passage) => {
    const isFirstRule = passages.find(({ provision }) => provision.id === passage.provision.id) === passage;
    const maxGap = getMaxScoreGap(passage, lead, question, isFirstRule);
    return passage.origin === 'reference' || bestScore - passage.score <= maxGap;
  });
  return passages.filter((passage) =>
    matches.some((match) => match === passage || isOverriddenBy(match, passage)),
  );
}

/** Chooses what to show of the passages that a model would have received: the first, close matches and links. */
export function choosePassages(passages: readonly Passage[], question: string): Passage[] {
  const [lead] = passages;
  if (!lead) return [];
  const links = passages.filter((passage) => isLinkedTo(lead, passage));
  const candidates = [
    ...new Set([
      lead,
      ...links.filter(isFineDiscount),
      ...findCloseMatches(lead, passages, question),
      ...links,
    ]),
  ]
    .filter(
      (passage) =>
        (passage === lead || passage.origin === 'reference' || passage.summary !== undefined) &&
        // A peacetime penalty beside today's penalty of the same article only confuses.
        !passages.some(
          (other) => other.provision.id === passage.provision.id && isOverriddenBy(passage, other),
        ),
    )
    .filter(
      (passage, index, others) =>
        passage.origin === 'reference' ||
        !others.slice(0, index).some((other) => isRestatement(passage, other)),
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
