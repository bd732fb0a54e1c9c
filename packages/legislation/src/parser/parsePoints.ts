import { compareProvisionNumbers, parseRomanNumeral } from '../text/index.ts';
import type { Line } from './readLines.ts';
import { nestScope, qualifyNumber, splitLines, type Scope, type Segment } from './segment.ts';

const POINT = /^(\d+(?:-\d+)?)\.(?= |\p{Lu})/u;
const DECIMAL_POINT = /^(\d+(?:-\d+)?(?:\.\d+(?:-\d+)?)?)(?:\.(?!\d)|(?<=\.\d+)(?= \p{Lu}))/u;
const QUOTED_POINT = /^["“«] ?(\d+(?:-\d+)?)\. /;
const ROMAN_SECTION = /^(?:Розділ ([IVXІХ]+)$|([IVXІХ]+)\. \p{Lu})/u;
/** Excluded points leave gaps in the numbering. A larger jump is a table cell or a list item. */
const MAX_NUMBER_GAP = 6;
/** Such a point quotes other acts as they read at the time, so it is amendment history. */
const AMENDING_POINT =
  /^[\d-]+\. (?:[ВУ]нести (?:зміни )?(?:до|у|в) |Внести такі|.{0,250}(?:такого змісту|такій редакції):$)/;

function isSuccessor(candidate: string, previous: string, maxGap: number): boolean {
  const gap = compareProvisionNumbers(candidate, previous);
  return gap > 0 && gap <= maxGap;
}

function closesQuotation(text: string): boolean {
  const openingCount = text.match(/(?:^|[ (])"|[“«]/g)?.length ?? 0;
  const quoteCount = text.match(/["“«”»]/g)?.length ?? 0;
  return /["”»][.;]$/.test(text) && (quoteCount > 2 * openingCount || /^["“«]/.test(text));
}

/** Splits at the block's own points. Numbered lines of quoted acts, tables and footnotes stay inside a point. */
function splitPoints(lines: readonly Line[], pattern: RegExp): Line[][] {
  let currentNumber = '0';
  let quotedNumber: string | undefined;
  let isAmending = false;
  return splitLines(lines, ({ text }, index) => {
    if (closesQuotation(lines[index - 1]?.text ?? '')) quotedNumber = undefined;
    quotedNumber = QUOTED_POINT.exec(text)?.[1] ?? quotedNumber;
    const candidate = pattern.exec(text)?.[1];
    if (!candidate) return false;
    const continuesQuotation = quotedNumber && compareProvisionNumbers(candidate, quotedNumber) === 1;
    const isOwnPoint = isAmending
      ? isSuccessor(candidate, currentNumber, 1) && !continuesQuotation
      : isSuccessor(candidate, currentNumber, MAX_NUMBER_GAP);
    if (!isOwnPoint) {
      quotedNumber = candidate;
      return false;
    }
    currentNumber = candidate;
    quotedNumber = undefined;
    isAmending = AMENDING_POINT.test(text);
    return true;
  });
}

function isHeading(text: string): boolean {
  return /^(?:[\d-]+\. )?\p{Lu}.*[^.:;]$/u.test(text);
}

/** Removes and returns the unnumbered heading that ends a group and introduces the next point. */
function takeTrailingHeading(group: Line[]): string | undefined {
  const headingIndex = group.findLastIndex(({ text }) => /[.:;]$/.test(text)) + 1;
  const isAfterSentence = group[headingIndex - 1]?.text.endsWith('.') ?? true;
  if (!isAfterSentence || group.length - headingIndex > 2) return undefined;
  if (!/^\p{Lu}/u.test(group[headingIndex]?.text ?? '')) return undefined;
  return group
    .splice(headingIndex)
    .map(({ text }) => text)
    .join(' ');
}

function parseSectionPoints(lines: readonly Line[], scope: Scope, sectionTitle: string): Segment[] {
  const isDecimal = lines[lines.findIndex(({ text }) => POINT.test(text)) + 1]?.text.startsWith('1.1. ');
  const pattern = isDecimal ? DECIMAL_POINT : POINT;
  const [preamble = [], ...groups] = splitPoints(lines, pattern);
  let title = takeTrailingHeading(preamble) ?? sectionTitle;
  return groups.flatMap((group): Segment[] => {
    const firstText = group[0]?.text ?? '';
    const [marker = '', pointNumber = ''] = pattern.exec(firstText) ?? [];
    if (AMENDING_POINT.test(firstText)) return [];
    const ownTitle = isHeading(firstText) ? firstText.slice(marker.length).trim() : undefined;
    if (isDecimal && ownTitle) {
      title = [
        ownTitle,
        ...group
          .slice(1, 2)
          .map(({ text }) => text)
          .filter((text) => /^\p{Ll}/u.test(text)),
      ].join(' ');
      if (group.every(({ text }) => !/[.:;]$/.test(text))) return [];
      // A chapter with its own numbering, such as the road signs of the Traffic Rules.
      if (group[1]?.text.startsWith('1. ')) {
        const chapterScope = { key: `section-${pointNumber}`, label: `розділу ${pointNumber}` };
        return parseSectionPoints(group.slice(1), nestScope(scope, chapterScope), title);
      }
    }
    const segment = { ...qualifyNumber(scope, 'п.', pointNumber), title: ownTitle ?? title, lines: group };
    title = takeTrailingHeading(group) ?? title;
    return [segment];
  });
}

/** Parses numbered points. Sections with Roman numerals restart the numbering and qualify it. */
export function parsePoints(lines: readonly Line[], scope: Scope, title: string): Segment[] {
  return splitLines(lines, ({ text }) => ROMAN_SECTION.test(text)).flatMap((section, sectionIndex) => {
    if (sectionIndex === 0) return parseSectionPoints(section, scope, title);
    const headingText = section[0]?.text ?? '';
    const match = ROMAN_SECTION.exec(headingText);
    const numeral = match?.[1] ?? match?.[2] ?? '';
    const sectionScope = { key: `section-${parseRomanNumeral(numeral)}`, label: `розділу ${numeral}` };
    const sectionTitle = match?.[2] ? headingText.slice(numeral.length + 2) : title;
    return parseSectionPoints(section.slice(1), nestScope(scope, sectionScope), sectionTitle);
  });
}
