import { MAX_CITATION_COUNT } from '../../../apps/server/src/features/answers/evidence.ts';
import {
  isLinkedTo,
  isOverriddenBy,
  type Passage,
} from '../../../apps/server/src/features/answers/passages/passage.ts';

const MIN_SCORE_RATIO = 0.7;

/** Chooses what to show of the passages that a model would have received: the first, close matches and links. */
export function choosePassages(passages: readonly Passage[]): Passage[] {
  const [lead] = passages;
  if (!lead) return [];
  const minScore = Math.max(...passages.map(({ score }) => score)) * MIN_SCORE_RATIO;
  const matches = passages.filter(({ score, origin }) => origin === 'reference' || score >= minScore);
  const links = passages.filter((passage) => isLinkedTo(lead, passage));
  return (
    [...new Set([lead, ...matches, ...links])]
      // A peacetime penalty beside today's penalty of the same article only confuses.
      .filter(
        (passage) =>
          !passages.some(
            (other) => other.provision.id === passage.provision.id && isOverriddenBy(passage, other),
          ),
      )
      .slice(0, MAX_CITATION_COUNT)
  );
}
