import type { Checklist, ChecklistStatement } from '@legal-rights/content/checklists';
import type { CalendarDate } from '@legal-rights/content/dates';
import { formatAmount, renderFines } from '@legal-rights/content/fines';
import { createCitation } from '@legal-rights/content/sources';
import type { Findings } from '../documentAnalyzer.ts';
import { extractFacts, findKeyFigure } from './extractFacts.ts';
import { findDeadlines, sortDeadlines } from './findDeadlines.ts';
import { findRiskyClauses } from './findRiskyClauses.ts';
import { matchesPattern } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

const MAX_QUOTED_OBLIGATION_COUNT = 6;
const COMPLETE_SENTENCE = /^\p{Lu}.*[.;]$/u;
const UNIT_SUFFIXES = { hryvnia: ' грн', percent: '%' };

function describeKeyFigures(document: ParsedDocument, checklist: Checklist): string[] {
  return checklist.keyFigures.flatMap((keyFigure) => {
    const figure = findKeyFigure(document, keyFigure);
    return figure ? `${keyFigure.label}: ${formatAmount(figure.value)}${UNIT_SUFFIXES[keyFigure.unit]}.` : [];
  });
}

/** Prefers sentences with a sum or a period. A risky clause is left out, because it may not be binding. */
function quoteObligations(document: ParsedDocument, checklist: Checklist, riskyQuotes: string[]): string[] {
  const sentences = document.clauses
    .filter(({ text }) => !riskyQuotes.includes(text))
    .flatMap((clause) => clause.sentences)
    .filter(
      (sentence) =>
        matchesPattern(sentence, checklist.obligationPattern) && COMPLETE_SENTENCE.test(sentence.text),
    );
  const rankedSentences = new Set([
    ...sentences.filter(({ figures }) => figures.some(({ unit }) => unit)),
    ...sentences,
  ]);
  return [...rankedSentences]
    .slice(0, MAX_QUOTED_OBLIGATION_COUNT)
    .map(({ text }) => `«${text.replace(/(?<! р)[.;]$/, '')}»`);
}

export function selectStatements<Statement extends ChecklistStatement>(
  document: ParsedDocument,
  statements: Statement[],
): Statement[] {
  return statements.filter(({ when }) => !when || matchesPattern(document, when));
}

export function renderStatements(statements: ChecklistStatement[]): string[] {
  return statements.map(({ text }) => renderFines(text));
}

export function listRequiredDetails(
  document: ParsedDocument,
  checklist: Checklist,
): Checklist['requiredDetails'] {
  return selectStatements(document, checklist.requiredDetails);
}

/** Builds every section from the document's own sentences and the checklist's statements. */
export function applyChecklist(
  document: ParsedDocument,
  checklist: Checklist,
  today: CalendarDate,
): Findings {
  const summary = selectStatements(document, checklist.summary);
  const obligations = selectStatements(document, checklist.obligations);
  const deadlines = selectStatements(document, checklist.deadlines);
  const signingCaution = selectStatements(document, checklist.signingCaution);
  const missingDetails = listRequiredDetails(document, checklist).filter(
    ({ pattern }) => !matchesPattern(document, pattern),
  );
  const provisionIds = [summary, signingCaution, deadlines, obligations, missingDetails]
    .flat()
    .flatMap((statement) => statement.provisionIds);
  const facts = extractFacts(document, checklist, today);
  const riskyClauses = findRiskyClauses(document, checklist);
  return {
    documentType: checklist.documentType,
    title: selectStatements(document, checklist.titles)[0]?.text ?? '',
    summary: [...renderStatements(summary), ...describeKeyFigures(document, checklist)].join(' '),
    obligations: [
      ...quoteObligations(
        document,
        checklist,
        riskyClauses.map(({ quote }) => quote),
      ),
      ...renderStatements(obligations),
    ],
    deadlines: sortDeadlines([
      ...findDeadlines(document, checklist, facts, today),
      ...renderStatements(deadlines).map((description) => ({ description })),
    ]),
    riskyClauses,
    missingDetails: renderStatements(missingDetails),
    signingCaution: renderStatements(signingCaution).join(' '),
    citations: Array.from(new Set(provisionIds), (id) => createCitation(id, checklist.sources)),
    facts,
  };
}
