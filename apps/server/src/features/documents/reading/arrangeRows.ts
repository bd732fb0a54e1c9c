import { getBoundingBox } from './getBoundingBox.ts';
import type { BoundingBox, RecognizedWord } from './textRecognizer.ts';

const MIN_PROSE_WORD_COUNT = 4;
const MIN_TWO_COLUMN_SHARE = 0.4;

/** One printed line or table row. `top` and `bottom` are medians, so a stamp or signature does not stretch them. */
export interface TextRow extends BoundingBox {
  words: RecognizedWord[];
}

function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? 0;
}

function createRow(words: RecognizedWord[]): TextRow {
  return {
    words,
    ...getBoundingBox(words),
    top: getMedian(words.map(({ top }) => top)),
    bottom: getMedian(words.map(({ bottom }) => bottom)),
  };
}

function getCenter({ top, bottom }: BoundingBox): number {
  return (top + bottom) / 2;
}

function isBeside(first: TextRow, second: TextRow): boolean {
  return getCenter(second) < first.bottom && (first.right <= second.left || second.right <= first.left);
}

/** Tesseract returns a table column by column. This rejoins each label with its value, unless the page has two columns of prose. */
export function arrangeRows(lines: RecognizedWord[][]): TextRow[] {
  const rows = lines.map(createRow);
  const groups: TextRow[][] = [];
  for (const row of rows.toSorted((first, second) => getCenter(first) - getCenter(second))) {
    const group = groups.at(-1);
    if (group?.every((cell) => isBeside(cell, row))) group.push(row);
    else groups.push([row]);
  }
  const proseGroups = groups.filter(
    (group) => group.filter(({ words }) => words.length >= MIN_PROSE_WORD_COUNT).length > 1,
  );
  if (proseGroups.length > groups.length * MIN_TWO_COLUMN_SHARE) return rows;
  return groups.map((group) =>
    createRow(group.toSorted((first, second) => first.left - second.left).flatMap(({ words }) => words)),
  );
}
