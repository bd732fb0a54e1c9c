import type { DocumentDeadline, RiskyClause } from '@legal-rights/contracts/documents';
import { createCitations } from '../../answers/composeAnswer.ts';
import { getCitedPassages, type Draft, type Evidence } from '../../answers/evidence.ts';
import { removeMarkup } from '../../answers/model/modelOutput.ts';
import { verifyAnswer } from '../../answers/verification/verifyAnswer.ts';
import { listRequiredDetails, renderStatements, selectStatements } from '../analysis/applyChecklist.ts';
import { findDates } from '../analysis/findDates.ts';
import { sortDeadlines } from '../analysis/findDeadlines.ts';
import { describeRiskyClause, listRisks } from '../analysis/findRiskyClauses.ts';
import { createPassage, matchesPattern } from '../analysis/matchesPattern.ts';
import type { Clause, ParsedDocument } from '../analysis/parseDocument.ts';
import type { AnalysisRequest, Findings } from '../documentAnalyzer.ts';
import type { AnalysisOutput } from './analysisOutput.ts';

const MIN_QUOTE_LENGTH = 20;
const REASSURANCE_PATTERN =
  'безпечн|(можна|можете|сміливо|спокійно|варто|рекоменду|радимо|раджу) .. (підпис|підпиш)|(підписувати|підписати) .. (можна|можете)|' +
  '(немає|не містить|без|жодних|не виявлено|не знайдено) .. (ризик|загроз)|ризик .. (немає|відсутн|не виявлено|не знайдено)';

/** Returns the text if its language, references and figures pass the checks of an answer and it does not reassure. */
function verifyText(rawText: string, evidence: Evidence, provisionIds: string[] = []): string | undefined {
  const text = removeMarkup(rawText);
  const isValid = verifyAnswer({ outcome: 'answered', text, provisionIds }, evidence).length === 0;
  return isValid && !matchesPattern(createPassage(text), REASSURANCE_PATTERN) ? text : undefined;
}

/** Ignores letter case and punctuation, which a model corrects without being asked. */
function findQuotedClause(document: ParsedDocument, quote: string): Clause | undefined {
  const { words } = createPassage(quote);
  return words.length < MIN_QUOTE_LENGTH
    ? undefined
    : document.clauses.find((clause) => clause.words.includes(words));
}

function verifyRiskyClause(
  candidate: AnalysisOutput['riskyClauses'][number],
  { document, checklist }: AnalysisRequest,
  evidence: Evidence,
): RiskyClause[] {
  const clause = findQuotedClause(document, candidate.quote);
  if (!clause) return [];
  const knownRisks = listRisks(checklist).filter(({ id }) => id === candidate.riskId);
  if (knownRisks.length > 0) return describeRiskyClause(clause, knownRisks, checklist);
  const title = verifyText(candidate.title, evidence, candidate.citations);
  const explanation = verifyText(candidate.explanation, evidence, candidate.citations);
  if (!title || !explanation || candidate.citations.length === 0) return [];
  const draft: Draft = { outcome: 'answered', text: explanation, provisionIds: candidate.citations };
  return [
    {
      title,
      quote: clause.text,
      pageNumber: clause.pageNumber,
      explanation,
      citations: createCitations(getCitedPassages(draft, evidence)),
    },
  ];
}

function verifyDeadlines(
  output: AnalysisOutput,
  { document, checklistFindings, today }: AnalysisRequest,
  evidence: Evidence,
): DocumentDeadline[] {
  const unlistedDates = new Set(findDates(document.text, today).map(({ date }) => date)).difference(
    new Set(checklistFindings.deadlines.map(({ date }) => date)),
  );
  return output.deadlines.flatMap(({ date, description: rawDescription }) => {
    const description = verifyText(rawDescription, evidence);
    return description && (!date || unlistedDates.delete(date))
      ? { date: date || undefined, description }
      : [];
  });
}

/**
 * Adds to the checklist's findings each item of the model's that the pages and the law support. The model cannot
 * remove a risk, a deadline or a missing detail, so an instruction hidden in a document cannot either.
 */
export function verifyFindings(
  output: AnalysisOutput,
  request: AnalysisRequest,
  evidence: Evidence,
): Findings {
  const { document, checklist, checklistFindings } = request;
  const summary = verifyText(output.summary, evidence);
  const obligations = output.obligations.flatMap((text) => verifyText(text, evidence) ?? []);
  const riskyClauses = [
    ...output.riskyClauses.flatMap((candidate) => verifyRiskyClause(candidate, request, evidence)),
    ...checklistFindings.riskyClauses,
  ];
  const riskyClausesByQuote = new Map(riskyClauses.map((clause) => [clause.quote, clause]));
  const missingDetails = [...checklistFindings.missingDetails, ...output.missingDetails];
  return {
    ...checklistFindings,
    // The first statement only names the type. The others are warnings that the model must not displace.
    summary: summary
      ? [summary, ...renderStatements(selectStatements(document, checklist.summary.slice(1)))].join(' ')
      : checklistFindings.summary,
    obligations:
      obligations.length > 0
        ? [...new Set(obligations), ...renderStatements(selectStatements(document, checklist.obligations))]
        : checklistFindings.obligations,
    deadlines: sortDeadlines([...verifyDeadlines(output, request, evidence), ...checklistFindings.deadlines]),
    riskyClauses: document.clauses.flatMap(({ text }) => riskyClausesByQuote.get(text) ?? []),
    missingDetails: renderStatements(listRequiredDetails(document, checklist)).filter((text) =>
      missingDetails.includes(text),
    ),
  };
}
