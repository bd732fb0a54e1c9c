import { extractWords } from '@legal-rights/content/text';
import { createBm25Index } from '@legal-rights/legislation/search';
import { formatQuote, joinBlocks } from '../../../apps/server/src/features/answers/answerText.ts';
import type { Evidence } from '../../../apps/server/src/features/answers/evidence.ts';

const MAX_LINE_COUNT = 2;
const MIN_SCORE_RATIO = 0.6;
const STEM_LENGTH = 4;
/** Question words that a document does not repeat, with the words that it uses instead. */
const QUERY_EXPANSIONS: [RegExp, string][] = [
  [/коли|когда|до якого|термін|срок/i, 'строк числа року протягом'],
  [/скільки|сколько|сума|ціна/i, 'гривень розмір становить'],
  [/куди|куда|(?<!\p{L})г?де /iu, 'адреса'],
];

function extractStems(text: string): Set<string> {
  return new Set(
    extractWords(text)
      .filter(({ length }) => length >= STEM_LENGTH)
      .map((word) => word.slice(0, STEM_LENGTH)),
  );
}

async function findMatchingLines(text: string, query: string): Promise<string[]> {
  const lines = text
    .split('\n')
    .filter((line) => !line.endsWith(':'))
    .map((line) => line.replace(/^[•>] /, ''));
  const scores = (await createBm25Index(lines)).scoreDocuments(query);
  const minScore = Math.max(...scores) * MIN_SCORE_RATIO;
  const queryStems = extractStems(query);
  return lines
    .map((line, index) => ({ line, score: scores[index] ?? 0 }))
    .filter(({ line, score }) => score >= minScore && !extractStems(line).isDisjointFrom(queryStems))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => line);
}

/** Quotes the lines of the user's document and its analysis that match the question. Empty when none does. */
export async function quoteDocument({ question, request }: Evidence): Promise<string> {
  const { documentText, documentAnalysisText = '' } = request;
  if (documentText === undefined) return '';
  const query = [
    question,
    ...QUERY_EXPANSIONS.flatMap(([pattern, words]) => (pattern.test(question) ? [words] : [])),
  ].join(' ');
  const documentLines = await findMatchingLines(documentText, query);
  const analysisLines = await findMatchingLines(documentAnalysisText, query);
  return joinBlocks([
    formatQuote('У вашому документі', documentLines),
    formatQuote(
      'З аналізу документа',
      analysisLines.filter((line) => !documentText.includes(line)),
    ),
  ]);
}
