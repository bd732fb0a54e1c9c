import { createFigureMatcher, type Figure } from '@legal-rights/legislation/figures';
import type { Evidence } from '../evidence.ts';
import { getSourceTexts, isOverriddenBy, type Passage } from '../passages/passage.ts';
import { splitSentence } from './splitSentence.ts';

const WARTIME_WORDING = /воєнн|особлив\p{L}+ період|зараз/iu;
const PEACETIME_WORDING = /мирн|звичайн|загальн\p{L}+ правил|раніше/iu;

/** Finds the figures of a displaced rule that `prose` gives first, or gives as today's sum. */
export function findPeacetimeFigures(
  figures: readonly Figure[],
  prose: string,
  citedPassages: readonly Passage[],
  { passages }: Evidence,
): Figure[] {
  const { displaced = [], current = [] } = Object.groupBy(citedPassages, (passage) =>
    passages.some((other) => isOverriddenBy(passage, other)) ? 'displaced' : 'current',
  );
  const isDisplaced = createFigureMatcher(displaced.flatMap(getSourceTexts));
  const isCurrent = createFigureMatcher(current.flatMap(getSourceTexts));
  return figures
    .filter(({ unit }) => unit)
    .filter((figure, index) => {
      if (!isDisplaced(figure) || isCurrent(figure)) return false;
      const { before, after } = splitSentence(figure, prose);
      const isUnmarkedSum = figure.unit === 'hryvnia' && !PEACETIME_WORDING.test(before + after);
      return isUnmarkedSum || (index === 0 && !WARTIME_WORDING.test(prose.slice(0, figure.start)));
    });
}
