import { annotateFines } from '@legal-rights/legislation/figures';
import { normalizeText } from '@legal-rights/content/text';
import { QUOTE_PREFIX } from '../answerText.ts';
import { getCitedPassages, type Draft, type Evidence } from '../evidence.ts';
import { getParagraphTexts, type Passage } from '../passages/passage.ts';
import { verifyFigures } from './verifyFigures.ts';
import { verifyReferences } from './verifyReferences.ts';
import { createViolations, type Violation } from './violation.ts';

const RUSSIAN_MARKER =
  /[ыэъё]|(?<![\p{L}-])(?:и|или|если|что|нет|как|только|нужно|можно|от|составляет)(?!\p{L})/giu;
const UKRAINIAN_MARKER = /[іїєґ’]/gi;
const MAX_FOREIGN_RATIO = 0.25;

function isUkrainian(text: string): boolean {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    countMatches(RUSSIAN_MARKER) <= countMatches(UKRAINIAN_MARKER) * MAX_FOREIGN_RATIO &&
    countMatches(/[^\P{L}\p{Script=Cyrillic}]/gu) <= countMatches(/\p{L}/gu) * MAX_FOREIGN_RATIO
  );
}

function findAlteredQuotes(
  quoteLines: readonly string[],
  citedPassages: readonly Passage[],
  { request }: Evidence,
): string[] {
  const quotableText = [
    ...citedPassages.flatMap(getParagraphTexts).map(annotateFines),
    request.documentText,
    request.documentAnalysisText,
  ].join('\n');
  return quoteLines.filter(
    (line) => !quotableText.includes(line.slice(QUOTE_PREFIX.length).replace(/…$/, '')),
  );
}

/** Returns each way in which `draft` claims more than `evidence` supports. Only a draft with none is shown. */
export function verifyAnswer(draft: Draft, evidence: Evidence): Violation[] {
  if (draft.outcome !== 'answered') return [];
  if (!/\p{L}/u.test(draft.text)) return createViolations('malformed_output', ['']);
  const citedPassages = getCitedPassages(draft, evidence);
  const { quoteLines = [], proseLines = [] } = Object.groupBy(draft.text.split('\n'), (line) =>
    line.startsWith(QUOTE_PREFIX) ? 'quoteLines' : 'proseLines',
  );
  const prose = proseLines.map((line) => normalizeText(line.replace(/^\d\. /, ''))).join('\n');
  const { violations, maskedProse } = verifyReferences(prose, evidence);
  const isUncited = draft.provisionIds.length === 0 && evidence.request.documentText === undefined;
  return [
    ...createViolations('wrong_language', isUkrainian(prose) ? [] : ['']),
    ...createViolations('missing_citation', isUncited ? [''] : []),
    ...createViolations(
      'unknown_reference',
      draft.provisionIds.filter((id) => !citedPassages.some(({ provision }) => provision.id === id)),
    ),
    ...violations,
    ...createViolations('altered_quote', findAlteredQuotes(quoteLines, citedPassages, evidence)),
    ...verifyFigures(maskedProse, citedPassages, evidence),
  ];
}
