import type { SourceLine } from '../parser/index.ts';

/** Tables and formulas may be laid out differently in the two formats. A lower share means another document. */
const MIN_MATCHED_SHARE = 0.9;
const TAIL_LENGTH = 60;

/** The formats differ in spacing and in their apostrophes and quotation marks. */
function getComparisonKey(text: string): string {
  return text.replace(/[^\p{L}\d]+|ʼ/gu, '');
}

/** Copies each hyphen between digits from `htmlText` into `plainText`. Both have the same digits. */
function restoreSuperscripts(plainText: string, htmlText: string): string {
  const htmlDigits = htmlText.matchAll(/(-\s*)?\d/g);
  return plainText.replace(/\d/g, (digit, offset: number) =>
    htmlDigits.next().value?.[1] && /\d/.test(plainText.charAt(offset - 1)) ? `-${digit}` : digit,
  );
}

/**
 * Combines the two formats of one document. The plain text has the right spacing but flattens 210-1 to 2101.
 * The HTML keeps superscripts and paragraph anchors but splits words. Throws when the formats disagree, which
 * is how a truncated text or an error page shows.
 */
export function mergeRadaFormats(plainText: string, htmlLines: readonly SourceLine[]): SourceLine[] {
  const plainLinesByKey = new Map(plainText.split('\n').map((line) => [getComparisonKey(line), line]));
  let matchedLength = 0;
  const lines = htmlLines.map(({ text, anchor }) => {
    const key = getComparisonKey(text);
    const plainLine = plainLinesByKey.get(key);
    if (!plainLine) return { text: text.replace(/(?<=\d) - (\d+)(?: (?=[.,;)]))?/g, '-$1'), anchor };
    matchedLength += key.length;
    return { text: restoreSuperscripts(plainLine, text), anchor };
  });

  const htmlKey = getComparisonKey(htmlLines.map(({ text }) => text).join(''));
  const hasSameTail = getComparisonKey(plainText).endsWith(htmlKey.slice(-TAIL_LENGTH));
  if (!hasSameTail || matchedLength < htmlKey.length * MIN_MATCHED_SHARE) {
    throw new Error(
      `plain text is truncated or differs from the HTML: ${matchedLength} of ${htmlKey.length} characters match`,
    );
  }
  return lines;
}
