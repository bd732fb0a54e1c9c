import { arrangeRows, type TextRow } from './arrangeRows.ts';
import type { RecognizedPage } from './textRecognizer.ts';
import { CELL_SEPARATOR, transcribeRow } from './transcribeRow.ts';

export const CLAUSE_NUMBER = /^(?:\d{1,2}\.)+(?:\d{1,2},?)? ?(?=[\p{Lu}«])/u;
/** A page number, or a fragment of a stamp or signature. */
const IGNORED_ROW = /^(?:стор(?:інка|\.)? )?(?:\P{L}{0,5}|.{1,2}|\[\p{L}+\])(?: з \d+)?$/iu;
/** Distances in heights of a row. */
const MIN_PARAGRAPH_GAP = 2.2;
const MARGIN_TOLERANCE = 3;

export interface DocumentParagraph {
  text: string;
  /** One-based number of the page on which it starts. */
  pageNumber: number;
}

export interface DocumentText {
  /** One per clause, heading or table row. */
  paragraphs: DocumentParagraph[];
  partlyLegiblePageNumbers: number[];
}

interface PageRow extends TextRow, DocumentParagraph {
  rightMargin: number;
}

function readPageRows(page: RecognizedPage, pageIndex: number): PageRow[] {
  const rows = arrangeRows(page.lines)
    .map((row) => ({ ...row, text: transcribeRow(row.words, row.bottom - row.top) }))
    .filter(({ text }) => !IGNORED_ROW.test(text));
  const rightEdges = rows.map(({ right }) => right).toSorted((first, second) => first - second);
  const rightMargin = rightEdges[Math.floor(rightEdges.length * 0.85)] ?? 0;
  return rows.map((row) => ({ ...row, rightMargin, pageNumber: pageIndex + 1 }));
}

function isUpperCase({ text }: PageRow): boolean {
  return /^\p{Lu}{5}/u.test(text) && !/\p{Ll}{2}/u.test(text);
}

function startsParagraph(row: PageRow, previous: PageRow): boolean {
  if (CLAUSE_NUMBER.test(row.text) || (row.text + previous.text).includes(CELL_SEPARATOR) || isUpperCase(row))
    return true;
  const height = previous.bottom - previous.top;
  if (row.top - previous.bottom > MIN_PARAGRAPH_GAP * height) return true;
  if (/^\p{Ll}/u.test(row.text)) return false;
  const firstWordWidth = (row.words[0]?.right ?? 0) - row.left;
  const followsShortRow = previous.right + firstWordWidth + MARGIN_TOLERANCE * height < previous.rightMargin;
  const isIndented = row.left - previous.left > height && /[.:;!?]$/.test(previous.text);
  return followsShortRow || isIndented || isUpperCase(previous);
}

function joinLines(text: string, nextLine: string): string {
  if (!/\p{L}-$/u.test(text)) return `${text} ${nextLine}`;
  // The hyphen belongs to a compound word, as in «будь-який» and «військово-обліковий», or marks a line break.
  return /(?:будь|ово|ньо|чно|льно|ання|івлі)-$/i.test(text) ? text + nextLine : text.slice(0, -1) + nextLine;
}

/** Joins printed lines into paragraphs, also across a page break. */
export function assembleDocument(pages: RecognizedPage[]): DocumentText {
  const rows = pages.flatMap(readPageRows);
  const paragraphs: DocumentParagraph[] = [];
  for (const [index, row] of rows.entries()) {
    const previousRow = rows[index - 1];
    const paragraph = paragraphs.at(-1);
    if (paragraph && previousRow && !startsParagraph(row, previousRow))
      paragraph.text = joinLines(paragraph.text, row.text);
    else paragraphs.push({ text: row.text, pageNumber: row.pageNumber });
  }
  return {
    paragraphs,
    partlyLegiblePageNumbers: pages.flatMap((page, index) => (page.isPartlyLegible ? index + 1 : [])),
  };
}

export function joinParagraphs(paragraphs: DocumentParagraph[]): string {
  return paragraphs.map(({ text }) => text).join('\n');
}
