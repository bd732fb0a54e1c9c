import { findUnsupportedFigures } from '@legal-rights/legislation/figures';
import type { LegislationIndex, SearchResult } from '@legal-rights/legislation/search';
import { memoizeByObject } from '../../../memoizeByObject.ts';
import { getParagraphTexts, getSourceTexts, type Passage } from './passage.ts';
import { rankPassages } from './rankPassages.ts';
import { addExceptions, selectParagraphs } from './selectParagraphs.ts';

const MAX_TOTAL_LENGTH = 12_000;
const MAX_PASSAGE_COUNT = 18;
const LEADING_PASSAGE_COUNT = 3;
const MAX_LEADING_PASSAGE_LENGTH = 2000;
const MAX_PASSAGE_LENGTH = 700;

/** By provision, then by paragraph indexes and summary. The check is slow and does not depend on the question. */
const getSummaryVerdicts = memoizeByObject(() => new Map<string, boolean>());

/** Returns the rule's summary when its own paragraphs support every figure in it. */
function getVerifiedSummary(passage: Passage): string | undefined {
  const summary = passage.rule?.summary;
  if (!summary || passage.paragraphIndexes.length === 0) return summary;
  const verdicts = getSummaryVerdicts(passage.provision);
  const key = `${passage.paragraphIndexes.join()} ${summary}`;
  if (!verdicts.has(key)) {
    const sourceTexts = getSourceTexts({ ...passage, summary: undefined });
    verdicts.set(key, findUnsupportedFigures(summary, sourceTexts).length === 0);
  }
  return verdicts.get(key) ? summary : undefined;
}

/** Reduces search results to the text that an answer needs, most relevant first. */
export async function selectPassages(
  index: LegislationIndex,
  results: readonly SearchResult[],
  question: string,
): Promise<Passage[]> {
  const passages: Passage[] = [];
  let totalLength = 0;
  for (const candidate of rankPassages(index, results, question).slice(0, MAX_PASSAGE_COUNT)) {
    if (totalLength > MAX_TOTAL_LENGTH) break;
    const summary = getVerifiedSummary(candidate);
    const maxLength =
      passages.length < LEADING_PASSAGE_COUNT ? MAX_LEADING_PASSAGE_LENGTH : MAX_PASSAGE_LENGTH;
    const paragraphIndexes = await selectParagraphs(
      { ...candidate, summary },
      `${question} ${summary ?? ''}`,
      maxLength,
    );
    const passage = {
      ...candidate,
      summary,
      paragraphIndexes: addExceptions({ ...candidate, paragraphIndexes }),
    };
    const { length } = [summary, ...getParagraphTexts(passage)].join('');
    if (length > 0) passages.push(passage);
    totalLength += length;
  }
  return passages;
}
