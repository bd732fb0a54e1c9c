import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import { extractWords } from '@legal-rights/content/text';

/** Leaves room for OCR errors in a quote. */
const MIN_QUOTE_OVERLAP = 0.7;

export interface ExpectedAnalysis {
  documentType: string;
  deadlines: { date?: string }[];
  riskyClauses: { quote: string }[];
}

export interface AnalysisScore {
  isTypeCorrect: boolean;
  /** One element per expected item: whether it was found. */
  deadlineHits: boolean[];
  riskHits: boolean[];
  otherFlaggedCount: number;
}

function containsQuote(quote: string, expectedQuote: string): boolean {
  const words = new Set(extractWords(quote));
  const expectedWords = extractWords(expectedQuote);
  return expectedWords.filter((word) => words.has(word)).length >= expectedWords.length * MIN_QUOTE_OVERLAP;
}

/** A failed analysis is undefined and finds nothing. */
export function scoreAnalysis(
  analysis: DocumentAnalysis | undefined,
  expected: ExpectedAnalysis,
): AnalysisScore {
  const { documentType, deadlines = [], riskyClauses = [] } = analysis ?? {};
  return {
    isTypeCorrect: documentType === expected.documentType,
    deadlineHits: expected.deadlines
      .filter(({ date }) => date)
      .map(({ date }) => deadlines.some((deadline) => deadline.date === date)),
    riskHits: expected.riskyClauses.map((clause) =>
      riskyClauses.some(({ quote }) => containsQuote(quote, clause.quote)),
    ),
    otherFlaggedCount: riskyClauses.filter(
      ({ quote }) => !expected.riskyClauses.some((clause) => containsQuote(quote, clause.quote)),
    ).length,
  };
}
