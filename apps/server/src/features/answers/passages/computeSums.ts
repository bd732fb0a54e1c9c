import { formatAmount } from '@legal-rights/content/fines';
import { extractFigures, isFine, type Figure } from '@legal-rights/legislation/figures';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { getParagraphTexts, isLinkedTo, type Passage } from './passage.ts';

const SUBSISTENCE_MINIMUM_PROVISION_ID = '4695-20:7';
const PENAL_CODE_IDS = ['8073-10', '2341-14'];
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

/** The sum depends on the budget of the offence's year, so it is given with the year of the imported budget. */
function describeThresholdUnit(index: LegislationIndex): string {
  const paragraphs = index.getProvision(SUBSISTENCE_MINIMUM_PROVISION_ID)?.paragraphs ?? [];
  const year = extractFigures(paragraphs[0]?.text ?? '').find(({ unit }) => unit === 'calendar_year');
  const [minimum] = findHryvniaFigures(
    paragraphs.find(({ text }) => text.startsWith('працездатних осіб -'))?.text ?? '',
  );
  const example =
    year && minimum ? ` Для порушень ${year.value} року це ${formatAmount(minimum.value / 2)} грн.` : '';
  return `Для вартості майна чи розміру шкоди один неоподатковуваний мінімум – це половина прожиткового мінімуму для працездатних осіб на початок року.${example}`;
}

function hasQualifyingThreshold(passage: Passage): boolean {
  return (
    PENAL_CODE_IDS.includes(passage.provision.actId) &&
    [passage.summary ?? '', ...getParagraphTexts(passage)].some(
      (text) =>
        /разів перевищу.{0,40}неоподатков/.test(text) ||
        extractFigures(text).some((figure) => figure.unit === 'tax_free_minimum' && !isFine(figure, text)),
    )
  );
}

/** Returns sentences with the sums that follow from `passages`. A model is not trusted with arithmetic. */
export function computeSums(index: LegislationIndex, passages: readonly Passage[]): string[] {
  const thresholdUnit = passages.some(hasQualifyingThreshold) ? [describeThresholdUnit(index)] : [];
  return [...new Set(computeDiscountedFines(passages)), ...thresholdUnit];
}
