import { HOTLINES } from '@legal-rights/content/hotlines';
import { createFigureMatcher, extractClaimedFigures, type Figure } from '@legal-rights/legislation/figures';
import type { Evidence } from '../evidence.ts';
import { computeSums } from '../passages/computeSums.ts';
import { getSourceTexts, isOverriddenBy, type Passage } from '../passages/passage.ts';
import { isOfferedForConfirmation, isStatedAsUserFact } from './userFigures.ts';
import { createViolations, type Violation } from './violation.ts';

const PHONE_NUMBERS = `Телефони: 101; 103; ${Object.values(HOTLINES)
  .map(({ phone }) => phone)
  .join('; ')}`;
const AFFIRMATION = /^(?:так|правильно|вірно|саме так|це правда|ви маєте рацію)(?!\p{L})/iu;
const WARTIME_WORDING = /воєнн|особлив\p{L}+ період|мобілізаці/iu;

/** The parts of some codes are unnumbered, so «ч. 3» is checked against the position of the paragraph. */
function describePartNumbers({ provision, paragraphIndexes }: Passage): string {
  const partNumbers = paragraphIndexes.map(
    (index) => provision.paragraphs.slice(0, index + 1).filter(({ text }) => /^\p{Lu}/u.test(text)).length,
  );
  return `Частини: ${partNumbers.join('; ')}`;
}

/** Finds a figure of a displaced rule that comes before anything about the rule that applies today. */
function findLeadingPeacetimeFigures(
  figures: readonly Figure[],
  prose: string,
  citedPassages: readonly Passage[],
  { passages }: Evidence,
): Figure[] {
  const isDisplaced = (passage: Passage): boolean => passages.some((other) => isOverriddenBy(passage, other));
  const isDisplacedFigure = createFigureMatcher(citedPassages.filter(isDisplaced).flatMap(getSourceTexts));
  const isCurrentFigure = createFigureMatcher(
    citedPassages.filter((passage) => !isDisplaced(passage)).flatMap(getSourceTexts),
  );
  return figures
    .filter(({ unit }) => unit)
    .slice(0, 1)
    .filter(
      (figure) =>
        isDisplacedFigure(figure) &&
        !isCurrentFigure(figure) &&
        !WARTIME_WORDING.test(prose.slice(0, figure.start).replace(/[^.;]*$/, '')),
    );
}

export function verifyFigures(
  prose: string,
  citedPassages: readonly Passage[],
  evidence: Evidence,
): Violation[] {
  const { index, question, previousQuestions, request } = evidence;
  const isInLaw = createFigureMatcher([
    PHONE_NUMBERS,
    ...citedPassages.flatMap(getSourceTexts),
    ...citedPassages.map(describePartNumbers),
    ...computeSums(index, citedPassages),
  ]);
  const isInDocument = createFigureMatcher([request.documentText ?? '', request.documentAnalysisText ?? '']);
  const userFigures = [question, ...previousQuestions].flatMap(extractClaimedFigures);
  // People omit units («мені 23», «їхав 80»), so the value alone identifies the user's figure.
  const isFromUser = (figure: Figure): boolean => userFigures.some(({ value }) => value === figure.value);

  const figures = extractClaimedFigures(prose).filter(
    (figure) => !isInDocument(figure) && !(isFromUser(figure) && isStatedAsUserFact(figure, prose)),
  );
  const unsupportedFigures = figures.filter((figure) => !isInLaw(figure));
  const affirmedFigures = extractClaimedFigures(AFFIRMATION.test(prose) ? question : '').filter(
    (figure) =>
      figure.unit && !isInLaw(figure) && !isInDocument(figure) && isOfferedForConfirmation(figure, question),
  );
  const getTexts = (list: Figure[]): string[] => list.map(({ text }) => text);
  return [
    ...createViolations(
      'unsupported_figure',
      getTexts(unsupportedFigures.filter((figure) => !isFromUser(figure))),
    ),
    ...createViolations(
      'confirmed_user_figure',
      getTexts([...unsupportedFigures.filter(isFromUser), ...affirmedFigures]),
    ),
    ...createViolations(
      'peacetime_rule_first',
      getTexts(findLeadingPeacetimeFigures(figures, prose, citedPassages, evidence)),
    ),
  ];
}
