import { parseNumeralPrefix } from './numberWords.ts';
import { readNumber } from './readNumber.ts';
import { tokenizeText } from './tokenizeText.ts';
import { readUnit, type Unit } from './units.ts';

export interface Figure {
  value: number;
  /** Absent for a count or an identifier. */
  unit?: Unit;
  /** `implied`: a unit without a numeral, as in «протягом року». */
  notation: 'digits' | 'words' | 'ordinal' | 'implied';
  /** True for the 3 of «3–6 місяців», which takes its unit from the next figure. */
  isLowerBound?: boolean;
  /** Equal to `text.slice(start, end)` of the input. */
  text: string;
  start: number;
  end: number;
}

type FigureMatch = Pick<Figure, 'value' | 'unit' | 'notation'> & { nextIndex: number };
type FigureReader = (words: readonly string[], index: number) => FigureMatch[] | undefined;

const MONTH_NAMES =
  'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня'.split(' ');
const COMPOUND_WORD =
  /^(?!півд)(.{3,30}?)((?:денн|дня|доб|місяч|місяц|річ|року|тижн|годин|хвилин|кратн|відсотков|процентн|кілометров|метров).*)$/;
const RANGE_CONNECTOR = /^\s*(?:\p{Pd}|до|по|,|(?:або|чи|і|й|та)(?: за| на| не пізніше| не більше)?)\s*$/u;
const REFERENCE_PREFIX = /(?:ст\.|статт\p{L}+|[чп]\.|частин\p{L}+|пункт\p{L}*|№) ?(?:\d+-)?$/iu;

const readDateOrTime: FigureReader = (words, index) => {
  const match = { notation: 'digits', nextIndex: index + 1 } as const;
  const [, hours, minutes] = /^(\d+):(\d+)$/.exec(words[index] ?? '') ?? [];
  if (hours) return [{ ...match, value: Number(hours) + Number(minutes) / 60, unit: 'hour' }];
  const [, day, month, year] = /^(\d+)\.(\d+)\.(\d+)$/.exec(words[index] ?? '') ?? [];
  if (!day) return undefined;
  return [
    { ...match, value: Number(month) * 100 + Number(day), unit: 'day_of_year' },
    { ...match, value: Number(year), unit: 'calendar_year' },
  ];
};

const readQuantity: FigureReader = (words, index) => {
  const number = readNumber(words, index);
  if (!number) return undefined;
  const { value, kind, nextIndex } = number;
  const wordNotation = kind === 'ordinal' ? 'ordinal' : 'words';
  const notation = /^\d/.test(words[index] ?? '') ? 'digits' : wordNotation;
  if (kind === 'fraction') return [{ value, unit: 'fraction', notation, nextIndex }];
  const month = MONTH_NAMES.indexOf(words[nextIndex] ?? '') + 1;
  if (month > 0)
    return [{ value: month * 100 + value, unit: 'day_of_year', notation, nextIndex: nextIndex + 1 }];
  // Contracts repeat a number in words: «5 (п’ять) днів».
  const repetition = words[nextIndex] === '(' ? readNumber(words, nextIndex + 1) : undefined;
  const unitMatch = readUnit(words, repetition?.value === value ? repetition.nextIndex : nextIndex);
  const isCalendarYear = unitMatch?.unit === 'year' && value >= 1900;
  return [{ value, notation, nextIndex, ...unitMatch, ...(isCalendarYear && { unit: 'calendar_year' }) }];
};

const readCompoundWord: FigureReader = (words, index) => {
  const word = words[index] ?? '';
  const match = { notation: 'words', nextIndex: index + 1 } as const;
  if (/^(?:подвійн|[ву]?двічі|[ву]двоє)/.test(word)) return [{ ...match, value: 2, unit: 'multiple' }];
  if (/^(?:потрійн|[ву]?тричі|[ву]троє)/.test(word)) return [{ ...match, value: 3, unit: 'multiple' }];
  const [, prefix = '', unitWord = ''] = COMPOUND_WORD.exec(word) ?? [];
  const value = parseNumeralPrefix(prefix);
  const unit = value && readUnit([unitWord], 0)?.unit;
  return unit ? [{ ...match, value, unit }] : undefined;
};

const readImpliedPeriod: FigureReader = (words, index) => {
  const word = words[index] ?? '';
  const isPeriod = /^(?:року|рік|місяц[яь]|тижня|тиждень|доб[иу]|годин[иу])$/.test(word)
    ? /^(?:протягом|[ву]продовж|через|понад|щонайменше|маєте)$/.test(words[index - 1] ?? '')
    : /^(?:місячн|тижнев|річн|добов)/.test(word) && /^(?:строк|термін)/.test(words[index + 1] ?? '');
  const unitMatch = isPeriod ? readUnit(words, index) : undefined;
  return unitMatch && [{ ...unitMatch, value: 1, notation: 'implied' }];
};

/** Gives the first number of «від трьох до шести місяців» the unit of the second. */
function completeLowerBound(figure: Figure, upperBound: Figure, text: string): void {
  if (figure.unit || !upperBound.unit || upperBound.unit === 'fraction') return;
  const connector = text.slice(figure.end, upperBound.start);
  if (
    !RANGE_CONNECTOR.test(connector) ||
    (figure.notation === 'ordinal') !== (upperBound.notation === 'ordinal')
  )
    return;
  if (connector.includes(',') && !upperBound.isLowerBound) return;
  const precedingText = text.slice(Math.max(0, figure.start - 16), figure.start);
  // In «від 3 до 5 – 60%» the dash is punctuation.
  if (
    REFERENCE_PREFIX.test(precedingText) ||
    (/ [–—] /.test(connector) && /(?:до|понад) $/.test(precedingText))
  )
    return;
  if (upperBound.unit === 'day_of_year' && figure.value > 31) return;
  figure.unit = upperBound.unit;
  figure.isLowerBound = true;
  if (figure.unit === 'day_of_year') figure.value += upperBound.value - (upperBound.value % 100);
  // «Від двох до трьох тисяч» starts at 2,000, but «від п’ятисот до двох тисяч» at 500.
  else if (/тис/i.test(upperBound.text) && figure.value * 1000 < upperBound.value) figure.value *= 1000;
}

/** Finds every number of a Ukrainian text, in digits or in words, with its unit. */
export function extractFigures(text: string): Figure[] {
  const tokens = tokenizeText(text);
  const words = tokens.map(({ word }) => word);
  const figures: Figure[] = [];
  for (const [index, { start }] of tokens.entries()) {
    if (start < (figures.at(-1)?.end ?? 0)) continue;
    const matches =
      readDateOrTime(words, index) ??
      readQuantity(words, index) ??
      readCompoundWord(words, index) ??
      readImpliedPeriod(words, index);
    for (const { nextIndex, ...figure } of matches ?? []) {
      const end = tokens[nextIndex - 1]?.end ?? text.length;
      figures.push({ ...figure, text: text.slice(start, end), start, end });
    }
  }
  for (let index = figures.length - 2; index >= 0; index--)
    completeLowerBound(figures[index]!, figures[index + 1]!, text);
  return figures;
}
