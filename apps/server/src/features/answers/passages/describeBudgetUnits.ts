import { formatAmount } from '@legal-rights/content/fines';
import { extractFigures, isFine } from '@legal-rights/legislation/figures';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { getParagraphTexts, type Passage } from './passage.ts';

const PENAL_CODE_IDS = ['8073-10', '2341-14'];

/** A sum that the budget law sets each year and other acts use as a unit. */
const SUBSISTENCE_MINIMUM = {
  title: 'Прожитковий мінімум для працездатних осіб',
  provisionId: '4695-20:7',
  paragraphStart: 'працездатних осіб -',
  multiplePattern: /\d%? прожитков\p{L}+ мінімум\p{L}* для працездатних/u,
};
const MINIMUM_WAGE = {
  title: 'Мінімальна зарплата',
  provisionId: '4695-20:8',
  paragraphStart: 'у місячному розмірі -',
  multiplePattern: /\d мінімальн\p{L}+ зарплат/u,
};

function findBudgetSum(
  index: LegislationIndex,
  { provisionId, paragraphStart }: typeof MINIMUM_WAGE,
): { year: number; amount: number } | undefined {
  const texts = index.getProvision(provisionId)?.paragraphs.map(({ text }) => text) ?? [];
  const year = extractFigures(texts[0] ?? '').find(({ unit }) => unit === 'calendar_year');
  const amount = extractFigures(texts.find((text) => text.startsWith(paragraphStart)) ?? '').find(
    ({ unit }) => unit === 'hryvnia',
  );
  return year && amount && { year: year.value, amount: amount.value };
}

function describeThresholdUnit(index: LegislationIndex): string {
  const sum = findBudgetSum(index, SUBSISTENCE_MINIMUM);
  const example = sum ? ` Для порушень ${sum.year} року це ${formatAmount(sum.amount / 2)} грн.` : '';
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

/** Gives in hryvnias the units that `passages` count in, each with the year of the imported budget law. */
export function describeBudgetUnits(index: LegislationIndex, passages: readonly Passage[]): string[] {
  const sentences = [SUBSISTENCE_MINIMUM, MINIMUM_WAGE]
    .filter(({ multiplePattern }) => passages.some(({ summary = '' }) => multiplePattern.test(summary)))
    .flatMap((unit) => {
      const sum = findBudgetSum(index, unit);
      return sum
        ? `${unit.title} за бюджетом ${sum.year} року – ${formatAmount(sum.amount)} грн. Цю суму встановлюють щороку.`
        : [];
    });
  return passages.some(hasQualifyingThreshold) ? [...sentences, describeThresholdUnit(index)] : sentences;
}
