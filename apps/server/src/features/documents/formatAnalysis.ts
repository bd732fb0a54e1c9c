import { formatLongDate } from '@legal-rights/content/dates';
import type { DocumentAnalysis, RiskyClause } from '@legal-rights/contracts/documents';
import type { Citation } from '@legal-rights/contracts/legislation';
import { formatList, formatQuote, joinBlocks } from '../answers/answerText.ts';

export function deduplicateCitations(citations: Citation[]): Citation[] {
  return [...new Map(citations.map((citation) => [citation.label, citation])).values()];
}

export function listAllCitations({ citations, riskyClauses }: DocumentAnalysis): Citation[] {
  return deduplicateCitations([...riskyClauses.flatMap((clause) => clause.citations), ...citations]);
}

function formatRiskyClause({ title, quote, explanation }: RiskyClause): string {
  return `${formatQuote(`Ризикований пункт. ${title}`, [quote])}\n${explanation}`;
}

/** Renders the analysis in the format of an answer, for copying, reports and follow-up questions. */
export function formatAnalysis(analysis: DocumentAnalysis): string {
  const deadlines = analysis.deadlines.map(({ date, description }) =>
    date ? `${formatLongDate(date)} — ${description}` : description,
  );
  return joinBlocks([
    analysis.summary,
    analysis.questionAnswer ? `Відповідь на ваше запитання:\n${analysis.questionAnswer}` : '',
    `Чи підписувати:\n${analysis.signingCaution}`,
    ...analysis.riskyClauses.map(formatRiskyClause),
    formatList('Строки', deadlines),
    formatList('Обов’язки та права', analysis.obligations),
    formatList('Не знайдено на сторінках', analysis.missingDetails),
    formatList('Зверніть увагу', analysis.notices),
    formatList(
      'Джерела',
      listAllCitations(analysis).map(({ label }) => label),
    ),
    analysis.disclaimer,
  ]);
}
