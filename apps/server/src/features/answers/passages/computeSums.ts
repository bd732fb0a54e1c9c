import { formatAmount } from '@legal-rights/content/fines';
import { extractFigures, type Figure } from '@legal-rights/legislation/figures';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { describeBudgetUnits } from './describeBudgetUnits.ts';
import { isLinkedTo, type Passage } from './passage.ts';

const FINE_DISCOUNT = /сплат.*50%|50%.*сплат/;

function findHryvniaFigures(text: string): Figure[] {
  return extractFigures(text).filter(({ unit }) => unit === 'hryvnia');
}

export function isFineDiscount({ summary = '' }: Passage): boolean {
  return FINE_DISCOUNT.test(summary);
}

function computeDiscountedFines(passages: readonly Passage[]): string[] {
  const discounts = passages.filter(isFineDiscount);
  return passages.flatMap((passage) => {
    const [fine] = findHryvniaFigures(/штраф.*/.exec(passage.summary ?? '')?.[0] ?? '');
    const discount = discounts.find((candidate) => isLinkedTo(passage, candidate));
    if (!fine || !discount) return [];
    return [
      `50% від штрафу ${formatAmount(fine.value)} грн – це ${formatAmount(fine.value / 2)} грн (за умов ${discount.provision.citationLabel}).`,
    ];
  });
}

/** Returns sentences with the sums that follow from `passages`. A model is not trusted with arithmetic. */
export function computeSums(index: LegislationIndex, passages: readonly Passage[]): string[] {
  return [...new Set(computeDiscountedFines(passages)), ...describeBudgetUnits(index, passages)];
}
