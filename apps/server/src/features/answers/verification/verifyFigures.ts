import { HOTLINES } from '@legal-rights/content/hotlines';
import {
  createFigureMatcher,
  extractClaimedFigures,
  extractFigures,
  type Figure,
} from '@legal-rights/legislation/figures';
import type { Evidence } from '../evidence.ts';
import { computeSums } from '../passages/computeSums.ts';
import { getSourceTexts, type Passage } from '../passages/passage.ts';
import { findPeacetimeFigures } from './findPeacetimeFigures.ts';
import { isOfferedForConfirmation, isStatedAsUserFact } from './userFigures.ts';
import { createViolations, type Violation } from './violation.ts';

const PHONE_NUMBERS = `Телефони: 101; 103; ${Object.values(HOTLINES)
  .map(({ phone }) => phone)
  .join('; ')}`;
const AFFIRMATION = /^(?:так|правильно|вірно|саме так|це правда|ви маєте рацію)(?!\p{L})/iu;

/** The parts of some codes are unnumbered, so «ч. 3» is checked against the position of the paragraph. */
function describePartNumbers({ provision, paragraphIndexes }: Passage): string {
  const partNumbers = paragraphIndexes.map(
    (index) => provision.paragraphs.slice(0, index + 1).filter(({ text }) => /^\p{Lu}/u.test(text)).length,
  );
  return `Частини: ${partNumbers.join('; ')}`;
}

function reportFigures(kind: Violation['kind'], figures: readonly Figure[]): Violation[] {
  const excerpts = figures.map(({ text }) => text);
  return createViolations(kind, excerpts);
}

export function verifyFigures(
  prose: string,
  citedPassages: readonly Passage[],
  evidence: Evidence,
): Violation[] {
  const { index, question, previousQuestions, request } = evidence;
  const isInLaw = createFigureMatcher(
    citedPassages.flatMap((passage) => [...getSourceTexts(passage), describePartNumbers(passage)]),
  );
  const hasOtherSource = createFigureMatcher([
    PHONE_NUMBERS,
    ...computeSums(index, citedPassages),
    request.documentText ?? '',
    request.documentAnalysisText ?? '',
  ]);
  // People omit units («мені 23», «їхав 80»), so the value alone identifies the user's figure.
  const userValues = new Set(
    [question, ...previousQuestions].flatMap(extractFigures).map(({ value }) => value),
  );
  const disputedFigures = extractClaimedFigures(question).filter((figure) =>
    isOfferedForConfirmation(figure, question),
  );
  const isUserFact = (figure: Figure): boolean =>
    userValues.has(figure.value) &&
    isStatedAsUserFact(
      figure,
      prose,
      disputedFigures.some(({ value }) => value === figure.value),
    );

  const claims = extractClaimedFigures(prose).filter(
    (figure) => !hasOtherSource(figure) && !isUserFact(figure),
  );
  // A bare «Так» confirms the question's figure without repeating it.
  const affirmedFigures = AFFIRMATION.test(prose)
    ? disputedFigures.filter((figure) => !hasOtherSource(figure))
    : [];
  const { confirmed = [], invented = [] } = Object.groupBy(
    [...claims, ...affirmedFigures].filter((figure) => !isInLaw(figure)),
    ({ value }) => (userValues.has(value) ? 'confirmed' : 'invented'),
  );
  return [
    ...reportFigures('unsupported_figure', invented),
    ...reportFigures('confirmed_user_figure', confirmed),
    ...reportFigures('peacetime_rule_first', findPeacetimeFigures(claims, prose, citedPassages, evidence)),
  ];
}
