import { getKyivDate } from '@legal-rights/content/dates';
import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import { applyChecklist } from './analysis/applyChecklist.ts';
import { parseDocument } from './analysis/parseDocument.ts';
import { selectChecklist } from './analysis/selectChecklist.ts';
import type { DocumentAnalyzer } from './documentAnalyzer.ts';
import type { ReadableDocument } from './reading/readDocument.ts';
import { ILLEGIBLE_MARK } from './reading/transcribeRow.ts';

const RISK_WARNING = 'Будьте уважні: у документі є ризиковані пункти.';
const NO_RISK_WARNING =
  'Ризикованих пунктів не виявлено, але автоматична перевірка могла їх пропустити. Прочитайте документ повністю.';

function listNotices(text: string, partlyLegiblePageNumbers: number[]): string[] {
  const notices = partlyLegiblePageNumbers.map(
    (pageNumber) =>
      `Сторінку ${pageNumber} прочитано не повністю: рукописний або розмитий текст могло бути пропущено.`,
  );
  if (text.includes(ILLEGIBLE_MARK))
    notices.push(
      'Частину чисел не вдалося надійно прочитати, тому їх тут немає. Звірте дати й суми з оригіналом.',
    );
  return notices;
}

/** Runs the analyzer between the steps that no engine is trusted with: the type, the signing caution and the notices. */
export async function analyzeDocument(
  analyzer: DocumentAnalyzer,
  { paragraphs, pages, partlyLegiblePageNumbers }: ReadableDocument,
  now: Date,
  signal: AbortSignal,
): Promise<DocumentAnalysis> {
  const today = getKyivDate(now);
  const document = parseDocument(paragraphs);
  const checklist = selectChecklist(document);
  const checklistFindings = applyChecklist(document, checklist, today);
  const findings = await analyzer.writeFindings({
    document,
    pages,
    checklist,
    checklistFindings,
    today,
    signal,
  });
  const { signingCaution } = checklistFindings;
  return {
    ...findings,
    signingCaution:
      findings.riskyClauses.length > 0
        ? `${RISK_WARNING} ${signingCaution}`
        : `${signingCaution}\n${NO_RISK_WARNING}`,
    notices: listNotices(document.text, partlyLegiblePageNumbers),
    disclaimer: analyzer.disclaimer,
  };
}
