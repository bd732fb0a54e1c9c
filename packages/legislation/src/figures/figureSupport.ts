import { hash } from 'node:crypto';
import { FINE_UNIT_HRYVNIAS } from '@legal-rights/content/fines';
import { parseRomanNumeral } from '../text/index.ts';
import { extractFigures, type Figure } from './extractFigures.ts';
import { isFine } from './fines.ts';
import { getQuantityKey, type Unit } from './units.ts';

const BASE_AMOUNT_PATTERNS: [Unit, RegExp][] = [
  ['minimum_wage', /мінімальн\p{L}+ (?:розмір\p{L}* )?заробітн/iu],
  ['subsistence_minimum', /прожитков/iu],
  ['tax_free_minimum', /неоподатков/iu],
];
/** Wording that means one unit without a numeral. It supports a figure, but is too common to count as one. */
const SINGLE_UNIT_PATTERNS: [Unit, RegExp][] = [
  ['year', /(?<!\d )(?<!\p{L})(?:рік|року|щороку|щорічно)(?!\p{L})/iu],
  ['month', /(?<!\p{L})(?:що)?міся(?:ць|ця|чн)/iu],
  ['week', /тиждень|тижня/iu],
  ['day', /(?<!\p{L})доб[аиу](?!\p{L})|(?:наступн\p{L}+|протягом) (?:дня|день)/iu],
  ['working_day', /(?:наступн\p{L}+|протягом) робоч\p{L}+ (?:дня|день)/iu],
  ...BASE_AMOUNT_PATTERNS,
  ['multiple', /(?<!\p{L})(?:раз|разу|одноразов\p{L}+)(?!\p{L})/iu],
];
const ROMAN_NUMERAL = /(?<!\p{L})[IVXІХ]{1,5}(?!\p{L})/gu;
/** The law words these counts too freely for the unit to be compared: «троє і більше малолітніх дітей». */
const COUNT_UNITS: (Unit | undefined)[] = ['multiple', 'child', 'calendar_year'];

function getEquivalentKeys(figure: Figure, text: string): string[] {
  const { value, unit, end } = figure;
  const followingText = text.slice(end, end + 70);
  const keys = [getQuantityKey(value, unit), getQuantityKey(value)];
  if (isFine(figure, text))
    keys.push(
      getQuantityKey(value * FINE_UNIT_HRYVNIAS, 'hryvnia'),
      getQuantityKey(value * FINE_UNIT_HRYVNIAS),
    );
  if (unit === 'hour' && followingText.startsWith(' вечора')) keys.push(getQuantityKey(value + 12, unit));
  // «Десятикратний розмір прожиткового мінімуму» is 10 subsistence minimums.
  if (unit === 'multiple' || unit === 'fraction' || unit === 'percent') {
    const multiplier = unit === 'percent' ? value / 100 : value;
    for (const [baseUnit, pattern] of BASE_AMOUNT_PATTERNS) {
      if (pattern.test(followingText)) keys.push(getQuantityKey(multiplier, baseUnit));
    }
  }
  return keys;
}

function getSupportedKeys(text: string): string[] {
  return [
    ...extractFigures(text).flatMap((figure) => getEquivalentKeys(figure, text)),
    ...SINGLE_UNIT_PATTERNS.flatMap(([unit, pattern]) =>
      pattern.test(text) ? [getQuantityKey(1, unit), getQuantityKey(1)] : [],
    ),
    ...(text.match(ROMAN_NUMERAL) ?? []).map((numeral) => getQuantityKey(parseRomanNumeral(numeral))),
  ];
}

const MAX_CACHED_TEXT_COUNT = 50_000;
/** Answers check the same paragraphs again and again. A digest is the key, so that no user's text is retained. */
const keysByDigest = new Map<string, string[]>();

function getCachedKeys(text: string): string[] {
  const digest = hash('sha256', text, 'base64');
  const keys = keysByDigest.get(digest) ?? getSupportedKeys(text);
  if (keysByDigest.size >= MAX_CACHED_TEXT_COUNT) keysByDigest.clear();
  keysByDigest.set(digest, keys);
  return keys;
}

/** Returns a test of whether `sourceTexts` state a figure, in any notation or equivalent unit, or as a fine. */
export function createFigureMatcher(sourceTexts: readonly string[]): (figure: Figure) => boolean {
  const supportedKeys = new Set(sourceTexts.flatMap(getCachedKeys));
  // A table cell is a paragraph of its own, and its unit is in the column heading.
  const cellValues = sourceTexts
    .filter((text) => !/\p{L}/u.test(text))
    .flatMap(extractFigures)
    .map(({ value }) => value);
  return ({ value, unit }) =>
    cellValues.includes(value) ||
    supportedKeys.has(getQuantityKey(value, COUNT_UNITS.includes(unit) ? undefined : unit));
}

/** Finds the figures that need a source. «Один із батьків» and «з першого дня» are wording, not figures. */
export function extractClaimedFigures(text: string): Figure[] {
  return extractFigures(text).filter(({ value, unit, notation }) =>
    unit ? notation !== 'ordinal' || value > 1 : notation === 'digits' || value > 10,
  );
}

export function findUnsupportedFigures(text: string, sourceTexts: readonly string[]): Figure[] {
  const isSupported = createFigureMatcher(sourceTexts);
  return extractClaimedFigures(text).filter((figure) => !isSupported(figure));
}
