import { CHECKLISTS, type Checklist, type ChecklistRisk } from '@legal-rights/content/checklists';
import { createCitation } from '@legal-rights/content/sources';
import type { RiskyClause } from '@legal-rights/contracts/documents';
import { matchesPattern, type Passage } from './matchesPattern.ts';
import type { Clause, ParsedDocument } from './parseDocument.ts';

const MAX_RISKS_PER_CLAUSE = 2;

export function listRisks(checklist: Checklist): ChecklistRisk[] {
  return checklist.isContract ? [...checklist.risks, ...CHECKLISTS.other.risks] : checklist.risks;
}

function matchRisks(checklist: Checklist, passages: Passage[]): ChecklistRisk[] {
  const { harmlessPattern } = checklist;
  const candidates = passages.filter(
    (passage) => !harmlessPattern || !matchesPattern(passage, harmlessPattern),
  );
  const risks = listRisks(checklist).filter(({ patterns }) =>
    patterns.some((pattern) => candidates.some((passage) => matchesPattern(passage, pattern))),
  );
  // A general risk would only repeat what the type's own risk explains better.
  const specificRisks = risks.filter((risk) => checklist.risks.includes(risk));
  return (specificRisks.length > 0 ? specificRisks : risks).slice(0, MAX_RISKS_PER_CLAUSE);
}

/** Returns one entry, or none when `risks` is empty. */
export function describeRiskyClause(
  { text, pageNumber }: Clause,
  risks: ChecklistRisk[],
  checklist: Checklist,
): RiskyClause[] {
  const sources = { ...CHECKLISTS.other.sources, ...checklist.sources };
  return risks.slice(0, 1).map(({ title }) => ({
    title,
    quote: text,
    pageNumber,
    explanation: risks.map(({ explanation }) => explanation).join(' '),
    citations: Array.from(new Set(risks.flatMap(({ provisionIds }) => provisionIds)), (id) =>
      createCitation(id, sources),
    ),
  }));
}

export function findRiskyClauses(document: ParsedDocument, checklist: Checklist): RiskyClause[] {
  return document.clauses.flatMap((clause) => {
    const risks = matchRisks(checklist, clause.sentences);
    // A term and its consequence can be in consecutive sentences.
    const isMatchedWhole = risks.length === 0 && clause.sentences.length === 2;
    return describeRiskyClause(clause, isMatchedWhole ? matchRisks(checklist, [clause]) : risks, checklist);
  });
}
